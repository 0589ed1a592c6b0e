import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

export const BLANK_VALUE = '—'

export function useHealthFormatters() {
  const { t } = useTranslation('health')
  return {
    storeName: t(Platform.OS === 'android' ? 'storeNames.android' : 'storeNames.ios'),
    formatHeartRate: (bpm: number | null | undefined) => bpm ? t('bpm', { bpm: Math.round(bpm) }) : BLANK_VALUE,
    formatCalories: (kcal: number | null | undefined) => kcal ? t('kcal', { kcal }) : BLANK_VALUE,
  }
}

import type { IconName } from '@/config/icon-name'
import type { CardioSegment, CardioType } from '@/domain/cardio/cardio-session'
import { uniq } from 'es-toolkit/array/uniq'
import { useTranslation } from 'react-i18next'
import { CARDIO_TYPES } from '@/domain/cardio/cardio-session'
import { computePace } from '@/domain/cardio/pace'
import { formatTimer } from '@/domain/date'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'

export const CARDIO_ICONS: Record<CardioType, IconName> = {
  running: 'walk-outline',
  walking: 'footsteps-outline',
  cycling: 'bicycle-outline',
  rowing: 'boat-outline',
  swimming: 'water-outline',
  elliptical: 'infinite-outline',
  stairs: 'trending-up-outline',
  hiking: 'trail-sign-outline',
  other: 'pulse-outline',
}

export function useCardioFormatters() {
  const { t } = useTranslation('cardio')
  const { formatNumber } = useFormatters()
  const distanceUnit = useSetting('distanceUnit')

  function formatPace(segments: readonly CardioSegment[]): string | null {
    const pace = computePace(segments, distanceUnit)
    if (pace?.kind === 'speed')
      return `${formatNumber(pace.unitsPerHour, 1)} ${t(`speedUnits.${distanceUnit}`)}`
    return pace && `${formatTimer(pace.durationSec)} /${pace.distanceLabel}`
  }

  return {
    formatPace,
    /** Such as "Walk + Run". */
    formatTitle: (segments: readonly CardioSegment[]) =>
      uniq(segments.map(({ name, type }) => name ?? t(`types.${type}`))).join(' + '),
    typeOptions: CARDIO_TYPES.map(value => ({ value, label: t(`types.${value}`) })),
    distanceLabel: t('editor.distance', { unit: distanceUnit }),
  }
}

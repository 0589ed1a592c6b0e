import { useTranslation } from 'react-i18next'
import { toLocalDate } from '@/domain/date'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'

export function useLastExportText(): string {
  const { t } = useTranslation('settings')
  const { formatDate } = useFormatters()
  const lastExportAt = useSetting('lastExportAt')
  return lastExportAt === null ? t('export.never') : t('export.last', { date: formatDate(toLocalDate(lastExportAt)) })
}

import type { AppGroupOverview } from '@/domain/focus/app-group'
import { sumBy } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { Row } from '@/components/ui/layout'
import { Metric } from '@/components/ui/metric'
import { useFocusFormatters } from '@/hooks/focus/use-focus-formatters'

/** Totals over `groups`. */
export function UsageMetrics({ groups }: { groups: readonly AppGroupOverview[] }) {
  const { t } = useTranslation('focus')
  const { formatUsedMinutes } = useFocusFormatters()
  const recentDays = groups.flatMap(group => group.recentDays)
  return (
    <Row align="flex-start">
      <Metric title={t('dates.today')} value={formatUsedMinutes(sumBy(groups, group => group.today.minutes))} />
      <Metric title={t('limitTypes.opens')} value={String(sumBy(groups, group => group.today.opens))} />
      <Metric title={t('usage.lastSevenDays')} value={formatUsedMinutes(sumBy(recentDays, day => day.minutes))} />
    </Row>
  )
}

import type { UsageTotal } from '@/domain/focus/app-group'
import { sumBy } from 'es-toolkit/math/sumBy'
import { useTranslation } from 'react-i18next'
import { Metric, MetricRow } from '@/components/ui/metric'
import { QueryState } from '@/components/ui/query-state'
import { useFocusFormatters } from '@/hooks/focus/use-focus-formatters'
import { useUsageTotalsQuery } from '@/hooks/queries/focus'
import { useTodayDate } from '@/hooks/use-clock'

function UsageMetric({ title, days }: { title: string, days: readonly UsageTotal[] }) {
  const { t } = useTranslation('focus')
  const { formatUsedMinutes } = useFocusFormatters()
  return (
    <Metric
      title={title}
      value={formatUsedMinutes(sumBy(days, day => day.minutes))}
      detail={t('usage.opens', { count: sumBy(days, day => day.opens) })}
    />
  )
}

export function UsageMetrics({ recentDays }: { recentDays: readonly UsageTotal[] }) {
  const { t } = useTranslation('focus')
  const todayDate = useTodayDate()
  return (
    <MetricRow>
      <UsageMetric title={t('dates.today')} days={recentDays.filter(day => day.date === todayDate)} />
      <UsageMetric title={t('usage.lastSevenDays')} days={recentDays} />
    </MetricRow>
  )
}

/** The use of all limited apps, each counted once. */
export function TotalUsageMetrics() {
  const query = useUsageTotalsQuery()
  return <QueryState query={query}>{totals => <UsageMetrics recentDays={totals} />}</QueryState>
}

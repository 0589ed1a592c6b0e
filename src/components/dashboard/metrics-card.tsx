import type { MetricType } from '@/domain/dashboard/layout'
import { chunk } from 'es-toolkit/array/chunk'
import { useTranslation } from 'react-i18next'
import { Column } from '@/components/ui/layout'
import { Metric, MetricRow } from '@/components/ui/metric'
import { QueryFallback } from '@/components/ui/query-state'
import { useWeeklyMetricQuery } from '@/hooks/queries/metrics'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'
import { useVisibleItems } from '@/hooks/use-visible-items'
import { CardMessage, DashboardCard } from './dashboard-card'

function MetricTile({ type }: { type: MetricType }) {
  const { t } = useTranslation('dashboard')
  const { formatDuration, formatNumber, formatVolume } = useFormatters()
  const query = useWeeklyMetricQuery(type)
  if (!query.data)
    return <Column isFlexible><QueryFallback query={query} /></Column>

  const formatValue = {
    workoutCount: formatNumber,
    volume: formatVolume,
    cardioTime: formatDuration,
    studyTime: formatDuration,
    screenTime: formatDuration,
  }[type]
  const { value, change } = query.data
  const changeText = (change > 0 ? '+' : '−') + formatValue(Math.abs(change))
  const isImprovement = type === 'screenTime' ? change < 0 : change > 0
  return (
    <Metric
      title={t(`dashboardMetrics.${type}`)}
      value={formatValue(value)}
      detail={change === 0 ? t('metrics.unchanged') : t('metrics.change', { change: changeText })}
      detailColor={isImprovement ? 'success' : 'textSecondary'}
    />
  )
}

export function MetricsCard() {
  const { t } = useTranslation('dashboard')
  const types = useVisibleItems(useSetting('dashboardMetrics'))
  return (
    <DashboardCard type="metrics">
      <Column gap="lg">
        {types.length === 0 && <CardMessage>{t('empty.metrics')}</CardMessage>}
        {chunk(types, 2).map(rowTypes => (
          <MetricRow key={rowTypes.join()}>{rowTypes.map(type => <MetricTile key={type} type={type} />)}</MetricRow>
        ))}
      </Column>
    </DashboardCard>
  )
}

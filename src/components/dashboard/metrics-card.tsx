import { chunk } from 'es-toolkit/array/chunk'
import { useTranslation } from 'react-i18next'
import { ActivityMetric } from '@/components/review/compared-metric'
import { Column } from '@/components/ui/layout'
import { MetricRow } from '@/components/ui/metric'
import { QueryState } from '@/components/ui/query-state'
import { useHomeTotalsQuery } from '@/hooks/queries/dashboard'
import { useSetting } from '@/hooks/use-settings'
import { useVisibleItems } from '@/hooks/use-visible-items'
import { CardMessage, DashboardCard } from './dashboard-card'

export function MetricsCard() {
  const { t } = useTranslation('dashboard')
  const types = useVisibleItems(useSetting('dashboardMetrics'))
  const query = useHomeTotalsQuery()
  return (
    <DashboardCard type="metrics">
      <Column gap="lg">
        <QueryState query={query}>
          {({ week }) => chunk(types, 2).map(rowTypes => (
            <MetricRow key={rowTypes.join()}>
              {rowTypes.map(type => <ActivityMetric key={type} type={type} totals={week} baseline="lastWeek" />)}
            </MetricRow>
          ))}
        </QueryState>
        <CardMessage>{t(types.length === 0 ? 'empty.metrics' : 'metricsBaseline')}</CardMessage>
      </Column>
    </DashboardCard>
  )
}

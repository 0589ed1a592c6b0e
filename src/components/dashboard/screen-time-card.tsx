import { useTranslation } from 'react-i18next'
import { TodayUse } from '@/components/focus/today-use'
import { TotalUsageMetrics } from '@/components/focus/usage-metrics'
import { Text } from '@/components/ui/text'
import { useAppGroupsQuery } from '@/hooks/queries/focus'
import { CardRows, DashboardCard } from './dashboard-card'

export function ScreenTimeCard() {
  const { t } = useTranslation('dashboard')
  const query = useAppGroupsQuery()
  const groups = query.data ?? []
  return (
    <DashboardCard type="screenTime">
      {groups.length > 0 && <TotalUsageMetrics />}
      <CardRows
        query={query}
        maxCount={3}
        emptyMessage={t('empty.screenTime')}
        renderItem={group => <TodayUse group={group}><Text variant="bodyBold">{group.name}</Text></TodayUse>}
      />
    </DashboardCard>
  )
}

import type { ScreenProps } from '@/config/routes'
import { useTranslation } from 'react-i18next'
import { ShareButton } from '@/components/feed/share-button'
import { AppGroupNotices } from '@/components/focus/app-group-notices'
import { ScreenTimeGate } from '@/components/focus/screen-time-gate'
import { StreakCard } from '@/components/focus/streak-card'
import { TodayUse } from '@/components/focus/today-use'
import { UsageChartCard } from '@/components/focus/usage-chart-card'
import { UsageMetrics } from '@/components/focus/usage-metrics'
import { IconButton } from '@/components/ui/button'
import { Card, Divider } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { useLimitFormatters } from '@/hooks/focus/use-limit-formatters'
import { useAppGroupQuery } from '@/hooks/queries/focus'

export function AppGroupScreen({ route, navigation }: ScreenProps<'AppGroup'>) {
  const { groupId } = route.params
  const { t } = useTranslation('focus')
  const { formatLimits, formatDetails } = useLimitFormatters()
  const query = useAppGroupQuery(groupId)
  const openEditor = () => navigation.navigate('AppGroupEditor', { groupId })

  return (
    <QueryScreen title={t('areas.focus')} query={query}>
      {group => (
        <Screen
          title={group.name}
          actions={(
            <>
              <ShareButton
                subject={{ kind: 'streak', id: group.id, name: group.name, count: group.streak, period: 'daily' }}
                name={group.name}
              />
              <IconButton icon="create-outline" label={t('editor.editTitle')} onPress={openEditor} />
            </>
          )}
        >
          <ScreenTimeGate />
          <AppGroupNotices group={group} onChooseApps={openEditor} />
          <StreakCard group={group} />
          <Card>
            <TodayUse group={group} />
            <Divider />
            <UsageMetrics recentDays={group.recentDays} />
          </Card>
          <UsageChartCard group={group} />
          <Card isList>
            <ListRow
              title={formatLimits(group.restriction.limits)}
              subtitle={formatDetails(group.restriction)}
              hasChevron
              onPress={openEditor}
            />
          </Card>
        </Screen>
      )}
    </QueryScreen>
  )
}

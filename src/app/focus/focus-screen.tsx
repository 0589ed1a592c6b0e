import type { AppGroupOverview } from '@/domain/focus/app-group'
import { useTranslation } from 'react-i18next'
import { AppGroupCard } from '@/components/focus/app-group-card'
import { ChallengeCard } from '@/components/focus/challenge-card'
import { PauseRefusalNotice } from '@/components/focus/pause-refusal-notice'
import { ScreenTimeGate } from '@/components/focus/screen-time-gate'
import { ShieldNotificationNotice } from '@/components/focus/shield-notification-notice'
import { TotalUsageMetrics } from '@/components/focus/usage-metrics'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { QueryState } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { Text } from '@/components/ui/text'
import { MAX_GROUP_COUNT } from '@/domain/focus/app-group'
import { useAppGroupsQuery } from '@/hooks/queries/focus'
import { usePermissionQuery } from '@/hooks/queries/permissions'
import { useAppNavigation } from '@/hooks/use-app-navigation'

function GroupList({ groups }: { groups: AppGroupOverview[] }) {
  const { t } = useTranslation('focus')
  const navigation = useAppNavigation()
  const isGranted = usePermissionQuery('screenTime').data === 'granted'
  const isFull = groups.length >= MAX_GROUP_COUNT
  const createGroup = () => navigation.navigate('AppGroupEditor')

  if (groups.length === 0) {
    return (
      <>
        <EmptyState
          icon="hourglass-outline"
          title={t('groups.emptyTitle')}
          message={t('groups.emptyMessage')}
          action={isGranted ? { label: t('groups.create'), onPress: createGroup } : undefined}
        />
        <ScreenTimeGate><ChallengeCard /></ScreenTimeGate>
      </>
    )
  }
  return (
    <>
      <ScreenTimeGate><Card><TotalUsageMetrics /></Card></ScreenTimeGate>
      <ShieldNotificationNotice />
      <PauseRefusalNotice />
      <ChallengeCard />
      <SectionHeader title={t('groups.title')}>
        <IconButton icon="add" label={t('groups.new')} isFilled isDisabled={isFull || !isGranted} onPress={createGroup} />
      </SectionHeader>
      {groups.map(group => <AppGroupCard key={group.id} group={group} />)}
      {isFull && (
        <Text variant="small" color="textSecondary" isCentered>{t('groups.limitReached', { maxCount: MAX_GROUP_COUNT })}</Text>
      )}
    </>
  )
}

export function FocusScreen() {
  const { t } = useTranslation('focus')
  const query = useAppGroupsQuery()
  return (
    <Screen title={t('areas.focus')}>
      <QueryState query={query} isFullScreen>{groups => <GroupList groups={groups} />}</QueryState>
    </Screen>
  )
}

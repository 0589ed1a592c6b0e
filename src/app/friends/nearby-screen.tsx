import type { User } from '@contracts/friends'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { Avatar } from '@/components/ui/avatar'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { useNearbyUsers } from '@/hooks/friends/use-nearby-users'
import { useChangeRelationshipMutation, useFriendsQuery } from '@/hooks/queries/friends'
import { useServices } from '@/hooks/use-services'
import { useTheme } from '@/hooks/use-theme'
import { getErrorMessage } from '@/lib/toast'

function NearbyUserRow({ user: { userId, displayName: name } }: { user: User }) {
  const { t } = useTranslation('friends')
  const changeRelationshipMutation = useChangeRelationshipMutation()
  const status = useFriendsQuery().data?.find(friend => friend.userId === userId)?.status
  const label = t(status === 'incoming' ? 'request.accept' : 'actions.add')
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={status && t(`statuses.${status}`)}
      trailing={(status === undefined || status === 'incoming') && (
        <Button
          label={label}
          accessibilityLabel={`${label}: ${name}`}
          isCompact
          isLoading={changeRelationshipMutation.isPending}
          onPress={() => changeRelationshipMutation.mutate({ action: 'sendRequest', userId })}
        />
      )}
    />
  )
}

export function NearbyScreen() {
  const { t } = useTranslation('friends')
  const { colors } = useTheme()
  const { openSystemSettings } = useServices()
  const { users, status, error, restartDiscovery } = useNearbyUsers()
  const retryAction = { label: t('actions.retry'), onPress: restartDiscovery }

  if (status !== null && status !== 'ready') {
    return (
      <Screen title={t('nearby.title')}>
        <EmptyState
          icon="bluetooth"
          title={t(`nearby.${status}Title`)}
          message={t(`nearby.${status}Message`)}
          action={status === 'denied' ? { label: t('actions.openSettings'), onPress: openSystemSettings } : undefined}
        />
        {status === 'denied' && <Button variant="ghost" {...retryAction} />}
      </Screen>
    )
  }
  return (
    <Screen title={t('nearby.title')}>
      {error !== null && (
        <Notice tone="danger" icon="alert-circle-outline" message={getErrorMessage(error)} action={retryAction} />
      )}
      {error === null && <EmptyState icon="radio-outline" title={t('nearby.searching')} message={t('nearby.hint')} />}
      {users.length > 0 && <Card isList>{users.map(user => <NearbyUserRow key={user.userId} user={user} />)}</Card>}
      {error === null && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
    </Screen>
  )
}

import { useTranslation } from 'react-i18next'
import { SyncedList } from '@/components/auth/synced-list'
import { AddFriendCard } from '@/components/friends/add-friend-card'
import { FriendCard } from '@/components/friends/friend-card'
import { OwnCodeCard } from '@/components/friends/own-code-card'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { SPACING } from '@/config/tokens'
import { useProfile } from '@/hooks/auth/use-profile'
import { useFriendsQuery } from '@/hooks/queries/friends'

export function FriendsScreen() {
  const { t } = useTranslation('friends')
  const profile = useProfile()
  const query = useFriendsQuery()
  return (
    <Screen title={t('areas.friends')} isScrollable={false}>
      <SyncedList
        resourceName="friends"
        query={query}
        gap={SPACING.sm}
        header={(
          <>
            <AddFriendCard />
            {profile && <OwnCodeCard friendCode={profile.friendCode} />}
          </>
        )}
        renderItem={(friend, index) => (
          <>
            {friend.status !== query.data?.[index - 1]?.status && <SectionHeader title={t(`sections.${friend.status}`)} />}
            <FriendCard friend={friend} />
          </>
        )}
        emptyState={<EmptyState icon="people-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  )
}

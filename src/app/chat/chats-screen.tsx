import { useTranslation } from 'react-i18next'
import { SyncedList } from '@/components/auth/synced-list'
import { ThreadCard } from '@/components/chat/thread-card'
import { NoFriendsState } from '@/components/friends/no-friends-state'
import { Screen } from '@/components/ui/screen'
import { SPACING } from '@/config/tokens'
import { useThreadsQuery } from '@/hooks/queries/chat'

export function ChatsScreen() {
  const { t } = useTranslation('chat')
  const query = useThreadsQuery()
  return (
    <Screen title={t('areas.chat')} isScrollable={false}>
      <SyncedList
        resourceName="chat"
        query={query}
        gap={SPACING.sm}
        renderItem={thread => <ThreadCard thread={thread} />}
        emptyState={<NoFriendsState message={t('noFriends')} />}
      />
    </Screen>
  )
}

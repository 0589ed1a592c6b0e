import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { TileGrid } from '@/components/ui/tile-grid'
import { useProfile } from '@/hooks/auth/use-profile'
import { useUnreadCount } from '@/hooks/queries/chat'
import { useFriendsQuery } from '@/hooks/queries/friends'
import { useTripInvitationsQuery } from '@/hooks/queries/trips'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { AccountCard } from './account-card'

const SOCIAL_AREAS = [
  { area: 'friends', icon: 'people-outline', target: { name: 'Friends' } },
  { area: 'chat', icon: 'chatbubbles-outline', target: { name: 'Chats' } },
  { area: 'feed', icon: 'newspaper-outline', target: { name: 'Feed' } },
] as const

/** Lists the pending friend requests and invitations, which have no push notification. */
function PendingItemsCard() {
  const { t } = useTranslation('auth')
  const openTarget = useOpenTarget()
  const unreadCount = useUnreadCount()
  const { data: friends = [] } = useFriendsQuery()
  const { data: invitations = [] } = useTripInvitationsQuery()
  const requestCount = friends.filter(friend => friend.status === 'incoming').length
  const items = ([
    { kind: 'requests', icon: 'person-add-outline', count: requestCount, target: { name: 'Friends' } },
    { kind: 'messages', icon: 'chatbubble-outline', count: unreadCount, target: { name: 'Chats' } },
    { kind: 'invitations', icon: 'airplane-outline', count: invitations.length, target: { name: 'Trips' } },
  ] as const).filter(item => item.count > 0)
  return items.length > 0 && (
    <Card isList>
      {items.map(({ kind, icon, count, target }) => (
        <ListRow key={kind} icon={icon} title={t(`pending.${kind}`, { count })} hasChevron onPress={() => openTarget(target)} />
      ))}
    </Card>
  )
}

export function SocialEntries() {
  const { t } = useTranslation()
  const isDisabled = useProfile() === null
  return (
    <>
      <TileGrid tiles={SOCIAL_AREAS.map(({ area, icon, target }) => ({ label: t(`areas.${area}`), icon, target, isDisabled }))} />
      {isDisabled ? <AccountCard /> : <PendingItemsCard />}
    </>
  )
}

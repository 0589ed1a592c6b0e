import type { Friend } from '@contracts/friends'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Avatar } from '@/components/ui/avatar'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { formatFriendLabel } from '@/domain/friends/friend-label'
import { useThreadsQuery } from '@/hooks/queries/chat'
import { useChangeRelationshipMutation, useFriendsQuery } from '@/hooks/queries/friends'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { ResponseButtons } from './response-buttons'
import { UserMenuButton } from './user-menu-button'

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  name: { paddingLeft: SPACING.sm },
})

export function FriendCard({ friend }: { friend: Friend }) {
  const { t } = useTranslation('friends')
  const navigation = useAppNavigation()
  const changeRelationshipMutation = useChangeRelationshipMutation()
  const { userId, displayName, status } = friend
  const name = formatFriendLabel(friend, useFriendsQuery().data ?? [])
  const thread = useThreadsQuery().data?.find(({ friendId }) => friendId === userId)
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Avatar name={displayName} />
        <Text variant="bodyBold" numberOfLines={2} isFlexible style={styles.name}>{name}</Text>
        {thread?.isOpen && (
          <IconButton
            icon="chatbubble-outline"
            label={t('chatWith', { name })}
            color="accent"
            onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
          />
        )}
        <UserMenuButton user={friend} />
      </Row>
      {status === 'incoming' && (
        <ResponseButtons
          name={name}
          isDisabled={changeRelationshipMutation.isPending}
          onDecline={() => changeRelationshipMutation.mutate({ action: 'deleteRequest', userId })}
          onAccept={() => changeRelationshipMutation.mutate({ action: 'acceptRequest', userId })}
        />
      )}
    </Card>
  )
}

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { useProfile } from '@/hooks/auth/use-profile'
import { useUnreadCount } from '@/hooks/queries/chat'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { UnreadBadge } from './unread-badge'

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, right: -4, pointerEvents: 'none' },
})

function ChatButton() {
  const { t } = useTranslation('chat')
  const navigation = useAppNavigation()
  const count = useUnreadCount()
  const label = count === 0 ? t('areas.chat') : `${t('areas.chat')}, ${t('unread', { count })}`
  return (
    <View>
      <IconButton icon="chatbubbles-outline" label={label} isFilled onPress={() => navigation.navigate('Chats')} />
      <View style={styles.badge}><UnreadBadge count={count} /></View>
    </View>
  )
}

/** Renders nothing without an account. */
export function ChatHeaderButton() {
  return useProfile() && <ChatButton />
}

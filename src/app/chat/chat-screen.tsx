import type { ScreenProps } from '@/config/routes'
import type { ChatThread } from '@/domain/chat/message'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Composer } from '@/components/chat/composer'
import { MessageList } from '@/components/chat/message-list'
import { UserMenuButton } from '@/components/friends/user-menu-button'
import { Column } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { useSyncStatus } from '@/hooks/auth/use-sync-status'
import { useVoicePlayback } from '@/hooks/chat/use-voice-playback'
import { useMarkReadMutation, useThreadQuery } from '@/hooks/queries/chat'
import { useIsForeground } from '@/hooks/use-is-foreground'

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
})

function Conversation({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation(['chat', 'auth'])
  const insets = useSafeAreaInsets()
  const isForeground = useIsForeground()
  const { mutate: markRead } = useMarkReadMutation()
  const playback = useVoicePlayback()
  const { isConnected, isUnreachable } = useSyncStatus('chat')

  useEffect(() => {
    if (isForeground && thread.unreadCount > 0)
      markRead(thread.id)
  }, [isForeground, markRead, thread])

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
      <Screen
        title={thread.friendName}
        isScrollable={false}
        actions={<UserMenuButton user={{ userId: thread.friendId, displayName: thread.friendName }} />}
      >
        <Column style={styles.fill}><MessageList threadId={thread.id} playback={playback} /></Column>
        <Column gap="sm" style={styles.footer}>
          {thread.isOpen && isUnreachable && (
            <Text variant="caption" color="textSecondary" isCentered>
              {t(isConnected ? 'auth:sync.failed.title' : 'offline')}
            </Text>
          )}
          {thread.isOpen
            ? <Composer thread={thread} onRecordingStart={playback.pausePlayback} />
            : <Notice message={t('closed')} />}
        </Column>
      </Screen>
    </KeyboardAvoidingView>
  )
}

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation()
  const query = useThreadQuery(route.params.threadId)
  return (
    <QueryScreen title={t('areas.chat')} query={query}>{thread => <Conversation key={thread.id} thread={thread} />}</QueryScreen>
  )
}

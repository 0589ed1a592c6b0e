import type { ChatMessage } from '@/domain/chat/message'
import type { PlaybackController } from '@/services/chat/playback-controller'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, ScrollView, StyleSheet, View } from 'react-native'
import { EmptyState } from '@/components/ui/empty-state'
import { QueryFallback } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { getMessageKey } from '@/domain/chat/message'
import { toLocalDate } from '@/domain/date'
import { useMessagesQuery } from '@/hooks/queries/chat'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { MessageBubble } from './message-bubble'

// A new message moves the list only when it is within this many points of the newest one.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 }

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  row: { paddingTop: SPACING.xs },
  daySeparator: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
})

export function MessageList({ threadId, playback }: { threadId: string, playback: PlaybackController }) {
  const { t } = useTranslation('chat')
  const { formatRelativeDate } = useFormatters()
  const todayDate = useTodayDate()
  const query = useMessagesQuery(threadId)
  const listRef = useRef<FlatList<ChatMessage>>(null)
  const messages = query.data
  const newestOwnMessageId = messages?.find(message => message.state !== 'received')?.id
  const isNewestOwn = newestOwnMessageId === messages?.[0]?.id

  useEffect(() => {
    if (isNewestOwn)
      listRef.current?.scrollToOffset({ offset: 0 })
  }, [isNewestOwn, newestOwnMessageId])

  function renderMessage({ item: message, index }: { item: ChatMessage, index: number }) {
    const sentDate = toLocalDate(message.sentAt)
    const olderMessage = messages?.[index + 1]
    return (
      <View style={styles.row}>
        {(!olderMessage || toLocalDate(olderMessage.sentAt) !== sentDate) && (
          <Text role="heading" variant="caption" color="textSecondary" isCentered style={styles.daySeparator}>
            {formatRelativeDate(sentDate, todayDate)}
          </Text>
        )}
        <MessageBubble message={message} playback={playback} />
      </View>
    )
  }

  if (!messages)
    return <QueryFallback query={query} isFullScreen />
  if (messages.length === 0)
    return <ScrollView><EmptyState icon="chatbubble-outline" title={t('emptyTitle')} message={t('emptyMessage')} /></ScrollView>
  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      keyExtractor={getMessageKey}
      renderItem={renderMessage}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
    />
  )
}

import type { TFunction } from 'i18next'
import type { ChatThread } from '@/domain/chat/message'
import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/ui/avatar'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { toLocalDate } from '@/domain/date'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'
import { UnreadBadge } from './unread-badge'

/** A draft replaces the last message, unless that one is unread or has failed. */
function formatPreview({ draft, lastMessage, unreadCount, isOpen }: ChatThread, t: TFunction<'chat'>): string {
  if (isOpen && draft.trim() !== '' && unreadCount === 0 && lastMessage?.state !== 'failed')
    return t('preview.draft', { text: draft.trim() })
  return lastMessage ? t(`preview.${lastMessage.state}`, { text: lastMessage.body ?? t('voice.title') }) : t('preview.empty')
}

export function ThreadCard({ thread }: { thread: ChatThread }) {
  const { t } = useTranslation('chat')
  const navigation = useAppNavigation()
  const { formatRelativeDate, formatTime } = useFormatters()
  const todayDate = useTodayDate()
  const { friendName, lastMessage, unreadCount } = thread
  const unreadText = unreadCount > 0 && t('unread', { count: unreadCount })
  const previewColor = lastMessage?.state === 'failed' ? 'danger' : 'textSecondary'
  const previewText = formatPreview(thread, t)

  function formatSentAt(sentAt: number) {
    const sentDate = toLocalDate(sentAt)
    return sentDate === todayDate ? formatTime(sentAt) : formatRelativeDate(sentDate, todayDate)
  }

  return (
    <Card
      accessibilityLabel={[friendName, unreadText, previewText].filter(Boolean).join(', ')}
      style={{ padding: SPACING.md }}
      onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
    >
      <Row gap="md">
        <Avatar name={friendName} size={48} />
        <Column isFlexible>
          <Row>
            <Text variant="bodyBold" numberOfLines={2} isFlexible>{friendName}</Text>
            {lastMessage && <Text variant="caption" color="textSecondary">{formatSentAt(lastMessage.sentAt)}</Text>}
          </Row>
          <Row>
            <Text variant="small" color={previewColor} numberOfLines={1} isFlexible>{previewText}</Text>
            <UnreadBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Card>
  )
}

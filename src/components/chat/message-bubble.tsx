import type { ChatMessage } from '@/domain/chat/message'
import type { PlaybackController } from '@/services/chat/playback-controller'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { RADIUS, SPACING } from '@/config/tokens'
import { formatTimer } from '@/domain/date'
import { useDiscardMessageMutation, useResendMessageMutation, useThreadQuery } from '@/hooks/queries/chat'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFormatters } from '@/hooks/use-formatters'
import { useIsConnected } from '@/hooks/use-is-connected'
import { useTheme } from '@/hooks/use-theme'
import { VoiceNotePlayer } from './voice-note-player'

const styles = StyleSheet.create({
  bubble: { maxWidth: '82%', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.lg },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: SPACING.xs },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACING.xs },
  details: { opacity: 0.7 },
  failure: { flexShrink: 1 },
})

function DeleteButton({ message }: { message: ChatMessage }) {
  const { t } = useTranslation('chat')
  const { confirmDelete } = useConfirmations()
  const discardMessageMutation = useDiscardMessageMutation()

  async function requestDeletion() {
    if (await confirmDelete(t('states.unsent')))
      discardMessageMutation.mutate(message)
  }

  return <IconButton icon="trash-outline" color="textSecondary" label={t('deleteUnsent')} onPress={requestDeletion} />
}

function FailedMessage({ message }: { message: ChatMessage }) {
  const { t } = useTranslation('chat')
  const { colors } = useTheme()
  const resendMessageMutation = useResendMessageMutation()
  const isReadOnly = useThreadQuery(message.threadId).data?.isOpen === false
  const stateText = t(isReadOnly ? 'states.notSent' : 'states.failed')
  const text = message.body ?? `${t('voice.title')} · ${formatTimer(message.durationSec ?? 0)}`
  const bubbleProps = {
    'aria-label': `${text}, ${stateText}`,
    'style': [styles.bubble, styles.own, { backgroundColor: colors.dangerTint }],
  }
  const content = (
    <>
      <Text selectable={isReadOnly}>{text}</Text>
      <Row gap="xs" justify="flex-end">
        <Icon name="alert-circle" size={14} color="danger" />
        <Text variant="caption" color="danger" style={styles.failure}>{stateText}</Text>
      </Row>
    </>
  )

  return (
    <Row gap="xs" justify="flex-end">
      <DeleteButton message={message} />
      {isReadOnly
        ? <View accessible {...bubbleProps}>{content}</View>
        : <Touchable {...bubbleProps} onPress={() => resendMessageMutation.mutate(message)}>{content}</Touchable>}
    </Row>
  )
}

export function MessageBubble({ message, playback }: { message: ChatMessage, playback: PlaybackController }) {
  const { t } = useTranslation('chat')
  const { colors } = useTheme()
  const timeText = useFormatters().formatTime(message.sentAt)
  const stateText = t(`states.${message.state}`)
  const isConnected = useIsConnected()
  const isOwn = message.state !== 'received'
  const color = isOwn ? 'textInverse' : 'text'
  if (message.state === 'failed')
    return <FailedMessage message={message} />
  const bubble = (
    <View style={[styles.bubble, isOwn ? styles.own : styles.received, { backgroundColor: colors[isOwn ? 'text' : 'surface'] }]}>
      {message.kind === 'voice'
        ? <VoiceNotePlayer message={message} playback={playback} color={color} />
        : <Text color={color} selectable>{message.body}</Text>}
      <Row accessible aria-label={`${stateText}, ${timeText}`} gap="xs" justify="flex-end" style={styles.details}>
        <Text variant="caption" color={color} isTabular>{message.state === 'sending' ? stateText : timeText}</Text>
        {isOwn && <Icon name={message.state === 'sent' ? 'checkmark' : 'time-outline'} size={14} color={color} />}
      </Row>
    </View>
  )
  if (isConnected || message.state !== 'sending')
    return bubble
  return (
    <Row gap="xs" justify="flex-end">
      <DeleteButton message={message} />
      {bubble}
    </Row>
  )
}

import type { ColorName } from '@/config/tokens'
import type { ChatMessage } from '@/domain/chat/message'
import type { PlaybackController } from '@/services/chat/playback-controller'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { IconButton } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { MIN_TOUCH_SIZE, SPACING } from '@/config/tokens'
import { getMessageKey } from '@/domain/chat/message'
import { formatTimer } from '@/domain/date'
import { useTheme } from '@/hooks/use-theme'

interface VoiceNotePlayerProps {
  message: ChatMessage
  playback: PlaybackController
  color: ColorName
}

const styles = StyleSheet.create({
  player: { marginLeft: -SPACING.sm, marginVertical: -SPACING.xs },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  progress: { width: 112, marginRight: SPACING.xs },
})

export function VoiceNotePlayer({ message, playback, color }: VoiceNotePlayerProps) {
  const { t } = useTranslation('chat')
  const { colors } = useTheme()
  // Only the note that is playing re-renders as its position changes.
  const state = useStore(playback.store, current => current.messageKey === getMessageKey(message) ? current : null)
  const durationSec = message.durationSec ?? 0
  const isPlaying = state?.status === 'playing'
  return (
    <Row gap="xs" style={styles.player}>
      {state?.status === 'loading'
        ? <ActivityIndicator aria-label={t('loading')} color={colors[color]} style={styles.spinner} />
        : (
            <IconButton
              icon={isPlaying ? 'pause' : 'play'}
              label={t(isPlaying ? 'voice.pause' : 'voice.play', { duration: formatTimer(durationSec) })}
              color={color}
              onPress={isPlaying ? playback.pausePlayback : () => playback.playMessage(message)}
            />
          )}
      <View style={styles.progress}>
        <ProgressBar label={t('voice.title')} fraction={(state?.positionSec ?? 0) / durationSec} />
      </View>
      <Text variant="small" color={color} isTabular>{formatTimer(state?.positionSec || durationSec)}</Text>
    </Row>
  )
}

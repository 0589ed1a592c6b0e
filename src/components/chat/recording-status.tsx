import type { RecordingState } from '@/services/chat/recording-controller'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { TimerText } from '@/components/ui/timer-text'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/tokens'
import { MS_PER_SECOND } from '@/domain/date'
import { useTheme } from '@/hooks/use-theme'

interface RecordingStatusProps {
  state: Exclude<RecordingState, { status: 'idle' | 'denied' }>
  onDiscard: () => void
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.lg, borderRadius: RADIUS.xl },
  hint: { flexGrow: 1, flexShrink: 1 },
})

/** Replaces the text field while a voice note is recorded or waits to be sent. */
export function RecordingStatus({ state, onDiscard }: RecordingStatusProps) {
  const { t } = useTranslation('chat')
  const { colors } = useTheme()
  const isStopped = state.status === 'stopped'
  return (
    <Row isFlexible style={[styles.bar, { backgroundColor: colors.surface }]}>
      <Icon name={isStopped ? 'stop' : 'ellipse'} size={12} color={isStopped ? 'textSecondary' : 'danger'} />
      <Row isFlexible isWrapping>
        <TimerText
          variant="bodyBold"
          getDurationSec={now => isStopped ? state.voiceNote.durationSec : (now - state.startedAt) / MS_PER_SECOND}
        />
        <Text variant="small" color="textSecondary" isCentered style={styles.hint}>{t(`voice.hints.${state.status}`)}</Text>
      </Row>
      {state.status !== 'holding' && (
        <IconButton icon="trash-outline" color="danger" label={t('voice.discard')} onPress={onDiscard} />
      )}
    </Row>
  )
}

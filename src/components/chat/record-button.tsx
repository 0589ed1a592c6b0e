import type { GestureResponderEvent } from 'react-native'
import type { RecordingController } from '@/services/chat/recording-controller'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Column } from '@/components/ui/layout'
import { MIN_TOUCH_SIZE, RADIUS } from '@/config/tokens'
import { useTapGuard } from '@/hooks/use-tap-guard'
import { useTheme } from '@/hooks/use-theme'
import { playHaptic } from '@/lib/haptics'

interface RecordButtonProps {
  recorder: RecordingController
  isHeld: boolean
  onStart: () => void
}

const CANCEL_SLIDE_DISTANCE = 90

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
  held: { transform: [{ scale: 1.3 }] },
})

/** Hold to record, slide left to cancel, release to send. A tap, or a screen reader's activation, records hands-free. */
export function RecordButton({ recorder, isHeld, onStart }: RecordButtonProps) {
  const { t } = useTranslation('chat')
  const { colors } = useTheme()
  const startXRef = useRef(0)
  const acceptTap = useTapGuard()

  function startRecording(mode: 'holding' | 'hands-free') {
    playHaptic()
    onStart()
    recorder.startRecording(mode)
  }

  function handleGrant(event: GestureResponderEvent) {
    if (!acceptTap(event))
      return
    startXRef.current = event.nativeEvent.pageX
    startRecording('holding')
  }

  function handleMove({ nativeEvent }: GestureResponderEvent) {
    if (isHeld && startXRef.current - nativeEvent.pageX > CANCEL_SLIDE_DISTANCE)
      recorder.discardRecording()
  }

  return (
    <Column
      accessible
      role="button"
      aria-label={t('voice.record')}
      accessibilityActions={[{ name: 'activate' }]}
      align="center"
      justify="center"
      style={[styles.button, isHeld && styles.held, { backgroundColor: isHeld ? colors.danger : colors.fill }]}
      onAccessibilityAction={() => startRecording('hands-free')}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={recorder.releaseHold}
      onResponderTerminate={recorder.stopRecording}
    >
      <Icon name="mic" color={isHeld ? 'textInverse' : 'text'} />
    </Column>
  )
}

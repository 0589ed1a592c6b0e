import type { ChatThread } from '@/domain/chat/message'
import { MAX_MESSAGE_LENGTH } from '@contracts/chat'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FieldError } from '@/components/form/field'
import { IconButton } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { TextInput } from '@/components/ui/text-input'
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '@/config/tokens'
import { useVoiceRecorder } from '@/hooks/chat/use-voice-recorder'
import { useQueueTextMessageMutation, useSaveDraftMutation } from '@/hooks/queries/chat'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useFontScale } from '@/hooks/use-font-scale'
import { useServices } from '@/hooks/use-services'
import { RecordButton } from './record-button'
import { RecordingStatus } from './recording-status'

const INPUT_PADDING = 11

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: SPACING.lg,
    paddingVertical: INPUT_PADDING,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
})

function SendButton({ label, onPress }: { label: string, onPress: () => void }) {
  return <IconButton icon="send" color="accent" label={label} isFilled onPress={onPress} />
}

/** The text is saved as the thread's draft while it is typed. */
export function Composer({ thread, onRecordingStart }: { thread: ChatThread, onRecordingStart: () => void }) {
  const { t } = useTranslation('chat')
  const { openSystemSettings } = useServices()
  const { recorder, state } = useVoiceRecorder(thread.id)
  const saveDraftMutation = useSaveDraftMutation(thread.id)
  const queueTextMessageMutation = useQueueTextMessageMutation()
  const oneLineHeight = TYPOGRAPHY.body.lineHeight * useFontScale().fontScale + 2 * INPUT_PADDING
  const [text, setText] = useState(thread.draft)
  const { data: body, error } = useFieldSchemas().optionalText(MAX_MESSAGE_LENGTH).safeParse(text)

  function changeText(nextText: string) {
    setText(nextText)
    saveDraftMutation.mutate(nextText)
  }

  function sendText() {
    if (!body)
      return
    queueTextMessageMutation.mutate({ threadId: thread.id, body }, { onError: () => changeText(text) })
    changeText('')
  }

  function renderAction() {
    if (state.status === 'hands-free' || state.status === 'stopped')
      return <SendButton label={t('voice.send')} onPress={recorder.sendRecording} />
    if (body !== '')
      return <SendButton label={t('send')} onPress={sendText} />
    return <RecordButton recorder={recorder} isHeld={state.status === 'holding'} onStart={onRecordingStart} />
  }

  return (
    <>
      {state.status === 'denied' && (
        <Notice
          icon="mic-off-outline"
          message={t('voice.denied')}
          action={{ label: t('actions.openSettings'), onPress: openSystemSettings }}
        />
      )}
      <FieldError message={error?.issues[0]?.message} />
      <Row align="flex-end">
        {'startedAt' in state || 'voiceNote' in state
          ? <RecordingStatus state={state} onDiscard={recorder.discardRecording} />
          : (
              <TextInput
                label={t('message')}
                placeholder={t('message')}
                value={text}
                multiline
                isInvalid={error !== undefined}
                style={[styles.input, text === '' && { height: oneLineHeight }]}
                onChangeText={changeText}
              />
            )}
        {renderAction()}
      </Row>
    </>
  )
}

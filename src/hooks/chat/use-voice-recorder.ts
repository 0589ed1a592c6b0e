import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useDialogs } from '@/hooks/use-dialogs'
import { useIsForeground } from '@/hooks/use-is-foreground'
import { useServices } from '@/hooks/use-services'
import { showErrorToast } from '@/lib/toast'
import { createRecordingController } from '@/services/chat/recording-controller'

/** Leaving the app stops the recording and keeps it; leaving the screen asks before it is discarded. */
export function useVoiceRecorder(threadId: string) {
  const context = useServices()
  const navigation = useAppNavigation()
  const { t } = useTranslation('chat')
  const { requestConfirmation } = useDialogs()
  const isForeground = useIsForeground()
  const [recorder] = useState(() => createRecordingController(context, threadId, showErrorToast))
  const state = useStore(recorder.store)

  useEffect(() => recorder.discardRecording, [recorder])
  useEffect(() => {
    if (!isForeground)
      recorder.stopRecording()
  }, [isForeground, recorder])
  usePreventRemove(state.status === 'hands-free' || state.status === 'stopped', async ({ data }) => {
    const texts = { title: t('voice.discardTitle'), message: t('voice.discardMessage'), confirmLabel: t('actions.discard') }
    if (await requestConfirmation({ ...texts, isDestructive: true }))
      navigation.dispatch(data.action)
  })

  return { recorder, state }
}

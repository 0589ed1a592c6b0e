import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useIsForeground } from '@/hooks/use-is-foreground'
import { useServices } from '@/hooks/use-services'
import { showErrorToast } from '@/lib/toast'
import { createRecordingController } from '@/services/chat/recording-controller'

/** Leaving the app stops the recording and keeps it; leaving the screen asks before it is discarded. */
export function useVoiceRecorder(threadId: string) {
  const context = useServices()
  const navigation = useAppNavigation()
  const { confirmDiscard } = useConfirmations()
  const isForeground = useIsForeground()
  const [recorder] = useState(() => createRecordingController(context, threadId, showErrorToast))
  const state = useStore(recorder.store)

  useEffect(() => recorder.discardRecording, [recorder])
  useEffect(() => {
    if (!isForeground)
      recorder.stopRecording()
  }, [isForeground, recorder])
  usePreventRemove(state.status === 'hands-free' || state.status === 'stopped', async ({ data }) => {
    if (await confirmDiscard())
      navigation.dispatch(data.action)
  })

  return { recorder, state }
}

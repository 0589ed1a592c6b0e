import { useEffect, useState } from 'react'
import { useIsForeground } from '@/hooks/use-is-foreground'
import { useServices } from '@/hooks/use-services'
import { showErrorToast } from '@/lib/toast'
import { createPlaybackController } from '@/services/chat/playback-controller'

/** The playback pauses when the caller unmounts or the app leaves the foreground. */
export function useVoicePlayback() {
  const context = useServices()
  const isForeground = useIsForeground()
  const [playback] = useState(() => createPlaybackController(context, showErrorToast))
  useEffect(() => playback.pausePlayback, [playback, isForeground])
  return playback
}

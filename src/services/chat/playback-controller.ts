import type { ChatMessage } from '@/domain/chat/message'
import type { PlaybackStatus } from '@/platform/voice'
import type { ServiceContext } from '@/services/dependencies'
import { createStore } from 'zustand/vanilla'
import { getMessageKey } from '@/domain/chat/message'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { cacheMedia } from '@/services/sync/media-cache'
import { getVoicePath } from './voice-files'

interface PlaybackState {
  messageKey: string | null
  status: 'loading' | 'playing' | 'paused'
  positionSec: number
}

const INITIAL_STATE: PlaybackState = { messageKey: null, status: 'paused', positionSec: 0 }

/** Plays one voice note at a time, downloading it on first use. */
export function createPlaybackController(context: ServiceContext, onError: (error: unknown) => void) {
  const store = createStore(() => INITIAL_STATE)
  let stopPlayer: (() => void) | null = null
  // Increases on every pause, so that a pending start can detect that it is outdated.
  let generation = 0

  function pausePlayback() {
    generation++
    stopPlayer?.()
    stopPlayer = null
    store.setState({ status: 'paused' })
  }

  function handleStatus({ state, positionSec }: PlaybackStatus) {
    if (state === 'playing' || state === 'paused')
      return store.setState({ status: state, positionSec })
    pausePlayback()
    store.setState(INITIAL_STATE)
    if (state === 'failed')
      onError(new UserFacingError('The player could not decode the file', i18n.t('voice.unplayable', { ns: 'chat' })))
  }

  async function playMessage(message: ChatMessage) {
    pausePlayback()
    const startGeneration = generation
    const messageKey = getMessageKey(message)
    const path = getVoicePath(message)
    const positionSec = store.getState().messageKey === messageKey ? store.getState().positionSec : 0
    store.setState({ messageKey, status: 'loading', positionSec })
    try {
      if (message.audioRef !== null)
        await cacheMedia(context, 'audio', message.audioRef, path)
      if (generation !== startGeneration)
        return
      const stopNewPlayer = await context.voicePlayer.startPlayback(context.fileStore.getFileUri(path), positionSec, handleStatus)
      if (generation !== startGeneration)
        return stopNewPlayer()
      stopPlayer = stopNewPlayer
      store.setState({ status: 'playing' })
    }
    catch (error) {
      if (generation === startGeneration)
        pausePlayback()
      onError(error)
    }
  }

  return { store, playMessage, pausePlayback }
}

export type PlaybackController = ReturnType<typeof createPlaybackController>

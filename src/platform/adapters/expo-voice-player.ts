import type { VoicePlayer } from '@/platform/voice'
import { createAudioPlayer } from 'expo-audio'
import { acquireAudioSession } from './audio-session'

const UPDATE_INTERVAL_MS = 100

export function createExpoVoicePlayer(): VoicePlayer {
  return {
    async startPlayback(uri, startSec, onStatus) {
      const releaseSession = await acquireAudioSession({ playsInSilentMode: true, interruptionMode: 'duckOthers' })
      const player = createAudioPlayer({ uri }, { updateInterval: UPDATE_INTERVAL_MS, keepAudioSessionActive: true })
      let hasStarted = false
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        const positionSec = status.currentTime
        // `playing` is also false while the file loads.
        hasStarted ||= status.playing
        if (status.error)
          onStatus({ state: 'failed', positionSec })
        else if (status.didJustFinish)
          onStatus({ state: 'finished', positionSec })
        else if (hasStarted)
          onStatus({ state: status.playing ? 'playing' : 'paused', positionSec })
      })

      function stopPlayback() {
        subscription.remove()
        player.pause()
        player.remove()
        player.release()
        void releaseSession()
      }

      try {
        if (startSec > 0)
          await player.seekTo(startSec)
        player.play()
        return stopPlayback
      }
      catch (error) {
        stopPlayback()
        throw error
      }
    },
  }
}

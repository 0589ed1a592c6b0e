import type { FakePermission } from './fake-permission'
import type { Clock } from '@/platform/clock'
import type { PlaybackStatus, Recording } from '@/platform/voice'
import { MS_PER_SECOND } from '@/domain/date'
import { createEmitter } from '@/lib/emitter'
import { decodeDataUri } from './fake-file-store'

const FILE_HEADER = '\0\0\0\x0CftypM4A '

/** An MPEG-4 file header followed by the duration. It holds no sound. */
export function createFakeVoiceBytes(durationSec: number): Uint8Array {
  return new TextEncoder().encode(FILE_HEADER + durationSec)
}

export function createFakeVoiceRecorder(clock: Clock, permission: FakePermission) {
  const interruptions = createEmitter()
  return {
    ...permission,
    async startRecording(onInterruption: () => void): Promise<Recording> {
      const startedAt = clock.getNow()
      const unsubscribe = interruptions.subscribe(onInterruption)
      return {
        async finish() {
          unsubscribe()
          return createFakeVoiceBytes((clock.getNow() - startedAt) / MS_PER_SECOND)
        },
        cancel: async () => unsubscribe(),
      }
    },
    /** Simulates an incoming call. */
    interruptRecording: interruptions.emit,
  }
}

/** Playback advances with `clock`. */
export function createFakeVoicePlayer(clock: Clock) {
  let activePlayerCount = 0
  return {
    async startPlayback(uri: string, startSec: number, onStatus: (status: PlaybackStatus) => void) {
      const durationSec = Number(String.fromCharCode(...decodeDataUri(uri).slice(FILE_HEADER.length)))
      const startedAt = clock.getNow()
      const unsubscribe = clock.subscribe(() => {
        const positionSec = startSec + (clock.getNow() - startedAt) / MS_PER_SECOND
        onStatus({ state: positionSec < durationSec ? 'playing' : 'finished', positionSec })
      })
      activePlayerCount++
      return () => {
        activePlayerCount--
        unsubscribe()
      }
    },
    countActivePlayers: () => activePlayerCount,
  }
}

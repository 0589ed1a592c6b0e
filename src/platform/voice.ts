import type { Permission } from './permission'

export interface Recording {
  /** Resolves with mono AAC in an MPEG-4 container. */
  finish: () => Promise<Uint8Array>
  cancel: () => Promise<void>
}

/** Its permission is the microphone's. */
export interface VoiceRecorder extends Permission {
  /** `onInterruption` reports that a call or leaving the app has paused the recording. */
  startRecording: (onInterruption: () => void) => Promise<Recording>
}

export interface PlaybackStatus {
  state: 'playing' | 'paused' | 'finished' | 'failed'
  positionSec: number
}

export interface VoicePlayer {
  /** Resolves with a function that stops the playback and releases the player. */
  startPlayback: (uri: string, startSec: number, onStatus: (status: PlaybackStatus) => void) => Promise<() => void>
}

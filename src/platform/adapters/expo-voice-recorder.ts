import type { AudioRecorder, RecordingOptions, RecordingStatus } from 'expo-audio'
import type { Recording, VoiceRecorder } from '@/platform/voice'
import { AudioModule, getRecordingPermissionsAsync, RecordingPresets, requestRecordingPermissionsAsync } from 'expo-audio'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import { createPermission, toPermissionStatus } from '@/platform/permission'
import { acquireAudioSession } from './audio-session'

// LOW_QUALITY is AMR on Android, which iOS cannot play. Two minutes at this bit rate are about 1 MB.
const RECORDING_OPTIONS: RecordingOptions = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 }
const RECORDING_MODE = { allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' } as const
const INTERRUPTION_POLL_INTERVAL_MS = 250

/** Resolves with the error of a failed stop, which only Android reports, in an event. */
async function stopRecorder(recorder: AudioRecorder): Promise<string | null> {
  const finalStatus = new Promise<RecordingStatus>(resolve => recorder.addListener('recordingStatusUpdate', resolve))
  await recorder.stop()
  return Platform.OS === 'android' ? (await finalStatus).error : null
}

async function startRecording(onInterruption: () => void): Promise<Recording> {
  const releaseSession = await acquireAudioSession(RECORDING_MODE)
  // The constructor takes the platform's options at the top level.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions })
  try {
    await recorder.prepareToRecordAsync()
    recorder.record()
  }
  catch (error) {
    recorder.release()
    await releaseSession()
    throw error
  }
  const file = new File(recorder.uri!)
  // expo-audio pauses without an event, and can resume by itself later.
  const pollTimer = setInterval(() => recorder.isRecording || onInterruption(), INTERRUPTION_POLL_INTERVAL_MS)

  async function endRecording() {
    clearInterval(pollTimer)
    try {
      const errorMessage = await stopRecorder(recorder)
      return { errorMessage, bytes: await file.bytes() }
    }
    finally {
      recorder.release()
      await releaseSession()
      file.delete()
    }
  }

  return {
    async finish() {
      const { errorMessage, bytes } = await endRecording()
      if (errorMessage !== null)
        throw new Error(`AudioRecorder.stop failed: ${errorMessage}`)
      return bytes
    },
    async cancel() {
      await endRecording()
    },
  }
}

export function createExpoVoiceRecorder(): VoiceRecorder {
  return {
    ...createPermission({
      getPermissionStatus: async () => toPermissionStatus(await getRecordingPermissionsAsync()),
      requestPermission: async () => toPermissionStatus(await requestRecordingPermissionsAsync()),
    }),
    startRecording,
  }
}

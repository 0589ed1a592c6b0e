import { setImmediate as waitForNextTask } from 'node:timers/promises'
import { Platform } from 'react-native'
import { createExpoVoicePlayer } from './expo-voice-player'
import { createExpoVoiceRecorder } from './expo-voice-recorder'

type Listener = (event: object) => void

/** What the native module does and reports. */
const mockNative = {
  calls: [] as string[],
  permission: { granted: true, canAskAgain: true },
  prepareError: null as Error | null,
  stopError: null as string | null,
  playerArguments: [] as unknown[],
  playerListener: (() => {}) as Listener,
}

jest.mock('expo-audio/build/AudioModule', () => ({
  __esModule: true,
  default: {
    setAudioModeAsync: async () => mockNative.calls.push('setAudioMode'),
    setIsAudioActiveAsync: async (isActive: boolean) => mockNative.calls.push(`setIsAudioActive ${isActive}`),
    getRecordingPermissionsAsync: async () => mockNative.permission,
    async requestRecordingPermissionsAsync() {
      mockNative.calls.push('requestPermission')
      return mockNative.permission
    },
    AudioPlayer: class {
      constructor(...playerArguments: unknown[]) {
        mockNative.playerArguments = playerArguments
      }

      addListener(_eventName: string, listener: Listener) {
        mockNative.playerListener = listener
        return { remove() {} }
      }

      play() {}
      pause() {}
      remove() {}
      release() {}
    },
    AudioRecorder: class {
      uri = 'file:///cache/recording.m4a'
      isRecording = true
      listener: Listener = () => {}

      async prepareToRecordAsync() {
        if (mockNative.prepareError)
          throw mockNative.prepareError
      }

      addListener(_eventName: string, listener: Listener) {
        this.listener = listener
      }

      async stop() {
        this.listener({ error: mockNative.stopError })
      }

      record() {}
      release() {}
    },
  },
}))

jest.mock('expo-file-system', () => ({
  File: class {
    bytes = async () => Uint8Array.of(1, 2, 3)
    delete = () => mockNative.calls.push('deleteFile')
  },
}))

const DEACTIVATION = 'setIsAudioActive false'
const recorder = createExpoVoiceRecorder()
const player = createExpoVoicePlayer()

beforeEach(() => {
  jest.restoreAllMocks()
  Object.assign(mockNative, { calls: [], permission: { granted: true, canAskAgain: true }, prepareError: null, stopError: null })
})

describe('the voice recorder', () => {
  it('does not request a granted permission again', async () => {
    expect(await recorder.requestPermission()).toBe('granted')
    expect(mockNative.calls).toEqual([])
  })

  it('reports a denied permission', async () => {
    mockNative.permission = { granted: false, canAskAgain: false }

    expect(await recorder.requestPermission()).toBe('denied')
  })

  it('resolves with the recorded bytes', async () => {
    const recording = await recorder.startRecording(jest.fn())

    expect(await recording.finish()).toEqual(Uint8Array.of(1, 2, 3))
  })

  it('deactivates the session and deletes the file on cancellation', async () => {
    await (await recorder.startRecording(jest.fn())).cancel()

    expect(mockNative.calls).toEqual(['setAudioMode', DEACTIVATION, 'deleteFile'])
  })

  it('deactivates the session when the recorder cannot be prepared', async () => {
    mockNative.prepareError = new Error('The microphone is in use')

    await expect(recorder.startRecording(jest.fn())).rejects.toThrow('The microphone is in use')
    expect(mockNative.calls).toContain(DEACTIVATION)
  })

  it('rejects when Android reports a failed stop', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    mockNative.stopError = 'stop failed'

    await expect((await recorder.startRecording(jest.fn())).finish()).rejects.toThrow('stop failed')
  })

  it('leaves the session active on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')

    await (await recorder.startRecording(jest.fn())).cancel()

    expect(mockNative.calls).toEqual(['setAudioMode', 'deleteFile'])
  })
})

describe('the voice player', () => {
  it('keeps the library from deactivating the session later', async () => {
    const stopPlayback = await player.startPlayback('file:///note.m4a', 0, jest.fn())
    stopPlayback()
    await waitForNextTask()

    const [, , keepAudioSessionActive] = mockNative.playerArguments
    expect(keepAudioSessionActive).toBe(true)
  })

  it('deactivates the session before a following recording starts', async () => {
    const stopPlayback = await player.startPlayback('file:///note.m4a', 0, jest.fn())

    stopPlayback()
    const recording = await recorder.startRecording(jest.fn())

    expect(mockNative.calls).toEqual(['setAudioMode', DEACTIVATION, 'setAudioMode'])
    await recording.cancel()
  })

  it('leaves the session active when it stops during a recording', async () => {
    const stopPlayback = await player.startPlayback('file:///note.m4a', 0, jest.fn())
    const recording = await recorder.startRecording(jest.fn())

    stopPlayback()
    await waitForNextTask()

    expect(mockNative.calls).toEqual(['setAudioMode', 'setAudioMode'])
    await recording.cancel()
  })

  it('reports a file that cannot be decoded', async () => {
    const handleStatus = jest.fn()
    const stopPlayback = await player.startPlayback('file:///note.m4a', 0, handleStatus)

    mockNative.playerListener({ error: 'Cannot decode', currentTime: 0 })
    stopPlayback()

    expect(handleStatus).toHaveBeenCalledWith({ state: 'failed', positionSec: 0 })
  })
})

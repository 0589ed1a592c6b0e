import type { VoiceNote } from './queue-message'
import type { Unsubscribe } from '@/lib/emitter'
import type { Recording } from '@/platform/voice'
import type { ServiceContext } from '@/services/dependencies'
import { MAX_VOICE_DURATION_SEC } from '@contracts/chat'
import { Mutex } from 'async-mutex'
import { createStore } from 'zustand/vanilla'
import { MS_PER_SECOND } from '@/domain/date'
import { queueVoiceMessage } from './queue-message'

/** A shorter recording is discarded, and a shorter hold counts as a tap. */
const MIN_DURATION_MS = 700

export type RecordingState
  = | { status: 'idle' | 'denied' }
    | { status: 'holding' | 'hands-free', startedAt: number }
    /** Stopped by the time limit or by an interruption, and waiting to be sent or discarded. */
    | { status: 'stopped', voiceNote: VoiceNote }

/** Records the voice notes of one thread. Its actions run in the order of their calls, and report to `onError`. */
export function createRecordingController(context: ServiceContext, threadId: string, onError: (error: unknown) => void) {
  const { clock, voiceRecorder } = context
  const store = createStore<RecordingState>(() => ({ status: 'idle' }))
  const setState = (state: RecordingState) => store.setState(state, true)
  const mutex = new Mutex()
  const queueAction = (runAction: () => Promise<void>) => void mutex.runExclusive(runAction).catch(onError)
  let active: { recording: Recording, startedAt: number, unsubscribe: Unsubscribe } | null = null
  const getElapsedMs = () => active ? clock.getNow() - active.startedAt : 0

  function detachRecording(): Recording | undefined {
    const recording = active?.recording
    active?.unsubscribe()
    active = null
    setState({ status: 'idle' })
    return recording
  }

  async function discardRecording() {
    await detachRecording()?.cancel()
  }

  async function stopRecording() {
    if (!active)
      return
    if (getElapsedMs() < MIN_DURATION_MS)
      return discardRecording()
    const durationSec = Math.min(Math.round(getElapsedMs() / MS_PER_SECOND), MAX_VOICE_DURATION_SEC)
    setState({ status: 'stopped', voiceNote: { durationSec, bytes: await detachRecording()!.finish() } })
  }

  async function startRecording(status: 'holding' | 'hands-free') {
    if (active || store.getState().status === 'stopped')
      return
    if (await voiceRecorder.requestPermission() !== 'granted')
      return setState({ status: 'denied' })
    const recording = await voiceRecorder.startRecording(() => queueAction(stopRecording))
    const stopAtLimit = () => getElapsedMs() >= MAX_VOICE_DURATION_SEC * MS_PER_SECOND && queueAction(stopRecording)
    active = { recording, startedAt: clock.getNow(), unsubscribe: clock.subscribe(stopAtLimit) }
    setState({ status, startedAt: active.startedAt })
  }

  async function sendRecording() {
    await stopRecording()
    const state = store.getState()
    if (state.status !== 'stopped')
      return
    await queueVoiceMessage(context, { threadId, ...state.voiceNote })
    setState({ status: 'idle' })
  }

  async function releaseHold() {
    if (active && getElapsedMs() < MIN_DURATION_MS)
      setState({ status: 'hands-free', startedAt: active.startedAt })
    else if (active)
      await sendRecording()
  }

  return {
    store,
    startRecording: (status: 'holding' | 'hands-free') => queueAction(() => startRecording(status)),
    releaseHold: () => queueAction(releaseHold),
    stopRecording: () => queueAction(stopRecording),
    sendRecording: () => queueAction(sendRecording),
    discardRecording: () => queueAction(discardRecording),
  }
}

export type RecordingController = ReturnType<typeof createRecordingController>

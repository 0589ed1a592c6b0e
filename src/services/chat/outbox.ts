import type { OutgoingMessage } from '@contracts/chat'
import type { ChatSocket } from '@/api/chat-socket'
import type { OutboxMessage } from '@/domain/chat/message'
import type { ServiceContext } from '@/services/dependencies'
import { Mutex } from 'async-mutex'
import { ApiError, isApiError } from '@/api/api-error'
import { emitMessage } from '@/api/chat-socket'
import { findNextOutboxMessage, updateOutboxMessage } from '@/db/chat/outbox'
import { RETRY_DELAYS_MS } from '@/domain/chat/message'
import { createSessionApi } from '@/services/auth/session'
import { getVoicePath } from './voice-files'

interface Backoff {
  startedAt: number
  delayMs: number
}

/** The reference is stored before the message is sent, so that a retry does not upload again. */
async function uploadVoiceNote(context: ServiceContext, message: OutboxMessage): Promise<string> {
  const audioRef = await createSessionApi(context).uploadMedia('audio', await context.fileStore.readFile(getVoicePath(message)))
  await updateOutboxMessage(context.database, message.id, { audioRef })
  return audioRef
}

async function sendMessage(context: ServiceContext, socket: ChatSocket, message: OutboxMessage) {
  const { id, threadId, kind, body, audioRef, durationSec } = message
  const outgoing: OutgoingMessage = kind === 'text'
    ? { id, threadId, kind, body: body! }
    : { id, threadId, kind, audioRef: audioRef ?? await uploadVoiceNote(context, message), durationSec: durationSec! }
  const sentAt = await emitMessage(socket, outgoing, context.server.timeoutMs)
  await updateOutboxMessage(context.database, id, { state: 'sent', sentAt })
}

/** Returns the backoff before the next attempt, or null after the last attempt. */
async function recordFailure({ database, clock }: ServiceContext, message: OutboxMessage, error: unknown) {
  const delayMs = RETRY_DELAYS_MS[message.failureCount]
  const backoff = delayMs === undefined ? null : { startedAt: clock.getNow(), delayMs }
  await updateOutboxMessage(database, message.id, {
    failureCount: message.failureCount + 1,
    state: backoff === null ? 'failed' : 'sending',
    // The server deletes an upload that no message refers to after a week.
    audioRef: isApiError(error, 'media_not_found') ? null : undefined,
  })
  return backoff
}

/** Sends the queued messages one at a time, in order, until the returned function is called. */
export function startOutbox(context: ServiceContext, socket: ChatSocket, onError: (error: unknown) => void): () => void {
  const { clock, connectivity, database } = context
  const mutex = new Mutex()
  let backoff: Backoff | null = null
  let isAttemptInterrupted = false
  let isStopped = false

  /** Resolves with false when nothing can be sent now. */
  async function attemptNextMessage(): Promise<boolean> {
    isAttemptInterrupted = false
    const message = !isStopped && backoff === null && connectivity.isConnected() && await findNextOutboxMessage(database)
    if (!message)
      return false
    await sendMessage(context, socket, message).catch(async (error) => {
      if (!(error instanceof ApiError))
        onError(error)
      if (isAttemptInterrupted)
        return
      // After a change of network, the socket reports a connection until its heartbeat times out.
      if (isApiError(error, 'no_connection') && socket.connected)
        socket.disconnect().connect()
      backoff = await recordFailure(context, message, error)
    })
    return true
  }

  function flushOutbox() {
    mutex.runExclusive(async () => {
      while (await attemptNextMessage())
        context.dataChanges.emit('chat')
    }).catch(onError)
  }

  function endBackoff() {
    backoff = null
    flushOutbox()
  }

  const unsubscribeFunctions = [
    context.dataChanges.subscribe(change => change === 'outbox' && flushOutbox()),
    // The absolute difference, because the clock can be set back.
    clock.subscribe(() => backoff && Math.abs(clock.getNow() - backoff.startedAt) >= backoff.delayMs && endBackoff()),
    connectivity.subscribe((isConnected) => {
      // Time offline uses no attempts, so an interrupted one does not count.
      isAttemptInterrupted ||= !isConnected
      endBackoff()
    }),
  ]
  flushOutbox()

  return () => {
    isStopped = true
    isAttemptInterrupted = true
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe())
  }
}

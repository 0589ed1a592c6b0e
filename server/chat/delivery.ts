import type { Message, OutgoingMessage } from '@contracts/chat'
import type { ServerContext } from '../context'
import type { Delivery, NewMessage } from './queries'
import { chunk, compact } from 'es-toolkit'
import { RequestError } from '../errors'
import { getUserRoom } from '../sockets/rooms'
import { findDelivery, insertMessages, isThreadOpen } from './queries'

/** A batch of short messages fits in the 8,000 bytes of one NOTIFY. */
const MAX_BATCH_SIZE = 20

interface QueueEntry {
  message: NewMessage
  /** Receives null when the insert was skipped. */
  resolve: (delivery: Delivery | null) => void
  reject: (error: unknown) => void
}

/**
 * Returns a function that stores a message and emits `message:new` to both users, on every process. The messages that
 * arrive in one turn of the event loop share one commit and one broadcast.
 */
export function createMessageDispatcher({ io, pool }: ServerContext) {
  const queue: QueueEntry[] = []

  function emitLocally({ message, recipientId }: Delivery) {
    if (recipientId !== null)
      io.local.to([getUserRoom(message.senderId), getUserRoom(recipientId)]).emit('message:new', message)
  }

  function broadcastDeliveries(deliveries: Delivery[]) {
    if (deliveries.length > 0)
      io.serverSideEmit('deliveries', deliveries)
    deliveries.forEach(emitLocally)
  }

  async function commitBatch(batch: QueueEntry[]) {
    try {
      const deliveries = await insertMessages(pool, batch.map(entry => entry.message))
      broadcastDeliveries(compact(deliveries))
      batch.forEach((entry, index) => entry.resolve(deliveries[index] ?? null))
    }
    catch (error) {
      batch.forEach(entry => entry.reject(error))
    }
  }

  function enqueueMessage(message: NewMessage): Promise<Delivery | null> {
    if (queue.length === 0)
      setImmediate(() => chunk(queue.splice(0), MAX_BATCH_SIZE).forEach(commitBatch))
    return new Promise((resolve, reject) => queue.push({ message, resolve, reject }))
  }

  /** Returns the stored message for a duplicate, and throws the cause of any other skipped insert. */
  async function resolveSkippedMessage({ senderId, id, threadId, audioRef }: NewMessage): Promise<Message> {
    const delivery = await findDelivery(pool, senderId, id)
    if (delivery) {
      // The first attempt may have ended between the commit and the broadcast.
      broadcastDeliveries([delivery])
      return delivery.message
    }
    if (audioRef !== null && await isThreadOpen(pool, senderId, threadId))
      throw new RequestError('media_not_found', `The sender has no audio with audioRef ${audioRef}`)
    throw new RequestError('not_found', `No open thread has threadId ${threadId}`)
  }

  io.on('deliveries', deliveries => deliveries.forEach(emitLocally))
  return async (senderId: string, outgoing: OutgoingMessage): Promise<Message> => {
    const message = { body: null, audioRef: null, durationSec: null, ...outgoing, senderId }
    return (await enqueueMessage(message))?.message ?? resolveSkippedMessage(message)
  }
}

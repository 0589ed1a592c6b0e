import type { Acknowledgement, OutgoingMessage } from '@contracts/chat'
import type { Options as RateLimitOptions } from 'express-rate-limit'
import type { ServerContext } from '../context'
import type { SqlExecutor } from '../database'
import type { Delivery } from './queries'
import { outgoingMessageSchema } from '@contracts/chat'
import { MemoryStore } from 'express-rate-limit'
import { reportError, RequestError } from '../errors'
import { MS_PER_MINUTE } from '../routing'
import { createMessageDispatcher } from './delivery'
import { findDelivery, insertMessage, isThreadOpen } from './queries'

/** A repeated ID returns the message that was stored first. */
async function storeMessage(executor: SqlExecutor, senderId: string, outgoing: OutgoingMessage): Promise<Delivery> {
  const delivery = await insertMessage(executor, senderId, outgoing) ?? await findDelivery(executor, senderId, outgoing.id)
  if (delivery)
    return delivery
  if (outgoing.kind === 'voice' && await isThreadOpen(executor, senderId, outgoing.threadId))
    throw new RequestError('media_not_found', `The sender has no audio with audioRef ${outgoing.audioRef}`)
  throw new RequestError('not_found', `No open thread has threadId ${outgoing.threadId}`)
}

export function handleChatSockets({ config, io, logger, pool }: ServerContext) {
  const dispatchMessage = createMessageDispatcher(io)
  const sendCounts = new MemoryStore()
  sendCounts.init({ windowMs: MS_PER_MINUTE } as RateLimitOptions)

  async function sendMessage(senderId: string, payload: unknown): Promise<Acknowledgement> {
    if ((await sendCounts.increment(senderId)).totalHits > config.MESSAGES_PER_MINUTE)
      throw new RequestError('rate_limited', `At most ${config.MESSAGES_PER_MINUTE} messages per minute are allowed`)
    const delivery = await storeMessage(pool, senderId, outgoingMessageSchema.parse(payload))
    // A duplicate is broadcast too, because the first attempt may have ended between the commit and the broadcast.
    dispatchMessage(delivery)
    return { ok: true, id: delivery.message.id, sentAt: delivery.message.sentAt }
  }

  io.on('connection', socket => socket.on('message:send', async (payload, acknowledge) => {
    if (typeof acknowledge !== 'function')
      return
    try {
      acknowledge(await sendMessage(socket.data.userId, payload))
    }
    catch (error) {
      acknowledge({ ok: false, error: reportError(error, logger) })
    }
  }))
}

import type { Acknowledgement } from '@contracts/chat'
import type { Options as RateLimitOptions } from 'express-rate-limit'
import type { ServerContext } from '../context'
import { outgoingMessageSchema } from '@contracts/chat'
import { MemoryStore } from 'express-rate-limit'
import { reportError, RequestError } from '../errors'
import { MS_PER_MINUTE } from '../routing'
import { createMessageDispatcher } from './delivery'

export function handleChatSockets(context: ServerContext) {
  const { config, io, logger } = context
  const dispatchMessage = createMessageDispatcher(context)
  const sendCounts = new MemoryStore()
  sendCounts.init({ windowMs: MS_PER_MINUTE } as RateLimitOptions)

  async function sendMessage(senderId: string, payload: unknown): Promise<Acknowledgement> {
    if ((await sendCounts.increment(senderId)).totalHits > config.MESSAGES_PER_MINUTE)
      throw new RequestError('rate_limited', `At most ${config.MESSAGES_PER_MINUTE} messages per minute are allowed`)
    const { id, sentAt } = await dispatchMessage(senderId, outgoingMessageSchema.parse(payload))
    return { ok: true, id, sentAt }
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

import type { ServerContext } from '../context'
import { CHAT_ENDPOINTS } from '@contracts/chat'
import { difference } from 'es-toolkit'
import { Router } from 'express'
import { RequestError } from '../errors'
import { addRoute } from '../routing'
import { isThreadOpen, listMessagePage, listOpenThreads, listThreadIds } from './queries'

export function createChatRouter({ pool }: ServerContext): Router {
  const router = Router()

  addRoute(router, CHAT_ENDPOINTS.listThreads, async (_input, { userId }) => {
    const threads = await listOpenThreads(pool, userId)
    return { threads, closedThreadIds: difference(await listThreadIds(pool, userId), threads.map(thread => thread.id)) }
  })
  addRoute(router, CHAT_ENDPOINTS.listMessages, async ({ threadId, afterSequence }, { userId }) => {
    if (!await isThreadOpen(pool, userId, threadId))
      throw new RequestError('not_found', `No open thread has threadId ${threadId}`)
    return listMessagePage(pool, threadId, afterSequence)
  })

  return router
}

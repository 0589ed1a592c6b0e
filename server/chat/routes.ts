import type { ServerContext } from '../context'
import { CHAT_ENDPOINTS } from '@contracts/chat'
import { partition } from 'es-toolkit'
import { Router } from 'express'
import { RequestError } from '../errors'
import { addRoute } from '../routing'
import { isThreadReadable, listClosedThreadIds, listDeletedThreadIds, listMessagePage, listReadableThreads } from './queries'

export function createChatRouter({ pool }: ServerContext): Router {
  const router = Router()

  addRoute(router, CHAT_ENDPOINTS.listThreads, async (_input, { userId }) => {
    const [threads, readOnlyThreads] = partition(await listReadableThreads(pool, userId), thread => thread.isOpen)
    return {
      threads,
      readOnlyThreads,
      closedThreadIds: await listClosedThreadIds(pool, userId),
      deletedThreadIds: await listDeletedThreadIds(pool, userId),
    }
  })
  addRoute(router, CHAT_ENDPOINTS.listMessages, async ({ threadId, afterSequence }, { userId }) => {
    if (!await isThreadReadable(pool, userId, threadId))
      throw new RequestError('not_found', `No readable thread has threadId ${threadId}`)
    return listMessagePage(pool, threadId, afterSequence)
  })

  return router
}

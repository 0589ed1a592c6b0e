import type { Message, Thread } from '@contracts/chat'
import type { ApiClient } from '@/api/api-client'
import type { ServiceContext } from '@/services/dependencies'
import { CHAT_ENDPOINTS, messageSchema } from '@contracts/chat'
import { findLastSequence, insertMessages } from '@/db/chat/messages'
import { deleteOtherThreads, updateOpenThreads } from '@/db/chat/threads'
import { getSession } from '@/services/auth/session'
import { runSync } from '@/services/sync/run-sync'
import { getVoiceDirectory } from './voice-files'

function storeMessages(context: ServiceContext, messages: readonly Message[]) {
  const { userId } = getSession(context).profile
  return context.database.runTransaction(transaction => insertMessages(transaction, userId, messages))
}

async function downloadMessages(context: ServiceContext, api: ApiClient, thread: Thread) {
  let afterSequence = await findLastSequence(context.database, thread.id) ?? 0
  while (afterSequence < thread.lastSequence) {
    const messages = await api.callEndpoint(CHAT_ENDPOINTS.listMessages, { threadId: thread.id, afterSequence })
    await storeMessages(context, messages)
    afterSequence = messages.at(-1)?.sequence ?? thread.lastSequence
  }
}

async function downloadThreads(context: ServiceContext, api: ApiClient) {
  const { threads, closedThreadIds } = await api.callEndpoint(CHAT_ENDPOINTS.listThreads, {})
  const deletedThreads = await context.database.runTransaction(async (transaction) => {
    await updateOpenThreads(transaction, threads)
    // A thread is in neither list after the other user has deleted their account.
    return deleteOtherThreads(transaction, [...threads.map(thread => thread.id), ...closedThreadIds])
  })
  for (const thread of deletedThreads)
    await context.fileStore.deleteDirectory(getVoiceDirectory(thread.id))
  for (const thread of threads)
    await downloadMessages(context, api, thread)
}

export function syncChat(context: ServiceContext) {
  return runSync(context, 'chat', api => downloadThreads(context, api))
}

/** Handles `message:new`: stores the next message of a thread, ignores a repeated one, and catches up after a gap. */
export function receiveMessage(context: ServiceContext, payload: unknown) {
  return runSync(context, 'chat', async (api) => {
    const message = messageSchema.parse(payload)
    const lastSequence = await findLastSequence(context.database, message.threadId)
    if (lastSequence === null || message.sequence > lastSequence + 1)
      await downloadThreads(context, api)
    else if (message.sequence === lastSequence + 1)
      await storeMessages(context, [message])
  })
}

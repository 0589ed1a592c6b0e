import type { Message, Thread } from '@contracts/chat'
import type { ApiClient } from '@/api/api-client'
import type { ServiceContext } from '@/services/dependencies'
import { CHAT_ENDPOINTS, messageSchema } from '@contracts/chat'
import { intersection } from 'es-toolkit/array/intersection'
import { insertMessages, listNewMessages } from '@/db/chat/messages'
import { listAcknowledgedMessageIds, updateOutboxMessage } from '@/db/chat/outbox'
import { deleteThreads, findCursor, updateCursorToStart, updateOpenThreads, upsertThreads } from '@/db/chat/threads'
import { getSession } from '@/services/auth/session'
import { runSync } from '@/services/sync/run-sync'
import { getVoiceDirectory } from './voice-files'

function storeMessages(context: ServiceContext, messages: readonly Message[]) {
  const { userId } = getSession(context).profile
  return context.database.runTransaction(transaction => insertMessages(transaction, userId, messages))
}

async function isNewMessage(context: ServiceContext, message: Message): Promise<boolean> {
  return (await listNewMessages(context.database, getSession(context).profile.userId, [message])).length > 0
}

/** Each page starts with the cursor's own message. A server that has another one there was restored from an older dump. */
async function downloadMessages(context: ServiceContext, api: ApiClient, thread: Thread) {
  const cursor = await findCursor(context.database, thread.id)
  if (!cursor || (cursor.sequence === thread.lastSequence && cursor.messageId === thread.lastMessageId))
    return
  const afterSequence = Math.max(cursor.sequence - 1, 0)
  const messages = await api.callEndpoint(CHAT_ENDPOINTS.listMessages, { threadId: thread.id, afterSequence })
  if (cursor.sequence > 0 && messages[0]?.id !== cursor.messageId) {
    await updateCursorToStart(context.database, thread.id)
    await downloadMessages(context, api, thread)
  }
  else if (messages.some(message => message.sequence > cursor.sequence)) {
    await storeMessages(context, messages)
    await downloadMessages(context, api, thread)
  }
}

/** An acknowledged message that is still in the outbox after a full download may be lost. The server stores a repeat once. */
async function resendMissingMessages({ database, dataChanges }: ServiceContext, acknowledgedIds: readonly string[]) {
  for (const messageId of intersection(acknowledgedIds, await listAcknowledgedMessageIds(database))) {
    await updateOutboxMessage(database, messageId, { state: 'sending' })
    dataChanges.emit('outbox')
  }
}

async function downloadThreads(context: ServiceContext, api: ApiClient) {
  const acknowledgedIds = await listAcknowledgedMessageIds(context.database)
  const { threads, readOnlyThreads, deletedThreadIds } = await api.callEndpoint(CHAT_ENDPOINTS.listThreads, {})
  const deletedThreads = await context.database.runTransaction(async (transaction) => {
    await updateOpenThreads(transaction, threads)
    await upsertThreads(transaction, readOnlyThreads, { isOpen: false })
    return deleteThreads(transaction, deletedThreadIds)
  })
  for (const thread of deletedThreads)
    await context.fileStore.deleteDirectory(getVoiceDirectory(thread.id))
  for (const thread of [...threads, ...readOnlyThreads])
    await downloadMessages(context, api, thread)
  await resendMissingMessages(context, acknowledgedIds)
}

export function syncChat(context: ServiceContext) {
  return runSync(context, 'chat', api => downloadThreads(context, api))
}

/** Handles `message:new`: stores the next message of a thread, ignores a repeated one, and catches up after a gap. */
export function receiveMessage(context: ServiceContext, payload: unknown) {
  return runSync(context, 'chat', async (api) => {
    const message = messageSchema.parse(payload)
    const cursor = await findCursor(context.database, message.threadId)
    if (cursor?.sequence === message.sequence - 1)
      await storeMessages(context, [message])
    else if (await isNewMessage(context, message))
      await downloadThreads(context, api)
  })
}

import type { Message, Thread } from '@contracts/chat'
import type { ApiClient } from '@/api/api-client'
import type { ServiceContext } from '@/services/dependencies'
import { CHAT_ENDPOINTS, messageSchema } from '@contracts/chat'
import { intersection } from 'es-toolkit/array/intersection'
import { insertMessages, listNewMessages } from '@/db/chat/messages'
import { listAcknowledgedMessageIds, updateOutboxMessage, updateReuploadsToSending } from '@/db/chat/outbox'
import { deleteThreads, findCursor, updateOpenThreads, upsertThreads } from '@/db/chat/threads'
import { getSession } from '@/services/auth/session'
import { runSync } from '@/services/sync/run-sync'
import { recoverThread } from './lost-messages'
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
  if (!cursor)
    return
  const isCursorMessage = (id?: string | null, sentAt?: number | null) => id === cursor.messageId && sentAt === cursor.sentAt
  if (cursor.sequence === thread.lastSequence && isCursorMessage(thread.lastMessageId, thread.lastSentAt))
    return
  const afterSequence = Math.max(cursor.sequence - 1, 0)
  const messages = await api.callEndpoint(CHAT_ENDPOINTS.listMessages, { threadId: thread.id, afterSequence })
  if (cursor.sequence > 0 && !isCursorMessage(messages[0]?.id, messages[0]?.sentAt)) {
    await recoverThread(context, api, thread.id)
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
  if ((await updateReuploadsToSending(context.database)).length > 0)
    context.dataChanges.emit('outbox')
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

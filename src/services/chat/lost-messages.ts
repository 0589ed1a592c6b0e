import type { ApiClient } from '@/api/api-client'
import type { MessageContent } from '@/domain/chat/message'
import type { ServiceContext } from '@/services/dependencies'
import { CHAT_ENDPOINTS } from '@contracts/chat'
import { listOwnMessagesExcept } from '@/db/chat/messages'
import { updateReuploads } from '@/db/chat/outbox'
import { updateCursorToStart } from '@/db/chat/threads'
import { getVoicePath } from './voice-files'

async function fetchMessageIds(api: ApiClient, threadId: string, afterSequence = 0): Promise<string[]> {
  const messages = await api.callEndpoint(CHAT_ENDPOINTS.listMessages, { threadId, afterSequence })
  const lastSequence = messages.at(-1)?.sequence
  const messageIds = messages.map(message => message.id)
  return lastSequence === undefined ? [] : [...messageIds, ...await fetchMessageIds(api, threadId, lastSequence)]
}

/**
 * For a thread of a server that was restored from an older dump: marks the user's messages that it lacks for another
 * upload, and resets the cursor. The recipient's phone stores a repeated message once.
 */
export async function recoverThread({ database, fileStore }: ServiceContext, api: ApiClient, threadId: string) {
  const lostMessages: MessageContent[] = []
  for (const message of await listOwnMessagesExcept(database, threadId, await fetchMessageIds(api, threadId))) {
    // The file of a voice note can be on another phone of the user, which uploads it.
    if (message.kind === 'text' || await fileStore.hasFile(getVoicePath({ ...message, state: 'sent' })))
      lostMessages.push(message)
  }
  await database.runTransaction(async (transaction) => {
    await updateReuploads(transaction, threadId, lostMessages)
    await updateCursorToStart(transaction, threadId)
  })
}

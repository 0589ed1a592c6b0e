import type { ChatMessage } from '@/domain/chat/message'
import { sumBy } from 'es-toolkit/math/sumBy'
import { listMessagePage } from '@/db/chat/messages'
import { findThread, listThreads, updateDraft, updateThreadRead } from '@/db/chat/threads'
import { rootKeys } from '@/lib/query-keys'
import { discardMessage, queueTextMessage, resendMessage } from '@/services/chat/queue-message'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const chatKeys = {
  thread: (threadId: string) => [...rootKeys.threads, threadId],
  messages: (threadId: string) => [...rootKeys.chat, 'messages', threadId],
}

export function useThreadsQuery() {
  return useDatabaseQuery(rootKeys.threads, listThreads)
}

export function useUnreadCount(): number {
  return sumBy(useThreadsQuery().data ?? [], thread => thread.unreadCount)
}

export function useThreadQuery(threadId: string) {
  return useDatabaseQuery(chatKeys.thread(threadId), database => findThread(database, threadId))
}

export function useMessagesQuery(threadId: string) {
  return usePagedQuery<ChatMessage>(
    chatKeys.messages(threadId),
    (database, lastMessage) => listMessagePage(database, threadId, lastMessage),
  )
}

export function useMarkReadMutation() {
  return useDatabaseMutation(updateThreadRead, ['threads'])
}

export function useSaveDraftMutation(threadId: string) {
  return useDatabaseMutation(
    (transaction, draft: string) => updateDraft(transaction, { threadId, draft }),
    ['threads'],
  )
}

export function useQueueTextMessageMutation() {
  return useServiceMutation(queueTextMessage)
}

export function useResendMessageMutation() {
  return useServiceMutation(resendMessage)
}

export function useDiscardMessageMutation() {
  return useServiceMutation(discardMessage)
}

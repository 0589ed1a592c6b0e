import type { ChatMessage } from '@/domain/chat/message'
import type { ServiceContext } from '@/services/dependencies'
import { sumBy } from 'es-toolkit'
import { listMessagePage } from '@/db/chat/messages'
import { findThread, listThreads, updateDraft, updateThreadRead } from '@/db/chat/threads'
import { rootKeys } from '@/lib/query-keys'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const chatKeys = {
  threads: [...rootKeys.chat, 'threads'],
  thread: (threadId: string) => [...rootKeys.chat, 'threads', threadId],
  messages: (threadId: string) => [...rootKeys.chat, 'messages', threadId],
}

export function useThreadsQuery() {
  return useDatabaseQuery(chatKeys.threads, listThreads)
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
  return useDatabaseMutation(updateThreadRead, [chatKeys.threads])
}

export function useDraftMutation(threadId: string) {
  return useDatabaseMutation(
    (transaction, draft: string) => updateDraft(transaction, { threadId, draft }),
    [chatKeys.thread(threadId)],
  )
}

export function useChatMutation<Params>(runService: (context: ServiceContext, params: Params) => Promise<void>) {
  return useServiceMutation(runService, [rootKeys.chat])
}

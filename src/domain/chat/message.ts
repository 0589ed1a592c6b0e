import type { Message } from '@contracts/chat'

/** The delay before the second and the third attempt. The third failure marks the message as failed. */
export const RETRY_DELAYS_MS = [3000, 9000]

export type MessageContent = Omit<Message, 'sequence' | 'senderId'>

export interface OutboxMessage extends MessageContent {
  state: 'sending' | 'sent' | 'failed'
  failureCount: number
}

export interface ChatMessage extends MessageContent {
  state: OutboxMessage['state'] | 'received'
  /** null while the message is in the outbox. */
  sequence: number | null
}

export interface ChatThread {
  id: string
  friendId: string
  friendName: string
  /** False after the friendship has ended. */
  isOpen: boolean
  draft: string
  unreadCount: number
  lastMessage: Pick<ChatMessage, 'kind' | 'body' | 'sentAt' | 'state'> | null
}

/** Unique within a thread. The ID alone is unique only per sender. */
export function getMessageKey({ id, state }: Pick<ChatMessage, 'id' | 'state'>): string {
  return `${state === 'received' ? 'received' : 'own'}-${id}`
}

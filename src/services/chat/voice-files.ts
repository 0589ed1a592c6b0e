import type { ChatMessage } from '@/domain/chat/message'
import { getMessageKey } from '@/domain/chat/message'
import { ACCOUNT_MEDIA_DIRECTORY } from '@/services/auth/session'

export function getVoiceDirectory(threadId: string): string {
  return `${ACCOUNT_MEDIA_DIRECTORY}/voice/${threadId}`
}

export function getVoicePath(message: Pick<ChatMessage, 'id' | 'threadId' | 'state'>): string {
  return `${getVoiceDirectory(message.threadId)}/${getMessageKey(message)}.m4a`
}

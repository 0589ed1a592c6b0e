import type { ChatMessage, MessageContent } from '@/domain/chat/message'
import type { ServiceContext } from '@/services/dependencies'
import { deleteUnsentMessage, insertOutboxMessage, updateFailedMessageToSending } from '@/db/chat/outbox'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { getVoicePath } from './voice-files'

export interface VoiceNote {
  bytes: Uint8Array
  durationSec: number
}

async function queueMessage(context: ServiceContext, message: Omit<MessageContent, 'audioRef' | 'sentAt'>) {
  await insertOutboxMessage(context.database, { ...message, audioRef: null, sentAt: context.clock.getNow() })
  context.dataChanges.emit('outbox')
}

export function queueTextMessage(context: ServiceContext, { threadId, body }: { threadId: string, body: string }) {
  return queueMessage(context, { id: context.generateId(), threadId, kind: 'text', body, durationSec: null })
}

export async function queueVoiceMessage(context: ServiceContext, params: VoiceNote & { threadId: string }) {
  const { threadId, bytes, durationSec } = params
  const id = context.generateId()
  await context.fileStore.writeFile(getVoicePath({ id, threadId, state: 'sending' }), bytes)
  await queueMessage(context, { id, threadId, kind: 'voice', body: null, durationSec })
}

/** The message keeps its ID, so the server stores it once even when an earlier attempt did arrive. */
export async function resendMessage(context: ServiceContext, message: ChatMessage) {
  await updateFailedMessageToSending(context.database, message.id, context.clock.getNow())
  context.dataChanges.emit('outbox')
}

/** Rejects for a message that was sent while the user confirmed its deletion. */
export async function discardMessage({ database, fileStore, dataChanges }: ServiceContext, message: ChatMessage) {
  if (!await deleteUnsentMessage(database, message.id))
    throw new UserFacingError(`The message with id ${message.id} has been sent`, i18n.t('alreadySent', { ns: 'chat' }))
  dataChanges.emit('chat')
  await fileStore.deleteFile(getVoicePath(message))
}

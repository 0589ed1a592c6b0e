import type { Message } from '@contracts/chat'
import type { SqlExecutor } from '@/db/database'
import type { ChatMessage, MessageContent } from '@/domain/chat/message'
import { differenceBy } from 'es-toolkit/array/differenceBy'
import { PAGE_SIZE } from '@/config/limits'
import { insertRows, updateRow } from '@/db/rows'

export const MESSAGE_COLUMNS = `id, thread_id AS threadId, kind, body, audio_ref AS audioRef, duration_sec AS durationSec,
  sent_at AS sentAt`

/** True for a row of `outbox_messages` that repeats a stored message which the server has lost. No screen shows it. */
export const IS_REUPLOAD = `EXISTS (SELECT 1 FROM messages WHERE messages.id = outbox_messages.id AND is_own)`

const SELECT_MESSAGE_PAGE = `
  SELECT ${MESSAGE_COLUMNS}, iif(is_own, 'sent', 'received') AS state, sequence, NULL AS position
  FROM messages WHERE thread_id = ? AND sequence < ? ORDER BY sequence DESC LIMIT ${PAGE_SIZE}`

/** Newest first. The first page starts with the outbox, read in the same statement so that no message is in both. */
export function listMessagePage(executor: SqlExecutor, threadId: string, lastMessage: ChatMessage | null) {
  if (lastMessage !== null)
    return executor.listRows<ChatMessage>(SELECT_MESSAGE_PAGE, [threadId, lastMessage.sequence])
  return executor.listRows<ChatMessage>(
    `SELECT * FROM (${SELECT_MESSAGE_PAGE})
     UNION ALL SELECT ${MESSAGE_COLUMNS}, state, NULL, position FROM outbox_messages WHERE thread_id = ? AND NOT ${IS_REUPLOAD}
     ORDER BY position DESC, sequence DESC`,
    [threadId, Number.MAX_SAFE_INTEGER, threadId],
  )
}

/** Returns, as rows, those of `messages` that are not stored. */
export async function listNewMessages(executor: SqlExecutor, ownUserId: string, messages: readonly Message[]) {
  const storedRows = await executor.listRows<{ id: string, threadId: string, isOwn: number }>(
    'SELECT id, thread_id AS threadId, is_own AS isOwn FROM messages WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(messages.map(message => message.id))],
  )
  const rows = messages.map(({ senderId, ...message }) => ({ ...message, isOwn: Number(senderId === ownUserId) }))
  return differenceBy(rows, storedRows, row => [row.id, row.threadId, row.isOwn].join())
}

/** Oldest first. */
export function listOwnMessagesExcept(executor: SqlExecutor, threadId: string, excludedIds: readonly string[]) {
  return executor.listRows<MessageContent>(
    `SELECT ${MESSAGE_COLUMNS} FROM messages
     WHERE thread_id = ? AND is_own AND id NOT IN (SELECT value FROM json_each(?)) ORDER BY sequence`,
    [threadId, JSON.stringify(excludedIds)],
  )
}

/** A voice note that was uploaded again has a new reference. */
async function updateAudioRefs(transaction: SqlExecutor, ownUserId: string, messages: readonly Message[]) {
  await transaction.runStatement(
    `UPDATE messages SET audio_ref = value ->> 'audioRef' FROM json_each(?)
     WHERE messages.id = value ->> 'id' AND thread_id = value ->> 'threadId' AND is_own = (value ->> 'senderId' = ?)`,
    [JSON.stringify(messages.filter(message => message.kind === 'voice')), ownUserId],
  )
}

/** Appends those of one thread's `messages` that the phone lacks, in place of their outbox rows, and moves its cursor. */
export async function insertMessages(transaction: SqlExecutor, ownUserId: string, messages: readonly Message[]) {
  const { threadId, sequence: cursorSequence, id: cursorMessageId, sentAt: cursorSentAt } = messages.at(-1)!
  const { lastSequence } = await transaction.getRow<{ lastSequence: number }>(
    'SELECT coalesce(max(sequence), 0) AS lastSequence FROM messages WHERE thread_id = ?',
    [threadId],
  )
  const rows = (await listNewMessages(transaction, ownUserId, messages))
    .map((row, index) => ({ ...row, sequence: lastSequence + index + 1 }))
  await insertRows(transaction, 'messages', rows)
  if (rows.length < messages.length)
    await updateAudioRefs(transaction, ownUserId, messages)
  const deletedRows = await transaction.listRows<{ id: string }>(
    'DELETE FROM outbox_messages WHERE id IN (SELECT value FROM json_each(?)) RETURNING id',
    [JSON.stringify(messages.filter(message => message.senderId === ownUserId).map(message => message.id))],
  )
  // A reply from another phone shows that the messages before it were read there.
  const readSequence = rows.filter(row => row.isOwn && !deletedRows.some(({ id }) => id === row.id)).at(-1)?.sequence
  await updateRow(transaction, 'chat_threads', threadId, { cursorSequence, cursorMessageId, cursorSentAt, readSequence })
}

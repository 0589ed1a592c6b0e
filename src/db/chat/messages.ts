import type { Message } from '@contracts/chat'
import type { SqlExecutor } from '@/db/database'
import type { ChatMessage } from '@/domain/chat/message'
import { differenceBy } from 'es-toolkit/array/differenceBy'
import { PAGE_SIZE } from '@/config/limits'
import { insertRows, updateRow } from '@/db/rows'

export const MESSAGE_COLUMNS = `id, thread_id AS threadId, kind, body, audio_ref AS audioRef, duration_sec AS durationSec,
  sent_at AS sentAt`

const SELECT_MESSAGE_PAGE = `
  SELECT ${MESSAGE_COLUMNS}, iif(is_own, 'sent', 'received') AS state, sequence, NULL AS position
  FROM messages WHERE thread_id = ? AND sequence < ? ORDER BY sequence DESC LIMIT ${PAGE_SIZE}`

/** Newest first. The first page starts with the outbox, read in the same statement so that no message is in both. */
export function listMessagePage(executor: SqlExecutor, threadId: string, lastMessage: ChatMessage | null) {
  if (lastMessage !== null)
    return executor.listRows<ChatMessage>(SELECT_MESSAGE_PAGE, [threadId, lastMessage.sequence])
  return executor.listRows<ChatMessage>(
    `SELECT * FROM (${SELECT_MESSAGE_PAGE})
     UNION ALL SELECT ${MESSAGE_COLUMNS}, state, NULL, position FROM outbox_messages WHERE thread_id = ?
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

/** Appends those of one thread's `messages` that the phone lacks, in place of their outbox rows, and moves its cursor. */
export async function insertMessages(transaction: SqlExecutor, ownUserId: string, messages: readonly Message[]) {
  const { threadId, sequence: cursorSequence, id: cursorMessageId } = messages.at(-1)!
  const { lastSequence } = await transaction.getRow<{ lastSequence: number }>(
    'SELECT coalesce(max(sequence), 0) AS lastSequence FROM messages WHERE thread_id = ?',
    [threadId],
  )
  const rows = (await listNewMessages(transaction, ownUserId, messages))
    .map((row, index) => ({ ...row, sequence: lastSequence + index + 1 }))
  await insertRows(transaction, 'messages', rows)
  const ownRows = rows.filter(row => row.isOwn)
  const deletedRows = await transaction.listRows<{ id: string }>(
    'DELETE FROM outbox_messages WHERE id IN (SELECT value FROM json_each(?)) RETURNING id',
    [JSON.stringify(ownRows.map(row => row.id))],
  )
  // A reply from another phone shows that the messages before it were read there.
  const readSequence = ownRows.filter(row => !deletedRows.some(({ id }) => id === row.id)).at(-1)?.sequence
  await updateRow(transaction, 'chat_threads', threadId, { cursorSequence, cursorMessageId, readSequence })
}

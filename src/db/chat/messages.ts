import type { Message } from '@contracts/chat'
import type { SqlExecutor } from '@/db/database'
import type { ChatMessage } from '@/domain/chat/message'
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

/** Returns 0 for a thread without messages, and null for an unknown thread. */
export async function findLastSequence(executor: SqlExecutor, threadId: string): Promise<number | null> {
  const row = await executor.findRow<{ sequence: number | null }>(
    'SELECT (SELECT max(sequence) FROM messages WHERE thread_id = chat_threads.id) AS sequence FROM chat_threads WHERE id = ?',
    [threadId],
  )
  return row && (row.sequence ?? 0)
}

/** Stores the server's copies of messages, in place of their outbox rows. */
export async function insertMessages(transaction: SqlExecutor, ownUserId: string, messages: readonly Message[]) {
  const rows = messages.map(({ senderId, ...message }) => ({ ...message, isOwn: senderId === ownUserId }))
  await insertRows(transaction, 'messages', rows)
  const ownRows = rows.filter(row => row.isOwn)
  const deletedRows = await transaction.listRows<{ id: string }>(
    'DELETE FROM outbox_messages WHERE id IN (SELECT value FROM json_each(?)) RETURNING id',
    [JSON.stringify(ownRows.map(row => row.id))],
  )
  // A reply from another phone shows that the messages before it were read there.
  const lastReply = ownRows.filter(row => !deletedRows.some(({ id }) => id === row.id)).at(-1)
  if (lastReply)
    await updateRow(transaction, 'chat_threads', lastReply.threadId, { readSequence: lastReply.sequence })
}

import type { Thread } from '@contracts/chat'
import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { ChatThread } from '@/domain/chat/message'
import { updateRow, upsertRows } from '@/db/rows'

const PREVIEW_FIELDS = `'kind', kind, 'body', body, 'sentAt', sent_at`

const SELECT_THREADS = `
  SELECT id, friend_id AS friendId, friend_name AS friendName, is_open AS isOpen, draft,
    (SELECT count(*) FROM messages WHERE thread_id = thread.id AND sequence > read_sequence AND NOT is_own) AS unreadCount,
    coalesce(
      (
        SELECT json_object(${PREVIEW_FIELDS}, 'state', state)
        FROM outbox_messages WHERE thread_id = thread.id ORDER BY position DESC LIMIT 1
      ),
      (
        SELECT json_object(${PREVIEW_FIELDS}, 'state', iif(is_own, 'sent', 'received'))
        FROM messages WHERE thread_id = thread.id ORDER BY sequence DESC LIMIT 1
      )
    ) AS lastMessage
  FROM chat_threads AS thread`

function parseThreadRow(row: SqlRow<ChatThread>): ChatThread {
  return { ...row, isOpen: row.isOpen === 1, lastMessage: row.lastMessage === null ? null : JSON.parse(row.lastMessage) }
}

/** The most recently active first. A closed thread without messages is left out. */
export async function listThreads(executor: SqlExecutor): Promise<ChatThread[]> {
  const rows = await executor.listRows<SqlRow<ChatThread>>(
    `${SELECT_THREADS} WHERE is_open OR lastMessage IS NOT NULL
     ORDER BY lastMessage ->> 'sentAt' DESC, friend_name COLLATE NOCASE`,
  )
  return rows.map(parseThreadRow)
}

export async function findThread(executor: SqlExecutor, threadId: string): Promise<ChatThread | null> {
  const row = await executor.findRow<SqlRow<ChatThread>>(`${SELECT_THREADS} WHERE id = ?`, [threadId])
  return row && parseThreadRow(row)
}

/** Closes every thread that is not in `openThreads`. */
export async function updateOpenThreads(transaction: SqlExecutor, openThreads: readonly Thread[]) {
  const rows = openThreads.map(({ id, friendId, friendName }) => ({ id, friendId, friendName, isOpen: true }))
  await transaction.runStatement('UPDATE chat_threads SET is_open = 0')
  await upsertRows(transaction, 'chat_threads', rows)
}

/** Returns the deleted threads. */
export function deleteOtherThreads(executor: SqlExecutor, retainedThreadIds: readonly string[]) {
  return executor.listRows<{ id: string }>(
    'DELETE FROM chat_threads WHERE id NOT IN (SELECT value FROM json_each(?)) RETURNING id',
    [JSON.stringify(retainedThreadIds)],
  )
}

export async function updateThreadRead(executor: SqlExecutor, threadId: string) {
  await executor.runStatement(
    'UPDATE chat_threads SET read_sequence = coalesce((SELECT max(sequence) FROM messages WHERE thread_id = ?), 0) WHERE id = ?',
    [threadId, threadId],
  )
}

export function updateDraft(executor: SqlExecutor, { threadId, draft }: { threadId: string, draft: string }) {
  return updateRow(executor, 'chat_threads', threadId, { draft })
}

import type { Thread } from '@contracts/chat'
import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { ChatThread } from '@/domain/chat/message'
import { updateRow, upsertRows } from '@/db/rows'
import { IS_REUPLOAD } from './messages'

type ThreadHeader = Pick<Thread, 'id' | 'friendId' | 'friendName'>

const PREVIEW_FIELDS = `'kind', kind, 'body', body, 'sentAt', sent_at`
const FROM_LAST_MESSAGE = 'FROM messages WHERE thread_id = thread.id ORDER BY sequence DESC LIMIT 1'

const SELECT_THREADS = `
  SELECT id, friend_id AS friendId, friend_name AS friendName, is_open AS isOpen, draft,
    (SELECT count(*) FROM messages WHERE thread_id = thread.id AND sequence > read_sequence AND NOT is_own) AS unreadCount,
    coalesce(
      (
        SELECT json_object(${PREVIEW_FIELDS}, 'state', state)
        FROM outbox_messages
        WHERE thread_id = thread.id AND NOT ${IS_REUPLOAD}
          AND (state <> 'failed' OR sent_at >= coalesce((SELECT sent_at ${FROM_LAST_MESSAGE}), 0))
        ORDER BY position DESC LIMIT 1
      ),
      (SELECT json_object(${PREVIEW_FIELDS}, 'state', iif(is_own, 'sent', 'received')) ${FROM_LAST_MESSAGE})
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

/** The threads with an unread message that no notification has announced. */
export async function listUnnotifiedThreads(executor: SqlExecutor): Promise<ChatThread[]> {
  const rows = await executor.listRows<SqlRow<ChatThread>>(
    `${SELECT_THREADS} WHERE EXISTS (
       SELECT 1 FROM messages WHERE thread_id = thread.id AND sequence > max(read_sequence, notified_sequence) AND NOT is_own
     )`,
  )
  return rows.map(parseThreadRow)
}

export async function updateThreadNotified(executor: SqlExecutor, threadId: string) {
  const sql = `UPDATE chat_threads AS thread SET notified_sequence = (SELECT sequence ${FROM_LAST_MESSAGE}) WHERE id = ?`
  await executor.runStatement(sql, [threadId])
}

/** The server's sequence number, ID and time of the thread's last downloaded message. Returns null for an unknown thread. */
export function findCursor(executor: SqlExecutor, threadId: string) {
  return executor.findRow<{ sequence: number, messageId: string | null, sentAt: number | null }>(
    'SELECT cursor_sequence AS sequence, cursor_message_id AS messageId, cursor_sent_at AS sentAt FROM chat_threads WHERE id = ?',
    [threadId],
  )
}

export function updateCursorToStart(executor: SqlExecutor, threadId: string) {
  return updateRow(executor, 'chat_threads', threadId, { cursorSequence: 0, cursorMessageId: null, cursorSentAt: null })
}

export function upsertThreads(executor: SqlExecutor, threads: readonly ThreadHeader[], { isOpen }: { isOpen: boolean }) {
  const rows = threads.map(({ id, friendId, friendName }) => ({ id, friendId, friendName, isOpen }))
  return upsertRows(executor, 'chat_threads', rows)
}

/** Closes every thread that is not in `openThreads`. */
export async function updateOpenThreads(transaction: SqlExecutor, openThreads: readonly ThreadHeader[]) {
  await transaction.runStatement('UPDATE chat_threads SET is_open = 0')
  await upsertThreads(transaction, openThreads, { isOpen: true })
}

/** Returns the threads that existed. */
export function deleteThreads(executor: SqlExecutor, threadIds: readonly string[]) {
  return executor.listRows<{ id: string }>(
    'DELETE FROM chat_threads WHERE id IN (SELECT value FROM json_each(?)) RETURNING id',
    [JSON.stringify(threadIds)],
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

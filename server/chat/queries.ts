import type { Message, Thread } from '@contracts/chat'
import type { Pool } from 'pg'
import type { SqlExecutor } from '../database'
import { findRow, isConstraintViolation, listRows, listValues } from '../database'

export type NewMessage = Omit<Message, 'sequence' | 'sentAt'>

export interface Delivery {
  message: Message
  /** null when the friendship has ended since the message was stored. */
  recipientId: string | null
}

const MESSAGE_PAGE_SIZE = 200
const MESSAGE_COLUMNS = `id, thread_id AS "threadId", sequence, sender_id AS "senderId", kind, body, audio_id AS "audioRef",
  duration_sec AS "durationSec", sent_at AS "sentAt"`

export function listReadableThreads(executor: SqlExecutor, userId: string) {
  return listRows<Thread & { isOpen: boolean }>(
    executor,
    `SELECT thread_id AS id, friend_id AS "friendId", friend_name AS "friendName", is_open AS "isOpen",
       last_sequence AS "lastSequence", latest.id AS "lastMessageId", latest.sent_at AS "lastSentAt"
     FROM readable_threads JOIN threads ON threads.id = thread_id
     LEFT JOIN LATERAL (
       SELECT id, sent_at FROM messages WHERE thread_id = threads.id AND sequence = last_sequence
     ) AS latest ON true
     WHERE user_id = $1`,
    [userId],
  )
}

export function listClosedThreadIds(executor: SqlExecutor, userId: string) {
  return listValues(executor, 'SELECT thread_id FROM former_friendships WHERE user_id = $1', [userId])
}

export function listDeletedThreadIds(executor: SqlExecutor, userId: string) {
  return listValues(executor, 'SELECT thread_id FROM deleted_threads WHERE user_id = $1', [userId])
}

/** Records each thread of `userId` as deleted for its other user. */
export async function insertThreadTombstones(executor: SqlExecutor, userId: string) {
  await executor.query(
    `INSERT INTO deleted_threads (user_id, thread_id)
     SELECT CASE first_user_id WHEN $1 THEN second_user_id ELSE first_user_id END, id
     FROM threads WHERE $1 IN (first_user_id, second_user_id) ON CONFLICT DO NOTHING`,
    [userId],
  )
}

export async function isThreadReadable(executor: SqlExecutor, userId: string, threadId: string): Promise<boolean> {
  const sql = 'SELECT FROM readable_threads WHERE user_id = $1 AND thread_id = $2'
  return await findRow(executor, sql, [userId, threadId]) !== null
}

export async function isThreadOpen(executor: SqlExecutor, userId: string, threadId: string): Promise<boolean> {
  return await findRow(executor, 'SELECT FROM friendships WHERE user_id = $1 AND thread_id = $2', [userId, threadId]) !== null
}

export function listMessagePage(executor: SqlExecutor, threadId: string, afterSequence: number) {
  return listRows<Message>(
    executor,
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE thread_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3`,
    [threadId, afterSequence, MESSAGE_PAGE_SIZE],
  )
}

export async function findDelivery(executor: SqlExecutor, senderId: string, messageId: string): Promise<Delivery | null> {
  const row = await findRow<Message & Pick<Delivery, 'recipientId'>>(
    executor,
    `SELECT ${MESSAGE_COLUMNS},
       (SELECT friend_id FROM friendships WHERE user_id = $1 AND thread_id = messages.thread_id) AS "recipientId"
     FROM messages WHERE sender_id = $1 AND id = $2`,
    [senderId, messageId],
  )
  if (!row)
    return null
  const { recipientId, ...message } = row
  return { message, recipientId }
}

// The row lock on a thread makes its sequence numbers commit in order, which a PostgreSQL sequence would not. The
// counters are upserted because an INSERT, unlike an UPDATE, can take those locks in a fixed order. The checks are
// scalar subqueries, so that they stay index lookups whatever the planner estimates for the batch.
const INSERT_MESSAGES = `
  WITH candidates AS MATERIALIZED (
    SELECT DISTINCT ON ("senderId", id) *,
      (SELECT friend_id FROM friendships WHERE thread_id = "threadId" AND user_id = "senderId") AS "recipientId",
      (SELECT sequence FROM messages WHERE sender_id = "senderId" AND id = input.id) AS stored_sequence,
      (SELECT id FROM media WHERE id = "audioRef" AND owner_id = "senderId" AND kind = 'audio') AS own_audio_id
    FROM json_to_recordset($1) AS input (
      index integer, "senderId" uuid, id uuid, "threadId" uuid, kind text, body text, "audioRef" uuid, "durationSec" integer
    )
  ), accepted AS (
    SELECT * FROM candidates
    WHERE "recipientId" IS NOT NULL AND stored_sequence IS NULL AND own_audio_id IS NOT DISTINCT FROM "audioRef"
  ), counters AS (
    INSERT INTO threads (id, first_user_id, second_user_id, last_sequence)
    SELECT "threadId", least("senderId", "recipientId"), greatest("senderId", "recipientId"), count(*)
    FROM accepted GROUP BY 1, 2, 3 ORDER BY 1
    ON CONFLICT (id) DO UPDATE SET last_sequence = threads.last_sequence + excluded.last_sequence
    RETURNING id AS "threadId", last_sequence
  ), inserted AS (
    INSERT INTO messages (sender_id, id, thread_id, kind, body, audio_id, duration_sec, sequence)
    SELECT "senderId", id, "threadId", kind, body, "audioRef", "durationSec",
      last_sequence + 1 - row_number() OVER (PARTITION BY "threadId" ORDER BY index DESC)
    FROM accepted JOIN counters USING ("threadId")
    RETURNING sender_id AS "senderId", id, sequence, sent_at AS "sentAt"
  )
  SELECT index, sequence, "sentAt", "recipientId" FROM inserted JOIN accepted USING ("senderId", id)`

/**
 * Commits `messages` in one statement. A result is null for a duplicate, for a thread without a friendship and for
 * audio that is not the sender's.
 */
export async function insertMessages(pool: Pool, messages: readonly NewMessage[]): Promise<(Delivery | null)[]> {
  try {
    const { rows } = await pool.query<{ index: number, sequence: number, sentAt: number, recipientId: string }>({
      // A named statement is planned once per connection.
      name: 'insert-messages',
      text: INSERT_MESSAGES,
      values: [JSON.stringify(messages.map((message, index) => ({ ...message, index })))],
    })
    const deliveries: (Delivery | null)[] = messages.map(() => null)
    for (const { index, sequence, sentAt, recipientId } of rows)
      deliveries[index] = { message: { ...messages[index]!, sequence, sentAt }, recipientId }
    return deliveries
  }
  catch (error) {
    // A duplicate committed while the statement ran. The next attempt sees it.
    if (isConstraintViolation(error, 'messages_sender_id_id_key'))
      return insertMessages(pool, messages)
    throw error
  }
}

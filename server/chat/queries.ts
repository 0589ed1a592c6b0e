import type { Message, OutgoingMessage, Thread } from '@contracts/chat'
import type { SqlExecutor } from '../database'
import { findRow, isUniqueViolation, listRows, listValues } from '../database'

export interface Delivery {
  message: Message
  /** null when the friendship has ended since the message was stored. */
  recipientId: string | null
}

const MESSAGE_PAGE_SIZE = 200
const MESSAGE_COLUMNS = `id, thread_id AS "threadId", sequence, sender_id AS "senderId", kind, body, audio_id AS "audioRef",
  duration_sec AS "durationSec", sent_at AS "sentAt"`

export function listOpenThreads(executor: SqlExecutor, userId: string) {
  return listRows<Thread>(
    executor,
    `SELECT thread_id AS id, friend_id AS "friendId", display_name AS "friendName", last_sequence AS "lastSequence"
     FROM friendships JOIN threads ON threads.id = thread_id JOIN users ON users.id = friend_id WHERE user_id = $1`,
    [userId],
  )
}

export function listThreadIds(executor: SqlExecutor, userId: string) {
  return listValues(executor, 'SELECT id FROM threads WHERE $1 IN (first_user_id, second_user_id)', [userId])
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

// The row lock on the thread makes sequence numbers commit in order, which a PostgreSQL sequence would not.
const INSERT_MESSAGE = `
  WITH thread AS (
    UPDATE threads SET last_sequence = last_sequence + 1
    FROM friendships
    WHERE threads.id = $3 AND thread_id = $3 AND user_id = $1
      AND NOT EXISTS (SELECT FROM messages WHERE sender_id = $1 AND id = $2)
      AND ($6::uuid IS NULL OR EXISTS (SELECT FROM media WHERE id = $6 AND owner_id = $1 AND kind = 'audio'))
    RETURNING last_sequence, friend_id
  )
  INSERT INTO messages (sender_id, id, thread_id, kind, body, audio_id, duration_sec, sequence)
  SELECT $1, $2, $3, $4, $5, $6, $7, last_sequence FROM thread
  RETURNING sequence, sent_at AS "sentAt", (SELECT friend_id FROM thread) AS "recipientId"`

/** Returns null for a duplicate, for a thread without a friendship and for audio that is not the sender's. */
export async function insertMessage(
  executor: SqlExecutor,
  senderId: string,
  outgoing: OutgoingMessage,
): Promise<Delivery | null> {
  const content = { body: null, audioRef: null, durationSec: null, ...outgoing, senderId }
  try {
    const { rows: [row] } = await executor.query<Pick<Message, 'sequence' | 'sentAt'> & { recipientId: string }>({
      // A named statement is planned once per connection.
      name: 'insert-message',
      text: INSERT_MESSAGE,
      values: [senderId, content.id, content.threadId, content.kind, content.body, content.audioRef, content.durationSec],
    })
    return row ? { message: { ...content, sequence: row.sequence, sentAt: row.sentAt }, recipientId: row.recipientId } : null
  }
  catch (error) {
    // A concurrent duplicate, which NOT EXISTS could not see yet.
    if (isUniqueViolation(error))
      return null
    throw error
  }
}

import type { SqlExecutor } from '@/db/database'
import type { MessageContent, OutboxMessage } from '@/domain/chat/message'
import { insertRows, updateRow } from '@/db/rows'
import { IS_REUPLOAD, MESSAGE_COLUMNS } from './messages'

export function insertOutboxMessage(executor: SqlExecutor, message: MessageContent) {
  return insertRows(executor, 'outbox_messages', [message])
}

/** Reuploads come last, because each sync queues them again and a refused one would delay every new message. */
export function findNextOutboxMessage(executor: SqlExecutor) {
  return executor.findRow<OutboxMessage>(
    `SELECT ${MESSAGE_COLUMNS}, state, failure_count AS failureCount
     FROM outbox_messages WHERE state = 'sending' ORDER BY ${IS_REUPLOAD}, position LIMIT 1`,
  )
}

export function updateOutboxMessage(executor: SqlExecutor, messageId: string, changes: Partial<OutboxMessage>) {
  return updateRow(executor, 'outbox_messages', messageId, changes)
}

/** Moves a failed message to the end of the queue, with all its attempts restored. */
export async function updateFailedMessageToSending(executor: SqlExecutor, messageId: string, sentAt: number) {
  await executor.runStatement(
    `UPDATE outbox_messages
     SET state = 'sending', failure_count = 0, sent_at = ?, position = (SELECT max(position) + 1 FROM outbox_messages)
     WHERE id = ? AND state = 'failed'`,
    [sentAt, messageId],
  )
}

/** Replaces the reuploads of the thread. They wait as failed rows for `updateReuploadsToSending`. */
export async function updateReuploads(transaction: SqlExecutor, threadId: string, messages: readonly MessageContent[]) {
  await transaction.runStatement(`DELETE FROM outbox_messages WHERE thread_id = ? AND ${IS_REUPLOAD}`, [threadId])
  await insertRows(transaction, 'outbox_messages', messages.map(message => ({ ...message, audioRef: null, state: 'failed' })))
}

/** Queues the waiting reuploads of the open threads, and returns them. */
export function updateReuploadsToSending(executor: SqlExecutor) {
  return executor.listRows<{ id: string }>(
    `UPDATE outbox_messages SET state = 'sending', failure_count = 0
     WHERE state = 'failed' AND ${IS_REUPLOAD} AND thread_id IN (SELECT id FROM chat_threads WHERE is_open) RETURNING id`,
  )
}

/** Returns false when the server has acknowledged the message. */
export async function deleteUnsentMessage(executor: SqlExecutor, messageId: string): Promise<boolean> {
  const sql = `DELETE FROM outbox_messages WHERE id = ? AND state <> 'sent' RETURNING id`
  return (await executor.listRows(sql, [messageId])).length > 0
}

/** The messages that the server has acknowledged, and whose stored copy has not arrived. */
export async function listAcknowledgedMessageIds(executor: SqlExecutor): Promise<string[]> {
  return (await executor.listRows<{ id: string }>(`SELECT id FROM outbox_messages WHERE state = 'sent'`)).map(row => row.id)
}

/** Includes the drafts, but no reupload. */
export async function countUnsentMessages(executor: SqlExecutor): Promise<number> {
  const row = await executor.getRow<{ count: number }>(
    `SELECT count(*) + (SELECT count(*) FROM chat_threads WHERE draft <> '') AS count
     FROM outbox_messages WHERE state <> 'sent' AND NOT ${IS_REUPLOAD}`,
  )
  return row.count
}

import type { SqlExecutor } from './database'

const EXPIRING_TABLE_NAMES = ['sessions', 'deleted_account_sessions', 'nearby_tokens', 'sent_friend_requests']

/** An upload that nothing refers to is kept for a week, because its message can wait in an outbox. */
export async function deleteExpiredRows(executor: SqlExecutor) {
  for (const tableName of EXPIRING_TABLE_NAMES)
    await executor.query(`DELETE FROM ${tableName} WHERE expires_at < now()`)
  await executor.query(
    `DELETE FROM media WHERE created_at < now() - interval '7 days'
       AND NOT EXISTS (SELECT FROM messages WHERE audio_id = media.id)
       AND NOT EXISTS (SELECT FROM share_photos WHERE media_id = media.id)`,
  )
}

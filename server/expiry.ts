import type { SqlExecutor } from './database'

/** An upload that nothing refers to is kept for a week, because its message can wait in an outbox. */
export async function deleteExpiredRows(executor: SqlExecutor) {
  await executor.query('DELETE FROM sessions WHERE expires_at < now()')
  await executor.query('DELETE FROM nearby_tokens WHERE expires_at < now()')
  await executor.query(
    `DELETE FROM media WHERE created_at < now() - interval '7 days'
       AND NOT EXISTS (SELECT FROM messages WHERE audio_id = media.id)
       AND NOT EXISTS (SELECT FROM share_photos WHERE media_id = media.id)`,
  )
}

import type { MediaKind } from '@contracts/media'
import type { Buffer } from 'node:buffer'
import type { SqlExecutor } from '../database'
import { lockUsers } from '../auth/users'
import { listValues } from '../database'

/** Locks the owner, so that concurrent uploads are counted one after another. */
export async function countRecentUploadBytes(transaction: SqlExecutor, ownerId: string): Promise<number> {
  await lockUsers(transaction, [ownerId])
  const [byteCount] = await listValues(
    transaction,
    `SELECT coalesce(sum(octet_length(bytes)), 0) FROM media WHERE owner_id = $1 AND created_at > now() - interval '1 day'`,
    [ownerId],
  )
  return Number(byteCount)
}

export async function insertMedia(executor: SqlExecutor, media: { id: string, ownerId: string, kind: MediaKind, bytes: Buffer }) {
  await executor.query(
    'INSERT INTO media (id, owner_id, kind, bytes) VALUES ($1, $2, $3, $4)',
    [media.id, media.ownerId, media.kind, media.bytes],
  )
}

/** Only the owner, and a current friend who was sent the file, can read it. */
export async function findMediaBytes(executor: SqlExecutor, userId: string, kind: MediaKind, mediaId: string) {
  const [bytes] = await listValues<Buffer>(
    executor,
    `SELECT bytes FROM media WHERE id = $3 AND kind = $2 AND (
       owner_id = $1
       OR EXISTS (SELECT FROM messages JOIN friendships USING (thread_id) WHERE audio_id = $3 AND user_id = $1)
       OR EXISTS (SELECT FROM share_photos JOIN share_recipients USING (share_position) WHERE media_id = $3 AND recipient_id = $1)
     )`,
    [userId, kind, mediaId],
  )
  return bytes ?? null
}

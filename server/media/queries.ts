import type { MediaKind } from '@contracts/media'
import type { Buffer } from 'node:buffer'
import type { SqlExecutor } from '../database'
import { listValues } from '../database'

export async function countRecentUploadBytes(executor: SqlExecutor, ownerId: string): Promise<number> {
  const [byteCount] = await listValues<number | null>(
    executor,
    `SELECT sum(octet_length(bytes)) FROM media WHERE owner_id = $1 AND created_at > now() - interval '1 day'`,
    [ownerId],
  )
  return byteCount ?? 0
}

export async function insertMedia(executor: SqlExecutor, media: { id: string, ownerId: string, kind: MediaKind, bytes: Buffer }) {
  await executor.query(
    'INSERT INTO media (id, owner_id, kind, bytes) VALUES ($1, $2, $3, $4)',
    [media.id, media.ownerId, media.kind, media.bytes],
  )
}

/** Returns null unless `userId` owns the file, or can read a message or share that holds it. */
export async function findMediaByteCount(executor: SqlExecutor, userId: string, kind: MediaKind, mediaId: string) {
  const [byteCount] = await listValues<number>(
    executor,
    `SELECT octet_length(bytes) FROM media WHERE id = $3 AND kind = $2 AND (
       owner_id = $1
       OR EXISTS (SELECT FROM messages JOIN readable_threads USING (thread_id) WHERE audio_id = $3 AND user_id = $1)
       OR EXISTS (SELECT FROM share_photos JOIN share_recipients USING (share_position) WHERE media_id = $3 AND recipient_id = $1)
     )`,
    [userId, kind, mediaId],
  )
  return byteCount ?? null
}

/** The column is stored uncompressed, so PostgreSQL reads only the requested range. */
export async function findMediaChunk(executor: SqlExecutor, mediaId: string, offset: number, byteCount: number) {
  const sql = 'SELECT substring(bytes FROM $2::integer + 1 FOR $3) FROM media WHERE id = $1'
  const [bytes] = await listValues<Buffer>(executor, sql, [mediaId, offset, byteCount])
  return bytes ?? null
}

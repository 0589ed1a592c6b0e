import type { NewShare, Share, ShareListParams } from '@contracts/feed'
import type { SqlExecutor } from '../database'
import { countRows, findRow, listRows, listValues } from '../database'
import { MAX_FEED_PAGE_BYTE_COUNT } from '../quotas'

const MAX_POSITION = 2 ** 31 - 1

const SELECT_POSITIONS_BY_LIST_NAME = {
  received: 'SELECT share_position AS position FROM share_recipients WHERE recipient_id = $1 AND share_position < $2',
  own: 'SELECT position FROM shares WHERE owner_id = $1 AND position < $2',
}

/** Newest first. The page ends before the share that would exceed its byte limit, but holds at least one. */
export function listShares(executor: SqlExecutor, userId: string, params: ShareListParams) {
  const { listName, beforePosition = MAX_POSITION, limit } = params
  return listRows<Share>(
    executor,
    `WITH candidates AS MATERIALIZED (
       SELECT shares.*, ARRAY(
         SELECT display_name FROM share_recipients JOIN users ON users.id = recipient_id
         WHERE share_position = position AND owner_id = $1 ORDER BY display_name
       ) AS recipient_names
       FROM (${SELECT_POSITIONS_BY_LIST_NAME[listName]} ORDER BY position DESC LIMIT $3 + 1) AS positions
       JOIN shares USING (position)
     ), page AS (
       SELECT *, row_number() OVER newest_first, lead(position) OVER newest_first IS NULL AS is_oldest,
         sum(payload_byte_count + octet_length(recipient_names::text)) OVER newest_first AS page_byte_count
       FROM candidates WINDOW newest_first AS (ORDER BY position DESC)
     )
     SELECT page.id, position, owner_id AS "ownerId", display_name AS "ownerName", payload, allow_save AS "allowSave",
       shared_at AS "sharedAt", recipient_names AS "recipientNames", is_oldest AS "isOldest",
       ARRAY(SELECT media_id FROM share_photos WHERE share_position = position ORDER BY sort_index) AS "photoRefs"
     FROM page JOIN users ON users.id = owner_id
     WHERE row_number = 1 OR (row_number <= $3 AND page_byte_count <= $4)
     ORDER BY position DESC`,
    [userId, beforePosition, limit, MAX_FEED_PAGE_BYTE_COUNT],
  )
}

export function listSubjects(executor: SqlExecutor, ownerId: string) {
  return listRows<{ shareId: string, subjectId: string }>(
    executor,
    'SELECT id AS "shareId", subject_id AS "subjectId" FROM shares WHERE owner_id = $1 AND subject_id IS NOT NULL',
    [ownerId],
  )
}

export function countOwnShares(executor: SqlExecutor, ownerId: string) {
  return countRows(executor, 'shares WHERE owner_id = $1', [ownerId])
}

export function findReceivedShare(executor: SqlExecutor, recipientId: string, shareId: string) {
  return findRow<Pick<Share, 'payload' | 'allowSave'>>(
    executor,
    `SELECT payload, allow_save AS "allowSave" FROM shares JOIN share_recipients ON share_position = position
     WHERE id = $2 AND recipient_id = $1`,
    [recipientId, shareId],
  )
}

export function findOwnShare(executor: SqlExecutor, ownerId: string, shareId: string) {
  return findRow<{ position: number, recipientIds: string[] }>(
    executor,
    `SELECT position, ARRAY(SELECT recipient_id FROM share_recipients WHERE share_position = position) AS "recipientIds"
     FROM shares WHERE id = $2 AND owner_id = $1`,
    [ownerId, shareId],
  )
}

/** Returns the position, or null when `shareId` exists. */
export async function insertShare(executor: SqlExecutor, ownerId: string, share: NewShare): Promise<number | null> {
  const [position] = await listValues<number>(
    executor,
    `WITH share AS (
       INSERT INTO shares (owner_id, id, payload, allow_save, subject_id) VALUES ($1, $2, $3, $4, $6)
       ON CONFLICT DO NOTHING RETURNING position
     )
     INSERT INTO share_recipients (owner_id, share_position, recipient_id)
     SELECT DISTINCT $1::uuid, position, unnest($5::uuid[]) FROM share RETURNING share_position`,
    [ownerId, share.shareId, share.payload, share.allowSave, share.recipientIds, share.subjectId],
  )
  return position ?? null
}

/** Attaches the owner's unused photos among `photoRefs`, and returns their number. */
export async function insertSharePhotos(executor: SqlExecutor, ownerId: string, position: number, photoRefs: string[]) {
  const { rowCount } = await executor.query(
    `INSERT INTO share_photos (media_id, share_position, sort_index)
     SELECT id, $2, array_position($3::uuid[], id) FROM media WHERE id = ANY($3) AND owner_id = $1 AND kind = 'photo'
     ON CONFLICT DO NOTHING`,
    [ownerId, position, photoRefs],
  )
  return rowCount
}

export async function updateAllowSave(executor: SqlExecutor, position: number, allowSave: boolean) {
  await executor.query('UPDATE shares SET allow_save = $2 WHERE position = $1', [position, allowSave])
}

/** Its photos stay, unused, so that a replacement can attach them again. */
export async function deleteShareWithoutPhotos(executor: SqlExecutor, position: number) {
  await executor.query('DELETE FROM shares WHERE position = $1', [position])
}

export async function deleteShare(executor: SqlExecutor, position: number) {
  await executor.query(
    `WITH deleted_photos AS (DELETE FROM media WHERE id IN (SELECT media_id FROM share_photos WHERE share_position = $1))
     DELETE FROM shares WHERE position = $1`,
    [position],
  )
}

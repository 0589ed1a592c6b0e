import type { NewShare, Share, ShareListParams } from '@contracts/feed'
import type { SqlExecutor } from '../database'
import { findRow, listRows, listValues } from '../database'

const MAX_POSITION = 2 ** 31 - 1

const SELECT_POSITIONS_BY_LIST_NAME = {
  received: 'SELECT share_position AS position FROM share_recipients WHERE recipient_id = $1 AND share_position < $2',
  own: 'SELECT position FROM shares WHERE owner_id = $1 AND position < $2',
}

/** Newest first. */
export function listShares(executor: SqlExecutor, userId: string, params: ShareListParams) {
  const { listName, beforePosition = MAX_POSITION, limit } = params
  return listRows<Share>(
    executor,
    `SELECT shares.id, position, owner_id AS "ownerId", display_name AS "ownerName", payload, allow_save AS "allowSave",
       shared_at AS "sharedAt",
       ARRAY(SELECT media_id FROM share_photos WHERE share_position = position ORDER BY sort_index) AS "photoRefs",
       ARRAY(
         SELECT display_name FROM share_recipients JOIN users ON users.id = recipient_id
         WHERE share_position = position AND owner_id = $1 ORDER BY display_name
       ) AS "recipientNames"
     FROM (${SELECT_POSITIONS_BY_LIST_NAME[listName]} ORDER BY position DESC LIMIT $3) AS page
     JOIN shares USING (position) JOIN users ON users.id = owner_id
     ORDER BY position DESC`,
    [userId, beforePosition, limit],
  )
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
       INSERT INTO shares (owner_id, id, payload, allow_save) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING RETURNING position
     )
     INSERT INTO share_recipients (owner_id, share_position, recipient_id)
     SELECT DISTINCT $1::uuid, position, unnest($5::uuid[]) FROM share RETURNING share_position`,
    [ownerId, share.shareId, share.payload, share.allowSave, share.recipientIds],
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

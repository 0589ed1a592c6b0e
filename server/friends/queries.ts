import type { Friend, Report } from '@contracts/friends'
import type { SqlExecutor } from '../database'
import { listRows, listValues } from '../database'

/** The calling user and the user whom the call is about. */
export type UserPair = [userId: string, otherUserId: string]

export function listFriends(executor: SqlExecutor, userId: string) {
  return listRows<Friend>(
    executor,
    `SELECT id AS "userId", display_name AS "displayName", status
     FROM (
       SELECT friend_id AS id, 'accepted' AS status FROM friendships WHERE user_id = $1
       UNION ALL SELECT sender_id, 'incoming' FROM friend_requests WHERE recipient_id = $1
       UNION ALL SELECT recipient_id, 'outgoing' FROM friend_requests WHERE sender_id = $1
       UNION ALL SELECT blocked_id, 'blocked' FROM blocks WHERE blocker_id = $1
     ) AS relationships JOIN users USING (id)
     ORDER BY display_name, id`,
    [userId],
  )
}

/** The friends of `userId` and the users on the other side of a pending request. */
export async function listRelatedUserIds(executor: SqlExecutor, userId: string): Promise<string[]> {
  return (await listFriends(executor, userId)).filter(({ status }) => status !== 'blocked').map(friend => friend.userId)
}

/** Returns the friends of `userId` among `candidateIds`. Those friendships cannot end before the transaction does. */
export function lockFriendships(transaction: SqlExecutor, userId: string, candidateIds: readonly string[]) {
  return listValues(
    transaction,
    'SELECT friend_id FROM friendships WHERE user_id = $1 AND friend_id = ANY($2) FOR KEY SHARE',
    [userId, candidateIds],
  )
}

export async function getRelationship(executor: SqlExecutor, pair: UserPair) {
  const [relationship] = await listValues<'blocked' | 'friends' | 'incoming' | 'none'>(
    executor,
    `SELECT CASE
       WHEN EXISTS (SELECT FROM blocks WHERE (blocker_id, blocked_id) IN (($1, $2), ($2, $1))) THEN 'blocked'
       WHEN EXISTS (SELECT FROM friendships WHERE user_id = $1 AND friend_id = $2) THEN 'friends'
       WHEN EXISTS (SELECT FROM friend_requests WHERE sender_id = $2 AND recipient_id = $1) THEN 'incoming'
       ELSE 'none'
     END`,
    pair,
  )
  return relationship
}

export async function insertRequest(executor: SqlExecutor, pair: UserPair) {
  await executor.query('INSERT INTO friend_requests (sender_id, recipient_id) VALUES ($1, $2) ON CONFLICT DO NOTHING', pair)
}

export async function deleteRequests(executor: SqlExecutor, pair: UserPair) {
  await executor.query('DELETE FROM friend_requests WHERE (sender_id, recipient_id) IN (($1, $2), ($2, $1))', pair)
}

export async function insertFriendship(executor: SqlExecutor, pair: UserPair) {
  await executor.query(
    `WITH thread AS (
       INSERT INTO threads (first_user_id, second_user_id) VALUES (least($1::uuid, $2::uuid), greatest($1, $2))
       ON CONFLICT (first_user_id, second_user_id) DO UPDATE SET last_sequence = threads.last_sequence
       RETURNING id
     )
     INSERT INTO friendships (user_id, friend_id, thread_id)
     SELECT $1, $2, id FROM thread UNION ALL SELECT $2, $1, id FROM thread`,
    pair,
  )
}

export async function deleteFriendship(executor: SqlExecutor, pair: UserPair) {
  await executor.query('DELETE FROM friendships WHERE (user_id, friend_id) IN (($1, $2), ($2, $1))', pair)
}

export async function insertBlock(executor: SqlExecutor, pair: UserPair) {
  await executor.query('INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING', pair)
}

export async function deleteBlock(executor: SqlExecutor, pair: UserPair) {
  await executor.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', pair)
}

/** Returns false when the reported user does not exist. */
export async function insertReport(executor: SqlExecutor, reporterId: string, report: Report): Promise<boolean> {
  const { rowCount } = await executor.query(
    'INSERT INTO reports (reporter_id, reported_id, reason, details) SELECT $1, id, $3, $4 FROM users WHERE id = $2',
    [reporterId, report.userId, report.reason, report.details],
  )
  return rowCount === 1
}

import type { Friend, Report } from '@contracts/friends'
import type { SqlExecutor } from '../database'
import { FRIEND_CODE_SUFFIX_LENGTH } from '@contracts/friends'
import { v5 as createNameBasedUuid } from 'uuid'
import { countRows, listRows, listValues } from '../database'
import { FRIEND_REQUEST_QUOTA } from '../quotas'

/** The calling user and the user whom the call is about. */
export type UserPair = [userId: string, otherUserId: string]

export function listFriends(executor: SqlExecutor, userId: string) {
  return listRows<Friend>(
    executor,
    `SELECT id AS "userId", status, right(friend_code, $2) AS "codeSuffix",
       coalesce((SELECT blocker_name FROM blocks WHERE blocker_id = id AND blocked_id = $1), display_name) AS "displayName"
     FROM (
       SELECT friend_id AS id, 'accepted' AS status FROM friendships WHERE user_id = $1
       UNION ALL SELECT sender_id, 'incoming' FROM friend_requests WHERE recipient_id = $1
       UNION ALL SELECT recipient_id, 'outgoing' FROM friend_requests WHERE sender_id = $1
       UNION ALL SELECT blocked_id, 'blocked' FROM blocks WHERE blocker_id = $1
     ) AS relationships JOIN users USING (id)
     ORDER BY "displayName", id`,
    [userId, FRIEND_CODE_SUFFIX_LENGTH],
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
  const [relationship] = await listValues<'blocked' | 'friends' | 'incoming' | 'outgoing' | 'none'>(
    executor,
    `SELECT CASE
       WHEN EXISTS (SELECT FROM blocks WHERE (blocker_id, blocked_id) IN (($1, $2), ($2, $1))) THEN 'blocked'
       WHEN EXISTS (SELECT FROM friendships WHERE user_id = $1 AND friend_id = $2) THEN 'friends'
       WHEN EXISTS (SELECT FROM friend_requests WHERE sender_id = $2 AND recipient_id = $1) THEN 'incoming'
       WHEN EXISTS (SELECT FROM friend_requests WHERE sender_id = $1 AND recipient_id = $2) THEN 'outgoing'
       ELSE 'none'
     END`,
    pair,
  )
  return relationship
}

export async function insertRequest(executor: SqlExecutor, pair: UserPair) {
  await executor.query('INSERT INTO friend_requests (sender_id, recipient_id) VALUES ($1, $2)', pair)
  await executor.query(
    'INSERT INTO sent_friend_requests (sender_id, recipient_id, expires_at) VALUES ($1, $2, now() + make_interval(days => $3))',
    [...pair, FRIEND_REQUEST_QUOTA.windowDays],
  )
}

export function countRecentRequests(executor: SqlExecutor, pair: UserPair) {
  return countRows(executor, 'sent_friend_requests WHERE sender_id = $1 AND recipient_id = $2 AND expires_at > now()', pair)
}

export async function deleteRequests(executor: SqlExecutor, pair: UserPair) {
  await executor.query('DELETE FROM friend_requests WHERE (sender_id, recipient_id) IN (($1, $2), ($2, $1))', pair)
}

/** The thread's ID is derived from its users, so that a friendship lost in a restore continues in the phones' thread. */
export async function insertFriendship(executor: SqlExecutor, pair: UserPair) {
  const [firstUserId, secondUserId] = [...pair].sort() as UserPair
  await executor.query('DELETE FROM former_friendships WHERE (user_id, friend_id) IN (($1, $2), ($2, $1))', pair)
  await executor.query(
    `WITH thread AS (
       INSERT INTO threads (id, first_user_id, second_user_id) VALUES ($3, $1, $2)
       ON CONFLICT (first_user_id, second_user_id) DO UPDATE SET last_sequence = threads.last_sequence
       RETURNING id
     )
     INSERT INTO friendships (user_id, friend_id, thread_id)
     SELECT $1, $2, id FROM thread UNION ALL SELECT $2, $1, id FROM thread`,
    [firstUserId, secondUserId, createNameBasedUuid(secondUserId, firstUserId)],
  )
}

export async function deleteFriendship(executor: SqlExecutor, pair: UserPair) {
  await executor.query(
    `WITH friendship AS (DELETE FROM friendships WHERE (user_id, friend_id) IN (($1, $2), ($2, $1)) RETURNING *)
     INSERT INTO former_friendships (user_id, friend_id, thread_id, friend_name)
     SELECT user_id, friend_id, thread_id, display_name FROM friendship JOIN users ON users.id = friend_id`,
    pair,
  )
}

export async function insertBlock(executor: SqlExecutor, pair: UserPair) {
  await executor.query(
    `INSERT INTO blocks (blocker_id, blocked_id, blocker_name)
     SELECT id, $2, display_name FROM users WHERE id = $1 ON CONFLICT DO NOTHING`,
    pair,
  )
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

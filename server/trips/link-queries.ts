import type { JoinedTrip, MemberLink, TripInvitation } from '@contracts/trips'
import type { SqlExecutor } from '../database'
import { listRows, listValues } from '../database'

export interface LinkKey {
  tripId: string
  userId: string
}

/** In the order of joining; invitations come last. */
export function listLinks(executor: SqlExecutor, tripId: string) {
  return listRows<MemberLink>(
    executor,
    `SELECT member_id AS "memberId", user_id AS "userId", display_name AS "displayName",
       CASE WHEN joined_at IS NULL THEN 'invited' ELSE 'joined' END AS status
     FROM trip_links JOIN users ON users.id = user_id WHERE trip_id = $1 ORDER BY joined_at, user_id`,
    [tripId],
  )
}

export function listJoinedTrips(executor: SqlExecutor, userId: string) {
  return listRows<JoinedTrip>(
    executor,
    `SELECT id, version, joined_at AS "joinedAt"
     FROM trip_links JOIN trips ON trips.id = trip_id WHERE user_id = $1 AND joined_at IS NOT NULL ORDER BY joined_at`,
    [userId],
  )
}

export function listLeftTripIds(executor: SqlExecutor, userId: string) {
  return listValues(executor, 'SELECT trip_id FROM left_trips WHERE user_id = $1', [userId])
}

export function listInvitations(executor: SqlExecutor, userId: string) {
  return listRows<TripInvitation>(
    executor,
    `SELECT trips.id AS "tripId", details ->> 'name' AS "tripName", member.name AS "memberName",
       ARRAY(
         SELECT display_name FROM trip_links JOIN users ON users.id = user_id
         WHERE trip_id = trips.id AND joined_at IS NOT NULL ORDER BY joined_at
       ) AS "friendNames"
     FROM trip_links AS link
     JOIN trips ON trips.id = link.trip_id
     JOIN trip_members AS member ON (member.trip_id, member.id) = (link.trip_id, link.member_id)
     WHERE link.user_id = $1 AND link.joined_at IS NULL`,
    [userId],
  )
}

/** The trips to which every one of `userIds` is linked, in the order in which they must be locked. */
export function listCommonTripIds(executor: SqlExecutor, userIds: readonly string[]) {
  return listValues(
    executor,
    'SELECT trip_id FROM trip_links WHERE user_id = ANY($1) GROUP BY trip_id HAVING count(*) = $2 ORDER BY trip_id',
    [userIds, userIds.length],
  )
}

export async function listCommonTripUserIds(executor: SqlExecutor, userIds: readonly string[]) {
  const tripIds = await listCommonTripIds(executor, userIds)
  return listValues(executor, 'SELECT DISTINCT user_id FROM trip_links WHERE trip_id = ANY($1)', [tripIds])
}

/** Returns false when the member does not exist, or when the member or the user already has a link. */
export async function insertInvitation(executor: SqlExecutor, link: LinkKey & { memberId: string }): Promise<boolean> {
  const { rowCount } = await executor.query(
    `INSERT INTO trip_links (trip_id, member_id, user_id)
     SELECT trip_id, id, $3 FROM trip_members WHERE trip_id = $1 AND id = $2 ON CONFLICT DO NOTHING`,
    [link.tripId, link.memberId, link.userId],
  )
  return rowCount === 1
}

export async function updateLinkJoined(executor: SqlExecutor, { tripId, userId }: LinkKey) {
  await executor.query(
    'UPDATE trip_links SET joined_at = now() WHERE trip_id = $1 AND user_id = $2 AND joined_at IS NULL',
    [tripId, userId],
  )
  await executor.query('DELETE FROM left_trips WHERE trip_id = $1 AND user_id = $2', [tripId, userId])
}

export async function deleteInvitation(executor: SqlExecutor, tripId: string, memberId: string) {
  await executor.query('DELETE FROM trip_links WHERE trip_id = $1 AND member_id = $2 AND joined_at IS NULL', [tripId, memberId])
}

/** Also deletes the trip when no joined user remains. */
export async function deleteLink(transaction: SqlExecutor, { tripId, userId }: LinkKey) {
  await transaction.query(
    `WITH link AS (DELETE FROM trip_links WHERE trip_id = $1 AND user_id = $2 RETURNING *)
     INSERT INTO left_trips (user_id, trip_id) SELECT user_id, trip_id FROM link WHERE joined_at IS NOT NULL`,
    [tripId, userId],
  )
  await transaction.query(
    'DELETE FROM trips WHERE id = $1 AND NOT EXISTS (SELECT FROM trip_links WHERE trip_id = $1 AND joined_at IS NOT NULL)',
    [tripId],
  )
}

import type { MemberLink, TripInvitation } from '@contracts/trips'
import type { SqlExecutor } from '@/db/database'
import { insertRows, upsertRows } from '@/db/rows'

/** For a row of `trips`: the member who is linked to the account, or else the one that the user chose. */
export const OWN_MEMBER_ID = `coalesce((
  SELECT value ->> 'memberId' FROM trip_links, json_each(member_links), account
  WHERE trip_id = trips.id AND value ->> 'userId' = account.user_id
), own_member_id)`

/** The version up to which the trip is downloaded: 0 for a new trip, and null for an unshared copy or a deleted trip. */
export async function findDownloadedVersion(executor: SqlExecutor, tripId: string): Promise<number | null> {
  const row = await executor.findRow<{ version: number | null }>(
    `SELECT version FROM trips LEFT JOIN trip_links ON trip_id = id WHERE id = ?
     UNION ALL SELECT NULL FROM trip_tombstones WHERE id = ?`,
    [tripId, tripId],
  )
  return row ? row.version : 0
}

export async function updateDownloadedVersion(executor: SqlExecutor, tripId: string, version: number) {
  await executor.runStatement('UPDATE trip_links SET version = ? WHERE trip_id = ?', [version, tripId])
}

export async function listSharedTripIds(executor: SqlExecutor): Promise<string[]> {
  return (await executor.listRows<{ id: string }>('SELECT trip_id AS id FROM trip_links')).map(row => row.id)
}

export function upsertTripLink(executor: SqlExecutor, tripId: string, version: number, memberLinks: readonly MemberLink[]) {
  return upsertRows(executor, 'trip_links', [{ tripId, version, memberLinks: JSON.stringify(memberLinks) }])
}

/** The trip stays on the phone, with name-only members. */
export async function deleteTripLink(executor: SqlExecutor, tripId: string) {
  await executor.runStatement(`UPDATE trips SET own_member_id = ${OWN_MEMBER_ID} WHERE id = ?`, [tripId])
  await executor.runStatement('DELETE FROM trip_links WHERE trip_id = ?', [tripId])
}

export async function deleteAllTripLinks(executor: SqlExecutor) {
  await executor.runStatement('DELETE FROM trip_links')
}

export async function listInvitations(executor: SqlExecutor): Promise<TripInvitation[]> {
  const rows = await executor.listRows<{ invitation: string }>('SELECT invitation FROM trip_invitations')
  return rows.map(row => JSON.parse(row.invitation))
}

export async function updateInvitations(transaction: SqlExecutor, invitations: readonly TripInvitation[]) {
  await transaction.runStatement('DELETE FROM trip_invitations')
  await insertRows(transaction, 'trip_invitations', invitations.map(invitation => ({ invitation: JSON.stringify(invitation) })))
}

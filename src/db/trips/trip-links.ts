import type { MemberLink, TripInvitation } from '@contracts/trips'
import type { SqlExecutor } from '@/db/database'
import { insertRows, upsertRows } from '@/db/rows'

/** Returns 0 for a trip that has not been downloaded. */
export async function getTripVersion(executor: SqlExecutor, tripId: string): Promise<number> {
  const row = await executor.findRow<{ version: number }>('SELECT version FROM trip_links WHERE trip_id = ?', [tripId])
  return row?.version ?? 0
}

export function upsertTripLink(executor: SqlExecutor, tripId: string, version: number, memberLinks: readonly MemberLink[]) {
  return upsertRows(executor, 'trip_links', [{ tripId, version, memberLinks: JSON.stringify(memberLinks) }])
}

/** The other trips stay on the phone, with name-only members. */
export async function deleteOtherTripLinks(executor: SqlExecutor, sharedTripIds: readonly string[]) {
  await executor.runStatement(
    'DELETE FROM trip_links WHERE trip_id NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(sharedTripIds)],
  )
}

export async function listInvitations(executor: SqlExecutor): Promise<TripInvitation[]> {
  const rows = await executor.listRows<{ invitation: string }>('SELECT invitation FROM trip_invitations')
  return rows.map(row => JSON.parse(row.invitation))
}

export async function updateInvitations(transaction: SqlExecutor, invitations: readonly TripInvitation[]) {
  await transaction.runStatement('DELETE FROM trip_invitations')
  await insertRows(transaction, 'trip_invitations', invitations.map(invitation => ({ invitation: JSON.stringify(invitation) })))
}

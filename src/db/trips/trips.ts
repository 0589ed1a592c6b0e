import type { Member, MemberLink, TripDetails } from '@contracts/trips'
import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { Trip, TripMember, TripOverview } from '@/domain/trips/trip'
import { PAGE_SIZE } from '@/config/limits'
import { deleteRow, upsertRows } from '@/db/rows'

export interface StoredTrip extends TripOverview {
  /** Together, the cursor of the list. */
  sortDate: string
  rowId: number
}

const SELECT_TRIPS = `
  SELECT coalesce(start_date, end_date, '9999-12-31') AS sortDate, rowid AS rowId,
    id, name, start_date AS startDate, end_date AS endDate, country_codes AS countryCodes,
    EXISTS (SELECT 1 FROM trip_links WHERE trip_id = trips.id) AS isShared,
    (SELECT count(*) FROM trip_changes WHERE trip_id = trips.id) AS pendingChangeCount
  FROM trips`

function parseTripRow(row: SqlRow<StoredTrip>): StoredTrip {
  return { ...row, countryCodes: JSON.parse(row.countryCodes), isShared: row.isShared === 1 }
}

/** Trips without dates come first, then the latest. */
export async function listTripPage(executor: SqlExecutor, lastTrip: StoredTrip | null): Promise<StoredTrip[]> {
  const rows = await executor.listRows<SqlRow<StoredTrip>>(
    `${SELECT_TRIPS} ${lastTrip ? 'WHERE (sortDate, rowid) < (?, ?)' : ''} ORDER BY sortDate DESC, rowid DESC LIMIT ${PAGE_SIZE}`,
    lastTrip ? [lastTrip.sortDate, lastTrip.rowId] : [],
  )
  return rows.map(parseTripRow)
}

/** A removed member is listed again when another phone has given them an expense or a link. */
export async function listMembers(executor: SqlExecutor, tripId: string): Promise<TripMember[]> {
  const rows = await executor.listRows<SqlRow<TripMember>>(
    `SELECT id, name,
       EXISTS (SELECT 1 FROM expenses WHERE trip_id = member.trip_id AND payer_id = member.id)
         OR EXISTS (SELECT 1 FROM expense_shares WHERE trip_id = member.trip_id AND member_id = member.id) AS hasExpenses,
       (
         SELECT value FROM trip_links, json_each(member_links)
         WHERE trip_id = member.trip_id AND value ->> 'memberId' = member.id
       ) AS link
     FROM trip_members AS member
     WHERE trip_id = ? AND (NOT is_removed OR hasExpenses OR link IS NOT NULL)
     ORDER BY name COLLATE NOCASE, id`,
    [tripId],
  )
  return rows.map(row => ({
    ...row,
    hasExpenses: row.hasExpenses === 1,
    link: row.link === null ? null : JSON.parse(row.link) as MemberLink,
  }))
}

export async function getMember(executor: SqlExecutor, tripId: string, memberId: string): Promise<Member> {
  const row = await executor.getRow<SqlRow<Member>>(
    'SELECT id, name, is_removed AS isRemoved FROM trip_members WHERE trip_id = ? AND id = ?',
    [tripId, memberId],
  )
  return { ...row, isRemoved: row.isRemoved === 1 }
}

export async function findTrip(executor: SqlExecutor, tripId: string): Promise<Trip | null> {
  const row = await executor.findRow<SqlRow<StoredTrip>>(`${SELECT_TRIPS} WHERE id = ?`, [tripId])
  return row && {
    ...parseTripRow(row),
    members: await listMembers(executor, tripId),
    lastExpense: await executor.findRow(
      `SELECT payer_id AS payerId, currency_code AS currencyCode FROM expenses
       WHERE trip_id = ? AND kind = 'expense' ORDER BY date DESC, rowid DESC LIMIT 1`,
      [tripId],
    ),
  }
}

export function upsertTrip(executor: SqlExecutor, id: string, { name, startDate, endDate, countryCodes }: TripDetails) {
  return upsertRows(executor, 'trips', [{ id, name, startDate, endDate, countryCodes: JSON.stringify(countryCodes) }])
}

export function upsertMembers(executor: SqlExecutor, tripId: string, members: readonly Member[]) {
  return upsertRows(executor, 'trip_members', members.map(({ id, name, isRemoved }) => ({ tripId, id, name, isRemoved })))
}

export function deleteTrip(executor: SqlExecutor, tripId: string) {
  return deleteRow(executor, 'trips', tripId)
}

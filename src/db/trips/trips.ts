import type { Member, MemberLink, TripDetails } from '@contracts/trips'
import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { DateRange } from '@/domain/date'
import type { LocalTripFields, Trip, TripMember, TripOverview } from '@/domain/trips/trip'
import { PAGE_SIZE } from '@/config/limits'
import { updateImportRecordId } from '@/db/import/import-records'
import { deleteRow, updateRow, upsertRows } from '@/db/rows'
import { normalizeText } from '@/domain/text'
import { OWN_MEMBER_ID } from './trip-links'

export interface StoredTrip extends TripOverview {
  /** Together, the cursor of the list. */
  sortDate: string
  rowId: number
}

const SELECT_TRIPS = `
  SELECT coalesce(start_date, end_date, '9999-12-31') AS sortDate, rowid AS rowId,
    id, name, start_date AS startDate, end_date AS endDate, country_codes AS countryCodes,
    album_id AS albumId, packing_note_id AS packingNoteId,
    ${OWN_MEMBER_ID} AS ownMemberId,
    EXISTS (SELECT 1 FROM trip_links WHERE trip_id = trips.id) AS isShared,
    EXISTS (SELECT 1 FROM trip_links WHERE trip_id = trips.id AND json_array_length(member_links) > 1) AS hasLinkedFriends,
    (SELECT count(*) FROM trip_changes WHERE trip_id = trips.id) AS pendingChangeCount,
    (SELECT count(rejection_code) FROM trip_changes WHERE trip_id = trips.id)
      + (SELECT count(*) FROM trip_conflicts WHERE trip_id = trips.id) AS unresolvedChangeCount
  FROM trips`

function parseTripRow(row: SqlRow<StoredTrip>): StoredTrip {
  const countryCodes = JSON.parse(row.countryCodes)
  return { ...row, countryCodes, isShared: row.isShared === 1, hasLinkedFriends: row.hasLinkedFriends === 1 }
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

/** Includes the removed members. */
export async function listMemberRecords(executor: SqlExecutor, tripId: string): Promise<Member[]> {
  const sql = 'SELECT id, name, is_removed AS isRemoved FROM trip_members WHERE trip_id = ?'
  return (await executor.listRows<SqlRow<Member>>(sql, [tripId])).map(row => ({ ...row, isRemoved: row.isRemoved === 1 }))
}

export async function getTripOverview(executor: SqlExecutor, tripId: string): Promise<TripOverview> {
  return parseTripRow(await executor.getRow(`${SELECT_TRIPS} WHERE id = ?`, [tripId]))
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
  return upsertRows(executor, 'trips', [
    { id, name, startDate, endDate, countryCodes: JSON.stringify(countryCodes), searchText: normalizeText(name) },
  ])
}

export function updateLocalTripFields(
  executor: SqlExecutor,
  { tripId, ...fields }: Partial<LocalTripFields> & { tripId: string },
) {
  return updateRow(executor, 'trips', tripId, fields)
}

/** A trip with one date lasts that day. */
export function listTripsInRange(executor: SqlExecutor, { startDate, endDate }: DateRange) {
  return executor.listRows<Pick<TripOverview, 'id' | 'name'> & DateRange>(
    `SELECT id, name, coalesce(start_date, end_date) AS startDate, coalesce(end_date, start_date) AS endDate
     FROM trips WHERE endDate >= ? AND startDate <= ?`,
    [startDate, endDate],
  )
}

export function upsertMembers(executor: SqlExecutor, tripId: string, members: readonly Member[]) {
  return upsertRows(executor, 'trip_members', members.map(({ id, name, isRemoved }) => ({ tripId, id, name, isRemoved })))
}

/** Makes an unshared trip independent of the shared trip that has its ID. */
export async function updateTripId(transaction: SqlExecutor, tripId: string, newTripId: string) {
  await transaction.executeScript('PRAGMA defer_foreign_keys = ON')
  await transaction.runStatement('DELETE FROM trip_record_bases WHERE trip_id = ?', [tripId])
  await transaction.runStatement('UPDATE trip_conflicts SET record_id = ? WHERE record_id = ?', [newTripId, tripId])
  await transaction.runStatement('UPDATE trips SET id = ? WHERE id = ?', [newTripId, tripId])
  await updateImportRecordId(transaction, 'trip', tripId, newTripId)
  for (const tableName of ['trip_members', 'expenses', 'expense_shares', 'trip_totals', 'trip_conflicts'])
    await transaction.runStatement(`UPDATE ${tableName} SET trip_id = ? WHERE trip_id = ?`, [newTripId, tripId])
}

export function deleteTrip(executor: SqlExecutor, tripId: string) {
  return deleteRow(executor, 'trips', tripId)
}

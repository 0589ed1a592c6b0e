import type { Expense, Member, TripDetails } from '@contracts/trips'
import type { SqlExecutor } from '../database'
import { countRows, findRow, listRows } from '../database'

interface ExpenseRecord {
  id: string
  /** null after deletion. */
  expense: Expense | null
}

/** A write gives its record `version`. It returns false, and changes nothing, for a record newer than `baseVersion`. */
export interface VersionedWrite {
  tripId: string
  version: number
  baseVersion: number
}

/** `sql` reads the fields of `write` as $1 to $3, and `values` from $4. */
async function runVersionedWrite(executor: SqlExecutor, write: VersionedWrite, sql: string, values: unknown[]) {
  return (await executor.query(sql, [write.tripId, write.version, write.baseVersion, ...values])).rowCount === 1
}

export function findTrip(executor: SqlExecutor, tripId: string) {
  const sql = 'SELECT details, details_version AS "detailsVersion", version FROM trips WHERE id = $1'
  return findRow<{ details: TripDetails, detailsVersion: number, version: number }>(executor, sql, [tripId])
}

/** Returns false when `tripId` exists. */
export async function insertTrip(executor: SqlExecutor, tripId: string, details: TripDetails): Promise<boolean> {
  const sql = 'INSERT INTO trips (id, details) VALUES ($1, $2) ON CONFLICT DO NOTHING'
  return (await executor.query(sql, [tripId, details])).rowCount === 1
}

export function updateTripDetails(executor: SqlExecutor, write: VersionedWrite, details: TripDetails) {
  const sql = 'UPDATE trips SET details = $4, details_version = $2 WHERE id = $1 AND details_version <= $3'
  return runVersionedWrite(executor, write, sql, [details])
}

export function listMembers(executor: SqlExecutor, tripId: string) {
  const sql = 'SELECT id, name, is_removed AS "isRemoved", version FROM trip_members WHERE trip_id = $1'
  return listRows<Member & { version: number }>(executor, sql, [tripId])
}

export function upsertMember(executor: SqlExecutor, write: VersionedWrite, member: Member) {
  return runVersionedWrite(
    executor,
    write,
    `INSERT INTO trip_members (trip_id, version, id, name, is_removed) VALUES ($1, $2, $4, $5, $6)
     ON CONFLICT (trip_id, id) DO UPDATE SET version = $2, name = $5, is_removed = $6 WHERE trip_members.version <= $3`,
    [member.id, member.name, member.isRemoved],
  )
}

export function upsertExpense(executor: SqlExecutor, write: VersionedWrite, record: ExpenseRecord) {
  return runVersionedWrite(
    executor,
    write,
    `INSERT INTO trip_expenses (trip_id, version, id, expense) VALUES ($1, $2, $4, $5)
     ON CONFLICT (trip_id, id) DO UPDATE SET version = $2, expense = $5 WHERE trip_expenses.version <= $3`,
    [record.id, record.expense],
  )
}

export function listExpenseRecords(executor: SqlExecutor, tripId: string, afterVersion: number, limit: number) {
  return listRows<ExpenseRecord & { version: number }>(
    executor,
    'SELECT id, expense, version FROM trip_expenses WHERE trip_id = $1 AND version > $2 ORDER BY version LIMIT $3',
    [tripId, afterVersion, limit],
  )
}

export function countExpenseRecords(executor: SqlExecutor, tripId: string) {
  return countRows(executor, 'trip_expenses WHERE trip_id = $1', [tripId])
}

import type { Expense, Member, TripDetails } from '@contracts/trips'
import type { SqlExecutor } from '../database'
import { findRow, listRows, listValues } from '../database'

interface ExpenseRecord {
  id: string
  /** null after deletion. */
  expense: Expense | null
}

export function findTrip(executor: SqlExecutor, tripId: string) {
  const sql = 'SELECT details, version FROM trips WHERE id = $1'
  return findRow<{ details: TripDetails, version: number }>(executor, sql, [tripId])
}

/** Returns false when `tripId` exists. */
export async function insertTrip(executor: SqlExecutor, tripId: string, details: TripDetails): Promise<boolean> {
  const sql = 'INSERT INTO trips (id, details) VALUES ($1, $2) ON CONFLICT DO NOTHING'
  return (await executor.query(sql, [tripId, details])).rowCount === 1
}

/** The row stays locked until the transaction ends, so versions commit in order. */
export async function incrementTripVersion(transaction: SqlExecutor, tripId: string) {
  await transaction.query('UPDATE trips SET version = version + 1 WHERE id = $1', [tripId])
}

export async function updateTripDetails(executor: SqlExecutor, tripId: string, details: TripDetails) {
  await executor.query('UPDATE trips SET details = $2 WHERE id = $1', [tripId, details])
}

export function listMembers(executor: SqlExecutor, tripId: string) {
  return listRows<Member>(executor, 'SELECT id, name, is_removed AS "isRemoved" FROM trip_members WHERE trip_id = $1', [tripId])
}

export async function upsertMember(executor: SqlExecutor, tripId: string, member: Member, isInsertOnly: boolean) {
  await executor.query(
    `INSERT INTO trip_members (trip_id, id, name, is_removed) VALUES ($1, $2, $3, $4)
     ON CONFLICT (trip_id, id) DO UPDATE SET name = $3, is_removed = $4 WHERE NOT $5`,
    [tripId, member.id, member.name, member.isRemoved, isInsertOnly],
  )
}

/** Each expense gets a version of its own, so that a page can end after any of them. */
export async function upsertExpense(executor: SqlExecutor, tripId: string, record: ExpenseRecord, isInsertOnly: boolean) {
  await executor.query(
    `WITH trip AS (UPDATE trips SET version = version + 1 WHERE id = $1 RETURNING version)
     INSERT INTO trip_expenses (trip_id, id, expense, version) SELECT $1, $2, $3, version FROM trip
     ON CONFLICT (trip_id, id) DO UPDATE SET expense = excluded.expense, version = excluded.version WHERE NOT $4`,
    [tripId, record.id, record.expense, isInsertOnly],
  )
}

export function listExpenseRecords(executor: SqlExecutor, tripId: string, afterVersion: number, limit: number) {
  return listRows<ExpenseRecord & { version: number }>(
    executor,
    'SELECT id, expense, version FROM trip_expenses WHERE trip_id = $1 AND version > $2 ORDER BY version LIMIT $3',
    [tripId, afterVersion, limit],
  )
}

/** Returns the IDs that were not recorded before. */
export function insertChangeIds(executor: SqlExecutor, tripId: string, changeIds: readonly string[]) {
  return listValues(
    executor,
    `INSERT INTO applied_trip_changes (trip_id, change_id) SELECT $1, unnest($2::uuid[])
     ON CONFLICT DO NOTHING RETURNING change_id`,
    [tripId, changeIds],
  )
}

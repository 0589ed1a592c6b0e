import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import { insertRows } from '@/db/rows'

export interface TripRecordKey {
  tripId: string
  recordKind: 'details' | 'member' | 'expense'
  recordId: string
}

export interface PendingChange extends TripRecordKey {
  changeId: string
  isInsertOnly: boolean
}

/** Queues the record for upload, replacing its earlier change. Returns false for a trip that is not shared. */
export async function upsertTripChange(executor: SqlExecutor, record: TripRecordKey, changeId: string): Promise<boolean> {
  const changedRowCount = await executor.runStatement(
    `REPLACE INTO trip_changes (trip_id, record_kind, record_id, change_id, is_insert_only)
     SELECT trip_id, ?, ?, ?, 0 FROM trip_links WHERE trip_id = ?`,
    [record.recordKind, record.recordId, changeId, record.tripId],
  )
  return changedRowCount > 0
}

/** Queues every member and expense of the trip, for the server to add unless it knows them. */
export async function insertInitialChanges(transaction: SqlExecutor, tripId: string, generateId: () => string) {
  const records = await transaction.listRows<Omit<TripRecordKey, 'tripId'>>(
    `SELECT 'member' AS recordKind, id AS recordId FROM trip_members WHERE trip_id = ?
     UNION ALL SELECT * FROM (SELECT 'expense', id FROM expenses WHERE trip_id = ? ORDER BY rowid)`,
    [tripId, tripId],
  )
  const changes = records.map(record => ({ ...record, tripId, changeId: generateId(), isInsertOnly: true }))
  await insertRows(transaction, 'trip_changes', changes)
}

/** Members come before the expenses that refer to them. A negative `limit` returns all. */
export async function listPendingChanges(executor: SqlExecutor, tripId: string, limit = -1): Promise<PendingChange[]> {
  const rows = await executor.listRows<SqlRow<PendingChange>>(
    `SELECT trip_id AS tripId, record_kind AS recordKind, record_id AS recordId, change_id AS changeId,
       is_insert_only AS isInsertOnly
     FROM trip_changes WHERE trip_id = ? ORDER BY record_kind = 'expense', rowid LIMIT ?`,
    [tripId, limit],
  )
  return rows.map(row => ({ ...row, isInsertOnly: row.isInsertOnly === 1 }))
}

export async function deleteTripChanges(executor: SqlExecutor, tripId: string, changeIds: readonly string[]) {
  await executor.runStatement(
    'DELETE FROM trip_changes WHERE trip_id = ? AND change_id IN (SELECT value FROM json_each(?))',
    [tripId, JSON.stringify(changeIds)],
  )
}

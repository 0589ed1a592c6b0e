import type { SqlExecutor } from '@/db/database'
import type { RecordKey, TripConflict } from '@/domain/trips/trip-record'
import { deleteRow, insertRows } from '@/db/rows'
import { mergeRecords } from '@/domain/trips/merge'
import { listWithRecords } from './trip-records'

/** Oldest first. Each `ownRecord` includes the edits that its other fields have received since the conflict. */
export async function listConflicts(executor: SqlExecutor, tripId: string): Promise<TripConflict[]> {
  const rows = await executor.listRows<RecordKey & { id: string, baseJson: string, ownJson: string }>(
    `SELECT id, record_kind AS recordKind, record_id AS recordId, base_record AS baseJson, own_record AS ownJson
     FROM trip_conflicts WHERE trip_id = ? ORDER BY rowid`,
    [tripId],
  )
  return (await listWithRecords(executor, tripId, rows)).map(({ baseJson, ownJson, ...conflict }) =>
    ({ ...conflict, ownRecord: mergeRecords(JSON.parse(baseJson), JSON.parse(ownJson), conflict.record).record }))
}

export function insertConflicts(executor: SqlExecutor, tripId: string, conflicts: readonly TripConflict[]) {
  return insertRows(executor, 'trip_conflicts', conflicts.map(({ id, recordKind, recordId, record, ownRecord }) =>
    ({ id, tripId, recordKind, recordId, baseRecord: JSON.stringify(record), ownRecord: JSON.stringify(ownRecord) })))
}

export function deleteConflict(executor: SqlExecutor, conflictId: string) {
  return deleteRow(executor, 'trip_conflicts', conflictId)
}

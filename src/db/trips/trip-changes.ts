import type { SqlExecutor } from '@/db/database'

export interface TripRecordKey {
  tripId: string
  recordKind: 'details' | 'member' | 'expense'
  recordId: string
}

/** Queues the record for upload, replacing its earlier change. Does nothing for a trip that is not shared. */
export async function upsertTripChange(executor: SqlExecutor, record: TripRecordKey, changeId: string) {
  await executor.runStatement(
    `REPLACE INTO trip_changes (trip_id, record_kind, record_id, change_id, is_insert_only)
     SELECT trip_id, ?, ?, ?, 0 FROM trip_links WHERE trip_id = ?`,
    [record.recordKind, record.recordId, changeId, record.tripId],
  )
}

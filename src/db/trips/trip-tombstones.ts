import type { SqlExecutor } from '@/db/database'
import { deleteRow, updateRow } from '@/db/rows'

/** `joinedAt` identifies the membership that was ended. It is null until the server has been asked to end it. */
export function findTripTombstone(executor: SqlExecutor, tripId: string) {
  const sql = 'SELECT joined_at AS joinedAt FROM trip_tombstones WHERE id = ?'
  return executor.findRow<{ joinedAt: number | null }>(sql, [tripId])
}

/** Does nothing for a trip that is not shared. */
export async function upsertTripTombstone(executor: SqlExecutor, tripId: string) {
  await executor.runStatement('REPLACE INTO trip_tombstones (id) SELECT trip_id FROM trip_links WHERE trip_id = ?', [tripId])
}

export function updateTripTombstone(executor: SqlExecutor, tripId: string, joinedAt: number) {
  return updateRow(executor, 'trip_tombstones', tripId, { joinedAt })
}

export function deleteTripTombstone(executor: SqlExecutor, tripId: string) {
  return deleteRow(executor, 'trip_tombstones', tripId)
}

import type { SqlExecutor } from '@/db/database'
import { deleteRow, updateRow } from '@/db/rows'

/** `joinedAt` identifies the membership that was ended. It is null until the server has been asked to end it. */
export function findDeparture(executor: SqlExecutor, tripId: string) {
  const sql = 'SELECT joined_at AS joinedAt FROM trip_departures WHERE id = ?'
  return executor.findRow<{ joinedAt: number | null }>(sql, [tripId])
}

/** Does nothing for a trip that is not shared. */
export async function upsertDeparture(executor: SqlExecutor, tripId: string) {
  await executor.runStatement('REPLACE INTO trip_departures (id) SELECT trip_id FROM trip_links WHERE trip_id = ?', [tripId])
}

export function updateDeparture(executor: SqlExecutor, tripId: string, joinedAt: number) {
  return updateRow(executor, 'trip_departures', tripId, { joinedAt })
}

export function deleteDeparture(executor: SqlExecutor, tripId: string) {
  return deleteRow(executor, 'trip_departures', tripId)
}

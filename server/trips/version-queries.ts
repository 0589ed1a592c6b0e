import type { SqlExecutor } from '../database'
import { listValues } from '../database'

/**
 * Advances the trip's version to the current time in microseconds and returns it, or null for an unknown `tripId`. The
 * row stays locked until the transaction ends, so versions commit in order.
 */
export async function insertTripVersion(transaction: SqlExecutor, tripId: string): Promise<number | null> {
  const [version] = await listValues<number>(
    transaction,
    `WITH trip AS (
       UPDATE trips SET version = greatest(version + 1, (extract(epoch FROM clock_timestamp()) * 1000000)::bigint)
       WHERE id = $1 RETURNING id, version
     )
     INSERT INTO trip_versions (trip_id, version) SELECT id, version FROM trip RETURNING version`,
    [tripId],
  )
  return version ?? null
}

/** The trip's latest version that is not after `knownVersion`, or 0. */
export async function getCommonVersion(executor: SqlExecutor, tripId: string, knownVersion: number): Promise<number> {
  const sql = 'SELECT max(version) FROM trip_versions WHERE trip_id = $1 AND version <= $2'
  const [version] = await listValues<number | null>(executor, sql, [tripId, knownVersion])
  return version ?? 0
}

/** Returns null for a change that has not been applied. */
export async function findChangeVersion(executor: SqlExecutor, tripId: string, changeId: string): Promise<number | null> {
  const sql = 'SELECT version FROM applied_trip_changes WHERE trip_id = $1 AND change_id = $2'
  const [version] = await listValues<number>(executor, sql, [tripId, changeId])
  return version ?? null
}

export async function insertAppliedChange(executor: SqlExecutor, tripId: string, changeId: string, version: number) {
  const sql = 'INSERT INTO applied_trip_changes (trip_id, change_id, version) VALUES ($1, $2, $3)'
  await executor.query(sql, [tripId, changeId, version])
}

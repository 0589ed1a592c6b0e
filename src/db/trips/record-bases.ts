// A base is a record as this phone last saw it on the server. An edit of the record is merged against it.
import type { SqlExecutor } from '@/db/database'
import type { RecordKey, TripRecord, VersionedEntry } from '@/domain/trips/trip-record'
import { TRIP_RECORD_SCHEMAS } from '@contracts/trips'
import { upsertRows } from '@/db/rows'

/** Returns undefined for an unknown base. The schema gives a field that is newer than the row its default. */
export function parseBase({ recordKind }: RecordKey, json: string | null): TripRecord | undefined {
  return json === null ? undefined : TRIP_RECORD_SCHEMAS[recordKind].parse(JSON.parse(json))
}

export async function listBases(executor: SqlExecutor, tripId: string) {
  const rows = await executor.listRows<RecordKey & { json: string | null }>(
    'SELECT record_kind AS recordKind, record_id AS recordId, record AS json FROM trip_record_bases WHERE trip_id = ?',
    [tripId],
  )
  return rows.map(({ json, ...key }) => ({ ...key, base: parseBase(key, json) }))
}

export function upsertBases(executor: SqlExecutor, tripId: string, entries: readonly VersionedEntry[]) {
  return upsertRows(executor, 'trip_record_bases', entries.map(
    ({ recordKind, recordId, version, record }) => ({ tripId, recordKind, recordId, version, record: JSON.stringify(record) }),
  ))
}

/** The highest version of the trip that this phone has seen. */
export async function getKnownVersion(executor: SqlExecutor, tripId: string): Promise<number> {
  const { version } = await executor.getRow<{ version: number | null }>(
    `SELECT max(version) AS version FROM (
       SELECT version FROM trip_links WHERE trip_id = ? UNION ALL SELECT max(version) FROM trip_record_bases WHERE trip_id = ?
     )`,
    [tripId, tripId],
  )
  return version ?? 0
}

/** Moves the bases after `commonVersion` back to it, where their content is unknown, and returns their keys. */
export function updateLostBases(executor: SqlExecutor, tripId: string, commonVersion: number) {
  return executor.listRows<RecordKey>(
    `UPDATE trip_record_bases SET version = ?, record = NULL WHERE trip_id = ? AND version > ?
     RETURNING record_kind AS recordKind, record_id AS recordId`,
    [commonVersion, tripId, commonVersion],
  )
}

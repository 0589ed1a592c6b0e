import type { SqlExecutor } from '@/db/database'
import type { RecordKey, RejectionCode, TripRecord } from '@/domain/trips/trip-record'
import { MAX_TRIP_CHANGE_COUNT } from '@contracts/trips'
import { PAGE_SIZE } from '@/config/limits'
import { upsertRows } from '@/db/rows'
import { parseBase } from './record-bases'
import { listWithRecords } from './trip-records'

/** The upload that has no response yet. It is sent again unchanged, because the server may have applied it. */
export interface Upload {
  changeId: string
  record: TripRecord
}

interface ChangeState extends RecordKey {
  upload: Upload | null
  rejectionCode: RejectionCode | null
}

/** A record of a shared trip whose latest edit the server has not confirmed. */
export interface PendingChange extends ChangeState {
  record: TripRecord
  base: TripRecord | undefined
  baseVersion: number
}

type ChangeRow = Omit<ChangeState, 'upload'> & { baseVersion: number, baseJson: string | null, uploadJson: string | null }

const SELECT_KEYS = 'SELECT value ->> 0 AS record_kind, value ->> 1 AS record_id FROM json_each(?)'

function toKeysJson(keys: readonly RecordKey[]): string {
  return JSON.stringify(keys.map(key => [key.recordKind, key.recordId]))
}

async function listChanges(executor: SqlExecutor, tripId: string, clauses: string, params: string[] = []) {
  const rows = await executor.listRows<ChangeRow>(
    `SELECT record_kind AS recordKind, record_id AS recordId, upload AS uploadJson, rejection_code AS rejectionCode,
       record AS baseJson, coalesce(version, 0) AS baseVersion
     FROM trip_changes LEFT JOIN trip_record_bases USING (trip_id, record_kind, record_id) WHERE trip_id = ? ${clauses}`,
    [tripId, ...params],
  )
  return (await listWithRecords(executor, tripId, rows)).map(({ baseJson, uploadJson, ...change }): PendingChange =>
    ({ ...change, base: parseBase(change, baseJson), upload: uploadJson === null ? null : JSON.parse(uploadJson) }))
}

/** One request's batch. Unacknowledged uploads come first, then members before the expenses that refer to them. */
export function listNextChanges(executor: SqlExecutor, tripId: string) {
  const order = `upload IS NULL, record_kind = 'expense', trip_changes.rowid`
  return listChanges(executor, tripId, `AND rejection_code IS NULL ORDER BY ${order} LIMIT ${MAX_TRIP_CHANGE_COUNT}`)
}

export function listRejectedChanges(executor: SqlExecutor, tripId: string) {
  return listChanges(executor, tripId, `AND rejection_code IS NOT NULL ORDER BY trip_changes.rowid LIMIT ${PAGE_SIZE}`)
}

export function listChangesByKey(executor: SqlExecutor, tripId: string, keys: readonly RecordKey[]) {
  return listChanges(executor, tripId, `AND (record_kind, record_id) IN (${SELECT_KEYS})`, [toKeysJson(keys)])
}

/** Queues the records for upload, also after a rejection. Returns false for a trip that is not shared. */
export async function upsertChanges(executor: SqlExecutor, tripId: string, keys: readonly RecordKey[]): Promise<boolean> {
  const changedRowCount = await executor.runStatement(
    `INSERT INTO trip_changes (trip_id, record_kind, record_id)
     SELECT trip_id, record_kind, record_id FROM trip_links, (${SELECT_KEYS}) WHERE trip_id = ?
     ON CONFLICT DO UPDATE SET rejection_code = NULL`,
    [toKeysJson(keys), tripId],
  )
  return changedRowCount > 0
}

/** Returns false when the record has no change. */
export async function updateRejectedToPending(executor: SqlExecutor, tripId: string, key: RecordKey): Promise<boolean> {
  const sql = 'UPDATE trip_changes SET rejection_code = NULL WHERE trip_id = ? AND record_kind = ? AND record_id = ?'
  return await executor.runStatement(sql, [tripId, key.recordKind, key.recordId]) > 0
}

export function updateChanges(executor: SqlExecutor, tripId: string, changes: readonly ChangeState[]) {
  return upsertRows(executor, 'trip_changes', changes.map(({ recordKind, recordId, upload, rejectionCode }) =>
    ({ tripId, recordKind, recordId, rejectionCode, upload: upload && JSON.stringify(upload) })))
}

export async function deleteChanges(executor: SqlExecutor, tripId: string, keys: readonly RecordKey[]) {
  await executor.runStatement(
    `DELETE FROM trip_changes WHERE trip_id = ? AND (record_kind, record_id) IN (${SELECT_KEYS})`,
    [tripId, toKeysJson(keys)],
  )
}

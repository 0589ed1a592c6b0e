import type { SqlExecutor } from '@/db/database'
import type { HealthRecord, HealthValues } from '@/domain/health/health-record'
import { upsertRows } from '@/db/rows'
import { MS_PER_SECOND } from '@/domain/date'

const SELECT_RECORDS = `
  SELECT workout_id AS workoutId, sync_state AS syncState, writer, version, avg_heart_rate_bpm AS avgHeartRateBpm,
    active_kcal AS activeKcal
  FROM health_records`

/** A workout without a row, such as an imported one, is skipped. */
export async function getHealthRecord(executor: SqlExecutor, workoutId: string): Promise<HealthRecord> {
  return await executor.findRow<HealthRecord>(`${SELECT_RECORDS} WHERE workout_id = ?`, [workoutId])
    ?? { workoutId, syncState: 'skipped', writer: 'phone', version: 0, avgHeartRateBpm: null, activeKcal: null }
}

export function listPendingHealthRecords(executor: SqlExecutor) {
  return executor.listRows<HealthRecord>(`${SELECT_RECORDS} WHERE sync_state = 'pending'`)
}

/** Queues a workout's first save. An existing row keeps its `writer`. */
export async function insertPendingHealthRecord(executor: SqlExecutor, workoutId: string, writer: HealthRecord['writer']) {
  await executor.runStatement(
    `INSERT INTO health_records (workout_id, sync_state, writer) VALUES (?, 'pending', ?) ON CONFLICT DO NOTHING`,
    [workoutId, writer],
  )
}

/**
 * Queues the replacement or deletion of the store's copy, unless the workout is skipped.
 * The version follows the clock, so that it still increases after an older backup is restored.
 */
export async function updateHealthRecordOutdated(executor: SqlExecutor, workoutId: string, now: number) {
  await executor.runStatement(
    `UPDATE health_records SET sync_state = 'pending', writer = 'phone', version = max(version + 1, ?)
     WHERE workout_id = ? AND sync_state <> 'skipped'`,
    [Math.floor(now / MS_PER_SECOND), workoutId],
  )
}

/** Does nothing when the workout has changed since `record` was read. */
export async function updateHealthSyncState(executor: SqlExecutor, record: HealthRecord) {
  await executor.runStatement(
    'UPDATE health_records SET sync_state = ?, writer = ? WHERE workout_id = ? AND version = ?',
    [record.syncState, record.writer, record.workoutId, record.version],
  )
}

export function upsertHealthValues(executor: SqlExecutor, workoutId: string, { avgHeartRateBpm, activeKcal }: HealthValues) {
  return upsertRows(executor, 'health_records', [{ workoutId, avgHeartRateBpm, activeKcal }])
}

export async function deleteHealthValues(executor: SqlExecutor, workoutId: string) {
  await executor.runStatement(
    'UPDATE health_records SET avg_heart_rate_bpm = NULL, active_kcal = NULL WHERE workout_id = ?',
    [workoutId],
  )
}

export async function deleteHealthRecord(executor: SqlExecutor, workoutId: string) {
  await executor.runStatement('DELETE FROM health_records WHERE workout_id = ?', [workoutId])
}

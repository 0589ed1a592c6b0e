import type { SqlExecutor } from '@/db/database'
import type { PersonalRecord } from '@/domain/gym/records'

const SUMMARY_COLUMN_BY_KIND = {
  maxWeight: 'max_weight_kg',
  bestSet: 'best_set_kg',
  bestSession: 'volume_kg',
  maxReps: 'max_reps',
  maxDuration: 'max_duration_sec',
}

const SELECT_RECORDS = `
  SELECT exercise_id AS exerciseId, name AS exerciseName, kind, value, session_id AS sessionId,
    achieved_at AS achievedAt
  FROM personal_records JOIN exercises ON exercises.id = exercise_id`

/** Merges the summaries that match `condition` into the stored records, which must not include them yet. */
async function upsertRecords(executor: SqlExecutor, condition: string, param: string) {
  for (const [kind, column] of Object.entries(SUMMARY_COLUMN_BY_KIND)) {
    // The higher value wins; a tie keeps the earlier date.
    await executor.runStatement(
      `INSERT INTO personal_records (exercise_id, kind, value, session_id, achieved_at)
       SELECT exercise_id, ?, ${column}, session_id, started_at FROM exercise_summaries
       WHERE ${condition} AND ${column} IS NOT NULL
       ON CONFLICT DO UPDATE
       SET value = excluded.value, session_id = excluded.session_id, achieved_at = excluded.achieved_at
       WHERE excluded.value > value OR (excluded.value = value AND excluded.achieved_at < achieved_at)`,
      [kind, param],
    )
  }
  // Volume is a total, dated by the latest session that added to it.
  await executor.runStatement(
    `INSERT INTO personal_records (exercise_id, kind, value, session_id, achieved_at)
     SELECT exercise_id, 'volume', volume_kg, session_id, started_at FROM exercise_summaries
     WHERE ${condition} AND volume_kg IS NOT NULL
     ON CONFLICT DO UPDATE
     SET value = round(value + excluded.value, 6), achieved_at = max(achieved_at, excluded.achieved_at),
       session_id = iif(excluded.achieved_at > achieved_at, excluded.session_id, session_id)`,
    [param],
  )
}

/** Adds a newly finished workout to the records, at a cost that does not depend on the length of the history. */
export function upsertWorkoutRecords(executor: SqlExecutor, workoutId: string) {
  return upsertRecords(executor, 'session_id = ?', workoutId)
}

/** Recomputes the records of `exerciseIds` from all their summaries. */
export async function updateExerciseRecords(executor: SqlExecutor, exerciseIds: readonly string[]) {
  const condition = 'exercise_id IN (SELECT entry.value FROM json_each(?) AS entry)'
  const exerciseIdsJson = JSON.stringify(exerciseIds)
  await executor.runStatement(`DELETE FROM personal_records WHERE ${condition}`, [exerciseIdsJson])
  await upsertRecords(executor, condition, exerciseIdsJson)
}

export function listRecords(executor: SqlExecutor) {
  return executor.listRows<PersonalRecord>(`${SELECT_RECORDS} ORDER BY name COLLATE NOCASE`)
}

export function listExerciseRecords(executor: SqlExecutor, exerciseId: string) {
  return executor.listRows<PersonalRecord>(`${SELECT_RECORDS} WHERE exercise_id = ?`, [exerciseId])
}

/** Returns the records that a workout holds. Volume is left out, because every workout raises it. */
export function listWorkoutRecords(executor: SqlExecutor, workoutId: string) {
  return executor.listRows<PersonalRecord>(
    `${SELECT_RECORDS} WHERE session_id = ? AND kind <> 'volume' ORDER BY name COLLATE NOCASE, kind DESC`,
    [workoutId],
  )
}

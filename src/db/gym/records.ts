import type { SqlExecutor } from '@/db/database'
import type { TimeRange } from '@/domain/date'
import type { PersonalRecord } from '@/domain/gym/records'
import { WEIGHT_TOLERANCE_KG } from '@/domain/gym/workout'

/** A summary within `tolerance` of the highest value ties with it. */
const MAXIMUM_RECORDS = [
  { kind: 'maxWeight', column: 'max_weight_kg', tolerance: `${WEIGHT_TOLERANCE_KG}` },
  { kind: 'bestSet', column: 'best_set_kg', tolerance: `${WEIGHT_TOLERANCE_KG} * best_set_reps` },
  { kind: 'bestSession', column: 'volume_kg', tolerance: `${WEIGHT_TOLERANCE_KG} * max_reps * set_count` },
  { kind: 'maxReps', column: 'max_reps', tolerance: '0' },
  { kind: 'maxDuration', column: 'max_duration_sec', tolerance: '0' },
]

const MAXIMUM_COLUMNS = MAXIMUM_RECORDS.map(({ kind, column }) => `max(${column}) AS ${kind}`).join(', ')

// With min(), SQLite takes the other columns from the same row, so a tie keeps the earliest session.
const SELECT_RECORD_HOLDERS = MAXIMUM_RECORDS.map(({ kind, column, tolerance }) => `
  SELECT exercise_id, '${kind}', ${column}, session_id, min(started_at) FROM maxima CROSS JOIN candidates USING (exercise_id)
  WHERE ${kind} IS NOT NULL AND ${column} >= ${kind} - ${tolerance} GROUP BY exercise_id`).join(' UNION ALL ')

// The search for an earlier equal value starts at the latest session, where it usually ends.
const SELECT_RANGE_RECORDS = MAXIMUM_RECORDS.map(({ kind, column, tolerance }) => `
  SELECT exercise_id AS exerciseId, name AS exerciseName, '${kind}' AS kind, ${kind} AS value FROM maxima
  WHERE ${kind} IS NOT NULL AND (
    SELECT started_at FROM exercise_summaries
    WHERE exercise_id = maxima.exercise_id AND started_at < start_at AND ${column} >= ${kind} - ${tolerance}
    ORDER BY started_at DESC LIMIT 1
  ) IS NULL`).join(' UNION ALL ')

const SELECT_RECORDS = `
  SELECT exercise_id AS exerciseId, name AS exerciseName, kind, value, session_id AS sessionId, achieved_at AS achievedAt,
    CASE kind WHEN 'bestSet' THEN (
      SELECT best_set_reps FROM exercise_summaries
      WHERE (exercise_id, started_at, session_id) = (record.exercise_id, achieved_at, record.session_id)
    ) END AS reps
  FROM personal_records AS record JOIN exercises ON exercises.id = exercise_id`

/** Stores the best of `candidates`, the body of a common table expression over summaries. */
async function upsertMaximumRecords(executor: SqlExecutor, candidates: string, params: string[]) {
  await executor.runStatement(
    `WITH candidates AS ${candidates}, maxima AS (SELECT exercise_id, ${MAXIMUM_COLUMNS} FROM candidates GROUP BY exercise_id)
     REPLACE INTO personal_records (exercise_id, kind, value, session_id, achieved_at) ${SELECT_RECORD_HOLDERS}`,
    params,
  )
}

/** Adds the summaries that match `condition` to the total volume, which is dated by the latest session that added to it. */
async function upsertVolumeRecords(executor: SqlExecutor, condition: string, param: string) {
  await executor.runStatement(
    `INSERT INTO personal_records (exercise_id, kind, value, session_id, achieved_at)
     SELECT exercise_id, 'volume', round(sum(volume_kg), 6), session_id, max(started_at) FROM exercise_summaries
     WHERE ${condition} AND volume_kg IS NOT NULL GROUP BY exercise_id
     ON CONFLICT DO UPDATE
     SET value = round(value + excluded.value, 6), achieved_at = max(achieved_at, excluded.achieved_at),
       session_id = iif(excluded.achieved_at > achieved_at, excluded.session_id, session_id)`,
    [param],
  )
}

/** Compares a newly finished workout with the sessions that hold a record, so the cost does not grow with the history. */
export async function upsertWorkoutRecords(executor: SqlExecutor, workoutId: string) {
  await upsertMaximumRecords(executor, `MATERIALIZED (
    SELECT * FROM exercise_summaries WHERE session_id = ?
    UNION ALL
    SELECT holder.* FROM exercise_summaries AS summary
    CROSS JOIN personal_records AS record USING (exercise_id)
    CROSS JOIN exercise_summaries AS holder
      ON (holder.exercise_id, holder.started_at, holder.session_id) = (record.exercise_id, achieved_at, record.session_id)
    WHERE summary.session_id = ?
  )`, [workoutId, workoutId])
  await upsertVolumeRecords(executor, 'session_id = ?', workoutId)
}

/** Recomputes the records of `exerciseIds` from all their summaries. */
export async function updateExerciseRecords(executor: SqlExecutor, exerciseIds: readonly string[]) {
  const condition = 'exercise_id IN (SELECT entry.value FROM json_each(?) AS entry)'
  const idsJson = JSON.stringify(exerciseIds)
  await executor.runStatement(`DELETE FROM personal_records WHERE ${condition}`, [idsJson])
  await upsertMaximumRecords(executor, `NOT MATERIALIZED (SELECT * FROM exercise_summaries WHERE ${condition})`, [idsJson])
  await upsertVolumeRecords(executor, condition, idsJson)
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

/** The best values of a range that exceed everything before it, whether or not a later workout exceeded them. */
export function listRecordsSetInRange(executor: SqlExecutor, { startAt, endAt }: TimeRange) {
  return executor.listRows<Pick<PersonalRecord, 'exerciseId' | 'exerciseName' | 'kind' | 'value'>>(
    `WITH maxima AS MATERIALIZED (
       SELECT exercise_id, (SELECT name FROM exercises WHERE id = exercise_id) AS name, ? AS start_at, ${MAXIMUM_COLUMNS}
       FROM workout_sessions AS workout CROSS JOIN exercise_summaries ON session_id = workout.id
       WHERE state = 'finished' AND workout.started_at >= ? AND workout.started_at < ? GROUP BY exercise_id
     ) ${SELECT_RANGE_RECORDS}`,
    [startAt, startAt, endAt],
  )
}

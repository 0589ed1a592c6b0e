import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { TimeRange } from '@/domain/date'
import type { ExerciseSetCount } from '@/domain/gym/body-map'
import type { ExerciseSummary } from '@/domain/gym/records'

const SUMMARY_COLUMNS = `
  session_id AS sessionId, started_at AS startedAt, set_count AS setCount, max_weight_kg AS maxWeight,
  best_set_kg AS bestSet, volume_kg AS bestSession, max_reps AS maxReps, max_duration_sec AS maxDuration`

/**
 * Warm-ups count for nothing, assistance is not load, and a duration exercise has only its longest set.
 * Products are rounded, so that equal lifts entered in pounds tie despite the conversion.
 */
export async function insertSummaries(executor: SqlExecutor, workoutIds: readonly string[]) {
  await executor.runStatement(
    `INSERT INTO exercise_summaries (exercise_id, started_at, session_id, sort_index, set_count, max_weight_kg,
       best_set_kg, volume_kg, max_reps, max_duration_sec)
     SELECT exercise_id, started_at, session_id, min(sort_index), sum(is_working),
       max(load_kg) FILTER (WHERE is_working),
       round(max(load_kg * reps) FILTER (WHERE is_working), 6),
       round(sum(load_kg * reps) FILTER (WHERE is_working), 6),
       max(reps) FILTER (WHERE is_working AND NOT is_timed),
       max(duration_sec) FILTER (WHERE is_working AND is_timed)
     FROM (
       SELECT exercise_id, started_at, session_id, workout_exercises.sort_index, reps, duration_sec,
         set_type <> 'warm-up' AS is_working, set_metric_kind = 'duration' AS is_timed,
         iif(set_metric_kind IN ('weight-reps', 'bodyweight') AND reps > 0, nullif(weight_kg, 0), NULL) AS load_kg
       FROM workout_sessions
       JOIN workout_exercises ON session_id = workout_sessions.id
       JOIN exercises ON exercises.id = exercise_id
       JOIN set_entries ON workout_exercise_id = workout_exercises.id AND done_at IS NOT NULL
       WHERE workout_sessions.id IN (SELECT value FROM json_each(?))
     )
     GROUP BY session_id, exercise_id`,
    [JSON.stringify(workoutIds)],
  )
}

export async function deleteSummaries(executor: SqlExecutor, workoutIds: readonly string[]) {
  await executor.runStatement(
    'DELETE FROM exercise_summaries WHERE session_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(workoutIds)],
  )
}

export function listWorkoutSummaries(executor: SqlExecutor, workoutId: string) {
  return executor.listRows<ExerciseSummary & { exerciseId: string }>(
    `SELECT exercise_id AS exerciseId, ${SUMMARY_COLUMNS} FROM exercise_summaries WHERE session_id = ?`,
    [workoutId],
  )
}

/** Returns the sessions from `startAt` onwards, oldest first. */
export function listExerciseSummaries(executor: SqlExecutor, exerciseId: string, startAt: number) {
  return executor.listRows<ExerciseSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM exercise_summaries WHERE exercise_id = ? AND started_at >= ? ORDER BY started_at`,
    [exerciseId, startAt],
  )
}

export async function listExerciseSetCounts(executor: SqlExecutor, range: TimeRange): Promise<ExerciseSetCount[]> {
  const rows = await executor.listRows<SqlRow<ExerciseSetCount>>(
    `SELECT primary_muscles AS primaryMuscles, secondary_muscles AS secondaryMuscles, sum(set_count) AS setCount
     FROM workout_sessions
     CROSS JOIN exercise_summaries ON session_id = workout_sessions.id
     JOIN exercises ON exercises.id = exercise_id
     WHERE state = 'finished' AND workout_sessions.started_at >= ? AND workout_sessions.started_at < ?
     GROUP BY exercise_id`,
    [range.startAt, range.endAt],
  )
  return rows.map(row => ({
    setCount: row.setCount,
    primaryMuscles: JSON.parse(row.primaryMuscles),
    secondaryMuscles: JSON.parse(row.secondaryMuscles),
  }))
}

import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { TimeRange } from '@/domain/date'
import type { ExerciseSetCount } from '@/domain/gym/body-map'
import type { ExerciseSummary, RecordPoint } from '@/domain/gym/records'

const SUMMARY_COLUMNS = `
  session_id AS sessionId, started_at AS startedAt, set_count AS setCount, max_weight_kg AS maxWeight,
  best_set_kg AS bestSet, volume_kg AS bestSession, max_reps AS maxReps, max_duration_sec AS maxDuration,
  one_rep_max_kg AS oneRepMax, min_assistance_kg AS minAssistance`

// The Epley formula overestimates the one-rep max at higher rep counts.
const MAX_ESTIMATE_REPS = 12

/**
 * Warm-ups are excluded, assistance is not load, and a duration exercise has only its longest set.
 * Products are rounded, so that equal lifts entered in pounds tie despite the conversion.
 */
export async function insertSummaries(executor: SqlExecutor, workoutIds: readonly string[]) {
  await executor.runStatement(
    `INSERT INTO exercise_summaries (exercise_id, started_at, session_id, sort_index, set_count, max_weight_kg,
       best_set_kg, volume_kg, max_reps, max_duration_sec, best_set_reps, one_rep_max_kg, min_assistance_kg)
     SELECT exercise_id, started_at, session_id, min(sort_index), sum(is_working),
       max(load_kg) FILTER (WHERE is_working),
       round(max(load_kg * reps) FILTER (WHERE is_working), 6),
       round(sum(load_kg * reps) FILTER (WHERE is_working), 6),
       max(reps) FILTER (WHERE is_working AND NOT is_timed),
       max(duration_sec) FILTER (WHERE is_working AND is_timed),
       json_group_array(reps ORDER BY load_kg * reps DESC, reps) FILTER (WHERE is_working AND load_kg > 0) ->> 0,
       max(iif(reps = 1, load_kg, load_kg * (1 + reps / 30.0)))
         FILTER (WHERE is_working AND set_metric_kind = 'weight-reps' AND reps <= ${MAX_ESTIMATE_REPS}),
       min(weight_kg) FILTER (WHERE is_working AND set_metric_kind = 'assisted')
     FROM (
       SELECT exercise_id, started_at, session_id, workout_exercises.sort_index, set_metric_kind, weight_kg, reps, duration_sec,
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

/** The first session with the least assistance. */
export function findMinAssistance(executor: SqlExecutor, exerciseId: string) {
  return executor.findRow<RecordPoint>(
    `SELECT started_at AS startedAt, min_assistance_kg AS value FROM exercise_summaries
     WHERE exercise_id = ? AND min_assistance_kg IS NOT NULL ORDER BY round(min_assistance_kg, 2), started_at LIMIT 1`,
    [exerciseId],
  )
}

/** The working sets of each exercise within each of `ranges`. */
export async function listExerciseSetCounts(executor: SqlExecutor, ranges: readonly TimeRange[]): Promise<ExerciseSetCount[][]> {
  const rows = await executor.listRows<SqlRow<ExerciseSetCount> & { rangeIndex: number }>(
    `SELECT time_range.key AS rangeIndex, primary_muscles AS primaryMuscles, secondary_muscles AS secondaryMuscles,
       sum(set_count) AS setCount
     FROM json_each(?) AS time_range
     CROSS JOIN workout_sessions AS session ON state = 'finished'
       AND session.started_at >= time_range.value ->> 'startAt' AND session.started_at < time_range.value ->> 'endAt'
     CROSS JOIN exercise_summaries ON session_id = session.id
     JOIN exercises ON exercises.id = exercise_id
     GROUP BY rangeIndex, exercise_id`,
    [JSON.stringify(ranges)],
  )
  return ranges.map((_, rangeIndex) => rows.filter(row => row.rangeIndex === rangeIndex).map(row => ({
    setCount: row.setCount,
    primaryMuscles: JSON.parse(row.primaryMuscles),
    secondaryMuscles: JSON.parse(row.secondaryMuscles),
  })))
}

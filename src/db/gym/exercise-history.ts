import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { ExerciseSession } from '@/domain/gym/exercise-session'
import { PAGE_SIZE } from '@/config/limits'

/** The finished workouts with a done set of `exerciseId`, newest first. */
export async function listExerciseSessionPage(executor: SqlExecutor, exerciseId: string, lastSession: ExerciseSession | null) {
  const isSummarised = 'session_id = summary.session_id AND exercise_id = summary.exercise_id'
  const rows = await executor.listRows<SqlRow<ExerciseSession>>(
    `SELECT session_id AS id, name AS workoutName, summary.started_at AS startedAt, one_rep_max_kg AS oneRepMaxKg,
       (SELECT coalesce(group_concat(nullif(note, ''), char(10)), '') FROM workout_exercises WHERE ${isSummarised}) AS note,
       (
         SELECT json_group_array(json_object(
           'id', set_entries.id, 'setType', set_type, 'weightKg', weight_kg, 'reps', reps, 'durationSec', duration_sec,
           'rpe', rpe, 'doneAt', done_at
         ) ORDER BY workout_exercises.sort_index, set_entries.sort_index)
         FROM workout_exercises JOIN set_entries ON workout_exercise_id = workout_exercises.id
         WHERE ${isSummarised} AND done_at IS NOT NULL
       ) AS sets
     FROM exercise_summaries AS summary JOIN workout_sessions ON workout_sessions.id = session_id
     WHERE exercise_id = ? AND (summary.started_at, session_id) < (?, ?)
     ORDER BY summary.started_at DESC, session_id DESC LIMIT ?`,
    [exerciseId, lastSession?.startedAt ?? Number.MAX_SAFE_INTEGER, lastSession?.id ?? '', PAGE_SIZE],
  )
  return rows.map((row): ExerciseSession => ({ ...row, sets: JSON.parse(row.sets) }))
}

import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { TimeRange } from '@/domain/date'
import type { WorkoutOverview } from '@/domain/gym/workout'
import type { SqlValue } from '@/platform/sql-driver'
import { PAGE_SIZE } from '@/config/limits'

const NO_LIMIT = -1

async function listOverviews(executor: SqlExecutor, condition: string, params: SqlValue[], limit: number) {
  const rows = await executor.listRows<SqlRow<WorkoutOverview>>(
    `SELECT id, name, started_at AS startedAt, ended_at AS endedAt,
       (SELECT total(volume_kg) FROM exercise_summaries WHERE session_id = workout.id) AS volumeKg,
       (SELECT count(*) FROM personal_records WHERE session_id = workout.id AND kind <> 'volume') AS recordCount,
       (
         SELECT json_group_array(json_object('name', exercises.name, 'setCount', set_count) ORDER BY sort_index)
         FROM exercise_summaries JOIN exercises ON exercises.id = exercise_id WHERE session_id = workout.id
       ) AS exercises
     FROM workout_sessions AS workout
     WHERE state = 'finished' AND ${condition} ORDER BY started_at DESC, id DESC LIMIT ?`,
    [...params, limit],
  )
  return rows.map((row): WorkoutOverview => ({ ...row, exercises: JSON.parse(row.exercises) }))
}

/** Newest first. */
export function listWorkoutPage(executor: SqlExecutor, lastWorkout: WorkoutOverview | null) {
  return lastWorkout === null
    ? listOverviews(executor, 'TRUE', [], PAGE_SIZE)
    : listOverviews(executor, '(started_at, id) < (?, ?)', [lastWorkout.startedAt, lastWorkout.id], PAGE_SIZE)
}

export function listWorkoutsInRange(executor: SqlExecutor, { startAt, endAt }: TimeRange) {
  return listOverviews(executor, 'started_at >= ? AND started_at < ?', [startAt, endAt], NO_LIMIT)
}

export async function findWorkoutOverview(executor: SqlExecutor, workoutId: string): Promise<WorkoutOverview | null> {
  const [overview] = await listOverviews(executor, 'id = ?', [workoutId], 1)
  return overview ?? null
}

export async function findLastWorkout(executor: SqlExecutor): Promise<WorkoutOverview | null> {
  const [overview] = await listOverviews(executor, 'TRUE', [], 1)
  return overview ?? null
}

/** The totals of the workouts that started within each of `ranges`. */
export function listWorkoutTotals(executor: SqlExecutor, ranges: readonly TimeRange[]) {
  return executor.listRows<{ workoutCount: number, volumeKg: number }>(
    `SELECT count(workout.id) AS workoutCount,
       total((SELECT total(volume_kg) FROM exercise_summaries WHERE session_id = workout.id)) AS volumeKg
     FROM json_each(?) AS time_range
     LEFT JOIN workout_sessions AS workout ON state = 'finished'
       AND started_at >= time_range.value ->> 'startAt' AND started_at < time_range.value ->> 'endAt'
     GROUP BY time_range.key ORDER BY time_range.key`,
    [JSON.stringify(ranges)],
  )
}

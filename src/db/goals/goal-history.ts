import type { SqlExecutor } from '@/db/database'
import type { GoalSource, GoalValue } from '@/domain/goals/goal'
import { upsertRows } from '@/db/rows'

export type SummedSource = Exclude<GoalSource, 'weight'>

const SELECT_AMOUNTS_BY_SOURCE: Record<SummedSource, string> = {
  workouts: `SELECT started_at AS startedAt, 1 AS amount FROM workout_sessions WHERE state = 'finished'`,
  cardio: `SELECT started_at AS startedAt, segment.value ->> 'distanceM' AS amount
    FROM cardio_sessions, json_each(segments) AS segment WHERE ended_at IS NOT NULL`,
  study: `SELECT started_at AS startedAt, focus_ms AS amount FROM study_sessions WHERE state IN ('done', 'cancelled')`,
}

/** Oldest first. `amount` is 1 per workout, the metres of a cardio segment, or the focus milliseconds of a study session. */
export function listSourceAmounts(executor: SqlExecutor, source: SummedSource, startAt: number) {
  return executor.listRows<{ startedAt: number, amount: number }>(
    `${SELECT_AMOUNTS_BY_SOURCE[source]} AND started_at >= ? AND amount > 0 ORDER BY started_at`,
    [startAt],
  )
}

/** Oldest first. */
export function listGoalValues(executor: SqlExecutor, goalId: string) {
  return executor.listRows<GoalValue>('SELECT date, value FROM goal_values WHERE goal_id = ? ORDER BY date', [goalId])
}

export function upsertGoalValues(executor: SqlExecutor, goalId: string, values: readonly GoalValue[]) {
  return upsertRows(executor, 'goal_values', values.map(value => ({ ...value, goalId })))
}

import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { LocalDate } from '@/domain/date'
import type { Goal, GoalSource, GoalValue } from '@/domain/goals/goal'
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

export interface GoalSnapshots extends Pick<Goal, 'id' | 'title' | 'unit' | 'startValue' | 'target'> {
  /** The progress at the end of each requested date. */
  values: number[]
}

/** The goals without a source that the user updated between the first and the last of `dates`, which are ascending. */
export async function listManualGoalSnapshots(executor: SqlExecutor, dates: readonly LocalDate[]): Promise<GoalSnapshots[]> {
  const rows = await executor.listRows<SqlRow<GoalSnapshots>>(
    `SELECT id, title, unit, start_value AS startValue, target, (
       SELECT json_group_array(coalesce(
         (SELECT goal_values.value FROM goal_values WHERE goal_id = goals.id AND date <= entry.value ORDER BY date DESC LIMIT 1),
         initial_progress
       )) FROM json_each(?) AS entry
     ) AS "values"
     FROM goals WHERE source IS NULL AND EXISTS (SELECT 1 FROM goal_values WHERE goal_id = goals.id AND date BETWEEN ? AND ?)`,
    [JSON.stringify(dates), dates[0]!, dates.at(-1)!],
  )
  return rows.map(row => ({ ...row, values: JSON.parse(row.values) }))
}

export function upsertGoalValues(executor: SqlExecutor, goalId: string, values: readonly GoalValue[]) {
  return upsertRows(executor, 'goal_values', values.map(value => ({ ...value, goalId })))
}

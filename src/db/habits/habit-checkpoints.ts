import type { SqlExecutor } from '@/db/database'
import type { Weekday } from '@/domain/date'
import type { HabitCheckpoint, HabitStatus } from '@/domain/habits/habit'
import { upsertRows } from '@/db/rows'

/** By habit ID. Triggers delete a checkpoint when a rule, log, skip or pause that it covers changes. */
export async function listHabitCheckpoints(executor: SqlExecutor, weekStartsOn: Weekday) {
  const rows = await executor.listRows<HabitCheckpoint & { habitId: string }>(
    `SELECT habit_id AS habitId, date, streak, streak_period AS streakPeriod, best_streak AS bestStreak,
       best_streak_period AS bestStreakPeriod, met_count AS metCount, scheduled_count AS scheduledCount, total_count AS totalCount
     FROM habit_checkpoints WHERE week_starts_on = ?`,
    [weekStartsOn],
  )
  return new Map<string, HabitCheckpoint>(rows.map(({ habitId, ...checkpoint }) => [habitId, checkpoint]))
}

export function upsertHabitCheckpoints(
  executor: SqlExecutor,
  statuses: readonly Pick<HabitStatus, 'id' | 'checkpoint'>[],
  weekStartsOn: Weekday,
) {
  const rows = statuses.map(({ id, checkpoint }) => ({ ...checkpoint, habitId: id, weekStartsOn }))
  return upsertRows(executor, 'habit_checkpoints', rows)
}

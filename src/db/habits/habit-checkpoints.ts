import type { SqlExecutor } from '@/db/database'
import type { Weekday } from '@/domain/date'
import type { Habit, HabitCheckpoint, HabitDay } from '@/domain/habits/habit'
import { upsertRows } from '@/db/rows'

const SELECT_LINKED_COUNT = `
  SELECT count(*) AS linkedCount FROM habit_logs WHERE coalesce(workout_id, study_session_id) IS NOT NULL`

/** Identifies everything besides the logs that a checkpoint depends on. */
function getRuleKey({ period, targetCount, weekdays, startDate }: Habit, weekStartsOn: Weekday): string {
  return JSON.stringify([period, targetCount, weekdays, startDate, period === 'weekly' && weekStartsOn])
}

/** Returns null when there is none, when the rule has changed, or when a cascade has deleted a linked log of it. */
export function findHabitCheckpoint(executor: SqlExecutor, habit: Habit, weekStartsOn: Weekday) {
  return executor.findRow<HabitCheckpoint>(
    `SELECT date, streak, best_streak AS bestStreak, met_count AS metCount, scheduled_count AS scheduledCount,
       total_count AS totalCount
     FROM habit_checkpoints AS checkpoint
     WHERE habit_id = ? AND rule_key = ?
       AND linked_count = (${SELECT_LINKED_COUNT} AND habit_id = checkpoint.habit_id AND date < checkpoint.date)`,
    [habit.id, getRuleKey(habit, weekStartsOn)],
  )
}

export async function upsertHabitCheckpoint(
  transaction: SqlExecutor,
  habit: Habit,
  weekStartsOn: Weekday,
  checkpoint: HabitCheckpoint,
) {
  const { linkedCount } = await transaction.getRow<{ linkedCount: number }>(
    `${SELECT_LINKED_COUNT} AND habit_id = ? AND date < ?`,
    [habit.id, checkpoint.date],
  )
  const ruleKey = getRuleKey(habit, weekStartsOn)
  await upsertRows(transaction, 'habit_checkpoints', [{ ...checkpoint, habitId: habit.id, ruleKey, linkedCount }])
}

/** Call in the transaction that changes the logs of `date`. */
export async function deleteOutdatedCheckpoint(transaction: SqlExecutor, { habitId, date }: HabitDay) {
  await transaction.runStatement('DELETE FROM habit_checkpoints WHERE habit_id = ? AND date > ?', [habitId, date])
}

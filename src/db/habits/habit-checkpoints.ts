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

/** By habit ID. Leaves out a checkpoint whose rule has changed, or of which a cascade has deleted a linked log. */
export async function listHabitCheckpoints(executor: SqlExecutor, habits: readonly Habit[], weekStartsOn: Weekday) {
  const rows = await executor.listRows<HabitCheckpoint & { habitId: string }>(
    `SELECT habit_id AS habitId, date, streak, best_streak AS bestStreak, met_count AS metCount,
       scheduled_count AS scheduledCount, total_count AS totalCount
     FROM json_each(?) AS rule CROSS JOIN habit_checkpoints AS checkpoint ON habit_id = rule.key AND rule_key = rule.value
     WHERE linked_count = (${SELECT_LINKED_COUNT} AND habit_id = checkpoint.habit_id AND date < checkpoint.date)`,
    [JSON.stringify(Object.fromEntries(habits.map(habit => [habit.id, getRuleKey(habit, weekStartsOn)])))],
  )
  return new Map<string, HabitCheckpoint>(rows.map(({ habitId, ...checkpoint }) => [habitId, checkpoint]))
}

export async function upsertHabitCheckpoints(
  transaction: SqlExecutor,
  entries: readonly { habit: Habit, checkpoint: HabitCheckpoint }[],
  weekStartsOn: Weekday,
) {
  if (entries.length === 0)
    return
  await upsertRows(transaction, 'habit_checkpoints', entries.map(({ habit, checkpoint }) => (
    { ...checkpoint, habitId: habit.id, ruleKey: getRuleKey(habit, weekStartsOn), linkedCount: 0 }
  )))
  await transaction.runStatement(
    `UPDATE habit_checkpoints AS checkpoint
     SET linked_count = (${SELECT_LINKED_COUNT} AND habit_id = checkpoint.habit_id AND date < checkpoint.date)
     WHERE habit_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entries.map(({ habit }) => habit.id))],
  )
}

/** Call in the transaction that changes the logs of `date`. */
export async function deleteOutdatedCheckpoint(transaction: SqlExecutor, { habitId, date }: HabitDay) {
  await transaction.runStatement('DELETE FROM habit_checkpoints WHERE habit_id = ? AND date > ?', [habitId, date])
}

import type { SqlExecutor } from '@/db/database'
import type { DateRange } from '@/domain/date'
import type { HabitLog } from '@/domain/habits/habit'
import { insertRows } from '@/db/rows'

type HabitDay = Pick<HabitLog, 'habitId' | 'date'>

/** One log per date, newest first. */
export function listHabitLogs(executor: SqlExecutor, habitId: string, { startDate, endDate }: DateRange) {
  return executor.listRows<HabitLog>(
    `SELECT habit_id AS habitId, date, count(*) AS count FROM habit_logs
     WHERE habit_id = ? AND date BETWEEN ? AND ? GROUP BY date ORDER BY date DESC`,
    [habitId, startDate, endDate],
  )
}

/** Adds one to the day's count. */
export function insertHabitLog(executor: SqlExecutor, { habitId, date }: HabitDay) {
  return insertRows(executor, 'habit_logs', [{ habitId, date }])
}

/** Subtracts one from the day's count, taking a manual log before a linked one. */
export async function deleteHabitLog(executor: SqlExecutor, { habitId, date }: HabitDay) {
  await executor.runStatement(
    `DELETE FROM habit_logs WHERE rowid = (
       SELECT rowid FROM habit_logs WHERE habit_id = ? AND date = ?
       ORDER BY coalesce(workout_id, study_session_id) NULLS FIRST LIMIT 1
     )`,
    [habitId, date],
  )
}

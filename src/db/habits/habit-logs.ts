import type { SqlExecutor } from '@/db/database'
import type { DateRange, LocalDate } from '@/domain/date'
import type { HabitDay, HabitLog } from '@/domain/habits/habit'
import { insertRows } from '@/db/rows'
import { deleteOutdatedCheckpoint } from './habit-checkpoints'

/** One log per date, newest first. */
export function listHabitLogs(executor: SqlExecutor, habitId: string, { startDate, endDate }: DateRange) {
  return executor.listRows<HabitLog>(
    `SELECT habit_id AS habitId, date, count(*) AS count FROM habit_logs
     WHERE habit_id = ? AND date BETWEEN ? AND ? GROUP BY date ORDER BY date DESC`,
    [habitId, startDate, endDate],
  )
}

/** One log per habit and date, newest first, from each habit's own start date up to `endDate`. */
export function listHabitLogsSince(executor: SqlExecutor, startDateByHabitId: Record<string, LocalDate>, endDate: LocalDate) {
  return executor.listRows<HabitLog>(
    `SELECT habit_id AS habitId, date, count(*) AS count
     FROM json_each(?) AS start CROSS JOIN habit_logs ON habit_id = start.key AND date BETWEEN start.value AND ?
     GROUP BY date, habit_id ORDER BY date DESC, habit_id DESC`,
    [JSON.stringify(startDateByHabitId), endDate],
  )
}

/** Adds one to the day's count. */
export async function insertHabitLog(transaction: SqlExecutor, { habitId, date }: HabitDay) {
  await deleteOutdatedCheckpoint(transaction, { habitId, date })
  await insertRows(transaction, 'habit_logs', [{ habitId, date }])
}

/** Subtracts one from the day's count, taking a manual log before a linked one. */
export async function deleteHabitLog(transaction: SqlExecutor, { habitId, date }: HabitDay) {
  await deleteOutdatedCheckpoint(transaction, { habitId, date })
  await transaction.runStatement(
    `DELETE FROM habit_logs WHERE rowid = (
       SELECT rowid FROM habit_logs WHERE habit_id = ? AND date = ?
       ORDER BY coalesce(workout_id, study_session_id) NULLS FIRST LIMIT 1
     )`,
    [habitId, date],
  )
}

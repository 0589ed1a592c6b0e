import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { DateRange, LocalDate } from '@/domain/date'
import type { HabitRecords } from '@/domain/habits/habit'

/**
 * The records of each habit in `starts`, in that order: its logs from its own `startDate` to `endDate`, and its skips and
 * the pauses from `startDate` onwards. They are read as one JSON row per habit, which is faster than a row per log.
 */
export async function listHabitRecords(
  executor: SqlExecutor,
  starts: readonly { habitId: string, startDate: LocalDate }[],
  endDate: LocalDate,
): Promise<HabitRecords[]> {
  const rows = await executor.listRows<SqlRow<HabitRecords>>(
    `SELECT (
       SELECT json_group_array(json_object('date', date, 'count', count))
       FROM (
         SELECT date, round(sum(amount), 6) AS count FROM habit_logs
         WHERE habit_id = start.key AND date BETWEEN start.value AND ? GROUP BY date ORDER BY date DESC
       )
     ) AS habitLogs, (
       SELECT json_group_array(json_object('reason', reason, 'startDate', start_date, 'endDate', end_date))
       FROM (
         SELECT reason, start_date, end_date FROM habit_skips WHERE habit_id = start.key AND end_date >= start.value
         UNION ALL SELECT 'pause', start_date, end_date FROM habit_pauses WHERE end_date >= start.value
       )
     ) AS skips
     FROM json_each(?) AS start ORDER BY start.id`,
    [endDate, JSON.stringify(Object.fromEntries(starts.map(start => [start.habitId, start.startDate])))],
  )
  return rows.map(row => ({ habitLogs: JSON.parse(row.habitLogs), skips: JSON.parse(row.skips) }))
}

export async function getHabitRecords(executor: SqlExecutor, habitId: string, { startDate, endDate }: DateRange) {
  const [records] = await listHabitRecords(executor, [{ habitId, startDate }], endDate)
  return records!
}

import type { SqlExecutor } from '@/db/database'
import type { DateRange } from '@/domain/date'
import type { HabitDay, HabitLog } from '@/domain/habits/habit'
import { sumBy } from 'es-toolkit/math/sumBy'
import { insertRows } from '@/db/rows'
import { roundAmount } from '@/domain/habits/habit'
import { getHabitRecords } from './habit-records'

/** One log per date, newest first. */
export async function listHabitLogs(executor: SqlExecutor, habitId: string, dateRange: DateRange): Promise<HabitLog[]> {
  const { habitLogs } = await getHabitRecords(executor, habitId, dateRange)
  return habitLogs.map(log => ({ habitId, ...log }))
}

/** Adds each `count`, which must be positive, to its day. */
export function insertHabitLogs(executor: SqlExecutor, habitLogs: readonly HabitLog[]) {
  return insertRows(executor, 'habit_logs', habitLogs.map(({ habitId, date, count }) => ({ habitId, date, amount: count })))
}

/** Sets the day's count to the result of `computeCount`. A reduction takes manual logs before linked ones. */
export async function updateHabitCount(
  transaction: SqlExecutor,
  { habitId, date }: HabitDay,
  computeCount: (storedCount: number) => number,
) {
  const rows = await transaction.listRows<{ rowId: number, amount: number }>(
    `SELECT rowid AS rowId, amount FROM habit_logs WHERE habit_id = ? AND date = ?
     ORDER BY coalesce(workout_id, cardio_session_id, study_session_id) NULLS LAST, rowid`,
    [habitId, date],
  )
  let remainingCount = roundAmount(computeCount(sumBy(rows, row => row.amount)))
  const excessRowIds: number[] = []
  for (const { rowId, amount } of rows) {
    if (amount <= remainingCount)
      remainingCount = roundAmount(remainingCount - amount)
    else
      excessRowIds.push(rowId)
  }
  if (excessRowIds.length > 0) {
    await transaction.runStatement(
      'DELETE FROM habit_logs WHERE rowid IN (SELECT value FROM json_each(?))',
      [JSON.stringify(excessRowIds)],
    )
  }
  if (remainingCount > 0)
    await insertHabitLogs(transaction, [{ habitId, date, count: remainingCount }])
}

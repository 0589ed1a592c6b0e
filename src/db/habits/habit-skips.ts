import type { SqlExecutor } from '@/db/database'
import type { LocalDate } from '@/domain/date'
import type { HabitDay, HabitPause } from '@/domain/habits/habit'
import { deleteRow, insertRows, upsertRows } from '@/db/rows'
import { addDaysToDate } from '@/domain/date'
import { MAX_DATE } from '@/domain/recurrence'

export function insertHabitSkips(executor: SqlExecutor, habitDays: readonly HabitDay[]) {
  const rows = habitDays.map(({ habitId, date }) => ({ habitId, reason: 'skip', startDate: date, endDate: date }))
  return insertRows(executor, 'habit_skips', rows)
}

export async function deleteHabitSkip(executor: SqlExecutor, { habitId, date }: HabitDay) {
  await executor.runStatement(`DELETE FROM habit_skips WHERE habit_id = ? AND end_date = ? AND reason = 'skip'`, [habitId, date])
}

/** Archives or restores a habit from `date` onwards. The dates in between are skipped. */
export async function updateHabitArchived(transaction: SqlExecutor, change: HabitDay & { isArchived: boolean }) {
  const { habitId, date, isArchived } = change
  const changedRowCount = await transaction.runStatement(
    'UPDATE habits SET is_archived = NOT is_archived WHERE id = ? AND is_archived <> ?',
    [habitId, Number(isArchived)],
  )
  if (changedRowCount === 0)
    return
  if (isArchived)
    return insertRows(transaction, 'habit_skips', [{ habitId, reason: 'archive', startDate: date, endDate: MAX_DATE }])
  await transaction.runStatement(
    'DELETE FROM habit_skips WHERE habit_id = ? AND end_date = ? AND start_date >= ?',
    [habitId, MAX_DATE, date],
  )
  await transaction.runStatement(
    'UPDATE habit_skips SET end_date = ? WHERE habit_id = ? AND end_date = ?',
    [addDaysToDate(date, -1), habitId, MAX_DATE],
  )
}

/** Newest first. */
export function listHabitPauses(executor: SqlExecutor) {
  return executor.listRows<HabitPause>(
    'SELECT id, start_date AS startDate, end_date AS endDate FROM habit_pauses ORDER BY end_date DESC',
  )
}

export function upsertHabitPause(executor: SqlExecutor, pause: HabitPause) {
  return upsertRows(executor, 'habit_pauses', [pause])
}

export function deleteHabitPause(executor: SqlExecutor, pauseId: string) {
  return deleteRow(executor, 'habit_pauses', pauseId)
}

/** Ends the pauses that include `resumeDate` on the day before it. */
export async function updateHabitPauseEnds(transaction: SqlExecutor, resumeDate: LocalDate) {
  await transaction.runStatement('DELETE FROM habit_pauses WHERE start_date = ?', [resumeDate])
  await transaction.runStatement(
    'UPDATE habit_pauses SET end_date = ? WHERE ? BETWEEN start_date AND end_date',
    [addDaysToDate(resumeDate, -1), resumeDate],
  )
}

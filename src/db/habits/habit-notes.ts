import type { SqlExecutor } from '@/db/database'
import type { DateRange } from '@/domain/date'
import type { HabitDay, HabitNote } from '@/domain/habits/habit'
import { upsertRows } from '@/db/rows'

/** Newest first. */
export function listHabitNotes(executor: SqlExecutor, habitId: string, { startDate, endDate }: DateRange) {
  return executor.listRows<HabitNote>(
    'SELECT habit_id AS habitId, date, text FROM habit_notes WHERE habit_id = ? AND date BETWEEN ? AND ? ORDER BY date DESC',
    [habitId, startDate, endDate],
  )
}

export function upsertHabitNotes(executor: SqlExecutor, notes: readonly HabitNote[]) {
  return upsertRows(executor, 'habit_notes', notes)
}

export async function deleteHabitNote(executor: SqlExecutor, { habitId, date }: HabitDay) {
  await executor.runStatement('DELETE FROM habit_notes WHERE habit_id = ? AND date = ?', [habitId, date])
}

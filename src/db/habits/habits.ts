import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { StoredHabit } from '@/domain/habits/habit'
import { omit } from 'es-toolkit/object/omit'
import { deleteRow, updateSortOrder, upsertRows } from '@/db/rows'
import { normalizeText } from '@/domain/text'

const SELECT_HABITS = `
  SELECT id, name, kind, period, target_count AS targetCount, weekdays, past_rules AS pastRules, unit, step,
    start_date AS startDate, color, icon, reminder_minutes AS reminderMinutes, linked_activity AS linkedActivity,
    is_archived AS isArchived, (SELECT min(date) FROM habit_logs WHERE habit_id = habits.id) AS firstLogDate,
    iif(kind = 'anti', (SELECT max(date) FROM habit_logs WHERE habit_id = habits.id), NULL) AS lastRelapseDate
  FROM habits`

function parseHabitRow(row: SqlRow<StoredHabit>): StoredHabit {
  return {
    ...row,
    weekdays: row.weekdays === null ? null : JSON.parse(row.weekdays),
    pastRules: JSON.parse(row.pastRules),
    reminderMinutes: JSON.parse(row.reminderMinutes),
    isArchived: row.isArchived === 1,
  }
}

/** In the user's order; habits added since the last reordering come last. */
export async function listHabits(executor: SqlExecutor, { isArchived }: { isArchived: boolean }): Promise<StoredHabit[]> {
  const rows = await executor.listRows<SqlRow<StoredHabit>>(
    `${SELECT_HABITS} WHERE is_archived = ? ORDER BY sort_index NULLS LAST, rowid`,
    [Number(isArchived)],
  )
  return rows.map(parseHabitRow)
}

export async function findHabit(executor: SqlExecutor, habitId: string): Promise<StoredHabit | null> {
  const row = await executor.findRow<SqlRow<StoredHabit>>(`${SELECT_HABITS} WHERE id = ?`, [habitId])
  return row && parseHabitRow(row)
}

/** `firstLogDate` and `lastRelapseDate` are derived from the logs. To archive or restore, call `updateHabitArchived`. */
export function upsertHabits(executor: SqlExecutor, habits: readonly StoredHabit[]) {
  return upsertRows(executor, 'habits', habits.map(habit => ({
    ...omit(habit, ['firstLogDate', 'lastRelapseDate']),
    weekdays: habit.weekdays && JSON.stringify(habit.weekdays),
    pastRules: JSON.stringify(habit.pastRules),
    reminderMinutes: JSON.stringify(habit.reminderMinutes),
    searchText: normalizeText(habit.name),
  })))
}

export function updateHabitOrder(executor: SqlExecutor, habitIds: string[]) {
  return updateSortOrder(executor, 'habits', habitIds)
}

export function deleteHabit(executor: SqlExecutor, habitId: string) {
  return deleteRow(executor, 'habits', habitId)
}

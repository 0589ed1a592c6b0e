import type { TestContext } from './test-context'
import type { LocalDate } from '@/domain/date'
import type { StoredHabit } from '@/domain/habits/habit'
import { insertHabitLogs } from '@/db/habits/habit-logs'
import { upsertHabits } from '@/db/habits/habits'
import { createDefaultHabit } from '@/domain/habits/habit-form'

/** Stores a habit, by default the daily "Read" since 1 December 2026, with one log per item of `logDates`. */
export async function seedHabit(context: TestContext, overrides: Partial<StoredHabit> = {}, logDates: LocalDate[] = []) {
  const habit = { ...createDefaultHabit(context.generateId(), '2026-12-01'), name: 'Read', ...overrides }
  await upsertHabits(context.database, [habit])
  await insertHabitLogs(context.database, logDates.map(date => ({ habitId: habit.id, date, count: habit.step })))
  return habit.id
}

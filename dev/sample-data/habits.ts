import type { StoredHabit } from '@/domain/habits/habit'
import type { ServiceContext } from '@/services/dependencies'
import { range } from 'es-toolkit'
import { upsertHabit } from '@/db/habits/habits'
import { insertRows } from '@/db/rows'
import { addDaysToDate, getTrailingRange, listDates } from '@/domain/date'
import { createDefaultHabit } from '@/domain/habits/habit-form'
import { getTodayDate } from '@/services/calendar'
import { createRandom } from './random'

const HISTORY_DAY_COUNT = 120

/** `logPercent` is the chance of each possible log. */
const SAMPLE_HABITS: (Partial<StoredHabit> & { logPercent: number })[] = [
  { name: 'Read 10 pages', color: 'purple', reminderMinute: 21 * 60, logPercent: 90 },
  { name: 'Drink water', color: 'teal', targetCount: 4, logPercent: 93 },
  { name: 'Train', color: 'orange', period: 'weekly', targetCount: 3, linkedActivity: 'workout', logPercent: 50 },
  { name: 'Late-night snacks', color: 'green', kind: 'anti', logPercent: 5 },
]

export async function loadHabitsSamples(context: ServiceContext) {
  const random = createRandom(1)
  const historyRange = getTrailingRange(addDaysToDate(getTodayDate(context), -1), HISTORY_DAY_COUNT)
  for (const { logPercent, ...overrides } of SAMPLE_HABITS) {
    const habit = { ...createDefaultHabit(context.generateId(), historyRange.startDate), ...overrides }
    const logs = listDates(historyRange)
      .flatMap(date => range(habit.period === 'daily' ? habit.targetCount : 1).map(() => ({ habitId: habit.id, date })))
      .filter(() => random.getInteger(1, 100) <= logPercent)
    await upsertHabit(context.database, habit)
    await insertRows(context.database, 'habit_logs', logs)
  }
}

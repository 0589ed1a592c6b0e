import type { StoredHabit } from '@/domain/habits/habit'
import type { ServiceContext } from '@/services/dependencies'
import { difference } from 'es-toolkit/array/difference'
import { range } from 'es-toolkit/math/range'
import { insertHabitLogs } from '@/db/habits/habit-logs'
import { upsertHabitNotes } from '@/db/habits/habit-notes'
import { insertHabitSkips, upsertHabitPause } from '@/db/habits/habit-skips'
import { upsertHabits } from '@/db/habits/habits'
import { addDaysToDate, getTrailingRange, listDates } from '@/domain/date'
import { createDefaultHabit } from '@/domain/habits/habit-form'
import { getTodayDate } from '@/services/calendar'
import { createRandom } from './random'

const HISTORY_DAY_COUNT = 120

/** `logPercent` is the probability of each possible log, in percent. */
const SAMPLE_HABITS: (Partial<StoredHabit> & { logPercent: number })[] = [
  { name: 'Read 10 pages', color: 'purple', icon: 'book', reminderMinutes: [21 * 60], logPercent: 90 },
  {
    name: 'Drink water',
    color: 'teal',
    icon: 'water',
    targetCount: 2,
    unit: 'l',
    step: 0.5,
    reminderMinutes: [9, 11, 13, 15, 17].map(hour => hour * 60),
    logPercent: 93,
  },
  { name: 'Train', icon: 'barbell', period: 'weekly', targetCount: 3, linkedActivity: 'workout', logPercent: 50 },
  { name: 'Run or ride', color: 'orange', period: 'monthly', targetCount: 10, linkedActivity: 'cardio', logPercent: 45 },
  { name: 'Late-night snacks', color: 'green', kind: 'anti', logPercent: 5 },
]

export async function loadHabitsSamples(context: ServiceContext) {
  const random = createRandom(1)
  const historyRange = getTrailingRange(addDaysToDate(getTodayDate(context), -1), HISTORY_DAY_COUNT)
  const skippedDate = addDaysToDate(historyRange.endDate, -3)
  const pauseRange = getTrailingRange(addDaysToDate(historyRange.endDate, -18), 4)
  const logDates = difference(listDates(historyRange), [skippedDate, ...listDates(pauseRange)])
  for (const { logPercent, ...overrides } of SAMPLE_HABITS) {
    const habit = { ...createDefaultHabit(context.generateId(), historyRange.startDate), ...overrides }
    const stepCount = habit.period === 'daily' ? habit.targetCount / habit.step : 1
    const logs = logDates
      .flatMap(date => range(stepCount).map(() => ({ habitId: habit.id, date, count: habit.step })))
      .filter(() => random.getInteger(1, 100) <= logPercent)
    await upsertHabits(context.database, [habit])
    await insertHabitLogs(context.database, logs)
    if (habit.kind === 'habit') {
      await insertHabitSkips(context.database, [{ habitId: habit.id, date: skippedDate }])
      await upsertHabitNotes(context.database, [{ habitId: habit.id, date: skippedDate, text: 'In bed with a cold.' }])
    }
  }
  await upsertHabitPause(context.database, { id: context.generateId(), ...pauseRange })
}

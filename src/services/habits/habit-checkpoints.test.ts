import type { TestContext } from '@test/support/test-context'
import type { HabitRule, StoredHabit } from '@/domain/habits/habit'
import { seedHabit } from '@test/support/habits'
import { createTestContext } from '@test/support/test-context'
import { millisecondsInDay } from 'date-fns/constants'
import fc from 'fast-check'
import { updateHabitCount } from '@/db/habits/habit-logs'
import { getHabitRecords } from '@/db/habits/habit-records'
import { deleteHabitPause, deleteHabitSkip, insertHabitSkips, updateHabitArchived, upsertHabitPause } from '@/db/habits/habit-skips'
import { findHabit, upsertHabits } from '@/db/habits/habits'
import { addDaysToDate, getTrailingRange, listDates } from '@/domain/date'
import { applyHabitEdit } from '@/domain/habits/habit-edit'
import { computeHabitStatistics } from '@/domain/habits/streak'
import { getTodayDate } from '@/services/calendar'
import { findHabitStatus, getHabitCalendar } from './habit-status'

const RULES: HabitRule[] = [
  { period: 'daily', targetCount: 1, weekdays: null },
  { period: 'daily', targetCount: 1.5, weekdays: null },
  { period: 'daily', targetCount: 1, weekdays: [1, 4] },
  { period: 'weekly', targetCount: 1, weekdays: null },
  { period: 'weekly', targetCount: 7, weekdays: null },
  { period: 'monthly', targetCount: 3, weekdays: null },
]

interface OperationInput {
  context: TestContext
  habit: StoredHabit
  date: string
  rule: HabitRule
}

const OPERATIONS = {
  addLog: ({ context, habit, date }) => updateHabitCount(context.database, { habitId: habit.id, date }, count => count + 1.5),
  reduceLog: ({ context, habit, date }) => updateHabitCount(context.database, { habitId: habit.id, date }, count => count - 1),
  addSkip: ({ context, habit, date }) => insertHabitSkips(context.database, [{ habitId: habit.id, date }]),
  deleteSkip: ({ context, habit, date }) => deleteHabitSkip(context.database, { habitId: habit.id, date }),
  savePause: ({ context, date }) => upsertHabitPause(context.database, { id: 'pause', ...getTrailingRange(date, 9) }),
  deletePause: ({ context }) => deleteHabitPause(context.database, 'pause'),
  toggleArchived: ({ context, habit }) =>
    updateHabitArchived(context.database, { habitId: habit.id, date: getTodayDate(context), isArchived: !habit.isArchived }),
  changeRule: ({ context, habit, rule }) =>
    upsertHabits(context.database, [applyHabitEdit(habit, habit.kind === 'anti' ? {} : rule, getTodayDate(context))]),
  changeStartDate: ({ context, habit, date }) => upsertHabits(context.database, [{ ...habit, startDate: date }]),
  toggleWeekStart: ({ context }) =>
    context.settingsStore.setState(settings => ({ weekStartsOn: settings.weekStartsOn === 0 ? 1 : 0 })),
  advanceOneDay: ({ context }) => context.clock.advanceBy(millisecondsInDay),
  advanceNineDays: ({ context }) => context.clock.advanceBy(9 * millisecondsInDay),
  rewindTwoDays: ({ context }) => context.clock.advanceBy(-2 * millisecondsInDay),
} satisfies Record<string, (input: OperationInput) => unknown>

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[]),
  daysAgo: fc.constantFrom(0, 1, 7, 8, 9, 17, 45),
  rule: fc.constantFrom(...RULES),
})

async function recomputeStatistics(context: TestContext, habitId: string) {
  const calendar = getHabitCalendar(context)
  const records = await getHabitRecords(context.database, habitId, { startDate: '2000-01-01', endDate: calendar.todayDate })
  return computeHabitStatistics({ habit: (await findHabit(context.database, habitId))!, ...records, ...calendar })
}

describe('stored streaks', () => {
  it.each([['habit', 60], ['anti', 10]] as const)('of kind %s equal a recomputation after any changes', async (kind, numRuns) => {
    await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 40 }), async (steps) => {
      const context = await createTestContext()
      const logDates = kind === 'anti' ? ['2026-12-10'] : listDates({ startDate: '2026-12-10', endDate: '2027-01-12' })
      const habitId = await seedHabit(context, { kind }, logDates)
      for (const { operationName, daysAgo, rule } of steps) {
        const habit = (await findHabit(context.database, habitId))!
        await OPERATIONS[operationName]({ context, habit, rule, date: addDaysToDate(getTodayDate(context), -daysAgo) })

        expect(await findHabitStatus(context, habitId)).toMatchObject(await recomputeStatistics(context, habitId))
      }
    }), { seed: 1, numRuns })
  }, 60_000)
})

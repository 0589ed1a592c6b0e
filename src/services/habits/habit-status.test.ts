import type { TestContext } from '@test/support/test-context'
import type { HabitLog, StoredHabit } from '@/domain/habits/habit'
import { seedHabit } from '@test/support/habits'
import { createTestContext } from '@test/support/test-context'
import { millisecondsInDay } from 'date-fns/constants'
import fc from 'fast-check'
import { deleteHabitLog, insertHabitLog } from '@/db/habits/habit-logs'
import { upsertHabit } from '@/db/habits/habits'
import { upsertStudyHabitLogs } from '@/db/habits/linked-logs'
import { deleteStudySession, insertStudySession } from '@/db/study/study-sessions'
import { listDates, toInstant } from '@/domain/date'
import { computeHabitStatistics } from '@/domain/habits/streak'
import { createStudySession, DEFAULT_STUDY_PLAN } from '@/domain/study/study-session'
import { getHabitCalendar, loadHabitStatuses } from './habit-status'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

describe('loadHabitStatuses', () => {
  it.each([['daily', 378], ['weekly', 55], ['monthly', 13]] as const)('reads a long %s streak', async (period, streak) => {
    await seedHabit(context, { period }, listDates({ startDate: '2026-01-01', endDate: '2027-01-13' }))
    expect(await loadHabitStatuses(context)).toMatchObject([{ streak }])
  })

  it('reads the whole of a month that the heat map covers in part', async () => {
    await seedHabit(context, { period: 'monthly', targetCount: 2 }, ['2026-12-01', '2026-12-31'])
    expect(await loadHabitStatuses(context)).toMatchObject([{ streak: 1 }])
  })

  it('leaves the logs before the heat map out of habitLogs', async () => {
    await seedHabit(context, {}, ['2026-06-01', '2027-01-12'])
    expect(await loadHabitStatuses(context)).toMatchObject([{ habitLogs: [{ date: '2027-01-12' }] }])
  })

  it('equals the statistics of the whole history while logs are added and the clock moves', async () => {
    const dateArbitrary = fc.constantFrom(...listDates({ startDate: '2026-11-01', endDate: '2027-01-13' }))
    const habitArbitrary = fc.constantFrom<Partial<StoredHabit>>(
      {},
      { weekdays: [1, 4] },
      { period: 'weekly', targetCount: 2 },
      { period: 'monthly', targetCount: 3 },
      { kind: 'anti' },
    )
    const stepsArbitrary = fc.array(fc.oneof(dateArbitrary, fc.integer({ min: -3, max: 9 })), { minLength: 20 })

    await fc.assert(fc.asyncProperty(habitArbitrary, dateArbitrary, stepsArbitrary, async (overrides, startDate, steps) => {
      const runContext = await createTestContext()
      const habitId = await seedHabit(runContext, { ...overrides, startDate })
      const habitLogs: HabitLog[] = []
      for (const step of steps) {
        if (typeof step === 'number') {
          runContext.clock.advanceBy(step * millisecondsInDay)
        }
        else {
          await insertHabitLog(runContext.database, { habitId, date: step })
          habitLogs.push({ habitId, date: step, count: 1 })
        }
        const [status] = await loadHabitStatuses(runContext)
        expect(status).toMatchObject(computeHabitStatistics({ habit: status!.habit, habitLogs, ...getHabitCalendar(runContext) }))
      }
    }), { seed: 1, numRuns: 30 })
  })
})

describe('a stored checkpoint', () => {
  const LOG_DATES = listDates({ startDate: '2026-11-02', endDate: '2027-01-13' })
  const session = createStudySession('session', DEFAULT_STUDY_PLAN, toInstant('2026-11-01'))
  let habit: StoredHabit
  beforeEach(async () => {
    await seedHabit(context, { startDate: '2026-10-01', linkedActivity: 'study' }, LOG_DATES)
    await insertStudySession(context.database, session)
    await upsertStudyHabitLogs(context.database, session)
    habit = (await loadHabitStatuses(context))[0]!.habit
  })

  it('stands in for the logs before it', async () => {
    await context.database.runStatement(`DELETE FROM habit_logs WHERE date = '2026-11-15'`)
    expect(await loadHabitStatuses(context)).toMatchObject([{ streak: 74 }])
  })

  it('is replaced when one of its logs is removed', async () => {
    await deleteHabitLog(context.database, { habitId: habit.id, date: '2026-11-30' })
    expect(await loadHabitStatuses(context)).toMatchObject([{ streak: 44 }])
  })

  it('is replaced when the source of a linked log is deleted', async () => {
    await deleteStudySession(context.database, session.id)
    expect(await loadHabitStatuses(context)).toMatchObject([{ streak: 73 }])
  })

  it('is replaced when the source of a linked log moves', async () => {
    await upsertStudyHabitLogs(context.database, { ...session, startedAt: toInstant('2026-10-05') })
    expect(await loadHabitStatuses(context)).toMatchObject([{ streak: 73 }])
  })

  it('is replaced when the clock moves back before it', async () => {
    context.clock.advanceBy(-60 * millisecondsInDay)
    expect(await loadHabitStatuses(context)).toMatchObject([{ streak: 14 }])
  })

  it('is replaced when targetCount changes', async () => {
    await upsertHabit(context.database, { ...habit, targetCount: 2 })
    expect(await loadHabitStatuses(context)).toMatchObject([{ bestStreak: 0 }])
  })

  it('is replaced when the week start changes', async () => {
    // A Sunday and a Monday.
    await seedHabit(context, { period: 'weekly', targetCount: 2 }, ['2026-11-01', '2026-11-02'])
    context.settingsStore.setState({ weekStartsOn: 0 })
    await loadHabitStatuses(context)
    context.settingsStore.setState({ weekStartsOn: 1 })
    expect((await loadHabitStatuses(context))[1]).toMatchObject({ bestStreak: 0 })
  })
})

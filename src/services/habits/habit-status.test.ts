import type { TestContext } from '@test/support/test-context'
import type { StoredHabit } from '@/domain/habits/habit'
import { seedHabit } from '@test/support/habits'
import { openReleaseFixture } from '@test/support/release-fixture'
import { createTestContext } from '@test/support/test-context'
import { millisecondsInDay } from 'date-fns/constants'
import { delay } from 'es-toolkit/promise/delay'
import { listHabitCheckpoints } from '@/db/habits/habit-checkpoints'
import { updateHabitCount } from '@/db/habits/habit-logs'
import { updateHabitArchived } from '@/db/habits/habit-skips'
import { upsertHabits } from '@/db/habits/habits'
import { upsertStudyHabitLogs } from '@/db/habits/linked-logs'
import { deleteStudySession, insertStudySession } from '@/db/study/study-sessions'
import { listDates, toInstant } from '@/domain/date'
import { createStudySession, DEFAULT_STUDY_PLAN } from '@/domain/study/study-session'
import { loadHabitStatuses } from './habit-status'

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

  it('meets a target of 1 with ten steps of 0.1', async () => {
    await seedHabit(context, { unit: 'l', step: 0.1 }, Array.from<string>({ length: 10 }).fill('2027-01-13'))
    expect(await loadHabitStatuses(context)).toMatchObject([{ todayCount: 1, isPeriodMet: true }])
  })

  it('does not count 40 archived days as missed', async () => {
    const habitId = await seedHabit(context, { startDate: '2027-01-09' }, ['2027-01-10', '2027-01-11', '2027-01-12'])
    await updateHabitArchived(context.database, { habitId, date: '2027-01-13', isArchived: true })
    context.clock.advanceBy(40 * millisecondsInDay)
    await updateHabitArchived(context.database, { habitId, date: '2027-02-22', isArchived: false })
    expect(await loadHabitStatuses(context)).toMatchObject([{ streak: 3, completionRate: 0.75, isScheduledToday: true }])
  })

  it('yields to a timer before a long history is fully evaluated', async () => {
    const habitId = await seedHabit(context, { startDate: '2007-01-01' })
    const checkpointsAtTimer = delay(0).then(() => listHabitCheckpoints(context.database, 1))
    await loadHabitStatuses(context)
    expect((await checkpointsAtTimer).get(habitId)).toMatchObject({ scheduledCount: 2000 })
  })

  it.each([['daily', 7318], ['monthly', 241]] as const)('joins a %s streak across batches', async (period, streak) => {
    await seedHabit(context, { period }, listDates({ startDate: '2007-01-01', endDate: '2027-01-13' }))
    expect(await loadHabitStatuses(context)).toMatchObject([{ streak, totalCount: 7318 }])
  })

  it('gives the habits of release 1.0.0 the figures that it computed', async () => {
    expect(await loadHabitStatuses(await openReleaseFixture('1.0.0'))).toMatchObject([
      { streak: 7, bestStreak: 22, totalCount: 97, completionRate: 97 / 120, habit: { reminderMinutes: [1260] } },
      { streak: 6, bestStreak: 12, totalCount: 444, completionRate: 88 / 120, habit: { reminderMinutes: [] } },
      { streak: 1, bestStreak: 6, totalCount: 57, completionRate: 13 / 17, bestStreakPeriod: 'weekly' },
      { streak: 3, bestStreak: 30, totalCount: 7, completionRate: null },
    ])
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

  it('replaces the logs before it', async () => {
    await context.database.runStatement('UPDATE habit_checkpoints SET streak = streak + 100')
    expect(await loadHabitStatuses(context)).toMatchObject([{ streak: 174 }])
  })

  it('is replaced when one of its logs is removed', async () => {
    await updateHabitCount(context.database, { habitId: habit.id, date: '2026-11-30' }, () => 0)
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
    await upsertHabits(context.database, [{ ...habit, targetCount: 2 }])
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

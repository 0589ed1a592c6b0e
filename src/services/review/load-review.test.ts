import type { TestContext } from '@test/support/test-context'
import { seedAppGroup } from '@test/support/focus'
import { seedGoal } from '@test/support/goals'
import { seedFinishedWorkout } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { seedJournalEntry } from '@test/support/journal'
import { seedStudySession } from '@test/support/school'
import { createTestContext } from '@test/support/test-context'
import { upsertUsageDays } from '@/db/focus/usage-days'
import { updateHabitArchived } from '@/db/habits/habit-skips'
import { countDaysBetween, getTrailingRange, listDates } from '@/domain/date'
import { getReviewPeriod } from '@/domain/review/review-period'
import { addGoalProgress } from '@/services/goals/goal-progress'
import { getHabitCalendar } from '@/services/habits/habit-status'
import { loadMoodPatterns } from './load-patterns'
import { loadReview } from './load-review'

const TODAY_DATE = '2027-01-13'
const LAST_WEEK_DATE = '2027-01-06'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

function loadWeek(date = TODAY_DATE) {
  return loadReview(context, getReviewPeriod('week', date, getHabitCalendar(context)))
}

function seedBenchPress(daysAgo: number, weightKg = 60) {
  return seedFinishedWorkout(context, { daysAgo, sets: [{ weightKg, reps: 5 }] })
}

describe('habits', () => {
  it('does not count today as missed', async () => {
    await seedHabit(context, {}, ['2027-01-11'])

    expect((await loadWeek()).habitReview.current).toEqual({ metCount: 1, dueCount: 2 })
  })

  it('counts no day before the start of a habit', async () => {
    await seedHabit(context, { startDate: '2027-01-12' })

    expect((await loadWeek(LAST_WEEK_DATE)).habitReview.habits).toEqual([])
  })

  it('counts a monthly habit only in the week in which it reached its target', async () => {
    await seedHabit(context, { period: 'monthly', targetCount: 2 }, ['2027-01-02', '2027-01-05', '2027-01-12'])

    expect((await loadWeek()).habitReview).toMatchObject({ current: { dueCount: 0 }, previous: { metCount: 1 } })
  })

  it('counts a weekly habit as missed once its week has ended', async () => {
    await seedHabit(context, { period: 'weekly', targetCount: 3 }, ['2027-01-05'])

    expect((await loadWeek(LAST_WEEK_DATE)).habitReview.current).toEqual({ metCount: 0, dueCount: 1 })
  })

  it('counts an anti-habit only until it is archived', async () => {
    const habitId = await seedHabit(context, { kind: 'anti' }, ['2027-01-05'])
    await updateHabitArchived(context.database, { habitId, isArchived: true, date: '2027-01-09' })

    expect((await loadWeek()).habitReview).toMatchObject({ current: { dueCount: 0 }, previous: { metCount: 2, dueCount: 3 } })
  })
})

describe('records', () => {
  it('keeps a record in its week after a later workout exceeds it', async () => {
    await seedBenchPress(20, 80)
    await seedBenchPress(7, 85)
    await seedBenchPress(1, 90)

    expect((await loadWeek(LAST_WEEK_DATE)).records.current[0]).toMatchObject({ kind: 'maxWeight', value: 85 })
  })

  it('does not count a tie', async () => {
    await seedBenchPress(20, 80)
    await seedBenchPress(1, 80)

    expect((await loadWeek()).records.current).toEqual([])
  })
})

describe('goals', () => {
  it('does not count the progress that a goal started with', async () => {
    await addGoalProgress(context, { goalId: await seedGoal(context, { progress: 10 }), amount: 1 })

    expect((await loadWeek()).goals).toMatchObject([{ progress: 11, change: { current: 1, previous: 0 } }])
  })

  it('computes the change of a goal with a source from that source', async () => {
    await seedGoal(context, { source: 'workouts', sourceStartDate: '2026-12-01' })
    for (const daysAgo of [20, 8, 2, 1])
      await seedBenchPress(daysAgo)

    expect((await loadWeek()).goals).toMatchObject([{ progress: 4, change: { current: 2, previous: 1 } }])
  })
})

describe('loadMoodPatterns', () => {
  const dates = listDates(getTrailingRange('2027-01-12', 24))
  const goodDates = dates.filter((_date, dayIndex) => dayIndex % 2 === 0)

  async function seedStudyDays() {
    for (const date of goodDates)
      await seedStudySession(context, { date, durationMin: 30 })
  }

  async function seedWorkoutDays() {
    for (const date of goodDates)
      await seedBenchPress(countDaysBetween(date, TODAY_DATE))
  }

  async function seedLimitResults() {
    const groupId = await seedAppGroup(context)
    await upsertUsageDays(context.database, dates.map(date => (
      { groupId, date, opens: 1, minutes: 5, exemptMinutes: 0, result: goodDates.includes(date) ? 'passed' : 'failed' }
    )))
  }

  beforeEach(async () => {
    for (const date of dates)
      await seedJournalEntry(context, { date, mood: goodDates.includes(date) ? 5 : 2 })
  })

  it.each<[string, () => Promise<unknown>]>([
    ['workout', seedWorkoutDays],
    ['study', seedStudyDays],
    ['appLimit', seedLimitResults],
    ['habit', () => seedHabit(context, {}, goodDates)],
  ])('finds a pattern of the kind %s', async (kind, seedFactor) => {
    await seedFactor()

    expect(await loadMoodPatterns(context)).toMatchObject([{ kind, present: { averageMood: 5, dayCount: 12 } }])
  })

  it('leaves out study while Studies are hidden', async () => {
    await seedStudyDays()
    expect(await loadMoodPatterns(context)).toHaveLength(1)

    context.settingsStore.setState({ isStudiesHidden: true })

    expect(await loadMoodPatterns(context)).toEqual([])
  })
})

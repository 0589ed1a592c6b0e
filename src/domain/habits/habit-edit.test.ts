import type { HabitSkip, StoredHabit } from './habit'
import { listDates } from '@/domain/date'
import { applyHabitEdit } from './habit-edit'
import { createDefaultHabit } from './habit-form'
import { computeHabitStatistics } from './streak'

// A Wednesday.
const TODAY_DATE = '2027-01-20'
const DAILY_HABIT = createDefaultHabit('habit', '2027-01-04')
const WEEKLY_HABIT: StoredHabit = { ...DAILY_HABIT, period: 'weekly' }
const FIFTEEN_DATES = listDates({ startDate: '2027-01-05', endDate: '2027-01-19' })

function computeStatistics(habit: StoredHabit, logDates: string[], skips: HabitSkip[] = []) {
  const habitLogs = logDates.map(date => ({ date, count: 1 }))
  return computeHabitStatistics({ habit, habitLogs, skips, todayDate: TODAY_DATE, weekStartsOn: 1 })
}

describe('applyHabitEdit', () => {
  it.each<Partial<StoredHabit>>([
    { targetCount: 2 },
    { weekdays: [1] },
    { period: 'weekly', targetCount: 5 },
    { period: 'monthly', targetCount: 25 },
  ])('keeps the best streak and the completion rate after %j', (changes) => {
    expect(computeStatistics(applyHabitEdit(DAILY_HABIT, changes, TODAY_DATE), FIFTEEN_DATES))
      .toMatchObject({ bestStreak: 15, bestStreakPeriod: 'daily', completionRate: 15 / 16 })
  })

  it('does not turn missed days into met ones when the target is lowered', () => {
    const habit = applyHabitEdit({ ...DAILY_HABIT, targetCount: 2 }, { targetCount: 1 }, TODAY_DATE)
    expect(computeStatistics(habit, FIFTEEN_DATES).bestStreak).toBe(0)
  })

  it('converts a running streak of 15 days to 2 weeks', () => {
    const habit = applyHabitEdit(DAILY_HABIT, { period: 'weekly', targetCount: 5 }, TODAY_DATE)
    expect(computeStatistics(habit, FIFTEEN_DATES)).toMatchObject({ streak: 2, periodCount: 2 })
  })

  it('applies a new weekly target to the open week only', () => {
    const habit = applyHabitEdit(WEEKLY_HABIT, { targetCount: 2 }, TODAY_DATE)
    expect(computeStatistics(habit, ['2027-01-04', '2027-01-11', '2027-01-18'])).toMatchObject({ streak: 2, isPeriodMet: false })
  })

  it('does not miss a week that a new period ends early', () => {
    const habit = applyHabitEdit(WEEKLY_HABIT, { period: 'daily' }, TODAY_DATE)
    expect(computeStatistics(habit, ['2027-01-04', '2027-01-11']).completionRate).toBe(1)
  })

  it('records no past rule for a change that is reverted on the same day', () => {
    const editedHabit = applyHabitEdit(DAILY_HABIT, { period: 'weekly' }, TODAY_DATE)
    expect(applyHabitEdit(editedHabit, { period: 'daily' }, TODAY_DATE)).toEqual(DAILY_HABIT)
  })

  it('records no past rule on the first day', () => {
    expect(applyHabitEdit(DAILY_HABIT, { targetCount: 2 }, DAILY_HABIT.startDate).pastRules).toEqual([])
  })
})

describe('a skip', () => {
  const skips: HabitSkip[] = [{ reason: 'pause', startDate: '2027-01-16', endDate: '2027-01-18' }]

  it('neither adds to a streak nor breaks it', () => {
    expect(computeStatistics(DAILY_HABIT, ['2027-01-15', '2027-01-19'], skips).streak).toBe(2)
  })

  it('leaves out a week that it covers in part', () => {
    expect(computeStatistics(WEEKLY_HABIT, ['2027-01-04'], skips)).toMatchObject({ streak: 1, completionRate: 1 })
  })

  it('does not hide a week that was met', () => {
    expect(computeStatistics(WEEKLY_HABIT, ['2027-01-04', '2027-01-11'], skips).streak).toBe(2)
  })
})

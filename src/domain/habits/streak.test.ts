import type { Habit, HabitCalendar, HabitHistory } from './habit'
import { setTimeZone, TEST_TIME_ZONES } from '@test/support/time-zone'
import { listDates } from '@/domain/date'
import { createDefaultHabit } from './habit-form'
import { computeHabitStatistics, computeHabitStreak } from './streak'

function createHistory(overrides: Partial<Habit>, logDates: string[], calendar: Partial<HabitCalendar> = {}): HabitHistory {
  return {
    habit: { ...createDefaultHabit('habit', '2027-01-04'), ...overrides },
    habitLogs: logDates.map(date => ({ habitId: 'habit', date, count: 1 })),
    skips: [],
    // A Wednesday.
    todayDate: '2027-01-13',
    weekStartsOn: 1,
    ...calendar,
  }
}

describe('computeHabitStreak', () => {
  it('returns 0 when habitLogs is empty', () => {
    expect(computeHabitStreak(createHistory({}, []))).toBe(0)
  })

  it('keeps the streak while today is open', () => {
    expect(computeHabitStreak(createHistory({}, ['2027-01-11', '2027-01-12']))).toBe(2)
  })

  it('adds today once it is met', () => {
    expect(computeHabitStreak(createHistory({}, ['2027-01-12', '2027-01-13']))).toBe(2)
  })

  it('stops at a day below targetCount', () => {
    const logDates = ['2027-01-10', '2027-01-10', '2027-01-11', '2027-01-12', '2027-01-12']
    expect(computeHabitStreak(createHistory({ targetCount: 2 }, logDates))).toBe(1)
  })

  it('is not broken by an unscheduled weekday', () => {
    expect(computeHabitStreak(createHistory({ weekdays: [1, 5] }, ['2027-01-08', '2027-01-11']))).toBe(2)
  })

  it('does not add a log on an unscheduled weekday', () => {
    expect(computeHabitStreak(createHistory({ weekdays: [1] }, ['2027-01-11', '2027-01-12', '2027-01-13']))).toBe(1)
  })

  it('ignores a log after todayDate', () => {
    expect(computeHabitStreak(createHistory({ period: 'weekly' }, ['2027-01-14']))).toBe(0)
  })

  it.each([[0, 1], [1, 0]] as const)('groups Sunday and Monday by weekStartsOn %i', (weekStartsOn, expected) => {
    const history = createHistory({ period: 'weekly', targetCount: 2 }, ['2027-01-10', '2027-01-11'], { weekStartsOn })
    expect(computeHabitStreak(history)).toBe(expected)
  })

  it('treats a week across New Year as one period', () => {
    const logDates = ['2026-12-30', '2027-01-02', '2027-01-05', '2027-01-06']
    expect(computeHabitStreak(createHistory({ period: 'weekly', targetCount: 2 }, logDates))).toBe(2)
  })

  it('counts calendar months across New Year', () => {
    expect(computeHabitStreak(createHistory({ period: 'monthly' }, ['2026-11-01', '2026-12-31', '2027-01-01']))).toBe(3)
  })

  it.each([
    [['2028-02-28', '2028-02-29', '2028-03-01'], 3],
    [['2028-02-28', '2028-03-01'], 1],
  ])('requires 29 February in a leap year: %j gives %i', (logDates, expected) => {
    expect(computeHabitStreak(createHistory({}, logDates, { todayDate: '2028-03-01' }))).toBe(expected)
  })

  it.each(TEST_TIME_ZONES)('counts every day across both DST changes in %s', (timeZone) => {
    setTimeZone(timeZone)
    const logDates = listDates({ startDate: '2027-01-01', endDate: '2027-12-31' })
    expect(computeHabitStreak(createHistory({}, logDates, { todayDate: '2027-12-31' }))).toBe(365)
  })

  it('counts an anti-habit from startDate without a relapse', () => {
    expect(computeHabitStreak(createHistory({ kind: 'anti' }, []))).toBe(9)
  })

  it.each(TEST_TIME_ZONES)('counts calendar days since lastRelapseDate across DST in %s', (timeZone) => {
    setTimeZone(timeZone)
    const history = createHistory({ kind: 'anti', lastRelapseDate: '2027-03-10' }, [], { todayDate: '2027-04-10' })
    expect(computeHabitStreak(history)).toBe(31)
  })
})

describe('computeHabitStatistics', () => {
  it('finds the best streak before a gap', () => {
    const history = createHistory({}, ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-12'])
    expect(computeHabitStatistics(history).bestStreak).toBe(3)
  })

  it('leaves the open period and unscheduled weekdays out of completionRate', () => {
    const history = createHistory({ weekdays: [3, 5] }, ['2027-01-06'])
    expect(computeHabitStatistics(history).completionRate).toBe(0.5)
  })

  it('has no completionRate on the first day', () => {
    expect(computeHabitStatistics(createHistory({ startDate: '2027-01-13' }, [])).completionRate).toBeNull()
  })

  it('starts at a log that precedes startDate', () => {
    expect(computeHabitStatistics(createHistory({ startDate: '2027-01-13' }, ['2027-01-11'])).completionRate).toBe(0.5)
  })

  it('finds the longest run between the relapses of an anti-habit', () => {
    const history = createHistory({ kind: 'anti', lastRelapseDate: '2027-01-11' }, ['2027-01-11', '2027-01-05'])
    expect(computeHabitStatistics(history).bestStreak).toBe(6)
  })
})

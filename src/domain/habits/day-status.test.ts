import type { Habit } from './habit'
import { getHabitDayStatus } from './day-status'
import { createDefaultHabit } from './habit-form'

describe('getHabitDayStatus', () => {
  it.each<[Partial<Habit>, string, string]>([
    [{}, '2027-01-11', 'met'],
    [{ targetCount: 2 }, '2027-01-11', 'missed'],
    [{}, '2027-01-13', 'open'],
    [{}, '2027-01-09', 'skipped'],
    [{ weekdays: [1] }, '2027-01-13', 'skipped'],
    [{ period: 'weekly' }, '2027-01-12', 'skipped'],
    [{ kind: 'anti' }, '2027-01-11', 'missed'],
    [{ kind: 'anti' }, '2027-01-12', 'met'],
    [{ kind: 'anti', startDate: '2027-01-13', firstLogDate: '2027-01-11' }, '2027-01-12', 'met'],
  ])('with %j and one log on 11 January, maps %s to %s', (overrides, date, expectedStatus) => {
    const habit = { ...createDefaultHabit('habit', '2027-01-10'), ...overrides }
    const habitLogs = [{ habitId: habit.id, date: '2027-01-11', count: 1 }]
    expect(getHabitDayStatus({ habit, habitLogs, skips: [] }, date, '2027-01-13')).toBe(expectedStatus)
  })
})

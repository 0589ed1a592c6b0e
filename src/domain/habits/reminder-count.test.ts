import type { StoredHabit } from './habit'
import { toInstant } from '@/domain/date'
import { createDefaultHabit } from './habit-form'
import { computeReminderCount } from './reminder-count'

const WATER_HABIT = { ...createDefaultHabit('habit', '2027-01-04'), targetCount: 2, step: 0.25, reminderMinutes: [540, 720, 900] }

describe('computeReminderCount', () => {
  it.each<[Partial<StoredHabit>, number, number]>([
    [{}, 540, 0.75],
    [{}, 720, 1.5],
    [{}, 900, 2],
    [{ targetCount: 0.9, step: 0.1 }, 540, 0.3],
    [{ targetCount: 10, step: 3 }, 900, 10],
    [{ period: 'weekly' }, 900, 0.25],
    [{ reminderMinutes: [] }, 540, 2],
  ])('with %j, maps the reminder at minute %i to %d', (overrides, minuteOfDay, expectedCount) => {
    expect(computeReminderCount({ ...WATER_HABIT, ...overrides }, toInstant('2027-01-13', minuteOfDay))).toBe(expectedCount)
  })
})

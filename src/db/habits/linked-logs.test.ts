import type { TestContext } from '@test/support/test-context'
import type { StoredHabit } from '@/domain/habits/habit'
import { seedFinishedWorkout } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { createTestContext } from '@test/support/test-context'
import { toInstant } from '@/domain/date'
import { deleteWorkout } from '@/services/gym/delete-workout'
import { listHabitLogs } from './habit-logs'
import { upsertWorkoutHabitLogs } from './linked-logs'

let context: TestContext
let workoutId: string
beforeEach(async () => {
  context = await createTestContext()
  workoutId = await seedFinishedWorkout(context, { sets: [{ weightKg: 60, reps: 5 }] })
})

function logWorkout(date: string) {
  return upsertWorkoutHabitLogs(context.database, { id: workoutId, startedAt: toInstant(date, 600) })
}

function listLogs(habitId: string) {
  return listHabitLogs(context.database, habitId, { startDate: '2026-01-01', endDate: '2027-12-31' })
}

describe('upsertWorkoutHabitLogs', () => {
  it('moves the one log of a backdated workout', async () => {
    const habitId = await seedHabit(context, { linkedActivity: 'workout' })
    await logWorkout('2027-01-13')
    await logWorkout('2027-01-11')
    expect(await listLogs(habitId)).toEqual([{ habitId, date: '2027-01-11', count: 1 }])
  })

  it.each<[string, Partial<StoredHabit>]>([
    ['is linked to study', { linkedActivity: 'study' }],
    ['is archived', { linkedActivity: 'workout', isArchived: true }],
    ['started after the workout', { linkedActivity: 'workout', startDate: '2027-01-13' }],
  ])('skips a habit that %s', async (_description, overrides) => {
    const habitId = await seedHabit(context, overrides)
    await logWorkout('2027-01-12')
    expect(await listLogs(habitId)).toEqual([])
  })

  it('keeps only the manual log when the workout is deleted', async () => {
    const habitId = await seedHabit(context, { linkedActivity: 'workout' }, ['2027-01-13'])
    await logWorkout('2027-01-13')
    await deleteWorkout(context, { workoutId })
    expect(await listLogs(habitId)).toEqual([{ habitId, date: '2027-01-13', count: 1 }])
  })
})

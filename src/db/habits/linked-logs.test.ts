import type { TestContext } from '@test/support/test-context'
import type { StoredHabit } from '@/domain/habits/habit'
import { createRun } from '@test/support/cardio'
import { seedFinishedWorkout } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { createTestContext } from '@test/support/test-context'
import { toInstant } from '@/domain/date'
import { finishCardio, startCardio } from '@/services/cardio/active-cardio'
import { deleteCardio, saveCardio } from '@/services/cardio/cardio-history'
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

describe('a habit linked to cardio', () => {
  let habitId: string
  beforeEach(async () => {
    habitId = await seedHabit(context, { linkedActivity: 'cardio' })
  })

  it('is logged when a session finishes', async () => {
    await startCardio(context, { sessionId: 'run', type: createRun().segments[0]!.type })
    context.clock.advanceBy(600_000)
    await finishCardio(context, { sessionId: 'run' })
    expect(await listLogs(habitId)).toEqual([{ habitId, date: '2027-01-13', count: 1 }])
  })

  it('follows the date of an edited session', async () => {
    await saveCardio(context, createRun({ daysAgo: 1 }))
    await saveCardio(context, createRun({ daysAgo: 3 }))
    expect(await listLogs(habitId)).toEqual([{ habitId, date: '2027-01-10', count: 1 }])
  })

  it('loses the log of a deleted session', async () => {
    await saveCardio(context, createRun())
    expect(await listLogs(habitId)).toHaveLength(1)
    await deleteCardio(context, 'run')
    expect(await listLogs(habitId)).toEqual([])
  })
})

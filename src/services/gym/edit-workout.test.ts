import { seedFinishedWorkout } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { createTestContext } from '@test/support/test-context'
import { listHabitLogs } from '@/db/habits/habit-logs'
import { upsertWorkoutHabitLogs } from '@/db/habits/linked-logs'
import { toInstant } from '@/domain/date'
import { editWorkoutDetails } from './edit-workout'

describe('editWorkoutDetails', () => {
  it('moves the linked habit log to the new start date', async () => {
    const context = await createTestContext()
    const habitId = await seedHabit(context, { linkedActivity: 'workout' })
    const workoutId = await seedFinishedWorkout(context, { sets: [{ reps: 5 }], daysAgo: 2 })
    await upsertWorkoutHabitLogs(context.database, { id: workoutId, startedAt: toInstant('2027-01-11', 600) })

    await editWorkoutDetails(context, { workoutId, startedAt: toInstant('2027-01-10', 23 * 60) })

    expect(await listHabitLogs(context.database, habitId, { startDate: '2027-01-01', endDate: '2027-01-31' }))
      .toEqual([{ habitId, date: '2027-01-10', count: 1 }])
  })
})

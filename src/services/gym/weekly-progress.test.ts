import { seedFinishedWorkout } from '@test/support/gym'
import { createTestContext } from '@test/support/test-context'
import { loadWeeklyProgress } from './weekly-progress'

describe('loadWeeklyProgress', () => {
  it.each([
    [1, [[1, 300, 1], [1, 800, 2]]],
    [0, [[0, 0, 0], [2, 1100, 3]]],
  ] as const)('splits workouts, volume and chest sets at weekday %i', async (weekStartsOn, expectedTotals) => {
    const context = await createTestContext()
    await seedFinishedWorkout(context, { daysAgo: 3, sets: [{ weightKg: 60, reps: 5 }] })
    await seedFinishedWorkout(context, { daysAgo: 2, sets: [{ weightKg: 80, reps: 5 }, { weightKg: 80, reps: 5 }] })

    const weeks = await loadWeeklyProgress(context.database, '2027-01-13', weekStartsOn)

    expect(weeks.slice(-2).map(({ workoutCount, volumeKg, regionLoads }) => (
      [workoutCount, volumeKg, regionLoads.find(load => load.region === 'chest')?.setCount]
    ))).toEqual(expectedTotals)
  })
})

import type { TestContext } from '@test/support/test-context'
import { loadWorkout, seedFinishedWorkout, SQUAT_ID } from '@test/support/gym'
import { createTestContext } from '@test/support/test-context'
import { findWorkoutOverview } from '@/db/gym/history'
import { addSet, editSet } from './sets'
import { addExercises } from './workout-exercises'

describe('a finished workout', () => {
  let context: TestContext
  let workoutId: string
  beforeEach(async () => {
    context = await createTestContext()
    workoutId = await seedFinishedWorkout(context, { sets: [{ weightKg: 80, reps: 5 }] })
  })

  const getVolumeKg = async () => (await findWorkoutOverview(context.database, workoutId))?.volumeKg
  const getLastExercise = async () => (await loadWorkout(context, workoutId)).exercises.at(-1)!

  it('counts an added set', async () => {
    await addSet(context, { workoutId, workoutExerciseId: (await getLastExercise()).id })

    expect(await getVolumeKg()).toBe(800)
  })

  it('counts the prefilled sets of an added exercise', async () => {
    await seedFinishedWorkout(context, { exerciseId: SQUAT_ID, daysAgo: 9, sets: [{ weightKg: 100, reps: 3 }] })

    await addExercises(context, { workoutId, exerciseIds: [SQUAT_ID] })

    expect(await getVolumeKg()).toBe(700)
  })

  it('counts an empty set once it has reps', async () => {
    await addExercises(context, { workoutId, exerciseIds: [SQUAT_ID] })

    await editSet(context, { workoutId, setId: (await getLastExercise()).sets[0]!.id, changes: { weightKg: 100, reps: 2 } })

    expect(await getVolumeKg()).toBe(600)
  })
})

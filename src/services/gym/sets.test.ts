import type { TestContext } from '@test/support/test-context'
import { loadWorkout, seedActiveWorkout, seedFinishedWorkout, SQUAT_ID } from '@test/support/gym'
import { createTestContext } from '@test/support/test-context'
import { findWorkoutOverview } from '@/db/gym/history'
import { listSets } from '@/domain/gym/workout'
import { addSet, editSet } from './sets'
import { addExercises, revertProgression } from './workout-exercises'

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

describe('revertProgression', () => {
  it('recalculates the warm-up sets for the previous weight', async () => {
    const context = await createTestContext()
    await seedFinishedWorkout(context, { sets: [{ weightKg: 100, reps: 8 }] })
    const item = { setCount: 1, reps: 6, maxReps: 8, incrementKg: 10, warmUpCount: 2 }
    const { id: workoutId, exercises } = await seedActiveWorkout(context, [item])

    await revertProgression(context, { workoutId, workoutExerciseId: exercises[0]!.id })

    expect(listSets(await loadWorkout(context, workoutId)).map(set => set.weightKg)).toEqual([50, 70, 100])
  })
})

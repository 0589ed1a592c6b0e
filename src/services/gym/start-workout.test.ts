import type { TestContext } from '@test/support/test-context'
import { BENCH_PRESS_ID, loadWorkout, logRoutineWorkout, seedActiveWorkout, seedFinishedWorkout, seedRoutine, SQUAT_ID } from '@test/support/gym'
import { createTestContext, TEST_NOW } from '@test/support/test-context'
import { listSets } from '@/domain/gym/workout'
import { startPreparedWorkout, startWorkout } from './start-workout'
import { addExercises } from './workout-exercises'

describe('startPreparedWorkout', () => {
  it('copies targetReps from the routine items that still match', async () => {
    const context = await createTestContext()
    const routineId = await seedRoutine(context, [{ reps: 8 }, { exerciseId: 'plank' }])
    const exercises = [BENCH_PRESS_ID, SQUAT_ID].map(exerciseId => (
      { id: context.generateId(), exerciseId, restSec: 90, supersetId: null, sets: [] }
    ))

    await startPreparedWorkout(context, { id: 'workout', routineId, name: 'Push day', startedAt: TEST_NOW, exercises })

    expect((await loadWorkout(context, 'workout')).exercises).toMatchObject([{ targetReps: 8 }, { targetReps: null }])
  })
})

describe('prefilled sets', () => {
  let context: TestContext
  beforeEach(async () => {
    context = await createTestContext()
  })

  async function startRoutine(routineId: string) {
    const { exercises } = await loadWorkout(context, await startWorkout(context, { kind: 'routine', routineId }))
    return exercises.map(exercise => exercise.sets.map(set => [set.weightKg, set.reps]))
  }

  it('follow the routine item when another routine had the exercise since', async () => {
    const lightDayId = await seedRoutine(context, [{ setCount: 1 }])
    await logRoutineWorkout(context, lightDayId, [[[60, 10]]])
    await logRoutineWorkout(context, await seedRoutine(context, [{ setCount: 1 }]), [[[100, 3]]])

    expect(await startRoutine(lightDayId)).toEqual([[[60, 10]]])
  })

  it('follow each block of an exercise that a routine has twice', async () => {
    const routineId = await seedRoutine(context, [{ setCount: 1 }, { setCount: 2 }])
    await logRoutineWorkout(context, routineId, [[[100, 3]], [[60, 10], [60, 10]]])

    expect(await startRoutine(routineId)).toEqual([[[100, 3]], [[60, 10], [60, 10]]])
  })

  it('follow the earlier workout of a block that was skipped', async () => {
    const routineId = await seedRoutine(context, [{ setCount: 1 }, { setCount: 1 }])
    await logRoutineWorkout(context, routineId, [[[100, 3]], [[60, 10]]])
    await logRoutineWorkout(context, routineId, [[], [[65, 10]]])

    expect(await startRoutine(routineId)).toEqual([[[100, 3]], [[65, 10]]])
  })

  it('follow the same occurrence of the exercise in a routine without history', async () => {
    const items = [{ setCount: 1 }, { setCount: 1 }, { setCount: 1 }]
    await logRoutineWorkout(context, await seedRoutine(context, items), [[[100, 3]], [[60, 10]]])

    expect(await startRoutine(await seedRoutine(context, items))).toEqual([[[100, 3]], [[60, 10]], [[60, 10]]])
  })

  it.each<[string, (workoutId: string) => Promise<string>]>([
    ['a repeated workout', workoutId => startWorkout(context, { kind: 'repeat', workoutId })],
    ['a routine', async () => (await seedActiveWorkout(context, [{ exerciseId: 'plank', setCount: 1 }])).id],
    ['an added exercise', async () => {
      const workoutId = await startWorkout(context, { kind: 'empty' })
      await addExercises(context, { workoutId, exerciseIds: ['plank'] })
      return workoutId
    }],
  ])('of %s omit the reps of a timed exercise', async (_source, startNextWorkout) => {
    const previousId = await seedFinishedWorkout(context, { exerciseId: 'plank', sets: [{ reps: 1, durationSec: 60 }] })

    const workoutId = await startNextWorkout(previousId)

    expect(listSets(await loadWorkout(context, workoutId))).toMatchObject([{ reps: null, durationSec: 60 }])
  })
})

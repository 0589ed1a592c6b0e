import { BENCH_PRESS_ID, loadWorkout, seedRoutine, SQUAT_ID } from '@test/support/gym'
import { createTestContext, TEST_NOW } from '@test/support/test-context'
import { startPreparedWorkout } from './start-workout'

describe('startPreparedWorkout', () => {
  it('takes targetReps from the routine items that still match', async () => {
    const context = await createTestContext()
    const routineId = await seedRoutine(context, [{ reps: 8 }, { exerciseId: 'plank' }])
    const exercises = [BENCH_PRESS_ID, SQUAT_ID].map(exerciseId => (
      { id: context.generateId(), exerciseId, restSec: 90, supersetId: null, sets: [] }
    ))

    await startPreparedWorkout(context, { id: 'workout', routineId, name: 'Push day', startedAt: TEST_NOW, exercises })

    expect((await loadWorkout(context, 'workout')).exercises).toMatchObject([{ targetReps: 8 }, { targetReps: null }])
  })
})

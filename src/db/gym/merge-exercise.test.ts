import type { TestContext } from '@test/support/test-context'
import { BENCH_PRESS_ID, seedFinishedWorkout, seedRoutine } from '@test/support/gym'
import { createTestContext } from '@test/support/test-context'
import { CUSTOM_EXERCISE_DEFAULTS } from '@/domain/gym/exercise'
import { findExercise, upsertCustomExercises } from './exercises'
import { mergeExercise } from './merge-exercise'
import { listExerciseRecords } from './records'
import { listRoutines } from './routines'

describe('mergeExercise', () => {
  let context: TestContext
  beforeEach(async () => {
    context = await createTestContext()
    await upsertCustomExercises(context.database, [{ ...CUSTOM_EXERCISE_DEFAULTS, id: 'custom', name: 'Bench (old)' }])
    await seedFinishedWorkout(context, { exerciseId: 'custom', sets: [{ weightKg: 100, reps: 2 }] })
    await seedFinishedWorkout(context, { sets: [{ weightKg: 80, reps: 5 }] })
    await seedRoutine(context, [{ exerciseId: 'custom' }])
    expect(await findExercise(context.database, 'custom')).toMatchObject({ id: 'custom' })
    await mergeExercise(context.database, { sourceId: 'custom', targetId: BENCH_PRESS_ID })
  })

  it('computes the records from both histories', async () => {
    const records = await listExerciseRecords(context.database, BENCH_PRESS_ID)

    expect(Object.fromEntries(records.map(record => [record.kind, record.value])))
      .toEqual({ maxWeight: 100, bestSet: 400, bestSession: 400, maxReps: 5, volume: 600 })
  })

  it('moves routine items', async () => {
    expect(await listRoutines(context.database)).toMatchObject([{ items: [{ exerciseId: BENCH_PRESS_ID }] }])
  })

  it('deletes the source exercise', async () => {
    expect(await findExercise(context.database, 'custom')).toBeNull()
  })
})

import type { TestContext } from '@test/support/test-context'
import type { SetValues } from '@/domain/gym/workout'
import { BENCH_PRESS_ID, loadWorkout, logRoutineWorkout, seedActiveWorkout, seedFinishedWorkout, seedRoutine } from '@test/support/gym'
import { createTestContext, TEST_NOW } from '@test/support/test-context'
import { maxBy, sortBy, sum } from 'es-toolkit'
import fc from 'fast-check'
import { listWorkoutPage } from '@/db/gym/history'
import { listExerciseRecords, listWorkoutRecords } from '@/db/gym/records'
import { findMinAssistance, listExerciseSummaries } from '@/db/gym/summaries'
import { MS_PER_HOUR } from '@/domain/date'
import { isSetDone, listSets, SET_TYPES } from '@/domain/gym/workout'
import { convertToKg } from '@/domain/units'
import { deleteWorkout } from './delete-workout'
import { editWorkoutDetails } from './edit-workout'
import { finishWorkout } from './finish-workout'
import { editSet } from './sets'

async function computeRecordValues(exerciseId: string, sets: Partial<SetValues>[]) {
  const context = await createTestContext()
  await seedFinishedWorkout(context, { exerciseId, sets })
  const records = await listExerciseRecords(context.database, exerciseId)
  return Object.fromEntries(records.map(record => [record.kind, record.value]))
}

describe('personal records', () => {
  it('computes the five records of a weighted exercise', async () => {
    expect(await computeRecordValues(BENCH_PRESS_ID, [{ weightKg: 100, reps: 2 }, { weightKg: 60, reps: 10 }]))
      .toEqual({ maxWeight: 100, bestSet: 600, bestSession: 800, maxReps: 10, volume: 800 })
  })

  it('ignores warm-up sets', async () => {
    expect(await computeRecordValues(BENCH_PRESS_ID, [{ setType: 'warm-up', weightKg: 100, reps: 20 }])).toEqual({})
  })

  it('counts an assisted set only for maxReps', async () => {
    expect(await computeRecordValues('pull-up-assisted', [{ weightKg: 30, reps: 8 }])).toEqual({ maxReps: 8 })
  })

  it('counts a duration set only for maxDuration', async () => {
    expect(await computeRecordValues('plank', [{ weightKg: 10, durationSec: 75 }])).toEqual({ maxDuration: 75 })
  })

  it('has no weight record for a bodyweight set without added weight', async () => {
    expect(await computeRecordValues('pull-up', [{ weightKg: 0, reps: 12 }])).toEqual({ maxReps: 12 })
  })
})

describe.each([
  ['140 kg as 308.65 lb', 140, convertToKg(308.65, 'lb')],
  ['225 lb as 102.06 kg', convertToKg(225, 'lb'), 102.06],
])('retyping %s', (_weights, bestWeightKg, retypedWeightKg) => {
  let context: TestContext
  beforeEach(async () => {
    context = await createTestContext()
    await seedFinishedWorkout(context, { sets: [{ weightKg: bestWeightKg, reps: 10 }] })
  })

  it('is a tie when the workout is finished', async () => {
    const workout = await logRoutineWorkout(context, await seedRoutine(context), [[[retypedWeightKg, 10]]])

    expect(await listWorkoutRecords(context.database, workout.id)).toEqual([])
  })

  it('is a tie when the records are recomputed', async () => {
    const workoutId = await seedFinishedWorkout(context, { daysAgo: 1, sets: [{ weightKg: retypedWeightKg, reps: 10 }] })

    expect(await listWorkoutRecords(context.database, workoutId)).toEqual([])
  })
})

describe('the estimated one-rep max', () => {
  it.each<[string, Partial<SetValues>[], number | null]>([
    ['the highest estimate', [{ weightKg: 100, reps: 6 }, { weightKg: 105, reps: 2 }], 120],
    ['the weight of a single rep', [{ weightKg: 140, reps: 1 }], 140],
    ['null for a warm-up', [{ setType: 'warm-up', weightKg: 60, reps: 5 }], null],
    ['null above 12 reps', [{ weightKg: 60, reps: 13 }], null],
  ])('is %s', async (_result, sets, expectedKg) => {
    const context = await createTestContext()
    await seedFinishedWorkout(context, { sets })

    expect(await listExerciseSummaries(context.database, BENCH_PRESS_ID, 0)).toMatchObject([{ oneRepMax: expectedKg }])
  })
})

describe('findMinAssistance', () => {
  it('returns the least assistance of the working sets', async () => {
    const context = await createTestContext()
    const sets: Partial<SetValues>[] = [{ setType: 'warm-up', weightKg: 5 }, { weightKg: 20 }, { weightKg: 30 }]
    await seedFinishedWorkout(context, { exerciseId: 'pull-up-assisted', sets: sets.map(set => ({ ...set, reps: 5 })) })

    expect(await findMinAssistance(context.database, 'pull-up-assisted')).toMatchObject({ value: 20 })
  })
})

describe('stored records', () => {
  // Few distinct values, so that ties are frequent.
  const setChanges = fc.record({
    setType: fc.constantFrom(...SET_TYPES),
    weightKg: fc.constantFrom(0, 40, 80),
    reps: fc.constantFrom(5, 10),
    doneAt: fc.constantFrom(TEST_NOW, TEST_NOW, null),
  })
  const operations = fc.array(fc.record({
    kind: fc.constantFrom('finish', 'finish', 'edit', 'backdate', 'delete'),
    workoutIndex: fc.nat(),
    sets: fc.tuple(setChanges, setChanges),
  }), { minLength: 4, maxLength: 16 })
  type Operation = typeof operations extends fc.Arbitrary<(infer Value)[]> ? Value : never

  async function applyOperation(context: TestContext, { kind, workoutIndex, sets }: Operation) {
    const finishedWorkouts = await listWorkoutPage(context.database, null)
    const target = finishedWorkouts[workoutIndex % finishedWorkouts.length]
    context.clock.advanceBy(MS_PER_HOUR)
    if (target && kind === 'delete')
      return deleteWorkout(context, { workoutId: target.id })
    if (target && kind === 'backdate')
      return editWorkoutDetails(context, { workoutId: target.id, startedAt: 2 * TEST_NOW - context.clock.getNow() })

    const workout = target && kind === 'edit' ? await loadWorkout(context, target.id) : await seedActiveWorkout(context)
    const changesBySetIndex = [{ ...sets[0], doneAt: TEST_NOW }, sets[1]]
    for (const [setIndex, set] of listSets(workout).entries())
      await editSet(context, { workoutId: workout.id, setId: set.id, changes: changesBySetIndex[setIndex] ?? {} })
    await finishWorkout(context, { workoutId: workout.id })
  }

  async function recomputeRecords(context: TestContext) {
    const overviews = sortBy(await listWorkoutPage(context.database, null), ['startedAt'])
    const sessions = await Promise.all(overviews.map(async ({ id }) => {
      const sets = listSets(await loadWorkout(context, id)).filter(set => isSetDone(set) && set.setType !== 'warm-up')
      const products = sets.map(set => set.weightKg! * set.reps!)
      return {
        id,
        bestSession: sum(products),
        bestSet: Math.max(0, ...products),
        maxReps: Math.max(0, ...sets.map(set => set.reps!)),
        maxWeight: Math.max(0, ...sets.map(set => set.weightKg!)),
      }
    }))
    const maxima = (['bestSession', 'bestSet', 'maxReps', 'maxWeight'] as const).map((kind) => {
      // maxBy returns the first of equal values, which is the earliest session.
      const bestSession = maxBy(sessions, session => session[kind])
      return { kind, value: bestSession?.[kind] ?? 0, sessionId: bestSession?.id }
    })
    return [...maxima, { kind: 'volume', value: sum(sessions.map(session => session.bestSession)) }]
      .filter(record => record.value > 0)
  }

  it('equal a recomputation from the sets after any sequence of finish, edit and delete', async () => {
    await fc.assert(fc.asyncProperty(operations, async (sequence) => {
      const context = await createTestContext()
      for (const operation of sequence) {
        await applyOperation(context, operation)

        const storedRecords = sortBy(await listExerciseRecords(context.database, BENCH_PRESS_ID), ['kind'])
        expect(storedRecords).toMatchObject(await recomputeRecords(context))
      }
    }), { seed: 1, numRuns: 40 })
  })
})

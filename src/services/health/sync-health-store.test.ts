import type { TestContext } from '@test/support/test-context'
import { createRun } from '@test/support/cardio'
import { seedActiveWorkout, seedFinishedWorkout } from '@test/support/gym'
import { createTestContext, TEST_NOW } from '@test/support/test-context'
import { insertCardioSessions } from '@/db/cardio/cardio-sessions'
import { getHealthRecord, listPendingHealthRecords } from '@/db/health/health-records'
import { MS_PER_HOUR } from '@/domain/date'
import { saveCardio } from '@/services/cardio/cardio-history'
import { deleteWorkout } from '@/services/gym/delete-workout'
import { editWorkoutDetails } from '@/services/gym/edit-workout'
import { finishWorkout } from '@/services/gym/finish-workout'
import { completeSet } from '@/services/gym/sets'
import { deleteAllData } from '@/services/settings/delete-all-data'
import { refreshHealthRecord } from './health-values'
import { syncHealthStore } from './sync-health-store'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
  context.healthStore.setPermissionStatus('granted')
})
afterEach(() => jest.restoreAllMocks())

async function finishGymWorkout(durationMs = MS_PER_HOUR): Promise<string> {
  const { id: workoutId, exercises } = await seedActiveWorkout(context)
  await completeSet(context, { workoutId, setId: exercises[0]!.sets[0]!.id })
  context.clock.advanceBy(durationMs)
  await finishWorkout(context, { workoutId })
  return workoutId
}

describe('a finished gym workout', () => {
  it('is saved once, however often the sync runs', async () => {
    const workoutId = await finishGymWorkout()

    await Promise.all([syncHealthStore(context), syncHealthStore(context)])

    expect(context.healthStore.savedWorkoutIds).toEqual([workoutId])
  })

  it('is finished before the store responds', async () => {
    let resolveStatus = (_status: 'granted') => {}
    const pendingStatus = new Promise<'granted'>(resolve => resolveStatus = resolve)
    jest.spyOn(context.healthStore, 'getPermissionStatus').mockReturnValue(pendingStatus)

    const workoutId = await finishGymWorkout()

    expect((await getHealthRecord(context.database, workoutId)).syncState).toBe('pending')
    resolveStatus('granted')
  })

  it('is skipped when it has no duration', async () => {
    const workoutId = await finishGymWorkout(0)

    await syncHealthStore(context)

    expect((await getHealthRecord(context.database, workoutId)).syncState).toBe('skipped')
  })
})

describe('a saved gym workout', () => {
  let workoutId: string
  beforeEach(async () => {
    context.healthStore.addSample({ measuredAt: TEST_NOW, bpm: 120, kcal: 50 })
    workoutId = await finishGymWorkout()
    await syncHealthStore(context)
  })

  it('is replaced when its times change', async () => {
    const times = { startedAt: TEST_NOW - 2 * MS_PER_HOUR, endedAt: TEST_NOW - MS_PER_HOUR }

    await editWorkoutDetails(context, { workoutId, ...times })
    await syncHealthStore(context)

    expect(context.healthStore.listWorkouts()).toMatchObject([{ activity: 'strength', activeKcal: null, ...times }])
  })

  it('is not saved again when only its name changes', async () => {
    await editWorkoutDetails(context, { workoutId, name: 'Legs', startedAt: TEST_NOW })
    await syncHealthStore(context)

    expect(context.healthStore.savedWorkoutIds).toHaveLength(1)
  })

  it('is removed from the store when it is deleted', async () => {
    expect(context.healthStore.listWorkouts()).toHaveLength(1)

    await deleteWorkout(context, { workoutId })
    await syncHealthStore(context)

    expect(context.healthStore.listWorkouts()).toEqual([])
  })

  it.each([
    { behaviour: 'still retries', dayCount: 6, expectedCount: 1 },
    { behaviour: 'no longer retries', dayCount: 7, expectedCount: 0 },
  ])('$behaviour a rejected deletion after $dayCount days', async ({ dayCount, expectedCount }) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    context.healthStore.setAvailable(false)
    await deleteWorkout(context, { workoutId })

    context.clock.advanceBy(dayCount * 24 * MS_PER_HOUR)
    await syncHealthStore(context)

    expect(await listPendingHealthRecords(context.database)).toHaveLength(expectedCount)
  })

  it('keeps its values after the permission is revoked', async () => {
    context.healthStore.setPermissionStatus('denied')

    expect(await refreshHealthRecord(context, workoutId)).toMatchObject({ avgHeartRateBpm: 120, activeKcal: 50 })
  })
})

describe('a sync that is waiting for the store', () => {
  /** Runs `applyChange` during the next read of the store, which then yields values. */
  function changeDuringNextRead(applyChange: () => Promise<unknown>) {
    jest.spyOn(context.healthStore, 'getValues').mockImplementationOnce(async () => {
      await applyChange()
      return { avgHeartRateBpm: 120, activeKcal: 50 }
    })
  }

  async function seedPendingWorkout(): Promise<string> {
    context.healthStore.setPermissionStatus('denied')
    const workoutId = await finishGymWorkout()
    await syncHealthStore(context)
    context.healthStore.setPermissionStatus('granted')
    return workoutId
  }

  let workoutId: string
  beforeEach(async () => {
    workoutId = await seedPendingWorkout()
  })

  it('stores no values after all data was deleted', async () => {
    changeDuringNextRead(() => deleteAllData(context))

    await syncHealthStore(context)

    expect((await getHealthRecord(context.database, workoutId)).avgHeartRateBpm).toBeNull()
  })

  it('deletes no workout from the store after all data was deleted', async () => {
    await seedPendingWorkout()
    const deleteStoreWorkout = jest.spyOn(context.healthStore, 'deleteWorkout')
    changeDuringNextRead(() => deleteAllData(context))

    await syncHealthStore(context)

    expect(deleteStoreWorkout).not.toHaveBeenCalled()
  })

  it('stores no values for times that were edited meanwhile', async () => {
    changeDuringNextRead(() => editWorkoutDetails(context, { workoutId, startedAt: TEST_NOW - MS_PER_HOUR, endedAt: TEST_NOW }))

    await syncHealthStore(context)

    expect((await getHealthRecord(context.database, workoutId)).avgHeartRateBpm).toBeNull()
  })
})

describe('imported workouts', () => {
  it('stay skipped after an edit of a gym workout’s times', async () => {
    const workoutId = await seedFinishedWorkout(context, { sets: [{ reps: 5 }] })

    await editWorkoutDetails(context, { workoutId, startedAt: TEST_NOW - MS_PER_HOUR, endedAt: TEST_NOW })
    await syncHealthStore(context)

    expect((await getHealthRecord(context.database, workoutId)).syncState).toBe('skipped')
  })

  it('never reach the store as cardio, even when edited', async () => {
    await insertCardioSessions(context.database, [createRun({ daysAgo: 1 })])

    await saveCardio(context, createRun({ daysAgo: 2 }))
    await syncHealthStore(context)

    expect(context.healthStore.savedWorkoutIds).toEqual([])
  })
})

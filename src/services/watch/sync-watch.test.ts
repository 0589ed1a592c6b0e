import type { TestContext } from '@test/support/test-context'
import type { WatchWorkout } from '@/domain/watch/snapshot'
import watchCommands from '@test/fixtures/watch-commands.json'
import finalSnapshot from '@test/fixtures/watch-snapshot-final.json'
import initialSnapshot from '@test/fixtures/watch-snapshot-initial.json'
import { loadWorkout, logRoutineWorkout, seedActiveWorkout, seedRoutine, SQUAT_ID } from '@test/support/gym'
import { createTestContext, TEST_NOW } from '@test/support/test-context'
import { findCardioSession } from '@/db/cardio/cardio-sessions'
import { deleteRoutine } from '@/db/gym/routines'
import { findActiveWorkout, findWorkout } from '@/db/gym/workouts'
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/date'
import { deleteWorkout } from '@/services/gym/delete-workout'
import { finishWorkout } from '@/services/gym/finish-workout'
import { completeSet } from '@/services/gym/sets'
import { syncHealthStore } from '@/services/health/sync-health-store'
import { syncWatch } from './sync-watch'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

async function syncSnapshot() {
  await syncWatch(context)
  return context.watchConnection.findSnapshot()!
}

describe('the fixtures that the Swift tests also use', () => {
  beforeEach(async () => {
    context.clock.setNow(initialSnapshot.revision)
    await seedRoutine({ ...context, generateId: () => 'routine' }, [
      { setCount: 2, supersetId: 'superset' },
      { exerciseId: SQUAT_ID, setCount: 1, supersetId: 'superset' },
      { exerciseId: 'seated-row-cable', setCount: 1 },
    ])
  })

  it('start from the initial snapshot', async () => {
    expect(await syncSnapshot()).toEqual(initialSnapshot)
  })

  it('reach the final snapshot through the commands', async () => {
    context.clock.setNow(finalSnapshot.revision)

    context.watchConnection.receiveCommands(watchCommands.map(command => JSON.stringify(command)))

    expect(await syncSnapshot()).toEqual(finalSnapshot)
  })
})

describe('with an active workout', () => {
  let workout: WatchWorkout
  let workoutId: string
  beforeEach(async () => {
    await seedActiveWorkout(context)
    workout = (await syncSnapshot()).workout!
    workoutId = workout.id
  })

  const getSet = (setIndex: number) => workout.exercises[0]!.sets[setIndex]!
  const tickOnPhone = (setIndex: number) => completeSet(context, { workoutId, setId: getSet(setIndex).id })

  function tickOnWatch(setIndex: number) {
    context.watch.issueCommand({ type: 'completeSet', workoutId, setId: getSet(setIndex).id, exercise: workout.exercises[0]! })
  }

  it('applies a command at the next sync after its transaction has failed', async () => {
    tickOnWatch(0)
    await context.database.executeScript('PRAGMA query_only = ON')
    await expect(syncWatch(context)).rejects.toMatchObject({ code: 'SQLITE_READONLY' })

    await context.database.executeScript('PRAGMA query_only = OFF')

    expect((await syncSnapshot()).workout?.exercises[0]?.sets[0]?.doneAt).toBe(TEST_NOW)
  })

  it('carries a weight from the watch to the later sets', async () => {
    context.watch.issueCommand({ type: 'editSet', workoutId, set: { ...getSet(1), weightKg: 50 } })

    expect((await syncSnapshot()).workout?.exercises[0]?.sets.map(set => set.weightKg)).toEqual([null, 50, 50])
  })

  it('acknowledges an invalid action without applying it', async () => {
    context.watch.issueCommand({ type: 'editSet', workoutId, set: { ...getSet(0), weightKg: -5 } })

    expect((await syncSnapshot()).workout).toEqual(workout)
    expect(context.watch.listUnacknowledgedCommands()).toEqual([])
  })

  it('drops malformed JSON and applies the next command', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    context.watchConnection.receiveCommands(['{'])
    tickOnWatch(0)

    expect((await syncSnapshot()).workout?.restSetId).toBe(getSet(0).id)
  })

  it('keeps the running rest when an earlier tick arrives late', async () => {
    tickOnWatch(0)
    context.clock.advanceBy(10 * MS_PER_MINUTE)
    await tickOnPhone(1)

    expect((await syncSnapshot()).workout?.restSetId).toBe(getSet(1).id)
  })

  it('ignores a late edit of a set that the phone has ticked', async () => {
    context.watch.issueCommand({ type: 'editSet', workoutId, set: { ...getSet(0), reps: 3 } })
    await tickOnPhone(0)

    expect((await syncSnapshot()).workout?.exercises[0]?.sets[0]?.reps).toBe(10)
  })

  it('ignores a tick that was given after the phone finished the workout', async () => {
    await tickOnPhone(0)
    await finishWorkout(context, { workoutId })
    context.clock.advanceBy(MS_PER_MINUTE)

    tickOnWatch(1)
    await syncWatch(context)

    expect((await loadWorkout(context, workoutId)).exercises[0]?.sets).toHaveLength(1)
  })

  it('acknowledges commands for a discarded workout', async () => {
    tickOnWatch(0)
    context.watch.issueCommand({ type: 'finishWorkout', workoutId })
    await deleteWorkout(context, { workoutId })
    expect(context.watch.listUnacknowledgedCommands()).toHaveLength(2)

    await syncWatch(context)

    expect(context.watch.listUnacknowledgedCommands()).toEqual([])
  })

  it('discards a workout that the watch finishes without a done set', async () => {
    context.watch.issueCommand({ type: 'finishWorkout', workoutId })
    expect(await findWorkout(context.database, workoutId)).not.toBeNull()

    await syncWatch(context)

    expect(await findWorkout(context.database, workoutId)).toBeNull()
  })

  it('defers a start from the watch until the phone’s workout ends', async () => {
    const watchWorkout = context.watch.startRoutine((await syncSnapshot()).routines[0]!)
    expect((await syncSnapshot()).workout?.id).toBe(workoutId)

    await deleteWorkout(context, { workoutId })

    expect((await syncSnapshot()).workout?.id).toBe(watchWorkout.workoutId)
  })
})

describe('a start from the watch', () => {
  it('carries the range, the warm-up and the progression', async () => {
    const routineId = await seedRoutine(context, [{ setCount: 1, reps: 6, maxReps: 8, warmUpCount: 1, incrementKg: 5 }])
    await logRoutineWorkout(context, routineId, [[[20, 10], [60, 8]]])

    context.watch.startRoutine((await syncSnapshot()).routines[0]!)

    expect((await syncSnapshot()).workout?.exercises).toMatchObject([{
      targetMaxReps: 8,
      warmUpRestSec: 45,
      progressionKg: 5,
      sets: [{ setType: 'warm-up', weightKg: 20 }, { weightKg: 65, reps: 6 }],
    }])
  })

  it('succeeds when its routine was deleted meanwhile', async () => {
    const routineId = await seedRoutine(context)
    context.watch.startRoutine((await syncSnapshot()).routines[0]!)
    await deleteRoutine(context.database, routineId)

    await syncWatch(context)

    expect(await findActiveWorkout(context.database)).toMatchObject({ name: 'Push day', routineId: null })
  })
})

describe('a cardio timer that started 13 hours ago', () => {
  const FINISH_ACTION = { type: 'finishCardio', workoutId: 'run' } as const
  const PAUSE_ACTION = { type: 'setCardioPaused', workoutId: 'run', isPaused: true } as const

  beforeEach(() => context.watch.issueCommand({ type: 'startCardio', workoutId: 'run', cardioType: 'running' }))

  it.each([FINISH_ACTION, PAUSE_ACTION])('keeps running after $type, so that the phone asks for its duration', async (action) => {
    context.clock.advanceBy(13 * MS_PER_HOUR)

    context.watch.issueCommand(action)

    expect((await syncSnapshot()).cardio).toMatchObject({ durationSec: 0, resumedAt: TEST_NOW })
  })

  it('finishes at its pause', async () => {
    context.clock.advanceBy(30 * MS_PER_MINUTE)
    context.watch.issueCommand(PAUSE_ACTION)
    context.clock.advanceBy(12.5 * MS_PER_HOUR)

    context.watch.issueCommand(FINISH_ACTION)
    await syncWatch(context)

    expect(await findCardioSession(context.database, 'run')).toMatchObject({ endedAt: TEST_NOW + 30 * MS_PER_MINUTE })
  })
})

describe('a workout that the watch recorded', () => {
  beforeEach(async () => {
    context.healthStore.setPermissionStatus('granted')
    context.watch.issueCommand({ type: 'startCardio', workoutId: 'run', cardioType: 'running' })
    context.watch.issueCommand({ type: 'startRecording', workoutId: 'run' })
    context.clock.advanceBy(30 * MS_PER_MINUTE)
    context.watch.issueCommand({ type: 'finishCardio', workoutId: 'run' })
    await syncWatch(context)
  })

  it('is saved by the phone when the watch could not save it', async () => {
    context.watch.issueCommand({ type: 'endRecording', workoutId: 'run', isSaved: false })

    await syncWatch(context)
    await syncHealthStore(context)

    expect(context.healthStore.savedWorkoutIds).toEqual(['run'])
  })

  it.each([
    { behaviour: 'is left to the watch', hourCount: 23, expectedIds: [] },
    { behaviour: 'is saved by the phone', hourCount: 24, expectedIds: ['run'] },
  ])('$behaviour after $hourCount hours without confirmation', async ({ hourCount, expectedIds }) => {
    context.clock.advanceBy(hourCount * MS_PER_HOUR)

    await syncHealthStore(context)

    expect(context.healthStore.savedWorkoutIds).toEqual(expectedIds)
  })
})

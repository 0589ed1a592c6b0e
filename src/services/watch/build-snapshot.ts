import type { SqlExecutor } from '@/db/database'
import type { Workout } from '@/domain/gym/workout'
import type { WatchCardio, WatchRoutine, WatchSnapshot, WatchWorkout } from '@/domain/watch/snapshot'
import type { ServiceContext } from '@/services/dependencies'
import { omit } from 'es-toolkit/object/omit'
import { pick } from 'es-toolkit/object/pick'
import { findActiveCardioSession } from '@/db/cardio/cardio-sessions'
import { listRoutines } from '@/db/gym/routines'
import { listPendingHealthRecords } from '@/db/health/health-records'
import { findHealthWorkout } from '@/db/health/health-workouts'
import { findLastCommandId } from '@/db/watch/receipts'
import { computeTotals, getLastSegment } from '@/domain/cardio/cardio-session'
import { WATCH_PROTOCOL_VERSION } from '@/domain/watch/snapshot'
import { planRoutines } from '@/services/gym/plan-routines'

const REVISION_KEY = 'watch.revision'

const EXERCISE_KEYS = [
  'exerciseId',
  'setMetricKind',
  'restSec',
  'warmUpRestSec',
  'targetReps',
  'targetMaxReps',
  'progressionKg',
  'supersetId',
] as const

async function listWatchRoutines({ database, clock, settingsStore }: ServiceContext): Promise<WatchRoutine[]> {
  const plans = await planRoutines(database, await listRoutines(database), clock.getNow(), settingsStore.getState().weightUnit)
  return plans.map(({ routineId, name, exercises }) => ({
    id: routineId,
    name,
    exercises: exercises.map((exercise, exerciseIndex) => ({
      ...pick(exercise, EXERCISE_KEYS),
      id: String(exerciseIndex),
      name: exercise.exerciseName,
      sets: exercise.sets.map((set, setIndex) => ({ ...set, id: String(setIndex), doneAt: null })),
    })),
  }))
}

function toWatchWorkout(workout: Workout): WatchWorkout {
  return {
    ...pick(workout, ['id', 'name', 'startedAt', 'restEndsAt', 'restSetId']),
    exercises: workout.exercises.map(exercise => ({
      ...pick(exercise, ['id', 'name', ...EXERCISE_KEYS]),
      sets: exercise.sets.map(set => omit(set, ['rpe'])),
    })),
  }
}

async function findWatchCardio(executor: SqlExecutor): Promise<WatchCardio | null> {
  const session = await findActiveCardioSession(executor)
  return session && {
    ...pick(session, ['id', 'startedAt', 'resumedAt', 'pausedAt']),
    type: getLastSegment(session).type,
    durationSec: computeTotals(session.segments).durationSec,
  }
}

async function listFinishedRecordings(executor: SqlExecutor): Promise<WatchSnapshot['finishedRecordings']> {
  const records = (await listPendingHealthRecords(executor)).filter(record => record.writer === 'watch')
  const workouts = await Promise.all(records.map(record => findHealthWorkout(executor, record.workoutId)))
  return workouts.flatMap(workout => workout?.endedAt ? [{ workoutId: workout.id, endedAt: workout.endedAt }] : [])
}

/** Follows the clock, so that it still increases after a reinstall. */
function allocateRevision({ keyValueStore, clock }: ServiceContext): number {
  const revision = Math.max(Number(keyValueStore.getItem(REVISION_KEY)) + 1, clock.getNow())
  keyValueStore.setItem(REVISION_KEY, String(revision))
  return revision
}

export function buildEmptySnapshot(context: ServiceContext): WatchSnapshot {
  return {
    ...pick(context.settingsStore.getState(), ['weightUnit', 'distanceUnit']),
    protocolVersion: WATCH_PROTOCOL_VERSION,
    revision: allocateRevision(context),
    lastCommandId: null,
    routines: [],
    workout: null,
    cardio: null,
    finishedRecordings: [],
  }
}

/** `workout` is the active workout. */
export async function buildSnapshot(context: ServiceContext, workout: Workout | null): Promise<WatchSnapshot> {
  const { database } = context
  return {
    ...buildEmptySnapshot(context),
    lastCommandId: await findLastCommandId(database),
    routines: await listWatchRoutines(context),
    workout: workout && toWatchWorkout(workout),
    cardio: await findWatchCardio(database),
    // Read last, so that a workout that finishes meanwhile is not missing from both lists.
    finishedRecordings: await listFinishedRecordings(database),
  }
}

export function replaceSnapshotWorkout(context: ServiceContext, snapshot: WatchSnapshot, workout: Workout): WatchSnapshot {
  return { ...snapshot, revision: allocateRevision(context), workout: toWatchWorkout(workout) }
}

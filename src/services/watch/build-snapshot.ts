import type { SqlExecutor } from '@/db/database'
import type { Workout } from '@/domain/gym/workout'
import type { WatchCardio, WatchRoutine, WatchSnapshot, WatchWorkout } from '@/domain/watch/snapshot'
import type { ServiceContext } from '@/services/dependencies'
import { omit } from 'es-toolkit/object/omit'
import { pick } from 'es-toolkit/object/pick'
import { findActiveCardioSession } from '@/db/cardio/cardio-sessions'
import { listRoutines } from '@/db/gym/routines'
import { listPreviousSets } from '@/db/gym/set-entries'
import { listPendingHealthRecords } from '@/db/health/health-records'
import { findHealthWorkout } from '@/db/health/health-workouts'
import { findLastCommandId } from '@/db/watch/receipts'
import { computeTotals, getLastSegment } from '@/domain/cardio/cardio-session'
import { planSets } from '@/domain/gym/set-plan'
import { WATCH_PROTOCOL_VERSION } from '@/domain/watch/snapshot'

const REVISION_KEY = 'watch.revision'

async function listWatchRoutines(executor: SqlExecutor, now: number): Promise<WatchRoutine[]> {
  const routines = await listRoutines(executor)
  const exerciseIds = routines.flatMap(routine => routine.items.map(item => item.exerciseId))
  const previousSets = await listPreviousSets(executor, exerciseIds, { id: '', startedAt: now })
  return routines.map(({ id, name, items }) => ({
    id,
    name,
    exercises: items.map((item, itemIndex) => ({
      ...pick(item, ['exerciseId', 'setMetricKind', 'restSec', 'supersetId']),
      id: String(itemIndex),
      name: item.exerciseName,
      sets: planSets(previousSets.get(item.exerciseId) ?? [], item)
        .map((set, setIndex) => ({ ...set, id: String(setIndex), doneAt: null })),
    })),
  }))
}

function toWatchWorkout(workout: Workout): WatchWorkout {
  return {
    ...pick(workout, ['id', 'name', 'startedAt', 'restEndsAt', 'restSetId']),
    exercises: workout.exercises.map(exercise => ({
      ...pick(exercise, ['id', 'exerciseId', 'name', 'setMetricKind', 'restSec', 'supersetId']),
      sets: exercise.sets.map(set => omit(set, ['rpe'])),
    })),
  }
}

async function findWatchCardio(executor: SqlExecutor): Promise<WatchCardio | null> {
  const session = await findActiveCardioSession(executor)
  return session && {
    ...pick(session, ['id', 'startedAt', 'resumedAt']),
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
  const { database, clock } = context
  return {
    ...buildEmptySnapshot(context),
    lastCommandId: await findLastCommandId(database),
    routines: await listWatchRoutines(database, clock.getNow()),
    workout: workout && toWatchWorkout(workout),
    cardio: await findWatchCardio(database),
    // Read last, so that a workout that finishes meanwhile is not missing from both lists.
    finishedRecordings: await listFinishedRecordings(database),
  }
}

export function replaceSnapshotWorkout(context: ServiceContext, snapshot: WatchSnapshot, workout: Workout): WatchSnapshot {
  return { ...snapshot, revision: allocateRevision(context), workout: toWatchWorkout(workout) }
}

import type { SqlExecutor } from '@/db/database'
import type { WorkoutSession } from '@/domain/gym/workout'
import type { DataChange } from '@/lib/data-change'
import type { ServiceContext } from '@/services/dependencies'
import { xorWith } from 'es-toolkit/array/xorWith'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { updateExerciseRecords } from '@/db/gym/records'
import { deleteSummaries, insertSummaries, listWorkoutSummaries } from '@/db/gym/summaries'
import { deleteOrphanedRest, findWorkoutSession, updateWorkoutSession } from '@/db/gym/workouts'
import { upsertWorkoutHabitLogs } from '@/db/habits/linked-logs'
import { MS_PER_SECOND } from '@/domain/date'
import { emitChanges } from '@/services/commit-write'
import { invalidateHealthRecord } from '@/services/health/health-changes'

/** What finishing or deleting a workout changes. */
export const WORKOUT_END_CHANGES: DataChange[] = [
  'activeWorkout',
  'workoutState',
  'restTimer',
  'finishedWorkouts',
  'habits',
  'healthQueue',
]

export interface WorkoutParams {
  workoutId: string
}

/** Recomputing records reads an exercise's whole history, so it is done only where the summary has changed. */
async function recomputeDerivedRows(transaction: SqlExecutor, workoutId: string) {
  const previousSummaries = await listWorkoutSummaries(transaction, workoutId)
  await deleteSummaries(transaction, [workoutId])
  await insertSummaries(transaction, [workoutId])
  const changedSummaries = xorWith(previousSummaries, await listWorkoutSummaries(transaction, workoutId), isEqual)
  await updateExerciseRecords(transaction, changedSummaries.map(summary => summary.exerciseId))
}

export async function getWorkoutSession(executor: SqlExecutor, workoutId: string): Promise<WorkoutSession> {
  const session = await findWorkoutSession(executor, workoutId)
  if (!session)
    throw new Error(`No workout has workoutId ${workoutId}`)
  return session
}

type WorkoutEdit = (transaction: SqlExecutor, session: WorkoutSession) => Promise<void>

/**
 * The single write path for an existing workout. It commits `applyEdit` together with its effect on a finished
 * workout's summaries and records. `activeChanges` are emitted when the workout is active.
 */
async function commitWorkoutEdit(
  context: ServiceContext,
  workoutId: string,
  activeChanges: readonly DataChange[],
  applyEdit: WorkoutEdit,
) {
  const { state } = await context.database.runTransaction(async (transaction) => {
    const session = await getWorkoutSession(transaction, workoutId)
    await applyEdit(transaction, session)
    if (session.state === 'finished')
      await recomputeDerivedRows(transaction, workoutId)
    return session
  })
  emitChanges(context, state === 'finished' ? ['finishedWorkouts'] : activeChanges)
}

/** For an edit that changes nothing but the values or the number of sets. */
export function editWorkoutSets(context: ServiceContext, workoutId: string, applyEdit: WorkoutEdit) {
  return commitWorkoutEdit(context, workoutId, ['activeSets'], applyEdit)
}

/** For an edit that changes nothing but sets and the rest. */
export function editWorkoutProgress(context: ServiceContext, workoutId: string, applyEdit: WorkoutEdit) {
  return commitWorkoutEdit(context, workoutId, ['activeSets', 'restTimer'], applyEdit)
}

/** For any other edit. It ends a rest whose set the edit has deleted. */
export function editWorkout(context: ServiceContext, workoutId: string, applyEdit: WorkoutEdit) {
  return commitWorkoutEdit(context, workoutId, ['activeWorkout', 'restTimer'], async (transaction, session) => {
    await applyEdit(transaction, session)
    await deleteOrphanedRest(transaction, workoutId)
  })
}

type WorkoutDetails = Partial<Pick<WorkoutSession, 'name' | 'note' | 'startedAt' | 'endedAt'>>

/** New times of a finished workout also move its linked habit logs and its copy in the health store. */
export async function editWorkoutDetails(context: ServiceContext, { workoutId, ...details }: WorkoutParams & WorkoutDetails) {
  let haveTimesChanged = false
  await editWorkout(context, workoutId, async (transaction, session) => {
    const { startedAt = session.startedAt, endedAt = session.endedAt } = details
    haveTimesChanged = session.state === 'finished' && (startedAt !== session.startedAt || endedAt !== session.endedAt)
    await updateWorkoutSession(transaction, workoutId, details)
    if (haveTimesChanged) {
      await upsertWorkoutHabitLogs(transaction, { id: workoutId, startedAt })
      await invalidateHealthRecord(context, transaction, workoutId)
    }
  })
  if (haveTimesChanged)
    emitChanges(context, ['habits', 'healthQueue'])
}

export function adjustRest(context: ServiceContext, { workoutId, deltaSec }: WorkoutParams & { deltaSec: number }) {
  return editWorkoutProgress(context, workoutId, (transaction, { restEndsAt }) =>
    updateWorkoutSession(transaction, workoutId, { restEndsAt: restEndsAt && restEndsAt + deltaSec * MS_PER_SECOND }))
}

export function skipRest(context: ServiceContext, { workoutId }: WorkoutParams) {
  return editWorkoutProgress(context, workoutId, transaction =>
    updateWorkoutSession(transaction, workoutId, { restEndsAt: null, restSetId: null }))
}

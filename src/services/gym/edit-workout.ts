import type { SqlExecutor } from '@/db/database'
import type { WorkoutSession } from '@/domain/gym/workout'
import type { ServiceContext } from '@/services/dependencies'
import { isEqual, xorWith } from 'es-toolkit'
import { updateExerciseRecords } from '@/db/gym/records'
import { deleteSummaries, insertSummaries, listWorkoutSummaries } from '@/db/gym/summaries'
import { deleteOrphanedRest, findWorkoutSession, updateWorkoutSession } from '@/db/gym/workouts'
import { upsertWorkoutHabitLogs } from '@/db/habits/linked-logs'
import { MS_PER_SECOND } from '@/domain/date'
import { rootKeys } from '@/lib/query-keys'
import { invalidateHealthRecord } from '@/services/health/health-changes'
import { syncRestNotification } from './rest-timer'
import { refreshWorkoutDependents } from './workout-dependents'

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

/**
 * The single write path for an existing workout. It commits `applyEdit` together with its effect on a finished
 * workout's summaries and records, refreshes the affected queries and keeps the rest notification in step.
 */
export async function editWorkout(
  context: ServiceContext,
  workoutId: string,
  applyEdit: (transaction: SqlExecutor, session: WorkoutSession) => Promise<void>,
) {
  const { previousSession, session } = await context.database.runTransaction(async (transaction) => {
    const previousSession = await getWorkoutSession(transaction, workoutId)
    await applyEdit(transaction, previousSession)
    if (previousSession.state === 'finished')
      await recomputeDerivedRows(transaction, workoutId)
    else
      await deleteOrphanedRest(transaction, workoutId)
    return { previousSession, session: await getWorkoutSession(transaction, workoutId) }
  })

  context.dataChanges.emit(session.state === 'finished' ? rootKeys.workouts : rootKeys.activeWorkout)
  if (session.restEndsAt !== previousSession.restEndsAt)
    await syncRestNotification(context)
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
    refreshWorkoutDependents(context)
}

export function adjustRest(context: ServiceContext, { workoutId, deltaSec }: WorkoutParams & { deltaSec: number }) {
  return editWorkout(context, workoutId, (transaction, { restEndsAt }) =>
    updateWorkoutSession(transaction, workoutId, { restEndsAt: restEndsAt && restEndsAt + deltaSec * MS_PER_SECOND }))
}

export function skipRest(context: ServiceContext, { workoutId }: WorkoutParams) {
  return editWorkout(context, workoutId, transaction =>
    updateWorkoutSession(transaction, workoutId, { restEndsAt: null, restSetId: null }))
}

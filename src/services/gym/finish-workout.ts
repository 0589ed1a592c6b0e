import type { WorkoutParams } from './edit-workout'
import type { ServiceContext } from '@/services/dependencies'
import { upsertWorkoutRecords } from '@/db/gym/records'
import { deleteUndoneSets, findLastDoneAt } from '@/db/gym/set-entries'
import { insertSummaries } from '@/db/gym/summaries'
import { deleteEmptyWorkoutExercises } from '@/db/gym/workout-exercises'
import { updateWorkoutSession } from '@/db/gym/workouts'
import { upsertWorkoutHabitLogs } from '@/db/habits/linked-logs'
import { insertPendingHealthRecord } from '@/db/health/health-records'
import { isWorkoutStale } from '@/domain/gym/workout'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { commitWrite } from '@/services/commit-write'
import { getWorkoutSession, WORKOUT_END_CHANGES } from './edit-workout'

/**
 * Drops the undone sets, updates the summaries, records and linked habits, and queues the save to the health store.
 * A stale workout ends at its last tick.
 * Does nothing for a workout that is already finished, and rejects for one without a done set.
 */
export async function finishWorkout(context: ServiceContext, params: WorkoutParams & { finishedAt?: number }) {
  const { workoutId, finishedAt = context.clock.getNow() } = params
  await commitWrite(context, WORKOUT_END_CHANGES, async (transaction) => {
    const session = await getWorkoutSession(transaction, workoutId)
    if (session.state === 'finished')
      return
    const lastDoneAt = await findLastDoneAt(transaction, workoutId)
    if (lastDoneAt === null)
      throw new UserFacingError(`Workout ${workoutId} has no done set`, i18n.t('finish.emptyTitle', { ns: 'gym' }))

    // The clock can have moved back since the start.
    const endedAt = Math.max(session.startedAt, isWorkoutStale(session, finishedAt) ? lastDoneAt : finishedAt)
    await deleteUndoneSets(transaction, workoutId)
    await deleteEmptyWorkoutExercises(transaction, workoutId)
    await updateWorkoutSession(transaction, workoutId, { state: 'finished', endedAt, restEndsAt: null, restSetId: null })
    await insertSummaries(transaction, [workoutId])
    await upsertWorkoutRecords(transaction, workoutId)
    await upsertWorkoutHabitLogs(transaction, session)
    await insertPendingHealthRecord(transaction, workoutId, 'phone')
  })
}

import type { WorkoutParams } from './edit-workout'
import type { PreparedExercise } from './start-workout'
import type { SetCompletion, SetEdit } from '@/domain/gym/set-edits'
import type { SetEntry } from '@/domain/gym/workout'
import type { ServiceContext } from '@/services/dependencies'
import { difference } from 'es-toolkit/array/difference'
import { deleteSetEntry, findLastSet, insertSetEntries, updateSetEntries, updateSetEntry } from '@/db/gym/set-entries'
import { listExerciseProgress } from '@/db/gym/workout-exercises'
import { deleteOrphanedRest, getWorkout, updateWorkoutSession } from '@/db/gym/workouts'
import { applySetCompletion, createSetEntry, resolveSetChanges } from '@/domain/gym/set-edits'
import { copySetValues, EMPTY_SET } from '@/domain/gym/set-plan'
import { listSets } from '@/domain/gym/workout'
import { editWorkout, editWorkoutProgress, editWorkoutSets } from './edit-workout'
import { insertPreparedExercise } from './start-workout'

export interface SetParams extends WorkoutParams {
  setId: string
}

/** Stores the result of `applySetEdit`. */
export function editSet(context: ServiceContext, { workoutId, setId, changes, followers = [] }: WorkoutParams & SetEdit) {
  return editWorkoutSets(context, workoutId, async (transaction, session) => {
    await updateSetEntry(transaction, setId, resolveSetChanges(session, changes))
    await updateSetEntries(transaction, followers)
  })
}

/** Stores the result of `applySetCompletion`. */
export function completeSet(context: ServiceContext, { workoutId, ...completion }: WorkoutParams & SetCompletion) {
  const now = context.clock.getNow()
  return editWorkoutProgress(context, workoutId, async (transaction, session) => {
    const { setId, doneAt = now } = completion
    const previousWorkout = { ...session, exercises: await listExerciseProgress(transaction, { workoutId, setId, doneAt }) }
    const workout = applySetCompletion(previousWorkout, completion, now)
    await updateSetEntries(transaction, difference(listSets(workout), listSets(previousWorkout)))
    await updateWorkoutSession(transaction, workoutId, { restEndsAt: workout.restEndsAt, restSetId: workout.restSetId })
  })
}

/** Unticks a set. */
export function reopenSet(context: ServiceContext, { workoutId, setId }: SetParams) {
  return editWorkoutProgress(context, workoutId, async (transaction) => {
    await updateSetEntry(transaction, setId, { doneAt: null })
    await deleteOrphanedRest(transaction, workoutId)
  })
}

interface RestoreSetParams extends WorkoutParams {
  exercise: PreparedExercise
  set: Omit<SetEntry, 'rpe'> & { sortIndex: number }
}

/** Inserts a done set into a finished workout, together with its exercise when finishing has dropped that too. */
export function restoreDoneSet(context: ServiceContext, { workoutId, exercise, set }: RestoreSetParams) {
  return editWorkout(context, workoutId, async (transaction, session) => {
    const { exercises } = await getWorkout(transaction, session)
    if (!exercises.some(({ id }) => id === exercise.id))
      await insertPreparedExercise(transaction, workoutId, { ...exercise, sets: [] })
    await insertSetEntries(transaction, [{ ...set, workoutExerciseId: exercise.id, rpe: null }])
  })
}

/** Appends a normal set with the values of the exercise's last set. */
export function addSet(context: ServiceContext, params: WorkoutParams & { workoutExerciseId: string }) {
  const { workoutId, workoutExerciseId } = params
  return editWorkoutSets(context, workoutId, async (transaction, session) => {
    const lastSet = await findLastSet(transaction, workoutExerciseId)
    const values = lastSet ? copySetValues(lastSet, lastSet.setMetricKind) : EMPTY_SET
    const set = createSetEntry(context.generateId(), { ...values, setType: 'normal' }, session.endedAt)
    await insertSetEntries(transaction, [{ ...set, workoutExerciseId, sortIndex: lastSet ? lastSet.sortIndex + 1 : 0 }])
  })
}

export function deleteSet(context: ServiceContext, { workoutId, setId }: SetParams) {
  return editWorkoutProgress(context, workoutId, async (transaction) => {
    await deleteSetEntry(transaction, setId)
    await deleteOrphanedRest(transaction, workoutId)
  })
}

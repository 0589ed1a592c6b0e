import type { WorkoutParams } from './edit-workout'
import type { PreparedExercise } from './start-workout'
import type { SetEntry, SetValues } from '@/domain/gym/workout'
import type { ServiceContext } from '@/services/dependencies'
import { deleteSetEntry, findLastSet, insertSetEntries, updateLaterEmptySets, updateSetEntry } from '@/db/gym/set-entries'
import { listExerciseProgress } from '@/db/gym/workout-exercises'
import { getWorkout, updateWorkoutSession } from '@/db/gym/workouts'
import { MS_PER_SECOND } from '@/domain/date'
import { EMPTY_SET } from '@/domain/gym/set-plan'
import { isRoundComplete } from '@/domain/gym/workout'
import { editWorkout } from './edit-workout'
import { insertPreparedExercise } from './start-workout'

interface SetParams extends WorkoutParams {
  setId: string
}

export function editSet(context: ServiceContext, params: SetParams & { changes: Partial<Omit<SetEntry, 'id'>> }) {
  return editWorkout(context, params.workoutId, transaction => updateSetEntry(transaction, params.setId, params.changes))
}

/**
 * Ticks a set, storing `values` with it. In an active workout, the rest starts at `doneAt` unless the superset's round
 * continues, or another set has been ticked since `doneAt`.
 */
export function completeSet(context: ServiceContext, params: SetParams & { doneAt?: number, values?: Partial<SetValues> }) {
  const now = context.clock.getNow()
  const { workoutId, setId, values, doneAt = now } = params
  return editWorkout(context, workoutId, async (transaction, session) => {
    await updateSetEntry(transaction, setId, { ...values, doneAt: session.endedAt ?? doneAt })
    await updateLaterEmptySets(transaction, setId)
    if (session.state === 'finished')
      return

    const exercises = await listExerciseProgress(transaction, workoutId)
    const exercise = exercises.find(({ sets }) => sets.some(set => set.id === setId))
    const set = exercise?.sets.find(({ id }) => id === setId)
    if (!exercise || !set)
      throw new Error(`Workout ${workoutId} has no set with setId ${setId}`)
    if (doneAt < now && exercises.flatMap(({ sets }) => sets).some(other => other.doneAt !== null && other.doneAt > doneAt))
      return
    const restSec = isRoundComplete(exercises, exercise, set) ? exercise.restSec : 0
    await updateWorkoutSession(transaction, workoutId, { restEndsAt: doneAt + restSec * MS_PER_SECOND, restSetId: setId })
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
  return editWorkout(context, workoutId, async (transaction) => {
    const lastSet = await findLastSet(transaction, workoutExerciseId) ?? { ...EMPTY_SET, sortIndex: -1 }
    await insertSetEntries(transaction, [{
      ...lastSet,
      id: context.generateId(),
      workoutExerciseId,
      sortIndex: lastSet.sortIndex + 1,
      setType: 'normal',
      rpe: null,
      doneAt: null,
    }])
  })
}

export function removeSet(context: ServiceContext, { workoutId, setId }: SetParams) {
  return editWorkout(context, workoutId, transaction => deleteSetEntry(transaction, setId))
}

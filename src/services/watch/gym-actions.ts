import type { WatchActionOf } from '@/domain/watch/command'
import type { WatchExercise, WatchSet } from '@/domain/watch/snapshot'
import type { ServiceContext } from '@/services/dependencies'
import { pick } from 'es-toolkit/object/pick'
import { findExercise } from '@/db/gym/exercises'
import { findRoutine } from '@/db/gym/routines'
import { findLastDoneAt } from '@/db/gym/set-entries'
import { findActiveSession, findWorkout } from '@/db/gym/workouts'
import { listFollowers } from '@/domain/gym/set-edits'
import { listSets } from '@/domain/gym/workout'
import { deleteWorkout } from '@/services/gym/delete-workout'
import { adjustRest, skipRest } from '@/services/gym/edit-workout'
import { finishWorkout } from '@/services/gym/finish-workout'
import { completeSet, editSet, restoreDoneSet } from '@/services/gym/sets'
import { startPreparedWorkout } from '@/services/gym/start-workout'
import { editExercise } from '@/services/gym/workout-exercises'

function pickSetValues(set: WatchSet) {
  return pick(set, ['weightKg', 'reps', 'durationSec'])
}

/** The routine, or a custom exercise of it, can have been deleted while the watch was disconnected. */
export async function applyStartWorkout(context: ServiceContext, action: WatchActionOf<'startWorkout'>, issuedAt: number) {
  const { database } = context
  const routineId = (await findRoutine(database, action.routineId))?.id ?? null
  const exercises: WatchExercise[] = []
  for (const exercise of action.exercises) {
    if (await findExercise(database, exercise.exerciseId))
      exercises.push(exercise)
  }
  await startPreparedWorkout(context, { id: action.workoutId, name: action.name, startedAt: issuedAt, routineId, exercises })
}

/** A set that the phone has ticked or removed stays as it is. */
export async function applyEditSet(context: ServiceContext, { workoutId, set }: WatchActionOf<'editSet'>) {
  const workout = await findWorkout(context.database, workoutId)
  for (const exercise of workout?.exercises ?? []) {
    const storedSet = exercise.sets.find(({ id, doneAt }) => id === set.id && doneAt === null)
    if (storedSet) {
      const followers = listFollowers(exercise, storedSet, set.weightKg, context.settingsStore.getState().weightUnit)
      await editSet(context, { workoutId, setId: set.id, changes: pickSetValues(set), followers })
    }
  }
}

/** A tick from before the end of a finished workout restores the set, which finishing had dropped as undone. */
export async function applyCompleteSet(context: ServiceContext, action: WatchActionOf<'completeSet'>, doneAt: number) {
  const { workoutId, setId, exercise } = action
  const workout = await findWorkout(context.database, workoutId)
  const set = exercise.sets.find(({ id }) => id === setId)
  if (!workout || !set)
    return

  const storedSet = listSets(workout).find(({ id }) => id === setId)
  const wasDropped = !storedSet && doneAt <= (workout.endedAt ?? 0)
  if (storedSet?.doneAt === null)
    await completeSet(context, { workoutId, setId, doneAt, values: pickSetValues(set) })
  else if (wasDropped && await findExercise(context.database, exercise.exerciseId))
    await restoreDoneSet(context, { workoutId, exercise, set: { ...set, doneAt, sortIndex: exercise.sets.indexOf(set) } })
}

type ActiveWorkoutAction = WatchActionOf<'setRestTime' | 'adjustRest' | 'skipRest' | 'finishWorkout'>

/** A workout without a done set is discarded, and one that continued on the phone ends at its last tick. */
async function endWorkout(context: ServiceContext, workoutId: string, issuedAt: number) {
  const lastDoneAt = await findLastDoneAt(context.database, workoutId)
  return lastDoneAt === null
    ? deleteWorkout(context, { workoutId })
    : finishWorkout(context, { workoutId, finishedAt: Math.max(issuedAt, lastDoneAt) })
}

/** Does nothing when the workout, or the rest that `action` refers to, has ended. */
export async function applyActiveWorkoutAction(context: ServiceContext, action: ActiveWorkoutAction, issuedAt: number) {
  const session = await findActiveSession(context.database)
  if (session?.id !== action.workoutId)
    return
  if (action.type === 'finishWorkout')
    return endWorkout(context, session.id, issuedAt)
  if (action.type === 'setRestTime')
    return editExercise(context, { ...action, changes: { restSec: action.restSec } })
  if (action.setId === session.restSetId)
    return action.type === 'skipRest' ? skipRest(context, action) : adjustRest(context, action)
}

import type { WorkoutParams } from './edit-workout'
import type { SqlExecutor } from '@/db/database'
import type { StoredWorkoutExercise, WorkoutExerciseChanges } from '@/db/gym/workout-exercises'
import type { PlannedExercise } from '@/domain/gym/set-plan'
import type { WorkoutSession } from '@/domain/gym/workout'
import type { ServiceContext } from '@/services/dependencies'
import { pick } from 'es-toolkit/object/pick'
import { listPreviousSets } from '@/db/gym/previous-sets'
import { deleteExerciseSets, insertSetEntries, updateSetEntries } from '@/db/gym/set-entries'
import {
  deleteWorkoutExerciseRow,
  findLastRestSec,
  getNextExerciseSortIndex,
  insertWorkoutExercises,
  listWorkoutExercises,
  updateWorkoutExercise,
  updateWorkoutExerciseOrder,
} from '@/db/gym/workout-exercises'
import { createSetEntry, listRevertedSets } from '@/domain/gym/set-edits'
import { planSets } from '@/domain/gym/set-plan'
import { linkWithNext } from '@/domain/gym/superset'
import { DEFAULT_REST_SEC, NO_TARGETS } from '@/domain/gym/workout'
import { editWorkout } from './edit-workout'

interface ExerciseParams extends WorkoutParams {
  workoutExerciseId: string
}

type IdentifiedExercise = PlannedExercise & { id: string }

export function toWorkoutExerciseRow(exercise: IdentifiedExercise, sessionId: string, sortIndex: number): StoredWorkoutExercise {
  const { routineItemId, targetReps, targetMaxReps, warmUpRestSec, progressionKg } = exercise
  const targets = { routineItemId, targetReps, targetMaxReps, warmUpRestSec, progressionKg }
  return { ...pick(exercise, ['id', 'exerciseId', 'restSec', 'supersetId']), ...targets, sessionId, sortIndex, note: '' }
}

function toSetRows({ generateId }: ServiceContext, exercise: Pick<IdentifiedExercise, 'id' | 'sets'>, endedAt: number | null) {
  return exercise.sets.map((set, sortIndex) => (
    { ...createSetEntry(generateId(), set, endedAt), workoutExerciseId: exercise.id, sortIndex }
  ))
}

export async function appendPlannedExercises(
  context: ServiceContext,
  transaction: SqlExecutor,
  session: Pick<WorkoutSession, 'id' | 'endedAt'>,
  plannedExercises: readonly PlannedExercise[],
) {
  const firstSortIndex = await getNextExerciseSortIndex(transaction, session.id)
  const exercises = plannedExercises.map(exercise => ({ ...exercise, id: context.generateId() }))
  const rows = exercises.map((exercise, index) => toWorkoutExerciseRow(exercise, session.id, firstSortIndex + index))
  await insertWorkoutExercises(transaction, rows)
  await insertSetEntries(transaction, exercises.flatMap(exercise => toSetRows(context, exercise, session.endedAt)))
}

export function addExercises(context: ServiceContext, { workoutId, exerciseIds }: WorkoutParams & { exerciseIds: string[] }) {
  return editWorkout(context, workoutId, async (transaction, session) => {
    // The existing exercises decide which occurrence of its exercise each new one is.
    const existingIds = (await listWorkoutExercises(transaction, session)).map(exercise => exercise.exerciseId)
    const references = [...existingIds, ...exerciseIds].map(exerciseId => ({ exerciseId }))
    const previousSetLists = (await listPreviousSets(transaction, references, session)).slice(existingIds.length)
    const plannedExercises = await Promise.all(exerciseIds.map(async (exerciseId, index) => ({
      exerciseId,
      restSec: await findLastRestSec(transaction, exerciseId) ?? DEFAULT_REST_SEC,
      supersetId: null,
      sets: planSets(previousSetLists[index]!),
    })))
    await appendPlannedExercises(context, transaction, session, plannedExercises)
  })
}

/** Keeps the position, rest and superset. The sets are replaced by those of the new exercise's previous session. */
export function replaceExercise(context: ServiceContext, params: ExerciseParams & { exerciseId: string }) {
  const { workoutId, workoutExerciseId: id, exerciseId } = params
  return editWorkout(context, workoutId, async (transaction, session) => {
    const [previousSets = []] = await listPreviousSets(transaction, [{ exerciseId }], session)
    await updateWorkoutExercise(transaction, id, { exerciseId, ...NO_TARGETS })
    await deleteExerciseSets(transaction, id)
    await insertSetEntries(transaction, toSetRows(context, { id, sets: planSets(previousSets) }, session.endedAt))
  })
}

/** Returns the undone sets to the weight and reps of the previous session. */
export function revertProgression(context: ServiceContext, { workoutId, workoutExerciseId }: ExerciseParams) {
  return editWorkout(context, workoutId, async (transaction, session) => {
    const exercises = await listWorkoutExercises(transaction, session)
    const exercise = exercises.find(({ id }) => id === workoutExerciseId)
    await updateSetEntries(transaction, exercise ? listRevertedSets(exercise, context.settingsStore.getState().weightUnit) : [])
    await updateWorkoutExercise(transaction, workoutExerciseId, { progressionKg: null })
  })
}

export function editExercise(context: ServiceContext, params: ExerciseParams & { changes: WorkoutExerciseChanges }) {
  return editWorkout(context, params.workoutId, transaction =>
    updateWorkoutExercise(transaction, params.workoutExerciseId, params.changes))
}

export function linkExerciseWithNext(context: ServiceContext, { workoutId, workoutExerciseId }: ExerciseParams) {
  return editWorkout(context, workoutId, async (transaction, session) => {
    const exercises = await listWorkoutExercises(transaction, session)
    const exerciseIndex = exercises.findIndex(exercise => exercise.id === workoutExerciseId)
    for (const { id, supersetId } of linkWithNext(exercises, exerciseIndex, context.generateId()))
      await updateWorkoutExercise(transaction, id, { supersetId })
  })
}

export function reorderExercises(context: ServiceContext, params: WorkoutParams & { orderedIds: string[] }) {
  return editWorkout(context, params.workoutId, transaction => updateWorkoutExerciseOrder(transaction, params.orderedIds))
}

export function deleteWorkoutExercise(context: ServiceContext, { workoutId, workoutExerciseId }: ExerciseParams) {
  return editWorkout(context, workoutId, transaction => deleteWorkoutExerciseRow(transaction, workoutExerciseId))
}

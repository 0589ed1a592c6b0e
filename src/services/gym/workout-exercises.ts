import type { WorkoutParams } from './edit-workout'
import type { SqlExecutor } from '@/db/database'
import type { WorkoutExerciseChanges } from '@/db/gym/workout-exercises'
import type { SetValues } from '@/domain/gym/workout'
import type { ServiceContext } from '@/services/dependencies'
import { deleteExerciseSets, insertSetEntries, listPreviousSets } from '@/db/gym/set-entries'
import {
  deleteWorkoutExerciseRow,
  findLastRestSec,
  getNextExerciseSortIndex,
  insertWorkoutExercises,
  listWorkoutExercises,
  updateWorkoutExercise,
  updateWorkoutExerciseOrder,
} from '@/db/gym/workout-exercises'
import { planSets } from '@/domain/gym/set-plan'
import { linkWithNext } from '@/domain/gym/superset'
import { DEFAULT_REST_SEC } from '@/domain/gym/workout'
import { editWorkout } from './edit-workout'

export interface PlannedExercise {
  exerciseId: string
  restSec: number
  targetReps?: number | null
  supersetId: string | null
  sets: readonly SetValues[]
}

interface ExerciseParams extends WorkoutParams {
  workoutExerciseId: string
}

function toUndoneSetRows({ generateId }: ServiceContext, workoutExerciseId: string, sets: readonly SetValues[]) {
  return sets.map((set, sortIndex) => ({
    ...set,
    id: generateId(),
    workoutExerciseId,
    sortIndex,
    rpe: null,
    doneAt: null,
  }))
}

export async function appendPlannedExercises(
  context: ServiceContext,
  transaction: SqlExecutor,
  workoutId: string,
  plannedExercises: readonly PlannedExercise[],
) {
  const firstSortIndex = await getNextExerciseSortIndex(transaction, workoutId)
  const exercises = plannedExercises.map(exercise => ({ ...exercise, id: context.generateId() }))
  await insertWorkoutExercises(transaction, exercises.map(({ id, exerciseId, restSec, targetReps, supersetId }, index) => (
    { id, sessionId: workoutId, exerciseId, sortIndex: firstSortIndex + index, restSec, targetReps, supersetId, note: '' }
  )))
  await insertSetEntries(transaction, exercises.flatMap(({ id, sets }) => toUndoneSetRows(context, id, sets)))
}

export function addExercises(context: ServiceContext, params: WorkoutParams & { exerciseIds: string[] }) {
  return editWorkout(context, params.workoutId, async (transaction, session) => {
    const previousSets = await listPreviousSets(transaction, params.exerciseIds, session)
    const plannedExercises = await Promise.all(params.exerciseIds.map(async exerciseId => ({
      exerciseId,
      restSec: await findLastRestSec(transaction, exerciseId) ?? DEFAULT_REST_SEC,
      targetReps: null,
      supersetId: null,
      sets: planSets(previousSets.get(exerciseId) ?? [], null),
    })))
    await appendPlannedExercises(context, transaction, session.id, plannedExercises)
  })
}

/** Keeps the position, rest and superset. The sets are replaced by those of the new exercise's previous session. */
export function replaceExercise(context: ServiceContext, params: ExerciseParams & { exerciseId: string }) {
  const { workoutId, workoutExerciseId, exerciseId } = params
  return editWorkout(context, workoutId, async (transaction, session) => {
    const previousSets = await listPreviousSets(transaction, [exerciseId], session)
    const sets = planSets(previousSets.get(exerciseId) ?? [], null)
    await updateWorkoutExercise(transaction, workoutExerciseId, { exerciseId, targetReps: null })
    await deleteExerciseSets(transaction, workoutExerciseId)
    await insertSetEntries(transaction, toUndoneSetRows(context, workoutExerciseId, sets))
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

import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { ExerciseProgress, ExerciseTargets, WorkoutExercise, WorkoutSession } from '@/domain/gym/workout'
import { deleteRow, insertRows, updateRow, updateSortOrder } from '@/db/rows'
import { normalizeText } from '@/domain/text'
import { buildPreviousSessionQuery, listPreviousSets } from './previous-sets'
import { listExerciseSets } from './set-entries'

export type WorkoutExerciseChanges = Partial<Pick<WorkoutExercise, 'restSec' | 'note' | 'supersetId'>>

export interface StoredWorkoutExercise extends Required<WorkoutExerciseChanges>, Partial<ExerciseTargets> {
  id: string
  sessionId: string
  exerciseId: string
  sortIndex: number
}

export async function listWorkoutExercises(executor: SqlExecutor, session: WorkoutSession): Promise<WorkoutExercise[]> {
  const rows = await executor.listRows<SqlRow<Omit<WorkoutExercise, 'sets' | 'previousSets'>>>(
    `SELECT entry.id, exercise_id AS exerciseId, name, equipment, set_metric_kind AS setMetricKind, rest_sec AS restSec,
       routine_item_id AS routineItemId, target_reps AS targetReps, target_max_reps AS targetMaxReps,
       warm_up_rest_sec AS warmUpRestSec, progression_kg AS progressionKg, note, superset_id AS supersetId,
       (
         SELECT note FROM workout_exercises
         WHERE exercise_id = entry.exercise_id AND note <> '' AND session_id = (${buildPreviousSessionQuery('entry.exercise_id')})
       ) AS previousNote,
       (SELECT json_group_object(kind, value) FROM personal_records WHERE exercise_id = entry.exercise_id) AS recordValues
     FROM workout_exercises AS entry JOIN exercises ON exercises.id = exercise_id
     WHERE session_id = ? ORDER BY sort_index`,
    [session.startedAt, session.id, session.id],
  )
  const setsById = await listExerciseSets(executor, rows.map(row => row.id))
  const references = rows.map(({ exerciseId, routineItemId }) => ({ exerciseId, routineItemId, routineId: session.routineId }))
  const previousSetLists = await listPreviousSets(executor, references, session)
  return rows.map((row, rowIndex) => ({
    ...row,
    sets: setsById.get(row.id) ?? [],
    previousSets: previousSetLists[rowIndex]!,
    recordValues: session.state === 'active' ? JSON.parse(row.recordValues) : {},
  }))
}

/** The exercises that a tick of `setId` at `doneAt` depends on: its own, its superset, and those with a later tick. */
export async function listExerciseProgress(
  executor: SqlExecutor,
  { workoutId, setId, doneAt }: { workoutId: string, setId: string, doneAt: number },
): Promise<ExerciseProgress[]> {
  const rows = await executor.listRows<Omit<ExerciseProgress, 'sets'>>(
    `SELECT entry.id, entry.rest_sec AS restSec, entry.warm_up_rest_sec AS warmUpRestSec, entry.superset_id AS supersetId
     FROM workout_exercises AS ticked JOIN workout_exercises AS entry USING (session_id)
     WHERE ticked.id = (SELECT workout_exercise_id FROM set_entries WHERE id = ?) AND session_id = ? AND (
       entry.id = ticked.id OR entry.superset_id = ticked.superset_id
       OR EXISTS (SELECT 1 FROM set_entries WHERE workout_exercise_id = entry.id AND done_at > ?)
     )`,
    [setId, workoutId, doneAt],
  )
  const setsById = await listExerciseSets(executor, rows.map(row => row.id))
  return rows.map(row => ({ ...row, sets: setsById.get(row.id) ?? [] }))
}

/** Returns the rest of the exercise's latest finished workout. */
export async function findLastRestSec(executor: SqlExecutor, exerciseId: string): Promise<number | null> {
  const row = await executor.findRow<{ restSec: number }>(
    `SELECT rest_sec AS restSec FROM exercise_summaries JOIN workout_exercises USING (session_id, exercise_id)
     WHERE exercise_id = ? ORDER BY started_at DESC LIMIT 1`,
    [exerciseId],
  )
  return row?.restSec ?? null
}

export async function getNextExerciseSortIndex(executor: SqlExecutor, workoutId: string): Promise<number> {
  const { sortIndex } = await executor.getRow<{ sortIndex: number }>(
    'SELECT coalesce(max(sort_index) + 1, 0) AS sortIndex FROM workout_exercises WHERE session_id = ?',
    [workoutId],
  )
  return sortIndex
}

function addSearchText<Row extends Partial<StoredWorkoutExercise>>(row: Row) {
  return { ...row, searchText: row.note && normalizeText(row.note) }
}

export function insertWorkoutExercises(executor: SqlExecutor, rows: readonly StoredWorkoutExercise[]) {
  return insertRows(executor, 'workout_exercises', rows.map(addSearchText))
}

export function updateWorkoutExercise(executor: SqlExecutor, id: string, changes: Partial<StoredWorkoutExercise>) {
  return updateRow(executor, 'workout_exercises', id, addSearchText(changes))
}

export function updateWorkoutExerciseOrder(executor: SqlExecutor, orderedIds: readonly string[]) {
  return updateSortOrder(executor, 'workout_exercises', orderedIds)
}

export function deleteWorkoutExerciseRow(executor: SqlExecutor, id: string) {
  return deleteRow(executor, 'workout_exercises', id)
}

export async function deleteEmptyWorkoutExercises(executor: SqlExecutor, workoutId: string) {
  await executor.runStatement(
    `DELETE FROM workout_exercises
     WHERE session_id = ? AND NOT EXISTS (SELECT 1 FROM set_entries WHERE workout_exercise_id = workout_exercises.id)`,
    [workoutId],
  )
}

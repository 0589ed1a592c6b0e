import type { SqlExecutor } from '@/db/database'
import type { SetEntry, SetValues, WorkoutSession } from '@/domain/gym/workout'
import { groupBy } from 'es-toolkit/array/groupBy'
import { deleteRow, insertRows, updateRow, updateRows } from '@/db/rows'

export interface SetEntryRow extends SetEntry {
  workoutExerciseId: string
  sortIndex: number
}

export const SET_VALUE_COLUMNS = 'set_type AS setType, weight_kg AS weightKg, reps, duration_sec AS durationSec'

/** A subquery for the latest other workout with an exercise. Its parameters are a session's `startedAt` and `id`. */
export function buildPreviousSessionQuery(exerciseIdColumn: string): string {
  return `SELECT session_id FROM exercise_summaries
    WHERE exercise_id = ${exerciseIdColumn} AND started_at <= ? AND session_id <> ? ORDER BY started_at DESC LIMIT 1`
}

function toSetValues({ setType, weightKg, reps, durationSec }: SetValues): SetValues {
  return { setType, weightKg, reps, durationSec }
}

export function toSetEntry({ id, setType, weightKg, reps, durationSec, rpe, doneAt }: SetEntry): SetEntry {
  return { id, setType, weightKg, reps, durationSec, rpe, doneAt }
}

export function groupByParentId<Row, Item>(rows: (Row & { parentId: string })[], toItem: (row: Row) => Item) {
  return new Map(Object.entries(groupBy(rows, row => row.parentId)).map(([parentId, group]) => [parentId, group.map(toItem)]))
}

/** Returns the sets by workout exercise ID. */
export async function listWorkoutSets(executor: SqlExecutor, workoutId: string): Promise<Map<string, SetEntry[]>> {
  return groupByParentId(await executor.listRows<SetEntry & { parentId: string }>(
    `SELECT workout_exercise_id AS parentId, id, ${SET_VALUE_COLUMNS}, rpe, done_at AS doneAt
     FROM set_entries WHERE workout_exercise_id IN (SELECT id FROM workout_exercises WHERE session_id = ?)
     ORDER BY workout_exercise_id, sort_index`,
    [workoutId],
  ), toSetEntry)
}

/** Returns, by exercise ID, the done sets of the latest other workout that started no later than `session`. */
export async function listPreviousSets(
  executor: SqlExecutor,
  exerciseIds: readonly string[],
  session: Pick<WorkoutSession, 'id' | 'startedAt'>,
): Promise<Map<string, SetValues[]>> {
  return groupByParentId(await executor.listRows<SetValues & { parentId: string }>(
    `SELECT exercise_id AS parentId, ${SET_VALUE_COLUMNS}
     FROM (SELECT DISTINCT value AS id FROM json_each(?)) AS requested
     CROSS JOIN workout_exercises ON exercise_id = requested.id AND session_id = (${buildPreviousSessionQuery('requested.id')})
     CROSS JOIN set_entries ON workout_exercise_id = workout_exercises.id AND done_at IS NOT NULL
     ORDER BY workout_exercises.sort_index, set_entries.sort_index`,
    [JSON.stringify(exerciseIds), session.startedAt, session.id],
  ), toSetValues)
}

export function findLastSet(executor: SqlExecutor, workoutExerciseId: string) {
  return executor.findRow<SetValues & { sortIndex: number }>(
    `SELECT ${SET_VALUE_COLUMNS}, sort_index AS sortIndex FROM set_entries
     WHERE workout_exercise_id = ? ORDER BY sort_index DESC LIMIT 1`,
    [workoutExerciseId],
  )
}

/** Returns null when the workout has no done set. */
export async function findLastDoneAt(executor: SqlExecutor, workoutId: string): Promise<number | null> {
  const { doneAt } = await executor.getRow<{ doneAt: number | null }>(
    `SELECT max(done_at) AS doneAt FROM set_entries
     WHERE workout_exercise_id IN (SELECT id FROM workout_exercises WHERE session_id = ?)`,
    [workoutId],
  )
  return doneAt
}

export function insertSetEntries(executor: SqlExecutor, rows: readonly SetEntryRow[]) {
  return insertRows(executor, 'set_entries', rows)
}

export function updateSetEntry(executor: SqlExecutor, setId: string, changes: Partial<SetEntry>) {
  return updateRow(executor, 'set_entries', setId, changes)
}

export function updateSetEntries(executor: SqlExecutor, sets: readonly SetEntry[]) {
  return updateRows(executor, 'set_entries', sets)
}

export function deleteSetEntry(executor: SqlExecutor, setId: string) {
  return deleteRow(executor, 'set_entries', setId)
}

export async function deleteExerciseSets(executor: SqlExecutor, workoutExerciseId: string) {
  await executor.runStatement('DELETE FROM set_entries WHERE workout_exercise_id = ?', [workoutExerciseId])
}

export async function deleteUndoneSets(executor: SqlExecutor, workoutId: string) {
  await executor.runStatement(
    `DELETE FROM set_entries
     WHERE done_at IS NULL AND workout_exercise_id IN (SELECT id FROM workout_exercises WHERE session_id = ?)`,
    [workoutId],
  )
}

import type { SqlExecutor } from '@/db/database'
import type { SetMetricKind } from '@/domain/gym/exercise'
import type { SetEntry, SetValues } from '@/domain/gym/workout'
import { groupBy } from 'es-toolkit/array/groupBy'
import { deleteRow, insertRows, updateRow, updateRows } from '@/db/rows'

export interface SetEntryRow extends SetEntry {
  workoutExerciseId: string
  sortIndex: number
}

export const SET_VALUE_COLUMNS = 'set_type AS setType, weight_kg AS weightKg, reps, duration_sec AS durationSec'

export function toSetEntry({ id, setType, weightKg, reps, durationSec, rpe, doneAt }: SetEntry): SetEntry {
  return { id, setType, weightKg, reps, durationSec, rpe, doneAt }
}

export function groupByParentId<Row, Item>(rows: (Row & { parentId: string })[], toItem: (row: Row) => Item) {
  return new Map(Object.entries(groupBy(rows, row => row.parentId)).map(([parentId, group]) => [parentId, group.map(toItem)]))
}

/** Returns the sets by workout exercise ID. */
export async function listExerciseSets(executor: SqlExecutor, workoutExerciseIds: readonly string[]) {
  return groupByParentId(await executor.listRows<SetEntry & { parentId: string }>(
    `SELECT workout_exercise_id AS parentId, id, ${SET_VALUE_COLUMNS}, rpe, done_at AS doneAt
     FROM set_entries WHERE workout_exercise_id IN (SELECT value FROM json_each(?))
     ORDER BY workout_exercise_id, sort_index`,
    [JSON.stringify(workoutExerciseIds)],
  ), toSetEntry)
}

/** In the order of the workout. */
export function listSetsWithExercise(executor: SqlExecutor, workoutId: string) {
  return executor.listRows<SetValues & Pick<SetEntryRow, 'workoutExerciseId' | 'sortIndex'> & { exerciseId: string }>(
    `SELECT exercise_id AS exerciseId, workout_exercise_id AS workoutExerciseId, set_entries.sort_index AS sortIndex,
       ${SET_VALUE_COLUMNS}
     FROM workout_exercises JOIN set_entries ON workout_exercise_id = workout_exercises.id
     WHERE session_id = ? ORDER BY workout_exercises.sort_index, set_entries.sort_index`,
    [workoutId],
  )
}

export function findLastSet(executor: SqlExecutor, workoutExerciseId: string) {
  return executor.findRow<SetValues & { sortIndex: number, setMetricKind: SetMetricKind }>(
    `SELECT ${SET_VALUE_COLUMNS}, set_entries.sort_index AS sortIndex, set_metric_kind AS setMetricKind
     FROM set_entries
     JOIN workout_exercises ON workout_exercises.id = workout_exercise_id JOIN exercises ON exercises.id = exercise_id
     WHERE workout_exercise_id = ? ORDER BY set_entries.sort_index DESC LIMIT 1`,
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

export interface DoneSetGroup {
  workoutExerciseId: string
  doneAt: number
  sets: readonly Omit<SetEntry, 'id' | 'doneAt'>[]
}

/** Inserts many sets, and binds what a group shares only once. A set's ID is that of its exercise, a dot and its index. */
export async function insertDoneSetGroups(executor: SqlExecutor, groups: readonly DoneSetGroup[]) {
  const tuples = groups.map(({ workoutExerciseId, doneAt, sets }) =>
    [workoutExerciseId, doneAt, sets.map(set => [set.setType, set.weightKg, set.reps, set.durationSec, set.rpe])])
  await executor.runStatement(
    `WITH parent (id, done_at, sets) AS MATERIALIZED (SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(?))
     INSERT INTO set_entries (id, workout_exercise_id, sort_index, done_at, set_type, weight_kg, reps, duration_sec, rpe)
     SELECT parent.id || '.' || key, parent.id, key, done_at, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
     FROM parent, json_each(sets)`,
    [JSON.stringify(tuples)],
  )
}

export function updateSetEntry(executor: SqlExecutor, setId: string, changes: Partial<SetEntry>) {
  return updateRow(executor, 'set_entries', setId, changes)
}

export function updateSetEntries(executor: SqlExecutor, sets: readonly (Partial<SetEntry> & { id: string })[]) {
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

import type { SqlExecutor } from '@/db/database'
import type { SetEntry, SetValues, WorkoutSession } from '@/domain/gym/workout'
import { deleteRow, insertRows, updateRow } from '@/db/rows'

export interface SetEntryRow extends SetEntry {
  workoutExerciseId: string
  sortIndex: number
}

const SET_VALUE_COLUMNS = 'set_type AS setType, weight_kg AS weightKg, reps, duration_sec AS durationSec'

/** A subquery for the latest other workout with an exercise. Its parameters are a session's `startedAt` and `id`. */
export function buildPreviousSessionQuery(exerciseIdColumn: string): string {
  return `SELECT session_id FROM exercise_summaries
    WHERE exercise_id = ${exerciseIdColumn} AND started_at <= ? AND session_id <> ? ORDER BY started_at DESC LIMIT 1`
}

function groupByParentId<Row extends { parentId: string }>(rows: Row[]) {
  const groups = new Map<string, Omit<Row, 'parentId'>[]>()
  for (const { parentId, ...values } of rows)
    groups.set(parentId, [...groups.get(parentId) ?? [], values])
  return groups
}

/** Returns the sets by workout exercise ID. */
export async function listWorkoutSets(executor: SqlExecutor, workoutId: string): Promise<Map<string, SetEntry[]>> {
  return groupByParentId(await executor.listRows<SetEntry & { parentId: string }>(
    `SELECT workout_exercise_id AS parentId, id, ${SET_VALUE_COLUMNS}, rpe, done_at AS doneAt
     FROM set_entries WHERE workout_exercise_id IN (SELECT id FROM workout_exercises WHERE session_id = ?)
     ORDER BY workout_exercise_id, sort_index`,
    [workoutId],
  ))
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
  ))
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

/** Copies the values of a working set into the empty fields of its exercise's later undone sets. */
export async function updateLaterEmptySets(executor: SqlExecutor, setId: string) {
  await executor.runStatement(
    `UPDATE set_entries AS later
     SET weight_kg = coalesce(later.weight_kg, source.weight_kg), reps = coalesce(later.reps, source.reps),
       duration_sec = coalesce(later.duration_sec, source.duration_sec)
     FROM set_entries AS source
     WHERE source.id = ? AND source.set_type <> 'warm-up' AND later.workout_exercise_id = source.workout_exercise_id
       AND later.sort_index > source.sort_index AND later.done_at IS NULL`,
    [setId],
  )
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

import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { CatalogueExercise, Exercise, ExerciseDefinition } from '@/domain/gym/exercise'
import { uniq } from 'es-toolkit/array/uniq'
import { deleteRow, updateRow, updateRows, upsertRows } from '@/db/rows'
import { toNameKey } from '@/domain/gym/exercise-names'

const IS_REFERENCED = `(
  EXISTS (SELECT 1 FROM workout_exercises WHERE exercise_id = exercises.id)
  OR EXISTS (SELECT 1 FROM routine_items WHERE exercise_id = exercises.id)
)`

export function toSearchText(nameKeys: readonly string[]): string {
  return `| ${nameKeys.join(' | ')} |`
}

function toExerciseRow(exercise: CatalogueExercise, catalogueIndex: number | null) {
  const nameKeys = uniq([exercise.name, ...exercise.aliases].map(toNameKey))
  return {
    id: exercise.id,
    name: exercise.name,
    nameKey: nameKeys[0],
    searchText: toSearchText(nameKeys),
    description: exercise.description,
    primaryMuscles: JSON.stringify(exercise.primaryMuscles),
    secondaryMuscles: JSON.stringify(exercise.secondaryMuscles),
    equipment: exercise.equipment,
    setMetricKind: exercise.setMetricKind,
    catalogueIndex,
    isArchived: false,
  }
}

export function upsertSearchWords(executor: SqlExecutor, rows: readonly { searchText: string }[]) {
  const words = uniq(rows.flatMap(row => row.searchText.match(/[^| ]+/g) ?? []))
  return upsertRows(executor, 'exercise_words', words.map(word => ({ word })))
}

async function upsertExerciseRows(executor: SqlExecutor, rows: ReturnType<typeof toExerciseRow>[]) {
  await upsertRows(executor, 'exercises', rows)
  await upsertSearchWords(executor, rows)
}

/** Matches a name or an alias by `toNameKey`. A name takes precedence over an alias, and a custom exercise over the catalogue. */
export async function findExerciseIdByName(executor: SqlExecutor, name: string): Promise<string | null> {
  const nameKey = toNameKey(name)
  const row = await executor.findRow<{ id: string }>(
    'SELECT id FROM exercises WHERE instr(search_text, ?) ORDER BY name_key <> ?, is_archived, catalogue_index LIMIT 1',
    [`| ${nameKey} |`, nameKey],
  )
  return row?.id ?? null
}

export async function listCustomExerciseIds(executor: SqlExecutor): Promise<string[]> {
  return (await executor.listRows<{ id: string }>('SELECT id FROM exercises WHERE catalogue_index IS NULL')).map(row => row.id)
}

export async function listCatalogueNameKeys(executor: SqlExecutor): Promise<string[]> {
  const { nameKeys } = await executor.getRow<{ nameKeys: string }>(
    'SELECT json_group_array(name_key) AS nameKeys FROM exercises WHERE catalogue_index IS NOT NULL AND NOT is_archived',
  )
  return JSON.parse(nameKeys)
}

export async function findCatalogueVersion(executor: SqlExecutor): Promise<string | null> {
  const row = await executor.findRow<{ version: string }>('SELECT version FROM exercise_catalogue')
  return row?.version ?? null
}

/** The rules of `toNameKey` can change together with the catalogue. */
async function updateCustomNameKeys(executor: SqlExecutor) {
  const exercises = await executor.listRows<Pick<Exercise, 'id' | 'name'>>(
    'SELECT id, name FROM exercises WHERE catalogue_index IS NULL',
  )
  const rows = exercises.map(({ id, name }) => ({ id, nameKey: toNameKey(name), searchText: toSearchText([toNameKey(name)]) }))
  await updateRows(executor, 'exercises', rows)
  await upsertSearchWords(executor, rows)
}

/** An exercise that `catalogue` no longer lists is archived, so that history can still refer to it. */
export async function upsertCatalogue(executor: SqlExecutor, version: string, catalogue: readonly CatalogueExercise[]) {
  await executor.runStatement('UPDATE exercises SET is_archived = 1 WHERE catalogue_index IS NOT NULL')
  await upsertExerciseRows(executor, catalogue.map(toExerciseRow))
  await updateCustomNameKeys(executor)
  await upsertRows(executor, 'exercise_catalogue', [{ id: 1, version }])
}

export function upsertCustomExercises(executor: SqlExecutor, exercises: readonly ExerciseDefinition[]) {
  return upsertExerciseRows(executor, exercises.map(exercise => toExerciseRow({ ...exercise, aliases: [] }, null)))
}

export async function listExercises(executor: SqlExecutor, exerciseIds: readonly string[]): Promise<Exercise[]> {
  const rows = await executor.listRows<SqlRow<Exercise>>(
    `SELECT id, name, description, primary_muscles AS primaryMuscles, secondary_muscles AS secondaryMuscles, equipment,
       set_metric_kind AS setMetricKind, catalogue_index IS NULL AS isCustom, is_archived AS isArchived,
       ${IS_REFERENCED} AS isReferenced
     FROM exercises WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(exerciseIds)],
  )
  return rows.map(row => ({
    ...row,
    primaryMuscles: JSON.parse(row.primaryMuscles),
    secondaryMuscles: JSON.parse(row.secondaryMuscles),
    isCustom: row.isCustom === 1,
    isArchived: row.isArchived === 1,
    isReferenced: row.isReferenced === 1,
  }))
}

export async function findExercise(executor: SqlExecutor, exerciseId: string): Promise<Exercise | null> {
  const [exercise] = await listExercises(executor, [exerciseId])
  return exercise ?? null
}

/** Finds another exercise with the name of `exercise`. A name that `exercise` already has is no conflict. */
export function findNameConflict(executor: SqlExecutor, exercise: { id?: string, name: string }) {
  return executor.findRow<SqlRow<Pick<Exercise, 'name' | 'isArchived'>>>(
    `SELECT name, is_archived AS isArchived FROM exercises AS other
     WHERE name_key = ? AND NOT EXISTS (SELECT 1 FROM exercises WHERE id = ? AND name_key = other.name_key)
       AND (catalogue_index IS NULL OR NOT is_archived)
     ORDER BY is_archived LIMIT 1`,
    [toNameKey(exercise.name), exercise.id ?? null],
  )
}

export function updateExerciseArchived(executor: SqlExecutor, { id, isArchived }: Pick<Exercise, 'id' | 'isArchived'>) {
  return updateRow(executor, 'exercises', id, { isArchived })
}

/** Foreign keys reject the deletion of an exercise that a workout or routine refers to. */
export function deleteExercise(executor: SqlExecutor, exerciseId: string) {
  return deleteRow(executor, 'exercises', exerciseId)
}

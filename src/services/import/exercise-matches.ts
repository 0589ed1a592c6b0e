import type { ImportChoices } from './import-plan'
import type { SqlExecutor } from '@/db/database'
import type { Exercise } from '@/domain/gym/exercise'
import type { SourceExercise } from '@/domain/import/workouts/imported-set'
import type { WorkoutFile } from '@/domain/import/workouts/parse-workout-csv'
import type { ServiceContext } from '@/services/dependencies'
import { compact } from 'es-toolkit/array/compact'
import { findExerciseIdByName, listCatalogueNameKeys, listCustomExerciseIds, listExercises } from '@/db/gym/exercises'
import { listExistingRecords } from '@/db/import/import-records'
import { toLiteralNameKey } from '@/domain/gym/exercise-names'
import { isReliableMatch } from '@/domain/import/workouts/library-match'
import { matchExercises, toMatchKey } from '@/domain/import/workouts/match-exercises'
import { i18n } from '@/lib/i18n'
import { yieldIfDue } from '@/lib/yield'

/** Replaces each exercise ID of `entries` with its exercise, and leaves out an entry without one. */
async function loadExercisesByKey<Key>(executor: SqlExecutor, entries: [Key, string | null][]): Promise<[Key, Exercise][]> {
  const exercises = await listExercises(executor, compact(entries.map(([, exerciseId]) => exerciseId)))
  const exerciseById = new Map<string | null, Exercise>(exercises.map(exercise => [exercise.id, exercise]))
  return entries.filter(([, id]) => exerciseById.has(id)).map(([key, id]) => [key, exerciseById.get(id)!])
}

async function loadLibraryMatches(executor: SqlExecutor, sourceExercises: readonly SourceExercise[]) {
  const entries: [SourceExercise, string | null][] = []
  for (const sourceExercise of sourceExercises) {
    entries.push([sourceExercise, await findExerciseIdByName(executor, sourceExercise.name)])
    await yieldIfDue()
  }
  return new Map((await loadExercisesByKey(executor, entries))
    .filter(([sourceExercise, exercise]) => isReliableMatch(sourceExercise, exercise))
    .map(([sourceExercise, exercise]) => [sourceExercise.id, exercise]))
}

async function loadPreviousTargets(executor: SqlExecutor, { source, sourceExercises }: WorkoutFile) {
  const matchKeys = sourceExercises.flatMap(exercise => exercise.shapes.map(shape => toMatchKey(exercise, shape)))
  const records = (await listExistingRecords(executor, 'exerciseMatch', matchKeys)).filter(record => record.source === source)
  return new Map(await loadExercisesByKey(executor, records.map(record => [record.sourceKey, record.recordId])))
}

async function loadChosenExercises(executor: SqlExecutor, { exerciseIds = {} }: ImportChoices) {
  const entries = Object.entries(exerciseIds).map(([name, id]): [string, string | null] => [toLiteralNameKey(name), id])
  const exerciseBySourceId = new Map(await loadExercisesByKey(executor, entries))
  return new Map(entries.map(([sourceId]) => [sourceId, exerciseBySourceId.get(sourceId) ?? null]))
}

/** Returns one match per source exercise of `file`, in their order. */
export async function loadExerciseMatches({ database, generateId }: ServiceContext, file: WorkoutFile, choices: ImportChoices) {
  return matchExercises({
    sourceExercises: file.sourceExercises,
    libraryMatches: await loadLibraryMatches(database, file.sourceExercises),
    previousTargets: await loadPreviousTargets(database, file),
    chosenExercises: await loadChosenExercises(database, choices),
    customExercises: await listExercises(database, await listCustomExerciseIds(database)),
    catalogueNameKeys: new Set(await listCatalogueNameKeys(database)),
    generateId,
    appName: i18n.t(`sources.${file.source}`, { ns: 'import' }),
    formatKind: kind => i18n.t(`names.kinds.${kind}`, { ns: 'import' }),
  })
}

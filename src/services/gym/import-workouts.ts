import type { LoggedWorkout } from './logged-workouts'
import type { SqlExecutor } from '@/db/database'
import type { CardioSession } from '@/domain/cardio/cardio-session'
import type { ExerciseDefinition } from '@/domain/gym/exercise'
import type { ImportedWorkout, ParsedWorkoutCsv } from '@/domain/gym/import/parse-workout-csv'
import type { ImportedSet, ImportUnits } from '@/domain/gym/import/row-parser'
import type { PickedDocument } from '@/platform/documents'
import type { ServiceContext } from '@/services/dependencies'
import { compact } from 'es-toolkit/array/compact'
import { partition } from 'es-toolkit/array/partition'
import { uniq } from 'es-toolkit/array/uniq'
import { zip } from 'es-toolkit/array/zip'
import { memoize } from 'es-toolkit/function/memoize'
import { insertCardioSessions } from '@/db/cardio/cardio-sessions'
import { findExerciseIdByName, upsertCustomExercises } from '@/db/gym/exercises'
import { insertWorkoutImports, listImportKeys } from '@/db/settings/workout-imports'
import { computeTotals } from '@/domain/cardio/cardio-session'
import { getMinuteOfDay, MS_PER_SECOND, toLocalDate } from '@/domain/date'
import { toNameKey } from '@/domain/gym/exercise-names'
import { InvalidFileError } from '@/domain/gym/import/import-error'
import { parseWorkoutCsv } from '@/domain/gym/import/parse-workout-csv'
import { groupIntoExercises, toCardioSegment, toCustomExercise } from '@/domain/gym/import/set-mapping'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { commitWrite } from '@/services/commit-write'
import { storeLoggedWorkouts } from './logged-workouts'

const MAX_FILE_SIZE_MB = 50

/** What importing `document` would add. */
export interface ImportPlan extends Omit<ParsedWorkoutCsv, 'workouts'> {
  document: PickedDocument
  units: ImportUnits
  workouts: (LoggedWorkout & { importKey: string })[]
  cardioSessions: { importKey: string, session: CardioSession }[]
  newExercises: ExerciseDefinition[]
  duplicateCount: number
}

async function readCsvText({ documents }: ServiceContext, document: PickedDocument): Promise<string> {
  if (document.sizeBytes > MAX_FILE_SIZE_MB * 1e6)
    throw new InvalidFileError('oversized', { maxSize: MAX_FILE_SIZE_MB, sizeBytes: document.sizeBytes })
  return documents.readText(document.uri).catch((error) => {
    throw new InvalidFileError('encoding', { cause: String(error) })
  })
}

async function parseDocument(context: ServiceContext, document: PickedDocument, units: ImportUnits) {
  try {
    return parseWorkoutCsv(await readCsvText(context, document), units)
  }
  catch (error) {
    throw error instanceof InvalidFileError
      ? new UserFacingError(error.message, i18n.t(`import.errors.${error.code}`, { ns: 'settings', ...error.values }))
      : error
  }
}

async function matchExerciseNames(executor: SqlExecutor, workouts: readonly ImportedWorkout[]) {
  const exerciseIdByName = new Map<string, string | null>()
  for (const name of uniq(workouts.flatMap(workout => workout.sets.map(set => set.exerciseName))))
    exerciseIdByName.set(name, await findExerciseIdByName(executor, name))
  return exerciseIdByName
}

/** Uses the local start to the minute, because a spreadsheet drops seconds and the phone's time zone can change. */
function toImportKey(kind: 'gym' | 'cardio', { startedAt, name }: ImportedWorkout): string {
  return `${kind} ${toLocalDate(startedAt)} ${getMinuteOfDay(startedAt)} ${name}`
}

function toCardioSession(id: string, { startedAt, note }: ImportedWorkout, sets: readonly ImportedSet[]): CardioSession {
  const segments = compact(sets.map(toCardioSegment))
  const endedAt = startedAt + computeTotals(segments).durationSec * MS_PER_SECOND
  const notes = uniq(compact([note, ...sets.map(set => set.note)]))
  return { id, startedAt, endedAt, resumedAt: null, pausedAt: null, segments, note: notes.join('\n') }
}

/** Reads and matches a CSV export without storing anything. */
export async function planWorkoutImport(context: ServiceContext, document: PickedDocument, units: ImportUnits) {
  const { database, generateId } = context
  const { workouts, ...details } = await parseDocument(context, document, units)
  const exerciseIdByName = await matchExerciseNames(database, workouts)
  const storedKeys = await listImportKeys(database)
  const defaultName = i18n.t('workout.defaultName', { ns: 'gym' })
  const plan: ImportPlan = { ...details, document, units, workouts: [], cardioSessions: [], newExercises: [], duplicateCount: 0 }

  const getNewExercise = memoize((set: ImportedSet) => {
    const exercise = toCustomExercise(generateId(), set)
    plan.newExercises.push(exercise)
    return exercise
  }, { getCacheKey: set => toNameKey(set.exerciseName) })
  const getExerciseId = (set: ImportedSet) => exerciseIdByName.get(set.exerciseName) ?? getNewExercise(set).id
  const isCardioSet = (set: ImportedSet) => !exerciseIdByName.get(set.exerciseName) && toCardioSegment(set) !== null

  for (const workout of workouts) {
    const gymKey = toImportKey('gym', workout)
    const cardioKey = toImportKey('cardio', workout)
    if (storedKeys.has(gymKey) || storedKeys.has(cardioKey)) {
      plan.duplicateCount++
      continue
    }
    const [cardioSets, gymSets] = partition(workout.sets, isCardioSet)
    if (gymSets.length > 0) {
      const exercises = groupIntoExercises(gymSets, getExerciseId)
      plan.workouts.push({ ...workout, name: workout.name || defaultName, exercises, importKey: gymKey })
    }
    if (cardioSets.length > 0)
      plan.cardioSessions.push({ session: toCardioSession(generateId(), workout, cardioSets), importKey: cardioKey })
  }
  return plan
}

/** Stores a plan in one transaction. Imported workouts are not queued for the health store. */
export function importWorkouts(context: ServiceContext, { workouts, cardioSessions, newExercises }: ImportPlan) {
  return commitWrite(context, ['exercises', 'finishedWorkouts', 'cardio'], async (transaction) => {
    await upsertCustomExercises(transaction, newExercises)
    const workoutIds = await storeLoggedWorkouts(context, transaction, workouts)
    await insertCardioSessions(transaction, cardioSessions.map(({ session }) => session))
    await insertWorkoutImports(transaction, [
      ...zip(workouts, workoutIds).map(([{ importKey }, workoutId]) => ({ importKey, workoutId })),
      ...cardioSessions.map(({ importKey, session }) => ({ importKey, cardioSessionId: session.id })),
    ])
  })
}

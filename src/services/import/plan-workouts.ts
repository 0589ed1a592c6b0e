import type { ImportChoices, SourcePlan, UnitQuestion } from './import-plan'
import type { RecordLookup } from './new-items'
import type { PlannedWorkout } from './store-workouts'
import type { SqlExecutor } from '@/db/database'
import type { ComparedSet, SetCounts } from '@/domain/import/workouts/added-sets'
import type { SourceExercise } from '@/domain/import/workouts/imported-set'
import type { ImportedWorkout, WorkoutFile } from '@/domain/import/workouts/parse-workout-csv'
import type { MatchedSet } from '@/domain/import/workouts/set-mapping'
import type { ServiceContext } from '@/services/dependencies'
import { chunk } from 'es-toolkit/array/chunk'
import { compact } from 'es-toolkit/array/compact'
import { maxBy } from 'es-toolkit/array/maxBy'
import { uniq } from 'es-toolkit/array/uniq'
import { range } from 'es-toolkit/math/range'
import { findCardioSession } from '@/db/cardio/cardio-sessions'
import { listSetsWithExercise } from '@/db/gym/set-entries'
import { listExistingRecords } from '@/db/import/import-records'
import { createSkipLog, processOrSkipRow } from '@/domain/import/import-error'
import { listAddedSets, sumSetCounts } from '@/domain/import/workouts/added-sets'
import { countRunSets, groupSets, listMatchedRuns, listMatchedSets, validateWorkoutSize } from '@/domain/import/workouts/set-mapping'
import { forEachYielding, yieldIfDue } from '@/lib/yield'
import { loadExerciseMatches } from './exercise-matches'
import { excludeDeletedItems, LOOKUP_BATCH_SIZE } from './new-items'
import { storeWorkouts } from './store-workouts'

/** What earlier imports stored of one workout of the file. */
interface KnownWorkout {
  workoutId: string | null
  cardioSessionIds: string[]
  setCounts: SetCounts
}

const WORKOUT_LOOKUP: RecordLookup<ImportedWorkout> = { kinds: ['workout', 'cardio'], listKeys: workout => [workout.sourceKey] }

async function loadKnownWorkouts(executor: SqlExecutor, workouts: readonly ImportedWorkout[]) {
  const knownByKey = new Map<string, KnownWorkout>()
  const sourceKeys = workouts.map(workout => workout.sourceKey)
  for (const kind of ['workout', 'workoutUpdate', 'cardio'] as const) {
    for (const { recordId, sourceKey, setCounts } of await listExistingRecords(executor, kind, sourceKeys)) {
      const known = knownByKey.get(sourceKey) ?? { workoutId: null, cardioSessionIds: [], setCounts: [] }
      if (kind === 'cardio')
        known.cardioSessionIds.push(recordId)
      else
        known.workoutId = recordId
      known.setCounts.push(...setCounts)
      knownByKey.set(sourceKey, known)
    }
  }
  return knownByKey
}

async function loadStoredSets(executor: SqlExecutor, { workoutId, cardioSessionIds }: KnownWorkout): Promise<ComparedSet[]> {
  const gymSets = workoutId === null ? [] : await listSetsWithExercise(executor, workoutId)
  const sessions = compact(await Promise.all(cardioSessionIds.map(sessionId => findCardioSession(executor, sessionId))))
  const segments = sessions.flatMap(session => session.segments)
  return [...gymSets, ...segments.map(({ durationSec }) => (
    { exerciseId: null, weightKg: null, reps: null, durationSec: durationSec || null }
  ))]
}

async function generateDescendingIds(generateId: () => string, idCount: number): Promise<string[]> {
  const ids: string[] = []
  await forEachYielding(range(idCount), () => ids.push(generateId()))
  return ids.sort().reverse()
}

/** Calls `onWorkout` for each new workout, and for each known one with `addedSets`. Returns the number of the others. */
async function forEachNewWorkout(
  { database, generateId }: ServiceContext,
  workouts: readonly ImportedWorkout[],
  listSets: (workout: ImportedWorkout) => MatchedSet[],
  onWorkout: (planned: PlannedWorkout, addedSets?: MatchedSet[]) => void,
): Promise<number> {
  // Ascending IDs append to the indexes, which is faster than inserting at random positions.
  const newIds = await generateDescendingIds(generateId, workouts.length)
  let duplicateCount = 0
  for (const batch of chunk(workouts, LOOKUP_BATCH_SIZE)) {
    const knownByKey = await loadKnownWorkouts(database, batch)
    for (const workout of batch) {
      const known = knownByKey.get(workout.sourceKey)
      if (!known) {
        onWorkout({ workout, id: newIds.pop()!, isStored: false, setIndexes: null })
      }
      else if (workout.setCount > sumSetCounts(known.setCounts)) {
        const sets = listSets(workout)
        const addedSets = listAddedSets(sets, await loadStoredSets(database, known), known.setCounts)
        const setIndexes = addedSets.map(set => sets.indexOf(set))
        onWorkout({ workout, id: known.workoutId ?? newIds.pop()!, isStored: known.workoutId !== null, setIndexes }, addedSets)
      }
      else {
        duplicateCount++
      }
      await yieldIfDue()
    }
  }
  return duplicateCount
}

/** Each example is the highest value of the exercise with the highest sum, which the user is likely to recognise. */
function listUnitQuestions(sourceExercises: SourceExercise[]): UnitQuestion[] {
  return (['weight', 'distance'] as const).flatMap((measure) => {
    const exercise = maxBy(sourceExercises, ({ unitlessTotals }) => unitlessTotals[measure].sum)
    const value = exercise?.unitlessTotals[measure].max
    return exercise && value ? { unitName: `${measure}Unit` as const, exerciseName: exercise.name, value } : []
  })
}

export async function planWorkouts(context: ServiceContext, file: WorkoutFile, choices: ImportChoices): Promise<SourcePlan> {
  const matches = await loadExerciseMatches(context, file, choices)
  // Until the user has chosen, these units only serve the counts.
  const units = { weightUnit: choices.weightUnit ?? 'kg', distanceUnit: choices.distanceUnit ?? 'km' }
  const listSets = (workout: ImportedWorkout) => listMatchedSets(workout, matches, units)
  const skipLog = createSkipLog(file.skipLog)
  const counts = { workouts: 0, updatedWorkouts: 0, sets: 0, cardio: 0 }
  const plannedWorkouts: PlannedWorkout[] = []
  const exerciseIds = new Set<string>()
  const setCountByMatch = new Map<SourceExercise, number>()

  function addWorkout(planned: PlannedWorkout, addedSets?: MatchedSet[]) {
    const runs = listMatchedRuns(planned.workout, matches)
    validateWorkoutSize(planned.workout, runs)
    const newRuns = addedSets?.map(({ match, exerciseId }) => ({ match, exerciseId, setCount: 1 })) ?? runs
    const { blocks, gymSets, cardioSets } = groupSets(newRuns)
    newRuns.forEach(({ match, setCount }) => setCountByMatch.set(match, (setCountByMatch.get(match) ?? 0) + setCount))
    plannedWorkouts.push(planned)
    blocks.forEach(block => exerciseIds.add(block[0]!.exerciseId!))
    counts[planned.isStored ? 'updatedWorkouts' : 'workouts'] += Number(blocks.length > 0)
    counts.sets += countRunSets(gymSets)
    counts.cardio += Number(cardioSets.length > 0)
  }

  const { items: workouts, deletedCount } = await excludeDeletedItems(context.database, file.workouts, WORKOUT_LOOKUP, choices)
  const duplicateCount = await forEachNewWorkout(context, workouts, listSets, (planned, addedSets) =>
    processOrSkipRow(skipLog, planned.workout.rowNumber, () => addWorkout(planned, addedSets)))
  const newExercises = uniq(compact(matches.flatMap(match => Object.values(match.targetByShape))))
    .filter(target => target.isNew && exerciseIds.has(target.id))
  const exerciseMatches = matches.filter(match => match.shapes.length > 0)
    .map(match => ({ ...match, newSetCount: setCountByMatch.get(match) ?? 0 }))
  const unitQuestions = plannedWorkouts.length > 0 ? listUnitQuestions(file.sourceExercises) : []
  return {
    counts: { ...counts, exercises: newExercises.length },
    duplicateCount,
    deletedCount,
    skipLog,
    target: { name: counts.sets > 0 ? 'WorkoutHistory' : 'Cardio' },
    hasOpenQuestions: unitQuestions.some(({ unitName }) => !choices[unitName]),
    unitQuestions,
    exerciseMatches: plannedWorkouts.length > 0 ? exerciseMatches : [],
    storeRows: writer => storeWorkouts(context, writer, { plannedWorkouts, listSets, matches, newExercises, exerciseIds }),
  }
}

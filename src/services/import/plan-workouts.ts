import type { ImportChoices, SourcePlan, UnitQuestion } from './import-plan'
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
import { findCardioSession } from '@/db/cardio/cardio-sessions'
import { listSetsWithExercise } from '@/db/gym/set-entries'
import { listExistingRecords } from '@/db/import/import-records'
import { createSkipLog, processOrSkipRow } from '@/domain/import/import-error'
import { listAddedSets, sumSetCounts } from '@/domain/import/workouts/added-sets'
import { groupSets, listMatchedSets, validateWorkoutSize } from '@/domain/import/workouts/set-mapping'
import { yieldIfDue } from '@/lib/yield'
import { loadExerciseMatches } from './exercise-matches'
import { LOOKUP_BATCH_SIZE } from './new-items'
import { storeWorkouts } from './store-workouts'

/** What earlier imports stored of one workout of the file. */
interface KnownWorkout {
  workoutId: string | null
  cardioSessionIds: string[]
  setCounts: SetCounts
}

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

/** Calls `onWorkout` for each workout that has sets which are not stored yet. Returns the number of the others. */
async function forEachNewWorkout(
  executor: SqlExecutor,
  workouts: readonly ImportedWorkout[],
  listSets: (workout: ImportedWorkout) => MatchedSet[],
  onWorkout: (planned: PlannedWorkout, newSets: MatchedSet[]) => void,
): Promise<number> {
  let duplicateCount = 0
  for (const batch of chunk(workouts, LOOKUP_BATCH_SIZE)) {
    const knownByKey = await loadKnownWorkouts(executor, batch)
    for (const workout of batch) {
      const known = knownByKey.get(workout.sourceKey)
      if (!known) {
        onWorkout({ workout, storedWorkoutId: null, setIndexes: null }, listSets(workout))
      }
      else if (workout.setCount > sumSetCounts(known.setCounts)) {
        const sets = listSets(workout)
        const addedSets = listAddedSets(sets, await loadStoredSets(executor, known), known.setCounts)
        onWorkout({ workout, storedWorkoutId: known.workoutId, setIndexes: addedSets.map(set => sets.indexOf(set)) }, addedSets)
      }
      else {
        duplicateCount++
      }
      await yieldIfDue()
    }
  }
  return duplicateCount
}

/** Each example is the highest value of the exercise with the highest sum, which is one that the user knows well. */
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

  function addWorkout(planned: PlannedWorkout, newSets: MatchedSet[]) {
    const { blocks, cardioSets } = groupSets(newSets)
    validateWorkoutSize(planned.workout, planned.setIndexes ? groupSets(listSets(planned.workout)) : { blocks, cardioSets })
    plannedWorkouts.push(planned)
    blocks.forEach(block => exerciseIds.add(block[0]!.exerciseId!))
    counts[planned.storedWorkoutId ? 'updatedWorkouts' : 'workouts'] += Number(blocks.length > 0)
    counts.sets += newSets.length - cardioSets.length
    counts.cardio += Number(cardioSets.length > 0)
  }

  const duplicateCount = await forEachNewWorkout(context.database, file.workouts, listSets, (planned, newSets) =>
    processOrSkipRow(skipLog, planned.workout.rowNumber, () => addWorkout(planned, newSets)))
  const newExercises = uniq(compact(matches.flatMap(match => Object.values(match.targetByShape))))
    .filter(target => target.isNew && exerciseIds.has(target.id))
  const unitQuestions = plannedWorkouts.length > 0 ? listUnitQuestions(file.sourceExercises) : []
  return {
    counts: { ...counts, exercises: newExercises.length },
    duplicateCount,
    skipLog,
    target: { name: counts.sets > 0 ? 'WorkoutHistory' : 'Cardio' },
    hasOpenQuestions: unitQuestions.some(({ unitName }) => !choices[unitName]),
    unitQuestions,
    exerciseMatches: plannedWorkouts.length > 0 ? matches.filter(match => Object.keys(match.targetByShape).length > 0) : [],
    storeRows: writer => storeWorkouts(context, writer, { plannedWorkouts, listSets, matches, newExercises, exerciseIds }),
  }
}

import type { ImportWriter } from './import-plan'
import type { SqlExecutor } from '@/db/database'
import type { ExerciseMatch, ExerciseTarget } from '@/domain/import/workouts/match-exercises'
import type { ImportedWorkout } from '@/domain/import/workouts/parse-workout-csv'
import type { GroupedSets, MatchedSet } from '@/domain/import/workouts/set-mapping'
import type { ServiceContext } from '@/services/dependencies'
import { maxBy } from 'es-toolkit/array/maxBy'
import { insertCardioSessions } from '@/db/cardio/cardio-sessions'
import { upsertCustomExercises } from '@/db/gym/exercises'
import { updateExerciseRecords } from '@/db/gym/records'
import { insertSetEntries, listSetsWithExercise } from '@/db/gym/set-entries'
import { deleteSummaries, insertSummaries } from '@/db/gym/summaries'
import { getNextExerciseSortIndex, insertWorkoutExercises } from '@/db/gym/workout-exercises'
import { DEFAULT_REST_SEC } from '@/domain/gym/workout'
import { countSetsBySource } from '@/domain/import/workouts/added-sets'
import { toMatchKey } from '@/domain/import/workouts/match-exercises'
import { groupSets, toCardioSession, toLoggedExercise } from '@/domain/import/workouts/set-mapping'
import { i18n } from '@/lib/i18n'
import { insertLoggedWorkouts } from '@/services/gym/logged-workouts'

/** It holds no sets, so that only those of the current batch are unpacked at any time. */
export interface PlannedWorkout {
  workout: ImportedWorkout
  /** Of the gym workout that receives its sets. */
  id: string
  /** An earlier import has stored that gym workout. */
  isStored: boolean
  /** The indexes of the sets to store. null is all of them. */
  setIndexes: number[] | null
}

interface WorkoutPlan {
  plannedWorkouts: PlannedWorkout[]
  listSets: (workout: ImportedWorkout) => MatchedSet[]
  matches: ExerciseMatch[]
  newExercises: ExerciseTarget[]
  /** The exercises that receive sets. */
  exerciseIds: ReadonlySet<string>
}

type UnpackedWorkout = PlannedWorkout & GroupedSets

const MAX_BATCH_SET_COUNT = 2500
const MAX_BATCH_WORKOUT_COUNT = 250

async function storeNewWorkouts(writer: ImportWriter, workouts: readonly UnpackedWorkout[]) {
  const defaultName = i18n.t('workout.defaultName', { ns: 'gym' })
  await insertLoggedWorkouts(writer.transaction, workouts.map(({ id, workout, blocks }) => (
    { ...workout, id, name: workout.name || defaultName, exercises: blocks.map(toLoggedExercise) }
  )))
  await writer.insertRecords('workout', workouts.map(({ id, workout, gymSets }) => (
    { recordId: id, sourceKey: workout.sourceKey, setCounts: countSetsBySource(gymSets) }
  )))
}

async function storeCardio({ generateId }: ServiceContext, writer: ImportWriter, workouts: readonly UnpackedWorkout[]) {
  const sessions = workouts.map(({ workout, cardioSets }) => toCardioSession(generateId(), workout, cardioSets))
  await insertCardioSessions(writer.transaction, sessions)
  await writer.insertRecords('cardio', workouts.map(({ workout, cardioSets }, workoutIndex) => (
    { recordId: sessions[workoutIndex]!.id, sourceKey: workout.sourceKey, setCounts: countSetsBySource(cardioSets) }
  )))
}

/** Appends `block` to the workout's last entry for its exercise, or else as a new entry. Returns the IDs of the sets. */
async function appendSets(
  { generateId }: ServiceContext,
  transaction: SqlExecutor,
  planned: PlannedWorkout,
  block: MatchedSet[],
) {
  const sessionId = planned.id
  const { sets, ...exercise } = toLoggedExercise(block)
  const lastSet = (await listSetsWithExercise(transaction, sessionId)).findLast(set => set.exerciseId === exercise.exerciseId)
  const { workoutExerciseId, sortIndex: lastSortIndex } = lastSet ?? { workoutExerciseId: generateId(), sortIndex: -1 }
  if (!lastSet) {
    const sortIndex = await getNextExerciseSortIndex(transaction, sessionId)
    const row = { ...exercise, id: workoutExerciseId, sessionId, sortIndex, restSec: DEFAULT_REST_SEC }
    await insertWorkoutExercises(transaction, [row])
  }
  const rows = sets.map(({ setType, weightKg, reps, durationSec, rpe }, setIndex) => {
    const values = { setType, weightKg, reps, durationSec, rpe, doneAt: planned.workout.endedAt }
    return { id: generateId(), workoutExerciseId, sortIndex: lastSortIndex + 1 + setIndex, ...values }
  })
  await insertSetEntries(transaction, rows)
  return rows.map(row => row.id)
}

async function storeAddedSets(context: ServiceContext, { transaction, insertRecords }: ImportWriter, planned: UnpackedWorkout) {
  const recordId = planned.id
  for (const block of planned.blocks) {
    const setIds = await appendSets(context, transaction, planned, block)
    await insertRecords('set', setIds.map(setId => ({ recordId: setId })))
  }
  await deleteSummaries(transaction, [recordId])
  await insertSummaries(transaction, [recordId])
  const setCounts = countSetsBySource(planned.gymSets)
  await insertRecords('workoutUpdate', [{ recordId, sourceKey: planned.workout.sourceKey, setCounts }])
}

/** Imported workouts are not queued for the health store and log no habits. */
export async function storeWorkouts(context: ServiceContext, writer: ImportWriter, plan: WorkoutPlan) {
  const { plannedWorkouts, listSets, matches, newExercises, exerciseIds } = plan

  function unpackWorkout(planned: PlannedWorkout): UnpackedWorkout {
    const sets = listSets(planned.workout)
    return { ...planned, ...groupSets(planned.setIndexes?.map(setIndex => sets[setIndex]!) ?? sets) }
  }

  async function storeBatch(batch: PlannedWorkout[]) {
    const workouts = batch.map(unpackWorkout)
    const gymWorkouts = workouts.filter(workout => workout.blocks.length > 0)
    await storeNewWorkouts(writer, gymWorkouts.filter(({ isStored }) => !isStored))
    await storeCardio(context, writer, workouts.filter(workout => workout.cardioSets.length > 0))
    for (const workout of gymWorkouts.filter(({ isStored }) => isStored))
      await storeAddedSets(context, writer, workout)
  }

  await upsertCustomExercises(writer.transaction, newExercises)
  await writer.insertRecords('exercise', newExercises.map(({ id }) => ({ recordId: id })))
  await writer.insertRecords('exerciseMatch', matches.flatMap(match => match.shapes.flatMap((shape) => {
    const target = match.targetByShape[shape]
    return target && exerciseIds.has(target.id) ? { recordId: target.id, sourceKey: toMatchKey(match, shape) } : []
  })))
  const maxSetCount = maxBy(plannedWorkouts, ({ workout }) => workout.setCount)?.workout.setCount ?? 1
  const batchSize = Math.min(MAX_BATCH_WORKOUT_COUNT, Math.ceil(MAX_BATCH_SET_COUNT / maxSetCount))
  await writer.storeInBatches(plannedWorkouts, storeBatch, batchSize)
  await updateExerciseRecords(writer.transaction, [...exerciseIds])
}

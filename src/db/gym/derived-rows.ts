import type { SqlExecutor } from '@/db/database'
import { upsertSearchWords } from './exercises'
import { updateExerciseRecords } from './records'
import { insertSummaries } from './summaries'

/** Computes the search words, summaries and records of restored rows. */
export async function insertAllDerivedGymRows(transaction: SqlExecutor) {
  const workouts = await transaction.listRows<{ id: string }>(`SELECT id FROM workout_sessions WHERE state = 'finished'`)
  const exercises = await transaction.listRows<{ id: string, searchText: string }>(
    'SELECT id, search_text AS searchText FROM exercises',
  )
  await upsertSearchWords(transaction, exercises)
  await insertSummaries(transaction, workouts.map(workout => workout.id))
  await updateExerciseRecords(transaction, exercises.map(exercise => exercise.id))
}

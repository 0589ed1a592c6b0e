import type { SqlExecutor } from '@/db/database'
import { updateImportRecordId } from '@/db/import/import-records'
import { deleteExercise } from './exercises'
import { updateExerciseRecords } from './records'
import { deleteSummaries, insertSummaries, listExerciseSummaries } from './summaries'

/** Moves the history and routine items of `sourceId` to `targetId`, and deletes the exercise `sourceId`. */
export async function mergeExercise(transaction: SqlExecutor, { sourceId, targetId }: { sourceId: string, targetId: string }) {
  const summaries = await listExerciseSummaries(transaction, sourceId, 0)
  const workoutIds = summaries.map(summary => summary.sessionId)
  await deleteSummaries(transaction, workoutIds)
  await transaction.runStatement('UPDATE workout_exercises SET exercise_id = ? WHERE exercise_id = ?', [targetId, sourceId])
  await transaction.runStatement('UPDATE routine_items SET exercise_id = ? WHERE exercise_id = ?', [targetId, sourceId])
  await insertSummaries(transaction, workoutIds)
  await updateExerciseRecords(transaction, [sourceId, targetId])
  await updateImportRecordId(transaction, 'exerciseMatch', sourceId, targetId)
  await deleteExercise(transaction, sourceId)
}

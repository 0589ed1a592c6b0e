import type { WorkoutParams } from './edit-workout'
import type { ServiceContext } from '@/services/dependencies'
import { updateExerciseRecords } from '@/db/gym/records'
import { listWorkoutSummaries } from '@/db/gym/summaries'
import { deleteWorkoutSession, listWorkoutPhotos } from '@/db/gym/workouts'
import { commitWrite } from '@/services/commit-write'
import { invalidateHealthRecord } from '@/services/health/health-changes'
import { deletePhotoFiles } from '@/services/photos'
import { WORKOUT_END_CHANGES } from './edit-workout'

/** Discards an active workout or deletes a finished one, with its photos, and corrects the records. */
export async function deleteWorkout(context: ServiceContext, { workoutId }: WorkoutParams) {
  const photos = await commitWrite(context, WORKOUT_END_CHANGES, async (transaction) => {
    const workoutPhotos = await listWorkoutPhotos(transaction, workoutId)
    const summaries = await listWorkoutSummaries(transaction, workoutId)
    await deleteWorkoutSession(transaction, workoutId)
    await updateExerciseRecords(transaction, summaries.map(summary => summary.exerciseId))
    await invalidateHealthRecord(context, transaction, workoutId)
    return workoutPhotos
  })
  await deletePhotoFiles(context, photos)
}

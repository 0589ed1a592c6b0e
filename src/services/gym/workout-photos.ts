import type { WorkoutParams } from './edit-workout'
import type { Photo } from '@/domain/photo'
import type { ServiceContext } from '@/services/dependencies'
import { deleteWorkoutPhotoRow, insertWorkoutPhoto } from '@/db/gym/workouts'
import { deletePhotoFiles, storePhoto } from '@/services/photos'
import { editWorkout } from './edit-workout'

export async function addWorkoutPhotos(context: ServiceContext, params: WorkoutParams & { sourceUris: string[] }) {
  const { workoutId, sourceUris } = params
  for (const sourceUri of sourceUris) {
    await storePhoto(context, sourceUri, photo =>
      editWorkout(context, workoutId, transaction => insertWorkoutPhoto(transaction, workoutId, photo)))
  }
}

export async function deleteWorkoutPhoto(context: ServiceContext, params: WorkoutParams & { photo: Photo }) {
  await editWorkout(context, params.workoutId, transaction => deleteWorkoutPhotoRow(transaction, params.photo.id))
  await deletePhotoFiles(context, [params.photo])
}

import type { WorkoutParams } from './edit-workout'
import type { Photo } from '@/domain/photo'
import type { ServiceContext } from '@/services/dependencies'
import { deleteWorkoutPhoto, insertWorkoutPhoto } from '@/db/gym/workouts'
import { deletePhotoFiles, storePhoto } from '@/services/photos'
import { editWorkout } from './edit-workout'

export async function addWorkoutPhotos(context: ServiceContext, params: WorkoutParams & { sourceUris: string[] }) {
  const { workoutId, sourceUris } = params
  for (const sourceUri of sourceUris) {
    await storePhoto(context, sourceUri, photo =>
      editWorkout(context, workoutId, transaction => insertWorkoutPhoto(transaction, workoutId, photo)))
  }
}

export async function removeWorkoutPhoto(context: ServiceContext, params: WorkoutParams & { photo: Photo }) {
  await editWorkout(context, params.workoutId, transaction => deleteWorkoutPhoto(transaction, params.photo.id))
  await deletePhotoFiles(context, [params.photo])
}

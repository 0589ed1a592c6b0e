import type { Workout } from '@/domain/gym/workout'
import { useTranslation } from 'react-i18next'
import { PhotoStrip } from '@/components/photos/photo-strip'
import { Button } from '@/components/ui/button'
import { MAX_WORKOUT_PHOTO_COUNT } from '@/domain/gym/workout'
import { useAddWorkoutPhotosMutation, useDeleteWorkoutPhotoMutation } from '@/hooks/queries/workout-edits'
import { usePhotoPicker } from '@/hooks/use-photo-picker'

export function WorkoutPhotos({ workout: { id: workoutId, photos } }: { workout: Workout }) {
  const { t } = useTranslation('gym')
  const addWorkoutPhotosMutation = useAddWorkoutPhotosMutation()
  const deleteWorkoutPhotoMutation = useDeleteWorkoutPhotoMutation()
  const remainingCount = MAX_WORKOUT_PHOTO_COUNT - photos.length
  const pickPhotos = usePhotoPicker(remainingCount, sourceUris => addWorkoutPhotosMutation.mutate({ workoutId, sourceUris }))
  return (
    <>
      <PhotoStrip photos={photos} onRemove={photo => deleteWorkoutPhotoMutation.mutate({ workoutId, photo })} />
      <Button
        icon="camera-outline"
        label={remainingCount > 0 ? t('photos.add') : t('workout.photoLimit', { maxCount: MAX_WORKOUT_PHOTO_COUNT })}
        variant="secondary"
        isDisabled={remainingCount <= 0}
        isLoading={addWorkoutPhotosMutation.isPending}
        onPress={pickPhotos}
      />
    </>
  )
}

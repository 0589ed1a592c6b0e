import type { CacheUpdate } from './base'
import type { Workout } from '@/domain/gym/workout'
import { applySetCompletion, applySetEdit, applySetReopening } from '@/domain/gym/set-edits'
import { useServices } from '@/hooks/use-services'
import { rootKeys } from '@/lib/query-keys'
import { adjustRest, editWorkoutDetails, skipRest } from '@/services/gym/edit-workout'
import { addSet, completeSet, deleteSet, editSet, reopenSet } from '@/services/gym/sets'
import { addExercises, deleteWorkoutExercise, editExercise, linkExerciseWithNext, reorderExercises, replaceExercise, revertProgression } from '@/services/gym/workout-exercises'
import { addWorkoutPhotos, deleteWorkoutPhoto } from '@/services/gym/workout-photos'
import { useServiceMutation } from './base'
import { workoutKeys } from './workouts'

function listWorkoutUpdates(workoutId: string, updateWorkout: (workout: Workout) => Workout): CacheUpdate[] {
  const updateData = (workout: Workout | null) => workout?.id === workoutId ? updateWorkout(workout) : workout
  return [{ queryKey: rootKeys.activeSets, updateData }, { queryKey: workoutKeys.detail(workoutId), updateData }]
}

export function useEditWorkoutDetailsMutation() {
  return useServiceMutation(editWorkoutDetails)
}

export function useEditExerciseMutation() {
  return useServiceMutation(editExercise)
}

export function useLinkExerciseWithNextMutation() {
  return useServiceMutation(linkExerciseWithNext)
}

export function useReplaceExerciseMutation() {
  return useServiceMutation(replaceExercise)
}

export function useRevertProgressionMutation() {
  return useServiceMutation(revertProgression)
}

export function useDeleteWorkoutExerciseMutation() {
  return useServiceMutation(deleteWorkoutExercise)
}

export function useAdjustRestMutation() {
  return useServiceMutation(adjustRest)
}

export function useSkipRestMutation() {
  return useServiceMutation(skipRest)
}

export function useEditSetMutation() {
  return useServiceMutation(editSet, {
    listCacheUpdates: params => listWorkoutUpdates(params.workoutId, workout => applySetEdit(workout, params)),
  })
}

export function useDeleteSetMutation() {
  return useServiceMutation(deleteSet)
}

export function useAddSetMutation() {
  return useServiceMutation(addSet)
}

export function useAddExercisesMutation() {
  return useServiceMutation(addExercises)
}

export function useReorderExercisesMutation() {
  return useServiceMutation(reorderExercises)
}

export function useAddWorkoutPhotosMutation() {
  return useServiceMutation(addWorkoutPhotos)
}

export function useDeleteWorkoutPhotoMutation() {
  return useServiceMutation(deleteWorkoutPhoto)
}

export function useCompleteSetMutation() {
  const { clock } = useServices()
  return useServiceMutation(completeSet, {
    listCacheUpdates: params =>
      listWorkoutUpdates(params.workoutId, workout => applySetCompletion(workout, params, clock.getNow())),
  })
}

export function useReopenSetMutation() {
  return useServiceMutation(reopenSet, {
    listCacheUpdates: ({ workoutId, setId }) => listWorkoutUpdates(workoutId, workout => applySetReopening(workout, setId)),
  })
}

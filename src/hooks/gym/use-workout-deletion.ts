import type { Workout } from '@/domain/gym/workout'
import { useSubjectDeletionConfirmation } from '@/hooks/feed/use-subject-deletion-confirmation'
import { useDeleteWorkoutMutation } from '@/hooks/queries/workouts'

/** Returns a function that deletes a finished workout after a confirmation that shows `message`. */
export function useWorkoutDeletion({ id: workoutId, name }: Workout, message: string) {
  const confirmDelete = useSubjectDeletionConfirmation(workoutId)
  const deleteWorkoutMutation = useDeleteWorkoutMutation()
  return async () => {
    if (await confirmDelete(name, message))
      deleteWorkoutMutation.mutate({ workoutId })
  }
}

import type { Workout } from '@/domain/gym/workout'
import { useTranslation } from 'react-i18next'
import { isSetDone, listSets } from '@/domain/gym/workout'
import { useDeleteWorkoutMutation, useFinishWorkoutMutation } from '@/hooks/queries/workouts'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useDialogs } from '@/hooks/use-dialogs'

/** Finishes or discards the active workout, asking first when something would be lost, and leaves its screen. */
export function useEndWorkout() {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const { requestConfirmation } = useDialogs()
  const finishWorkoutMutation = useFinishWorkoutMutation()
  const deleteWorkoutMutation = useDeleteWorkoutMutation()

  async function requestDiscard(workout: Workout) {
    const hasDoneSets = listSets(workout).some(isSetDone)
    const isConfirmed = await requestConfirmation({
      title: t(hasDoneSets ? 'finish.discardTitle' : 'finish.emptyTitle'),
      message: t(hasDoneSets ? 'finish.discardMessage' : 'finish.emptyMessage'),
      confirmLabel: t('finish.discard'),
      isDestructive: true,
    })
    if (isConfirmed)
      deleteWorkoutMutation.mutate({ workoutId: workout.id }, { onSuccess: () => navigation.goBack() })
  }

  async function requestFinish(workout: Workout) {
    const sets = listSets(workout)
    const undoneCount = sets.filter(set => !isSetDone(set)).length
    if (undoneCount === sets.length)
      return requestDiscard(workout)

    const isConfirmed = undoneCount === 0 || await requestConfirmation({
      title: t('finish.undoneTitle'),
      message: t('finish.undoneMessage', { count: undoneCount }),
      confirmLabel: t('finish.confirm'),
    })
    const workoutId = workout.id
    const openSummary = () => navigation.replace('WorkoutSummary', { workoutId, isJustFinished: true })
    if (isConfirmed)
      finishWorkoutMutation.mutate({ workoutId }, { onSuccess: openSummary })
  }

  return { requestFinish, requestDiscard, isEnding: !finishWorkoutMutation.isIdle || !deleteWorkoutMutation.isIdle }
}

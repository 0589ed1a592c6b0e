import type { Workout } from '@/domain/gym/workout'
import { useTranslation } from 'react-i18next'
import { isSetDone, listSets } from '@/domain/gym/workout'
import { useDeleteWorkoutMutation, useFinishWorkoutMutation } from '@/hooks/queries/workouts'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useDialogs } from '@/hooks/use-dialogs'
import { useGymFormatters } from './use-gym-formatters'

/** Finishes or discards the active workout and leaves its screen. The `request` functions confirm a loss first. */
export function useEndWorkout() {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const { requestConfirmation } = useDialogs()
  const { formatFinishWarning } = useGymFormatters()
  const finishWorkoutMutation = useFinishWorkoutMutation()
  const deleteWorkoutMutation = useDeleteWorkoutMutation()

  function discardWorkout({ id: workoutId }: Workout) {
    deleteWorkoutMutation.mutate({ workoutId }, { onSuccess: () => navigation.goBack() })
  }

  function finishWorkout({ id: workoutId }: Workout) {
    const openSummary = () => navigation.replace('WorkoutSummary', { workoutId, isJustFinished: true })
    finishWorkoutMutation.mutate({ workoutId }, { onSuccess: openSummary })
  }

  async function requestDiscard(workout: Workout, reason: 'discard' | 'empty' = 'discard') {
    const isConfirmed = await requestConfirmation({
      title: t(`finish.${reason}Title`),
      message: t(`finish.${reason}Message`),
      confirmLabel: t('finish.discard'),
      isDestructive: true,
    })
    if (isConfirmed)
      discardWorkout(workout)
  }

  async function requestFinish(workout: Workout) {
    if (!listSets(workout).some(isSetDone))
      return requestDiscard(workout, 'empty')
    const message = formatFinishWarning(workout)
    if (!message || await requestConfirmation({ title: t('finish.undoneTitle'), message, confirmLabel: t('finish.confirm') }))
      finishWorkout(workout)
  }

  const isEnding = !finishWorkoutMutation.isIdle || !deleteWorkoutMutation.isIdle
  return { finishWorkout, discardWorkout, requestFinish, requestDiscard, isEnding }
}

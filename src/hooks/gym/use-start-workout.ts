import type { Workout } from '@/domain/gym/workout'
import type { WorkoutSource } from '@/services/gym/start-workout'
import { useTranslation } from 'react-i18next'
import { isSetDone, listSets } from '@/domain/gym/workout'
import { useActiveWorkoutQuery, useDeleteWorkoutMutation, useStartWorkoutMutation } from '@/hooks/queries/workouts'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useDialogs } from '@/hooks/use-dialogs'

/** Returns a function that starts and opens a workout. It resumes an active one of the same routine, and asks about others. */
export function useStartWorkout() {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const { showMenu, requestConfirmation } = useDialogs()
  const { data: activeWorkout } = useActiveWorkoutQuery()
  const startWorkoutMutation = useStartWorkoutMutation()
  const deleteWorkoutMutation = useDeleteWorkoutMutation()

  const openWorkout = () => navigation.navigate('ActiveWorkout', undefined, { pop: true })
  const startAndOpenWorkout = (source: WorkoutSource) => startWorkoutMutation.mutate(source, { onSuccess: openWorkout })

  async function replaceWorkout(workout: Workout, source: WorkoutSource) {
    const isConfirmed = !listSets(workout).some(isSetDone) || await requestConfirmation({
      title: t('start.discardTitle', { name: workout.name }),
      message: t('finish.discardMessage'),
      confirmLabel: t('finish.discard'),
      isDestructive: true,
    })
    if (isConfirmed)
      deleteWorkoutMutation.mutate({ workoutId: workout.id }, { onSuccess: () => startAndOpenWorkout(source) })
  }

  return (source: WorkoutSource) => {
    if (startWorkoutMutation.isPending)
      return
    if (!activeWorkout)
      return startAndOpenWorkout(source)
    if (source.kind === 'routine' && source.routineId === activeWorkout.routineId)
      return openWorkout()
    showMenu({
      title: t('start.activeTitle'),
      actions: [
        { label: t('start.resume', { name: activeWorkout.name }), icon: 'play-outline', onPress: openWorkout },
        {
          label: t('start.discardAndStart'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => replaceWorkout(activeWorkout, source),
        },
      ],
    })
  }
}

import type { WorkoutSource } from '@/services/gym/start-workout'
import { useTranslation } from 'react-i18next'
import { useActiveWorkoutQuery, useDeleteWorkoutMutation, useStartWorkoutMutation } from '@/hooks/queries/workouts'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useDialogs } from '@/hooks/use-dialogs'

/** Returns a function that starts and opens a workout. While another one is active, it asks first. */
export function useStartWorkout() {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const { showMenu } = useDialogs()
  const { data: activeWorkout } = useActiveWorkoutQuery()
  const startWorkoutMutation = useStartWorkoutMutation()
  const deleteWorkoutMutation = useDeleteWorkoutMutation()

  const openWorkout = () => navigation.navigate('ActiveWorkout', undefined, { pop: true })
  const startAndOpenWorkout = (source: WorkoutSource) => startWorkoutMutation.mutate(source, { onSuccess: openWorkout })

  return (source: WorkoutSource) => {
    if (startWorkoutMutation.isPending)
      return
    if (!activeWorkout)
      return startAndOpenWorkout(source)
    showMenu({
      title: t('start.activeTitle'),
      actions: [
        { label: t('start.resume', { name: activeWorkout.name }), icon: 'play-outline', onPress: openWorkout },
        {
          label: t('start.discardAndStart'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () =>
            deleteWorkoutMutation.mutate({ workoutId: activeWorkout.id }, { onSuccess: () => startAndOpenWorkout(source) }),
        },
      ],
    })
  }
}

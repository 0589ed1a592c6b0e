import type { Workout } from '@/domain/gym/workout'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NameSheet } from '@/components/form/name-sheet'
import { IconButton } from '@/components/ui/button'
import { toRoutineItem } from '@/domain/gym/routine'
import { useSubjectDeletionConfirmation } from '@/hooks/feed/use-subject-deletion-confirmation'
import { useRoutineUpdate } from '@/hooks/gym/use-routine-update'
import { useStartWorkout } from '@/hooks/gym/use-start-workout'
import { useSaveRoutineMutation } from '@/hooks/queries/routines'
import { useDeleteWorkoutMutation } from '@/hooks/queries/workouts'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useDialogs } from '@/hooks/use-dialogs'
import { useServices } from '@/hooks/use-services'
import { showToast } from '@/lib/toast'

export function WorkoutMenuButton({ workout }: { workout: Workout }) {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const { generateId } = useServices()
  const { showMenu } = useDialogs()
  const confirmDelete = useSubjectDeletionConfirmation(workout.id)
  const startWorkout = useStartWorkout()
  const saveRoutineMutation = useSaveRoutineMutation()
  const deleteWorkoutMutation = useDeleteWorkoutMutation()
  const [isNamingRoutine, setIsNamingRoutine] = useState(false)
  const workoutId = workout.id
  const routineUpdate = useRoutineUpdate(workout)
  const items = workout.exercises.map(toRoutineItem)
  const saveOptions = { onSuccess: () => showToast(t('history.routineSaved')) }

  async function requestDeletion() {
    if (await confirmDelete(workout.name, t('history.deleteMessage')))
      deleteWorkoutMutation.mutate({ workoutId })
  }

  function showWorkoutMenu() {
    const openEditor = () => navigation.navigate('WorkoutEditor', { workoutId })
    showMenu({
      title: workout.name,
      actions: [
        { label: t('history.edit'), icon: 'create-outline', onPress: openEditor },
        { label: t('history.repeat'), icon: 'repeat', onPress: () => startWorkout({ kind: 'repeat', workoutId }) },
        { label: t('history.saveAsRoutine'), icon: 'bookmark-outline', onPress: () => setIsNamingRoutine(true) },
        routineUpdate !== null && { ...routineUpdate.action, icon: 'sync-outline' },
        { label: t('actions.delete'), icon: 'trash-outline', isDestructive: true, onPress: requestDeletion },
      ],
    })
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('actions.moreOptions')} onPress={showWorkoutMenu} />
      {isNamingRoutine && (
        <NameSheet
          title={t('history.saveAsRoutine')}
          label={t('routine.name')}
          defaultName={workout.name}
          onSubmit={name => saveRoutineMutation.mutateAsync({ id: generateId(), name, items }, saveOptions)}
          onClose={() => setIsNamingRoutine(false)}
        />
      )}
    </>
  )
}

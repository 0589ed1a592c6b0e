import type { Workout } from '@/domain/gym/workout'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NameSheet } from '@/components/form/name-sheet'
import { RoutineUpdateSheet } from '@/components/gym/routine/routine-update-sheet'
import { IconButton } from '@/components/ui/button'
import { toRoutineItem } from '@/domain/gym/routine'
import { listDoneExercises } from '@/domain/gym/workout'
import { useRoutineUpdate } from '@/hooks/gym/use-routine-update'
import { useStartWorkout } from '@/hooks/gym/use-start-workout'
import { useWorkoutDeletion } from '@/hooks/gym/use-workout-deletion'
import { useRoutineNames, useSaveRoutineMutation } from '@/hooks/queries/routines'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useDialogs } from '@/hooks/use-dialogs'
import { useServices } from '@/hooks/use-services'
import { showToast } from '@/lib/toast'

export function WorkoutMenuButton({ workout }: { workout: Workout }) {
  const { t } = useTranslation('gym')
  const navigation = useAppNavigation()
  const { generateId } = useServices()
  const { showMenu } = useDialogs()
  const requestDeletion = useWorkoutDeletion(workout, t('history.deleteMessage'))
  const startWorkout = useStartWorkout()
  const saveRoutineMutation = useSaveRoutineMutation()
  const routineNames = useRoutineNames()
  const workoutId = workout.id
  const routineUpdate = useRoutineUpdate(workout)
  const [openUpdate, setOpenUpdate] = useState<typeof routineUpdate>(null)
  const [isNaming, setIsNaming] = useState(false)
  const items = listDoneExercises(workout).map(toRoutineItem)
  const saveOptions = { onSuccess: () => showToast(t('history.routineSaved')) }

  function showWorkoutMenu() {
    const openEditor = () => navigation.navigate('WorkoutEditor', { workoutId })
    showMenu({
      title: workout.name,
      actions: [
        { label: t('history.edit'), icon: 'create-outline', onPress: openEditor },
        { label: t('history.repeat'), icon: 'repeat', onPress: () => startWorkout({ kind: 'repeat', workoutId }) },
        items.length > 0 && { label: t('history.saveAsRoutine'), icon: 'bookmark-outline', onPress: () => setIsNaming(true) },
        routineUpdate !== null && {
          label: t('history.updateRoutine', { name: routineUpdate.routine.name }),
          icon: 'sync-outline',
          onPress: () => setOpenUpdate(routineUpdate),
        },
        { label: t('actions.delete'), icon: 'trash-outline', isDestructive: true, onPress: requestDeletion },
      ],
    })
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('actions.moreOptions')} onPress={showWorkoutMenu} />
      {openUpdate && <RoutineUpdateSheet {...openUpdate} onClose={() => setOpenUpdate(null)} />}
      {isNaming && (
        <NameSheet
          title={t('history.saveAsRoutine')}
          label={t('routine.name')}
          defaultName={workout.name}
          otherNames={routineNames}
          onSubmit={name => saveRoutineMutation.mutateAsync({ id: generateId(), name, weekdays: [], items }, saveOptions)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  )
}

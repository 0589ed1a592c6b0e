import type { Workout } from '@/domain/gym/workout'
import { useTranslation } from 'react-i18next'
import { toRoutineItem } from '@/domain/gym/routine'
import { useRoutinesQuery, useSaveRoutineMutation } from '@/hooks/queries/routines'
import { useDialogs } from '@/hooks/use-dialogs'
import { showToast } from '@/lib/toast'

/** The action that replaces the items of the routine that `workout` came from. null when it has no routine. */
export function useRoutineUpdate(workout: Workout) {
  const { t } = useTranslation('gym')
  const { requestConfirmation } = useDialogs()
  const saveRoutineMutation = useSaveRoutineMutation()
  const routine = useRoutinesQuery().data?.find(({ id }) => id === workout.routineId)
  if (!routine)
    return null

  const updatedRoutine = { ...routine, items: workout.exercises.map(toRoutineItem) }
  const label = t('history.updateRoutine', { name: routine.name })

  async function requestUpdate() {
    if (await requestConfirmation({ title: label, message: t('history.updateRoutineMessage'), confirmLabel: t('actions.save') }))
      saveRoutineMutation.mutate(updatedRoutine, { onSuccess: () => showToast(t('history.routineSaved')) })
  }

  return {
    action: { label, onPress: requestUpdate },
    hasNewExercise: workout.exercises.some(({ exerciseId }) => routine.items.every(item => item.exerciseId !== exerciseId)),
  }
}

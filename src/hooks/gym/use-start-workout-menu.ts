import type { MenuAction } from '@/context/dialog-context'
import { sortBy } from 'es-toolkit/array/sortBy'
import { useTranslation } from 'react-i18next'
import { findNextRoutine } from '@/domain/gym/routine-schedule'
import { useRoutinesQuery } from '@/hooks/queries/routines'
import { useTodayDate } from '@/hooks/use-clock'
import { useDialogs } from '@/hooks/use-dialogs'
import { resolveQueryData } from '@/lib/query-client'
import { useStartWorkout } from './use-start-workout'

/** Returns a function that offers the routines, the next one first. Without routines, it starts an empty workout. */
export function useStartWorkoutMenu() {
  const { t } = useTranslation('gym')
  const { showMenu } = useDialogs()
  const routinesQuery = useRoutinesQuery()
  const todayDate = useTodayDate()
  const startWorkout = useStartWorkout()
  const startEmptyWorkout = () => startWorkout({ kind: 'empty' })

  return async () => {
    const routines = await resolveQueryData(routinesQuery)
    if (!routines)
      return
    const nextRoutine = findNextRoutine(routines, todayDate)
    if (!nextRoutine)
      return startEmptyWorkout()
    const routineActions = sortBy(routines, [routine => routine !== nextRoutine]).map((routine): MenuAction => ({
      label: routine === nextRoutine ? t('start.next', { name: routine.name }) : routine.name,
      icon: routine === nextRoutine ? 'play' : 'clipboard-outline',
      onPress: () => startWorkout({ kind: 'routine', routineId: routine.id }),
    }))
    showMenu({
      title: t('start.title'),
      actions: [...routineActions, { label: t('start.empty'), icon: 'add', onPress: startEmptyWorkout }],
    })
  }
}

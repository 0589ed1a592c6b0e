import type { HabitStatus } from '@/domain/habits/habit'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { useAddHabitCountMutation, useLogRelapseMutation } from '@/hooks/queries/habits'
import { useTodayDate } from '@/hooks/use-clock'
import { showUndoToast } from '@/lib/toast'

/** Logs the day's first relapse, so that one Undo always restores the run. The calendar adds further ones. */
export function RelapseButton({ status: { habit, todayCount } }: { status: HabitStatus }) {
  const { t } = useTranslation('habits')
  const logRelapseMutation = useLogRelapseMutation()
  const addHabitCountMutation = useAddHabitCountMutation()
  const habitDay = { habitId: habit.id, date: useTodayDate() }

  function logRelapse() {
    logRelapseMutation.mutate(habitDay, {
      onSuccess: () => showUndoToast(t('anti.relapseLogged'), () => addHabitCountMutation.mutate({ ...habitDay, count: -1 })),
    })
  }

  return (
    <Button
      label={t('anti.relapsed')}
      accessibilityLabel={t('anti.relapsedNamed', { name: habit.name })}
      variant="secondary"
      isCompact
      isDisabled={todayCount > 0}
      onPress={logRelapse}
    />
  )
}

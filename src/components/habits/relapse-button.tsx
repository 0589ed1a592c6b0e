import type { Habit } from '@/domain/habits/habit'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { useAddHabitLogMutation, useDeleteHabitLogMutation } from '@/hooks/queries/habits'
import { useTodayDate } from '@/hooks/use-clock'
import { showUndoToast } from '@/lib/toast'

export function RelapseButton({ habit }: { habit: Habit }) {
  const { t } = useTranslation('habits')
  const addHabitLogMutation = useAddHabitLogMutation()
  const deleteHabitLogMutation = useDeleteHabitLogMutation()
  const habitDay = { habitId: habit.id, date: useTodayDate() }

  function logRelapse() {
    addHabitLogMutation.mutate(habitDay, {
      onSuccess: () => showUndoToast(t('anti.relapseLogged'), () => deleteHabitLogMutation.mutate(habitDay)),
    })
  }

  return (
    <Button
      label={t('anti.relapsed')}
      accessibilityLabel={t('anti.relapsedNamed', { name: habit.name })}
      variant="secondary"
      isCompact
      onPress={logRelapse}
    />
  )
}

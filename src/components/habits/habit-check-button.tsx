import type { HabitStatus } from '@/domain/habits/habit'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Pulse } from '@/components/ui/feedback'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { ProgressRing } from '@/components/ui/progress-ring'
import { Touchable } from '@/components/ui/touchable'
import { useAddHabitLogMutation, useDeleteHabitLogMutation } from '@/hooks/queries/habits'
import { useTodayDate } from '@/hooks/use-clock'
import { useTheme } from '@/hooks/use-theme'
import { playHaptic, playSuccessHaptic } from '@/lib/haptics'

/** Each tap logs today once, until the period is met; a further tap takes the last one back. */
export function HabitCheckButton({ status }: { status: HabitStatus }) {
  const { habit, todayCount, periodCount, isPeriodMet } = status
  const { t } = useTranslation('habits')
  const { swatches } = useTheme()
  const addHabitLogMutation = useAddHabitLogMutation()
  const deleteHabitLogMutation = useDeleteHabitLogMutation()
  const habitDay = { habitId: habit.id, date: useTodayDate() }
  const isChecked = isPeriodMet && todayCount > 0

  function handlePress() {
    if (!isPeriodMet && periodCount + 1 >= habit.targetCount)
      playSuccessHaptic()
    else
      playHaptic()
    const mutation = isChecked ? deleteHabitLogMutation : addHabitLogMutation
    mutation.mutate(habitDay)
  }

  return (
    <Row gap="xs">
      {todayCount > 0 && !isChecked && (
        <IconButton
          icon="arrow-undo-outline"
          color="textSecondary"
          label={t('undoLog', { name: habit.name })}
          isRepeatable
          onPress={() => deleteHabitLogMutation.mutate(habitDay)}
        />
      )}
      <Touchable
        role="checkbox"
        aria-label={t('logToday', { name: habit.name })}
        aria-checked={isChecked}
        isRepeatable={!isChecked}
        onPress={handlePress}
      >
        <Pulse isActive={isChecked}>
          <ProgressRing
            size={48}
            strokeWidth={4}
            fraction={periodCount / habit.targetCount}
            color={swatches[habit.color]}
            isFilled={isChecked}
          >
            <Icon
              name={isChecked || habit.targetCount === 1 ? 'checkmark' : 'add'}
              size={24}
              color={isChecked ? 'textInverse' : 'textSecondary'}
            />
          </ProgressRing>
        </Pulse>
      </Touchable>
    </Row>
  )
}

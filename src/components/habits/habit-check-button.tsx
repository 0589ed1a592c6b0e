import type { HabitDaySelection } from './habit-day-sheet'
import type { HabitStatus } from '@/domain/habits/habit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Pulse } from '@/components/ui/feedback'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { ProgressRing } from '@/components/ui/progress-ring'
import { Touchable } from '@/components/ui/touchable'
import { MIN_TOUCH_SIZE } from '@/config/tokens'
import { roundAmount } from '@/domain/habits/habit'
import { useAddHabitCountMutation } from '@/hooks/queries/habits'
import { useTodayDate } from '@/hooks/use-clock'
import { useFontScale } from '@/hooks/use-font-scale'
import { useTheme } from '@/hooks/use-theme'
import { playHaptic, playSuccessHaptic } from '@/lib/haptics'
import { showUndoToast } from '@/lib/toast'
import { HabitDaySheet } from './habit-day-sheet'

const styles = StyleSheet.create({
  ring: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  // A second button beside the ring would wrap the parent row, which moves the ring between two taps.
  stacked: { flexDirection: 'column-reverse', alignSelf: 'flex-start' },
})

/** Each tap adds a step to today. Where one step meets the target, a second tap removes it. */
export function HabitCheckButton({ status, isCompact }: { status: HabitStatus, isCompact?: boolean }) {
  const { habit, todayCount, periodCount, isPeriodMet } = status
  const { name, step, targetCount, unit } = habit
  const { t } = useTranslation('habits')
  const { swatches } = useTheme()
  const { isLargeText } = useFontScale()
  const date = useTodayDate()
  const addHabitCountMutation = useAddHabitCountMutation()
  const [editedDay, setEditedDay] = useState<HabitDaySelection | null>(null)
  const isSingleStep = step >= targetCount
  const isChecked = isPeriodMet && todayCount > 0
  const isUncheckable = isChecked && isSingleStep
  const addCount = (count: number) => addHabitCountMutation.mutate({ habitId: habit.id, date, count })
  const openDaySheet = () => setEditedDay({ habit, date })

  function addStep() {
    if (!isPeriodMet && roundAmount(periodCount + step) >= targetCount)
      playSuccessHaptic()
    else
      playHaptic()
    addCount(step)
  }

  function uncheckToday() {
    const removedCount = Math.min(step, todayCount)
    playHaptic()
    addCount(-removedCount)
    showUndoToast(t('logRemoved', { name }), () => addCount(removedCount))
  }

  return (
    <Row gap="xs" style={isLargeText && styles.stacked}>
      {unit !== '' && (
        <IconButton icon="create-outline" color="textSecondary" label={t('enterAmount', { name })} onPress={openDaySheet} />
      )}
      {unit === '' && todayCount > 0 && !isUncheckable && (
        <IconButton
          icon="arrow-undo-outline"
          color="textSecondary"
          label={t('undoLog', { name })}
          isRepeatable
          onPress={() => addCount(-step)}
        />
      )}
      <Touchable
        role="checkbox"
        aria-label={t('logToday', { name })}
        aria-checked={isChecked}
        isRepeatable={!isChecked}
        style={styles.ring}
        onPress={isUncheckable ? uncheckToday : addStep}
        onLongPress={openDaySheet}
      >
        <Pulse isActive={isChecked}>
          <ProgressRing
            size={isCompact ? 38 : 48}
            strokeWidth={4}
            fraction={periodCount / targetCount}
            color={swatches[habit.color]}
            isFilled={isChecked}
          >
            <Icon
              name={isChecked || isSingleStep ? 'checkmark' : 'add'}
              size={24}
              color={isChecked ? 'textInverse' : 'textSecondary'}
            />
          </ProgressRing>
        </Pulse>
      </Touchable>
      {editedDay && <HabitDaySheet {...editedDay} onClose={() => setEditedDay(null)} />}
    </Row>
  )
}

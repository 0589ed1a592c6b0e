import type { Goal } from '@/domain/goals/goal'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { isGoalComplete } from '@/domain/goals/goal'
import { useChangeGoalProgressMutation } from '@/hooks/goals/use-change-goal-progress-mutation'
import { useFormatters } from '@/hooks/use-formatters'
import { playSuccessHaptic } from '@/lib/haptics'

interface GoalProgressButtonsProps {
  goal: Goal
  isQuickAddDisabled?: boolean
  onUpdate: () => void
  /** Called when a quick add reaches the target. */
  onComplete?: (completedGoal: Goal) => void
}

/** Quick add, with undo, and the button that opens `GoalProgressSheet` through `onUpdate`. */
export function GoalProgressButtons({ goal, isQuickAddDisabled, onUpdate, onComplete }: GoalProgressButtonsProps) {
  const { title, unit, quickAddAmount } = goal
  const { t } = useTranslation('goals')
  const { formatNumber } = useFormatters()
  const changeGoalProgressMutation = useChangeGoalProgressMutation()
  const amountText = `${formatNumber(quickAddAmount)} ${unit}`.trim()

  function addQuickAmount() {
    const updatedGoal = { ...goal, progress: goal.progress + quickAddAmount }
    changeGoalProgressMutation.mutate({ goal, amount: quickAddAmount })
    if (isGoalComplete(updatedGoal) && !isGoalComplete(goal)) {
      playSuccessHaptic()
      onComplete?.(updatedGoal)
    }
  }

  return (
    <Row isWrapping>
      <Button
        icon="add"
        label={amountText}
        accessibilityLabel={t('quickAdd', { amount: amountText, title })}
        isCompact
        isFlexible
        isRepeatable
        isDisabled={isQuickAddDisabled}
        onPress={addQuickAmount}
      />
      <Button
        label={t('update')}
        accessibilityLabel={t('updateNamed', { title })}
        variant="secondary"
        isCompact
        isFlexible
        onPress={onUpdate}
      />
    </Row>
  )
}

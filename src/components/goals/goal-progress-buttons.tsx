import type { Goal } from '@/domain/goals/goal'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { isGoalDescending, isGoalNewlyComplete } from '@/domain/goals/goal'
import { useChangeGoalProgressMutation } from '@/hooks/goals/use-change-goal-progress-mutation'
import { useFormatters } from '@/hooks/use-formatters'

interface GoalProgressButtonsProps {
  goal: Goal
  isQuickAddDisabled?: boolean
  onUpdate: () => void
  /** Called when a quick add reaches the target. */
  onComplete?: (completedGoal: Goal) => void
}

function ManualButtons({ goal, isQuickAddDisabled, onUpdate, onComplete }: GoalProgressButtonsProps) {
  const { title, unit, quickAddAmount } = goal
  const { t } = useTranslation('goals')
  const { formatAmount } = useFormatters()
  const changeGoalProgressMutation = useChangeGoalProgressMutation()
  const amountText = formatAmount(quickAddAmount, unit)
  const isDescending = isGoalDescending(goal)

  function addQuickAmount() {
    const amount = isDescending ? -Math.min(quickAddAmount, goal.progress) : quickAddAmount
    const updatedGoal = { ...goal, progress: goal.progress + amount }
    changeGoalProgressMutation.mutate({ goal, amount })
    if (isGoalNewlyComplete(goal, updatedGoal))
      onComplete?.(updatedGoal)
  }

  return (
    <Row isWrapping>
      <Button
        icon={isDescending ? 'remove' : 'add'}
        label={amountText}
        accessibilityLabel={t(isDescending ? 'quickSubtract' : 'quickAdd', { amount: amountText, title })}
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

/** Quick add, with undo, and the button that opens `GoalProgressSheet` through `onUpdate`. A source replaces them. */
export function GoalProgressButtons(props: GoalProgressButtonsProps) {
  const { t } = useTranslation('goals')
  const { formatDate } = useFormatters()
  const { source, sourceStartDate } = props.goal
  if (source === null || sourceStartDate === null)
    return <ManualButtons {...props} />
  if (source === 'weight')
    return <Button label={t('logWeight')} variant="secondary" isCompact onPress={props.onUpdate} />
  return <Text variant="small" color="textSecondary">{t(`sourceHints.${source}`, { date: formatDate(sourceStartDate) })}</Text>
}

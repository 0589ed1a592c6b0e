import type { Goal } from '@/domain/goals/goal'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { useChangeGoalProgressMutation } from '@/hooks/goals/use-change-goal-progress-mutation'
import { useFormatters } from '@/hooks/use-formatters'

/** Quick add, with undo, and the button that opens `GoalProgressSheet` through `onUpdate`. */
export function GoalProgressButtons({ goal, onUpdate }: { goal: Goal, onUpdate: () => void }) {
  const { title, unit, quickAddAmount } = goal
  const { t } = useTranslation('goals')
  const { formatNumber } = useFormatters()
  const changeGoalProgressMutation = useChangeGoalProgressMutation()
  const amountText = `${formatNumber(quickAddAmount)} ${unit}`.trim()

  return (
    <Row>
      <Button
        icon="add"
        label={amountText}
        accessibilityLabel={t('quickAdd', { amount: amountText, title })}
        isCompact
        isFlexible
        onPress={() => changeGoalProgressMutation.mutate({ goal, amount: quickAddAmount })}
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

import type { Goal } from '@/domain/goals/goal'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { isGoalComplete } from '@/domain/goals/goal'
import { useAddGoalProgressMutation } from '@/hooks/queries/goals'
import { useFormatters } from '@/hooks/use-formatters'
import { showUndoToast } from '@/lib/toast'

/** Quick add, with undo, and the button that opens `GoalProgressSheet` through `onUpdate`. */
export function GoalProgressButtons({ goal, onUpdate }: { goal: Goal, onUpdate: () => void }) {
  const { id: goalId, title, unit, quickAddAmount } = goal
  const { t } = useTranslation('goals')
  const { formatNumber } = useFormatters()
  const addition = useAddGoalProgressMutation()
  const amountText = `${formatNumber(quickAddAmount)} ${unit}`.trim()

  // A reached goal leaves the list, which unmounts this component before the write settles. A callback passed to
  // `mutate` would then be dropped, but that of `useMutation` still runs.
  const quickAddition = useMutation({
    mutationFn: () => addition.mutateAsync({ goalId, amount: quickAddAmount }),
    meta: { isErrorHandled: true },
    onSuccess: (progress) => {
      const message = isGoalComplete({ ...goal, progress }) ? t('reached', { title }) : t('added', { amount: amountText })
      showUndoToast(message, () => addition.mutate({ goalId, amount: -quickAddAmount }))
    },
  })

  return (
    <Row>
      <Button
        icon="add"
        label={amountText}
        accessibilityLabel={t('quickAdd', { amount: amountText, title })}
        isCompact
        isFlexible
        onPress={quickAddition.mutate}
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

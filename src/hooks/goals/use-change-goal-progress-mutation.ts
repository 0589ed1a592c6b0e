import type { Goal } from '@/domain/goals/goal'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { formatGoalProgress, isGoalNewlyComplete } from '@/domain/goals/goal'
import { useAddGoalProgressMutation } from '@/hooks/queries/goals'
import { playSuccessHaptic } from '@/lib/haptics'
import { i18n } from '@/lib/i18n'
import { showUndoToast } from '@/lib/toast'

/** A mutation that adds `amount`, which may be negative, to `goal` and then offers undo. */
export function useChangeGoalProgressMutation() {
  const { t } = useTranslation('goals')
  const addGoalProgressMutation = useAddGoalProgressMutation()

  // A reached goal leaves the list, which unmounts or recycles the caller before the write settles. A callback
  // passed to `mutate` would then be dropped, but that of `useMutation` still runs.
  return useMutation({
    mutationFn: ({ goal, amount }: { goal: Goal, amount: number }) =>
      addGoalProgressMutation.mutateAsync({ goalId: goal.id, amount }),
    meta: { isErrorHandled: true },
    onSuccess: (progress, { goal, amount }) => {
      const updatedGoal = { ...goal, progress }
      const isReached = isGoalNewlyComplete(goal, updatedGoal)
      if (isReached)
        playSuccessHaptic()
      const message = isReached
        ? t('reached', { title: goal.title })
        : t('updated', { title: goal.title, progressText: formatGoalProgress(updatedGoal, i18n.t) })
      showUndoToast(message, () => addGoalProgressMutation.mutate({ goalId: goal.id, amount: -amount }))
    },
  })
}

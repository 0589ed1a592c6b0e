import type { Goal } from '@/domain/goals/goal'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { SegmentedField } from '@/components/form/choice-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField } from '@/components/form/text-field'
import { formatGoalProgress, GOAL_PROGRESS_RULE } from '@/domain/goals/goal'
import { useChangeGoalProgressMutation } from '@/hooks/goals/use-change-goal-progress-mutation'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { i18n } from '@/lib/i18n'

const UPDATE_MODES = ['add', 'set'] as const

export function GoalProgressSheet({ goal, onClose }: { goal: Goal, onClose: () => void }) {
  const { t } = useTranslation('goals')
  const { requiredNumber } = useFieldSchemas()
  const changeGoalProgressMutation = useChangeGoalProgressMutation()
  const schema = z.object({ mode: z.enum(UPDATE_MODES), amount: requiredNumber(GOAL_PROGRESS_RULE) })
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { mode: UPDATE_MODES[0], amount: '' } })

  function saveProgress({ mode, amount }: z.output<typeof schema>) {
    return changeGoalProgressMutation.mutateAsync({ goal, amount: mode === 'add' ? amount : amount - goal.progress })
  }

  return (
    <FormSheet title={goal.title} form={form} onSubmit={saveProgress} onClose={onClose}>
      <SegmentedField
        control={form.control}
        name="mode"
        label={formatGoalProgress(goal, i18n.t)}
        options={UPDATE_MODES.map(value => ({ value, label: t(`updateModes.${value}`) }))}
      />
      <NumberField control={form.control} name="amount" label={t('amount')} autoFocus />
    </FormSheet>
  )
}

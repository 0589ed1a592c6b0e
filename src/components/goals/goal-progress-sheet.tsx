import type { Goal } from '@/domain/goals/goal'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { SegmentedField } from '@/components/form/choice-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField } from '@/components/form/text-field'
import { MeasurementSheet } from '@/components/measurements/measurement-sheet'
import { formatGoalProgress, isGoalDescending } from '@/domain/goals/goal'
import { GOAL_VALUE_RULE } from '@/domain/goals/goal-form'
import { useChangeGoalProgressMutation } from '@/hooks/goals/use-change-goal-progress-mutation'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { i18n } from '@/lib/i18n'

const ASCENDING_MODES = ['add', 'set'] as const
const DESCENDING_MODES = ['replace', 'subtract'] as const

interface GoalProgressSheetProps {
  goal: Goal
  onClose: () => void
}

function ManualProgressSheet({ goal, onClose }: GoalProgressSheetProps) {
  const { t } = useTranslation('goals')
  const { requiredNumber } = useFieldSchemas()
  const changeGoalProgressMutation = useChangeGoalProgressMutation()
  const modes = isGoalDescending(goal) ? DESCENDING_MODES : ASCENDING_MODES
  const schema = z.object({ mode: z.enum(modes), amount: requiredNumber(GOAL_VALUE_RULE) })
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { mode: modes[0], amount: '' } })

  function saveProgress({ mode, amount }: z.output<typeof schema>) {
    const difference = amount - goal.progress
    const changeByMode = { add: amount, subtract: -Math.min(amount, goal.progress), set: difference, replace: difference }
    return changeGoalProgressMutation.mutateAsync({ goal, amount: changeByMode[mode] })
  }

  return (
    <FormSheet title={goal.title} form={form} onSubmit={saveProgress} onClose={onClose}>
      <SegmentedField
        control={form.control}
        name="mode"
        label={formatGoalProgress(goal, i18n.t)}
        options={modes.map(value => ({ value, label: t(`updateModes.${value}`) }))}
      />
      <NumberField control={form.control} name="amount" label={t('amount')} autoFocus />
    </FormSheet>
  )
}

export function GoalProgressSheet({ goal, onClose }: GoalProgressSheetProps) {
  return goal.source === 'weight'
    ? <MeasurementSheet kind="weight" onClose={onClose} />
    : <ManualProgressSheet goal={goal} onClose={onClose} />
}

import type { Goal } from '@/domain/goals/goal'
import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { SegmentedField } from '@/components/form/choice-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField } from '@/components/form/text-field'
import { MeasurementSheet } from '@/components/measurements/measurement-sheet'
import { formatGoalProgress, isGoalComplete, isGoalDescending } from '@/domain/goals/goal'
import { GOAL_VALUE_RULE } from '@/domain/goals/goal-form'
import { useChangeGoalProgressMutation } from '@/hooks/goals/use-change-goal-progress-mutation'
import { useGoalHistoryQuery } from '@/hooks/queries/goals'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { playSuccessHaptic } from '@/lib/haptics'
import { i18n } from '@/lib/i18n'
import { showToast } from '@/lib/toast'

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

function WeightProgressSheet({ goal, onClose }: GoalProgressSheetProps) {
  const { t } = useTranslation('goals')
  // The history reads the measurements, whereas `goal.progress` is updated by a later side effect.
  const { refetch } = useGoalHistoryQuery(goal)
  const [wasComplete] = useState(isGoalComplete(goal))

  async function handleClose() {
    const { data: history } = await refetch()
    const progress = history?.at(-1)?.value ?? goal.progress
    if (!wasComplete && isGoalComplete({ ...goal, progress })) {
      playSuccessHaptic()
      showToast(t('reached', { title: goal.title }))
    }
    onClose()
  }

  return <MeasurementSheet kind="weight" onClose={handleClose} />
}

export function GoalProgressSheet(props: GoalProgressSheetProps) {
  return props.goal.source === 'weight' ? <WeightProgressSheet {...props} /> : <ManualProgressSheet {...props} />
}

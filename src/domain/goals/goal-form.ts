import type { Goal } from './goal'
import type { LocalDate } from '@/domain/date'
import type { FieldSchemas } from '@/domain/field-schemas'
import { omit } from 'es-toolkit/object/omit'
import { z } from 'zod'
import { MAX_UNIT_LENGTH } from '@/config/limits'
import { FREQUENCIES } from '@/domain/recurrence'
import { GOAL_SOURCES, isGoalDescending } from './goal'

const MAX_GOAL_AMOUNT = 1_000_000_000
export const GOAL_VALUE_RULE = { min: 0, max: MAX_GOAL_AMOUNT }

type NumberFieldName = 'startValue' | 'target' | 'progress' | 'quickAddAmount'
export type GoalFormValues = Omit<Goal, 'id' | NumberFieldName> & Record<NumberFieldName, string>

export function toGoalFormValues(goal: Goal | undefined, todayDate: LocalDate, fieldSchemas: FieldSchemas): GoalFormValues {
  if (!goal) {
    const amounts = { startValue: '', target: '', progress: '', unit: '', quickAddAmount: '1' }
    const schedule = { dueDate: null, reminderAt: null, reminderFrequency: null }
    return { title: '', ...amounts, source: null, sourceStartDate: todayDate, ...schedule }
  }
  return {
    ...omit(goal, ['id']),
    startValue: fieldSchemas.formatNumberInput(goal.startValue),
    target: fieldSchemas.formatNumberInput(goal.target),
    progress: fieldSchemas.formatNumberInput(goal.progress),
    quickAddAmount: fieldSchemas.formatNumberInput(goal.quickAddAmount),
    sourceStartDate: goal.sourceStartDate ?? todayDate,
  }
}

/** A hidden field must neither fail validation nor be saved. */
function resetHiddenFields(values: GoalFormValues): GoalFormValues {
  if (values.source === null)
    return { ...values, sourceStartDate: null }
  return { ...values, progress: '', unit: '', quickAddAmount: '1' }
}

/** `latestWeight` is in the goal's unit. It is the start value of a weight goal that has none. */
export function createGoalSchema(fieldSchemas: FieldSchemas, latestWeight: number | null) {
  const { requiredText, optionalText, requiredNumber, optionalNumber, t } = fieldSchemas
  const fieldsSchema = z.object({
    title: requiredText(),
    startValue: optionalNumber(GOAL_VALUE_RULE),
    target: requiredNumber(GOAL_VALUE_RULE),
    progress: optionalNumber(GOAL_VALUE_RULE),
    unit: optionalText(MAX_UNIT_LENGTH),
    quickAddAmount: requiredNumber({ min: 0.01, max: MAX_GOAL_AMOUNT }),
    source: z.enum(GOAL_SOURCES).nullable(),
    sourceStartDate: z.string().nullable(),
    dueDate: z.string().nullable(),
    reminderAt: z.number().nullable(),
    reminderFrequency: z.enum(FREQUENCIES).nullable(),
  })

  /** A current value above the target starts a descending goal. */
  function inferStartValue({ source, progress, target }: z.output<typeof fieldsSchema>): number | null {
    if (source === 'weight')
      return latestWeight
    return progress !== null && progress > target ? progress : 0
  }

  return z.transform(resetHiddenFields).pipe(fieldsSchema).transform((values, context): Omit<Goal, 'id'> => {
    function rejectField(fieldName: NumberFieldName, message: string) {
      context.addIssue({ code: 'custom', path: [fieldName], message })
      return z.NEVER
    }

    const startValue = values.startValue ?? inferStartValue(values)
    if (startValue === null)
      return rejectField('startValue', t('validation.required'))
    const goal = { ...values, startValue, progress: values.progress ?? startValue }
    if (goal.target === startValue)
      return rejectField('target', t('form.targetEqualsStart', { ns: 'goals' }))
    if (isGoalDescending(goal) && goal.source !== null && goal.source !== 'weight')
      return rejectField('target', t('form.targetBelowStart', { ns: 'goals' }))
    return goal
  })
}

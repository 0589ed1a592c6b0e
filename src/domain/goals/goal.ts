import type { LocalDate } from '@/domain/date'
import type { FieldSchemas } from '@/domain/field-schemas'
import type { Frequency } from '@/domain/recurrence'
import type { Translate } from '@/domain/translate'
import { z } from 'zod'
import { FREQUENCIES } from '@/domain/recurrence'

const MAX_GOAL_AMOUNT = 1_000_000_000
const MAX_UNIT_LENGTH = 20
const POSITIVE_AMOUNT_RULE = { min: 0.01, max: MAX_GOAL_AMOUNT }
export const GOAL_PROGRESS_RULE = { min: 0, max: MAX_GOAL_AMOUNT }

export interface Goal {
  id: string
  title: string
  target: number
  progress: number
  unit: string
  quickAddAmount: number
  dueDate: LocalDate | null
  /** The first reminder. With `reminderFrequency`, later ones keep its local time. */
  reminderAt: number | null
  reminderFrequency: Frequency | null
}

export function isGoalComplete({ progress, target }: Goal): boolean {
  return progress >= target
}

/** "900 of 2,500 €". */
export function formatGoalProgress({ progress, target, unit }: Goal, t: Translate): string {
  // i18next passes these values on to Intl.NumberFormat, which rejects free text in an option named `unit`.
  return t('progressOfTarget', { ns: 'goals', progress, target, unitName: unit }).trim()
}

export function createGoalSchema({ requiredText, optionalText, requiredNumber }: FieldSchemas) {
  return z.object({
    title: requiredText(),
    target: requiredNumber(POSITIVE_AMOUNT_RULE),
    progress: requiredNumber(GOAL_PROGRESS_RULE),
    unit: optionalText(MAX_UNIT_LENGTH),
    quickAddAmount: requiredNumber(POSITIVE_AMOUNT_RULE),
    dueDate: z.string().nullable(),
    reminderAt: z.number().nullable(),
    reminderFrequency: z.enum(FREQUENCIES).nullable(),
  })
}

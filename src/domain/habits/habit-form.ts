import type { StoredHabit } from './habit'
import type { LocalDate } from '@/domain/date'
import type { FieldSchemas } from '@/domain/field-schemas'
import { z } from 'zod'
import { SWATCH_NAMES } from '@/config/tokens'
import { HABIT_KINDS, HABIT_PERIODS, LINKED_ACTIVITIES } from './habit'

export const TARGET_COUNT_RULE = { min: 1, max: 100, isInteger: true }
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6]

export function toHabitFormValues(habit: StoredHabit) {
  const { name, kind, period, targetCount, weekdays, startDate, color, reminderMinute, linkedActivity } = habit
  const schedule = { period, targetCount: String(targetCount), weekdays: weekdays ?? ALL_WEEKDAYS }
  return { name, kind, ...schedule, startDate, color, reminderMinute, linkedActivity }
}

export type HabitFormValues = ReturnType<typeof toHabitFormValues>

/** A hidden field must neither fail validation nor be saved. */
function resetHiddenFields(values: HabitFormValues): HabitFormValues {
  if (values.kind === 'anti')
    return { ...values, period: 'daily', targetCount: '1', weekdays: ALL_WEEKDAYS, linkedActivity: null }
  return values.period === 'daily' ? values : { ...values, weekdays: ALL_WEEKDAYS }
}

export function createHabitSchema({ requiredText, requiredNumber, t }: FieldSchemas) {
  return z.transform(resetHiddenFields).pipe(z.object({
    name: requiredText(),
    kind: z.enum(HABIT_KINDS),
    period: z.enum(HABIT_PERIODS),
    targetCount: requiredNumber(TARGET_COUNT_RULE),
    weekdays: z.array(z.number())
      .min(1, t('form.noWeekday', { ns: 'habits' }))
      .transform(weekdays => weekdays.length === ALL_WEEKDAYS.length ? null : weekdays),
    startDate: z.string(),
    color: z.enum(SWATCH_NAMES),
    reminderMinute: z.number().nullable(),
    linkedActivity: z.enum(LINKED_ACTIVITIES).nullable(),
  }))
}

export function createDefaultHabit(id: string, startDate: LocalDate): StoredHabit {
  return {
    id,
    name: '',
    kind: 'habit',
    period: 'daily',
    targetCount: 1,
    weekdays: null,
    startDate,
    color: 'blue',
    reminderMinute: null,
    linkedActivity: null,
    isArchived: false,
  }
}

import type { StoredHabit } from './habit'
import type { LocalDate } from '@/domain/date'
import type { FieldSchemas } from '@/domain/field-schemas'
import { uniq } from 'es-toolkit/array/uniq'
import { range } from 'es-toolkit/math/range'
import { z } from 'zod'
import { MAX_NOTE_LENGTH, MAX_UNIT_LENGTH } from '@/config/limits'
import { SWATCH_NAMES } from '@/config/tokens'
import { countDaysBetween } from '@/domain/date'
import { HABIT_ICONS, HABIT_KINDS, HABIT_PERIODS, LINKED_ACTIVITIES, MAX_HABIT_AMOUNT, MAX_HABIT_REMINDER_COUNT } from './habit'

const TARGET_COUNT_RULE = { min: 1, max: 100, isInteger: true }
const AMOUNT_RULE = { min: 0.01, max: MAX_HABIT_AMOUNT }
const MAX_PAUSE_DAY_COUNT = 366
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6]

export function toHabitFormValues(habit: StoredHabit, { formatNumberInput }: FieldSchemas) {
  const { name, kind, period, unit, startDate, color, icon, linkedActivity } = habit
  const amounts = { targetCount: formatNumberInput(habit.targetCount), unit, step: formatNumberInput(habit.step) }
  const weekdays = habit.weekdays ?? ALL_WEEKDAYS
  // One field per possible reminder. An unused one holds null.
  const reminderMinutes = range(MAX_HABIT_REMINDER_COUNT).map(index => habit.reminderMinutes[index] ?? null)
  return { name, kind, period, ...amounts, weekdays, startDate, color, icon, reminderMinutes, linkedActivity }
}

export type HabitFormValues = ReturnType<typeof toHabitFormValues>

export function hasUnit({ kind, unit }: Pick<HabitFormValues, 'kind' | 'unit'>): boolean {
  return kind === 'habit' && unit.trim() !== ''
}

/** A hidden field must neither fail validation nor be saved. */
function resetHiddenFields(values: HabitFormValues): HabitFormValues {
  if (values.kind === 'anti')
    return { ...values, period: 'daily', targetCount: '1', unit: '', step: '1', weekdays: ALL_WEEKDAYS, linkedActivity: null }
  const weekdays = values.period === 'daily' ? values.weekdays : ALL_WEEKDAYS
  return { ...values, weekdays, step: hasUnit(values) ? values.step : '1' }
}

/** With `isAmount`, the target is a decimal amount instead of a number of completions. */
export function createHabitSchema(fieldSchemas: FieldSchemas, otherNames: readonly string[], isAmount: boolean) {
  const { uniqueName, optionalText, requiredNumber, t } = fieldSchemas
  return z.transform(resetHiddenFields).pipe(z.object({
    name: uniqueName(otherNames),
    kind: z.enum(HABIT_KINDS),
    period: z.enum(HABIT_PERIODS),
    targetCount: requiredNumber(isAmount ? AMOUNT_RULE : TARGET_COUNT_RULE),
    unit: optionalText(MAX_UNIT_LENGTH),
    step: requiredNumber(AMOUNT_RULE),
    weekdays: z.array(z.number())
      .min(1, t('form.noWeekday', { ns: 'habits' }))
      .transform(weekdays => weekdays.length === ALL_WEEKDAYS.length ? null : weekdays),
    startDate: z.string(),
    color: z.enum(SWATCH_NAMES),
    icon: z.enum(HABIT_ICONS).nullable(),
    reminderMinutes: z.array(z.number().nullable())
      .transform(minutes => uniq(minutes.filter(minute => minute !== null)).sort((first, second) => first - second)),
    linkedActivity: z.enum(LINKED_ACTIVITIES).nullable(),
  }))
}

export type HabitFormOutput = z.output<ReturnType<typeof createHabitSchema>>

export function createHabitDaySchema({ optionalNumber, optionalText }: FieldSchemas, isInteger: boolean) {
  return z.object({
    count: optionalNumber({ min: 0, max: MAX_HABIT_AMOUNT, isInteger }).transform(count => count ?? 0),
    isSkipped: z.boolean(),
    note: optionalText(MAX_NOTE_LENGTH),
  })
}

export function createHabitPauseSchema({ t }: FieldSchemas) {
  return z.object({ startDate: z.string(), endDate: z.string() })
    .refine(pause => pause.endDate >= pause.startDate, { path: ['endDate'], message: t('pause.endsEarly', { ns: 'habits' }) })
    .refine(
      pause => countDaysBetween(pause.startDate, pause.endDate) < MAX_PAUSE_DAY_COUNT,
      { path: ['endDate'], message: t('pause.tooLong', { ns: 'habits' }) },
    )
}

export function createDefaultHabit(id: string, startDate: LocalDate): StoredHabit {
  return {
    id,
    name: '',
    kind: 'habit',
    period: 'daily',
    targetCount: 1,
    weekdays: null,
    pastRules: [],
    unit: '',
    step: 1,
    startDate,
    color: 'blue',
    icon: null,
    reminderMinutes: [],
    linkedActivity: null,
    isArchived: false,
  }
}

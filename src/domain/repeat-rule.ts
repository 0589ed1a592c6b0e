import type { LocalDate } from './date'
import type { FieldSchemas } from './field-schemas'
import type { RepeatRule } from './recurrence'
import { pick } from 'es-toolkit/object/pick'
import { z } from 'zod'
import { getMonthRange, getWeekday } from './date'
import { FREQUENCIES, getOccurrenceDate, getOccurrenceIndex, LAST_WEEK_OF_MONTH, NO_REPEAT } from './recurrence'

export const REPEAT_INTERVAL_RULE = { min: 1, max: 999, isInteger: true }
export const REPEAT_COUNT_RULE = { min: 1, max: 999, isInteger: true }

/** The form values that `RepeatFields` edits. */
export const repeatRuleSchema = z.object({
  frequency: z.enum(FREQUENCIES).nullable(),
  repeatInterval: z.number(),
  weekdays: z.array(z.literal([0, 1, 2, 3, 4, 5, 6])),
  weekStartsOn: z.literal([0, 1, 2, 3, 4, 5, 6]),
  monthDay: z.number().nullable(),
  weekOfMonth: z.number().nullable(),
  untilDate: z.string().nullable(),
  repeatCount: z.number().nullable(),
})

export function createCustomRepeatSchema({ requiredNumber, optionalNumber }: FieldSchemas) {
  return repeatRuleSchema
    .extend({ repeatInterval: requiredNumber(REPEAT_INTERVAL_RULE), repeatCount: optionalNumber(REPEAT_COUNT_RULE) })
    .transform(rule => rule.repeatCount === null ? rule : { ...rule, untilDate: null })
}

export function pickRepeatRule(values: RepeatRule): RepeatRule {
  return pick(values, repeatRuleSchema.keyof().options)
}

export function getMonthDay(date: LocalDate): number {
  return Number(date.slice(8))
}

/** The values of `weekOfMonth` that `date` matches. A fifth weekday is only the last. */
export function listWeeksOfMonth(date: LocalDate): number[] {
  const weekOfMonth = Math.ceil(getMonthDay(date) / 7)
  if (weekOfMonth === 5)
    return [LAST_WEEK_OF_MONTH]
  return getMonthDay(date) + 7 > getMonthDay(getMonthRange(date).endDate) ? [weekOfMonth, LAST_WEEK_OF_MONTH] : [weekOfMonth]
}

function alignWeekOfMonth({ frequency, weekOfMonth }: RepeatRule, startDate: LocalDate): number | null {
  if (frequency !== 'monthly' || weekOfMonth === null)
    return null
  const weeksOfMonth = listWeeksOfMonth(startDate)
  return weeksOfMonth.includes(weekOfMonth) ? weekOfMonth : weeksOfMonth[0]!
}

/** Clears the parts of `rule` that its frequency ignores or `startDate` implies, and makes the others agree with that date. */
export function normalizeRepeatRule(rule: RepeatRule, startDate: LocalDate): RepeatRule {
  const { frequency, weekdays, monthDay } = rule
  if (frequency === null)
    return NO_REPEAT
  const hasOtherWeekday = frequency === 'weekly' && weekdays.some(weekday => weekday !== getWeekday(startDate))
  const isStartClamped = (monthDay ?? 0) > getMonthDay(startDate) && startDate === getMonthRange(startDate).endDate
  return {
    ...pickRepeatRule(rule),
    weekdays: hasOtherWeekday ? weekdays : [],
    monthDay: isStartClamped ? monthDay : null,
    weekOfMonth: alignWeekOfMonth(rule, startDate),
  }
}

/** Also moves `date` to the first occurrence, which is later when it is not on one of the chosen weekdays. */
export function normalizeRecurrence(rule: RepeatRule, date: LocalDate): RepeatRule & { startDate: LocalDate } {
  const startDate = getOccurrenceDate({ ...normalizeRepeatRule(rule, date), startDate: date }, 0)
  return { ...normalizeRepeatRule(rule, startDate), startDate }
}

/** Returns the rule that, started on the occurrence `date`, gives the remaining occurrences of `series`. */
export function getRemainingRule(series: RepeatRule & { startDate: LocalDate }, date: LocalDate): RepeatRule {
  const repeatCount = series.repeatCount === null ? null : series.repeatCount - getOccurrenceIndex(series, date)
  const hasMonthDay = (series.frequency === 'monthly' || series.frequency === 'yearly') && series.weekOfMonth === null
  const monthDay = hasMonthDay ? series.monthDay ?? getMonthDay(series.startDate) : null
  return normalizeRepeatRule({ ...series, repeatCount, monthDay }, date)
}

export function isCustomRule({ repeatInterval, weekdays, weekOfMonth, repeatCount }: RepeatRule): boolean {
  return repeatInterval > 1 || weekdays.length > 0 || weekOfMonth !== null || repeatCount !== null
}

import type { EventValues } from './event'
import type { EditScope } from './series-edit'
import type { LocalDate } from '@/domain/date'
import type { FieldSchemas } from '@/domain/field-schemas'
import { range } from 'es-toolkit/math/range'
import { z } from 'zod'
import { MAX_NOTE_LENGTH } from '@/config/limits'
import { SWATCH_NAMES } from '@/config/tokens'
import { addDaysToDate, countDaysBetween, parseUtcWallTime, toUtcWallTime } from '@/domain/date'
import { getOccurrenceDate, MAX_DATE, NO_REPEAT } from '@/domain/recurrence'
import { normalizeRecurrence, repeatRuleSchema } from '@/domain/repeat-rule'
import { moveDateRange } from './event'

export const MAX_EVENT_DAY_COUNT = 366
const MAX_LOCATION_LENGTH = 200

type EventEnd = Pick<EventValues, 'endDate' | 'endMinute'>

function toEventEnd(wallTime: number): EventEnd {
  const { date, minuteOfDay } = parseUtcWallTime(Math.min(wallTime, toUtcWallTime(MAX_DATE, 23 * 60 + 59)))
  return { endDate: date, endMinute: minuteOfDay }
}

/** A one-hour event. */
export function createEventValues(startDate: LocalDate, startMinute: number): EventValues {
  return {
    ...NO_REPEAT,
    ...toEventEnd(toUtcWallTime(startDate, startMinute + 60)),
    title: '',
    location: '',
    note: '',
    color: 'blue',
    isAllDay: false,
    startDate,
    startMinute,
    reminderLeadMin: null,
  }
}

function normalizeSeries(values: EventValues): EventValues {
  const recurrence = normalizeRecurrence(values, values.startDate)
  return { ...values, ...recurrence, ...moveDateRange(values, recurrence.startDate) }
}

function hasOverlappingOccurrences(values: EventValues): boolean {
  return values.frequency !== null && range(Math.max(1, values.weekdays.length)).some(occurrenceIndex =>
    moveDateRange(values, getOccurrenceDate(values, occurrenceIndex)).endDate > getOccurrenceDate(values, occurrenceIndex + 1))
}

export function createEventSchema({ requiredText, optionalText, t }: FieldSchemas, scope: EditScope) {
  const endBeforeStartMessage = t('form.endBeforeStart', { ns: 'agenda' })
  return repeatRuleSchema
    .extend({
      title: requiredText(),
      location: optionalText(MAX_LOCATION_LENGTH),
      note: optionalText(MAX_NOTE_LENGTH),
      color: z.enum(SWATCH_NAMES),
      isAllDay: z.boolean(),
      startDate: z.string(),
      startMinute: z.number(),
      endDate: z.string(),
      endMinute: z.number(),
      reminderLeadMin: z.number().nullable(),
    })
    .transform(values => scope === 'occurrence' ? { ...values, ...NO_REPEAT } : normalizeSeries(values))
    .refine(
      values => !hasOverlappingOccurrences(values),
      { path: ['frequency'], message: t('form.longerThanRepeat', { ns: 'agenda' }) },
    )
    .refine(({ startDate, endDate }) => endDate >= startDate, { path: ['endDate'], message: endBeforeStartMessage })
    .refine(
      ({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_EVENT_DAY_COUNT,
      { path: ['endDate'], message: t('form.tooLong', { ns: 'agenda', maxDayCount: MAX_EVENT_DAY_COUNT }) },
    )
    .refine(
      values => values.isAllDay || values.endDate !== values.startDate || values.endMinute >= values.startMinute,
      { path: ['endMinute'], message: endBeforeStartMessage },
    )
    .refine(
      ({ startDate, untilDate }) => untilDate === null || untilDate >= startDate,
      { path: ['untilDate'], message: endBeforeStartMessage },
    )
}

function isOvernight({ isAllDay, startDate, startMinute, endDate, endMinute }: EventValues): boolean {
  return !isAllDay && countDaysBetween(startDate, endDate) === 1 && endMinute < startMinute
}

/** Switching to all-day drops the second date of an overnight event. */
function getAllDayEndDate(timedValues: EventValues): LocalDate {
  const { startDate, endDate, endMinute } = timedValues
  return isOvernight(timedValues) || (endDate > startDate && endMinute === 0) ? addDaysToDate(endDate, -1) : endDate
}

/** Within 24 hours, the end time decides between the same day and the next. */
function getTimedEndDate(previousValues: EventValues, { startDate, startMinute, endDate, endMinute }: EventValues): LocalDate {
  if (endDate !== startDate && !isOvernight(previousValues))
    return endDate
  return endMinute < startMinute ? addDaysToDate(startDate, 1) : startDate
}

/** Returns the end that follows from one edit of the form. A moved start keeps the event's wall-clock length. */
export function adjustEventEnd(previousValues: EventValues, values: EventValues): EventEnd {
  const { isAllDay, endDate, endMinute } = values
  const getStartTime = ({ startDate, startMinute }: EventValues) => toUtcWallTime(startDate, startMinute)
  const shiftMs = getStartTime(values) - getStartTime(previousValues)
  if (shiftMs !== 0)
    return toEventEnd(toUtcWallTime(endDate, endMinute) + shiftMs)
  if (isAllDay === previousValues.isAllDay && endMinute === previousValues.endMinute)
    return { endDate, endMinute }
  return { endDate: isAllDay ? getAllDayEndDate(previousValues) : getTimedEndDate(previousValues, values), endMinute }
}

import type { EditScope, EventOccurrence, EventValues } from './event'
import type { LocalDate } from '@/domain/date'
import type { FieldSchemas } from '@/domain/field-schemas'
import { omit } from 'es-toolkit/object/omit'
import { z } from 'zod'
import { MAX_NOTE_LENGTH } from '@/config/limits'
import { SWATCH_NAMES } from '@/config/tokens'
import { addDaysToDate, countDaysBetween, getMinuteOfDay, toInstant, toLocalDate } from '@/domain/date'
import { FREQUENCIES, getOccurrenceDate } from '@/domain/recurrence'
import { moveDateRange } from './event'

export const MAX_EVENT_DAY_COUNT = 366

/** A one-hour event. */
export function createEventValues(startDate: LocalDate, startMinute: number): EventValues {
  const endAt = toInstant(startDate, startMinute + 60)
  return {
    title: '',
    note: '',
    color: 'blue',
    isAllDay: false,
    startDate,
    startMinute,
    endDate: toLocalDate(endAt),
    endMinute: getMinuteOfDay(endAt),
    frequency: null,
    untilDate: null,
    reminderLeadMin: null,
  }
}

export function getOccurrenceValues({ event, date }: EventOccurrence): EventValues {
  return { ...omit(event, ['id', 'seriesId', 'excludedDates']), ...moveDateRange(event, date) }
}

export function removeRepeat(values: EventValues): EventValues {
  return { ...values, frequency: null, untilDate: null }
}

export function createEventSchema({ requiredText, optionalText, t }: FieldSchemas, scope: EditScope) {
  const endBeforeStartMessage = t('form.endBeforeStart', { ns: 'agenda' })
  return z
    .object({
      title: requiredText(),
      note: optionalText(MAX_NOTE_LENGTH),
      color: z.enum(SWATCH_NAMES),
      isAllDay: z.boolean(),
      startDate: z.string(),
      startMinute: z.number(),
      endDate: z.string(),
      endMinute: z.number(),
      frequency: z.enum(FREQUENCIES).nullable(),
      untilDate: z.string().nullable(),
      reminderLeadMin: z.number().nullable(),
    })
    .transform(values => values.frequency === null || scope === 'occurrence' ? removeRepeat(values) : values)
    .refine(
      ({ startDate, endDate, frequency }) => frequency === null || endDate <= getOccurrenceDate({ startDate, frequency }, 1),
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

type EventStart = Pick<EventValues, 'startDate' | 'startMinute'>
type EventEnd = Pick<EventValues, 'endDate' | 'endMinute'>

/** Moves `end` by as much wall-clock time as the start moved, so that the event keeps its length. */
export function moveEventEnd(end: EventEnd, previousStart: EventStart, start: EventStart): EventEnd {
  const endDate = addDaysToDate(end.endDate, countDaysBetween(previousStart.startDate, start.startDate))
  const endAt = toInstant(endDate, end.endMinute + start.startMinute - previousStart.startMinute)
  return { endDate: toLocalDate(endAt), endMinute: getMinuteOfDay(endAt) }
}

import type { AgendaEvent, EventOccurrence, EventValues } from './event'
import type { LocalDate } from '@/domain/date'
import { omit } from 'es-toolkit/object/omit'
import { countOccurrences, getOccurrenceDate, getOccurrenceIndex, isOccurrenceDate } from '@/domain/recurrence'
import { getRemainingRule, normalizeRepeatRule } from '@/domain/repeat-rule'
import { moveDateRange } from './event'

export const EDIT_SCOPES = ['occurrence', 'following', 'series'] as const
export type EditScope = typeof EDIT_SCOPES[number]

/** The part of a series from one of its occurrences on. */
export function getRemainingSeries({ event, date }: EventOccurrence): AgendaEvent {
  const excludedDates = event.excludedDates.filter(excludedDate => excludedDate > date)
  return { ...event, ...moveDateRange(event, date), ...getRemainingRule(event, date), excludedDates }
}

/** What the editor shows for `scope`: the series' own start, or the start of the occurrence. */
export function getScopeValues(occurrence: EventOccurrence, scope: EditScope): EventValues {
  return omit(scope === 'series' ? occurrence.event : getRemainingSeries(occurrence), ['id', 'seriesId', 'excludedDates'])
}

/** When true, the occurrences of the two correspond by index. */
function hasSameCadence(first: EventValues, second: EventValues): boolean {
  const countWeekdays = ({ weekdays }: EventValues) => Math.max(1, weekdays.length)
  return first.frequency === second.frequency
    && first.repeatInterval === second.repeatInterval
    && countWeekdays(first) === countWeekdays(second)
}

/** Returns the until date with which `movedSeries` has as many occurrences as `series`. */
export function moveUntilDate(series: EventValues, movedSeries: EventValues): LocalDate | null {
  const { untilDate } = series
  if (untilDate === null || !hasSameCadence(series, movedSeries))
    return untilDate
  const { startDate } = movedSeries
  const recurrence = { ...normalizeRepeatRule(movedSeries, startDate), startDate, untilDate, repeatCount: null }
  const occurrenceCount = countOccurrences(series)
  return countOccurrences(recurrence) === occurrenceCount ? untilDate : getOccurrenceDate(recurrence, occurrenceCount - 1)
}

/** Whether `series` would fall on `date` if it had no end. */
function isInPattern(series: EventValues, date: LocalDate): boolean {
  return isOccurrenceDate({ ...series, untilDate: null, repeatCount: null }, date)
}

/** Excluded occurrences keep their dates while the series still falls on those, and otherwise move with it. */
export function applySeriesEdit(event: AgendaEvent, values: EventValues): AgendaEvent {
  if (values.frequency === null)
    return { ...event, ...values, excludedDates: [] }
  // A detached occurrence that starts to repeat is a series of its own.
  const series = { ...event, ...values, seriesId: null }
  const excludedOccurrenceDates = event.excludedDates.filter(date => isOccurrenceDate(event, date))
  const isAligned = excludedOccurrenceDates.every(date =>
    date < values.startDate ? isInPattern(event, values.startDate) : isInPattern(values, date))
  if (isAligned || !hasSameCadence(event, values))
    return series
  const moveDate = (date: LocalDate) => getOccurrenceDate(values, getOccurrenceIndex(event, date))
  return { ...series, excludedDates: excludedOccurrenceDates.map(moveDate) }
}

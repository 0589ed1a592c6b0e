import type { SwatchName } from '@/config/tokens'
import type { DateRange, LocalDate } from '@/domain/date'
import type { Frequency } from '@/domain/recurrence'
import { addDaysToDate, countDaysBetween } from '@/domain/date'
import { getOccurrenceDate, getOccurrenceIndex, listOccurrenceDates, MAX_DATE } from '@/domain/recurrence'

/** Dates and minutes are local wall-clock values, so a repeat keeps its time across DST. */
export interface EventValues extends DateRange {
  title: string
  note: string
  color: SwatchName
  /** `startMinute` and `endMinute` are then ignored. */
  isAllDay: boolean
  startMinute: number
  endMinute: number
  frequency: Frequency | null
  /** The last date on which a repeat can start. */
  untilDate: LocalDate | null
  reminderLeadMin: number | null
}

/** For a series, `startDate` and `endDate` are those of its first occurrence. */
export interface AgendaEvent extends EventValues {
  id: string
  /** The series that this event was detached from by editing one occurrence. */
  seriesId: string | null
  /** The start dates of the deleted and the detached occurrences. */
  excludedDates: LocalDate[]
}

export interface EventOccurrence {
  event: AgendaEvent
  /** The occurrence's start date. */
  date: LocalDate
}

export const EDIT_SCOPES = ['occurrence', 'series'] as const
export type EditScope = typeof EDIT_SCOPES[number]

/** Returns a range of the same length that begins on `startDate`. */
export function moveDateRange(dateRange: DateRange, startDate: LocalDate): DateRange {
  return { startDate, endDate: addDaysToDate(startDate, countDaysBetween(dateRange.startDate, dateRange.endDate)) }
}

/** The last date that any occurrence can cover. */
export function getLastEventDate(event: DateRange & Pick<EventValues, 'frequency' | 'untilDate'>): LocalDate {
  if (event.frequency === null)
    return event.endDate
  return event.untilDate === null ? MAX_DATE : moveDateRange(event, event.untilDate).endDate
}

/** Returns the first `maxCount` dates in `dateRange` on which an occurrence starts. */
export function listEventStartDates(event: AgendaEvent, dateRange: DateRange, maxCount = Infinity): LocalDate[] {
  const { untilDate, excludedDates } = event
  const endDate = untilDate !== null && untilDate < dateRange.endDate ? untilDate : dateRange.endDate
  return listOccurrenceDates(event, { ...dateRange, endDate }, maxCount + excludedDates.length)
    .filter(date => !excludedDates.includes(date))
    .slice(0, maxCount)
}

/** Returns the start of a series in which `date` is occurrence `occurrenceIndex`, or the nearest lower index possible. */
function computeSeriesStartDate(date: LocalDate, frequency: Frequency, occurrenceIndex: number): LocalDate {
  const startDate = getOccurrenceDate({ startDate: date, frequency }, -occurrenceIndex)
  // A series on the 31st cannot start in a shorter month.
  const isReachable = getOccurrenceDate({ startDate, frequency }, occurrenceIndex) === date
  return isReachable ? startDate : computeSeriesStartDate(date, frequency, occurrenceIndex - 1)
}

/** Applies `values`, which were edited on one occurrence, to its whole series. Moving that occurrence moves them all. */
export function applySeriesEdit({ event, date }: EventOccurrence, values: EventValues): AgendaEvent {
  const { frequency } = values
  if (frequency === null)
    return { ...event, ...values, excludedDates: [] }
  // A detached occurrence that starts to repeat is a series of its own.
  if (event.frequency === null)
    return { ...event, ...values, seriesId: null }
  if (frequency === event.frequency && values.startDate === date)
    return { ...event, ...values, ...moveDateRange(values, event.startDate) }

  // The index of the last occurrence on or before the date, because a new frequency can miss the date itself.
  const getIndex = (occurrenceDate: LocalDate) =>
    getOccurrenceIndex({ startDate: event.startDate, frequency }, addDaysToDate(occurrenceDate, 1)) - 1
  const startDate = computeSeriesStartDate(values.startDate, frequency, getIndex(date))
  const moveExcludedDate = (excludedDate: LocalDate) =>
    getOccurrenceDate({ startDate: values.startDate, frequency }, getIndex(excludedDate) - getIndex(date))
  const excludedDates = frequency === event.frequency ? event.excludedDates.map(moveExcludedDate) : event.excludedDates
  return { ...event, ...values, ...moveDateRange(values, startDate), excludedDates }
}

import type { SwatchName } from '@/config/tokens'
import type { DateRange, LocalDate } from '@/domain/date'
import type { Recurrence, RepeatRule } from '@/domain/recurrence'
import { addDaysToDate, countDaysBetween } from '@/domain/date'
import { getOccurrenceDate, listOccurrenceDates, MAX_DATE } from '@/domain/recurrence'

/** Dates and minutes are local wall-clock values, so a repeat keeps its time across DST. */
export interface EventSpan extends DateRange {
  /** `startMinute` and `endMinute` are then ignored. */
  isAllDay: boolean
  startMinute: number
  endMinute: number
}

export interface EventValues extends EventSpan, RepeatRule {
  title: string
  location: string
  note: string
  color: SwatchName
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

/** Returns a range of the same length that begins on `startDate`, cut off at `MAX_DATE`. */
export function moveDateRange(dateRange: DateRange, startDate: LocalDate): DateRange {
  if (dateRange.startDate === dateRange.endDate)
    return { startDate, endDate: startDate }
  const endDate = addDaysToDate(startDate, countDaysBetween(dateRange.startDate, dateRange.endDate))
  return { startDate, endDate: endDate.length > MAX_DATE.length ? MAX_DATE : endDate }
}

/** The last date that any occurrence can cover. */
export function getLastEventDate(event: DateRange & Recurrence): LocalDate {
  const { frequency, repeatCount, untilDate } = event
  if (frequency === null)
    return event.endDate
  return moveDateRange(event, repeatCount ? getOccurrenceDate(event, repeatCount - 1) : untilDate ?? MAX_DATE).endDate
}

/** Returns the first `maxCount` dates in `dateRange` on which an occurrence starts. */
export function listEventStartDates(event: AgendaEvent, dateRange: DateRange, maxCount = Infinity): LocalDate[] {
  return listOccurrenceDates(event, dateRange, maxCount + event.excludedDates.length)
    .filter(date => !event.excludedDates.includes(date))
    .slice(0, maxCount)
}

import type { DateRange, LocalDate } from './date'
import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths'
import { countDaysBetween, toInstant, toLocalDate } from './date'

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const
export type Frequency = typeof FREQUENCIES[number]

export interface Recurrence {
  /** The date of occurrence 0. */
  startDate: LocalDate
  frequency: Frequency
}

const INTERVALS = {
  daily: { unit: 'day', length: 1 },
  weekly: { unit: 'day', length: 7 },
  monthly: { unit: 'month', length: 1 },
  yearly: { unit: 'month', length: 12 },
} as const

/** Counts from `startDate`, so that a series on the 31st returns to the 31st after a shorter month. */
export function getOccurrenceDate({ startDate, frequency }: Recurrence, occurrenceIndex: number): LocalDate {
  const { unit, length } = INTERVALS[frequency]
  const addUnits = unit === 'day' ? addDays : addMonths
  return toLocalDate(addUnits(toInstant(startDate), occurrenceIndex * length))
}

/** Returns the index of the first occurrence on or after `date`. */
export function getOccurrenceIndex(recurrence: Recurrence, date: LocalDate): number {
  const { unit, length } = INTERVALS[recurrence.frequency]
  const unitCount = unit === 'day'
    ? countDaysBetween(recurrence.startDate, date)
    : differenceInCalendarMonths(toInstant(date), toInstant(recurrence.startDate))
  const occurrenceIndex = Math.max(0, Math.floor(unitCount / length))
  return getOccurrenceDate(recurrence, occurrenceIndex) < date ? occurrenceIndex + 1 : occurrenceIndex
}

/** Returns the first `maxCount` occurrences in `dateRange`. Without a frequency, `startDate` is the only occurrence. */
export function listOccurrenceDates(
  { startDate, frequency }: { startDate: LocalDate, frequency: Frequency | null },
  dateRange: DateRange,
  maxCount = Infinity,
): LocalDate[] {
  if (frequency === null)
    return startDate >= dateRange.startDate && startDate <= dateRange.endDate ? [startDate] : []

  const firstIndex = getOccurrenceIndex({ startDate, frequency }, dateRange.startDate)
  const dates: LocalDate[] = []
  while (dates.length < maxCount) {
    const date = getOccurrenceDate({ startDate, frequency }, firstIndex + dates.length)
    if (date > dateRange.endDate)
      break
    dates.push(date)
  }
  return dates
}

/** The end of a range or series that has none. */
export const MAX_DATE: LocalDate = '9999-12-31'

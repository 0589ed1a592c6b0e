import type { DateRange, LocalDate, Weekday } from './date'
import { isDateInRange, MS_PER_DAY, parseUtcWallTime, toUtcWallTime } from './date'

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const
export type Frequency = typeof FREQUENCIES[number]

/** The end of a range or series that has none. */
export const MAX_DATE: LocalDate = '9999-12-31'

export const LAST_WEEK_OF_MONTH = -1

/** The comments name the matching parts of an iCalendar RRULE. */
export interface RepeatRule {
  /** FREQ. null is a single occurrence. */
  frequency: Frequency | null
  /** INTERVAL. */
  repeatInterval: number
  /** BYDAY of a weekly rule. Empty is the weekday of the start date. */
  weekdays: Weekday[]
  /** WKST, which decides the weekdays that share a week when weeks are skipped. */
  weekStartsOn: Weekday
  /** BYMONTHDAY. null is the day of the start date. A shorter month uses its last day, where an RRULE skips the month. */
  monthDay: number | null
  /** The ordinal of a monthly BYDAY on the weekday of the start date: 1 to 4, or `LAST_WEEK_OF_MONTH`. */
  weekOfMonth: number | null
  /** UNTIL, inclusive. */
  untilDate: LocalDate | null
  /** COUNT. */
  repeatCount: number | null
}

export const NO_REPEAT: RepeatRule = {
  frequency: null,
  repeatInterval: 1,
  weekdays: [],
  weekStartsOn: 1,
  monthDay: null,
  weekOfMonth: null,
  untilDate: null,
  repeatCount: null,
}

/** Occurrence 0 is the first on or after `startDate`. An omitted part of the rule has its value in `NO_REPEAT`. */
export interface Recurrence extends Partial<RepeatRule> {
  startDate: LocalDate
  frequency: Frequency | null
}

/** Maps an occurrence index to the UTC wall time of its date, which no DST change affects. It ignores the rule's end. */
type Sequence = (occurrenceIndex: number) => number

function createWeeklySequence({ startDate, repeatInterval = 1, weekdays = [], weekStartsOn = 1 }: Recurrence): Sequence {
  const start = new Date(toUtcWallTime(startDate))
  const getDayOffset = (weekday: number) => (weekday - weekStartsOn + 7) % 7
  const startOffset = getDayOffset(start.getUTCDay())
  const dayOffsets = weekdays.length === 0 ? [startOffset] : weekdays.map(getDayOffset).sort((first, second) => first - second)
  const skippedCount = dayOffsets.filter(dayOffset => dayOffset < startOffset).length
  return (occurrenceIndex) => {
    const weekIndex = Math.floor((occurrenceIndex + skippedCount) / dayOffsets.length) * repeatInterval
    const dayOffset = dayOffsets[(occurrenceIndex + skippedCount) % dayOffsets.length]!
    return start.getTime() + (weekIndex * 7 + dayOffset - startOffset) * MS_PER_DAY
  }
}

function createMonthlySequence({ startDate, monthDay, weekOfMonth = null }: Recurrence, monthCount: number): Sequence {
  const start = new Date(toUtcWallTime(startDate))
  const year = start.getUTCFullYear()
  return (occurrenceIndex) => {
    const monthIndex = start.getUTCMonth() + occurrenceIndex * monthCount
    const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate()
    if (weekOfMonth === null)
      return Date.UTC(year, monthIndex, Math.min(monthDay ?? start.getUTCDate(), lastDay))
    const weekStart = new Date(Date.UTC(year, monthIndex, (weekOfMonth === LAST_WEEK_OF_MONTH ? lastDay : weekOfMonth * 7) - 6))
    return weekStart.getTime() + (start.getUTCDay() - weekStart.getUTCDay() + 7) % 7 * MS_PER_DAY
  }
}

function createSequence(recurrence: Recurrence): Sequence {
  const { startDate, frequency, repeatInterval = 1 } = recurrence
  if (frequency === 'weekly')
    return createWeeklySequence(recurrence)
  if (frequency === 'monthly' || frequency === 'yearly')
    return createMonthlySequence(recurrence, frequency === 'yearly' ? repeatInterval * 12 : repeatInterval)
  const startTime = toUtcWallTime(startDate)
  return occurrenceIndex => startTime + occurrenceIndex * repeatInterval * MS_PER_DAY
}

/** Ignores the rule's end, and returns `MAX_DATE` for a later occurrence. */
export function getOccurrenceDate(recurrence: Recurrence, occurrenceIndex: number): LocalDate {
  const wallTime = createSequence(recurrence)(occurrenceIndex)
  return wallTime <= toUtcWallTime(MAX_DATE) ? parseUtcWallTime(wallTime).date : MAX_DATE
}

/** Returns the index of the first occurrence on or after `date`, by binary search. It ignores the rule's end. */
export function getOccurrenceIndex(recurrence: Recurrence, date: LocalDate): number {
  const getWallTime = createSequence(recurrence)
  const wallTime = toUtcWallTime(date)
  let minIndex = 0
  // There is at most one occurrence a day.
  let maxIndex = (wallTime - toUtcWallTime(recurrence.startDate)) / MS_PER_DAY
  while (minIndex < maxIndex) {
    const middleIndex = Math.floor((minIndex + maxIndex) / 2)
    if (getWallTime(middleIndex) < wallTime)
      minIndex = middleIndex + 1
    else
      maxIndex = middleIndex
  }
  return minIndex
}

/** Counts the occurrences on or before `maxDate`. */
export function countOccurrences(recurrence: Recurrence, maxDate: LocalDate = MAX_DATE): number {
  const { frequency, untilDate, repeatCount } = recurrence
  const endDate = untilDate && untilDate < maxDate ? untilDate : maxDate
  const endIndex = getOccurrenceIndex(recurrence, endDate)
  const isEndIncluded = createSequence(recurrence)(endIndex) === toUtcWallTime(endDate)
  return Math.min(isEndIncluded ? endIndex + 1 : endIndex, frequency === null ? 1 : repeatCount ?? Infinity)
}

/** Returns the first `maxCount` occurrences in `dateRange`. */
export function listOccurrenceDates(recurrence: Recurrence, dateRange: DateRange, maxCount = Infinity): LocalDate[] {
  if (recurrence.frequency === null)
    return isDateInRange(recurrence.startDate, dateRange) ? [recurrence.startDate] : []
  const getWallTime = createSequence(recurrence)
  const firstIndex = getOccurrenceIndex(recurrence, dateRange.startDate)
  const dateCount = Math.min(maxCount, countOccurrences(recurrence, dateRange.endDate) - firstIndex)
  return Array.from({ length: dateCount }, (_, offset) => parseUtcWallTime(getWallTime(firstIndex + offset)).date)
}

export function isOccurrenceDate(recurrence: Recurrence, date: LocalDate): boolean {
  return listOccurrenceDates(recurrence, { startDate: date, endDate: date }).length > 0
}

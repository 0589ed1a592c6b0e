import type { DateRange, LocalDate } from '@/domain/date'
import type { HabitCalendar } from '@/domain/habits/habit'
import { addDaysToDate, countDaysBetween, getMonthRange, getWeekRange } from '@/domain/date'

export const REVIEW_UNITS = ['week', 'month'] as const
export type ReviewUnit = typeof REVIEW_UNITS[number]

export interface Comparison<Value> {
  current: Value
  previous: Value
}

/** While the period is running, `current` ends today and `previous` has the same days of the period before. */
export interface ReviewPeriod extends Comparison<DateRange> {
  unit: ReviewUnit
  /** The whole week or month. */
  calendarRange: DateRange
}

export function getReviewPeriod(unit: ReviewUnit, date: LocalDate, { todayDate, weekStartsOn }: HabitCalendar): ReviewPeriod {
  const getRange = (rangeDate: LocalDate) => unit === 'week' ? getWeekRange(rangeDate, weekStartsOn) : getMonthRange(rangeDate)
  const calendarRange = getRange(date)
  const previous = getRange(addDaysToDate(calendarRange.startDate, -1))
  if (calendarRange.endDate < todayDate)
    return { unit, calendarRange, current: calendarRange, previous }

  const matchingDate = addDaysToDate(previous.startDate, countDaysBetween(calendarRange.startDate, todayDate))
  return {
    unit,
    calendarRange,
    current: { ...calendarRange, endDate: todayDate },
    previous: matchingDate < previous.endDate ? { ...previous, endDate: matchingDate } : previous,
  }
}

/** Returns `change` with its sign, or null when `formatValue` rounds it to zero. */
export function formatChange(change: number, formatValue: (value: number) => string): string | null {
  const amount = formatValue(Math.abs(change))
  if (amount === formatValue(0))
    return null
  return (change > 0 ? '+' : '−') + amount
}

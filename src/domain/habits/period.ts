import type { Habit, HabitPeriod } from './habit'
import type { DateRange, LocalDate, Weekday } from '@/domain/date'
import { millisecondsInDay } from 'date-fns/constants'
import { getMonthRange, getWeekRange } from '@/domain/date'
import { isScheduledWeekday } from './habit'

// Day 0, 1 January 1970, is a Thursday.
const EPOCH_WEEKDAY = 4

/** Numbers calendar periods consecutively. `Date.parse` reads a bare date without a time zone, so DST has no effect. */
export function getPeriodIndex(period: HabitPeriod, date: LocalDate, weekStartsOn: Weekday): number {
  if (period === 'monthly')
    return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7))
  const dayIndex = Date.parse(date) / millisecondsInDay
  return period === 'daily' ? dayIndex : Math.floor((dayIndex + EPOCH_WEEKDAY - weekStartsOn) / 7)
}

export function isScheduledPeriod(habit: Habit, periodIndex: number): boolean {
  return isScheduledWeekday(habit, (periodIndex + EPOCH_WEEKDAY) % 7)
}

export function getPeriodRange(period: HabitPeriod, date: LocalDate, weekStartsOn: Weekday): DateRange {
  if (period === 'daily')
    return { startDate: date, endDate: date }
  return period === 'weekly' ? getWeekRange(date, weekStartsOn) : getMonthRange(date)
}

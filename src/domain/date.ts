import type { Day } from 'date-fns'
import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { endOfMonth } from 'date-fns/endOfMonth'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfWeek } from 'date-fns/startOfWeek'

/** A calendar date in the phone's time zone, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string

/** 0 is Sunday. */
export type Weekday = Day

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate
  endDate: LocalDate
}

/** Epoch milliseconds. `startAt` is inclusive and `endAt` is exclusive. */
export interface TimeRange {
  startAt: number
  endAt: number
}

export const MS_PER_SECOND = 1000
export const MS_PER_MINUTE = 60 * MS_PER_SECOND
export const MS_PER_HOUR = 60 * MS_PER_MINUTE
/** Of a day in UTC. A local day differs at a DST change. */
export const MS_PER_DAY = 24 * MS_PER_HOUR

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0')
}

export function toLocalDate(instant: number | Date): LocalDate {
  const date = new Date(instant)
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`
}

/** Returns the instant at which the local clock shows `minuteOfDay` on `date`. */
export function toInstant(date: LocalDate, minuteOfDay = 0): number {
  const year = Number(date.slice(0, 4))
  const monthIndex = Number(date.slice(5, 7)) - 1
  return new Date(year, monthIndex, Number(date.slice(8)), 0, minuteOfDay).getTime()
}

export function getMinuteOfDay(instant: number): number {
  const date = new Date(instant)
  return date.getHours() * 60 + date.getMinutes()
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toInstant(date), dayCount))
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(toInstant(endDate), toInstant(startDate))
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(toInstant(date)).getDay() as Weekday
}

export function listWeekdays(weekStartsOn: Weekday): Weekday[] {
  return Array.from({ length: 7 }, (_, offset) => (weekStartsOn + offset) % 7 as Weekday)
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dateCount = countDaysBetween(startDate, endDate) + 1
  return Array.from({ length: dateCount }, (_, offset) => addDaysToDate(startDate, offset))
}

export function getWeekRange(date: LocalDate, weekStartsOn: Weekday): DateRange {
  const startDate = toLocalDate(startOfWeek(toInstant(date), { weekStartsOn }))
  return { startDate, endDate: addDaysToDate(startDate, 6) }
}

export function getMonthRange(date: LocalDate): DateRange {
  const instant = toInstant(date)
  return { startDate: toLocalDate(startOfMonth(instant)), endDate: toLocalDate(endOfMonth(instant)) }
}

/** Returns the `dayCount` dates that end on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDaysToDate(endDate, 1 - dayCount), endDate }
}

export function toTimeRange({ startDate, endDate }: DateRange): TimeRange {
  return { startAt: toInstant(startDate), endAt: toInstant(addDaysToDate(endDate, 1)) }
}

/** Formats a timer reading as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatTimer(durationSec: number): string {
  const totalSec = Math.max(0, Math.floor(durationSec))
  const hours = Math.floor(totalSec / 3600)
  const minutes = Math.floor(totalSec / 60) % 60
  const seconds = padTwoDigits(totalSec % 60)
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

/** Returns the instant at which a clock in UTC shows `minuteOfDay` on `date`. It depends on no time zone rule. */
export function toUtcWallTime(date: LocalDate, minuteOfDay = 0): number {
  return Date.parse(date) + minuteOfDay * MS_PER_MINUTE
}

export function parseUtcWallTime(wallTime: number): { date: LocalDate, minuteOfDay: number } {
  const utcDate = new Date(wallTime)
  return { date: utcDate.toISOString().slice(0, 10), minuteOfDay: utcDate.getUTCHours() * 60 + utcDate.getUTCMinutes() }
}

import type { AppGroup } from './app-group'
import type { LocalDate } from '@/domain/date'
import { addDaysToDate, listDates, toInstant, toLocalDate } from '@/domain/date'
import { getRestrictionOn } from './app-group'
import { listSchedules } from './limit'
import { isScheduleActive } from './schedule'

// Schedules repeat weekly, and a deferred edit starts tomorrow.
const LOOKAHEAD_DAY_COUNT = 8

export function isBlockedBySchedule(group: AppGroup, instant: number): boolean {
  const { limits } = getRestrictionOn(group, toLocalDate(instant))
  return listSchedules(limits).some(schedule => isScheduleActive(schedule, instant))
}

/** The instants of `date`, in order, at which `isBlockedBySchedule` can change. */
function listBoundaries(group: AppGroup, date: LocalDate): number[] {
  const schedules = listSchedules(getRestrictionOn(group, date).limits)
  return [0, ...schedules.flatMap(schedule => [schedule.startMinute, schedule.endMinute])]
    .sort((left, right) => left - right)
    .map(minuteOfDay => toInstant(date, minuteOfDay))
}

function getNextBoundaryAt(group: AppGroup, now: number, isBlocked: boolean): number {
  const startDate = toLocalDate(now)
  return listDates({ startDate, endDate: addDaysToDate(startDate, LOOKAHEAD_DAY_COUNT) })
    .flatMap(date => listBoundaries(group, date))
    .find(instant => instant > now && isBlockedBySchedule(group, instant) === isBlocked) ?? Infinity
}

/** The start of the next blocked period. Infinity without one, or while one is in progress. */
export function getScheduleStartAt(group: AppGroup, now: number): number {
  return isBlockedBySchedule(group, now) ? Infinity : getNextBoundaryAt(group, now, true)
}

/** The latest end of the blocked periods of `groups` that are in progress, or null without one. Infinity is no end. */
export function findScheduleEndAt(groups: readonly AppGroup[], now: number): number | null {
  const blockedGroups = groups.filter(group => isBlockedBySchedule(group, now))
  return blockedGroups.length === 0 ? null : Math.max(...blockedGroups.map(group => getNextBoundaryAt(group, now, false)))
}

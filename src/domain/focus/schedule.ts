import type { Weekday } from '@/domain/date'
import { getMinuteOfDay } from '@/domain/date'

/** A daily window that belongs to the weekday on which it starts. Equal minutes give a 24-hour window. */
export interface Schedule {
  weekdays: Weekday[]
  startMinute: number
  /** Exclusive. It falls on the next day when it is not after `startMinute`. */
  endMinute: number
}

const MINUTES_PER_DAY = 24 * 60

function containsMinute({ weekdays, startMinute, endMinute }: Schedule, weekday: number, minuteOfDay: number): boolean {
  const startsOn = (day: number) => weekdays.includes(day % 7 as Weekday)
  if (startMinute < endMinute)
    return startsOn(weekday) && minuteOfDay >= startMinute && minuteOfDay < endMinute
  return (startsOn(weekday) && minuteOfDay >= startMinute) || (startsOn(weekday + 6) && minuteOfDay < endMinute)
}

export function isScheduleActive(schedule: Schedule, now: number): boolean {
  return containsMinute(schedule, new Date(now).getDay(), getMinuteOfDay(now))
}

/** True when one of `outerSchedules` is active at every minute at which `inner` is. */
export function containsSchedule(outerSchedules: readonly Schedule[], inner: Schedule): boolean {
  const endMinute = inner.endMinute > inner.startMinute ? inner.endMinute : inner.endMinute + MINUTES_PER_DAY
  for (const weekday of inner.weekdays) {
    for (let minute = inner.startMinute; minute < endMinute; minute++) {
      const dayOffset = Math.floor(minute / MINUTES_PER_DAY)
      if (!outerSchedules.some(outer => containsMinute(outer, weekday + dayOffset, minute % MINUTES_PER_DAY)))
        return false
    }
  }
  return true
}

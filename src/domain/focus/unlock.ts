import type { AppGroup, AppGroupOverview, UsageDay } from './app-group'
import { addDaysToDate, MS_PER_MINUTE, toInstant } from '@/domain/date'
import { findDailyLimit, getRemainingUse, IGNORE_DURATION_MIN } from './app-group'
import { getScheduleStartAt, isBlockedBySchedule } from './group-schedule'

/** The end of a Continue once: after the unlock time, or earlier when a schedule starts or the minutes could run out. */
export function computeUnlockEndAt(group: AppGroupOverview, now: number): number {
  const remainingMin = getRemainingUse(group, group.today, 'minutes')
  const durationMin = Math.min(group.restriction.unlockMin, remainingMin > 0 ? remainingMin : Infinity)
  const tomorrowDate = addDaysToDate(group.today.date, 1)
  const tomorrowLimitMin = findDailyLimit(group, 'minutes', tomorrowDate) ?? Infinity
  return Math.min(
    now + Math.floor(durationMin * MS_PER_MINUTE),
    toInstant(tomorrowDate) + tomorrowLimitMin * MS_PER_MINUTE,
    getScheduleStartAt(group, now),
  )
}

/** The end of the running Continue once of `group` under limits that have just become stricter. */
export function shortenUnlock(group: AppGroupOverview, now: number): number | null {
  if (group.unlockedUntil === null || isBlockedBySchedule(group, now) || getRemainingUse(group, group.today, 'minutes') <= 0)
    return null
  return Math.min(group.unlockedUntil, computeUnlockEndAt(group, now))
}

/**
 * Clears the unlocks that have ended, and keeps a clock that has moved back from extending one.
 * Reaching the minutes limit ends a Continue once, unless that unlock has already failed the day.
 */
export function clampUnlocks(group: AppGroup, today: UsageDay, now: number): AppGroup {
  const clampEnd = (endAt: number | null, durationMin: number) =>
    endAt === null || endAt <= now ? null : Math.min(endAt, now + durationMin * MS_PER_MINUTE)
  const isEndedByLimit = today.result !== 'failed' && getRemainingUse(group, today, 'minutes') <= 0
  return {
    ...group,
    unlockedUntil: isEndedByLimit ? null : clampEnd(group.unlockedUntil, group.restriction.unlockMin),
    ignoredUntil: clampEnd(group.ignoredUntil, IGNORE_DURATION_MIN),
  }
}

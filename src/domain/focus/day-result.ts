import type { AppGroup, DayResult, Streaks, UsageDay } from './app-group'
import type { LocalDate, TimeRange } from '@/domain/date'
import { MS_PER_MINUTE, toInstant, toTimeRange } from '@/domain/date'
import { getRemainingUse, getRestrictionOn, IGNORE_DURATION_MIN } from './app-group'

/** The `groupId` of a measurement over all limited apps. Swift and Kotlin use the same value. */
export const TOTAL_USAGE_ID = 'total'

export type UsageMeasurement = Pick<UsageDay, 'groupId' | 'date' | 'minutes'>

/** What the platform has measured. */
export interface UsageReport {
  measurements: UsageMeasurement[]
  isEstimated: boolean
  enforcementGaps: TimeRange[]
}

// Covers the delay between the end of an unlock and the return of the shield.
const TOLERANCE_MIN = 1

function isUnenforced(group: AppGroup, date: LocalDate, gaps: readonly TimeRange[]): boolean {
  const { startAt, endAt } = toTimeRange({ startDate: date, endDate: date })
  return getRestrictionOn(group, date).appTokens.length === 0
    || gaps.some(gap => gap.startAt < endAt && gap.endAt > Math.max(startAt, group.createdAt))
}

function computeResult(group: AppGroup, day: UsageDay, report: UsageReport, todayDate: LocalDate): DayResult | null {
  if (isUnenforced(group, day.date, report.enforcementGaps))
    return 'unenforced'
  if (!report.isEstimated && getRemainingUse(group, day, 'minutes') < -TOLERANCE_MIN)
    return 'failed'
  return day.date < todayDate ? 'passed' : null
}

/** The minutes of `date` that an Ignore of the previous date has unlocked. */
function getCarriedIgnoreMinutes({ ignoredUntil }: AppGroup, date: LocalDate): number {
  const minutes = ignoredUntil === null ? 0 : (ignoredUntil - toInstant(date)) / MS_PER_MINUTE
  return minutes > 0 && minutes < IGNORE_DURATION_MIN ? minutes : 0
}

/**
 * Adds the measured minutes to `storedDay` and decides its result. A stored result is final, except that today has not
 * passed after the clock has moved back to it.
 */
export function evaluateUsageDay(group: AppGroup, storedDay: UsageDay, report: UsageReport, todayDate: LocalDate): UsageDay {
  const measurement = report.measurements.find(({ groupId, date }) => groupId === group.id && date === storedDay.date)
  const minutes = Math.max(storedDay.minutes, measurement?.minutes ?? 0)
  // An ended Ignore is cleared before the next unlock, so later use is never exempt.
  const exemptMinutes = Math.max(storedDay.exemptMinutes, Math.min(minutes, getCarriedIgnoreMinutes(group, storedDay.date)))
  const day = { ...storedDay, minutes, exemptMinutes }
  const isFinal = day.result !== null && !(day.result === 'passed' && day.date === todayDate)
  return isFinal ? day : { ...day, result: computeResult(group, day, report, todayDate) }
}

/** Extends `initialStreaks` by `completedDays`, which are in date order. */
export function computeStreaks(initialStreaks: Streaks, completedDays: readonly Pick<UsageDay, 'result'>[]): Streaks {
  let { streak, bestStreak } = initialStreaks
  for (const { result } of completedDays) {
    if (result === 'passed')
      streak += 1
    if (result === 'failed')
      streak = 0
    bestStreak = Math.max(bestStreak, streak)
  }
  return { streak, bestStreak }
}

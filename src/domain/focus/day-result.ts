import type { AppGroup, DayResult, Streaks, UsageDay } from './app-group'
import type { LocalDate, TimeRange } from '@/domain/date'
import { toTimeRange } from '@/domain/date'
import { getRestrictionOn } from './app-group'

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
  const { limit } = getRestrictionOn(group, day.date)
  if (!report.isEstimated && limit.type === 'minutes' && day.minutes > limit.value + TOLERANCE_MIN)
    return 'failed'
  return day.date < todayDate ? 'passed' : null
}

/** Adds the measured minutes to `storedDay` and decides its result. A stored result is final. */
export function evaluateUsageDay(group: AppGroup, storedDay: UsageDay, report: UsageReport, todayDate: LocalDate): UsageDay {
  const measurement = report.measurements.find(({ groupId, date }) => groupId === group.id && date === storedDay.date)
  const day = { ...storedDay, minutes: Math.max(storedDay.minutes, measurement?.minutes ?? 0) }
  return { ...day, result: day.result ?? computeResult(group, day, report, todayDate) }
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

import type { Limit, UsageMetric } from './limit'
import type { LocalDate } from '@/domain/date'
import { getWeekday } from '@/domain/date'
import { findLimitValue } from './limit'

export const MAX_GROUP_COUNT = 6
export const DEFAULT_UNLOCK_MIN = 5
export const IGNORE_DURATION_MIN = 30
export const USAGE_DAY_COUNT = 7

/** What a group restricts, and how. */
export interface Restriction {
  /** Opaque app identifiers from `ScreenTime`. Empty when the selection is not valid on this phone. */
  appTokens: string[]
  /** At least one. They apply together. */
  limits: Limit[]
  /** The duration of the unlock that Continue once grants. */
  unlockMin: number
  isBlockedDuringWorkouts: boolean
}

export interface Streaks {
  streak: number
  bestStreak: number
}

export interface AppGroup extends Streaks {
  id: string
  name: string
  /** Replaces the built-in phrases of the pause screen, unless it is empty. */
  phrase: string
  createdAt: number
  restriction: Restriction
  /** A looser restriction that replaces `restriction` on `startDate`. */
  pendingChange: { startDate: LocalDate, restriction: Restriction } | null
  /** The restrictions that the latest deferred edits replaced, oldest first. One returns when the clock moves back. */
  pastRestrictions: { replacedDate: LocalDate, restriction: Restriction }[]
  unlockedUntil: number | null
  ignoredUntil: number | null
  /** The streaks cover the dates before this one. */
  firstUnevaluatedDate: LocalDate
}

export type DayResult = 'passed' | 'failed' | 'unenforced'

export interface UsageTotal {
  date: LocalDate
  opens: number
  /** Unrounded. */
  minutes: number
}

export interface UsageDay extends UsageTotal {
  groupId: string
  /** The part of `minutes` that an Ignore of the previous date covered. It does not count towards the limit. */
  exemptMinutes: number
  /** `failed` and `unenforced` are stored when they occur, and `passed` once the date is complete. */
  result: DayResult | null
}

export interface AppGroupOverview extends AppGroup {
  today: UsageDay
  /** The `USAGE_DAY_COUNT` dates that end today, oldest first. */
  recentDays: UsageDay[]
}

/** Returns the group's entry of `days` for `date`, or one without use. */
export function getUsageDay(days: readonly UsageDay[], groupId: string, date: LocalDate): UsageDay {
  return days.find(day => day.groupId === groupId && day.date === date)
    ?? { groupId, date, opens: 0, minutes: 0, exemptMinutes: 0, result: null }
}

export function getRestrictionOn({ restriction, pendingChange }: AppGroup, date: LocalDate): Restriction {
  return pendingChange && date >= pendingChange.startDate ? pendingChange.restriction : restriction
}

export function findDailyLimit(group: AppGroup, metric: UsageMetric, date: LocalDate): number | null {
  return findLimitValue(getRestrictionOn(group, date).limits, metric, getWeekday(date))
}

/** The use of `day` that counts towards a limit. */
export function getCountedUse(day: UsageDay, metric: UsageMetric): number {
  return metric === 'minutes' ? day.minutes - day.exemptMinutes : day.opens
}

/** Negative past the limit, and Infinity without one. */
export function getRemainingUse(group: AppGroup, day: UsageDay, metric: UsageMetric): number {
  return (findDailyLimit(group, metric, day.date) ?? Infinity) - getCountedUse(day, metric)
}

/** The end of the later of the group's two kinds of unlock, or 0 when it has had none. */
export function getUnlockEndAt(group: AppGroup): number {
  return Math.max(group.unlockedUntil ?? 0, group.ignoredUntil ?? 0)
}

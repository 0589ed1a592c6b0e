import type { Schedule } from './schedule'
import type { LocalDate } from '@/domain/date'

export const MAX_GROUP_COUNT = 6
export const DEFAULT_UNLOCK_MIN = 5
export const IGNORE_DURATION_MIN = 30
export const USAGE_DAY_COUNT = 7

export const USAGE_METRICS = ['minutes', 'opens'] as const
export type UsageMetric = typeof USAGE_METRICS[number]

export type Limit = { type: UsageMetric, value: number } | { type: 'schedule', schedule: Schedule }

/** What a group restricts, and how. */
export interface Restriction {
  /** Opaque app identifiers from `ScreenTime`. Empty when the selection is not valid on this phone. */
  appTokens: string[]
  limit: Limit
  /** The duration of the unlock that Continue once grants. */
  unlockMin: number
}

export interface Streaks {
  streak: number
  bestStreak: number
}

export interface AppGroup extends Streaks {
  id: string
  name: string
  createdAt: number
  restriction: Restriction
  /** A looser restriction that replaces `restriction` on `startDate`. */
  pendingChange: { startDate: LocalDate, restriction: Restriction } | null
  unlockedUntil: number | null
  ignoredUntil: number | null
  /** The streaks cover the dates before this one. */
  firstUnevaluatedDate: LocalDate
}

export type DayResult = 'passed' | 'failed' | 'unenforced'

export interface UsageDay {
  groupId: string
  date: LocalDate
  opens: number
  /** Unrounded. */
  minutes: number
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
  return days.find(day => day.groupId === groupId && day.date === date) ?? { groupId, date, opens: 0, minutes: 0, result: null }
}

export function getRestrictionOn({ restriction, pendingChange }: AppGroup, date: LocalDate): Restriction {
  return pendingChange && date >= pendingChange.startDate ? pendingChange.restriction : restriction
}

/** The end of the later of the group's two kinds of unlock, or 0 when it has had none. */
export function getUnlockEndAt(group: AppGroup): number {
  return Math.max(group.unlockedUntil ?? 0, group.ignoredUntil ?? 0)
}

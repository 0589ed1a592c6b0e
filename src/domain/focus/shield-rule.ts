import type { AppBlock } from './app-block'
import type { AppGroupOverview, Restriction } from './app-group'
import type { Schedule } from './schedule'
import { toInstant } from '@/domain/date'
import { findDailyLimit, getUnlockEndAt } from './app-group'
import { ALL_WEEKDAYS, listSchedules } from './limit'
import { isScheduleActive } from './schedule'

/** The state of a group that is passed to native code. */
export interface ShieldRule {
  groupId: string
  appTokens: string[]
  /** The shield is active during any of these. null shields at all times. */
  schedules: Schedule[] | null
  /** Replaces `schedules` from `startAt`, so that a deferred edit takes effect with the app closed. */
  scheduleChange: { startAt: number, schedules: Schedule[] | null } | null
  /** 0 without an unlock. */
  unlockedUntil: number
  /** The end of a study or workout block, which overrides the unlock and the schedules. 0 without one. */
  blockedUntil: number
  blockReason: AppBlock['reason'] | null
  /** iOS ends the unlock when today's estimated minutes reach this value. */
  limitMinutes: number | null
  /** Replaces the built-in phrases on the iOS shield. */
  phrase: string | null
}

/** An open or minutes limit shields the whole of its weekdays. */
function listShieldSchedules({ limits }: Restriction): Schedule[] | null {
  const weekdays = ALL_WEEKDAYS.filter(day => limits.some(limit => limit.type !== 'schedule' && limit.weekdays.includes(day)))
  if (weekdays.length === ALL_WEEKDAYS.length)
    return null
  const schedules = listSchedules(limits)
  return weekdays.length === 0 ? schedules : [{ weekdays, startMinute: 0, endMinute: 0 }, ...schedules]
}

/** An unlock that has failed the day runs to its end, so it has no limit. */
function findLimitMinutes(group: AppGroupOverview): number | null {
  const { today } = group
  const limitMinutes = findDailyLimit(group, 'minutes', today.date)
  if (limitMinutes === null || today.result === 'failed' || group.ignoredUntil !== null)
    return null
  return limitMinutes + Math.ceil(today.exemptMinutes)
}

export function toShieldRule(group: AppGroupOverview, block: AppBlock | null): ShieldRule {
  const { restriction, pendingChange } = group
  return {
    groupId: group.id,
    appTokens: restriction.appTokens,
    schedules: listShieldSchedules(restriction),
    scheduleChange: pendingChange && {
      startAt: toInstant(pendingChange.startDate),
      schedules: listShieldSchedules(pendingChange.restriction),
    },
    unlockedUntil: getUnlockEndAt(group),
    blockedUntil: block?.blockedUntil ?? 0,
    blockReason: block?.reason ?? null,
    limitMinutes: findLimitMinutes(group),
    phrase: group.phrase || null,
  }
}

/** Also implemented in Swift and Kotlin. All three are tested against test/fixtures/shield-vectors.json. */
export function isShieldActive(rule: ShieldRule, now: number): boolean {
  if (now < rule.blockedUntil)
    return true
  if (now < rule.unlockedUntil)
    return false
  const { schedules } = rule.scheduleChange && now >= rule.scheduleChange.startAt ? rule.scheduleChange : rule
  return schedules?.some(schedule => isScheduleActive(schedule, now)) ?? true
}

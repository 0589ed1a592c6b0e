import type { AppGroup, Restriction } from './app-group'
import type { Schedule } from './schedule'
import { toInstant } from '@/domain/date'
import { getUnlockEndAt } from './app-group'
import { isScheduleActive } from './schedule'

/** Everything that native code knows about a group. */
export interface ShieldRule {
  groupId: string
  appTokens: string[]
  /** null shields at all times. */
  schedule: Schedule | null
  /** Replaces `schedule` from `startAt`, so that a deferred edit takes effect with the app closed. */
  scheduleChange: { startAt: number, schedule: Schedule | null } | null
  /** 0 without an unlock. */
  unlockedUntil: number
  /** The end of a study block, which overrides the unlock and the schedule. 0 without one. */
  blockedUntil: number
  /** iOS registers a usage threshold at this value. */
  limitMinutes: number | null
}

function findSchedule({ limit }: Restriction): Schedule | null {
  return limit.type === 'schedule' ? limit.schedule : null
}

export function toShieldRule(group: AppGroup, blockedUntil: number): ShieldRule {
  const { restriction, pendingChange } = group
  return {
    groupId: group.id,
    appTokens: restriction.appTokens,
    schedule: findSchedule(restriction),
    scheduleChange: pendingChange && {
      startAt: toInstant(pendingChange.startDate),
      schedule: findSchedule(pendingChange.restriction),
    },
    unlockedUntil: getUnlockEndAt(group),
    blockedUntil,
    limitMinutes: restriction.limit.type === 'minutes' ? restriction.limit.value : null,
  }
}

/** Also implemented in Swift and Kotlin. All three are tested against test/fixtures/shield-vectors.json. */
export function isShieldActive(rule: ShieldRule, now: number): boolean {
  if (now < rule.blockedUntil)
    return true
  if (now < rule.unlockedUntil)
    return false
  const { schedule } = rule.scheduleChange && now >= rule.scheduleChange.startAt ? rule.scheduleChange : rule
  return schedule === null || isScheduleActive(schedule, now)
}

import type { AppBlock } from './app-block'
import type { AppGroupOverview } from './app-group'
import { MS_PER_MINUTE } from '@/domain/date'
import { findDailyLimit, getRemainingUse } from './app-group'
import { isBlockedBySchedule } from './group-schedule'
import { USAGE_METRICS } from './limit'

export const PAUSE_COUNTDOWN_SEC = 5
const PAUSE_REQUEST_TTL_MS = 10 * MS_PER_MINUTE

/** An attempt to open a shielded app. */
export interface PauseRequest {
  /** null when iOS reports an app that matches no stored selection. */
  appToken: string | null
  /** null on iOS, which does not reveal it. */
  appName: string | null
  requestedAt: number
}

export interface Pause {
  request: PauseRequest
  /** The groups that contain the app. */
  groups: AppGroupOverview[]
  /** The study or workout block that covers the app. */
  block: AppBlock | null
}

export function isPauseRequestExpired(request: PauseRequest, now: number): boolean {
  return Math.abs(now - request.requestedAt) > PAUSE_REQUEST_TTL_MS
}

/** False outside the group's schedules on a date without an open or minutes limit. */
export function isLimitInEffect(group: AppGroupOverview, now: number): boolean {
  return isBlockedBySchedule(group, now) || USAGE_METRICS.some(metric => findDailyLimit(group, metric, group.today.date) !== null)
}

/** True when one more open fails the day. */
export function isLimitSpent(group: AppGroupOverview, now: number): boolean {
  return isBlockedBySchedule(group, now) || USAGE_METRICS.some(metric => getRemainingUse(group, group.today, metric) <= 0)
}

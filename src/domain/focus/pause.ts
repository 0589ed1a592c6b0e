import type { AppGroupOverview } from './app-group'
import { MS_PER_MINUTE } from '@/domain/date'
import { isScheduleActive } from './schedule'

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
  /** The end of the study block that covers the app, or null without one. */
  blockedUntil: number | null
}

export function isPauseRequestExpired(request: PauseRequest, now: number): boolean {
  return Math.abs(now - request.requestedAt) > PAUSE_REQUEST_TTL_MS
}

/** False for a schedule outside its hours. */
export function isLimitInEffect({ restriction: { limit } }: AppGroupOverview, now: number): boolean {
  return limit.type !== 'schedule' || isScheduleActive(limit.schedule, now)
}

/** True when one more open fails the day. */
export function isLimitSpent({ restriction: { limit }, today }: AppGroupOverview, now: number): boolean {
  return limit.type === 'schedule' ? isScheduleActive(limit.schedule, now) : today[limit.type] >= limit.value
}

/** The unlock time, shortened to what remains of a minutes limit that is not yet spent. */
export function computeUnlockMs({ restriction: { limit, unlockMin }, today }: AppGroupOverview): number {
  const remainingMin = limit.type === 'minutes' && today.minutes < limit.value ? limit.value - today.minutes : Infinity
  return Math.floor(Math.min(unlockMin, remainingMin) * MS_PER_MINUTE)
}

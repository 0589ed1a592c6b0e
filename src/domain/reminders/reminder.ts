import type { RouteTarget } from '@/config/routes'

/** iOS retains 64 pending notification requests; the remainder is left for timers. */
export const MAX_REMINDER_COUNT = 50

/** 09:00. */
export const DEFAULT_REMINDER_MINUTE = 9 * 60

/** The notifications of one item. */
export interface Reminder {
  itemId: string
  title: string
  body: string
  /** Epoch milliseconds. Past instants are ignored. */
  fireTimes: number[]
  target: RouteTarget
}

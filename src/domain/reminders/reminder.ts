import type { RouteTarget } from '@/config/routes'
import { minutesInDay } from 'date-fns/constants'
import { subDays } from 'date-fns/subDays'

import { MS_PER_MINUTE } from '@/domain/date'

/** The number of pending notification requests that iOS retains. */
export const MAX_PENDING_NOTIFICATION_COUNT = 64

/** The remaining pending requests are left for timers. */
export const MAX_REMINDER_COUNT = 50

/** 09:00. */
export const DEFAULT_REMINDER_MINUTE = 9 * 60

export const REMINDER_LEAD_MINUTES = [0, 10, 30, 60, 180, 1440, 4320, 10_080] as const

/** A lead of whole days keeps the local time across DST. */
export function subtractReminderLead(dueAt: number, leadMin: number): number {
  return leadMin % minutesInDay === 0 ? subDays(dueAt, leadMin / minutesInDay).getTime() : dueAt - leadMin * MS_PER_MINUTE
}

/** The occurrences from today that fill the limit. The reminders of today's and of those within the lead may have passed. */
export function countRequiredOccurrences(leadMin: number): number {
  return MAX_REMINDER_COUNT + 1 + Math.ceil(leadMin / minutesInDay)
}

/** The item that a reminder's Done button completes. */
export interface DoneAction {
  kind: 'habit' | 'task'
  itemId: string
  /** The days from the notification to the date of its occurrence. 0 by default. */
  leadDayCount?: number
}

export type RepeatInterval = 'daily' | 'weekly'

/** The notifications of one item. */
export interface Reminder {
  itemId: string
  title: string
  /** Called only for the reminders that are scheduled, because formatting is slow. */
  getBody: () => string
  /** Epoch milliseconds, ascending. Past instants are ignored. */
  fireTimes: number[]
  /** The pattern of `fireTimes` has no end, and every notification has the same content, so its triggers can repeat. */
  isEndless?: boolean
  target: RouteTarget
  doneAction?: DoneAction
}

import type { TestContext } from './test-context'
import type { SqlExecutor } from '@/db/database'
import type { DateRange } from '@/domain/date'
import type { AppGroupOverview, Restriction } from '@/domain/focus/app-group'
import type { Limit } from '@/domain/focus/limit'
import { findAppGroupOverview, insertAppGroup } from '@/db/focus/app-groups'
import { listActivityTotals } from '@/db/review/activity-totals'
import { addDaysToDate, toInstant } from '@/domain/date'
import { ALL_WEEKDAYS, createUsageLimit } from '@/domain/focus/limit'
import { getTodayDate } from '@/services/calendar'
import { createAppGroup, saveAppGroup } from '@/services/focus/app-groups'
import { syncFocus } from '@/services/focus/sync-focus'

export const TEST_RESTRICTION: Restriction = {
  appTokens: ['Instagram'],
  limits: [createUsageLimit('opens', 3)],
  unlockMin: 5,
  isBlockedDuringWorkouts: false,
}

export function createScheduleLimit(startHour: number, endHour: number, weekdays = ALL_WEEKDAYS): Limit {
  return { type: 'schedule', weekdays, startMinute: startHour * 60, endMinute: endHour * 60 }
}

interface AppGroupOptions extends Partial<Restriction> {
  name?: string
  phrase?: string
  /** At most 90, the number of dates that one evaluation catches up. */
  streak?: number
}

/** Grants the permission and stores a group, by default "Social" with Instagram and a limit of 3 opens. Returns its ID. */
export async function seedAppGroup(context: TestContext, options: AppGroupOptions = {}): Promise<string> {
  const { name = 'Social', phrase = '', streak = 0, ...overrides } = options
  const id = context.generateId()
  const createdAt = toInstant(addDaysToDate(getTodayDate(context), -streak))
  const restriction = { ...TEST_RESTRICTION, ...overrides }
  context.screenTime.setPermissionStatus('granted')
  await insertAppGroup(context.database, createAppGroup({ id, name, phrase, restriction }, createdAt))
  await syncFocus(context)
  return id
}

export async function loadAppGroup(context: TestContext, groupId: string): Promise<AppGroupOverview> {
  return (await findAppGroupOverview(context.database, groupId, getTodayDate(context)))!
}

/** Saves the group "Social" with `TEST_RESTRICTION` and `overrides`. */
export function saveRestriction(context: TestContext, id: string, overrides: Partial<Restriction> = {}) {
  return saveAppGroup(context, { id, name: 'Social', phrase: '', restriction: { ...TEST_RESTRICTION, ...overrides } })
}

/** The screen time that Home and the review show for `dateRange`. */
export async function getTotalScreenMinutes(executor: SqlExecutor, dateRange: DateRange): Promise<number> {
  const [totals] = await listActivityTotals(executor, [dateRange])
  return totals!.screenTime / 60
}

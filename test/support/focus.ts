import type { TestContext } from './test-context'
import type { AppGroupOverview, Restriction } from '@/domain/focus/app-group'
import { findAppGroupOverview, insertAppGroup } from '@/db/focus/app-groups'
import { addDaysToDate, toInstant } from '@/domain/date'
import { getTodayDate } from '@/services/calendar'
import { createAppGroup } from '@/services/focus/app-groups'
import { syncFocus } from '@/services/focus/sync-focus'

export const TEST_RESTRICTION: Restriction = { appTokens: ['Instagram'], limit: { type: 'opens', value: 3 }, unlockMin: 5 }

interface AppGroupOptions extends Partial<Restriction> {
  name?: string
  streak?: number
}

/** Grants the permission and stores a group, by default "Social" with Instagram and a limit of 3 opens. Returns its ID. */
export async function seedAppGroup(context: TestContext, options: AppGroupOptions = {}): Promise<string> {
  const { name = 'Social', streak = 0, ...overrides } = options
  const id = context.generateId()
  const createdAt = toInstant(addDaysToDate(getTodayDate(context), -streak))
  const restriction = { ...TEST_RESTRICTION, ...overrides }
  context.screenTime.setPermissionStatus('granted')
  await insertAppGroup(context.database, createAppGroup({ id, name, restriction }, createdAt))
  await syncFocus(context)
  return id
}

export async function loadAppGroup(context: TestContext, groupId: string): Promise<AppGroupOverview> {
  return (await findAppGroupOverview(context.database, groupId, getTodayDate(context)))!
}

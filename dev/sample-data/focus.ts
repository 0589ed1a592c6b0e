import type { Limit } from '@/domain/focus/app-group'
import type { ServiceContext } from '@/services/dependencies'
import { insertAppGroup, listAppGroups } from '@/db/focus/app-groups'
import { upsertChallenge } from '@/db/focus/challenge'
import { upsertUsageDays } from '@/db/focus/usage-days'
import { addDaysToDate, getTrailingRange, listDates, toInstant } from '@/domain/date'
import { DEFAULT_UNLOCK_MIN, MAX_GROUP_COUNT } from '@/domain/focus/app-group'
import { getTodayDate } from '@/services/calendar'
import { createAppGroup } from '@/services/focus/app-groups'
import { createRandom } from './random'

const HISTORY_DAY_COUNT = 30

const SAMPLE_GROUPS: { name: string, appTokens: string[], limit: Limit, failedDaysAgo: number }[] = [
  { name: 'Social media', appTokens: ['Instagram', 'TikTok'], limit: { type: 'opens', value: 5 }, failedDaysAgo: 13 },
  { name: 'Video', appTokens: ['YouTube', 'Netflix'], limit: { type: 'minutes', value: 45 }, failedDaysAgo: 4 },
  {
    name: 'Bedtime',
    appTokens: ['Reddit', 'TikTok'],
    limit: { type: 'schedule', schedule: { weekdays: [0, 1, 2, 3, 4], startMinute: 23 * 60, endMinute: 7 * 60 } },
    failedDaysAgo: 22,
  },
]

export async function loadFocusSamples(context: ServiceContext) {
  const random = createRandom(1)
  const todayDate = getTodayDate(context)
  const range = getTrailingRange(todayDate, HISTORY_DAY_COUNT)
  await context.screenTime.requestPermission()

  await context.database.runTransaction(async (transaction) => {
    const availableCount = MAX_GROUP_COUNT - (await listAppGroups(transaction)).length
    for (const { name, appTokens, limit, failedDaysAgo } of SAMPLE_GROUPS.slice(0, availableCount)) {
      const groupId = context.generateId()
      const restriction = { appTokens, limit, unlockMin: DEFAULT_UNLOCK_MIN }
      await insertAppGroup(transaction, createAppGroup({ id: groupId, name, restriction }, toInstant(range.startDate)))
      await upsertUsageDays(transaction, listDates(range).map(date => date === addDaysToDate(todayDate, -failedDaysAgo)
        ? { groupId, date, opens: 7, minutes: 64, result: 'failed' }
        : { groupId, date, opens: random.getInteger(1, 4), minutes: random.getInteger(8, 38), result: null }))
      if (limit.type === 'opens')
        await upsertChallenge(transaction, { groupId, startDate: addDaysToDate(todayDate, -3) })
    }
  })
}

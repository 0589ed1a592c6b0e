import type { Restriction, UsageDay, UsageTotal } from '@/domain/focus/app-group'
import type { ServiceContext } from '@/services/dependencies'
import { groupBy } from 'es-toolkit/array/groupBy'
import { sumBy } from 'es-toolkit/math/sumBy'
import { insertAppGroup, listAppGroups } from '@/db/focus/app-groups'
import { upsertChallenge } from '@/db/focus/challenge'
import { upsertUsageDays } from '@/db/focus/usage-days'
import { upsertRows } from '@/db/rows'
import { addDaysToDate, getTrailingRange, listDates, toInstant } from '@/domain/date'
import { DEFAULT_UNLOCK_MIN, MAX_GROUP_COUNT } from '@/domain/focus/app-group'
import { createUsageLimit } from '@/domain/focus/limit'
import { getTodayDate } from '@/services/calendar'
import { createAppGroup } from '@/services/focus/app-groups'
import { createRandom } from './random'

const HISTORY_DAY_COUNT = 30

interface SampleGroup extends Pick<Restriction, 'appTokens' | 'limits'> {
  name: string
  phrase?: string
  failedDaysAgo: number
  hasChallenge?: boolean
  isBlockedDuringWorkouts?: boolean
}

const SAMPLE_GROUPS: SampleGroup[] = [
  {
    name: 'Social media',
    phrase: 'You said you’d finish the chapter first.',
    appTokens: ['Instagram', 'TikTok'],
    limits: [createUsageLimit('opens', 5)],
    failedDaysAgo: 13,
    hasChallenge: true,
    isBlockedDuringWorkouts: true,
  },
  {
    name: 'Video',
    appTokens: ['YouTube', 'Netflix'],
    limits: [
      createUsageLimit('minutes', 45),
      createUsageLimit('minutes', 60, [0, 6]),
      createUsageLimit('opens', 6),
      { type: 'schedule', weekdays: [1, 2, 3, 4, 5], startMinute: 7 * 60, endMinute: 9 * 60 },
    ],
    failedDaysAgo: 4,
  },
  {
    name: 'Bedtime',
    appTokens: ['Reddit', 'Twitch'],
    limits: [{ type: 'schedule', weekdays: [0, 1, 2, 3, 4], startMinute: 23 * 60, endMinute: 7 * 60 }],
    failedDaysAgo: 22,
  },
]

/** The sample groups share no app, so the total of a date is the sum of its days. */
function sumUsageDays(days: readonly UsageDay[]): UsageTotal[] {
  return Object.entries(groupBy(days, day => day.date)).map(([date, groupDays]) => (
    { date, opens: sumBy(groupDays, day => day.opens), minutes: sumBy(groupDays, day => day.minutes) }
  ))
}

export async function loadFocusSamples(context: ServiceContext) {
  const random = createRandom(1)
  const todayDate = getTodayDate(context)
  const range = getTrailingRange(todayDate, HISTORY_DAY_COUNT)
  await context.screenTime.requestPermission()

  await context.database.runTransaction(async (transaction) => {
    const availableCount = MAX_GROUP_COUNT - (await listAppGroups(transaction)).length
    const days: UsageDay[] = []
    for (const { name, phrase = '', failedDaysAgo, hasChallenge, ...overrides } of SAMPLE_GROUPS.slice(0, availableCount)) {
      const groupId = context.generateId()
      const restriction = { unlockMin: DEFAULT_UNLOCK_MIN, isBlockedDuringWorkouts: false, ...overrides }
      const group = createAppGroup({ id: groupId, name, phrase, restriction }, toInstant(range.startDate))
      await insertAppGroup(transaction, group)
      for (const date of listDates(range)) {
        const usage = date === addDaysToDate(todayDate, -failedDaysAgo)
          ? { opens: 7, minutes: 64, result: 'failed' as const }
          : { opens: random.getInteger(1, 4), minutes: random.getInteger(8, 38), result: null }
        days.push({ groupId, date, exemptMinutes: 0, ...usage })
      }
      if (hasChallenge)
        await upsertChallenge(transaction, { groupId, startDate: addDaysToDate(todayDate, -3) })
    }
    await upsertUsageDays(transaction, days)
    await upsertRows(transaction, 'usage_totals', sumUsageDays(days))
  })
}

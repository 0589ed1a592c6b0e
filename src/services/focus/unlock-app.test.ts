import type { TestContext } from '@test/support/test-context'
import type { Limit } from '@/domain/focus/app-group'
import { loadAppGroup, seedAppGroup } from '@test/support/focus'
import { createTestContext, TEST_NOW } from '@test/support/test-context'
import { MS_PER_MINUTE } from '@/domain/date'
import { unlockApp } from './unlock-app'

const EVENING_SCHEDULE: Limit = { type: 'schedule', schedule: { weekdays: [3], startMinute: 20 * 60, endMinute: 23 * 60 } }

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

function continueOnce() {
  return unlockApp(context, { appToken: 'Instagram', mode: 'once' })
}

describe('unlockApp', () => {
  it('counts one open for a double tap', async () => {
    const groupId = await seedAppGroup(context)

    await Promise.all([continueOnce(), continueOnce()])

    expect((await loadAppGroup(context, groupId)).today.opens).toBe(1)
  })

  it('unlocks for no longer than what remains of a minutes limit', async () => {
    const groupId = await seedAppGroup(context, { limit: { type: 'minutes', value: 30 } })
    context.screenTime.addUsage('Instagram', 28)

    await continueOnce()

    expect((await loadAppGroup(context, groupId)).unlockedUntil).toBe(TEST_NOW + 2 * MS_PER_MINUTE)
  })

  it('fails the day when an estimated minutes limit is spent', async () => {
    context.screenTime.isUsageEstimated = true
    const groupId = await seedAppGroup(context, { limit: { type: 'minutes', value: 30 } })
    context.screenTime.addUsage('Instagram', 30)

    await continueOnce()

    expect((await loadAppGroup(context, groupId)).today.result).toBe('failed')
  })
})

describe('an app in two groups', () => {
  it('counts an open in both', async () => {
    const groupIds = [await seedAppGroup(context), await seedAppGroup(context, { limit: EVENING_SCHEDULE })]

    await continueOnce()

    const groups = await Promise.all(groupIds.map(groupId => loadAppGroup(context, groupId)))
    expect(groups.map(group => group.today.opens)).toEqual([1, 1])
  })

  it('is shielded again when the shorter unlock ends', async () => {
    await seedAppGroup(context, { unlockMin: 10 })
    await seedAppGroup(context, { unlockMin: 2 })
    await continueOnce()
    expect(context.screenTime.isAppShielded('Instagram')).toBe(false)

    context.clock.advanceBy(2 * MS_PER_MINUTE)

    expect(context.screenTime.isAppShielded('Instagram')).toBe(true)
  })

  it('keeps the day of a schedule that is outside its hours when the other group is ignored', async () => {
    await seedAppGroup(context)
    const groupId = await seedAppGroup(context, { limit: EVENING_SCHEDULE })

    await unlockApp(context, { appToken: 'Instagram', mode: 'ignore' })

    expect(await loadAppGroup(context, groupId)).toMatchObject({ ignoredUntil: null, today: { result: null } })
  })
})

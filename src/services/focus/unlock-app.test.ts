import type { TestContext } from '@test/support/test-context'
import { createScheduleLimit, loadAppGroup, saveRestriction, seedAppGroup } from '@test/support/focus'
import { createTestContext, TEST_NOW } from '@test/support/test-context'
import { MS_PER_MINUTE, toInstant } from '@/domain/date'
import { createUsageLimit } from '@/domain/focus/limit'
import { syncFocus } from './sync-focus'
import { unlockApp } from './unlock-app'

const EVENING_SCHEDULE = createScheduleLimit(20, 23, [3])
const THIRTY_MINUTES = createUsageLimit('minutes', 30)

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
    const groupId = await seedAppGroup(context, { limits: [THIRTY_MINUTES] })
    context.screenTime.addUsage('Instagram', 28)

    await continueOnce()

    expect((await loadAppGroup(context, groupId)).unlockedUntil).toBe(TEST_NOW + 2 * MS_PER_MINUTE)
  })

  it('fails the day when an estimated minutes limit is spent', async () => {
    context.screenTime.isUsageEstimated = true
    const groupId = await seedAppGroup(context, { limits: [THIRTY_MINUTES] })
    context.screenTime.addUsage('Instagram', 30)

    await continueOnce()

    expect((await loadAppGroup(context, groupId)).today.result).toBe('failed')
  })
})

describe('the end of a Continue once', () => {
  async function loadUnlockedUntil(groupId: string) {
    return (await loadAppGroup(context, groupId)).unlockedUntil
  }

  it('is the start of the schedule', async () => {
    const groupId = await seedAppGroup(context, { limits: [THIRTY_MINUTES, EVENING_SCHEDULE] })
    context.clock.setNow(toInstant('2027-01-13', 19 * 60 + 58))

    await continueOnce()

    expect(await loadUnlockedUntil(groupId)).toBe(toInstant('2027-01-13', 20 * 60))
  })

  it('is immediate when an edit adds an active schedule', async () => {
    const groupId = await seedAppGroup(context, { limits: [THIRTY_MINUTES] })
    await continueOnce()

    await saveRestriction(context, groupId, { limits: [THIRTY_MINUTES, createScheduleLimit(9, 12)] })

    expect(context.screenTime.isAppShielded('Instagram')).toBe(true)
  })

  it('stays within tomorrow’s lower limit', async () => {
    const groupId = await seedAppGroup(context, { limits: [THIRTY_MINUTES, createUsageLimit('minutes', 5, [4])], unlockMin: 20 })
    context.clock.setNow(toInstant('2027-01-13', 23 * 60 + 58))

    await continueOnce()

    expect(await loadUnlockedUntil(groupId)).toBe(toInstant('2027-01-14', 5))
  })

  it('occurs when the estimate reaches the limit', async () => {
    context.screenTime.isUsageEstimated = true
    await seedAppGroup(context, { limits: [createUsageLimit('minutes', 5)] })
    await continueOnce()
    context.screenTime.addUsage('Instagram', 5)

    await syncFocus(context)

    expect(context.screenTime.isAppShielded('Instagram')).toBe(true)
  })

  it('does not depend on a limit that the user has chosen to pass', async () => {
    await seedAppGroup(context, { limits: [THIRTY_MINUTES] })
    context.screenTime.addUsage('Instagram', 30)
    await continueOnce()

    await syncFocus(context)

    expect(context.screenTime.listShieldRules())
      .toMatchObject([{ unlockedUntil: TEST_NOW + 5 * MS_PER_MINUTE, limitMinutes: null }])
  })
})

describe('an app in two groups', () => {
  it('counts an open in both', async () => {
    const groupIds = [await seedAppGroup(context), await seedAppGroup(context, { limits: [EVENING_SCHEDULE] })]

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

  it('does not fail an inactive schedule’s date when the other group is ignored', async () => {
    await seedAppGroup(context)
    const groupId = await seedAppGroup(context, { limits: [EVENING_SCHEDULE] })

    await unlockApp(context, { appToken: 'Instagram', mode: 'ignore' })

    expect(await loadAppGroup(context, groupId)).toMatchObject({ ignoredUntil: null, today: { result: null } })
  })
})

import type { TestContext } from '@test/support/test-context'
import { seedAppGroup, TEST_RESTRICTION } from '@test/support/focus'
import { createTestContext } from '@test/support/test-context'
import { listAppGroupNames } from '@/db/focus/app-group-names'
import { MS_PER_HOUR } from '@/domain/date'
import { saveAppGroup } from './app-groups'
import { syncFocus } from './sync-focus'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

describe('saveAppGroup', () => {
  it('rejects a seventh group', async () => {
    for (let groupIndex = 0; groupIndex < 6; groupIndex++)
      await seedAppGroup(context)

    await expect(saveAppGroup(context, { id: 'seventh', name: 'Games', restriction: TEST_RESTRICTION }))
      .rejects
      .toThrow('The group count must be at most 6, got 7')
    expect(await listAppGroupNames(context.database)).toHaveLength(6)
  })

  it('rejects more apps than the platform can shield', async () => {
    context.screenTime.maxAppCount = 2
    await seedAppGroup(context, { appTokens: ['TikTok', 'Reddit'] })

    await expect(saveAppGroup(context, { id: 'second', name: 'Photos', restriction: TEST_RESTRICTION }))
      .rejects
      .toThrow('appCount must be at most 2, got 3')
  })
})

describe('a removed app', () => {
  beforeEach(async () => {
    const id = await seedAppGroup(context, { appTokens: ['Instagram', 'TikTok'] })
    await saveAppGroup(context, { id, name: 'Social', restriction: TEST_RESTRICTION })
  })

  it('stays shielded today', () => {
    expect(context.screenTime.isAppShielded('TikTok')).toBe(true)
  })

  it('opens without a pause tomorrow', async () => {
    context.clock.advanceBy(24 * MS_PER_HOUR)
    context.screenTime.openApp('TikTok')

    await syncFocus(context)

    expect(context.screenTime.pauseOutcomes).toEqual(['continue'])
  })
})

import type { TestContext } from '@test/support/test-context'
import { saveRestriction, seedAppGroup } from '@test/support/focus'
import { createTestContext } from '@test/support/test-context'
import { listAppGroupNames } from '@/db/focus/app-group-names'
import { MS_PER_HOUR } from '@/domain/date'
import { syncFocus } from './sync-focus'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

describe('saveAppGroup', () => {
  it('rejects a seventh group', async () => {
    for (let groupIndex = 0; groupIndex < 6; groupIndex++)
      await seedAppGroup(context)

    await expect(saveRestriction(context, 'seventh'))
      .rejects
      .toThrow('The group count must be at most 6, got 7')
    expect(await listAppGroupNames(context.database)).toHaveLength(6)
  })

  it('rejects more apps than the platform can shield', async () => {
    context.screenTime.maxAppCount = 2
    await seedAppGroup(context, { appTokens: ['TikTok', 'Reddit'] })

    await expect(saveRestriction(context, 'second'))
      .rejects
      .toThrow('appCount must be at most 2, got 3')
  })
})

describe('a removed app', () => {
  beforeEach(async () => {
    const id = await seedAppGroup(context, { appTokens: ['Instagram', 'TikTok'] })
    await saveRestriction(context, id)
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

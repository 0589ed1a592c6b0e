import type { TestContext } from '@test/support/test-context'
import type { Restriction } from '@/domain/focus/app-group'
import { exportDocument, restoreDocument } from '@test/support/backup'
import { saveRestriction, seedAppGroup } from '@test/support/focus'
import { createTestContext } from '@test/support/test-context'
import { findChallenge } from '@/db/focus/challenge'
import { MS_PER_HOUR } from '@/domain/date'
import { createUsageLimit } from '@/domain/focus/limit'
import { startChallenge } from './start-challenge'
import { syncFocus } from './sync-focus'
import { unlockApp } from './unlock-app'

let context: TestContext
let groupId: string

async function advanceDays(dayCount: number) {
  context.clock.advanceBy(dayCount * 24 * MS_PER_HOUR)
  await syncFocus(context)
}

describe('a challenge on day 4', () => {
  beforeEach(async () => {
    context = await createTestContext()
    groupId = await seedAppGroup(context)
    await startChallenge(context, groupId)
    await advanceDays(3)
  })

  it('is still on day 4 after an export and a restore', async () => {
    await restoreDocument(context, await exportDocument(context))

    expect(await findChallenge(context.database)).toMatchObject({ state: 'running', metDayCount: 3 })
  })

  it('leaves an unenforced date out of its seven dates', async () => {
    context.screenTime.setPermissionStatus('denied')

    await syncFocus(context)

    const challenge = await findChallenge(context.database)
    expect(challenge?.days.map(day => day.date.slice(8))).toEqual(['13', '14', '15', '17', '18', '19', '20'])
  })

  it.each<[string, Partial<Restriction>]>([
    ['swapped apps', { appTokens: ['Chess'] }],
    ['a limit of 1,440 minutes', { limits: [createUsageLimit('minutes', 1440)] }],
  ])('is ended by %s', async (_name, changes) => {
    await saveRestriction(context, groupId, changes)

    await advanceDays(7)

    expect(await findChallenge(context.database)).toMatchObject({ state: 'failed', metDayCount: 3 })
  })

  it('succeeds after a stricter edit', async () => {
    await saveRestriction(context, groupId, { limits: [createUsageLimit('opens', 1)] })

    await advanceDays(4)

    expect(await findChallenge(context.database)).toMatchObject({ state: 'succeeded' })
  })

  it('stays complete when a later date fails', async () => {
    await advanceDays(4)

    await unlockApp(context, { appToken: 'Instagram', mode: 'ignore' })

    expect(await findChallenge(context.database)).toMatchObject({ state: 'succeeded' })
  })

  it('restarts tomorrow with a loosened limit', async () => {
    await saveRestriction(context, groupId, { unlockMin: 20 })

    await startChallenge(context, groupId)

    expect(await findChallenge(context.database)).toMatchObject({ state: 'running', startDate: '2027-01-17' })
  })
})

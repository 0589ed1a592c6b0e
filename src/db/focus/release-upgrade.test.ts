import { getTotalScreenMinutes } from '@test/support/focus'
import { createReleaseEnvironment, openReleaseFixture } from '@test/support/release-fixture'
import { createTestContext } from '@test/support/test-context'
import { createDatabase } from '@/db/database'
import { MS_PER_HOUR } from '@/domain/date'
import { ALL_WEEKDAYS } from '@/domain/focus/limit'
import { syncFocus } from '@/services/focus/sync-focus'
import { listAppGroups } from './app-groups'
import { findChallenge } from './challenge'
import { listUsageDays } from './usage-days'

/** Runs `script` on the 1.0.0 schema, then migrates. */
async function openEditedFixture(script: string) {
  const environment = await createReleaseEnvironment('1.0.0')
  await createDatabase(await environment.openSqlDriver()).executeScript(script)
  return createTestContext(environment)
}

describe('the app groups of release 1.0.0', () => {
  it('keep their limits', async () => {
    const { database } = await openReleaseFixture('1.0.0')

    expect((await listAppGroups(database)).map(group => group.restriction.limits)).toEqual([
      [{ type: 'opens', value: 5, weekdays: ALL_WEEKDAYS }],
      [{ type: 'minutes', value: 45, weekdays: ALL_WEEKDAYS }],
      [{ type: 'schedule', weekdays: [0, 1, 2, 3, 4], startMinute: 1380, endMinute: 420 }],
    ])
  })

  it('continue their streaks', async () => {
    const context = await openReleaseFixture('1.0.0')
    context.clock.advanceBy(24 * MS_PER_HOUR)

    await syncFocus(context)

    expect((await listAppGroups(context.database)).map(group => group.streak)).toEqual([13, 4, 22])
  })

  it('keep their challenge', async () => {
    const { database } = await openReleaseFixture('1.0.0')

    expect(await findChallenge(database)).toMatchObject({ state: 'running', metDayCount: 3 })
  })

  it('keep their total minutes', async () => {
    const { database } = await openReleaseFixture('1.0.0')

    expect(await getTotalScreenMinutes(database, { startDate: '2027-01-07', endDate: '2027-01-13' })).toBe(549)
  })

  it('keep a deferred edit', async () => {
    const restriction = { appTokens: ['TikTok'], limit: { type: 'opens', value: 9 }, unlockMin: 10 }

    const { database } = await openEditedFixture(
      `UPDATE app_groups SET pending_change = '${JSON.stringify({ startDate: '2027-01-14', restriction })}'`,
    )

    expect((await listAppGroups(database))[0]?.pendingChange).toEqual({
      startDate: '2027-01-14',
      restriction: {
        appTokens: ['TikTok'],
        limits: [{ type: 'opens', value: 9, weekdays: ALL_WEEKDAYS }],
        unlockMin: 10,
        isBlockedDuringWorkouts: false,
      },
    })
  })

  it('lose the results that were stored while the clock was ahead', async () => {
    const { database } = await openEditedFixture(
      `INSERT INTO usage_days SELECT id, '2027-06-01', 0, 0, 'unenforced' FROM app_groups`,
    )

    expect(await listUsageDays(database, { startDate: '2027-01-14', endDate: '2027-12-31' })).toEqual([])
  })
})

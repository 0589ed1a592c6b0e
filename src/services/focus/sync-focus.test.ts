import type { TestContext } from '@test/support/test-context'
import { getTotalScreenMinutes, loadAppGroup, saveRestriction, seedAppGroup } from '@test/support/focus'
import { createTestContext } from '@test/support/test-context'
import { setTimeZone } from '@test/support/time-zone'
import { array, assert, asyncProperty, integer } from 'fast-check'
import { addDaysToDate, MS_PER_HOUR, MS_PER_MINUTE, toInstant } from '@/domain/date'
import { createUsageLimit } from '@/domain/focus/limit'
import { deleteAppGroup } from './app-groups'
import { reconcileRestoredFocus } from './restore-focus'
import { syncFocus } from './sync-focus'
import { unlockApp } from './unlock-app'

const THIRTY_MINUTES = createUsageLimit('minutes', 30)

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

async function syncOnDate(date: string) {
  context.clock.setNow(toInstant(date, 10 * 60))
  await syncFocus(context)
}

async function loadStreak(groupId: string) {
  return (await loadAppGroup(context, groupId)).streak
}

function failToday() {
  return unlockApp(context, { appToken: 'Instagram', mode: 'ignore' })
}

describe('evaluating dates', () => {
  it('passes a date with no use', async () => {
    const groupId = await seedAppGroup(context)

    await syncOnDate('2027-01-14')

    expect(await loadStreak(groupId)).toBe(1)
  })

  it('catches up several dates in order', async () => {
    const groupId = await seedAppGroup(context, { limits: [THIRTY_MINUTES], streak: 4 })
    context.clock.setNow(toInstant('2027-01-14', 600))
    context.screenTime.addUsage('Instagram', 45)

    await syncOnDate('2027-01-17')

    expect(await loadAppGroup(context, groupId)).toMatchObject({ streak: 2, bestStreak: 5 })
  })

  it.each([
    { minutes: 30, expectedStreak: 5 },
    { minutes: 31, expectedStreak: 5 },
    { minutes: 31.1, expectedStreak: 0 },
  ])('gives streak $expectedStreak for $minutes measured minutes of 30', async ({ minutes, expectedStreak }) => {
    const groupId = await seedAppGroup(context, { limits: [THIRTY_MINUTES], streak: 4 })
    context.screenTime.addUsage('Instagram', minutes)

    await syncOnDate('2027-01-14')

    expect(await loadStreak(groupId)).toBe(expectedStreak)
  })

  it('never fails a date on estimated minutes alone', async () => {
    context.screenTime.isUsageEstimated = true
    const groupId = await seedAppGroup(context, { limits: [THIRTY_MINUTES] })
    context.screenTime.addUsage('Instagram', 60)

    await syncOnDate('2027-01-14')

    expect(await loadStreak(groupId)).toBe(1)
  })

  it('neither adds nor resets on a date with an enforcement gap', async () => {
    const groupId = await seedAppGroup(context, { streak: 4 })
    context.screenTime.addEnforcementGap({ startAt: toInstant('2027-01-14', 600), endAt: toInstant('2027-01-15') })

    await syncOnDate('2027-01-16')

    expect(await loadStreak(groupId)).toBe(6)
  })

  it('does not count a date on which the permission was found missing', async () => {
    const groupId = await seedAppGroup(context, { streak: 4 })
    context.screenTime.setPermissionStatus('denied')
    await syncFocus(context)
    context.screenTime.setPermissionStatus('granted')

    await syncOnDate('2027-01-14')

    expect(await loadStreak(groupId)).toBe(4)
  })

  it('keeps a failed date failed when enforcement is then turned off', async () => {
    const groupId = await seedAppGroup(context, { streak: 4 })
    await failToday()
    context.screenTime.setPermissionStatus('denied')
    await syncFocus(context)

    await syncOnDate('2027-01-14')

    expect(await loadStreak(groupId)).toBe(0)
  })

  it('evaluates each date by the limit that applied on it', async () => {
    const id = await seedAppGroup(context, { limits: [THIRTY_MINUTES] })
    await saveRestriction(context, id, { limits: [createUsageLimit('minutes', 60)] })
    context.screenTime.addUsage('Instagram', 45)
    context.clock.advanceBy(24 * MS_PER_HOUR)
    context.screenTime.addUsage('Instagram', 45)

    await syncOnDate('2027-01-15')

    const { recentDays } = await loadAppGroup(context, id)
    expect(recentDays.slice(-3).map(day => day.result)).toEqual(['failed', 'passed', null])
  })
})

describe('an Ignore at 23:55 that is used until 00:20', () => {
  let groupId: string
  beforeEach(async () => {
    groupId = await seedAppGroup(context, { limits: [createUsageLimit('minutes', 10)] })
    context.clock.setNow(toInstant('2027-01-13', 23 * 60 + 55))
    await failToday()
    context.clock.advanceBy(25 * MS_PER_MINUTE)
    context.screenTime.addUsage('Instagram', 20)
  })

  it('loses only the date of the tap', async () => {
    await syncOnDate('2027-01-15')

    const { recentDays } = await loadAppGroup(context, groupId)
    expect(recentDays.slice(-3).map(day => day.result)).toEqual(['failed', 'passed', null])
  })

  it.each([
    { minutes: 10, expectedStreak: 1 },
    { minutes: 12, expectedStreak: 0 },
  ])('gives streak $expectedStreak after $minutes more minutes of 10', async ({ minutes, expectedStreak }) => {
    await syncOnDate('2027-01-14')
    context.screenTime.addUsage('Instagram', minutes)

    await syncOnDate('2027-01-15')

    expect(await loadStreak(groupId)).toBe(expectedStreak)
  })
})

describe('an implausible clock jump', () => {
  it('stores no dates for a jump to 2099', async () => {
    await seedAppGroup(context, { streak: 4 })

    await syncOnDate('2099-01-13')

    expect(await context.database.listRows('SELECT date FROM usage_days')).toHaveLength(4)
  })

  it.each(['2099-01-13', '1970-01-02'])('keeps the streak after a jump to %s and back', async (date) => {
    const groupId = await seedAppGroup(context, { streak: 4 })
    await syncOnDate(date)

    await syncOnDate('2027-01-13')

    expect(await loadAppGroup(context, groupId)).toMatchObject({ streak: 4, bestStreak: 4 })
  })

  it.each(['1970-01-02', '2099-01-13'])('counts only the real dates of a group created on %s', async (date) => {
    await syncOnDate(date)
    const groupId = await seedAppGroup(context)
    await syncOnDate('2027-01-13')

    await syncOnDate('2027-01-15')

    expect(await loadStreak(groupId)).toBe(2)
  })

  it('does not skip a failed date', async () => {
    const groupId = await seedAppGroup(context, { streak: 4 })
    await failToday()

    await syncOnDate('2099-01-13')

    expect(await loadStreak(groupId)).toBe(0)
  })

  it.each([
    { dayCount: 90, expectedStreak: 94 },
    { dayCount: 91, expectedStreak: 4 },
  ])('gives streak $expectedStreak after $dayCount days without an evaluation', async ({ dayCount, expectedStreak }) => {
    const groupId = await seedAppGroup(context, { streak: 4 })

    await syncOnDate(addDaysToDate('2027-01-13', dayCount))

    expect(await loadStreak(groupId)).toBe(expectedStreak)
  })
})

describe('clock and zone changes', () => {
  it.each(['2027-01-14', '2099-01-13'])('still defers a raised limit after a move to %s and back', async (date) => {
    const groupId = await seedAppGroup(context)
    await saveRestriction(context, groupId, { limits: [createUsageLimit('opens', 50)] })
    await syncOnDate(date)

    await syncOnDate('2027-01-13')

    expect(await loadAppGroup(context, groupId)).toMatchObject({
      restriction: { limits: [{ value: 3 }] },
      pendingChange: { startDate: '2027-01-14', restriction: { limits: [{ value: 50 }] } },
    })
  })

  it('drops the passed results of today and later when the clock moves back', async () => {
    const groupId = await seedAppGroup(context, { streak: 4 })
    await syncOnDate('2027-02-13')

    await syncOnDate('2027-01-13')

    expect(await loadAppGroup(context, groupId)).toMatchObject({ streak: 4, bestStreak: 4 })
  })

  it('keeps a failed result when the clock moves back', async () => {
    const groupId = await seedAppGroup(context, { streak: 4 })
    await failToday()
    await syncOnDate('2027-01-12')

    await syncOnDate('2027-01-14')

    expect(await loadStreak(groupId)).toBe(0)
  })

  it('does not let a clock that moved back extend an unlock', async () => {
    await seedAppGroup(context)
    await syncOnDate('2027-02-13')
    await unlockApp(context, { appToken: 'Instagram', mode: 'once' })
    await syncOnDate('2027-01-13')

    context.clock.advanceBy(5 * MS_PER_MINUTE)

    expect(context.screenTime.isAppShielded('Instagram')).toBe(true)
  })

  it('gives the same streak after any sequence of clock changes', () => assert(
    asyncProperty(array(integer({ min: -20, max: 20 }), { maxLength: 6 }), async (dayOffsets) => {
      const groupId = await seedAppGroup(context, { streak: 4 })
      for (const dayOffset of [...dayOffsets, 0])
        await syncOnDate(addDaysToDate('2027-01-13', dayOffset))

      expect(await loadAppGroup(context, groupId)).toMatchObject({ streak: 4, bestStreak: 4 })
      await deleteAppGroup(context, groupId)
    }),
    { seed: 1, numRuns: 30 },
  ))

  it.each([
    ['America/Los_Angeles', '2027-03-13'],
    ['America/Los_Angeles', '2027-11-06'],
    ['Pacific/Auckland', '2027-04-03'],
    ['Pacific/Auckland', '2027-09-25'],
  ])('evaluates each date once across the DST change in %s after %s', async (timeZone, date) => {
    setTimeZone(timeZone)
    context.clock.setNow(toInstant(date, 12 * 60))
    const groupId = await seedAppGroup(context)

    for (let hourIndex = 0; hourIndex < 48; hourIndex++) {
      context.clock.advanceBy(MS_PER_HOUR)
      await syncFocus(context)
    }

    expect(await loadStreak(groupId)).toBe(2)
  })

  it('counts a date once when a flight across the date line repeats it', async () => {
    setTimeZone('Pacific/Auckland')
    context.clock.setNow(toInstant('2027-01-13', 12 * 60))
    const groupId = await seedAppGroup(context, { streak: 4 })
    await syncOnDate('2027-01-14')
    setTimeZone('America/Los_Angeles')
    await syncFocus(context)

    await syncOnDate('2027-01-14')

    expect(await loadStreak(groupId)).toBe(5)
  })
})

describe('reconcileRestoredFocus', () => {
  function restoreOnDate(date: string) {
    const exportedAt = context.clock.getNow()
    context.clock.setNow(toInstant(date, 10 * 60))
    return context.database.runTransaction(transaction => reconcileRestoredFocus(context, transaction, exportedAt))
  }

  it('counts the dates from the export to the restore as unenforced', async () => {
    const groupId = await seedAppGroup(context, { streak: 4 })

    await restoreOnDate('2027-01-20')
    await syncOnDate('2027-01-22')

    expect(await loadStreak(groupId)).toBe(5)
  })

  it.each([
    { date: '2028-01-13', expectedStreak: 24 },
    // Here the 13th is caught up, as an unenforced date.
    { date: '2027-02-13', expectedStreak: 23 },
  ])('extends the streak for 20 days after a restore with the clock at $date', async ({ date, expectedStreak }) => {
    const groupId = await seedAppGroup(context, { streak: 4 })
    await restoreOnDate(date)
    await syncOnDate('2027-01-13')

    await syncOnDate('2027-02-02')

    expect(await loadStreak(groupId)).toBe(expectedStreak)
  })

  it.each([
    { appTokens: ['Instagram'], expectedTokens: ['Instagram'] },
    { appTokens: ['foreign-token'], expectedTokens: [] },
  ])('turns the selection $appTokens into $expectedTokens', async ({ appTokens, expectedTokens }) => {
    await saveRestriction(context, 'group', { appTokens })

    await restoreOnDate('2027-01-20')

    expect((await loadAppGroup(context, 'group')).restriction.appTokens).toEqual(expectedTokens)
  })

  it('does not grow the streak of a group without apps', async () => {
    const groupId = await seedAppGroup(context, { appTokens: ['foreign-token'] })

    await syncOnDate('2027-01-20')

    expect(await loadStreak(groupId)).toBe(0)
  })
})

describe('getTotalScreenMinutes', () => {
  it('counts an app of two groups once', async () => {
    await seedAppGroup(context)
    await seedAppGroup(context)
    context.screenTime.addUsage('Instagram', 20)

    await syncOnDate('2027-01-15')

    expect(await getTotalScreenMinutes(context.database, { startDate: '2027-01-13', endDate: '2027-01-15' })).toBe(20)
  })

  it('adds up every group within the range', async () => {
    await seedAppGroup(context)
    await seedAppGroup(context, { appTokens: ['YouTube'] })
    context.screenTime.addUsage('Instagram', 100)
    await syncOnDate('2027-01-14')
    context.screenTime.addUsage('Instagram', 10.5)
    context.screenTime.addUsage('YouTube', 20.75)
    await syncFocus(context)

    expect(await getTotalScreenMinutes(context.database, { startDate: '2027-01-14', endDate: '2027-01-20' })).toBe(31)
  })
})

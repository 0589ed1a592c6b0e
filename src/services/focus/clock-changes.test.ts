import type { TestContext } from '@test/support/test-context'
import { loadAppGroup, saveRestriction, seedAppGroup } from '@test/support/focus'
import { createTestContext } from '@test/support/test-context'
import { MS_PER_HOUR, toInstant } from '@/domain/date'
import { createUsageLimit } from '@/domain/focus/limit'
import { syncFocus } from './sync-focus'

const RAISED_LIMITS = [createUsageLimit('opens', 50)]

let context: TestContext
let groupId: string

beforeEach(async () => {
  context = await createTestContext()
  groupId = await seedAppGroup(context, { streak: 4 })
})

async function setSystemTime(date: string, minuteOfDay = 10 * 60) {
  context.screenTime.setSystemTime(toInstant(date, minuteOfDay))
  await syncFocus(context)
}

async function syncAfterHours(hourCount: number) {
  context.clock.advanceBy(hourCount * MS_PER_HOUR)
  await syncFocus(context)
}

async function loadStreakAfterHours(hourCount: number) {
  await syncAfterHours(hourCount)
  return (await loadAppGroup(context, groupId)).streak
}

describe('setting the system time', () => {
  it.each(['2027-01-14', '2027-03-13'])('adds nothing to the streak for a move forward to %s', async (date) => {
    await setSystemTime(date)

    expect(await loadAppGroup(context, groupId)).toMatchObject({ streak: 4, bestStreak: 4 })
  })

  it('does not count a date that was shortened by a move to 23:59', async () => {
    await setSystemTime('2027-01-13', 23 * 60 + 59)

    expect(await loadStreakAfterHours(20)).toBe(4)
  })

  it('counts a date with a correction of 10 minutes', async () => {
    await setSystemTime('2027-01-13', 10 * 60 + 10)

    expect(await loadStreakAfterHours(20)).toBe(5)
  })

  it('counts the dates that had elapsed before a move forward', async () => {
    context.clock.advanceBy(48 * MS_PER_HOUR)

    await setSystemTime('2027-02-13')

    expect((await loadAppGroup(context, groupId)).streak).toBe(6)
  })

  it('counts the complete dates after a move forward', async () => {
    await setSystemTime('2027-02-13')

    expect(await loadStreakAfterHours(72)).toBe(6)
  })

  it.each(['2027-01-10', '2027-01-20'])('keeps the streak after a move to %s is undone', async (date) => {
    await setSystemTime(date)

    await setSystemTime('2027-01-13')

    expect((await loadAppGroup(context, groupId)).streak).toBe(4)
  })

  it('keeps a raised limit that started before a move forward on the same date', async () => {
    await saveRestriction(context, groupId, { limits: RAISED_LIMITS })
    await syncAfterHours(24)

    await setSystemTime('2027-01-14', 11 * 60)

    expect(await loadAppGroup(context, groupId)).toMatchObject({ restriction: { limits: [{ value: 50 }] }, pendingChange: null })
  })

  it('defers a raised limit that started while the clock was behind', async () => {
    await setSystemTime('2027-01-10', 23 * 60 + 30)
    await saveRestriction(context, groupId, { limits: RAISED_LIMITS })
    await syncAfterHours(1)

    await setSystemTime('2027-01-13', 11 * 60)

    expect(await loadAppGroup(context, groupId))
      .toMatchObject({ restriction: { limits: [{ value: 3 }] }, pendingChange: { startDate: '2027-01-14' } })
  })

  it('defers a raised limit past a move forward', async () => {
    await saveRestriction(context, groupId, { limits: RAISED_LIMITS })

    await setSystemTime('2027-01-14')

    expect(await loadAppGroup(context, groupId))
      .toMatchObject({ restriction: { limits: [{ value: 3 }] }, pendingChange: { startDate: '2027-01-15' } })
  })

  it.each(['2027-01-10', '2028-01-13'])('starts a limit that was raised with the clock at %s tomorrow', async (date) => {
    await setSystemTime(date)
    await saveRestriction(context, groupId, { limits: RAISED_LIMITS })

    await setSystemTime('2027-01-13')

    expect(await loadAppGroup(context, groupId)).toMatchObject({
      restriction: { limits: [{ value: 3 }] },
      pendingChange: { startDate: '2027-01-14', restriction: { limits: [{ value: 50 }] } },
    })
  })
})

describe('a clock that a reboot has reset', () => {
  const resetClock = () => context.clock.setNow(toInstant('2020-01-01'))

  it('counts the elapsed dates when it is corrected before the next sync', async () => {
    resetClock()

    await setSystemTime('2027-01-15')

    expect(await loadStreakAfterHours(24)).toBe(7)
  })

  it('counts the date of its correction after a sync with the wrong time', async () => {
    resetClock()
    await syncFocus(context)

    await setSystemTime('2027-01-13', 12 * 60)

    expect(await loadStreakAfterHours(24)).toBe(5)
  })

  it('keeps a raised limit that had started', async () => {
    await saveRestriction(context, groupId, { limits: RAISED_LIMITS })
    await syncAfterHours(72)
    resetClock()
    await syncFocus(context)

    await setSystemTime('2027-01-16', 12 * 60)

    expect(await loadAppGroup(context, groupId)).toMatchObject({ restriction: { limits: [{ value: 50 }] }, pendingChange: null })
  })

  it('adds nothing to the streak for a move forward after its correction', async () => {
    resetClock()
    await syncFocus(context)
    await setSystemTime('2027-01-13', 12 * 60)

    await setSystemTime('2027-01-20')

    expect((await loadAppGroup(context, groupId)).streak).toBe(4)
  })
})

describe('a move forward that is undone across a reboot', () => {
  it('starts a limit that was raised in between tomorrow', async () => {
    await setSystemTime('2028-01-13')
    await saveRestriction(context, groupId, { limits: RAISED_LIMITS })

    context.clock.setNow(toInstant('2027-01-13', 12 * 60))
    await syncFocus(context)

    expect(await loadAppGroup(context, groupId)).toMatchObject({ pendingChange: { startDate: '2027-01-14' } })
  })
})

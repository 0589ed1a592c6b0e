import type { TestContext } from '@test/support/test-context'
import type { StoredHabit } from '@/domain/habits/habit'
import { seedEvent } from '@test/support/agenda'
import { seedGoal } from '@test/support/goals'
import { seedHabit } from '@test/support/habits'
import { listPendingSummaries } from '@test/support/pending-notifications'
import { createTestContext, TEST_NOW } from '@test/support/test-context'
import { setTimeZone, TEST_TIME_ZONES } from '@test/support/time-zone'
import { updateHabitArchived } from '@/db/habits/habit-skips'
import { deleteHabit } from '@/db/habits/habits'
import { MS_PER_MINUTE, toInstant } from '@/domain/date'
import { syncReminders } from './sync-reminders'

const EVENING_MINUTE = 18 * 60

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
  context.notifications.setPermissionStatus('granted')
})

async function syncAndList(count = Infinity) {
  await syncReminders(context)
  return (await listPendingSummaries(context)).slice(0, count)
}

describe('reconciliation', () => {
  it('ends the nearest 50 reminders with a request to open the app', async () => {
    await seedEvent(context, { frequency: 'daily', reminderLeadMin: 0 })
    const summaries = await syncAndList()
    expect(summaries.slice(48)).toEqual(['2027-03-03 09:00 Dentist', '2027-03-04 09:00 Open Daykeel to keep your reminders'])
  })

  it('keeps reminding of a daily habit while the app does not run', async () => {
    await seedHabit(context, { reminderMinutes: [EVENING_MINUTE] })
    await syncReminders(context)
    context.clock.setNow(toInstant('2027-12-01'))
    expect(await listPendingSummaries(context)).toEqual(['2027-12-01 18:00 Read'])
  })

  it('schedules every pending reminder again in a new process', async () => {
    await seedHabit(context, { reminderMinutes: [EVENING_MINUTE] })
    await syncReminders(context)
    const scheduleSpy = jest.spyOn(context.notifications, 'scheduleNotification')
    await syncReminders({ ...context, reconciledIdPrefixes: new Set() })
    expect(scheduleSpy).toHaveBeenCalledTimes(1)
  })

  it('schedules nothing again when nothing changed', async () => {
    await seedHabit(context, { reminderMinutes: [EVENING_MINUTE] })
    await syncReminders(context)
    const scheduleSpy = jest.spyOn(context.notifications, 'scheduleNotification')
    await syncReminders(context)
    expect(scheduleSpy).not.toHaveBeenCalled()
  })

  it('reschedules after exact alarms are allowed', async () => {
    await seedGoal(context, { reminderAt: toInstant('2027-01-14', 540) })
    context.exactAlarms.setPermissionStatus('denied')
    await syncReminders(context)
    const scheduleSpy = jest.spyOn(context.notifications, 'scheduleNotification')
    context.exactAlarms.setPermissionStatus('granted')
    expect(await syncAndList()).toEqual(['2027-01-14 09:00 Read books'])
    expect(scheduleSpy).toHaveBeenCalledTimes(1)
  })

  it('leaves a timer notification pending', async () => {
    await context.notifications.scheduleNotification({
      id: 'rest-timer',
      channel: 'timers',
      title: 'Rest is over',
      body: '',
      fireAt: TEST_NOW + MS_PER_MINUTE,
      target: { name: 'ActiveWorkout' },
    })
    expect(await syncAndList()).toEqual(['2027-01-13 10:01 Rest is over'])
  })

  it('cancels the reminders of a deleted item', async () => {
    const habitId = await seedHabit(context, { reminderMinutes: [EVENING_MINUTE] })
    expect(await syncAndList()).toHaveLength(1)

    await deleteHabit(context.database, habitId)
    expect(await syncAndList()).toEqual([])
  })
})

describe('habit reminders', () => {
  it.each<[string, Partial<StoredHabit>, string]>([
    ['a met day', {}, '2027-01-14 18:00 Read'],
    ['a partial day', { targetCount: 2 }, '2027-01-13 18:00 Read'],
    ['a met week', { period: 'weekly' }, '2027-01-18 18:00 Read'],
    ['a partial week', { period: 'weekly', targetCount: 3 }, '2027-01-14 18:00 Read'],
    ['a met month', { period: 'monthly' }, '2027-02-01 18:00 Read'],
  ])('picks the next reminder after today’s log makes %s', async (_description, overrides, expectedSummary) => {
    await seedHabit(context, { reminderMinutes: [EVENING_MINUTE], ...overrides }, ['2027-01-13'])
    expect(await syncAndList(1)).toEqual([expectedSummary])
  })

  it('reminds only on scheduled weekdays', async () => {
    await seedHabit(context, { reminderMinutes: [EVENING_MINUTE], weekdays: [0, 5] })
    expect(await syncAndList()).toEqual(['2027-01-15 18:00 Read', '2027-01-17 18:00 Read'])
  })

  it('does not remind of an archived habit', async () => {
    const habitId = await seedHabit(context, { reminderMinutes: [EVENING_MINUTE] })
    expect(await syncAndList()).not.toEqual([])
    await updateHabitArchived(context.database, { habitId, date: '2027-01-13', isArchived: true })
    expect(await syncAndList()).toEqual([])
  })

  it.each(TEST_TIME_ZONES)('keeps the local time across DST in %s', async (timeZone) => {
    setTimeZone(timeZone)
    context.clock.setNow(toInstant('2027-03-01'))
    await seedHabit(context, { reminderMinutes: [EVENING_MINUTE] }, ['2027-03-01'])
    expect((await syncAndList()).at(-1)).toBe('2027-04-19 18:00 Read')
  })
})

describe('event reminders', () => {
  it.each(TEST_TIME_ZONES)('keeps the local time of a repeat across DST in %s', async (timeZone) => {
    setTimeZone(timeZone)
    await seedEvent(context, { startDate: '2027-03-10', frequency: 'monthly', reminderLeadMin: 0 })
    expect(await syncAndList(2)).toEqual(['2027-03-10 09:00 Dentist', '2027-04-10 09:00 Dentist'])
  })

  it('keeps the local time of a one-day lead across DST', async () => {
    setTimeZone('America/Los_Angeles')
    await seedEvent(context, { startDate: '2027-03-14', reminderLeadMin: 1440 })
    expect(await syncAndList()).toEqual(['2027-03-13 09:00 Dentist'])
  })

  it('counts the lead of an all-day event from 09:00', async () => {
    await seedEvent(context, { isAllDay: true, startMinute: 0, reminderLeadMin: 60 })
    expect(await syncAndList()).toEqual(['2027-01-14 08:00 Dentist'])
  })

  it('formats the due time relative to the delivery', async () => {
    await seedEvent(context, { startDate: '2027-02-01', startMinute: 900, reminderLeadMin: 1440 })
    await syncReminders(context)
    expect(await context.notifications.listPendingNotifications()).toMatchObject([{ body: 'Tomorrow, 15:00' }])
  })
})

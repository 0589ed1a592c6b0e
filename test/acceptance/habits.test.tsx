import type { TestContext } from '@test/support/test-context'
import { seedActiveWorkout } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { fillField, pressButton, pressRole, pressTab } from '@test/support/interactions'
import { listPendingSummaries } from '@test/support/pending-notifications'
import { advanceClock, createAppContext, launchApp, quitApp, renderApp } from '@test/support/render-app'
import { renderHabitDetail, renderHabitsTab } from '@test/support/render-habits'
import { act, screen } from '@testing-library/react-native'
import { findHabit, listHabits } from '@/db/habits/habits'
import { MS_PER_HOUR } from '@/domain/date'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

describe('logging', () => {
  it('marks the week met and raises the streak after 3 logs', async () => {
    await renderHabitsTab(context)
    await pressButton('New habit')
    await fillField('Name', 'Run')
    await pressRole('radio', 'Weekly')
    await fillField('Times a week', '3')
    await pressButton('Save')

    await pressRole('checkbox', 'Log Run today')
    await advanceClock(context, 24 * MS_PER_HOUR)
    await pressRole('checkbox', 'Log Run today')
    expect(screen.getByRole('button', { name: 'Run, 0 weeks, 2/3 this week' })).toBeOnTheScreen()

    await pressRole('checkbox', 'Log Run today')
    expect(screen.getByRole('button', { name: 'Run, 1 week, 3/3 this week · Met' })).toBeOnTheScreen()
  })

  it('undoes a met day with a second tap', async () => {
    await seedHabit(context, {}, ['2027-01-12', '2027-01-13'])
    await renderHabitsTab(context)
    await pressRole('checkbox', 'Log Read today')
    expect(screen.getByRole('button', { name: 'Read, 1 day, To do today' })).toBeOnTheScreen()
  })

  it('undoes one log of a partial day', async () => {
    await seedHabit(context, { targetCount: 8 }, ['2027-01-13', '2027-01-13'])
    await renderHabitsTab(context)
    await pressButton('Undo the last log of Read')
    expect(screen.getByText('1/8 today')).toBeOnTheScreen()
  })

  it('opens a new day when midnight passes with the screen open', async () => {
    await seedHabit(context, {}, ['2027-01-13'])
    await renderHabitsTab(context)
    await advanceClock(context, 14 * MS_PER_HOUR)
    await pressRole('checkbox', 'Log Read today')
    expect(screen.getByRole('button', { name: 'Read, 2 days, Done today' })).toBeOnTheScreen()
  })

  it('regroups the week when the week start changes', async () => {
    await seedHabit(context, { period: 'weekly', targetCount: 3 }, ['2027-01-10', '2027-01-11'])
    await renderHabitsTab(context)
    await act(async () => context.settingsStore.setState({ weekStartsOn: 0 }))
    expect(await screen.findByText('2/3 this week')).toBeOnTheScreen()
  })
})

describe('a habit linked to workouts', () => {
  beforeEach(async () => {
    await seedHabit(context, { name: 'Train', linkedActivity: 'workout', reminderMinutes: [18 * 60] })
    await seedActiveWorkout(context, [{ setCount: 1 }])
    await renderApp(context)
    await pressRole('checkbox', 'Bench Press (Barbell) set 1')
    await pressButton('Finish')
  })

  it('is logged by finishing a workout', async () => {
    await pressButton('Done')
    await pressTab('Habits')
    expect(screen.getByRole('button', { name: 'Train, 1 day, Done today' })).toBeOnTheScreen()
  })

  it('reminds again after that workout is deleted', async () => {
    expect((await listPendingSummaries(context))[0]).toBe('2027-01-14 18:00 Train')

    await pressButton('More options')
    await pressButton('Delete')
    await pressButton('Delete')
    expect((await listPendingSummaries(context))[0]).toBe('2027-01-13 18:00 Train')
  })
})

describe('calendar', () => {
  it('joins two streaks when a past day is corrected', async () => {
    await renderHabitDetail(context, await seedHabit(context, { startDate: '2027-01-09' }, ['2027-01-10', '2027-01-12']))
    await pressButton('Monday 11 January')
    await pressButton(/^Add one/)
    expect(screen.getByLabelText('Current streak: 3 days')).toBeOnTheScreen()
    expect(screen.getByLabelText('Best streak: 3 days')).toBeOnTheScreen()
    expect(screen.getByLabelText('Completion: 75%, 3 logs in total')).toBeOnTheScreen()
  })

  it('disables future days', async () => {
    await renderHabitDetail(context, await seedHabit(context))
    expect(screen.getByRole('button', { name: 'Thursday 14 January' })).toBeDisabled()
  })
})

describe('anti-habits', () => {
  beforeEach(async () => {
    await renderHabitDetail(context, await seedHabit(context, { name: 'Smoking', kind: 'anti' }, ['2027-01-05']))
    await pressButton('Relapsed: Smoking')
  })

  it('restarts the count and keeps the best run', () => {
    expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen()
    expect(screen.getByLabelText('Best run: 35 days')).toBeOnTheScreen()
  })

  it('keeps every relapse on the calendar', () => {
    expect(screen.getAllByRole('button', { name: /January, 1 relapse$/ })).toHaveLength(2)
  })

  it('counts from the previous relapse after undo', async () => {
    await pressButton('Undo')
    expect(screen.getByLabelText('Current streak: 8 days')).toBeOnTheScreen()
  })
})

describe('editing', () => {
  it('refuses a target of 0 beside the field', async () => {
    await renderApp(context, { name: 'HabitEditor' })
    await fillField('Times a day', '0')
    await pressButton('Save')
    expect(screen.getByText('Enter a number from 1 to 100.')).toBeOnTheScreen()
  })

  it('ignores the hidden target of an anti-habit', async () => {
    await renderApp(context, { name: 'HabitEditor' })
    await fillField('Name', 'Sugar')
    await fillField('Times a day', '')
    await pressRole('radio', 'Quit a habit')
    await pressButton('Save')
    expect(await listHabits(context.database, { isArchived: false })).toMatchObject([{ name: 'Sugar', kind: 'anti' }])
  })

  it('changes nothing when the editor is opened and saved', async () => {
    const habitId = await seedHabit(context, { weekdays: [1, 3], reminderMinutes: [450], linkedActivity: 'study' })
    const originalHabit = await findHabit(context.database, habitId)
    await renderApp(context, { name: 'HabitEditor', params: { habitId } })
    await pressButton('Save')
    expect(await findHabit(context.database, habitId)).toEqual(originalHabit)
  })

  it('reorders habits', async () => {
    await seedHabit(context)
    await seedHabit(context, { name: 'Walk' })
    await renderApp(context, { name: 'HabitOrder' })
    await pressButton('Move Walk up')
    expect(await listHabits(context.database, { isArchived: false })).toMatchObject([{ name: 'Walk' }, { name: 'Read' }])
  })

  it('moves an archived habit from the list to the archive', async () => {
    await renderHabitDetail(context, await seedHabit(context))
    await pressButton('Options for Read')
    await pressButton('Archive')
    await pressButton('Back')
    await pressTab('Habits')
    expect(screen.getByText('No habits yet')).toBeOnTheScreen()

    await pressButton('More options')
    await pressButton('Archived habits')
    expect(screen.getByRole('button', { name: 'Read, Started 1 Dec 2026' })).toBeOnTheScreen()
  })

  it('restores a habit from the archive', async () => {
    await seedHabit(context, { isArchived: true })
    await renderApp(context, { name: 'HabitArchive' })
    await pressButton('Restore Read')
    expect(await listHabits(context.database, { isArchived: false })).toMatchObject([{ name: 'Read' }])
  })

  it('restores a habit from the notice on its screen', async () => {
    await renderHabitDetail(context, await seedHabit(context, { isArchived: true }))
    await pressButton('Restore')
    expect(await listHabits(context.database, { isArchived: false })).toMatchObject([{ name: 'Read' }])
  })

  it('removes the check button when a habit is archived', async () => {
    await renderHabitDetail(context, await seedHabit(context))
    expect(screen.getByRole('checkbox', { name: 'Log Read today' })).toBeOnTheScreen()
    await pressButton('Options for Read')
    await pressButton('Archive')
    expect(screen.queryByRole('checkbox', { name: 'Log Read today' })).toBeNull()
  })

  it('deletes a habit after confirmation', async () => {
    const habitId = await seedHabit(context, {}, ['2027-01-12'])
    await renderHabitDetail(context, habitId)
    await pressButton('Options for Read')
    await pressButton('Delete')
    await pressButton('Delete')
    expect(await findHabit(context.database, habitId)).toBeNull()
  })
})

describe('reminders', () => {
  beforeEach(async () => {
    await seedHabit(context, { reminderMinutes: [18 * 60] })
    await renderHabitsTab(context)
  })

  it('does not remind once today is logged', async () => {
    await pressRole('checkbox', 'Log Read today')
    expect((await listPendingSummaries(context))[0]).toBe('2027-01-14 18:00 Read')
  })

  it('opens the habit from a cold start', async () => {
    await quitApp(context)
    context.clock.advanceBy(8 * MS_PER_HOUR)
    await launchApp(context, context.notifications.deliveredRequests[0]!.target)
    expect(screen.getByRole('heading', { name: 'Read' })).toBeOnTheScreen()
  })
})

import type { TestContext } from '@test/support/test-context'
import { seedHabit } from '@test/support/habits'
import { fillField, flushUpdates, pressButton, pressRole } from '@test/support/interactions'
import { listPendingSummaries } from '@test/support/pending-notifications'
import { createAppContext, renderApp } from '@test/support/render-app'
import { renderHabitDetail, renderHabitsTab } from '@test/support/render-habits'
import { fireEvent, screen } from '@testing-library/react-native'
import { listDates } from '@/domain/date'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

describe('an amount', () => {
  it('grows by the step with each tap', async () => {
    await renderHabitsTab(context)
    await pressButton('New habit')
    await fillField('Name', 'Water')
    await pressButton('More options')
    await fillField('Unit', 'l')
    await fillField('Daily target (l)', '2')
    await fillField('One tap adds', '0,25')
    await pressButton('Save')

    await pressRole('checkbox', 'Log Water today')
    await pressRole('checkbox', 'Log Water today')
    expect(screen.getByText('0.5/2 l today')).toBeOnTheScreen()
  })

  it('can be typed', async () => {
    await renderHabitDetail(context, await seedHabit(context, { name: 'Walk', unit: 'steps', targetCount: 10_000 }))
    await pressButton('Enter an amount for Walk')
    await fillField('Amount (steps)', '7412')
    await pressButton('Save')
    expect(screen.getByText('7,412/10,000 steps today')).toBeOnTheScreen()
  })

  it('can be completed at once', async () => {
    await renderHabitDetail(context, await seedHabit(context, { unit: 'pages', targetCount: 20 }, ['2027-01-13']))
    await pressButton('Enter an amount for Read')
    await pressButton('Complete with 20 pages')
    expect(screen.getByText('20/20 pages today · Met')).toBeOnTheScreen()
  })
})

describe('the history', () => {
  it('stays when the target is raised', async () => {
    const logDates = listDates({ startDate: '2026-12-29', endDate: '2027-01-12' })
    await renderHabitDetail(context, await seedHabit(context, { startDate: '2026-12-28' }, logDates))
    await pressButton('Options for Read')
    await pressButton('Edit')
    await fillField('Times a day', '2')
    await pressButton('Save')
    expect(screen.getByText('0/2 today')).toBeOnTheScreen()
    expect(screen.getByLabelText('Best streak: 15 days')).toBeOnTheScreen()
    expect(screen.getByLabelText('Completion: 94%, 15 logs in total')).toBeOnTheScreen()
  })

  it('joins two streaks over a day that is skipped with a note', async () => {
    await renderHabitDetail(context, await seedHabit(context, {}, ['2027-01-10', '2027-01-12']))
    await pressButton('Monday 11 January')
    await pressButton('Amount, skip or note')
    await fireEvent(screen.getByLabelText('Skip this day'), 'valueChange', true)
    await fillField('Note', 'Flu')
    await pressButton('Save')
    expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Monday 11 January, Skipped, Note' })).toBeOnTheScreen()
  })

  it('marks the days of a met week', async () => {
    await renderHabitDetail(context, await seedHabit(context, { period: 'weekly', targetCount: 2 }, ['2026-12-28', '2026-12-29']))
    expect(screen.getAllByRole('button', { name: /Week met$/ })).toHaveLength(3)
  })
})

describe('a pause', () => {
  beforeEach(async () => {
    await seedHabit(context, { reminderMinutes: [18 * 60] })
    await renderHabitsTab(context)
    await pressButton('More options')
    await pressButton('Pause all habits')
    await pressButton('New pause')
    await fillField('Last day', '2027-01-15')
    await pressButton('Save')
  })

  it('has no reminders', async () => {
    expect((await listPendingSummaries(context))[0]).toBe('2027-01-16 18:00 Read')
  })

  it('can be ended early', async () => {
    await pressButton('Back')
    await pressButton('Resume today')
    expect(screen.getByText('To do today')).toBeOnTheScreen()
  })
})

describe('options', () => {
  it('schedules several reminders a day', async () => {
    const habitId = await seedHabit(context, { reminderMinutes: [18 * 60] })
    await renderApp(context, { name: 'HabitEditor', params: { habitId } })
    await pressButton('Set Reminder 2')
    await pressButton('Save')
    expect(await listPendingSummaries(context)).toEqual(['2027-01-13 12:00 Read', '2027-01-13 18:00 Read'])
  })

  it('leaves the heat maps out of the compact list', async () => {
    await seedHabit(context)
    await renderHabitsTab(context)
    await pressButton('More options')
    await pressButton('Show as a compact list')
    expect(screen.getByRole('checkbox', { name: 'Log Read today' })).toBeOnTheScreen()
    expect(screen.queryByLabelText(/^Logged on/)).toBeNull()
  })
})

describe('a further tap', () => {
  it('adds to a met week', async () => {
    const logDates = ['2027-01-11', '2027-01-12', '2027-01-13']
    await renderHabitDetail(context, await seedHabit(context, { period: 'weekly', targetCount: 3 }, logDates))
    await pressRole('checkbox', 'Log Read today')
    expect(screen.getByText('4/3 this week · Met')).toBeOnTheScreen()
  })

  it('offers undo when it unchecks a day', async () => {
    await renderHabitDetail(context, await seedHabit(context, {}, ['2027-01-13']))
    await pressRole('checkbox', 'Log Read today')
    await pressButton('Undo')
    expect(screen.getByText('Done today')).toBeOnTheScreen()
  })

  it('logs no second relapse, so that undo restores the run', async () => {
    await renderHabitDetail(context, await seedHabit(context, { name: 'Smoking', kind: 'anti' }))
    await fireEvent.press(screen.getByRole('button', { name: 'Relapsed: Smoking' }))
    await fireEvent.press(screen.getByRole('button', { name: 'Relapsed: Smoking' }))
    await flushUpdates()
    await pressButton('Undo')
    expect(screen.getByLabelText('Current streak: 43 days')).toBeOnTheScreen()
  })
})

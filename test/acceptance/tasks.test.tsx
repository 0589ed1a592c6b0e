import type { TestContext } from '@test/support/test-context'
import { listMonthItems, seedEvent, seedTask } from '@test/support/agenda'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { listPendingSummaries } from '@test/support/pending-notifications'
import { advanceClock, changeAppState, createAppContext, renderApp } from '@test/support/render-app'
import { seedAssignment, seedSubject } from '@test/support/school'
import { screen } from '@testing-library/react-native'
import { listAssignmentPage } from '@/db/school/assignments'
import { MS_PER_HOUR } from '@/domain/date'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

async function addTask() {
  await fillField('Add a task', 'Call the landlord')
  await pressButton('Add')
}

describe('the Tasks list', () => {
  it('moves a typed and checked task to Done', async () => {
    await renderApp(context, { name: 'Tasks' })
    await addTask()
    await pressRole('checkbox', 'Call the landlord')
    await pressRole('radio', 'Done')
    expect(screen.getByRole('checkbox', { name: 'Call the landlord' })).toBeChecked()
  })

  it('keeps a task done that is checked and then saved in its editor', async () => {
    await seedTask(context, { title: 'Rent' })
    await renderApp(context, { name: 'Tasks' })
    await pressButton(/^Rent/)
    await pressRole('checkbox', 'Done')
    await pressButton('Save')
    await pressRole('radio', 'Done')
    expect(screen.getByRole('checkbox', { name: 'Rent' })).toBeChecked()
  })

  it('gives a task a date, a time, a monthly repeat and a reminder', async () => {
    await seedTask(context, { title: 'Rent', dueDate: null })
    await renderApp(context, { name: 'Tasks' })
    await pressButton(/^Rent/)
    await pressButton('Set Date')
    await pressButton('Set Time')
    await fillField('Time', '18:00')
    await pressButton('Repeat, Never')
    await pressRole('radio', 'Custom…')
    await pressRole('radio', 'Months')
    await pressButton('On, Day 13')
    await pressRole('radio', 'Second Wednesday')
    await fillField('Number of times', '2')
    await pressButton('Done')
    await pressButton('Reminder, None')
    await pressRole('radio', 'At the time')
    await pressButton('Save')
    expect(await listPendingSummaries(context)).toEqual(['2027-01-13 18:00 Rent', '2027-02-10 18:00 Rent'])
  })
})

describe('the agenda', () => {
  it('adds a task on the selected day', async () => {
    await renderApp(context, { name: 'Agenda' })
    await pressButton('Friday 15 January')
    await addTask()
    expect(await listMonthItems(context)).toEqual(['15 Call the landlord'])
  })

  it('keeps an overdue task on today after midnight, where it is checked', async () => {
    await seedTask(context)
    await renderApp(context, { name: 'Agenda' })
    await advanceClock(context, 15 * MS_PER_HOUR)
    expect(screen.getByText('Overdue since 13 Jan · Task')).toBeOnTheScreen()

    await pressRole('checkbox', 'Call the landlord')
    expect(screen.getByText('Was due 13 Jan · Done')).toBeOnTheScreen()
  })

  it('checks an assignment in the week view', async () => {
    await seedAssignment(context, await seedSubject(context))
    await renderApp(context, { name: 'Agenda' })
    await pressRole('radio', 'Week')
    await pressRole('checkbox', 'Essay')
    expect(await listAssignmentPage(context.database, true, null)).toMatchObject([{ title: 'Essay' }])
  })

  it('steps to the next week', async () => {
    await seedEvent(context, { startDate: '2027-01-18' })
    await renderApp(context, { name: 'Agenda' })
    await pressRole('radio', 'Week')
    await pressButton('Next week')
    expect(screen.getByRole('button', { name: /^Dentist/ })).toBeOnTheScreen()
  })
})

describe('a chosen calendar of the phone', () => {
  beforeEach(async () => {
    await seedTask(context)
    await renderApp(context, { name: 'Agenda' })
    await pressButton('More options')
    await pressButton('Phone calendars')
    await pressButton('Allow')
    await pressRole('checkbox', 'Work, Exchange')
    await pressButton('Close')
  })

  it('shows read-only, without the other calendars', () => {
    expect(screen.getByLabelText('Team meeting, 15:00–16:00 · Work · Room 4')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^Team meeting/ })).toBeNull()
    expect(screen.getByRole('button', { name: 'Saturday 16 January' })).toBeOnTheScreen()
  })

  it('is replaced by a notice when access is revoked, while own items stay', async () => {
    context.deviceCalendars.setPermissionStatus('denied')
    await changeAppState('active')
    expect(screen.getByText('Calendar access is off, so your phone’s events are missing here.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Wednesday 13 January, 1 item' })).toBeOnTheScreen()
  })
})

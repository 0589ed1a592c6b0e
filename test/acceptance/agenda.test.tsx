import type { TestContext } from '@test/support/test-context'
import { listMonthItems, seedEvent } from '@test/support/agenda'
import { seedGoal } from '@test/support/goals'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { listPendingSummaries } from '@test/support/pending-notifications'
import { advanceClock, createAppContext, renderApp } from '@test/support/render-app'
import { seedAssignment, seedExam, seedSlot, seedSubject } from '@test/support/school'
import { TEST_NOW } from '@test/support/test-context'
import { fireEvent, screen } from '@testing-library/react-native'
import { findEvent } from '@/db/agenda/events'
import { MS_PER_HOUR } from '@/domain/date'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

const listJanuaryItems = () => listMonthItems(context)

describe('a new event', () => {
  beforeEach(async () => {
    await renderApp(context, { name: 'Agenda' })
    await pressButton('Friday 15 January')
    await pressButton('New event')
    await fillField('Title', 'Concert')
  })

  it('is marked in the month', async () => {
    await pressButton('Save')
    expect(screen.getByRole('button', { name: 'Friday 15 January, 1 item' })).toBeOnTheScreen()
  })

  it('keeps its length when the start moves', async () => {
    await fillField('Start time', '23:30')
    expect(screen.getByLabelText('End date')).toHaveDisplayValue('2027-01-16')
    expect(screen.getByLabelText('End time')).toHaveDisplayValue('00:30')
  })

  it('covers each of several whole days', async () => {
    await fireEvent(screen.getByRole('switch', { name: 'All day' }), 'valueChange', true)
    await fillField('End date', '2027-01-17')
    await pressButton('Save')
    expect(await listJanuaryItems()).toEqual(['15 Concert', '16 Concert', '17 Concert'])
  })

  it('ends on the next day when it runs from 21:00 to 00:00', async () => {
    await fillField('Start time', '21:00')
    await fillField('End time', '00:00')
    await fillField('Location', 'Arena')
    await pressButton('Save')
    expect(screen.getByRole('button', { name: /^Concert, 21:00–0?0:00 · Arena/ })).toBeOnTheScreen()
  })

  it('repeats on chosen weekdays for a count', async () => {
    await pressButton('Repeat, Never')
    await pressRole('radio', 'Custom…')
    await pressRole('checkbox', 'Mon')
    await fillField('Number of times', '3')
    await pressButton('Done')
    await pressButton('Save')
    expect(await listJanuaryItems()).toEqual(['15 Concert', '18 Concert', '22 Concert'])
  })

  it('is refused when it ends before it starts', async () => {
    await fillField('End date', '2027-01-14')
    await pressButton('Save')
    expect(screen.getByText('This can’t be before the start.')).toBeOnTheScreen()
  })

  it('reminds before each repeat', async () => {
    await pressButton('Repeat, Never')
    await pressRole('radio', 'Every week')
    await pressButton('Reminder, None')
    await pressRole('radio', '10 minutes before')
    await pressButton('Save')
    expect((await listPendingSummaries(context)).slice(0, 2)).toEqual(['2027-01-15 08:50 Concert', '2027-01-22 08:50 Concert'])
  })
})

describe('a weekly series', () => {
  let eventId: string
  beforeEach(async () => {
    eventId = await seedEvent(context, { frequency: 'weekly', untilDate: '2027-01-28' })
    await renderApp(context, { name: 'Agenda' })
    await pressButton(/^Thursday 21 January/)
    await pressButton(/^Dentist/)
  })

  it('moves one occurrence, also past the end of the series', async () => {
    await fillField('Start date', '2027-01-30')
    await pressButton('Save')
    expect(await listJanuaryItems()).toEqual(['14 Dentist', '28 Dentist', '30 Dentist'])
    expect(screen.getByRole('heading', { name: 'Agenda' })).toBeOnTheScreen()
  })

  it('renames the whole series', async () => {
    await pressRole('radio', 'Whole series')
    await fillField('Title', 'Physio')
    await pressButton('Save')
    expect(await listJanuaryItems()).toEqual(['14 Physio', '21 Physio', '28 Physio'])
  })

  it('keeps its number of events when its own start moves', async () => {
    await pressRole('radio', 'Whole series')
    expect(screen.getByLabelText('Start date')).toHaveDisplayValue('2027-01-14')

    await fillField('Start date', '2027-01-15')
    await pressButton('Save')
    expect(await listJanuaryItems()).toEqual(['15 Dentist', '22 Dentist', '29 Dentist'])
  })

  it('moves this and the following events', async () => {
    await fillField('Start date', '2027-01-22')
    await pressRole('radio', 'This and following')
    await pressButton('Save')
    expect(await listJanuaryItems()).toEqual(['14 Dentist', '22 Dentist', '29 Dentist'])
  })

  it('keeps repeating when the question about Never is cancelled', async () => {
    await pressRole('radio', 'Whole series')
    await pressButton('Repeat, Every week')
    await pressRole('radio', 'Never')
    await pressButton('Save')
    await pressButton('Cancel')
    expect(await listJanuaryItems()).toEqual(['14 Dentist', '21 Dentist', '28 Dentist'])
  })

  it('does not detach an occurrence that is saved unchanged', async () => {
    await pressButton('Save')
    expect(await findEvent(context.database, eventId)).toMatchObject({ excludedDates: [] })
  })

  it('keeps a detached occurrence when the series stops repeating and is deleted', async () => {
    await seedEvent(context, { seriesId: eventId, startDate: '2027-01-30' })
    await pressRole('radio', 'Whole series')
    await pressButton('Repeat, Every week')
    await pressRole('radio', 'Never')
    await pressButton('Save')
    await pressButton('Stop repeating')
    await pressButton(/^Thursday 14 January/)
    await pressButton(/^Dentist/)
    await pressButton('Delete')
    await pressButton('Delete')
    expect(await listJanuaryItems()).toEqual(['30 Dentist'])
  })

  it('deletes only the later detached occurrences with "this and all later"', async () => {
    await seedEvent(context, { seriesId: eventId, startDate: '2027-01-15' })
    await seedEvent(context, { seriesId: eventId, startDate: '2027-01-30' })
    await pressButton('Delete')
    await pressButton('Delete this and all later events')
    expect(await listJanuaryItems()).toEqual(['14 Dentist', '15 Dentist'])
  })

  it.each([
    ['Delete only this event', ['14 Dentist', '28 Dentist']],
    ['Delete this and all later events', ['14 Dentist']],
    ['Delete the whole series', []],
  ])('applies "%s"', async (actionName, expectedItems) => {
    await pressButton('Delete')
    await pressButton(actionName)
    expect(await listJanuaryItems()).toEqual(expectedItems)
  })
})

describe('the month view', () => {
  it('selects today when it returns to the current month', async () => {
    await renderApp(context, { name: 'Agenda' })
    await pressButton('Next month')
    await pressButton('Previous month')
    expect(screen.getByRole('button', { name: 'Wednesday 13 January' })).toBeSelected()
  })

  it('selects the new date at midnight after today was tapped', async () => {
    await renderApp(context, { name: 'Agenda' })
    await pressButton('Wednesday 13 January')
    await advanceClock(context, 24 * MS_PER_HOUR)
    expect(screen.getByRole('button', { name: 'Thursday 14 January' })).toBeSelected()
  })
})

describe('day timeline', () => {
  it('lays out overlapping events side by side', async () => {
    await seedEvent(context, { startDate: '2027-01-13' })
    await seedEvent(context, { startDate: '2027-01-13', title: 'Call', startMinute: 570 })
    await renderApp(context, { name: 'Agenda' })
    await pressRole('radio', 'Day')
    expect(screen.getByRole('button', { name: /^Dentist/ }).parent).toHaveStyle({ left: '0%', width: '50%' })
    expect(screen.getByRole('button', { name: /^Call/ }).parent).toHaveStyle({ left: '50%', width: '50%' })
  })

  it('starts an event at a tapped hour', async () => {
    await renderApp(context, { name: 'Agenda' })
    await pressRole('radio', 'Day')
    await pressButton('New event at 15:00')
    expect(screen.getByLabelText('Start time')).toHaveDisplayValue('15:00')
  })
})

describe('items of other areas', () => {
  beforeEach(async () => {
    const subjectId = await seedSubject(context)
    await seedSlot(context, subjectId)
    await seedExam(context, subjectId, { startsAt: TEST_NOW })
    await seedAssignment(context, subjectId, { dueAt: TEST_NOW })
    await seedGoal(context, { dueDate: '2027-01-13' })
  })

  it.each([
    ['Maths, 10:00–11:00 · Class · B12', 'Timetable'],
    ['Midterm, 10:00 · Exam · Maths', 'Exam'],
    ['Essay, 10:00 · Assignment · Maths', 'Assignment'],
    ['Read books, All day · Goal due', 'Goal'],
  ])('opens "%s" on the %s screen', async (itemName, headingName) => {
    await renderApp(context, { name: 'Agenda' })
    await pressButton(itemName)
    expect(screen.getByRole('heading', { name: headingName })).toBeOnTheScreen()
  })

  it('leaves out school items while Studies is hidden', async () => {
    context.settingsStore.setState({ isStudiesHidden: true })
    expect(await listJanuaryItems()).toEqual(['13 Read books'])
  })
})

import type { TestContext } from '@test/support/test-context'
import { seedEvent, seedTask } from '@test/support/agenda'
import { seedAppGroup } from '@test/support/focus'
import { seedRoutine } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { fillField, pressButton, pressRole, pressTab, waitForTabTransition } from '@test/support/interactions'
import { createReleaseEnvironment } from '@test/support/release-fixture'
import { changeAppState, createAppContext, relaunchApp, renderApp } from '@test/support/render-app'
import { seedExam, seedSlot, seedSubject } from '@test/support/school'
import { seedTrip } from '@test/support/trips'
import { fireEvent, screen, within } from '@testing-library/react-native'
import { range } from 'es-toolkit'
import { findLatestMeasurement } from '@/db/measurements/measurements'
import { FIRST_STEPS } from '@/domain/dashboard/layout'
import { MS_PER_HOUR, toInstant } from '@/domain/date'
import { addStarterPlan } from '@/services/gym/starter-plans'

const TODAY_DATE = '2027-01-13'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

describe('today', () => {
  it('marks a 14:00 lab as next at 12:30, after a full morning', async () => {
    for (const hour of range(5, 12))
      await seedEvent(context, { startDate: TODAY_DATE, startMinute: hour * 60 })
    await seedSlot(context, await seedSubject(context, { name: 'Lab' }), { startMinute: 14 * 60, endMinute: 16 * 60 })
    context.clock.advanceBy(2.5 * MS_PER_HOUR)

    await renderApp(context)

    const row = screen.getByText('Next').parent!.parent!
    expect(within(row).getByRole('button', { name: /^Lab, 14:00/ })).toBeOnTheScreen()
  })

  it('starts the scheduled routine', async () => {
    await seedRoutine(context, [{}], { weekdays: [3] })
    await renderApp(context)

    await pressButton('Start Push day')

    expect(screen.getByRole('checkbox', { name: 'Bench Press (Barbell) set 1' })).toBeOnTheScreen()
  })

  it('starts the first routine of a starter plan', async () => {
    await addStarterPlan(context, 'fullBody')
    await renderApp(context)

    await pressButton('Start Full body A')

    expect(screen.getByRole('checkbox', { name: 'Squat (Barbell) set 1' })).toBeOnTheScreen()
  })

  it('is not added to a Home of release 1.0.0 that was never edited', async () => {
    const { settingsStore } = await createAppContext(await createReleaseEnvironment('1.0.0'))

    expect(settingsStore.getState().dashboardCards).toEqual(['streaks', 'habits', 'exam', 'lastWorkout', 'screenTime', 'metrics'])
  })
})

describe('today in the evening', () => {
  beforeEach(() => context.clock.advanceBy(10 * MS_PER_HOUR))

  it('counts a task that is checked in place as done', async () => {
    await seedTask(context)
    await renderApp(context)

    await pressRole('checkbox', 'Call the landlord')

    expect(screen.getByText('1 task')).toBeOnTheScreen()
  })

  it('asks for the mood until one is saved', async () => {
    await renderApp(context)

    await pressRole('radio', 'Good')
    await pressButton('Save')

    expect(screen.getByText('Tomorrow')).toBeOnTheScreen()
    expect(screen.queryByText('How was your day?')).toBeNull()
  })

  it('previews tomorrow', async () => {
    await seedEvent(context, { startDate: '2027-01-14' })

    await renderApp(context)

    expect(within(screen.getByText('Tomorrow').parent!).getByText('Dentist')).toBeOnTheScreen()
  })
})

describe('quick add', () => {
  async function chooseKind(name: string) {
    await renderApp(context)
    await pressButton('Quick add')
    await pressButton(name)
  }

  it.each([['Task', 'Title'], ['Shopping item', 'Add an item']])('shows a new %s on Home', async (kindName, fieldLabel) => {
    context.settingsStore.setState({ dashboardCards: ['today', 'shopping'] })
    await chooseKind(kindName)

    await fillField(fieldLabel, 'Stamps')
    await pressButton('Save')

    expect(await screen.findByRole('checkbox', { name: 'Stamps' })).toBeOnTheScreen()
  })

  it('saves a task with the Return key', async () => {
    await chooseKind('Task')

    await fillField('Title', 'Stamps')
    await fireEvent(screen.getByLabelText('Title'), 'submitEditing')

    expect(await screen.findByRole('checkbox', { name: 'Stamps' })).toBeOnTheScreen()
  })

  it('stores a body weight', async () => {
    await chooseKind('Body weight')

    await fillField('Body weight (kg)', '71.5')
    await pressButton('Save')

    expect(await findLatestMeasurement(context.database, 'weight')).toMatchObject({ date: TODAY_DATE, value: 71.5 })
  })

  it.each([['Note', /note/i], ['Journal entry', /entry/i]])('opens the editor of a new %s', async (kindName, expectedTitle) => {
    await chooseKind(kindName)

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  })

  it('opens a new expense of the chosen trip', async () => {
    await seedTrip(context)
    await chooseKind('Trip expense')

    await pressButton('Lisbon')

    expect(await screen.findByRole('heading', { name: /expense/i })).toBeOnTheScreen()
  })
})

describe('the suggestion of the pause screen', () => {
  async function openPause() {
    await seedAppGroup(context)
    await renderApp(context, { name: 'Focus' })
    context.screenTime.openApp('Instagram')
    await changeAppState('active')
  }

  it('opens an exam that starts within three days', async () => {
    await seedExam(context, await seedSubject(context, { name: 'Algebra' }), { startsAt: toInstant('2027-01-16', 9 * 60) })
    await openPause()

    await pressButton(/^Algebra exam in 3 days/)

    expect(screen.getByRole('heading', { name: 'Exam' })).toBeOnTheScreen()
  })

  it('ends the pause without counting an open', async () => {
    await seedHabit(context, { targetCount: 20, unit: 'pages', step: 8 }, [TODAY_DATE])
    await openPause()

    await pressButton(/^Read: 12 pages left today/)
    await pressButton('Back')

    expect(screen.getByRole('button', { name: /0 of 3 opens today/ })).toBeOnTheScreen()
  })
})

describe('first steps', () => {
  beforeEach(async () => {
    context.settingsStore.setState({ firstSteps: [...FIRST_STEPS] })
    await renderApp(context)
  })

  it('replaces the habit step with the suggested habit', async () => {
    await pressButton('Add a suggested habit')
    await pressButton('Read 20 pages a day')

    expect(await screen.findByText(/0\/20 pages/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Add a suggested habit' })).toBeNull()
  })

  it('does not offer a skipped step after a relaunch', async () => {
    await pressButton('Skip: Restore a backup')

    await relaunchApp(context)

    expect(screen.getAllByRole('button', { name: /^Skip: / })).toHaveLength(4)
  })
})

describe('tabs', () => {
  it('gives a chosen area a tab, without a back button', async () => {
    await renderApp(context, { name: 'DashboardEditor', params: { listName: 'tabAreas' } })
    await pressButton('Tab 2, Gym')
    await pressRole('radio', 'Notes')
    await pressButton('Done')
    await waitForTabTransition()

    await pressTab('Notes')

    expect(screen.getByRole('heading', { name: 'Notes' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull()
  })

  it('opens an area without a tab from More', async () => {
    context.settingsStore.setState({ tabAreas: ['gym', 'focus', 'notes'] })
    await renderApp(context)
    await pressTab('More')

    await pressButton('Habits')

    expect(screen.getByRole('heading', { name: 'Habits' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen()
  })
})

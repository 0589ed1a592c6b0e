import type { TestContext } from '@test/support/test-context'
import { loadSampleData } from '@dev/sample-data'
import { seedAppGroup } from '@test/support/focus'
import { seedFinishedWorkout } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { fillField, pressButton, pressRole, runAndFlush, waitForTabTransition } from '@test/support/interactions'
import { createAppContext, relaunchApp, renderApp } from '@test/support/render-app'
import { screen } from '@testing-library/react-native'
import { CARD_TYPES } from '@/domain/dashboard/layout'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

function listCardTitles() {
  return screen.getAllByRole('heading').slice(1).map(heading => heading.children.join(''))
}

describe('cards', () => {
  it('checks a habit in place and shows its streak', async () => {
    await seedHabit(context, { name: 'Read' })
    await renderApp(context)

    await pressRole('checkbox', /Read/)

    expect(screen.getByLabelText('Wednesday 13 January: met')).toBeOnTheScreen()
  })

  it('ranks a streak of 6 months above one of 8 days', async () => {
    const logDates = ['2026-08-05', '2026-09-05', '2026-10-05', '2026-11-05', '2026-12-05', '2027-01-05']
    await seedHabit(context, { name: 'Budget', period: 'monthly', startDate: '2026-08-01' }, logDates)
    await seedAppGroup(context, { streak: 8 })

    await renderApp(context)

    expect(screen.getAllByText(/^(?:6 months|8 days)$/)[0]).toHaveTextContent('6 months')
  })

  it('describes the streak of an anti-habit as time without a relapse', async () => {
    await seedHabit(context, { name: 'Vaping', kind: 'anti' })

    await renderApp(context)

    expect(screen.getByText('Vaping: no relapse')).toBeOnTheScreen()
  })

  it('opens Focus from Streaks when an app group has the longest streak', async () => {
    await seedAppGroup(context, { streak: 8 })
    await renderApp(context)

    await pressButton('Streaks')
    await waitForTabTransition()

    expect(screen.getByRole('heading', { name: 'Focus' })).toBeOnTheScreen()
  })

  it('sets no line limit on a greeting of 40 characters', async () => {
    const greeting = 'Welcome back, Maximiliana, go get them!!'
    context.settingsStore.setState({ greeting })

    await renderApp(context)

    expect(screen.getByRole('heading', { name: greeting }).props.numberOfLines).toBeUndefined()
  })

  it('compares a metric with last week', async () => {
    await seedFinishedWorkout(context, { daysAgo: 1, sets: [{ weightKg: 100, reps: 5 }] })
    await seedFinishedWorkout(context, { daysAgo: 7, sets: [{ weightKg: 100, reps: 3 }] })

    await renderApp(context)

    expect(screen.getByLabelText('Volume lifted: 500 kg, +200 kg vs last week')).toBeOnTheScreen()
  })

  it('opens the area of a card', async () => {
    await renderApp(context)

    await pressButton('Next exam')

    expect(screen.getByRole('heading', { name: 'School' })).toBeOnTheScreen()
  })

  it('loads every card with sample data', async () => {
    await loadSampleData(context)
    context.settingsStore.setState({ dashboardCards: [...CARD_TYPES] })

    await renderApp(context)

    expect(listCardTitles().at(-1)).toBe('Shopping list')
    expect(screen.queryByLabelText('Loading')).toBeNull()
    expect(screen.queryByText('Couldn’t load this')).toBeNull()
  })

  it('hides the card, metric and shortcut of hidden Studies', async () => {
    const studiesPattern = /^(?:Next exam|Study time|Study)$/
    await renderApp(context)
    expect(screen.getAllByText(studiesPattern)).toHaveLength(3)

    await runAndFlush(() => context.settingsStore.setState({ isStudiesHidden: true }))

    expect(screen.queryAllByText(studiesPattern)).toEqual([])
  })
})

describe('edit mode, after a relaunch', () => {
  beforeEach(async () => {
    context.settingsStore.setState({ dashboardCards: ['streaks', 'habits'] })
    await renderApp(context)
    await pressButton('Edit Home')
  })

  it.each([
    ['Move Streaks down', ['Today’s habits', 'Streaks']],
    ['Hide Streaks', ['Today’s habits']],
    ['Add Mood', ['Streaks', 'Today’s habits', 'Mood']],
  ])('keeps "%s"', async (buttonName, expectedTitles) => {
    await pressButton(buttonName)

    await relaunchApp(context)

    expect(listCardTitles()).toEqual(expectedTitles)
  })

  it.each([['Shortcuts', 'Trips'], ['Metrics', 'Cardio time']])('keeps an addition to %s', async (listName, itemName) => {
    await pressButton('Add This week')
    await pressRole('radio', listName)
    await pressButton(`Add ${itemName}`)

    await relaunchApp(context)

    expect(screen.getByText(itemName)).toBeOnTheScreen()
  })

  it('keeps the greeting', async () => {
    await fillField('Greeting', 'Vamos, Ana')

    await relaunchApp(context)

    expect(screen.getByRole('heading', { name: 'Vamos, Ana' })).toBeOnTheScreen()
  })
})

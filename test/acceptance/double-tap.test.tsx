import type { TestContext } from '@test/support/test-context'
import { sqlProbe } from '@test/support/app-activity'
import { seedGoal } from '@test/support/goals'
import { seedActiveWorkout } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { fillField, flushUpdates, pressButton, pressRole } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { createSignedInApp } from '@test/support/render-signed-in'
import { seedAssignment, seedSubject } from '@test/support/school'
import { seedShoppingItems } from '@test/support/shopping'
import { createTapEvent } from '@test/support/tap-events'
import { setUpTestServer } from '@test/support/test-server'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { listOpenGoals } from '@/db/goals/goals'
import { DEFAULT_STUDY_PLAN } from '@/domain/study/study-session'
import { listUncheckedShoppingItems } from '@/services/shopping/shopping-list'
import { startStudySession } from '@/services/study/study-sessions'

const SECOND_TAP = { delayMs: 200 }

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

/** Returns while the tap's write is still pending. Jest has no layout, so each test names the control under the finger. */
async function tapControl(role: string, name: string | RegExp, options?: typeof SECOND_TAP) {
  sqlProbe.latencyMs = 5
  await fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!, createTapEvent(options))
}

async function doubleTapControl(role: string, name: string | RegExp) {
  await tapControl(role, name)
  await tapControl(role, name, SECOND_TAP)
  await flushUpdates()
}

describe.each([
  ['Home', undefined],
  ['the shopping list', { name: 'Shopping' } as const],
])('a shopping item on %s', (_screenName, target) => {
  beforeEach(async () => {
    context.settingsStore.setState({ dashboardCards: ['shopping'] })
    for (const name of ['Bread', 'Milk'])
      await seedShoppingItems(context, name)
    await renderApp(context, target)
  })

  it('stays checked after a double tap', async () => {
    await doubleTapControl('checkbox', 'Bread')

    expect(await listUncheckedShoppingItems(context.database)).toMatchObject([{ name: 'Milk' }])
  })

  it('ignores a second tap that was aimed at the previous item', async () => {
    await tapControl('checkbox', 'Bread')
    await flushUpdates()
    await tapControl('checkbox', 'Milk', SECOND_TAP)
    await flushUpdates()

    expect(await listUncheckedShoppingItems(context.database)).toMatchObject([{ name: 'Milk' }])
  })
})

describe('an item checked on Home', () => {
  beforeEach(async () => {
    context.settingsStore.setState({ dashboardCards: ['shopping'] })
    await seedShoppingItems(context, 'Bread')
    await renderApp(context)
    await tapControl('checkbox', 'Bread')
    await flushUpdates()
  })

  it('keeps its row after the write', () => {
    expect(screen.getByRole('checkbox', { name: 'Bread' })).toBeChecked()
  })

  it('leaves the card after the retention period', async () => {
    await waitFor(() => expect(screen.queryByRole('checkbox', { name: 'Bread' })).not.toBeOnTheScreen())
  })

  it('is unchecked by Undo', async () => {
    await pressButton('Undo')

    expect(await listUncheckedShoppingItems(context.database)).toMatchObject([{ name: 'Bread' }])
  })
})

describe('a goal’s quick add', () => {
  const ADD_BOOK = /^Add 1 books.*Read books/
  const ADD_SAVINGS = /^Add 50 €.*Save/

  beforeEach(async () => {
    await seedGoal(context, { progress: 11 })
    await seedGoal(context, { title: 'Save', target: 2500, progress: 900, unit: '€', quickAddAmount: 50 })
    await renderApp(context, { name: 'Goals' })
  })

  it('adds nothing to the next goal when the first tap completes a goal', async () => {
    await tapControl('button', ADD_BOOK)
    await flushUpdates()
    await tapControl('button', ADD_SAVINGS, SECOND_TAP)
    await flushUpdates()

    expect(await listOpenGoals(context.database)).toMatchObject([{ title: 'Save', progress: 900 }])
  })

  it('keeps its position, disabled, after it completes the goal', async () => {
    await tapControl('button', ADD_BOOK)
    await flushUpdates()

    expect(screen.getByRole('button', { name: ADD_BOOK })).toBeDisabled()
  })

  it('counts both taps on an open goal', async () => {
    await doubleTapControl('button', ADD_SAVINGS)

    expect(screen.getByText('1,000 of 2,500 €')).toBeOnTheScreen()
  })

  it('names the goal in its toast', async () => {
    await pressButton(ADD_SAVINGS)

    expect(screen.getByRole('alert')).toHaveTextContent('Save: now 950 of 2,500 €')
  })
})

describe('a double tap on Send', () => {
  const server = setUpTestServer()

  it('starts no recording', async () => {
    const { ana, threadId } = await server.createFriends()
    await renderApp(await createSignedInApp(server.getSettings(), ana), { name: 'Chat', params: { threadId } })
    await fillField('Message', 'Gym at six?')

    await tapControl('button', 'Send')
    await fireEvent(screen.getByRole('button', { name: 'Record a voice note' }), 'responderGrant', createTapEvent(SECOND_TAP))
    await screen.findByLabelText(/^Sent, /)

    expect(screen.getByLabelText('Message')).toBeOnTheScreen()
  })
})

describe('a double tap', () => {
  it('skips one onboarding step', async () => {
    context.settingsStore.setState({ isOnboardingComplete: false })
    await renderApp(context)
    await pressButton('Continue without an account')

    await doubleTapControl('button', 'Not now')

    expect(screen.getByRole('heading', { name: 'Limits that hold' })).toBeOnTheScreen()
  })

  it('skips one study phase', async () => {
    await startStudySession(context, DEFAULT_STUDY_PLAN)
    await renderApp(context, { name: 'StudyTimer' })

    await doubleTapControl('button', 'Skip phase')

    expect(screen.getByRole('heading', { name: 'Break' })).toBeOnTheScreen()
  })

  it('leaves a habit checked', async () => {
    await seedHabit(context)
    await renderApp(context)

    await doubleTapControl('checkbox', /Read/)

    expect(await context.database.listRows('SELECT date FROM habit_logs')).toEqual([{ date: '2027-01-13' }])
  })

  it('completes an assignment once', async () => {
    await seedAssignment(context, await seedSubject(context))
    await renderApp(context, { name: 'School' })
    await pressRole('radio', 'Assignments')

    await doubleTapControl('checkbox', 'Essay')

    expect(await context.database.listRows('SELECT title FROM assignments WHERE is_done')).toEqual([{ title: 'Essay' }])
  })

  it('selects no tab beneath the button of a closing screen', async () => {
    await renderApp(context, { name: 'HabitEditor' })
    await fillField('Name', 'Read')

    await tapControl('button', 'Save')
    await flushUpdates()
    await tapControl('button', /^Focus, tab/, SECOND_TAP)

    expect(screen.getByRole('button', { name: /^Home, tab/ })).toBeSelected()
  })
})

describe('a double tap in a workout', () => {
  const BENCH_SET = 'Bench Press (Barbell) set 1'

  beforeEach(async () => {
    await seedActiveWorkout(context, [{ setCount: 2 }])
    await renderApp(context)
  })

  it('leaves a set ticked', async () => {
    await doubleTapControl('checkbox', BENCH_SET)

    expect(screen.getByRole('checkbox', { name: BENCH_SET })).toBeChecked()
  })

  it('extends the rest twice', async () => {
    await pressRole('checkbox', BENCH_SET)

    await doubleTapControl('button', 'Add 15 seconds')

    expect(screen.getByText('2:00')).toBeOnTheScreen()
  })

  it('does not accept the confirmation that it opens', async () => {
    await pressRole('checkbox', BENCH_SET)

    await doubleTapControl('button', 'Discard workout')

    expect(screen.getByText('Discard this workout?')).toBeOnTheScreen()
  })
})

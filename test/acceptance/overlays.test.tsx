import type { TestContext } from '@test/support/test-context'
import { seedAppGroup } from '@test/support/focus'
import { fillField, flushUpdates, pressButton } from '@test/support/interactions'
import { changeAppState, createAppContext, renderApp } from '@test/support/render-app'
import { act, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { startCardio } from '@/services/cardio/active-cardio'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  await seedAppGroup(context)
  await startCardio(context, { sessionId: 'run', type: 'running' })
  await renderApp(context, { name: 'CardioSession', params: { sessionId: 'run' } })
})

async function openPauseScreen() {
  context.screenTime.openApp('Instagram')
  await changeAppState('active')
  await screen.findByRole('heading', { name: 'Open Instagram?' })
}

describe('the pause screen', () => {
  it('closes an open menu', async () => {
    await pressButton('Next segment')
    expect(screen.getByRole('button', { name: 'Walk' })).toBeOnTheScreen()

    await openPauseScreen()

    expect(screen.queryByRole('button', { name: 'Walk' })).toBeNull()
  })

  it('cancels an open confirmation', async () => {
    await pressButton('Discard workout')

    await openPauseScreen()
    await pressButton('Close')

    expect(screen.queryByText('Discard this workout?')).toBeNull()
    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen()
  })
})

describe('a notification tap', () => {
  it('asks before it removes the screen of a sheet with unsaved input', async () => {
    await pressButton('Run, Add distance')
    await fillField('Distance (km)', '5')

    await act(async () => context.notifications.tapNotification({ name: 'Tabs', params: { screen: 'Habits' } }))
    await pressButton('Keep editing')

    expect(screen.getByLabelText('Distance (km)')).toHaveDisplayValue('5')
  })
})

describe('the Android Back button', () => {
  it('cancels a confirmation', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener')
    await pressButton('Discard workout')
    const [, handleBackPress] = addListener.mock.lastCall!

    await act(async () => handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }))
    await flushUpdates()

    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen()
  })
})

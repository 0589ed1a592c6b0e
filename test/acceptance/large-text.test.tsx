import { seedActiveWorkout, seedFinishedWorkout } from '@test/support/gym'
import { pressButton } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }))

describe('at a font scale of 2', () => {
  it('shows a set’s previous result on a line of its own', async () => {
    const context = await createAppContext()
    await seedFinishedWorkout(context, { sets: [{ weightKg: 80, reps: 5 }] })
    await seedActiveWorkout(context, [{ setCount: 1 }])

    await renderApp(context)

    expect(screen.getByText('Previous: 80 kg × 5')).toBeOnTheScreen()
  })

  it('opens a screen from its tile', async () => {
    await renderApp(await createAppContext(), { name: 'Tabs', params: { screen: 'More' } })

    await pressButton('Albums')

    expect(screen.getByRole('heading', { name: 'Albums' })).toBeOnTheScreen()
  })
})

import { pressButton } from '@test/support/interactions'
import { createAppContext } from '@test/support/render-app'
import { render, screen } from '@testing-library/react-native'
import { App } from '@/app/app'

const FailingComponent = jest.fn()

describe('an error thrown during rendering', () => {
  beforeEach(async () => {
    // React logs an error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation()
    FailingComponent.mockImplementation(() => {
      throw new Error('Simulated render failure')
    })
    const { dependencies } = await createAppContext()
    await render(<App dependencies={dependencies}><FailingComponent /></App>)
    await screen.findByText('Something went wrong')
  })

  it('says that the data is intact', () => {
    expect(screen.getByText('Everything you saved is still on this phone.')).toBeOnTheScreen()
  })

  it('opens Home on a retry', async () => {
    FailingComponent.mockImplementation(() => null)

    await pressButton('Try again')

    expect(await screen.findByRole('heading', { name: 'Good morning' })).toBeOnTheScreen()
  })
})

import type { TestContext } from '@test/support/test-context'
import { pressButton } from '@test/support/interactions'
import { createAppContext } from '@test/support/render-app'
import { render, screen } from '@testing-library/react-native'
import { App } from '@/app/app'

const FailingComponent = jest.fn()

describe('an error thrown during rendering', () => {
  let context: TestContext
  beforeEach(async () => {
    // React logs an error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation()
    FailingComponent.mockImplementation(() => {
      throw new Error('Simulated render failure')
    })
    context = await createAppContext()
    await render(<App dependencies={context.dependencies}><FailingComponent /></App>)
    await screen.findByText('Something went wrong')
  })

  it('reports that the data is intact', () => {
    expect(screen.getByText('Everything you saved is still on this phone.')).toBeOnTheScreen()
  })

  it('is reported as a crash', () => {
    expect(context.reportedCrashes).toEqual([new Error('Simulated render failure')])
  })

  it('opens Home on a retry', async () => {
    FailingComponent.mockImplementation(() => null)

    await pressButton('Try again')

    expect(await screen.findByRole('heading', { name: 'Good morning' })).toBeOnTheScreen()
  })
})

import type { TestContext } from '@test/support/test-context'
import { seedFinishedWorkout } from '@test/support/gym'
import { pressButton, pressRole } from '@test/support/interactions'
import { changeAppState, createAppContext, relaunchApp, renderApp } from '@test/support/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import { findLastWorkout } from '@/db/gym/history'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  await seedFinishedWorkout(context, { sets: [{ weightKg: 100, reps: 1 }] })
  await renderApp(context, { name: 'Settings' })
})

describe('preferences', () => {
  it('shows weights in pounds after a relaunch', async () => {
    await pressRole('radio', 'lb')

    await relaunchApp(context)

    expect(screen.getByLabelText('Volume: 220 lb')).toBeOnTheScreen()
  })

  it('applies the dark theme', async () => {
    await pressRole('radio', 'Dark')

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FFFFFF' })
  })

  it('toggles a switch by its label', async () => {
    await fireEvent.press(screen.getByText('Keep the screen on during a workout'))

    expect(screen.getByRole('switch', { name: 'Keep the screen on during a workout' })).not.toBeChecked()
  })

  it('shows a permission that was revoked in the background', async () => {
    context.notifications.setPermissionStatus('denied')

    await changeAppState('active')

    expect(screen.getByRole('button', { name: 'Open Settings: Notifications' })).toBeOnTheScreen()
  })
})

describe('delete all data', () => {
  it('returns to onboarding without the data', async () => {
    await pressButton('Delete all data')
    await pressButton('Delete everything')

    expect(await screen.findByRole('button', { name: 'Continue without an account' })).toBeOnTheScreen()
    expect(await findLastWorkout(context.database)).toBeNull()
  })

  it('deletes nothing on Cancel', async () => {
    await pressButton('Delete all data')
    await pressButton('Cancel')

    expect(await findLastWorkout(context.database)).not.toBeNull()
  })
})

describe('legal links', () => {
  it('open the privacy policy from About', async () => {
    await renderApp(context, { name: 'About' })

    await pressRole('link', 'Privacy policy')

    expect(context.openedUrls).toEqual(['https://daykeel.example/privacy'])
  })
})

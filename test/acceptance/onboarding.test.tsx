import type { TestContext } from '@test/support/test-context'
import { pressButton, waitForTabTransition } from '@test/support/interactions'
import { createAppContext, relaunchApp, renderApp } from '@test/support/render-app'
import { screen } from '@testing-library/react-native'

async function renderFreshInstall() {
  const context = await createAppContext()
  context.settingsStore.setState({ isOnboardingComplete: false })
  context.notifications.setPermissionStatus('undetermined')
  await renderApp(context)
  return context
}

async function skipOnboarding() {
  await pressButton('Continue without an account')
  while (screen.queryByRole('button', { name: 'Not now' }))
    await pressButton('Not now')
  await waitForTabTransition()
}

function listPermissionStatuses({ healthStore, screenTime, notifications }: TestContext) {
  return Promise.all([healthStore, screenTime, notifications].map(permission => permission.getPermissionStatus()))
}

describe('onboarding', () => {
  it('ends on an empty dashboard without an account', async () => {
    await renderFreshInstall()

    await skipOnboarding()

    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen()
    expect(screen.getByText('Finish a workout and it shows up here.')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Friends|Chat/ })).toBeNull()
  })

  it('requests no permission for a skipped step', async () => {
    const context = await renderFreshInstall()

    await skipOnboarding()

    expect(await listPermissionStatuses(context)).toEqual(['undetermined', 'undetermined', 'undetermined'])
  })

  it('requests the health, screen-time and notification permissions in turn', async () => {
    const context = await renderFreshInstall()

    await pressButton('Continue without an account')
    await pressButton('Allow health access')
    await pressButton('Allow screen-time access')
    await pressButton('Allow notifications')
    await waitForTabTransition()

    expect(await listPermissionStatuses(context)).toEqual(['granted', 'granted', 'granted'])
  })

  it('returns to the previous step with Back', async () => {
    await renderFreshInstall()
    await pressButton('Continue without an account')
    await pressButton('Not now')

    await pressButton('Back')

    expect(screen.getByRole('heading', { name: 'Pulse and calories' })).toBeOnTheScreen()
  })

  it('ends on a Home that starts with Today and the first steps', async () => {
    await renderFreshInstall()

    await skipOnboarding()

    expect(screen.getAllByRole('heading').slice(1, 3).map(heading => heading.children.join(''))).toEqual(['Today', 'First steps'])
  })

  it('is not shown again after a relaunch', async () => {
    const context = await renderFreshInstall()
    await skipOnboarding()

    await relaunchApp(context)

    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen()
  })
})

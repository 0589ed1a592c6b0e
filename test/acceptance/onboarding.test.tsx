import type { TestContext } from '@test/support/test-context'
import { pressButton } from '@test/support/interactions'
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
}

function listPermissionStatuses({ healthStore, screenTime, notifications }: TestContext) {
  return Promise.all([healthStore, screenTime, notifications].map(permission => permission.getPermissionStatus()))
}

describe('onboarding', () => {
  it('ends on an empty dashboard without an account (acceptance check 1)', async () => {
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

    expect(await listPermissionStatuses(context)).toEqual(['granted', 'granted', 'granted'])
  })

  it('is not shown again after a relaunch', async () => {
    const context = await renderFreshInstall()
    await skipOnboarding()

    await relaunchApp(context)

    expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen()
  })
})

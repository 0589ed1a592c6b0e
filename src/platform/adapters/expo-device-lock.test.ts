import type { LocalAuthenticationResult } from 'expo-local-authentication'
import { authenticateAsync } from 'expo-local-authentication'
import { disableAppSwitcherProtectionAsync, enableAppSwitcherProtectionAsync } from 'expo-screen-capture'
import { createExpoDeviceLock } from './expo-device-lock'

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }))
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}))

describe('createExpoDeviceLock', () => {
  it.each<[LocalAuthenticationResult, string]>([
    [{ success: true }, 'accepted'],
    [{ success: false, error: 'user_cancel' }, 'refused'],
    [{ success: false, error: 'lockout' }, 'refused'],
    [{ success: false, error: 'not_enrolled' }, 'unavailable'],
    [{ success: false, error: 'passcode_not_set' }, 'unavailable'],
  ])('maps %j to %s', async (result, expectedOutcome) => {
    jest.mocked(authenticateAsync).mockResolvedValue(result)
    expect(await createExpoDeviceLock().authenticateUser('Unlock')).toBe(expectedOutcome)
  })

  it('blurs the iOS preview at full intensity', async () => {
    await createExpoDeviceLock().setPreviewHidden(true)
    expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1)
  })

  it('makes no native call while the preview stays visible', async () => {
    await createExpoDeviceLock().setPreviewHidden(false)
    expect(disableAppSwitcherProtectionAsync).not.toHaveBeenCalled()
  })
})

import type { AuthenticationOutcome, DeviceLock } from '@/platform/device-lock'

export function createFakeDeviceLock() {
  let authenticationOutcome: AuthenticationOutcome = 'accepted'
  let isPreviewHidden = false
  const deviceLock: DeviceLock = {
    authenticateUser: async () => authenticationOutcome,
    async setPreviewHidden(isHidden) {
      isPreviewHidden = isHidden
    },
  }
  return {
    ...deviceLock,
    isPreviewHidden: () => isPreviewHidden,
    /** Sets the result of every later prompt. */
    setAuthenticationOutcome(outcome: AuthenticationOutcome) {
      authenticationOutcome = outcome
    },
  }
}

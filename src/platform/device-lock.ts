/** `unavailable` means that the phone has no screen lock. */
export type AuthenticationOutcome = 'accepted' | 'refused' | 'unavailable'

export interface DeviceLock {
  /** Asks for the phone's biometrics or passcode. */
  authenticateUser: (promptMessage: string) => Promise<AuthenticationOutcome>
  /** Hides the app's content in the app switcher. On Android, this also blocks screenshots. */
  setPreviewHidden: (isHidden: boolean) => Promise<void>
}

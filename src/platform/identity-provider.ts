export interface Credential {
  idToken: string
  nonce?: string
  authorizationCode?: string
  /** Apple provides it only on the first sign-in. */
  displayName?: string
}

export interface IdentityProvider {
  /** Shows the provider's sign-in dialog. Resolves with null when the user cancels. */
  requestCredential: () => Promise<Credential | null>
}

export interface AppleSignInButtonProps {
  isDark: boolean
  onPress: () => void
}

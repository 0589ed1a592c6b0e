import type { AppleSignInButtonProps, IdentityProvider } from '@/platform/identity-provider'
import * as AppleAuthentication from 'expo-apple-authentication'
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto'
import { isAppleCancellation, toAppleCredential } from './credential-mapping'

const BUTTON_HEIGHT = 50

export function createAppleIdentityProvider(): IdentityProvider {
  return {
    async requestCredential() {
      const nonce = randomUUID()
      try {
        const credential = await AppleAuthentication.signInAsync({
          requestedScopes: [AppleAuthentication.AppleAuthenticationScope.FULL_NAME],
          // The ID token holds only the hash, so the token alone cannot be replayed.
          nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
        })
        return toAppleCredential(credential, nonce)
      }
      catch (error) {
        if (isAppleCancellation(error))
          return null
        throw error
      }
    },
  }
}

/** The system's button, which carries Apple's approved logo, text and translations. */
export function NativeAppleSignInButton({ isDark, onPress }: AppleSignInButtonProps) {
  const { AppleAuthenticationButton, AppleAuthenticationButtonStyle, AppleAuthenticationButtonType } = AppleAuthentication
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ width: '100%', height: BUTTON_HEIGHT }}
      onPress={onPress}
    />
  )
}

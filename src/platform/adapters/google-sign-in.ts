import type { IdentityProvider } from '@/platform/identity-provider'
import { GoogleSignin } from '@react-native-google-signin/google-signin'
import { toGoogleCredential } from './credential-mapping'

export function createGoogleIdentityProvider(clientIds: { webClientId: string, iosClientId?: string }): IdentityProvider {
  return {
    async requestCredential() {
      GoogleSignin.configure(clientIds)
      await GoogleSignin.hasPlayServices()
      const response = await GoogleSignin.signIn()
      // Only the ID token is needed. Ending Google's session makes the next sign-in offer every account.
      await GoogleSignin.signOut()
      return toGoogleCredential(response)
    },
  }
}

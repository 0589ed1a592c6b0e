import type { SignInResponse } from '@react-native-google-signin/google-signin'
import type { AppleAuthenticationCredential } from 'expo-apple-authentication'
import type { Credential } from '@/platform/identity-provider'

export function toAppleCredential(credential: AppleAuthenticationCredential, nonce: string): Credential {
  const { identityToken, authorizationCode, fullName } = credential
  if (identityToken === null)
    throw new Error('The Apple credential has no identityToken')
  return {
    idToken: identityToken,
    nonce,
    authorizationCode: authorizationCode ?? undefined,
    displayName: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ') || undefined,
  }
}

export function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED'
}

export function toGoogleCredential(response: SignInResponse): Credential | null {
  if (response.type === 'cancelled')
    return null
  if (response.data.idToken === null)
    throw new Error('The Google response has no idToken; webClientId must be a client ID of type "Web application"')
  return { idToken: response.data.idToken, displayName: response.data.user.name ?? undefined }
}

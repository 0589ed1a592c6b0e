import type { User } from '@react-native-google-signin/google-signin'
import type { AppleAuthenticationCredential } from 'expo-apple-authentication'
import { isAppleCancellation, toAppleCredential, toGoogleCredential } from './credential-mapping'

const EMPTY_NAME = { namePrefix: null, givenName: null, middleName: null, familyName: null, nameSuffix: null, nickname: null }

const APPLE_CREDENTIAL: AppleAuthenticationCredential = {
  user: 'subject',
  state: null,
  fullName: EMPTY_NAME,
  email: null,
  realUserStatus: 1,
  identityToken: 'id-token',
  authorizationCode: 'code',
}

const GOOGLE_USER: User = {
  user: { id: 'subject', name: 'Ana Silva', email: 'ana@example.com', photo: null, familyName: null, givenName: null },
  scopes: [],
  idToken: 'id-token',
  serverAuthCode: null,
}

describe('apple credentials', () => {
  it('carry the name of a first sign-in', () => {
    const fullName = { ...EMPTY_NAME, givenName: 'Ana', familyName: 'Silva' }

    expect(toAppleCredential({ ...APPLE_CREDENTIAL, fullName }, 'nonce'))
      .toEqual({ idToken: 'id-token', nonce: 'nonce', authorizationCode: 'code', displayName: 'Ana Silva' })
  })

  it('have no name on a later sign-in', () => {
    expect(toAppleCredential(APPLE_CREDENTIAL, 'nonce').displayName).toBeUndefined()
  })

  it.each([['ERR_REQUEST_CANCELED', true], ['ERR_REQUEST_FAILED', false]])('treat %s as a cancellation: %s', (code, expected) => {
    expect(isAppleCancellation(Object.assign(new Error('Sign-in ended'), { code }))).toBe(expected)
  })
})

describe('google credentials', () => {
  it('hold only the ID token and the name', () => {
    expect(toGoogleCredential({ type: 'success', data: GOOGLE_USER })).toEqual({ idToken: 'id-token', displayName: 'Ana Silva' })
  })

  it('are null after a cancellation', () => {
    expect(toGoogleCredential({ type: 'cancelled', data: null })).toBeNull()
  })
})

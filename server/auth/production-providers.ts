import type { IdentityConfig } from '../config'
import type { IdentityProviders } from './identity-provider'
import { createRemoteJWKSet, importPKCS8 } from 'jose'
import { APPLE_ORIGIN, createAppleTokenClient } from './apple-token-client'

export async function createIdentityProviders(config: IdentityConfig): Promise<IdentityProviders> {
  return {
    apple: {
      issuers: [APPLE_ORIGIN],
      audiences: [config.APPLE_BUNDLE_ID],
      getKey: createRemoteJWKSet(new URL('/auth/keys', APPLE_ORIGIN)),
      isNonceRequired: true,
      refreshTokenClient: createAppleTokenClient({
        bundleId: config.APPLE_BUNDLE_ID,
        teamId: config.APPLE_TEAM_ID,
        keyId: config.APPLE_KEY_ID,
        privateKey: await importPKCS8(config.APPLE_PRIVATE_KEY, 'ES256'),
        fetch,
      }),
    },
    google: {
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      audiences: config.GOOGLE_CLIENT_IDS,
      getKey: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
      // The app's Google library cannot set a nonce.
      isNonceRequired: false,
    },
  }
}

import type { ProviderName } from '@contracts/auth'
import type { JWTPayload, JWTVerifyGetKey } from 'jose'
import { hash } from 'node:crypto'
import { decodeJwt, errors, jwtVerify } from 'jose'
import { RequestError } from '../errors'

export interface RefreshTokenClient {
  /** Resolves with the refresh token. */
  exchangeCode: (authorizationCode: string) => Promise<string>
  revokeToken: (refreshToken: string) => Promise<void>
}

export interface IdentityProvider {
  issuers: string[]
  audiences: string[]
  getKey: JWTVerifyGetKey
  isNonceRequired: boolean
  /** For a provider that requires revocation when an account is deleted. */
  refreshTokenClient?: RefreshTokenClient
}

export type IdentityProviders = Record<ProviderName, IdentityProvider>

const CLOCK_TOLERANCE_SEC = 30

/** Separates a key set that cannot be fetched from a token that matches none of its keys. */
function createKeyResolver({ getKey }: IdentityProvider): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await getKey(header, token)
    }
    catch (error) {
      const isTokenError = error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys
      throw isTokenError ? error : new RequestError('unavailable', 'The identity provider\'s key set could not be fetched')
    }
  }
}

async function verifyClaims(provider: IdentityProvider, idToken: string): Promise<JWTPayload> {
  // Checked first, so that a token of another issuer causes no request to the provider.
  if (!provider.issuers.includes(decodeJwt(idToken).iss ?? ''))
    throw new errors.JWTInvalid('unexpected "iss" claim value')
  const { payload } = await jwtVerify(idToken, createKeyResolver(provider), {
    algorithms: ['RS256'],
    audience: provider.audiences,
    requiredClaims: ['sub', 'exp'],
    clockTolerance: CLOCK_TOLERANCE_SEC,
  })
  return payload
}

/** Returns the provider's stable identifier of the user. */
export async function verifyIdToken(provider: IdentityProvider, { idToken, nonce }: { idToken: string, nonce?: string }) {
  const payload = await verifyClaims(provider, idToken).catch((error) => {
    throw error instanceof errors.JOSEError ? new RequestError('unauthorized', `idToken is invalid: ${error.message}`) : error
  })
  if (provider.isNonceRequired && (nonce === undefined || payload.nonce !== hash('sha256', nonce)))
    throw new RequestError('unauthorized', 'nonce does not match the claim in idToken')
  return String(payload.sub)
}

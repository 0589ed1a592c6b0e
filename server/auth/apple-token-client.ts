import type { CryptoKey } from 'jose'
import type { RefreshTokenClient } from './identity-provider'
import { SignJWT } from 'jose'
import { z } from 'zod'

export const APPLE_ORIGIN = 'https://appleid.apple.com'
const REQUEST_TIMEOUT_MS = 4000

const tokenResponseSchema = z.object({ refresh_token: z.string() })

interface AppleClientOptions {
  bundleId: string
  teamId: string
  keyId: string
  privateKey: CryptoKey
  fetch: (url: string, init: RequestInit) => Promise<Response>
}

/** The token and revocation endpoints of the Sign in with Apple REST API. */
export function createAppleTokenClient({ bundleId, teamId, keyId, privateKey, fetch }: AppleClientOptions): RefreshTokenClient {
  async function postForm(path: string, fields: Record<string, string>) {
    const clientSecret = await new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ORIGIN })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey)
    const response = await fetch(APPLE_ORIGIN + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    })
    if (!response.ok)
      throw new Error(`POST ${path} returned status ${response.status}`)
    return response
  }

  return {
    async exchangeCode(authorizationCode) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code: authorizationCode })
      return tokenResponseSchema.parse(await response.json()).refresh_token
    },
    async revokeToken(refreshToken) {
      await postForm('/auth/revoke', { token_type_hint: 'refresh_token', token: refreshToken })
    },
  }
}

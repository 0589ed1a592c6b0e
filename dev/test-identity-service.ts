import type { IdentityProvider, IdentityProviders } from '../server/auth/identity-provider'
import { hash, randomUUID } from 'node:crypto'
import { json, Router } from 'express'
import { generateKeyPair, jwtVerify, SignJWT } from 'jose'
import { APPLE_ORIGIN, createAppleTokenClient } from '../server/auth/apple-token-client'
import { addRoute } from '../server/routing'
import { TEST_LOGIN_ENDPOINTS } from './test-logins'

const AUDIENCE = 'app.daykeel.dev'
const TEAM_ID = 'DEVTEAM'

function getIssuer(providerName: string): string {
  return `https://${providerName}.identity.invalid`
}

/** The real Apple client, on a `fetch` that responds in this process and records each revoked token. */
async function createRefreshTokenClient(revokedTokens: string[]) {
  const { privateKey, publicKey } = await generateKeyPair('ES256')

  async function handleRequest(url: string, { body }: RequestInit) {
    const fields = Object.fromEntries(body as URLSearchParams)
    await jwtVerify(fields.client_secret ?? '', publicKey, { issuer: TEAM_ID, subject: fields.client_id, audience: APPLE_ORIGIN })
    if (url.endsWith('/auth/token'))
      return Response.json({ refresh_token: `refresh-${fields.code}` })
    if (fields.token === 'refresh-unrevokable')
      return Response.json({ error: 'invalid_grant' }, { status: 400 })
    revokedTokens.push(fields.token ?? '')
    return new Response()
  }

  return createAppleTokenClient({ bundleId: AUDIENCE, teamId: TEAM_ID, keyId: 'dev', privateKey, fetch: handleRequest })
}

/** A fake of the Apple and Google identity services: `router` signs ID tokens with a local key that `identityProviders` trust. */
export async function createTestIdentityService() {
  const { privateKey, publicKey } = await generateKeyPair('RS256')
  const revokedTokens: string[] = []
  const router = Router().use('/dev', json())

  addRoute(router, TEST_LOGIN_ENDPOINTS.createCredential, async ({ provider, subject, claims }) => {
    const nonce = randomUUID()
    const expiresAtSec = Math.floor(Date.now() / 1000) + 600
    const defaultClaims = { iss: getIssuer(provider), aud: AUDIENCE, sub: subject, exp: expiresAtSec }
    const idToken = await new SignJWT({ ...defaultClaims, nonce: hash('sha256', nonce), ...claims })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey)
    return { idToken, nonce, authorizationCode: subject }
  })
  addRoute(router, TEST_LOGIN_ENDPOINTS.listRevokedTokens, async () => revokedTokens)

  function createProvider(providerName: string): IdentityProvider {
    return { issuers: [getIssuer(providerName)], audiences: [AUDIENCE], getKey: () => publicKey, isNonceRequired: false }
  }
  const refreshTokenClient = await createRefreshTokenClient(revokedTokens)
  const identityProviders: IdentityProviders = {
    apple: { ...createProvider('apple'), isNonceRequired: true, refreshTokenClient },
    google: createProvider('google'),
  }
  return { router, identityProviders }
}

import { PROVIDER_NAMES } from '@contracts/auth'
import { defineEndpoint } from '@contracts/endpoint'
import { z } from 'zod'

/** The logins that the developer menu offers. */
export const TEST_LOGIN_NAMES = ['Ana', 'Ben', 'Chloe'] as const

/** Served only by dev/server.ts. */
export const TEST_LOGIN_ENDPOINTS = {
  createCredential: defineEndpoint(
    'post',
    '/dev/credentials',
    { provider: z.enum(PROVIDER_NAMES), subject: z.string(), claims: z.record(z.string(), z.unknown()).optional() },
    z.object({ idToken: z.string(), nonce: z.string(), authorizationCode: z.string() }),
  ),
  listRevokedTokens: defineEndpoint('get', '/dev/revoked-tokens', {}, z.array(z.string())),
}

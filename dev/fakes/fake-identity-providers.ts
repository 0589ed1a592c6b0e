import type { ProviderName } from '@contracts/auth'
import type { Network } from '@/api/api-client'
import type { IdentityProvider } from '@/platform/identity-provider'
import { TEST_LOGIN_ENDPOINTS, TEST_LOGIN_NAMES } from '@dev/test-logins'
import { createApiClient } from '@/api/api-client'

export const SIGN_IN_OUTCOMES = ['accepted', 'cancelled', 'refused'] as const

interface TestLogin {
  subject: string
  displayName: string
  outcome: typeof SIGN_IN_OUTCOMES[number]
}

/** Both providers fetch their ID tokens from dev/server.ts. Assign to `testLogin` to change the next sign-in. */
export function createFakeIdentityProviders(network: Network) {
  const testLogin: TestLogin = { subject: TEST_LOGIN_NAMES[0], displayName: TEST_LOGIN_NAMES[0], outcome: 'accepted' }

  function createProvider(provider: ProviderName): IdentityProvider {
    return {
      async requestCredential() {
        const { subject, displayName, outcome } = testLogin
        if (outcome === 'cancelled')
          return null
        const input = { provider, subject, claims: outcome === 'refused' ? { exp: 0 } : {} }
        return { ...await createApiClient(network).callEndpoint(TEST_LOGIN_ENDPOINTS.createCredential, input), displayName }
      },
    }
  }

  // As in a release, a build without a server offers no sign-in.
  const identityProviders = network.server.url ? { apple: createProvider('apple'), google: createProvider('google') } : {}
  return { testLogin, identityProviders }
}

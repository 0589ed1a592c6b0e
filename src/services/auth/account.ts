import type { Profile, ProviderName } from '@contracts/auth'
import type { ServiceContext } from '@/services/dependencies'
import { ACCOUNT_ENDPOINTS, CREATE_SESSION_ENDPOINT } from '@contracts/auth'
import { MAX_NAME_LENGTH } from '@contracts/fields'
import { createApiClient } from '@/api/api-client'
import { upsertProfile } from '@/db/auth/account'
import { runSync } from '@/services/sync/run-sync'
import { attemptPendingRequests, queuePendingRequest, sendPendingRequests } from './pending-requests'
import { startSession } from './session'

/** Resolves with false when the user cancels. */
export async function signIn(context: ServiceContext, provider: ProviderName): Promise<boolean> {
  const credential = await context.identityProviders[provider]?.requestCredential()
  if (!credential)
    return false
  // A pending deletion would otherwise remove the account after this sign-in.
  await sendPendingRequests(context)
  const input = { ...credential, provider, displayName: credential.displayName?.trim().slice(0, MAX_NAME_LENGTH) || undefined }
  await startSession(context, await createApiClient(context).callEndpoint(CREATE_SESSION_ENDPOINT, input))
  return true
}

/** Works offline: the server revokes the token when it is next reached. */
export async function signOut(context: ServiceContext) {
  await queuePendingRequest(context, 'signOut')
  await attemptPendingRequests(context)
}

async function storeProfile({ database, sessionStore }: ServiceContext, profile: Profile) {
  sessionStore.setState(({ session }) => ({ session: session && { ...session, profile } }))
  await upsertProfile(database, profile)
}

export function syncProfile(context: ServiceContext) {
  return runSync(context, 'profile', async api => storeProfile(context, await api.callEndpoint(ACCOUNT_ENDPOINTS.getProfile, {})))
}

export function changeDisplayName(context: ServiceContext, displayName: string) {
  return runSync(context, 'profile', async (api) => {
    await storeProfile(context, await api.callEndpoint(ACCOUNT_ENDPOINTS.updateProfile, { displayName }))
  })
}

import type { Profile } from '@contracts/auth'
import type { ServiceContext } from '@/services/dependencies'
import { ACCOUNT_ENDPOINTS } from '@contracts/auth'
import { upsertProfile } from '@/db/auth/account'
import { runSync } from '@/services/sync/run-sync'
import { attemptPendingRequests, queuePendingRequest } from './pending-requests'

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

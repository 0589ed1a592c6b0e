import type { ServiceContext } from '@/services/dependencies'
import { attemptPendingRequests, PENDING_REQUESTS, queuePendingRequest } from './pending-requests'
import { deleteAccountCache } from './session'

/** Written by @bugsnag/expo. */
const CRASH_REPORTER_ID_KEY = 'bugsnag-anonymous-id'

/**
 * The account's part of Delete all data: its rows, media and secure-store items, and `DELETE /me` when signed in.
 * When the server cannot be reached, only the token remains, and `watchPendingRequests` completes the deletion.
 */
export async function deleteAccountData(context: ServiceContext): Promise<{ isDeletionPending: boolean }> {
  const { secureStore } = context
  await queuePendingRequest(context, 'deletion')
  await deleteAccountCache(context)
  await attemptPendingRequests(context)
  await secureStore.removeItem(PENDING_REQUESTS.signOut.tokenKey)
  await secureStore.removeItem(CRASH_REPORTER_ID_KEY)
  return { isDeletionPending: await secureStore.getItem(PENDING_REQUESTS.deletion.tokenKey) !== null }
}

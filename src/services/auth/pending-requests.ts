import type { ServiceContext } from '@/services/dependencies'
import { ACCOUNT_ENDPOINTS } from '@contracts/auth'
import { createApiClient } from '@/api/api-client'
import { ApiError, isApiError } from '@/api/api-error'
import { endSession } from './session'

/** Requests that must reach the server after the session has ended on the phone. Each keeps only its token. */
export const PENDING_REQUESTS = {
  deletion: { tokenKey: 'pending-deletion-token', endpoint: ACCOUNT_ENDPOINTS.deleteAccount },
  signOut: { tokenKey: 'pending-sign-out-token', endpoint: ACCOUNT_ENDPOINTS.deleteSession },
}

/** Ends the current session, if any, and keeps its token for the request. */
export async function queuePendingRequest(context: ServiceContext, requestName: keyof typeof PENDING_REQUESTS) {
  const { session } = context.sessionStore.getState()
  if (session)
    await context.secureStore.setItem(PENDING_REQUESTS[requestName].tokenKey, session.token)
  await endSession(context, { isExpired: false })
}

/** Rejects with an `ApiError` when a request remains pending. */
export function sendPendingRequests(context: ServiceContext): Promise<void> {
  return context.syncMutexes.profile.runExclusive(async () => {
    for (const { tokenKey, endpoint } of Object.values(PENDING_REQUESTS)) {
      const token = await context.secureStore.getItem(tokenKey)
      if (token === null)
        continue
      await createApiClient(context, { token }).callEndpoint(endpoint, {}).catch((error) => {
        // The token is already invalid after an attempt whose response was lost.
        if (!isApiError(error, 'unauthorized'))
          throw error
      })
      await context.secureStore.removeItem(tokenKey)
    }
  })
}

/** `sendPendingRequests` for a caller that goes on when the server cannot be reached. */
export async function attemptPendingRequests(context: ServiceContext) {
  await sendPendingRequests(context).catch((error) => {
    if (!(error instanceof ApiError))
      throw error
  })
}

/** Retries now and on every reconnection for the life of the process, onboarding included. */
export function watchPendingRequests(context: ServiceContext) {
  const retryRequests = () => attemptPendingRequests(context).catch(console.warn)
  void retryRequests()
  context.connectivity.subscribe(isConnected => isConnected && retryRequests())
}

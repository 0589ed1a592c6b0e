import type { ServiceContext } from '@/services/dependencies'
import { ACCOUNT_ENDPOINTS } from '@contracts/auth'
import { createApiClient } from '@/api/api-client'
import { ignoreRequestFailure, isApiError } from '@/api/api-error'
import { endSession } from './session'
import { clearUndeletedAccount } from './undeleted-account'

/** Requests that must reach the server after the session has ended on the phone. Each keeps only its token. */
export const PENDING_REQUESTS = {
  deletion: { tokenKey: 'pending-deletion-token', endpoint: ACCOUNT_ENDPOINTS.deleteAccount },
  signOut: { tokenKey: 'pending-sign-out-token', endpoint: ACCOUNT_ENDPOINTS.deleteSession },
}

type PendingRequest = typeof PENDING_REQUESTS[keyof typeof PENDING_REQUESTS]

/** Ends the current session, if any, and keeps its token for the request. */
export async function queuePendingRequest(context: ServiceContext, requestName: keyof typeof PENDING_REQUESTS) {
  const { session } = context.sessionStore.getState()
  if (session)
    await context.secureStore.setItem(PENDING_REQUESTS[requestName].tokenKey, session.token)
  await endSession(context, { isExpired: false })
}

/** Resolves with false when the token had expired or was revoked, so that the request had no effect. */
async function sendRequest(context: ServiceContext, token: string, { endpoint }: PendingRequest): Promise<boolean> {
  try {
    await createApiClient(context, { token }).callEndpoint(endpoint, {})
    return true
  }
  catch (error) {
    if (!isApiError(error, 'unauthorized'))
      throw error
    return error.details.isAccountDeleted === true
  }
}

/** Rejects with an `ApiError` when a request remains pending. */
export function sendPendingRequests(context: ServiceContext): Promise<void> {
  return context.syncMutexes.profile.runExclusive(async () => {
    for (const request of Object.values(PENDING_REQUESTS)) {
      const token = await context.secureStore.getItem(request.tokenKey)
      if (token === null)
        continue
      if (await sendRequest(context, token, request) && request === PENDING_REQUESTS.deletion)
        await clearUndeletedAccount(context)
      await context.secureStore.removeItem(request.tokenKey)
      context.dataChanges.emit('accountDeletion')
    }
  })
}

/** `sendPendingRequests` for a caller that continues when the server cannot be reached. */
export function attemptPendingRequests(context: ServiceContext) {
  return sendPendingRequests(context).catch(ignoreRequestFailure)
}

/** Retries now and on every reconnection for the life of the process, onboarding included. */
export function watchPendingRequests(context: ServiceContext) {
  const retryRequests = () => attemptPendingRequests(context).catch(console.warn)
  void retryRequests()
  context.connectivity.subscribe(isConnected => isConnected && retryRequests())
}

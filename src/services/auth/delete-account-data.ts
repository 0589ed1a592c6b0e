import type { ProviderName } from '@contracts/auth'
import type { ServiceContext } from '@/services/dependencies'
import { ACCOUNT_ENDPOINTS } from '@contracts/auth'
import { createApiClient } from '@/api/api-client'
import { findProfile } from '@/db/auth/account'
import { isSamePerson } from '@/domain/auth/account-identity'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { attemptPendingRequests, PENDING_REQUESTS, queuePendingRequest } from './pending-requests'
import { deleteAccountCache } from './session'
import { requestSession, revokeUnusedSession } from './sign-in'
import { clearUndeletedAccount, loadUndeletedAccount, storeUndeletedAccount } from './undeleted-account'

/** `pending` waits for a connection. `signInRequired` means that the account remains, because no session was valid. */
export type AccountDeletionStatus = 'complete' | 'pending' | 'signInRequired'

/** Written by @bugsnag/expo. */
const CRASH_REPORTER_ID_KEY = 'bugsnag-anonymous-id'

export async function getAccountDeletionStatus(context: ServiceContext): Promise<AccountDeletionStatus> {
  if (await context.secureStore.getItem(PENDING_REQUESTS.deletion.tokenKey) !== null)
    return 'pending'
  return await loadUndeletedAccount(context) ? 'signInRequired' : 'complete'
}

/**
 * The account's part of Delete all data: its rows, media and secure-store items, and `DELETE /me` when signed in.
 * When the server cannot be reached, `watchPendingRequests` completes the deletion.
 */
export async function deleteAccountData(context: ServiceContext): Promise<AccountDeletionStatus> {
  const { database, secureStore } = context
  const profile = await findProfile(database)
  await queuePendingRequest(context, 'deletion')
  if (profile)
    await storeUndeletedAccount(context, profile)
  await deleteAccountCache(context)
  await attemptPendingRequests(context)
  await secureStore.removeItem(PENDING_REQUESTS.signOut.tokenKey)
  await secureStore.removeItem(CRASH_REPORTER_ID_KEY)
  return getAccountDeletionStatus(context)
}

/** Completes a deletion whose status is `signInRequired`. Resolves with false when the user cancels. */
export async function signInAndDeleteAccount(context: ServiceContext, provider: ProviderName): Promise<boolean> {
  const account = await loadUndeletedAccount(context)
  const session = account && await requestSession(context, provider)
  if (!session)
    return false
  if (!isSamePerson(account, session.profile)) {
    await revokeUnusedSession(context, session.token)
    throw new UserFacingError('The session belongs to another account', i18n.t('deletion.otherAccount', { ns: 'auth' }))
  }
  await createApiClient(context, session).callEndpoint(ACCOUNT_ENDPOINTS.deleteAccount, {})
  await clearUndeletedAccount(context)
  return true
}

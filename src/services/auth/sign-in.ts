import type { Profile, ProviderName } from '@contracts/auth'
import type { ServiceContext } from '@/services/dependencies'
import { ACCOUNT_ENDPOINTS, CREATE_SESSION_ENDPOINT } from '@contracts/auth'
import { MAX_NAME_LENGTH } from '@contracts/fields'
import { createApiClient } from '@/api/api-client'
import { ignoreRequestFailure } from '@/api/api-error'
import { findProfile } from '@/db/auth/account'
import { countUnsentMessages } from '@/db/chat/outbox'
import { isSamePerson } from '@/domain/auth/account-identity'
import { sendPendingRequests } from './pending-requests'
import { startSession } from './session'

export interface UnsentMessages {
  senderName: string
  count: number
}

interface SignInParams {
  provider: ProviderName
  /** Asked before the unsent messages of another account are deleted. */
  confirmDeletion: (messages: UnsentMessages) => Promise<boolean>
}

/** Creates a session on the server without starting it on the phone. Resolves with null when the user cancels. */
export async function requestSession(context: ServiceContext, provider: ProviderName) {
  const credential = await context.identityProviders[provider]?.requestCredential()
  if (!credential)
    return null
  // A pending deletion would otherwise remove the account after this sign-in.
  await sendPendingRequests(context)
  const input = { ...credential, provider, displayName: credential.displayName?.trim().slice(0, MAX_NAME_LENGTH) || undefined }
  return createApiClient(context).callEndpoint(CREATE_SESSION_ENDPOINT, input)
}

/** The token is stored nowhere, so a failed request leaves nothing usable behind. */
export function revokeUnusedSession(context: ServiceContext, token: string) {
  return createApiClient(context, { token }).callEndpoint(ACCOUNT_ENDPOINTS.deleteSession, {}).catch(ignoreRequestFailure)
}

async function findMessagesOfOtherAccount({ database }: ServiceContext, profile: Profile): Promise<UnsentMessages | null> {
  const previousProfile = await findProfile(database)
  if (!previousProfile || isSamePerson(previousProfile, profile))
    return null
  const count = await countUnsentMessages(database)
  return count > 0 ? { senderName: previousProfile.displayName, count } : null
}

/** Resolves with false when the user cancels. */
export async function signIn(context: ServiceContext, { provider, confirmDeletion }: SignInParams): Promise<boolean> {
  const session = await requestSession(context, provider)
  if (!session)
    return false
  const unsentMessages = await findMessagesOfOtherAccount(context, session.profile)
  if (unsentMessages && !await confirmDeletion(unsentMessages)) {
    await revokeUnusedSession(context, session.token)
    return false
  }
  await startSession(context, session)
  return true
}

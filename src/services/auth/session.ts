import type { Profile } from '@contracts/auth'
import type { ApiClient } from '@/api/api-client'
import type { Database } from '@/db/database'
import type { SecureStore } from '@/platform/secure-store'
import type { ServiceContext } from '@/services/dependencies'
import type { Session } from '@/stores/session-store'
import { createApiClient } from '@/api/api-client'
import { ApiError } from '@/api/api-error'
import { deleteAccountRows, findProfile, upsertProfile } from '@/db/auth/account'
import { deleteAllTripLinks } from '@/db/trips/trip-links'
import { isSamePerson } from '@/domain/auth/account-identity'
import { commitWrite } from '@/services/commit-write'

const SESSION_TOKEN_KEY = 'session-token'

/** Holds the account's voice notes and feed photos. */
export const ACCOUNT_MEDIA_DIRECTORY = 'social'

/** A secure store that cannot be read leaves the user signed out, because personal data must still open. */
export async function loadSession(database: Database, secureStore: SecureStore): Promise<Session | null> {
  const profile = await findProfile(database)
  try {
    if (!profile) {
      // A keychain item survives a reinstall, which the database does not.
      await secureStore.removeItem(SESSION_TOKEN_KEY)
      return null
    }
    const token = await secureStore.getItem(SESSION_TOKEN_KEY)
    return token === null ? null : { token, profile, abortController: new AbortController() }
  }
  catch (error) {
    console.warn(error)
    return null
  }
}

export async function deleteAccountCache(context: ServiceContext) {
  await commitWrite(context, ['friends', 'chat', 'feed', 'trips'], deleteAccountRows)
  await context.fileStore.deleteDirectory(ACCOUNT_MEDIA_DIRECTORY)
}

/** The previous account's data, with its unsent messages, is kept only when the same person returns. */
export async function startSession(context: ServiceContext, { token, profile }: { token: string, profile: Profile }) {
  const previousProfile = await findProfile(context.database)
  if (!previousProfile || !isSamePerson(previousProfile, profile))
    await deleteAccountCache(context)
  else if (previousProfile.userId !== profile.userId)
    await commitWrite(context, ['trips'], deleteAllTripLinks)
  await upsertProfile(context.database, profile)
  await context.secureStore.setItem(SESSION_TOKEN_KEY, token)
  context.sessionStore.setState({ session: { token, profile, abortController: new AbortController() }, isExpired: false })
}

export async function endSession({ sessionStore, secureStore }: ServiceContext, { isExpired }: { isExpired: boolean }) {
  sessionStore.getState().session?.abortController.abort()
  sessionStore.setState({ session: null, isExpired })
  await secureStore.removeItem(SESSION_TOKEN_KEY)
}

export function getSession({ sessionStore }: ServiceContext): Session {
  const { session } = sessionStore.getState()
  if (!session)
    throw new ApiError({ code: 'unauthorized', message: 'No session is active' })
  return session
}

/** A client for the current session, which ends when the server rejects its token. */
export function createSessionApi(context: ServiceContext): ApiClient {
  const { token, abortController: { signal } } = getSession(context)
  return createApiClient(context, { token, signal, onUnauthorized: () => endSession(context, { isExpired: true }) })
}

import type { ServerContext } from '../context'
import type { IdentityProvider } from './identity-provider'
import { ACCOUNT_ENDPOINTS, CREATE_SESSION_ENDPOINT } from '@contracts/auth'
import { Router } from 'express'
import { listRelatedUserIds } from '../friends/queries'
import { addRoute, createRateLimiter } from '../routing'
import { getSessionRoom, notifyUsers } from '../sockets/rooms'
import { deleteAccount } from './delete-account'
import { verifyIdToken } from './identity-provider'
import { deleteSession, insertSession } from './sessions'
import { getProfile, updateDisplayName, upsertUser } from './users'

/** The only JSON route that needs no session. */
export function createSignInRouter({ config, pool, logger, identityProviders }: ServerContext): Router {
  const router = Router()

  /** The ID token has already proved the identity, so a failed exchange does not fail the sign-in. */
  async function requestRefreshToken({ refreshTokenClient }: IdentityProvider, authorizationCode?: string) {
    if (!refreshTokenClient || authorizationCode === undefined)
      return null
    return refreshTokenClient.exchangeCode(authorizationCode).catch((error) => {
      logger.error({ err: error }, 'exchangeCode failed')
      return null
    })
  }

  addRoute(router, CREATE_SESSION_ENDPOINT, async ({ provider, displayName, authorizationCode, ...credential }) => {
    const subject = await verifyIdToken(identityProviders[provider], credential)
    const refreshToken = await requestRefreshToken(identityProviders[provider], authorizationCode)
    const profile = await upsertUser(pool, { provider, subject, displayName, refreshToken })
    return { token: await insertSession(pool, profile.userId), profile }
  }, [createRateLimiter({ limit: config.SIGN_INS_PER_MINUTE, windowMin: 1, key: 'address' })])

  return router
}

export function createAccountRouter(context: ServerContext): Router {
  const { pool, io } = context
  const router = Router()

  addRoute(router, ACCOUNT_ENDPOINTS.deleteSession, async (_input, { tokenHash }) => {
    await deleteSession(pool, tokenHash)
    io.in(getSessionRoom(tokenHash)).disconnectSockets(true)
  })
  addRoute(router, ACCOUNT_ENDPOINTS.getProfile, (_input, { userId }) => getProfile(pool, userId))
  addRoute(router, ACCOUNT_ENDPOINTS.updateProfile, async ({ displayName }, { userId }) => {
    const profile = await updateDisplayName(pool, userId, displayName)
    notifyUsers(io, [userId], ['profile'])
    notifyUsers(io, await listRelatedUserIds(pool, userId), ['friends', 'chat', 'feed'])
    return profile
  })
  addRoute(router, ACCOUNT_ENDPOINTS.deleteAccount, (_input, { userId }) => deleteAccount(context, userId))

  return router
}

import type { Report, User } from '@contracts/friends'
import type { ServiceContext } from '@/services/dependencies'
import { FRIEND_CODE_LENGTH, FRIEND_ENDPOINTS } from '@contracts/friends'
import { ignoreRequestFailure, isApiError } from '@/api/api-error'
import { listFriends, updateFriends } from '@/db/friends/friends'
import { parseTypedCode } from '@/domain/friends/friend-code'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { createSessionApi, getSession } from '@/services/auth/session'
import { runSync } from '@/services/sync/run-sync'

export type RelationshipAction = 'sendRequest' | 'acceptRequest' | 'deleteRequest' | 'removeFriend' | 'blockUser' | 'unblockUser'

export function syncFriends(context: ServiceContext) {
  return runSync(context, 'friends', async (api) => {
    const friends = await api.callEndpoint(FRIEND_ENDPOINTS.listFriends, {})
    await context.database.runTransaction(transaction => updateFriends(transaction, friends))
  })
}

/** Resolves with the other user's status afterwards: `accepted` also for a request that has crossed theirs. */
export async function changeRelationship(context: ServiceContext, params: { action: RelationshipAction, userId: string }) {
  await createSessionApi(context).callEndpoint(FRIEND_ENDPOINTS[params.action], { userId: params.userId })
  await syncFriends(context).catch(ignoreRequestFailure)
  return (await listFriends(context.database)).find(friend => friend.userId === params.userId)?.status
}

export function reportUser(context: ServiceContext, report: Report) {
  return createSessionApi(context).callEndpoint(FRIEND_ENDPOINTS.reportUser, report)
}

/** Resolves with a user to whom a request can be sent. Each other outcome rejects with a message of its own. */
export async function lookUpFriendCode(context: ServiceContext, typedCode: string): Promise<User> {
  const t = i18n.getFixedT(null, 'friends')
  const code = parseTypedCode(typedCode)
  if (code.length !== FRIEND_CODE_LENGTH)
    throw new UserFacingError(`code.length must be ${FRIEND_CODE_LENGTH}, got ${code.length}`, t('lookup.invalid'))
  if (code === getSession(context).profile.friendCode)
    throw new UserFacingError('code belongs to the signed-in user', t('lookup.own'))

  const user = await createSessionApi(context).callEndpoint(FRIEND_ENDPOINTS.findByCode, { code }).catch((error) => {
    throw isApiError(error, 'not_found') ? new UserFacingError(error.message, t('lookup.unknown')) : error
  })
  const status = (await listFriends(context.database)).find(friend => friend.userId === user.userId)?.status
  if (status !== undefined && status !== 'incoming')
    throw new UserFacingError(`The user already has status ${status}`, t(`lookup.${status}`, { name: user.displayName }))
  return user
}

import type { SqlExecutor } from '../database'
import type { UserPair } from './queries'
import { lockUsers } from '../auth/users'
import { createQuotaError, RequestError } from '../errors'
import { FRIEND_REQUEST_QUOTA } from '../quotas'
import { separateTripMembers } from '../trips/membership'
import { countRecentRequests, deleteFriendship, deleteRequests, getRelationship, insertBlock, insertFriendship, insertRequest } from './queries'

function createUnknownUserError([, otherUserId]: UserPair) {
  return new RequestError('not_found', `No user has userId ${otherUserId}`)
}

/** Serialises the changes between two users. The other functions here run after it, in the same transaction. */
export async function lockRelationship(transaction: SqlExecutor, pair: UserPair) {
  if (pair[0] === pair[1])
    throw new RequestError('invalid_request', 'userId must not be the ID of the caller')
  if ((await lockUsers(transaction, pair)).length < pair.length)
    throw createUnknownUserError(pair)
}

async function startFriendship(transaction: SqlExecutor, pair: UserPair) {
  await deleteRequests(transaction, pair)
  await insertFriendship(transaction, pair)
}

async function createRequest(transaction: SqlExecutor, pair: UserPair) {
  const { maxCount, windowDays } = FRIEND_REQUEST_QUOTA
  if (await countRecentRequests(transaction, pair) >= maxCount)
    throw createQuotaError('friendRequests', `At most ${maxCount} requests to one user are allowed in ${windowDays} days`)
  await insertRequest(transaction, pair)
}

/** A request that crosses one from the other user starts the friendship. */
export async function sendRequest(transaction: SqlExecutor, pair: UserPair) {
  const relationship = await getRelationship(transaction, pair)
  if (relationship === 'blocked')
    throw createUnknownUserError(pair)
  if (relationship === 'incoming')
    await startFriendship(transaction, pair)
  if (relationship === 'none')
    await createRequest(transaction, pair)
}

export async function acceptRequest(transaction: SqlExecutor, pair: UserPair) {
  const relationship = await getRelationship(transaction, pair)
  if (relationship === 'incoming')
    await startFriendship(transaction, pair)
  else if (relationship !== 'friends')
    throw new RequestError('not_found', `No request from userId ${pair[1]} is pending`)
}

export async function removeFriend(transaction: SqlExecutor, pair: UserPair) {
  await deleteFriendship(transaction, pair)
  await separateTripMembers(transaction, pair)
}

export async function blockUser(transaction: SqlExecutor, pair: UserPair) {
  await deleteRequests(transaction, pair)
  await removeFriend(transaction, pair)
  await insertBlock(transaction, pair)
}

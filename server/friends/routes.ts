import type { ResourceName } from '@contracts/socket-events'
import type { ServerContext } from '../context'
import type { SqlExecutor } from '../database'
import type { UserPair } from './queries'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { Router } from 'express'
import { runTransaction } from '../database'
import { RequestError } from '../errors'
import { addRoute, createRateLimiter } from '../routing'
import { notifyUsers } from '../sockets/rooms'
import { listCommonTripUserIds } from '../trips/link-queries'
import { getUserByCode, getUserByNearbyToken, insertNearbyToken } from './lookup'
import { deleteBlock, deleteRequests, insertReport, listFriends } from './queries'
import { acceptRequest, blockUser, lockRelationship, removeFriend, sendRequest } from './relationships'

export function createFriendsRouter({ pool, io }: ServerContext): Router {
  const router = Router()
  const lookupLimiter = createRateLimiter({ limit: 30, windowMin: 10, key: 'user' })
  const reportLimiter = createRateLimiter({ limit: 20, windowMin: 60, key: 'user' })

  function addRelationshipRoute(
    endpoint: typeof FRIEND_ENDPOINTS.sendRequest,
    changeRelationship: (transaction: SqlExecutor, pair: UserPair) => Promise<void>,
    changedResourceNames: ResourceName[],
  ) {
    addRoute(router, endpoint, async (input, session) => {
      const pair: UserPair = [session.userId, input.userId]
      const tripUserIds = await listCommonTripUserIds(pool, pair)
      await runTransaction(pool, async (transaction) => {
        await lockRelationship(transaction, pair)
        await changeRelationship(transaction, pair)
      })
      notifyUsers(io, pair, changedResourceNames)
      notifyUsers(io, tripUserIds, ['trips'])
    })
  }

  addRoute(router, FRIEND_ENDPOINTS.listFriends, (_input, { userId }) => listFriends(pool, userId))
  addRoute(router, FRIEND_ENDPOINTS.findByCode, ({ code }, { userId }) => getUserByCode(pool, userId, code), [lookupLimiter])
  addRoute(router, FRIEND_ENDPOINTS.createNearbyToken, (_input, { userId }) => insertNearbyToken(pool, userId))
  addRoute(router, FRIEND_ENDPOINTS.findByNearbyToken, ({ token }, { userId }) => getUserByNearbyToken(pool, userId, token))
  addRelationshipRoute(FRIEND_ENDPOINTS.sendRequest, sendRequest, ['friends', 'chat'])
  addRelationshipRoute(FRIEND_ENDPOINTS.deleteRequest, deleteRequests, ['friends'])
  addRelationshipRoute(FRIEND_ENDPOINTS.acceptRequest, acceptRequest, ['friends', 'chat'])
  addRelationshipRoute(FRIEND_ENDPOINTS.removeFriend, removeFriend, ['friends', 'chat', 'feed'])
  addRelationshipRoute(FRIEND_ENDPOINTS.blockUser, blockUser, ['friends', 'chat', 'feed'])
  addRelationshipRoute(FRIEND_ENDPOINTS.unblockUser, deleteBlock, ['friends'])
  addRoute(router, FRIEND_ENDPOINTS.reportUser, async (report, { userId }) => {
    if (!await insertReport(pool, userId, report))
      throw new RequestError('not_found', `No user has userId ${report.userId}`)
  }, [reportLimiter])

  return router
}

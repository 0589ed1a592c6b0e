import type { NewShare } from '@contracts/feed'
import type { ServerContext } from '../context'
import type { SqlExecutor } from '../database'
import { FEED_ENDPOINTS } from '@contracts/feed'
import { difference } from 'es-toolkit'
import { Router } from 'express'
import { runTransaction } from '../database'
import { RequestError } from '../errors'
import { lockFriendships } from '../friends/queries'
import { addRoute } from '../routing'
import { notifyUsers } from '../sockets/rooms'
import { deleteShare, findOwnShare, findReceivedShare, insertShare, insertSharePhotos, listShares, updateAllowSave } from './queries'

/** Repeating a `shareId` changes nothing. */
async function createShare(transaction: SqlExecutor, ownerId: string, share: NewShare) {
  const [strangerId] = difference(share.recipientIds, await lockFriendships(transaction, ownerId, share.recipientIds))
  if (strangerId !== undefined)
    throw new RequestError('not_found', `recipientIds holds ${strangerId}, which is not a friend`)
  const position = await insertShare(transaction, ownerId, share)
  if (position === null) {
    if (!await findOwnShare(transaction, ownerId, share.shareId))
      throw new RequestError('conflict', `shareId ${share.shareId} belongs to another user`)
    return
  }
  if (await insertSharePhotos(transaction, ownerId, position, share.photoRefs) !== share.photoRefs.length)
    throw new RequestError('media_not_found', 'photoRefs must be distinct, unused photos of the owner')
}

export function createFeedRouter({ pool, io }: ServerContext): Router {
  const router = Router()

  async function editOwnShare(ownerId: string, shareId: string, editShare: (position: number) => Promise<void>) {
    const share = await findOwnShare(pool, ownerId, shareId)
    if (!share)
      throw new RequestError('not_found', `The caller owns no share with shareId ${shareId}`)
    await editShare(share.position)
    notifyUsers(io, [ownerId, ...share.recipientIds], ['feed'])
  }

  addRoute(router, FEED_ENDPOINTS.listShares, (params, { userId }) => listShares(pool, userId, params))
  addRoute(router, FEED_ENDPOINTS.createShare, async (share, { userId }) => {
    await runTransaction(pool, transaction => createShare(transaction, userId, share))
    notifyUsers(io, [userId, ...share.recipientIds], ['feed'])
  })
  addRoute(router, FEED_ENDPOINTS.updateShare, ({ shareId, allowSave }, { userId }) =>
    editOwnShare(userId, shareId, position => updateAllowSave(pool, position, allowSave)))
  addRoute(router, FEED_ENDPOINTS.deleteShare, ({ shareId }, { userId }) =>
    editOwnShare(userId, shareId, position => deleteShare(pool, position)))
  addRoute(router, FEED_ENDPOINTS.saveRoutine, async ({ shareId }, { userId }) => {
    const share = await findReceivedShare(pool, userId, shareId)
    if (share?.payload.kind !== 'routine')
      throw new RequestError('not_found', `The caller has received no routine with shareId ${shareId}`)
    if (!share.allowSave)
      throw new RequestError('save_not_allowed', `allowSave is false for shareId ${shareId}`)
    return share.payload
  })

  return router
}

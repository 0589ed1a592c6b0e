import type { NewShare } from '@contracts/feed'
import type { ServerContext } from '../context'
import type { SqlExecutor } from '../database'
import { Buffer } from 'node:buffer'
import { FEED_ENDPOINTS } from '@contracts/feed'
import { difference } from 'es-toolkit'
import { Router } from 'express'
import { lockUsers } from '../auth/users'
import { runTransaction } from '../database'
import { createQuotaError, RequestError } from '../errors'
import { lockFriendships } from '../friends/queries'
import { MAX_SHARE_COUNT, MAX_SHARE_PAYLOAD_BYTE_COUNT } from '../quotas'
import { addRoute } from '../routing'
import { notifyUsers } from '../sockets/rooms'
import { countOwnShares, deleteShare, deleteShareWithoutPhotos, findOwnShare, findReceivedShare, insertShare, insertSharePhotos, listShares, listSubjects, updateAllowSave } from './queries'

async function validateQuotas(transaction: SqlExecutor, ownerId: string, { payload }: NewShare) {
  const byteCount = Buffer.byteLength(JSON.stringify(payload))
  if (byteCount > MAX_SHARE_PAYLOAD_BYTE_COUNT)
    throw new RequestError('payload_too_large', `payload must be at most ${MAX_SHARE_PAYLOAD_BYTE_COUNT} bytes, got ${byteCount}`)
  if (await countOwnShares(transaction, ownerId) >= MAX_SHARE_COUNT)
    throw createQuotaError('shares', `A user can have at most ${MAX_SHARE_COUNT} shares`)
}

/**
 * A repeated `shareId` replaces the share, because a retry after a lost response can have other recipients or photos.
 * Returns the recipients of the replaced share.
 */
async function upsertShare(transaction: SqlExecutor, ownerId: string, share: NewShare): Promise<string[]> {
  await lockUsers(transaction, [ownerId])
  const [nonFriendId] = difference(share.recipientIds, await lockFriendships(transaction, ownerId, share.recipientIds))
  if (nonFriendId !== undefined)
    throw new RequestError('not_found', `recipientIds holds ${nonFriendId}, which is not a friend`)
  const previousShare = await findOwnShare(transaction, ownerId, share.shareId)
  if (previousShare)
    await deleteShareWithoutPhotos(transaction, previousShare.position)
  await validateQuotas(transaction, ownerId, share)
  const position = await insertShare(transaction, ownerId, share)
  if (position === null)
    throw new RequestError('conflict', `shareId ${share.shareId} is in use`)
  if (await insertSharePhotos(transaction, ownerId, position, share.photoRefs) !== share.photoRefs.length)
    throw new RequestError('media_not_found', 'photoRefs must be distinct, unused photos of the owner')
  return previousShare?.recipientIds ?? []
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
  addRoute(router, FEED_ENDPOINTS.listSubjects, (_input, { userId }) => listSubjects(pool, userId))
  addRoute(router, FEED_ENDPOINTS.createShare, async (share, { userId }) => {
    const previousRecipientIds = await runTransaction(pool, transaction => upsertShare(transaction, userId, share))
    notifyUsers(io, [userId, ...share.recipientIds, ...previousRecipientIds], ['feed'])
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

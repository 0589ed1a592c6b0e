import type { Share, ShareListName } from '@contracts/feed'
import type { Photo } from '@/domain/photo'
import type { ServiceContext } from '@/services/dependencies'
import { FEED_ENDPOINTS, MAX_SHARE_PAGE_SIZE, SHARE_LIST_NAMES } from '@contracts/feed'
import { difference } from 'es-toolkit/array/difference'
import { clamp } from 'es-toolkit/math/clamp'
import { PAGE_SIZE } from '@/config/limits'
import { countShares, deleteShares, listSharePage, listSharePhotoRefs, upsertShares } from '@/db/feed/shares'
import { ACCOUNT_MEDIA_DIRECTORY, createSessionApi } from '@/services/auth/session'
import { cacheMedia } from '@/services/sync/media-cache'
import { runSync } from '@/services/sync/run-sync'
import { withdrawDeletedSubjects } from './withdrawals'

const PHOTO_DIRECTORY = `${ACCOUNT_MEDIA_DIRECTORY}/photos`

function getPhotoPath(photoRef: string): string {
  return `${PHOTO_DIRECTORY}/${photoRef}.jpg`
}

async function deleteUnusedPhotos({ database, fileStore }: ServiceContext) {
  const usedPaths = (await listSharePhotoRefs(database)).map(getPhotoPath)
  for (const path of difference(await fileStore.listFiles(PHOTO_DIRECTORY), usedPaths))
    await fileStore.deleteFile(path)
}

/** Replaces the cached pages, so that a withdrawn share and its photos leave the phone. */
export function syncFeed(context: ServiceContext) {
  return runSync(context, 'feed', async (api) => {
    await withdrawDeletedSubjects(context, api)
    for (const listName of SHARE_LIST_NAMES) {
      const cachedPageCount = Math.ceil(await countShares(context.database, listName) / PAGE_SIZE)
      const limit = clamp(cachedPageCount * PAGE_SIZE, PAGE_SIZE, MAX_SHARE_PAGE_SIZE)
      const shares = await api.callEndpoint(FEED_ENDPOINTS.listShares, { listName, limit })
      await context.database.runTransaction(async (transaction) => {
        await deleteShares(transaction, listName)
        await upsertShares(transaction, listName, shares)
      })
    }
    await deleteUnusedPhotos(context)
  })
}

/** Reads from the cache, and from the server once the cache is exhausted. */
export async function loadSharePage(context: ServiceContext, listName: ShareListName, lastShare: Share | null): Promise<Share[]> {
  const cachedShares = await listSharePage(context.database, listName, lastShare)
  if (lastShare === null || cachedShares.length > 0 || !context.connectivity.isConnected())
    return cachedShares
  return context.syncMutexes.feed.runExclusive(async () => {
    const params = { listName, beforePosition: lastShare.position, limit: PAGE_SIZE }
    const shares = await createSessionApi(context).callEndpoint(FEED_ENDPOINTS.listShares, params)
    await upsertShares(context.database, listName, shares)
    return shares
  })
}

/** One at a time, because the server caps a user's concurrent transfers. */
export async function loadSharePhotos(context: ServiceContext, photoRefs: readonly string[]): Promise<Photo[]> {
  const photos = photoRefs.map(photoRef => ({ id: photoRef, path: getPhotoPath(photoRef) }))
  for (const { id, path } of photos)
    await cacheMedia(context, 'photo', id, path)
  return photos
}

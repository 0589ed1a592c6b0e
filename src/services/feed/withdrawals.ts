import type { ApiClient } from '@/api/api-client'
import type { ServiceContext } from '@/services/dependencies'
import { FEED_ENDPOINTS } from '@contracts/feed'
import { partition } from 'es-toolkit/array/partition'
import { ignoreApiErrors } from '@/api/api-error'
import { deleteOtherSharedSubjects, insertSharedSubjects, listDeletedSubjectIds } from '@/db/feed/shared-subjects'

/** Asks for a sync of the feed when a record that has a post has been deleted. */
export async function requestWithdrawals({ database, dataChanges, sessionStore }: ServiceContext) {
  if (sessionStore.getState().session && (await listDeletedSubjectIds(database)).length > 0)
    dataChanges.emit('withdrawalQueue')
}

/** Withdraws the posts of deleted records, and stores which records have the remaining posts. */
export async function withdrawDeletedSubjects({ database }: ServiceContext, api: ApiClient) {
  const shares = await api.callEndpoint(FEED_ENDPOINTS.listSubjects, {})
  const deletedIds = await listDeletedSubjectIds(database)
  const [orphanedShares, remainingShares] = partition(shares, share => deletedIds.includes(share.subjectId))
  for (const { shareId } of orphanedShares)
    await api.callEndpoint(FEED_ENDPOINTS.deleteShare, { shareId }).catch(ignoreApiErrors('not_found'))
  const subjectIds = remainingShares.map(share => share.subjectId)
  await insertSharedSubjects(database, subjectIds)
  await deleteOtherSharedSubjects(database, subjectIds)
}

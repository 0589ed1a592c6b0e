import type { JoinedTrip, TripList } from '@contracts/trips'
import type { ApiClient } from '@/api/api-client'
import type { SqlExecutor } from '@/db/database'
import type { ServiceContext } from '@/services/dependencies'
import { TRIP_ENDPOINTS } from '@contracts/trips'
import { differenceBy } from 'es-toolkit/array/differenceBy'
import { keyBy } from 'es-toolkit/array/keyBy'
import { union } from 'es-toolkit/array/union'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { ApiError, isApiError } from '@/api/api-error'
import { getKnownVersion, listBases } from '@/db/trips/record-bases'
import { listNextChanges, upsertChanges } from '@/db/trips/trip-changes'
import { deleteTripLink, findDownloadedVersion, listSharedTripIds, updateInvitations, upsertTripLink } from '@/db/trips/trip-links'
import { listRecordEntries } from '@/db/trips/trip-records'
import { deleteTripTombstone, findTripTombstone, updateTripTombstone } from '@/db/trips/trip-tombstones'
import { listMembers } from '@/db/trips/trips'
import { formatRecordKey } from '@/domain/trips/trip-record'
import { runSync } from '@/services/sync/run-sync'
import { downloadChanges } from './download-changes'
import { inviteLinkedUsers, queueLostRecords, recoverMembership } from './recover-trip'
import { uploadChanges } from './upload-changes'

const MAX_MERGE_ROUND_COUNT = 5

/** Links a trip that was just shared, joined again or restored, and queues each record that differs from its base. */
async function linkUnsharedCopy(transaction: SqlExecutor, tripId: string) {
  if (await findDownloadedVersion(transaction, tripId) !== null || await findTripTombstone(transaction, tripId))
    return
  const entries = await listRecordEntries(transaction, tripId)
  const bases = await listBases(transaction, tripId)
  const basesByKey = keyBy(bases, formatRecordKey)
  const editedKeys = entries.filter(entry => !isEqual(entry.record, basesByKey[formatRecordKey(entry)]?.base))
  const deletedKeys = differenceBy(bases, entries, formatRecordKey).filter(({ base }) => base !== null)
  await upsertTripLink(transaction, tripId, 0, [])
  await upsertChanges(transaction, tripId, [...editedKeys, ...deletedKeys])
}

async function exchangeChanges(context: ServiceContext, api: ApiClient, tripId: string) {
  for (let roundCount = 0; roundCount < MAX_MERGE_ROUND_COUNT; roundCount++) {
    const uploadStatus = await uploadChanges(context, api, tripId)
    await downloadChanges(context, api, tripId)
    if (uploadStatus === 'complete')
      return
  }
  throw new ApiError({ code: 'conflict', message: `A change was still outdated after ${MAX_MERGE_ROUND_COUNT} merges` })
}

async function exchangeChangesWithRecovery(context: ServiceContext, api: ApiClient, tripId: string) {
  try {
    await exchangeChanges(context, api, tripId)
  }
  catch (error) {
    if (!isApiError(error, 'version_lost'))
      throw error
    const members = await listMembers(context.database, tripId)
    await context.database.runTransaction(transaction => queueLostRecords(transaction, tripId, error.details.commonVersion!))
    await exchangeChangesWithRecovery(context, api, tripId)
    await inviteLinkedUsers(api, tripId, members)
  }
}

/** Resolves with true when the user has left or deleted `trip` on this phone, and has not joined it again since. */
async function sendPendingLeave({ database }: ServiceContext, api: ApiClient, { id: tripId, joinedAt }: JoinedTrip) {
  const tombstone = await findTripTombstone(database, tripId)
  if (!tombstone)
    return false
  if (tombstone.joinedAt !== null && tombstone.joinedAt < joinedAt) {
    await deleteTripTombstone(database, tripId)
    return false
  }
  await updateTripTombstone(database, tripId, joinedAt)
  await api.callEndpoint(TRIP_ENDPOINTS.leaveTrip, { tripId })
  return true
}

async function isUpToDate(executor: SqlExecutor, { id: tripId, version }: JoinedTrip): Promise<boolean> {
  return await findDownloadedVersion(executor, tripId) === version
    && await getKnownVersion(executor, tripId) === version
    && (await listNextChanges(executor, tripId)).length === 0
}

async function reconcileTrip(context: ServiceContext, api: ApiClient, tripId: string, list: TripList) {
  const { database } = context
  const trip = list.trips.find(({ id }) => id === tripId)
  if (trip) {
    if (await sendPendingLeave(context, api, trip) || await isUpToDate(database, trip))
      return
    await database.runTransaction(transaction => linkUnsharedCopy(transaction, tripId))
    await exchangeChangesWithRecovery(context, api, tripId)
  }
  else if (list.leftTripIds.includes(tripId)) {
    await deleteTripLink(database, tripId)
  }
  else {
    await recoverMembership(context, api, tripId, list.invitations)
    await exchangeChangesWithRecovery(context, api, tripId)
  }
}

/** Synchronises the invitations and each trip, or only `onlyTripId`. The first failure is thrown after the other trips. */
export function syncTrips(context: ServiceContext, onlyTripId?: string) {
  return runSync(context, 'trips', async (api) => {
    const list = await api.callEndpoint(TRIP_ENDPOINTS.listTrips, {})
    await context.database.runTransaction(transaction => updateInvitations(transaction, list.invitations))
    const tripIds = union(list.trips.map(trip => trip.id), await listSharedTripIds(context.database))
    const errors: unknown[] = []
    for (const tripId of tripIds.filter(id => onlyTripId === undefined || id === onlyTripId))
      await reconcileTrip(context, api, tripId, list).catch(error => errors.push(error))
    if (errors.length > 0)
      throw errors[0]
  })
}

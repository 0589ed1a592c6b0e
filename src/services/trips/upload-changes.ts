import type { ChangeResult } from '@contracts/trips'
import type { ApiClient } from '@/api/api-client'
import type { SqlExecutor } from '@/db/database'
import type { PendingChange, Upload } from '@/db/trips/trip-changes'
import type { RejectionCode } from '@/domain/trips/trip-record'
import type { ServiceContext } from '@/services/dependencies'
import { TRIP_ENDPOINTS } from '@contracts/trips'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { isApiError } from '@/api/api-error'
import { getKnownVersion, upsertBases } from '@/db/trips/record-bases'
import { deleteChanges, listChangesByKey, listNextChanges, updateChanges } from '@/db/trips/trip-changes'
import { REJECTION_CODES, toTripChange } from '@/domain/trips/trip-record'

type SentChange = PendingChange & { upload: Upload }

/** Stores what is about to be sent, so that it can be repeated after a lost response. */
function startUploads({ database, generateId }: ServiceContext, tripId: string): Promise<SentChange[]> {
  return database.runTransaction(async (transaction) => {
    const changes = (await listNextChanges(transaction, tripId))
      .map(change => ({ ...change, upload: change.upload ?? { changeId: generateId(), record: change.record } }))
    await updateChanges(transaction, tripId, changes)
    return changes
  })
}

/** Returns the changes with their current records. Leaving the trip or restoring a backup can have removed them. */
async function endUploads(transaction: SqlExecutor, tripId: string, sentChanges: readonly SentChange[]) {
  const changes = (await listChangesByKey(transaction, tripId, sentChanges))
    .filter((change): change is SentChange => change.upload !== null)
  await updateChanges(transaction, tripId, changes.map(change => ({ ...change, upload: null })))
  return changes
}

function isUploadCurrent({ record, upload }: SentChange): boolean {
  return isEqual(record, upload.record)
}

/** A change stays queued when it was outdated, or when its record was edited during the upload. */
async function storeResults(transaction: SqlExecutor, tripId: string, sentChanges: SentChange[], results: ChangeResult[]) {
  const appliedChanges = (await endUploads(transaction, tripId, sentChanges)).flatMap((change) => {
    const { version } = results.find(result => result.changeId === change.upload.changeId)!
    return version === null ? [] : [{ ...change, version }]
  })
  await upsertBases(transaction, tripId, appliedChanges.map(change => ({ ...change, record: change.upload.record })))
  await deleteChanges(transaction, tripId, appliedChanges.filter(isUploadCurrent))
}

async function storeRejection(transaction: SqlExecutor, tripId: string, sentChanges: SentChange[], rejectionCode: RejectionCode) {
  const changes = (await endUploads(transaction, tripId, sentChanges)).filter(isUploadCurrent)
  await updateChanges(transaction, tripId, changes.map(change => ({ ...change, upload: null, rejectionCode })))
}

async function sendChanges(
  context: ServiceContext,
  api: ApiClient,
  tripId: string,
  changes: SentChange[],
): Promise<ChangeResult[]> {
  const { database } = context
  try {
    const results = await api.callEndpoint(TRIP_ENDPOINTS.applyChanges, {
      tripId,
      knownVersion: await getKnownVersion(database, tripId),
      changes: changes.map(change => toTripChange({ ...change, ...change.upload })),
    })
    await database.runTransaction(transaction => storeResults(transaction, tripId, changes, results))
    return results
  }
  catch (error) {
    const rejectionCode = REJECTION_CODES.find(code => isApiError(error, code))
    if (!rejectionCode)
      throw error
    if (changes.length === 1) {
      await database.runTransaction(transaction => storeRejection(transaction, tripId, changes, rejectionCode))
      return []
    }
    // The server rejects a request as a whole, so each change is sent by itself to find the cause.
    const results: ChangeResult[] = []
    for (const change of changes)
      results.push(...await sendChanges(context, api, tripId, [change]))
    return results
  }
}

/** Uploads until no change is queued, or until one is `outdated`, which needs a download to be merged. */
export async function uploadChanges(context: ServiceContext, api: ApiClient, tripId: string): Promise<'complete' | 'outdated'> {
  const changes = await startUploads(context, tripId)
  if (changes.length === 0)
    return 'complete'
  const results = await sendChanges(context, api, tripId, changes)
  return results.some(result => result.version === null) ? 'outdated' : uploadChanges(context, api, tripId)
}

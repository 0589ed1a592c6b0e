import type { TripPage } from '@contracts/trips'
import type { ApiClient } from '@/api/api-client'
import type { SqlExecutor } from '@/db/database'
import type { PendingChange } from '@/db/trips/trip-changes'
import type { VersionedEntry } from '@/domain/trips/trip-record'
import type { ServiceContext } from '@/services/dependencies'
import { TRIP_ENDPOINTS } from '@contracts/trips'
import { keyBy } from 'es-toolkit/array/keyBy'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { getKnownVersion, upsertBases } from '@/db/trips/record-bases'
import { deleteChanges, listChangesByKey } from '@/db/trips/trip-changes'
import { deleteConflict, insertConflicts, listConflicts } from '@/db/trips/trip-conflicts'
import { findDownloadedVersion, upsertTripLink } from '@/db/trips/trip-links'
import { upsertRecords } from '@/db/trips/trip-records'
import { mergeRecords } from '@/domain/trips/merge'
import { formatRecordKey, listPageEntries } from '@/domain/trips/trip-record'

function mergeChange(change: PendingChange, serverEntry: VersionedEntry) {
  const result = serverEntry.version > change.baseVersion
    ? mergeRecords(change.base, change.record, serverEntry.record)
    : { record: change.record, hasConflict: false }
  return { ...serverEntry, ownRecord: result.record, hasConflict: result.hasConflict }
}

/** Stores the server's records, then applies the unsent edits to them again. One that conflicts is stored as a conflict. */
async function storePage(transaction: SqlExecutor, tripId: string, page: TripPage, generateId: () => string) {
  const entries = listPageEntries(tripId, page)
  const entriesByKey = keyBy(entries, formatRecordKey)
  const merges = (await listChangesByKey(transaction, tripId, entries))
    .map(change => mergeChange(change, entriesByKey[formatRecordKey(change)]!))
  const conflicts = merges.filter(merge => merge.hasConflict).map(merge => ({ ...merge, id: generateId() }))
  const mergedEntries = merges.filter(merge => !merge.hasConflict).map(merge => ({ ...merge, record: merge.ownRecord }))

  await upsertRecords(transaction, tripId, entries)
  await upsertBases(transaction, tripId, entries)
  await upsertTripLink(transaction, tripId, page.version, page.links)
  await upsertRecords(transaction, tripId, mergedEntries)
  await insertConflicts(transaction, tripId, conflicts)
  await deleteChanges(transaction, tripId, merges.filter(merge => merge.hasConflict || isEqual(merge.ownRecord, merge.record)))
}

/** A conflict is obsolete once another member has made the same edit. */
async function deleteObsoleteConflicts(transaction: SqlExecutor, tripId: string) {
  for (const { id, record, ownRecord } of await listConflicts(transaction, tripId)) {
    if (isEqual(record, ownRecord))
      await deleteConflict(transaction, id)
  }
}

export async function downloadChanges(context: ServiceContext, api: ApiClient, tripId: string) {
  const { database, generateId } = context
  const afterVersion = await findDownloadedVersion(database, tripId)
  if (afterVersion === null)
    return
  const knownVersion = await getKnownVersion(database, tripId)
  const page = await api.callEndpoint(TRIP_ENDPOINTS.getTripPage, { tripId, afterVersion, knownVersion })
  const isStored = await database.runTransaction(async (transaction) => {
    // The trip was left, deleted or restored from a backup meanwhile, which starts another sync.
    if (await findDownloadedVersion(transaction, tripId) !== afterVersion)
      return false
    await storePage(transaction, tripId, page, generateId)
    await deleteObsoleteConflicts(transaction, tripId)
    return true
  })
  if (isStored && page.hasMore)
    await downloadChanges(context, api, tripId)
}

import type { SqlExecutor } from '@/db/database'
import type { PendingChange } from '@/db/trips/trip-changes'
import type { RecordKey, TripRecord } from '@/domain/trips/trip-record'
import type { ServiceContext } from '@/services/dependencies'
import { PAGE_SIZE } from '@/config/limits'
import { deleteChanges, listChangesByKey, listRejectedChanges } from '@/db/trips/trip-changes'
import { deleteConflict, listConflicts } from '@/db/trips/trip-conflicts'
import { updateDownloadedVersion } from '@/db/trips/trip-links'
import { upsertRecords } from '@/db/trips/trip-records'
import { isExpense, isMember } from '@/domain/trips/trip-record'
import { commitWrite } from '@/services/commit-write'
import { editRecord } from './edit-record'

/** The oldest of each kind. Later ones follow as these are resolved. */
export async function loadUnresolvedChanges(executor: SqlExecutor, tripId: string) {
  return {
    conflicts: (await listConflicts(executor, tripId)).slice(0, PAGE_SIZE),
    rejectedChanges: await listRejectedChanges(executor, tripId),
  }
}

/** Resolves a conflict in favour of the user's edit, which becomes a new change. */
export function applyOwnVersion(context: ServiceContext, { tripId, conflictId }: { tripId: string, conflictId: string }) {
  return editRecord(context, tripId, async (transaction) => {
    const conflict = (await listConflicts(transaction, tripId)).find(({ id }) => id === conflictId)
    await deleteConflict(transaction, conflictId)
    return conflict && { ...conflict, record: conflict.ownRecord }
  })
}

/** A member or expense without a known base is removed. */
function revertRecord({ base, record }: PendingChange): TripRecord {
  if (base !== undefined)
    return base
  if (isMember(record))
    return { ...record, isRemoved: true }
  return isExpense(record) ? null : record
}

export function discardRejectedChange(context: ServiceContext, { tripId, ...key }: RecordKey & { tripId: string }) {
  return commitWrite(context, ['trips', 'tripQueue'], async (transaction) => {
    const [change] = await listChangesByKey(transaction, tripId, [key])
    if (!change?.rejectionCode)
      return
    await upsertRecords(transaction, tripId, [{ ...key, record: revertRecord(change) }])
    await deleteChanges(transaction, tripId, [key])
    // The record can still exist on the server, and only a full download restores it.
    if (change.base === undefined)
      await updateDownloadedVersion(transaction, tripId, 0)
  })
}

import type { SqlExecutor } from '@/db/database'
import type { RecordEntry, TripRecord } from '@/domain/trips/trip-record'
import type { ServiceContext } from '@/services/dependencies'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { updateRejectedToPending, upsertChanges } from '@/db/trips/trip-changes'
import { insertConflicts } from '@/db/trips/trip-conflicts'
import { findRecord, upsertRecords } from '@/db/trips/trip-records'
import { mergeRecords } from '@/domain/trips/merge'
import { commitWrite } from '@/services/commit-write'

export interface RecordEdit extends RecordEntry {
  /** The record that a form started from. Only the fields that differ from it are saved. */
  original?: TripRecord
}

/** Returns true when the edit was queued for upload. */
async function storeEdit(transaction: SqlExecutor, tripId: string, { original, ...entry }: RecordEdit, generateId: () => string) {
  const storedRecord = original ? await findRecord(transaction, tripId, entry) : null
  const { record, hasConflict } = original ? mergeRecords(original, entry.record, storedRecord) : { ...entry, hasConflict: false }
  if (hasConflict) {
    await insertConflicts(transaction, tripId, [{ ...entry, id: generateId(), record: storedRecord, ownRecord: record }])
    return false
  }
  if (original && isEqual(record, storedRecord))
    return updateRejectedToPending(transaction, tripId, entry)
  await upsertRecords(transaction, tripId, [{ ...entry, record }])
  return upsertChanges(transaction, tripId, [entry])
}

/** Writes the record that `buildEdit` returns and, in the same transaction, queues it for upload when the trip is shared. */
export async function editRecord(
  context: ServiceContext,
  tripId: string,
  buildEdit: (transaction: SqlExecutor) => Promise<RecordEdit | undefined>,
) {
  const isQueued = await commitWrite(context, ['trips'], async (transaction) => {
    const edit = await buildEdit(transaction)
    return edit && storeEdit(transaction, tripId, edit, context.generateId)
  })
  if (isQueued)
    context.dataChanges.emit('tripQueue')
}

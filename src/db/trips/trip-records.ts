import type { SqlExecutor } from '@/db/database'
import type { RecordEntry, RecordKey, TripRecord } from '@/domain/trips/trip-record'
import { keyBy } from 'es-toolkit/array/keyBy'
import { toTripDetails } from '@/domain/trips/trip'
import { formatRecordKey, isDetails, isExpense, isMember, toRecordEntries } from '@/domain/trips/trip-record'
import { deleteExpenses, listExpensesById, upsertExpenses } from './expenses'
import { getTripOverview, listMemberRecords, upsertMembers, upsertTrip } from './trips'

/** The details, every member, and the expenses: all of them, or those of `expenseIds`. */
export async function listRecordEntries(executor: SqlExecutor, tripId: string, expenseIds?: readonly string[]) {
  return toRecordEntries(tripId, {
    details: toTripDetails(await getTripOverview(executor, tripId)),
    members: await listMemberRecords(executor, tripId),
    expenses: await listExpensesById(executor, tripId, expenseIds),
  })
}

/** Returns each of `keys` with the record that this phone holds for it. */
export async function listWithRecords<Key extends RecordKey>(
  executor: SqlExecutor,
  tripId: string,
  keys: readonly Key[],
): Promise<(Key & RecordEntry)[]> {
  if (keys.length === 0)
    return []
  const entriesByKey = keyBy(await listRecordEntries(executor, tripId, keys.map(key => key.recordId)), formatRecordKey)
  return keys.map(key => ({ ...key, record: entriesByKey[formatRecordKey(key)]?.record ?? null }))
}

export async function findRecord(executor: SqlExecutor, tripId: string, key: RecordKey): Promise<TripRecord> {
  const [entry] = await listWithRecords(executor, tripId, [key])
  return entry!.record
}

export async function upsertRecords(transaction: SqlExecutor, tripId: string, entries: readonly RecordEntry[]) {
  const records = entries.map(entry => entry.record)
  const details = records.find(isDetails)
  if (details)
    await upsertTrip(transaction, tripId, details)
  await upsertMembers(transaction, tripId, records.filter(isMember))
  await upsertExpenses(transaction, tripId, records.filter(isExpense))
  await deleteExpenses(transaction, tripId, entries.filter(entry => entry.record === null).map(entry => entry.recordId))
}

import type { Expense, Member, TRIP_RECORD_KINDS, TripChange, TripDetails, TripPage } from '@contracts/trips'
import { sortBy } from 'es-toolkit/array/sortBy'
import { omit } from 'es-toolkit/object/omit'

/** The unit of synchronisation. null is a deleted expense. */
export type TripRecord = TripDetails | Member | Expense | null

export interface RecordKey {
  recordKind: typeof TRIP_RECORD_KINDS[number]
  /** For the details, the ID of the trip. */
  recordId: string
}

export interface RecordEntry extends RecordKey {
  record: TripRecord
}

export interface VersionedEntry extends RecordEntry {
  version: number
}

export const REJECTION_CODES = ['invalid_request', 'quota_exceeded', 'payload_too_large'] as const
export type RejectionCode = typeof REJECTION_CODES[number]

/** An edit that was not applied, because someone else changed the same field of `record` first. */
export interface TripConflict extends RecordEntry {
  id: string
  /** `record` with the user's edit. */
  ownRecord: TripRecord
}

/** A change that the server will not accept. Only this phone has `record`. */
export interface RejectedChange extends RecordEntry {
  rejectionCode: RejectionCode | null
}

export function formatRecordKey({ recordKind, recordId }: RecordKey): string {
  return `${recordKind}:${recordId}`
}

export function isExpense(record: TripRecord): record is Expense {
  return record !== null && 'shares' in record
}

export function isMember(record: TripRecord): record is Member {
  return record !== null && 'isRemoved' in record
}

export function isDetails(record: TripRecord): record is TripDetails {
  return record !== null && 'countryCodes' in record
}

/** The form in which two expenses can be compared. */
export function normalizeExpense(expense: Expense & { rowId?: number }): Expense {
  return { ...omit(expense, ['rowId']), shares: sortBy(expense.shares, ['memberId']) }
}

export function toRecordEntries(
  tripId: string,
  { details, members, expenses }: Pick<TripPage, 'details' | 'members' | 'expenses'>,
): RecordEntry[] {
  return [
    { recordKind: 'details', recordId: tripId, record: details },
    ...members.map((record): RecordEntry => ({ recordKind: 'member', recordId: record.id, record })),
    ...expenses.map(normalizeExpense).map((record): RecordEntry => ({ recordKind: 'expense', recordId: record.id, record })),
  ]
}

export function listPageEntries(tripId: string, page: TripPage): VersionedEntry[] {
  const deletions = page.deletedExpenseIds.map((recordId): RecordEntry => ({ recordKind: 'expense', recordId, record: null }))
  return [...toRecordEntries(tripId, page), ...deletions]
    .map(entry => ({ ...entry, version: page.recordVersions[entry.recordKind][entry.recordId]! }))
}

export function toTripChange(change: RecordEntry & Pick<TripChange, 'changeId' | 'baseVersion'>): TripChange {
  const { changeId, baseVersion, recordId, record } = change
  if (record === null)
    return { changeId, baseVersion, kind: 'expense-deletion', expenseId: recordId }
  if (isExpense(record))
    return { changeId, baseVersion, kind: 'expense', expense: record }
  if (isMember(record))
    return { changeId, baseVersion, kind: 'member', member: record }
  return { changeId, baseVersion, kind: 'details', details: record }
}

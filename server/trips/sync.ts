import type { ChangeResult, TripChange, TripPage } from '@contracts/trips'
import type { SqlExecutor } from '../database'
import type { LinkKey } from './link-queries'
import type { VersionedWrite } from './record-queries'
import { MAX_MEMBER_ROW_COUNT } from '@contracts/trips'
import { compact, difference } from 'es-toolkit'
import { createQuotaError, RequestError } from '../errors'
import { MAX_EXPENSE_ROW_COUNT } from '../quotas'
import { authorizeMember } from './membership'
import { countExpenseRecords, findTrip, listExpenseRecords, listMembers, updateTripDetails, upsertExpense, upsertMember } from './record-queries'
import { findChangeVersion, getCommonVersion, insertAppliedChange, insertTripVersion } from './version-queries'

const EXPENSE_PAGE_SIZE = 200

async function validateKnownVersion(executor: SqlExecutor, tripId: string, knownVersion: number) {
  const commonVersion = await getCommonVersion(executor, tripId, knownVersion)
  if (commonVersion !== knownVersion)
    throw new RequestError('version_lost', `knownVersion ${knownVersion} is not in the trip's history`, { commonVersion })
}

function writeRecord(transaction: SqlExecutor, write: VersionedWrite, change: TripChange): Promise<boolean> {
  switch (change.kind) {
    case 'details':
      return updateTripDetails(transaction, write, change.details)
    case 'member':
      return upsertMember(transaction, write, change.member)
    case 'expense':
      return upsertExpense(transaction, write, { id: change.expense.id, expense: change.expense })
    case 'expense-deletion':
      return upsertExpense(transaction, write, { id: change.expenseId, expense: null })
  }
}

/** A repeated `changeId` gets its first result, so that a retry after a lost response conflicts with nothing. */
async function applyChange(transaction: SqlExecutor, tripId: string, change: TripChange): Promise<ChangeResult> {
  const { changeId, baseVersion } = change
  const appliedVersion = await findChangeVersion(transaction, tripId, changeId)
  if (appliedVersion !== null)
    return { changeId, version: appliedVersion }
  // Each record gets a version of its own, so that a page can end after any of them.
  const version = (await insertTripVersion(transaction, tripId))!
  if (!await writeRecord(transaction, { tripId, version, baseVersion }, change))
    return { changeId, version: null }
  await insertAppliedChange(transaction, tripId, changeId, version)
  return { changeId, version }
}

async function validateMembers(transaction: SqlExecutor, tripId: string, changes: readonly TripChange[]) {
  const memberIds = (await listMembers(transaction, tripId)).map(member => member.id)
  if (memberIds.length > MAX_MEMBER_ROW_COUNT)
    throw createQuotaError('tripRecords', `A trip can hold ${MAX_MEMBER_ROW_COUNT} member records, got ${memberIds.length}`)
  const referencedIds = changes.flatMap(change =>
    change.kind === 'expense' ? [change.expense.payerId, ...change.expense.shares.map(share => share.memberId)] : [])
  const [unknownId] = difference(referencedIds, memberIds)
  if (unknownId !== undefined)
    throw new RequestError('invalid_request', `An expense refers to memberId ${unknownId}, which is not in the trip`)
}

/** The server never merges: the sender of an outdated change downloads the record, merges it and sends a new change. */
export async function applyChanges(
  transaction: SqlExecutor,
  caller: LinkKey,
  { changes, knownVersion }: { changes: TripChange[], knownVersion: number },
): Promise<ChangeResult[]> {
  const { tripId } = caller
  await authorizeMember(transaction, caller)
  await validateKnownVersion(transaction, tripId, knownVersion)
  const results: ChangeResult[] = []
  for (const change of changes)
    results.push(await applyChange(transaction, tripId, change))
  await validateMembers(transaction, tripId, changes)
  if (await countExpenseRecords(transaction, tripId) > MAX_EXPENSE_ROW_COUNT)
    throw createQuotaError('tripRecords', `A trip can hold ${MAX_EXPENSE_ROW_COUNT} expense records`)
  return results
}

function toVersionsById(records: readonly { id: string, version: number }[]) {
  return Object.fromEntries(records.map(record => [record.id, record.version]))
}

export async function getTripPage(
  transaction: SqlExecutor,
  caller: LinkKey,
  { afterVersion, knownVersion }: { afterVersion: number, knownVersion: number },
): Promise<TripPage> {
  const { tripId } = caller
  // One snapshot, so that the version covers exactly the rows that are returned.
  await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ')
  const links = await authorizeMember(transaction, caller)
  await validateKnownVersion(transaction, tripId, knownVersion)
  const trip = (await findTrip(transaction, tripId))!
  const members = await listMembers(transaction, tripId)
  const records = await listExpenseRecords(transaction, tripId, afterVersion, EXPENSE_PAGE_SIZE)
  const hasMore = records.length === EXPENSE_PAGE_SIZE
  return {
    details: trip.details,
    members,
    links,
    expenses: compact(records.map(record => record.expense)),
    deletedExpenseIds: records.filter(record => record.expense === null).map(record => record.id),
    recordVersions: {
      details: { [tripId]: trip.detailsVersion },
      member: toVersionsById(members),
      expense: toVersionsById(records),
    },
    version: hasMore ? records.at(-1)!.version : trip.version,
    hasMore,
  }
}

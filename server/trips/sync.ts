import type { TripChange, TripPage } from '@contracts/trips'
import type { SqlExecutor } from '../database'
import type { LinkKey } from './link-queries'
import { MAX_MEMBER_ROW_COUNT } from '@contracts/trips'
import { compact, difference } from 'es-toolkit'
import { RequestError } from '../errors'
import { authorizeMember } from './membership'
import { findTrip, insertChangeIds, listExpenseRecords, listMembers, updateTripDetails, upsertExpense, upsertMember } from './record-queries'

const EXPENSE_PAGE_SIZE = 200

async function applyChange(transaction: SqlExecutor, tripId: string, change: TripChange) {
  switch (change.kind) {
    case 'details':
      return change.isInsertOnly ? undefined : updateTripDetails(transaction, tripId, change.details)
    case 'member':
      return upsertMember(transaction, tripId, change.member, change.isInsertOnly)
    case 'expense':
      return upsertExpense(transaction, tripId, { id: change.expense.id, expense: change.expense }, change.isInsertOnly)
    case 'expense-deletion':
      return upsertExpense(transaction, tripId, { id: change.expenseId, expense: null }, change.isInsertOnly)
  }
}

async function validateMembers(transaction: SqlExecutor, tripId: string, changes: readonly TripChange[]) {
  const memberIds = (await listMembers(transaction, tripId)).map(member => member.id)
  if (memberIds.length > MAX_MEMBER_ROW_COUNT)
    throw new RequestError('invalid_request', `A trip can hold ${MAX_MEMBER_ROW_COUNT} member records, got ${memberIds.length}`)
  const referencedIds = changes.flatMap(change =>
    change.kind === 'expense' ? [change.expense.payerId, ...change.expense.shares.map(share => share.memberId)] : [])
  const [unknownId] = difference(referencedIds, memberIds)
  if (unknownId !== undefined)
    throw new RequestError('invalid_request', `An expense refers to memberId ${unknownId}, which is not in the trip`)
}

/** The last change to arrive wins per record. A repeated `changeId` is skipped, so a retry undoes no later edit. */
export async function applyChanges(transaction: SqlExecutor, caller: LinkKey, { changes }: { changes: TripChange[] }) {
  await authorizeMember(transaction, caller)
  const newChangeIds = await insertChangeIds(transaction, caller.tripId, changes.map(change => change.changeId))
  for (const change of changes.filter(({ changeId }) => newChangeIds.includes(changeId)))
    await applyChange(transaction, caller.tripId, change)
  await validateMembers(transaction, caller.tripId, changes)
}

export async function getTripPage(transaction: SqlExecutor, caller: LinkKey, afterVersion: number): Promise<TripPage> {
  // One snapshot, so that the version covers exactly the rows that are returned.
  await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ')
  const links = await authorizeMember(transaction, caller)
  const trip = (await findTrip(transaction, caller.tripId))!
  const records = await listExpenseRecords(transaction, caller.tripId, afterVersion, EXPENSE_PAGE_SIZE)
  const hasMore = records.length === EXPENSE_PAGE_SIZE
  return {
    details: trip.details,
    members: await listMembers(transaction, caller.tripId),
    links,
    expenses: compact(records.map(record => record.expense)),
    deletedExpenseIds: records.filter(record => record.expense === null).map(record => record.id),
    version: hasMore ? records.at(-1)!.version : trip.version,
    hasMore,
  }
}

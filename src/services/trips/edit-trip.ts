import type { Expense, TripDetails } from '@contracts/trips'
import type { SqlExecutor } from '@/db/database'
import type { ExpenseDraft, SuggestedTransfer } from '@/domain/trips/trip'
import type { ServiceContext } from '@/services/dependencies'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { findExpense } from '@/db/trips/expenses'
import { findTrip, listMembers, updateLocalTripFields, upsertMembers, upsertTrip } from '@/db/trips/trips'
import { buildExpense, computeRepaymentId } from '@/domain/trips/expense'
import { hasDuplicateName, MAX_MEMBER_COUNT } from '@/domain/trips/trip'
import { normalizeExpense } from '@/domain/trips/trip-record'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { commitWrite } from '@/services/commit-write'
import { editRecord } from './edit-record'
import { loadSettlements } from './load-settlements'

interface TripParams {
  tripId: string
  details: TripDetails
}

export interface MemberParams {
  tripId: string
  memberId: string
}

function validateMemberNames(names: readonly string[]) {
  if (names.length > MAX_MEMBER_COUNT) {
    throw new UserFacingError(
      `names.length must be at most ${MAX_MEMBER_COUNT}, got ${names.length}`,
      i18n.t('members.limit', { ns: 'trips', maxCount: MAX_MEMBER_COUNT }),
    )
  }
  if (hasDuplicateName(names))
    throw new UserFacingError('names must be unique within a trip', i18n.t('members.duplicate', { ns: 'trips' }))
}

/** `ownName` is the user's among `memberNames`. Repeating a `tripId` changes nothing. */
export async function createTrip(context: ServiceContext, params: TripParams & { memberNames: string[], ownName?: string }) {
  const { tripId, details, memberNames } = params
  validateMemberNames(memberNames)
  const members = memberNames.map(name => ({ id: context.generateId(), name, isRemoved: false }))
  await commitWrite(context, ['trips'], async (transaction) => {
    if (await findTrip(transaction, tripId))
      return
    await upsertTrip(transaction, tripId, details)
    await upsertMembers(transaction, tripId, members)
    await updateLocalTripFields(transaction, { tripId, ownMemberId: members.find(({ name }) => name === params.ownName)?.id })
  })
}

export function saveTripDetails(context: ServiceContext, { tripId, details, original }: TripParams & { original?: TripDetails }) {
  return editRecord(context, tripId, async () => ({ recordKind: 'details', recordId: tripId, record: details, original }))
}

/** Adds or renames a member. */
export function saveMember(context: ServiceContext, params: MemberParams & { name: string, originalName?: string }) {
  const { tripId, memberId, name, originalName } = params
  const record = { id: memberId, name, isRemoved: false }
  return editRecord(context, tripId, async (transaction) => {
    const otherMembers = (await listMembers(transaction, tripId)).filter(member => member.id !== memberId)
    // A set, because two phones can add the same name while offline.
    validateMemberNames([...new Set(otherMembers.map(member => member.name.toLowerCase())), name])
    return { recordKind: 'member', recordId: memberId, record, original: originalName ? { ...record, name: originalName } : null }
  })
}

export function removeMember(context: ServiceContext, { tripId, memberId }: MemberParams) {
  return editRecord(context, tripId, async (transaction) => {
    const member = (await listMembers(transaction, tripId)).find(({ id }) => id === memberId)
    if (member?.hasExpenses) {
      throw new UserFacingError(
        `memberId ${memberId} is referenced by an expense`,
        i18n.t('members.hasExpenses', { ns: 'trips', name: member.name }),
      )
    }
    return member && { recordKind: 'member', recordId: memberId, record: { id: memberId, name: member.name, isRemoved: true } }
  })
}

export function saveExpense(context: ServiceContext, params: { tripId: string, draft: ExpenseDraft, original?: Expense }) {
  const original = params.original && normalizeExpense(params.original)
  const record = buildExpense(params.draft, original)
  return editRecord(context, params.tripId, async () => ({ recordKind: 'expense', recordId: record.id, record, original }))
}

/** Throws when the balances have changed since `transfer` was suggested, as another member's repayment changes them. */
async function assertStillSuggested(executor: SqlExecutor, tripId: string, transfer: SuggestedTransfer) {
  const suggestedTransfers = (await loadSettlements(executor, tripId))
    .flatMap(({ transfers, currencyCode }) => transfers.map(other => ({ ...other, currencyCode })))
  if (!suggestedTransfers.some(other => isEqual(other, transfer)))
    throw new UserFacingError('transfer is no longer suggested', i18n.t('repayment.outdated', { ns: 'trips' }))
}

/** Saves the repayment under the ID that every phone derives for it, so that two members who mark it record it once. */
export function markTransferPaid(
  context: ServiceContext,
  { tripId, draft, transfer }: { tripId: string, draft: ExpenseDraft, transfer: SuggestedTransfer },
) {
  return editRecord(context, tripId, async (transaction) => {
    await assertStillSuggested(transaction, tripId, transfer)
    let repeatIndex = 0
    while (await findExpense(transaction, tripId, computeRepaymentId(draft, repeatIndex)))
      repeatIndex++
    const id = computeRepaymentId(draft, repeatIndex)
    return { recordKind: 'expense', recordId: id, record: buildExpense({ ...draft, id }) }
  })
}

export function deleteExpense(context: ServiceContext, { tripId, expenseId }: { tripId: string, expenseId: string }) {
  return editRecord(context, tripId, async () => ({ recordKind: 'expense', recordId: expenseId, record: null }))
}

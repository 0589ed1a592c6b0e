import type { TripDetails } from '@contracts/trips'
import type { SqlExecutor } from '@/db/database'
import type { TripRecordKey } from '@/db/trips/trip-changes'
import type { ExpenseDraft } from '@/domain/trips/trip'
import type { ServiceContext } from '@/services/dependencies'
import { deleteExpenses, upsertExpenses } from '@/db/trips/expenses'
import { upsertTripChange } from '@/db/trips/trip-changes'
import { findTrip, listMembers, upsertMembers, upsertTrip } from '@/db/trips/trips'
import { computeShares } from '@/domain/trips/shares'
import { hasDuplicateName, MAX_MEMBER_COUNT } from '@/domain/trips/trip'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { commitWrite } from '@/services/commit-write'

interface TripParams {
  tripId: string
  details: TripDetails
}

export interface MemberParams {
  tripId: string
  memberId: string
}

/** Writes one record and, in the same transaction, queues it for upload when the trip is shared. */
async function editRecord(
  context: ServiceContext,
  record: TripRecordKey,
  writeRecord: (transaction: SqlExecutor) => Promise<void>,
) {
  const isQueued = await commitWrite(context, ['trips'], async (transaction) => {
    await writeRecord(transaction)
    return upsertTripChange(transaction, record, context.generateId())
  })
  if (isQueued)
    context.dataChanges.emit('tripQueue')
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

/** Repeating a `tripId` changes nothing. */
export async function createTrip(context: ServiceContext, params: TripParams & { memberNames: string[] }) {
  const { tripId, details, memberNames } = params
  validateMemberNames(memberNames)
  const members = memberNames.map(name => ({ id: context.generateId(), name, isRemoved: false }))
  await commitWrite(context, ['trips'], async (transaction) => {
    if (await findTrip(transaction, tripId))
      return
    await upsertTrip(transaction, tripId, details)
    await upsertMembers(transaction, tripId, members)
  })
}

export function saveTripDetails(context: ServiceContext, { tripId, details }: TripParams) {
  const record = { tripId, recordKind: 'details', recordId: tripId } as const
  return editRecord(context, record, transaction => upsertTrip(transaction, tripId, details))
}

/** Adds or renames a member. */
export function saveMember(context: ServiceContext, { tripId, memberId, name }: MemberParams & { name: string }) {
  return editRecord(context, { tripId, recordKind: 'member', recordId: memberId }, async (transaction) => {
    const otherMembers = (await listMembers(transaction, tripId)).filter(member => member.id !== memberId)
    // A set, because two phones can add the same name while offline.
    validateMemberNames([...new Set(otherMembers.map(member => member.name.toLowerCase())), name])
    await upsertMembers(transaction, tripId, [{ id: memberId, name, isRemoved: false }])
  })
}

export function removeMember(context: ServiceContext, { tripId, memberId }: MemberParams) {
  return editRecord(context, { tripId, recordKind: 'member', recordId: memberId }, async (transaction) => {
    const member = (await listMembers(transaction, tripId)).find(({ id }) => id === memberId)
    if (!member)
      return
    if (member.hasExpenses) {
      throw new UserFacingError(
        `memberId ${memberId} is referenced by an expense`,
        i18n.t('members.hasExpenses', { ns: 'trips', name: member.name }),
      )
    }
    await upsertMembers(transaction, tripId, [{ ...member, isRemoved: true }])
  })
}

export function saveExpense(context: ServiceContext, { tripId, draft }: { tripId: string, draft: ExpenseDraft }) {
  const expense = { ...draft, shares: computeShares(draft.id, draft.amountMinorUnits, draft.participantIds) }
  const record = { tripId, recordKind: 'expense', recordId: draft.id } as const
  return editRecord(context, record, transaction => upsertExpenses(transaction, tripId, [expense]))
}

export function deleteExpense(context: ServiceContext, { tripId, expenseId }: { tripId: string, expenseId: string }) {
  const record = { tripId, recordKind: 'expense', recordId: expenseId } as const
  return editRecord(context, record, transaction => deleteExpenses(transaction, tripId, [expenseId]))
}

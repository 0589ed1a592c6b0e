import type { StoredExpense } from '@/db/trips/expenses'
import type { StoredTrip } from '@/db/trips/trips'
import type { VisitedCountries } from '@/db/trips/visited-countries'
import type { AttachmentField } from '@/domain/trips/attachment'
import type { CurrencyAmount } from '@/domain/trips/trip'
import { union } from 'es-toolkit/array/union'
import { without } from 'es-toolkit/array/without'
import { listAlbumNames } from '@/db/albums/albums'
import { listChecklistNames } from '@/db/notes/notes'
import { findExpense, listExpensePage } from '@/db/trips/expenses'
import { deleteConflict } from '@/db/trips/trip-conflicts'
import { listInvitations } from '@/db/trips/trip-links'
import { findTrip, updateLocalTripFields } from '@/db/trips/trips'
import { getVisitedCountries, updateCountryMark } from '@/db/trips/visited-countries'
import { useTodayDate } from '@/hooks/use-clock'
import { rootKeys } from '@/lib/query-keys'
import { createTrip, deleteExpense, markTransferPaid, removeMember, saveExpense, saveMember, saveTripDetails } from '@/services/trips/edit-trip'
import { loadSettlements } from '@/services/trips/load-settlements'
import { cancelInvitation, declineInvitation, inviteFriend, joinTrip, joinTripWithoutMerging, leaveTrip, removeTrip } from '@/services/trips/share-trip'
import { createAttachment } from '@/services/trips/trip-attachments'
import { loadTripPage, loadTripTotals, shareExpenseCsv } from '@/services/trips/trip-reports'
import { applyOwnVersion, discardRejectedChange, loadUnresolvedChanges } from '@/services/trips/unresolved-changes'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const tripKeys = {
  list: [...rootKeys.trips, 'list'],
  countries: [...rootKeys.trips, 'countries'],
  invitations: [...rootKeys.trips, 'invitations'],
  detail: (tripId: string) => [...rootKeys.tripDetails, tripId],
  expenses: (tripId: string) => [...rootKeys.trips, 'expenses', tripId],
  expense: (tripId: string, expenseId: string) => [...rootKeys.trips, 'expense', tripId, expenseId],
  unresolvedChanges: (tripId: string) => [...rootKeys.trips, 'unresolved-changes', tripId],
  totals: (tripId: string) => [...rootKeys.trips, 'totals', tripId],
  settlements: (tripId: string) => [...rootKeys.trips, 'settlements', tripId],
}

export function useTripsQuery() {
  return usePagedQuery<StoredTrip & { ownBalances: CurrencyAmount[] }>(tripKeys.list, loadTripPage)
}

export function useVisitedCountriesQuery() {
  const todayDate = useTodayDate()
  return useDatabaseQuery([...tripKeys.countries, todayDate], database => getVisitedCountries(database, todayDate))
}

export function useTripInvitationsQuery() {
  return useDatabaseQuery(tripKeys.invitations, listInvitations)
}

export function useTripQuery(tripId: string) {
  return useDatabaseQuery(tripKeys.detail(tripId), database => findTrip(database, tripId))
}

export function useExpensesQuery(tripId: string) {
  return usePagedQuery<StoredExpense>(
    tripKeys.expenses(tripId),
    (database, lastExpense) => listExpensePage(database, tripId, lastExpense),
  )
}

export function useExpenseQuery(tripId: string, expenseId: string) {
  return useDatabaseQuery(tripKeys.expense(tripId, expenseId), database => findExpense(database, tripId, expenseId))
}

export function useSettlementsQuery(tripId: string) {
  return useDatabaseQuery(tripKeys.settlements(tripId), database => loadSettlements(database, tripId))
}

export function useUnresolvedChangesQuery(tripId: string) {
  return useDatabaseQuery(tripKeys.unresolvedChanges(tripId), database => loadUnresolvedChanges(database, tripId))
}

export function useTripTotalsQuery(tripId: string) {
  return useDatabaseQuery(tripKeys.totals(tripId), database => loadTripTotals(database, tripId))
}

/** The albums or the checklists that a trip can link. */
export function useAttachmentOptionsQuery(field: AttachmentField) {
  const isAlbum = field === 'albumId'
  return useDatabaseQuery([...isAlbum ? rootKeys.albums : rootKeys.notes, 'names'], isAlbum ? listAlbumNames : listChecklistNames)
}

export function useCreateAttachmentMutation() {
  return useServiceMutation(createAttachment)
}

export function useUpdateLocalTripFieldsMutation() {
  return useDatabaseMutation(updateLocalTripFields, ['trips'])
}

export function useShareExpenseCsvMutation() {
  return useServiceMutation(shareExpenseCsv)
}

export function useMarkCountryMutation() {
  return useDatabaseMutation(updateCountryMark, ['trips'], {
    listCacheUpdates: ({ code, isMarked }) => [{
      queryKey: tripKeys.countries,
      updateData: ({ tripCodes, markedCodes }: VisitedCountries) =>
        ({ tripCodes, markedCodes: isMarked ? union(markedCodes, [code]) : without(markedCodes, code) }),
    }],
  })
}

export function useDeleteTripMutation() {
  return useServiceMutation(removeTrip)
}

export function useInviteFriendMutation() {
  return useServiceMutation(inviteFriend, { isErrorHandled: true })
}

export function useCreateTripMutation() {
  return useServiceMutation(createTrip)
}

export function useSaveTripDetailsMutation() {
  return useServiceMutation(saveTripDetails)
}

export function useCancelInvitationMutation() {
  return useServiceMutation(cancelInvitation)
}

export function useSaveMemberMutation() {
  return useServiceMutation(saveMember)
}

export function useRemoveMemberMutation() {
  return useServiceMutation(removeMember)
}

export function useJoinTripMutation() {
  return useServiceMutation(joinTrip)
}

export function useLeaveTripMutation() {
  return useServiceMutation(leaveTrip)
}

export function useSaveExpenseMutation() {
  return useServiceMutation(saveExpense)
}

export function useDeleteExpenseMutation() {
  return useServiceMutation(deleteExpense)
}

export function useMarkTransferPaidMutation() {
  return useServiceMutation(markTransferPaid)
}

export function useJoinTripWithoutMergingMutation() {
  return useServiceMutation(joinTripWithoutMerging)
}

export function useDeclineInvitationMutation() {
  return useServiceMutation(declineInvitation)
}

export function useApplyOwnVersionMutation() {
  return useServiceMutation(applyOwnVersion)
}

export function useDiscardRejectedChangeMutation() {
  return useServiceMutation(discardRejectedChange)
}

export function useDiscardOwnVersionMutation() {
  return useDatabaseMutation(deleteConflict, ['trips'])
}

import type { TripChange, TripPage } from '@contracts/trips'
import type { ApiClient } from '@/api/api-client'
import type { SqlExecutor } from '@/db/database'
import type { PendingChange } from '@/db/trips/trip-changes'
import type { ServiceContext } from '@/services/dependencies'
import { MAX_TRIP_CHANGE_COUNT, TRIP_ENDPOINTS } from '@contracts/trips'
import { pick } from 'es-toolkit/object/pick'
import { deleteExpenses, findExpense, upsertExpenses } from '@/db/trips/expenses'
import { deleteTripChanges, insertInitialChanges, listPendingChanges } from '@/db/trips/trip-changes'
import { deleteOtherTripLinks, getTripVersion, updateInvitations, upsertTripLink } from '@/db/trips/trip-links'
import { findTrip, getMember, upsertMembers, upsertTrip } from '@/db/trips/trips'
import { toTripDetails } from '@/domain/trips/trip'
import { runSync } from '@/services/sync/run-sync'

/** A change carries the record's current state. */
async function loadChange(executor: SqlExecutor, pendingChange: PendingChange): Promise<TripChange> {
  const { tripId, recordKind, recordId } = pendingChange
  const fields = pick(pendingChange, ['changeId', 'isInsertOnly'])
  if (recordKind === 'details')
    return { ...fields, kind: 'details', details: toTripDetails((await findTrip(executor, tripId))!) }
  if (recordKind === 'member')
    return { ...fields, kind: 'member', member: await getMember(executor, tripId, recordId) }
  const expense = await findExpense(executor, tripId, recordId)
  return expense ? { ...fields, kind: 'expense', expense } : { ...fields, kind: 'expense-deletion', expenseId: recordId }
}

/** True for a trip that is on the phone without a link: one that was just shared, restored or joined again. */
async function isUnlinkedTrip(executor: SqlExecutor, tripId: string): Promise<boolean> {
  return (await findTrip(executor, tripId))?.isShared === false
}

async function linkLocalTrip({ database, generateId }: ServiceContext, tripId: string) {
  await database.runTransaction(async (transaction) => {
    if (await isUnlinkedTrip(transaction, tripId)) {
      await upsertTripLink(transaction, tripId, 0, [])
      await insertInitialChanges(transaction, tripId, generateId)
    }
  })
}

/** Uploads until none is pending, and resolves with the number of changes. */
async function uploadChanges(context: ServiceContext, api: ApiClient, tripId: string): Promise<number> {
  const changes = await context.database.runTransaction(async (transaction) => {
    const pendingChanges = await listPendingChanges(transaction, tripId, MAX_TRIP_CHANGE_COUNT)
    return Promise.all(pendingChanges.map(pendingChange => loadChange(transaction, pendingChange)))
  })
  if (changes.length === 0)
    return 0
  await api.callEndpoint(TRIP_ENDPOINTS.applyChanges, { tripId, changes })
  await deleteTripChanges(context.database, tripId, changes.map(change => change.changeId))
  return changes.length + await uploadChanges(context, api, tripId)
}

/** A record that was edited since the upload is kept, because its change will reach the server later and win. */
async function storePage(transaction: SqlExecutor, tripId: string, page: TripPage) {
  const pendingIds = new Set((await listPendingChanges(transaction, tripId)).map(change => change.recordId))
  if (!pendingIds.has(tripId))
    await upsertTrip(transaction, tripId, page.details)
  await upsertMembers(transaction, tripId, page.members.filter(member => !pendingIds.has(member.id)))
  await upsertExpenses(transaction, tripId, page.expenses.filter(expense => !pendingIds.has(expense.id)))
  await deleteExpenses(transaction, tripId, page.deletedExpenseIds.filter(expenseId => !pendingIds.has(expenseId)))
  await upsertTripLink(transaction, tripId, page.version, page.links)
}

async function downloadChanges(context: ServiceContext, api: ApiClient, tripId: string) {
  const afterVersion = await getTripVersion(context.database, tripId)
  const page = await api.callEndpoint(TRIP_ENDPOINTS.getTripPage, { tripId, afterVersion })
  const isStored = await context.database.runTransaction(async (transaction) => {
    // A restore has replaced the trip meanwhile, and starts another sync.
    if (await getTripVersion(transaction, tripId) !== afterVersion || await isUnlinkedTrip(transaction, tripId))
      return false
    await storePage(transaction, tripId, page)
    return true
  })
  if (isStored && page.hasMore)
    await downloadChanges(context, api, tripId)
}

export function syncTrips(context: ServiceContext) {
  return runSync(context, 'trips', async (api) => {
    const { trips, invitations } = await api.callEndpoint(TRIP_ENDPOINTS.listTrips, {})
    await context.database.runTransaction(async (transaction) => {
      await deleteOtherTripLinks(transaction, trips.map(trip => trip.id))
      await updateInvitations(transaction, invitations)
    })
    for (const { id: tripId, version } of trips) {
      await linkLocalTrip(context, tripId)
      if (await uploadChanges(context, api, tripId) > 0 || await getTripVersion(context.database, tripId) !== version)
        await downloadChanges(context, api, tripId)
    }
  })
}

import type { MemberParams } from './edit-trip'
import type { Trip } from '@/domain/trips/trip'
import type { ServiceContext } from '@/services/dependencies'
import { TRIP_ENDPOINTS } from '@contracts/trips'
import { ignoreRequestFailure } from '@/api/api-error'
import { deleteTripLink } from '@/db/trips/trip-links'
import { deleteTripTombstone, upsertTripTombstone } from '@/db/trips/trip-tombstones'
import { deleteTrip, updateTripId } from '@/db/trips/trips'
import { getMemberName, toTripDetails } from '@/domain/trips/trip'
import { createSessionApi } from '@/services/auth/session'
import { commitWrite } from '@/services/commit-write'
import { syncTrips } from './sync-trips'

export interface InvitationParams {
  trip: Trip
  /** The member who is the signed-in user. */
  ownMemberId: string
  memberId: string
  userId: string
}

/** The first invitation uploads the trip. The friend receives its expenses only after accepting. */
export async function inviteFriend(context: ServiceContext, { trip, ownMemberId, memberId, userId }: InvitationParams) {
  const api = createSessionApi(context)
  const tripId = trip.id
  if (!trip.isShared) {
    const member = { id: ownMemberId, name: getMemberName(trip, ownMemberId), isRemoved: false }
    await deleteTripTombstone(context.database, tripId)
    await api.callEndpoint(TRIP_ENDPOINTS.createTrip, { tripId, details: toTripDetails(trip), member })
  }
  await syncTrips(context, tripId)
  await api.callEndpoint(TRIP_ENDPOINTS.inviteFriend, { tripId, memberId, userId })
  await syncTrips(context, tripId).catch(ignoreRequestFailure)
}

export async function cancelInvitation(context: ServiceContext, { tripId, memberId }: MemberParams) {
  await createSessionApi(context).callEndpoint(TRIP_ENDPOINTS.cancelInvitation, { tripId, memberId })
  await syncTrips(context, tripId).catch(ignoreRequestFailure)
}

export async function declineInvitation(context: ServiceContext, tripId: string) {
  await createSessionApi(context).callEndpoint(TRIP_ENDPOINTS.leaveTrip, { tripId })
  await syncTrips(context, tripId).catch(ignoreRequestFailure)
}

/** An unshared copy of the trip on this phone is merged into it. */
export async function joinTrip(context: ServiceContext, tripId: string) {
  await deleteTripTombstone(context.database, tripId)
  await createSessionApi(context).callEndpoint(TRIP_ENDPOINTS.joinTrip, { tripId })
  await syncTrips(context, tripId).catch(ignoreRequestFailure)
}

/** The unshared copy stays on this phone as a trip of its own. */
export async function joinTripWithoutMerging(context: ServiceContext, tripId: string) {
  await commitWrite(context, ['trips'], transaction => updateTripId(transaction, tripId, context.generateId()))
  await joinTrip(context, tripId)
}

/** Pending changes are uploaded first, and the trip stays on the phone. */
export async function leaveTrip(context: ServiceContext, tripId: string) {
  await syncTrips(context, tripId)
  await commitWrite(context, ['trips', 'tripQueue'], async (transaction) => {
    await upsertTripTombstone(transaction, tripId)
    await deleteTripLink(transaction, tripId)
  })
  await syncTrips(context, tripId).catch(ignoreRequestFailure)
}

/** Deletes the trip from this phone. A shared one is also left, at the next sync. */
export function removeTrip(context: ServiceContext, tripId: string) {
  return commitWrite(context, ['trips', 'tripQueue'], async (transaction) => {
    await upsertTripTombstone(transaction, tripId)
    await deleteTrip(transaction, tripId)
  })
}

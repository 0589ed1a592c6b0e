import type { MemberParams } from './edit-trip'
import type { Trip } from '@/domain/trips/trip'
import type { ServiceContext } from '@/services/dependencies'
import { TRIP_ENDPOINTS } from '@contracts/trips'
import { getMember } from '@/db/trips/trips'
import { toTripDetails } from '@/domain/trips/trip'
import { createSessionApi } from '@/services/auth/session'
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
  if (!trip.isShared) {
    const member = await getMember(context.database, trip.id, ownMemberId)
    await api.callEndpoint(TRIP_ENDPOINTS.createTrip, { tripId: trip.id, details: toTripDetails(trip), member })
  }
  await syncTrips(context)
  await api.callEndpoint(TRIP_ENDPOINTS.inviteFriend, { tripId: trip.id, memberId, userId })
  await syncTrips(context)
}

export async function cancelInvitation(context: ServiceContext, { tripId, memberId }: MemberParams) {
  await createSessionApi(context).callEndpoint(TRIP_ENDPOINTS.cancelInvitation, { tripId, memberId })
  await syncTrips(context)
}

export async function joinTrip(context: ServiceContext, tripId: string) {
  await createSessionApi(context).callEndpoint(TRIP_ENDPOINTS.joinTrip, { tripId })
  await syncTrips(context)
}

/** Also declines an invitation. Pending changes are uploaded first, and the trip stays on the phone. */
export async function leaveTrip(context: ServiceContext, tripId: string) {
  await syncTrips(context)
  await createSessionApi(context).callEndpoint(TRIP_ENDPOINTS.leaveTrip, { tripId })
  await syncTrips(context)
}

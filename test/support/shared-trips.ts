import type { TripChange } from '@contracts/trips'
import type { TestUser } from '@dev/test-users'
import { randomUUID } from 'node:crypto'
import { TRIP_ENDPOINTS } from '@contracts/trips'

export const TRIP_DETAILS = { name: 'Lisbon', startDate: null, endDate: null, countryCodes: ['PT'] }

export function createMember(name: string) {
  return { id: randomUUID(), name, isRemoved: false }
}

/** "Dinner": €30 that `payerId` paid for `participantId`. */
export function createExpenseChange(payerId: string, participantId: string): TripChange & { kind: 'expense' } {
  const shares = [{ memberId: participantId, amountMinorUnits: 3000 }]
  const values = { description: 'Dinner', date: '2027-01-12', amountMinorUnits: 3000, currencyCode: 'EUR' }
  const fields = { kind: 'expense', category: 'other', split: { mode: 'equal' } } as const
  const expense = { ...values, ...fields, id: randomUUID(), payerId, shares }
  return { kind: 'expense', changeId: randomUUID(), baseVersion: 0, expense }
}

/** Creates "Lisbon" on the server, where `invitee` is invited and owes `owner` €30, and "Chloe" is a name-only member. */
export async function seedTripInvitation(owner: TestUser, invitee: TestUser) {
  const tripId = randomUUID()
  const ownMember = createMember(owner.displayName)
  const invitedMember = createMember(invitee.displayName)
  const unlinkedMember = createMember('Chloe')
  const memberChanges = [invitedMember, unlinkedMember]
    .map((member): TripChange => ({ kind: 'member', changeId: randomUUID(), baseVersion: 0, member }))
  const changes = [...memberChanges, createExpenseChange(ownMember.id, invitedMember.id)]
  await owner.api.callEndpoint(TRIP_ENDPOINTS.createTrip, { tripId, details: TRIP_DETAILS, member: ownMember })
  await owner.api.callEndpoint(TRIP_ENDPOINTS.applyChanges, { tripId, changes })
  await owner.api.callEndpoint(TRIP_ENDPOINTS.inviteFriend, { tripId, memberId: invitedMember.id, userId: invitee.userId })
  return { tripId, unlinkedMemberId: unlinkedMember.id }
}

export async function seedJoinedTrip(owner: TestUser, invitee: TestUser) {
  const trip = await seedTripInvitation(owner, invitee)
  await invitee.api.callEndpoint(TRIP_ENDPOINTS.joinTrip, { tripId: trip.tripId })
  return trip
}

export function fetchTrip(user: TestUser, tripId: string) {
  return user.api.callEndpoint(TRIP_ENDPOINTS.getTripPage, { tripId, afterVersion: 0 })
}

import type { Member, MemberLink, TripDetails } from '@contracts/trips'
import type { SqlExecutor } from '../database'
import type { LinkKey } from './link-queries'
import { createQuotaError, RequestError } from '../errors'
import { lockFriendships } from '../friends/queries'
import { MAX_TRIP_COUNT } from '../quotas'
import { deleteLink, insertInvitation, listCommonTripIds, listJoinedTrips, listLinks, updateLinkJoined } from './link-queries'
import { insertTrip, upsertMember } from './record-queries'
import { insertTripVersion } from './version-queries'

function hasJoined(links: readonly MemberLink[], userId: string): boolean {
  return links.some(link => link.userId === userId && link.status === 'joined')
}

/** Returns the trip's links. Throws `not_found` for a user who has not joined. */
export async function authorizeMember(executor: SqlExecutor, { tripId, userId }: LinkKey): Promise<MemberLink[]> {
  const links = await listLinks(executor, tripId)
  if (!hasJoined(links, userId))
    throw new RequestError('not_found', `The caller has joined no trip with tripId ${tripId}`)
  return links
}

export async function joinTrip(transaction: SqlExecutor, caller: LinkKey) {
  await updateLinkJoined(transaction, caller)
  await authorizeMember(transaction, caller)
  if ((await listJoinedTrips(transaction, caller.userId)).length > MAX_TRIP_COUNT)
    throw createQuotaError('trips', `A user can be in at most ${MAX_TRIP_COUNT} shared trips`)
}

/** Creates the trip with the caller linked to `member`. Repeating the call changes nothing. */
export async function createTrip(transaction: SqlExecutor, caller: LinkKey, trip: { details: TripDetails, member: Member }) {
  if (await insertTrip(transaction, caller.tripId, trip.details)) {
    await insertTripVersion(transaction, caller.tripId)
    // Version 0, like the details, so that the creator's first changes apply to both.
    await upsertMember(transaction, { tripId: caller.tripId, version: 0, baseVersion: 0 }, trip.member)
    await insertInvitation(transaction, { ...caller, memberId: trip.member.id })
    await joinTrip(transaction, caller)
  }
  else if (!hasJoined(await listLinks(transaction, caller.tripId), caller.userId)) {
    throw new RequestError('trip_exists', `tripId ${caller.tripId} is shared by other users`)
  }
}

/** The invited user must be a friend of every linked user, invited or joined. */
export async function inviteFriend(transaction: SqlExecutor, caller: LinkKey, invitee: { memberId: string, userId: string }) {
  const links = await authorizeMember(transaction, caller)
  if (links.some(link => link.memberId === invitee.memberId && link.userId === invitee.userId))
    return
  const friendIds = await lockFriendships(transaction, invitee.userId, links.map(link => link.userId))
  if (!friendIds.includes(caller.userId))
    throw new RequestError('not_found', `userId ${invitee.userId} is not a friend of the caller`)
  const displayNames = links.filter(link => ![invitee.userId, ...friendIds].includes(link.userId)).map(link => link.displayName)
  if (displayNames.length > 0)
    throw new RequestError('not_mutual_friends', `userId ${invitee.userId} is not a friend of each linked user`, { displayNames })
  if (!await insertInvitation(transaction, { ...invitee, tripId: caller.tripId }))
    throw new RequestError('conflict', 'memberId must be an unlinked member, and userId must have no link to this trip')
}

/** The member stays in the trip by name, with their expenses. */
export async function leaveTrip(transaction: SqlExecutor, caller: LinkKey) {
  if (!(await listLinks(transaction, caller.tripId)).some(link => link.userId === caller.userId))
    throw new RequestError('not_found', `The caller has no link to tripId ${caller.tripId}`)
  await deleteLink(transaction, caller)
}

export async function unlinkUserFromAllTrips(transaction: SqlExecutor, userId: string) {
  for (const tripId of await listCommonTripIds(transaction, [userId])) {
    await insertTripVersion(transaction, tripId)
    await deleteLink(transaction, { tripId, userId })
  }
}

/** Two users who are no longer friends cannot share a trip, so the one who joined later leaves it. */
export async function separateTripMembers(transaction: SqlExecutor, userIds: readonly string[]) {
  for (const tripId of await listCommonTripIds(transaction, userIds)) {
    await insertTripVersion(transaction, tripId)
    const [, laterLink] = (await listLinks(transaction, tripId)).filter(link => userIds.includes(link.userId))
    if (laterLink)
      await deleteLink(transaction, { tripId, userId: laterLink.userId })
  }
}

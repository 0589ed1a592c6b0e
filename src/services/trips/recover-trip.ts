// Uploads the trip records that a server lacks after its restore from an older dump.
import type { TripInvitation } from '@contracts/trips'
import type { ApiClient } from '@/api/api-client'
import type { SqlExecutor } from '@/db/database'
import type { TripMember } from '@/domain/trips/trip'
import type { ServiceContext } from '@/services/dependencies'
import { TRIP_ENDPOINTS } from '@contracts/trips'
import { ignoreApiErrors, isApiError } from '@/api/api-error'
import { updateLostBases } from '@/db/trips/record-bases'
import { deleteChanges, upsertChanges } from '@/db/trips/trip-changes'
import { deleteTripLink, updateDownloadedVersion } from '@/db/trips/trip-links'
import { getTripOverview, listMembers } from '@/db/trips/trips'
import { toTripDetails } from '@/domain/trips/trip'
import { getSession } from '@/services/auth/session'

/** Queues every record that changed after `commonVersion`, as a change that is based on that version. */
export async function queueLostRecords(transaction: SqlExecutor, tripId: string, commonVersion: number) {
  const lostKeys = await updateLostBases(transaction, tripId, commonVersion)
  await deleteChanges(transaction, tripId, lostKeys)
  await upsertChanges(transaction, tripId, lostKeys)
  await updateDownloadedVersion(transaction, tripId, 0)
}

/** The server ignores the invitation of a user whose link it still has. */
export async function inviteLinkedUsers(api: ApiClient, tripId: string, members: readonly TripMember[]) {
  for (const { memberId, userId } of members.flatMap(member => member.link ?? [])) {
    await api.callEndpoint(TRIP_ENDPOINTS.inviteFriend, { tripId, memberId, userId })
      .catch(ignoreApiErrors('not_found', 'not_mutual_friends', 'conflict'))
  }
}

/** Resolves with false when other members have the trip on the server. */
async function recreateTrip(context: ServiceContext, api: ApiClient, tripId: string): Promise<boolean> {
  const { userId } = getSession(context).profile
  const ownMember = (await listMembers(context.database, tripId)).find(member => member.link?.userId === userId)
  if (!ownMember)
    return false
  const details = toTripDetails(await getTripOverview(context.database, tripId))
  const member = { id: ownMember.id, name: ownMember.name, isRemoved: false }
  try {
    await api.callEndpoint(TRIP_ENDPOINTS.createTrip, { tripId, details, member })
    return true
  }
  catch (error) {
    if (isApiError(error, 'trip_exists'))
      return false
    throw error
  }
}

/** Joins or creates the trip again. When neither is possible, it becomes an unshared copy until the next invitation. */
export async function recoverMembership(context: ServiceContext, api: ApiClient, tripId: string, invitations: TripInvitation[]) {
  if (invitations.some(invitation => invitation.tripId === tripId))
    await api.callEndpoint(TRIP_ENDPOINTS.joinTrip, { tripId })
  else if (!await recreateTrip(context, api, tripId))
    await deleteTripLink(context.database, tripId)
}

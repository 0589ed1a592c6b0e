import type { TestUser } from '@dev/test-users'
import type { TestContext } from '@test/support/test-context'
import { ACCOUNT_ENDPOINTS } from '@contracts/auth'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { loadSampleFriends } from '@dev/sample-data/friends'
import { createFriendship, signInTestUser } from '@dev/test-users'
import { seedJoinedTrip } from '@test/support/shared-trips'
import { seedSession, seedShare, VOICE_BYTES } from '@test/support/social'
import { seedExpense, seedTrip } from '@test/support/trips'
import { listRoutines } from '@/db/gym/routines'
import { findTrip } from '@/db/trips/trips'
import { queueTextMessage, queueVoiceMessage } from '@/services/chat/queue-message'
import { syncChat } from '@/services/chat/sync-chat'
import { syncFeed } from '@/services/feed/sync-feed'
import { syncFriends } from '@/services/friends/friends'
import { inviteFriend, removeTrip } from '@/services/trips/share-trip'
import { syncTrips } from '@/services/trips/sync-trips'

/** "Lisbon", whose dinner is on the server and whose tram tickets are not. */
async function seedSharedTrip(context: TestContext, friend: TestUser) {
  const seededTrip = await seedTrip(context)
  const { tripId, memberIds } = seededTrip
  await seedExpense(context, seededTrip)
  const trip = (await findTrip(context.database, tripId))!
  await inviteFriend(context, { trip, ownMemberId: memberIds[0]!, memberId: memberIds[1]!, userId: friend.userId })
  await seedExpense(context, seededTrip, { description: 'Tram tickets', amountMinorUnits: 900 })
}

/** A friend who has deleted their account, and a former friend whose trip `user` has left. */
async function seedEndedFriendships(context: TestContext, user: TestUser, deletedUser: TestUser, formerFriend: TestUser) {
  await createFriendship(user, deletedUser)
  await deletedUser.api.callEndpoint(ACCOUNT_ENDPOINTS.deleteAccount, {})
  await createFriendship(user, formerFriend)
  const { tripId } = await seedJoinedTrip(formerFriend, user)
  await syncTrips(context)
  await removeTrip(context, tripId)
  await syncTrips(context)
  await user.api.callEndpoint(FRIEND_ENDPOINTS.removeFriend, { userId: formerFriend.userId })
}

/** Signs in Ana. No live sync runs, so her two messages to Ben and her last expense stay unsent. */
export async function seedAccountData(context: TestContext) {
  const signInUser = (displayName: string) => signInTestUser(context.server, { subject: displayName, displayName })
  const [ana, ben, spammer] = await Promise.all([signInUser('Ana'), signInUser('Ben'), signInUser('Spammer')])
  await seedSession(context, ana)
  await loadSampleFriends(context)
  const threadId = await createFriendship(ana, ben)
  await seedShare(ana, ben, { subjectId: (await listRoutines(context.database))[0]!.id })
  await seedEndedFriendships(context, ana, await signInUser('Dev'), await signInUser('Eli'))
  await ana.api.callEndpoint(FRIEND_ENDPOINTS.reportUser, { userId: spammer.userId, reason: 'spam', details: 'Adverts' })
  await ana.api.callEndpoint(FRIEND_ENDPOINTS.blockUser, { userId: spammer.userId })
  await ana.api.callEndpoint(FRIEND_ENDPOINTS.createNearbyToken, {})
  await Promise.all([syncFriends(context), syncChat(context), syncFeed(context)])
  await seedSharedTrip(context, ben)
  await queueTextMessage(context, { threadId, body: 'See you at the station' })
  await queueVoiceMessage(context, { threadId, bytes: VOICE_BYTES, durationSec: 5 })
}

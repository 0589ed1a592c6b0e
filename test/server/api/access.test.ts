import type { Endpoint } from '@contracts/endpoint'
import type { TestUser } from '@dev/test-users'
import { randomUUID } from 'node:crypto'
import { ACCOUNT_ENDPOINTS } from '@contracts/auth'
import { CHAT_ENDPOINTS } from '@contracts/chat'
import { FEED_ENDPOINTS } from '@contracts/feed'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { MEDIA_TYPES } from '@contracts/media'
import { TRIP_ENDPOINTS } from '@contracts/trips'
import { createFriendship } from '@dev/test-users'
import { createMember, seedJoinedTrip, TRIP_DETAILS } from '@test/support/shared-trips'
import { fetchFriends, fetchShares, getOutcome, PHOTO_BYTES, seedShare, VOICE_BYTES } from '@test/support/social'
import { sendText, sendVoiceNote, setUpTestServer } from '@test/support/test-server'
import axios from 'axios'

const server = setUpTestServer()

const ENDPOINTS = { ...ACCOUNT_ENDPOINTS, ...FRIEND_ENDPOINTS, ...CHAT_ENDPOINTS, ...FEED_ENDPOINTS, ...TRIP_ENDPOINTS }

/** "other friend" was sent nothing. "former friend" and "blocked" had received everything before. */
const ROLES = ['owner', 'friend', 'other friend', 'stranger', 'former friend', 'blocked'] as const
type Role = typeof ROLES[number]

async function createCaller(role: Role, owner: TestUser, recipient: TestUser): Promise<TestUser> {
  if (role === 'owner')
    return owner
  const caller = role === 'other friend' || role === 'stranger' ? await server.createUser('Chloe') : recipient
  if (role === 'other friend')
    await createFriendship(owner, caller)
  if (role === 'former friend')
    await owner.api.callEndpoint(FRIEND_ENDPOINTS.removeFriend, { userId: caller.userId })
  if (role === 'blocked')
    await owner.api.callEndpoint(FRIEND_ENDPOINTS.blockUser, { userId: caller.userId })
  return caller
}

/** Ana sends Ben one of each kind of content. `input` addresses Ana and that content on every route. */
async function seedScenario(role: Role) {
  const { ana, ben, threadId } = await server.createFriends()
  const audioRef = await ana.api.uploadMedia('audio', VOICE_BYTES)
  const photoRef = await ana.api.uploadMedia('photo', PHOTO_BYTES)
  await sendVoiceNote(await server.connectSocket(ana), threadId, audioRef)
  const shareId = await seedShare(ana, ben, { photoRefs: [photoRef] })
  const { tripId, unlinkedMemberId: memberId } = await seedJoinedTrip(ana, ben)
  const { token } = await ana.api.callEndpoint(FRIEND_ENDPOINTS.createNearbyToken, {})
  const ids = { userId: ana.userId, code: ana.friendCode, token, threadId, shareId, tripId, memberId }
  const tripFields = { afterVersion: 0, changes: [], details: TRIP_DETAILS, member: createMember('Dev') }
  const input = { ...ids, ...tripFields, afterSequence: 0, allowSave: false }
  return { owner: ana, caller: await createCaller(role, ana, ben), mediaRefs: { audio: audioRef, photo: photoRef }, input }
}

type Scenario = Awaited<ReturnType<typeof seedScenario>>

const MEMBERS: Role[] = ['owner', 'friend']
const CHAT_READERS: Role[] = [...MEMBERS, 'former friend', 'blocked']
const UNBLOCKED_OTHERS: Role[] = ['friend', 'other friend', 'stranger', 'former friend']
const ALL_OTHERS: Role[] = [...UNBLOCKED_OTHERS, 'blocked']

const ALLOWED_ROLES_BY_ENDPOINT: [keyof typeof ENDPOINTS, Role[]][] = [
  ['findByCode', ['owner', ...UNBLOCKED_OTHERS]],
  ['findByNearbyToken', ['owner', ...UNBLOCKED_OTHERS]],
  ['sendRequest', UNBLOCKED_OTHERS],
  ['acceptRequest', ['friend', 'other friend']],
  ['deleteRequest', ALL_OTHERS],
  ['removeFriend', ALL_OTHERS],
  ['blockUser', ALL_OTHERS],
  ['unblockUser', ALL_OTHERS],
  ['listMessages', CHAT_READERS],
  ['updateShare', ['owner']],
  ['deleteShare', ['owner']],
  ['saveRoutine', ['friend']],
  ['createTrip', MEMBERS],
  ['getTripPage', MEMBERS],
  ['applyChanges', MEMBERS],
  ['cancelInvitation', MEMBERS],
  ['joinTrip', MEMBERS],
  ['leaveTrip', MEMBERS],
]

async function inviteCommonFriend({ owner, caller, input: { tripId, memberId } }: Scenario) {
  const invitee = await server.createUser('Dev')
  const { links } = await owner.api.callEndpoint(TRIP_ENDPOINTS.getTripPage, { tripId, afterVersion: 0 })
  for (const { userId } of links.filter(link => ![owner.userId, caller.userId].includes(link.userId)))
    await owner.api.callEndpoint(FRIEND_ENDPOINTS.removeFriend, { userId })
  await createFriendship(owner, invitee)
  await createFriendship(caller, invitee)
  await caller.api.callEndpoint(TRIP_ENDPOINTS.inviteFriend, { tripId, memberId, userId: invitee.userId })
}

const ACTIONS: { name: string, allowedRoles: Role[], runAction: (scenario: Scenario) => Promise<unknown> }[] = [
  ...ALLOWED_ROLES_BY_ENDPOINT.map(([name, allowedRoles]) => ({
    name,
    allowedRoles,
    runAction: ({ caller, input }: Scenario) => caller.api.callEndpoint(ENDPOINTS[name] as Endpoint, input),
  })),
  ...(['audio', 'photo'] as const).map(kind => ({
    name: `downloadMedia for ${kind}`,
    allowedRoles: kind === 'audio' ? CHAT_READERS : MEMBERS,
    runAction: ({ caller, mediaRefs }: Scenario) => caller.api.downloadMedia(kind, mediaRefs[kind]),
  })),
  { name: 'createShare', allowedRoles: ['friend', 'other friend'], runAction: ({ caller, owner }) => seedShare(caller, owner) },
  { name: 'inviteFriend', allowedRoles: MEMBERS, runAction: inviteCommonFriend },
  {
    name: 'reportUser',
    allowedRoles: [...ROLES],
    runAction: ({ caller, owner }) =>
      caller.api.callEndpoint(FRIEND_ENDPOINTS.reportUser, { userId: owner.userId, reason: 'spam', details: '' }),
  },
  {
    name: 'message:send',
    allowedRoles: MEMBERS,
    runAction: async ({ caller, input }) => sendText(await server.connectSocket(caller), input.threadId, 'Hello'),
  },
]

describe.each(ROLES)('the %s', (role) => {
  it.each(ACTIONS.filter(action => action.allowedRoles.includes(role)))('can call $name', async ({ runAction }) => {
    expect(await getOutcome(runAction(await seedScenario(role)))).toBe('ok')
  })

  it.each(ACTIONS.filter(action => !action.allowedRoles.includes(role)))('is refused $name', async ({ runAction }) => {
    const expectedCodes = role === 'owner' ? ['invalid_request', 'not_found'] : ['not_found', 'trip_exists']

    expect(expectedCodes).toContain(await getOutcome(runAction(await seedScenario(role))))
  })
})

describe('the lists', () => {
  it.each<[Role, object]>([
    ['owner', { friends: 1, threads: 1, shares: 0, trips: 1 }],
    ['friend', { friends: 1, threads: 1, shares: 1, trips: 1 }],
    ['other friend', { friends: 1, threads: 1, shares: 0, trips: 0 }],
    ['stranger', { friends: 0, threads: 0, shares: 0, trips: 0 }],
    ['former friend', { friends: 0, threads: 0, shares: 0, trips: 0 }],
    ['blocked', { friends: 0, threads: 0, shares: 0, trips: 0 }],
  ])('of the %s have the lengths %j', async (role, expectedLengths) => {
    const { caller } = await seedScenario(role)

    expect({
      friends: (await fetchFriends(caller)).length,
      threads: (await caller.api.callEndpoint(CHAT_ENDPOINTS.listThreads, {})).threads.length,
      shares: (await fetchShares(caller)).length,
      trips: (await caller.api.callEndpoint(TRIP_ENDPOINTS.listTrips, {})).trips.length,
    }).toEqual(expectedLengths)
  })
})

describe('a caller without a token', () => {
  const mediaRoutes = Object.values(MEDIA_TYPES)
    .flatMap(({ path }) => [{ method: 'post', path }, { method: 'get', path: `${path}/:ref` }])

  it.each([...Object.values(ENDPOINTS), ...mediaRoutes])('gets 401 from $method $path', async ({ method, path }) => {
    const url = server.getSettings().url + path.replace(/:\w+/g, randomUUID())

    const { status, data } = await axios({ method, url, validateStatus: null })

    expect({ status, code: data.error.code }).toEqual({ status: 401, code: 'unauthorized' })
  })

  it('cannot connect a socket', async () => {
    await expect(server.connectSocket({ token: '' })).rejects.toThrow('unauthorized')
  })
})

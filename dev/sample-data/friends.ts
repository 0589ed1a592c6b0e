import type { SharePayload } from '@contracts/feed'
import type { TestUser } from '@dev/test-users'
import type { ServiceContext } from '@/services/dependencies'
import { FEED_ENDPOINTS } from '@contracts/feed'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { TRIP_ENDPOINTS } from '@contracts/trips'
import { decodeDataUri } from '@dev/fakes/fake-file-store'
import { createSamplePhotoUri } from '@dev/fakes/fake-photo-picker'
import { createFakeVoiceBytes } from '@dev/fakes/fake-voice'
import { createFriendship, signInTestUser } from '@dev/test-users'
import { range } from 'es-toolkit/math/range'
import { createChatSocket, emitMessage } from '@/api/chat-socket'
import { toServiceUuid } from '@/domain/friends/nearby-uuid'
import { createSessionApi, getSession } from '@/services/auth/session'

const SAMPLE_EXERCISES = [
  { catalogueId: 'squat-barbell', name: 'Squat (Barbell)', weightKg: 90 },
  { catalogueId: 'bench-press-barbell', name: 'Bench Press (Barbell)', weightKg: 55 },
  { catalogueId: 'seated-row-cable', name: 'Seated Row (Cable)', weightKg: 45 },
  { catalogueId: null, name: 'Sandbag Lunge', weightKg: 20 },
].map(exercise => ({ ...exercise, setMetricKind: 'weight-reps' as const, setCount: 3 }))

const ITEM_DEFAULTS = { primaryMuscles: ['quads'], secondaryMuscles: [], equipment: 'other', reps: 8, restSec: 90 }

const SAMPLE_PAYLOADS: SharePayload[] = [
  { kind: 'streak', name: 'Social media', count: 12, period: 'daily' },
  { kind: 'goal', name: 'Read more', progress: 7, target: 20, unit: 'books' },
  {
    kind: 'routine',
    name: 'Full body A',
    items: SAMPLE_EXERCISES.map(exercise => ({ ...exercise, ...ITEM_DEFAULTS, supersetLetter: null })),
  },
  {
    kind: 'workout',
    name: 'Saturday session',
    durationSec: 3720,
    volumeKg: 5040,
    recordCount: 2,
    exercises: SAMPLE_EXERCISES.map(({ weightKg, ...exercise }) => ({
      ...exercise,
      bestSet: { weightKg, reps: 8, durationSec: null },
    })),
  },
]

function signInSampleUser({ server }: ServiceContext, displayName: string) {
  return signInTestUser(server, { subject: `sample-${displayName}`, displayName })
}

async function sendSampleMessages({ server, generateId }: ServiceContext, sender: TestUser, threadId: string) {
  const audioRef = await sender.api.uploadMedia('audio', createFakeVoiceBytes(8))
  const socket = createChatSocket(server, sender.token).connect()
  await emitMessage(socket, { id: generateId(), threadId, kind: 'voice', audioRef, durationSec: 8 }, server.timeoutMs)
  await emitMessage(socket, { id: generateId(), threadId, kind: 'text', body: 'Gym at six tomorrow?' }, server.timeoutMs)
  socket.disconnect()
}

async function publishSampleShares({ generateId }: ServiceContext, { api }: TestUser, recipientId: string) {
  for (const payload of SAMPLE_PAYLOADS) {
    const photoUris = range(payload.kind === 'workout' ? 3 : 0).map(createSamplePhotoUri)
    const photoRefs = await Promise.all(photoUris.map(uri => api.uploadMedia('photo', decodeDataUri(uri))))
    const share = { shareId: generateId(), payload, photoRefs, allowSave: true, recipientIds: [recipientId] }
    await api.callEndpoint(FEED_ENDPOINTS.createShare, share)
  }
}

async function sendTripInvitation(context: ServiceContext, { api, displayName }: TestUser) {
  const { generateId } = context
  const { profile } = getSession(context)
  const tripId = generateId()
  const member = { id: generateId(), name: profile.displayName, isRemoved: false }
  await api.callEndpoint(TRIP_ENDPOINTS.createTrip, {
    tripId,
    details: { name: 'Weekend in Porto', startDate: null, endDate: null, countryCodes: ['PT'] },
    member: { id: generateId(), name: displayName, isRemoved: false },
  })
  await api.callEndpoint(TRIP_ENDPOINTS.applyChanges, {
    tripId,
    changes: [{ kind: 'member', changeId: generateId(), member }],
  })
  await api.callEndpoint(TRIP_ENDPOINTS.inviteFriend, { tripId, memberId: member.id, userId: profile.userId })
}

/** Gives the signed-in user two friends, a friend request, messages, shares and a trip invitation. */
export async function loadSampleFriends(context: ServiceContext) {
  const { userId } = getSession(context).profile
  const ownUser = { userId, api: createSessionApi(context) }
  const maya = await signInSampleUser(context, 'Maya Okafor')
  await sendSampleMessages(context, maya, await createFriendship(ownUser, maya))
  await publishSampleShares(context, maya, userId)
  await sendTripInvitation(context, maya)
  await createFriendship(ownUser, await signInSampleUser(context, 'Tomás'))
  await (await signInSampleUser(context, 'Priya')).api.callEndpoint(FRIEND_ENDPOINTS.sendRequest, { userId })
}

/** Resolves with the UUID that another user's phone would advertise. */
export async function createSampleNearbyUuid(context: ServiceContext): Promise<string> {
  const { api } = await signInSampleUser(context, 'Noor')
  return toServiceUuid((await api.callEndpoint(FRIEND_ENDPOINTS.createNearbyToken, {})).token)
}

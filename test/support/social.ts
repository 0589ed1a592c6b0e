import type { NewShare, RoutinePayload, ShareListName } from '@contracts/feed'
import type { TestUser } from '@dev/test-users'
import type { TestContext } from './test-context'
import type { ServerSettings } from '@/platform/social-dependencies'
import { randomUUID } from 'node:crypto'
import { CHAT_ENDPOINTS } from '@contracts/chat'
import { FEED_ENDPOINTS } from '@contracts/feed'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { decodeDataUri } from '@dev/fakes/fake-file-store'
import { createSamplePhotoUri } from '@dev/fakes/fake-photo-picker'
import { createFakeVoiceBytes } from '@dev/fakes/fake-voice'
import { ApiError } from '@/api/api-error'
import { startSession } from '@/services/auth/session'
import { createTestContext } from './test-context'

export const PHOTO_BYTES = decodeDataUri(createSamplePhotoUri(0))
export const VOICE_BYTES = createFakeVoiceBytes(5)

export const ROUTINE_PAYLOAD: RoutinePayload = {
  kind: 'routine',
  name: 'Leg day',
  items: [{
    name: 'Squat (Barbell)',
    catalogueId: 'squat-barbell',
    primaryMuscles: ['quads'],
    secondaryMuscles: [],
    equipment: 'barbell',
    setMetricKind: 'weight-reps',
    setCount: 3,
    reps: 5,
    restSec: 120,
    supersetLetter: null,
  }],
}

/** `bytes` followed by zeros. */
export function padBytes(bytes: Uint8Array, byteCount: number): Uint8Array {
  const paddedBytes = new Uint8Array(byteCount)
  paddedBytes.set(bytes)
  return paddedBytes
}

/** A phone without React on which `user` is signed in. */
export async function createSignedInContext(server: ServerSettings, user: TestUser): Promise<TestContext> {
  const context = await createTestContext({ server })
  await seedSession(context, user)
  return context
}

export function seedSession(context: TestContext, { token, userId, displayName, friendCode, identityHash }: TestUser) {
  return startSession(context, { token, profile: { userId, displayName, friendCode, identityHash } })
}

/** Shares the routine "Leg day" and resolves with the share's ID. */
export async function seedShare(owner: TestUser, recipient: TestUser, overrides: Partial<NewShare> = {}): Promise<string> {
  const share = { shareId: randomUUID(), payload: ROUTINE_PAYLOAD, photoRefs: [], allowSave: true, ...overrides }
  await owner.api.callEndpoint(FEED_ENDPOINTS.createShare, { recipientIds: [recipient.userId], ...share })
  return share.shareId
}

/** Resolves with 'ok', or with the code of the `ApiError`. */
export function getOutcome(request: Promise<unknown>): Promise<string> {
  return request.then(() => 'ok', error => error instanceof ApiError ? error.code : Promise.reject(error))
}

export function fetchFriends(user: TestUser) {
  return user.api.callEndpoint(FRIEND_ENDPOINTS.listFriends, {})
}

export function fetchMessages(user: TestUser, threadId: string) {
  return user.api.callEndpoint(CHAT_ENDPOINTS.listMessages, { threadId, afterSequence: 0 })
}

export function fetchShares(user: TestUser, listName: ShareListName = 'received') {
  return user.api.callEndpoint(FEED_ENDPOINTS.listShares, { listName, limit: 100 })
}

import type { ProviderName } from '@contracts/auth'
import { Buffer } from 'node:buffer'
import { generateKeyPairSync, hash, randomUUID, sign } from 'node:crypto'
import { ACCOUNT_ENDPOINTS, CREATE_SESSION_ENDPOINT, PROVIDER_NAMES } from '@contracts/auth'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { TEST_LOGIN_ENDPOINTS } from '@dev/test-logins'
import { createFriendship, createOnlineApi, signInTestUser } from '@dev/test-users'
import { fetchTrip, seedJoinedTrip } from '@test/support/shared-trips'
import { getOutcome, PHOTO_BYTES, seedShare, VOICE_BYTES } from '@test/support/social'
import { sendText, sendVoiceNote, setUpTestServer } from '@test/support/test-server'
import { waitFor } from '@testing-library/react-native'

const server = setUpTestServer()

function createCredential(provider: ProviderName, claims = {}) {
  const input = { provider, subject: randomUUID(), claims }
  return createOnlineApi(server.getSettings()).callEndpoint(TEST_LOGIN_ENDPOINTS.createCredential, input)
}

function attemptSignIn(provider: ProviderName, credential: { idToken: string, nonce?: string }) {
  return getOutcome(createOnlineApi(server.getSettings()).callEndpoint(CREATE_SESSION_ENDPOINT, { ...credential, provider }))
}

async function setSessionExpiry(userId: string, interval: string) {
  const sql = 'UPDATE sessions SET expires_at = now() + $2::interval WHERE user_id = $1'
  await server.getDatabase().queryRows(sql, [userId, interval])
}

describe.each(PROVIDER_NAMES)('an ID token from %s', (provider) => {
  it('is accepted when valid', async () => {
    expect(await attemptSignIn(provider, await createCredential(provider))).toBe('ok')
  })

  it.each([
    ['has expired', { exp: 1 }],
    ['has the wrong audience', { aud: 'another.app' }],
    ['has the wrong issuer', { iss: 'https://issuer.invalid' }],
  ])('is rejected when it %s', async (_description, claims) => {
    expect(await attemptSignIn(provider, await createCredential(provider, claims))).toBe('unauthorized')
  })

  it('is rejected when unsigned', async () => {
    const { idToken, nonce } = await createCredential(provider)
    const unsignedToken = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${idToken.split('.')[1]}.`

    expect(await attemptSignIn(provider, { idToken: unsignedToken, nonce })).toBe('unauthorized')
  })

  it('is rejected when signed with another key', async () => {
    const { idToken, nonce } = await createCredential(provider)
    const signedText = idToken.slice(0, idToken.lastIndexOf('.'))
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
    const signature = sign('sha256', Buffer.from(signedText), privateKey).toString('base64url')

    expect(await attemptSignIn(provider, { idToken: `${signedText}.${signature}`, nonce })).toBe('unauthorized')
  })

  it('is rejected when malformed', async () => {
    expect(await attemptSignIn(provider, { idToken: 'not-a-token' })).toBe('unauthorized')
  })
})

describe('sign-in', () => {
  it('rejects an Apple ID token without its nonce', async () => {
    expect(await attemptSignIn('apple', { ...await createCredential('apple'), nonce: 'other' })).toBe('unauthorized')
  })

  it('keeps the profile of a returning user', async () => {
    const { subject, userId, friendCode } = await server.createUser('Ana')

    expect(await signInTestUser(server.getSettings(), { subject, displayName: 'Other' }))
      .toMatchObject({ userId, friendCode, displayName: 'Ana' })
  })

  it('creates two users for equal subjects of two providers', async () => {
    const { subject, userId } = await server.createUser('Ana', 'google')

    const appleUser = await signInTestUser(server.getSettings(), { subject, displayName: 'Ana', provider: 'apple' })

    expect(appleUser.userId).not.toBe(userId)
  })
})

describe('a session', () => {
  it('is stored only as a hash', async () => {
    const { userId, token } = await server.createUser('Ana')

    expect(await server.getDatabase().queryRows('SELECT token_hash FROM sessions WHERE user_id = $1', [userId]))
      .toEqual([{ token_hash: hash('sha256', token) }])
  })

  it('expires after the inactivity period', async () => {
    const { userId, api } = await server.createUser('Ana')

    await setSessionExpiry(userId, '-1 second')

    expect(await getOutcome(api.callEndpoint(ACCOUNT_ENDPOINTS.getProfile, {}))).toBe('unauthorized')
  })

  it('is extended by use', async () => {
    const { userId, api } = await server.createUser('Ana')
    await setSessionExpiry(userId, '1 hour')

    await api.callEndpoint(ACCOUNT_ENDPOINTS.getProfile, {})

    const sql = `SELECT FROM sessions WHERE user_id = $1 AND expires_at > now() + interval '179 days'`
    expect(await server.getDatabase().queryRows(sql, [userId])).toHaveLength(1)
  })

  it('survives the sign-out of another phone', async () => {
    const firstPhone = await server.createUser('Ana')
    const secondPhone = await signInTestUser(server.getSettings(), firstPhone)

    await firstPhone.api.callEndpoint(ACCOUNT_ENDPOINTS.deleteSession, {})

    expect(await getOutcome(secondPhone.api.callEndpoint(ACCOUNT_ENDPOINTS.getProfile, {}))).toBe('ok')
  })
})

describe.each(['deleteSession', 'deleteAccount'] as const)('%s', (endpointName) => {
  it('revokes the token', async () => {
    const { api } = await server.createUser('Ana')

    await api.callEndpoint(ACCOUNT_ENDPOINTS[endpointName], {})

    expect(await getOutcome(api.callEndpoint(ACCOUNT_ENDPOINTS.getProfile, {}))).toBe('unauthorized')
  })

  it('disconnects the sockets', async () => {
    const ana = await server.createUser('Ana')
    const socket = await server.connectSocket(ana)

    await ana.api.callEndpoint(ACCOUNT_ENDPOINTS[endpointName], {})

    await waitFor(() => expect(socket.connected).toBe(false))
  })
})

describe('account deletion', () => {
  /** Searches every column, binary ones included. */
  async function listTablesContaining(text: string): Promise<string[]> {
    const { queryRows } = server.getDatabase()
    const tables = await queryRows<{ name: string }>(`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`)
    const selects = tables.map(({ name }) => `SELECT '${name}' AS name FROM ${name} AS entry WHERE entry::text ~ $1`)
    const rows = await queryRows<{ name: string }>(selects.join(' UNION '), [`${text}|${Buffer.from(text).toString('hex')}`])
    return rows.map(row => row.name)
  }

  it('leaves no row that refers to the user', async () => {
    const { ana, ben, threadId } = await server.createFriends()
    const [chloe, dev] = [await server.createUser('Chloe'), await server.createUser('Dev')]
    const socket = await server.connectSocket(ana)
    await sendVoiceNote(socket, threadId, await ana.api.uploadMedia('audio', VOICE_BYTES))
    await sendText(socket, threadId, '語'.repeat(4000))
    await seedShare(ana, ben, { photoRefs: [await ana.api.uploadMedia('photo', PHOTO_BYTES)] })
    await seedShare(ben, ana)
    await seedJoinedTrip(ana, ben)
    await ana.api.callEndpoint(FRIEND_ENDPOINTS.createNearbyToken, {})
    await ana.api.callEndpoint(FRIEND_ENDPOINTS.sendRequest, { userId: chloe.userId })
    await createFriendship(dev, ana)
    await seedJoinedTrip(dev, ana)
    await dev.api.callEndpoint(FRIEND_ENDPOINTS.blockUser, { userId: ana.userId })
    await dev.api.callEndpoint(FRIEND_ENDPOINTS.reportUser, { userId: ana.userId, reason: 'spam', details: '' })
    await waitFor(async () => expect(await listTablesContaining(ana.userId)).toHaveLength(17))

    await ana.api.callEndpoint(ACCOUNT_ENDPOINTS.deleteAccount, {})

    expect(await listTablesContaining(ana.userId)).toEqual([])
  })

  it('keeps the expenses in a shared trip, under a name-only member', async () => {
    const { ana, ben } = await server.createFriends()
    const { tripId } = await seedJoinedTrip(ana, ben)

    await ana.api.callEndpoint(ACCOUNT_ENDPOINTS.deleteAccount, {})

    expect(await fetchTrip(ben, tripId)).toMatchObject({ expenses: [{ description: 'Dinner' }], links: [{ userId: ben.userId }] })
  })

  it('retains the reports about the user, without the profile', async () => {
    const { ana, ben } = await server.createFriends()
    await ben.api.callEndpoint(FRIEND_ENDPOINTS.reportUser, { userId: ana.userId, reason: 'spam', details: 'Adverts' })

    await ana.api.callEndpoint(ACCOUNT_ENDPOINTS.deleteAccount, {})

    expect(await server.getDatabase().queryRows('SELECT reported_id, details FROM reports WHERE reporter_id = $1', [ben.userId]))
      .toEqual([{ reported_id: null, details: 'Adverts' }])
  })

  it('revokes the Apple token', async () => {
    const { api, subject } = await server.createUser('Ana', 'apple')

    await api.callEndpoint(ACCOUNT_ENDPOINTS.deleteAccount, {})

    expect(await api.callEndpoint(TEST_LOGIN_ENDPOINTS.listRevokedTokens, {})).toContain(`refresh-${subject}`)
  })

  it('succeeds when Apple refuses the revocation', async () => {
    const { api } = await signInTestUser(server.getSettings(), { subject: 'unrevokable', displayName: 'Ana', provider: 'apple' })

    expect(await getOutcome(api.callEndpoint(ACCOUNT_ENDPOINTS.deleteAccount, {}))).toBe('ok')
  })
})

import type { TestFriends } from '@test/support/test-server'
import { randomUUID } from 'node:crypto'
import { ACCOUNT_ENDPOINTS } from '@contracts/auth'
import { CHAT_ENDPOINTS } from '@contracts/chat'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { createFriendship } from '@dev/test-users'
import { fetchMessages, getOutcome, VOICE_BYTES } from '@test/support/social'
import { sendText, sendVoiceNote, setUpTestServer } from '@test/support/test-server'
import { waitFor } from '@testing-library/react-native'
import { range } from 'es-toolkit'

const server = setUpTestServer({ MESSAGES_PER_MINUTE: '50' })

let ana: TestFriends['ana']
let ben: TestFriends['ben']
let threadId: string
let anaSocket: Awaited<ReturnType<typeof server.connectSocket>>
beforeEach(async () => {
  ({ ana, ben, threadId } = await server.createFriends())
  anaSocket = await server.connectSocket(ana)
})

describe('message:send', () => {
  it('is acknowledged with ok, id and sentAt', async () => {
    const id = randomUUID()

    expect(await anaSocket.emitWithAck('message:send', { id, threadId, kind: 'text', body: 'Hi' }))
      .toEqual({ ok: true, id, sentAt: expect.closeTo(Date.now(), -5) })
  })

  it('pushes message:new to the friend', async () => {
    const benSocket = await server.connectSocket(ben)

    await sendText(anaSocket, threadId, `Hi'); DROP TABLE messages; --`)

    await waitFor(() => expect(benSocket.receivedMessages)
      .toMatchObject([{ senderId: ana.userId, sequence: 1, body: `Hi'); DROP TABLE messages; --` }]))
  })

  it('stores concurrent repeats of an ID once', async () => {
    const id = randomUUID()

    await Promise.all(range(10).map(() => sendText(anaSocket, threadId, 'Hi', id)))

    expect(await fetchMessages(ben, threadId)).toHaveLength(1)
  })

  it('stores the same ID from two senders twice', async () => {
    const id = randomUUID()

    await sendText(anaSocket, threadId, 'From Ana', id)
    await sendText(await server.connectSocket(ben), threadId, 'From Ben', id)

    expect(await fetchMessages(ben, threadId)).toMatchObject([{ body: 'From Ana' }, { body: 'From Ben' }])
  })

  it('numbers concurrent messages without gaps', async () => {
    const benSocket = await server.connectSocket(ben)

    await Promise.all(range(40).map(index => sendText(index % 2 === 0 ? anaSocket : benSocket, threadId, 'Hi')))

    expect((await fetchMessages(ana, threadId)).map(message => message.sequence)).toEqual(range(1, 41))
  })

  it('acknowledges each of several concurrent messages separately', async () => {
    const threadIds = [threadId, randomUUID(), threadId]

    expect(await Promise.all(threadIds.map(id => getOutcome(sendText(anaSocket, id, 'Hi'))))).toEqual(['ok', 'not_found', 'ok'])
  })

  it('is refused on an open socket once the friendship has ended', async () => {
    await ben.api.callEndpoint(FRIEND_ENDPOINTS.removeFriend, { userId: ana.userId })

    expect(await getOutcome(sendText(anaSocket, threadId, 'Hi'))).toBe('not_found')
  })

  it.each([['blank', ' '], ['too long', 'a'.repeat(4001)]])('refuses a body that is %s', async (_description, body) => {
    expect(await getOutcome(sendText(anaSocket, threadId, body))).toBe('invalid_request')
  })

  it('replaces only the characters that PostgreSQL cannot store', async () => {
    await sendText(anaSocket, threadId, 'a\0💪\uD83D')

    expect(await fetchMessages(ben, threadId)).toMatchObject([{ body: 'a\uFFFD💪\uFFFD' }])
  })

  it('refuses a voice note above two minutes', async () => {
    const audioRef = await ana.api.uploadMedia('audio', VOICE_BYTES)

    expect(await getOutcome(sendVoiceNote(anaSocket, threadId, audioRef, 121))).toBe('invalid_request')
  })

  it('refuses the audio of another user', async () => {
    const audioRef = await ben.api.uploadMedia('audio', VOICE_BYTES)

    expect(await getOutcome(sendVoiceNote(anaSocket, threadId, audioRef))).toBe('media_not_found')
  })

  it('is refused above MESSAGES_PER_MINUTE', async () => {
    await Promise.all(range(50).map(() => sendText(anaSocket, threadId, 'Hi')))

    expect(await getOutcome(sendText(anaSocket, threadId, 'Hi'))).toBe('rate_limited')
  })
})

describe('a thread', () => {
  it('cannot be read by a user who has blocked the sender', async () => {
    await sendText(anaSocket, threadId, 'Hi')

    await ben.api.callEndpoint(FRIEND_ENDPOINTS.blockUser, { userId: ana.userId })

    expect(await getOutcome(fetchMessages(ben, threadId))).toBe('not_found')
  })

  it('keeps the name that a former friend had', async () => {
    await ana.api.callEndpoint(FRIEND_ENDPOINTS.removeFriend, { userId: ben.userId })

    await ana.api.callEndpoint(ACCOUNT_ENDPOINTS.updateProfile, { displayName: 'Private name' })

    expect(await ben.api.callEndpoint(CHAT_ENDPOINTS.listThreads, {})).toMatchObject({ readOnlyThreads: [{ friendName: 'Ana' }] })
  })

  it('has its history again when the friendship is renewed', async () => {
    await sendText(anaSocket, threadId, 'Hi')
    await ben.api.callEndpoint(FRIEND_ENDPOINTS.removeFriend, { userId: ana.userId })

    expect(await fetchMessages(ben, await createFriendship(ben, ana))).toMatchObject([{ body: 'Hi' }])
  })
})

describe('two server processes', () => {
  let secondProcess: Awaited<ReturnType<typeof server.startProcess>>
  beforeAll(async () => {
    secondProcess = await server.startProcess()
  })

  it.each([['a short message', 'Hi'], ['a message above 8,000 bytes', '語'.repeat(4000)]])('deliver %s', async (_name, body) => {
    const benSocket = await server.connectSocket(ben, secondProcess)

    await sendText(anaSocket, threadId, body)

    await waitFor(() => expect(benSocket.receivedMessages).toMatchObject([{ body }]))
  })

  it('deliver a broadcast of every size around 8,000 bytes', async () => {
    const senderSocket = await server.connectSocket(ana, await server.startProcess({ MESSAGES_PER_MINUTE: '1000' }))
    const benSocket = await server.connectSocket(ben, secondProcess)

    // The envelope adds between 300 and 600 bytes to the body.
    for (const paddingLength of range(300))
      await sendText(senderSocket, threadId, '語'.repeat(2467) + 'a'.repeat(paddingLength))

    await waitFor(() => expect(benSocket.receivedMessages.length).toBe(300))
  })

  it('store the messages that reach both at once only once', async () => {
    const sockets = [anaSocket, await server.connectSocket(ana, secondProcess)]

    for (const id of range(20).map(() => randomUUID()))
      await Promise.all(sockets.map(socket => sendText(socket, threadId, 'Hi', id)))

    expect((await fetchMessages(ben, threadId)).map(message => message.sequence)).toEqual(range(1, 21))
  })

  it('disconnect a socket after a sign-out on the other process', async () => {
    const benSocket = await server.connectSocket(ben, secondProcess)

    await ben.api.callEndpoint(ACCOUNT_ENDPOINTS.deleteSession, {})

    await waitFor(() => expect(benSocket.connected).toBe(false))
  })
})

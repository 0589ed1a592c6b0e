import type { TestUser } from '@dev/test-users'
import type { TestContext } from '@test/support/test-context'
import { randomUUID } from 'node:crypto'
import { ACCOUNT_ENDPOINTS } from '@contracts/auth'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { createSignedInContext, fetchMessages, getOutcome, VOICE_BYTES } from '@test/support/social'
import { sendText, setUpTestServer } from '@test/support/test-server'
import { waitFor } from '@testing-library/react-native'
import { difference, range } from 'es-toolkit'
import { listMessagePage } from '@/db/chat/messages'
import { updateOutboxMessage } from '@/db/chat/outbox'
import { findThread, listThreads } from '@/db/chat/threads'
import { queueTextMessage, queueVoiceMessage } from '@/services/chat/queue-message'
import { receiveMessage, syncChat } from '@/services/chat/sync-chat'
import { runBackgroundTasks } from '@/services/maintenance'

const RECOVERY_OPTIONS = { timeout: 40_000 }

const server = setUpTestServer({ MESSAGES_PER_MINUTE: '1000000' })

let ana: TestUser
let ben: TestUser
let threadId: string
let anaContext: TestContext
beforeEach(async () => {
  ({ ana, ben, threadId } = await server.createFriends())
  anaContext = await createSignedInContext(server.getSettings(), ana)
  await syncChat(anaContext)
})

async function listLocalMessages() {
  return (await listMessagePage(anaContext.database, threadId, null)).reverse()
}

async function sendFromBen(bodies: string[]) {
  const socket = await server.connectSocket(ben)
  for (const body of bodies)
    await sendText(socket, threadId, body)
}

describe('catching up', () => {
  it('downloads more than one page on connect', async () => {
    await sendFromBen(range(205).map(String))

    server.connectContext(anaContext)

    await waitFor(async () => expect(await findThread(anaContext.database, threadId)).toMatchObject({ unreadCount: 205 }))
  })

  it('shows each message once when events arrive late and twice', async () => {
    await sendFromBen(['One', 'Two', 'Three'])
    const [first, second, third] = await fetchMessages(ana, threadId)

    await Promise.all([first, third, second, third].map(message => receiveMessage(anaContext, message)))

    expect(await listLocalMessages()).toMatchObject([{ body: 'One' }, { body: 'Two' }, { body: 'Three' }])
  })

  it('marks the messages before a reply from another phone as read', async () => {
    await sendFromBen(['One', 'Two'])
    await sendText(await server.connectSocket(ana), threadId, 'Reply')
    await sendFromBen(['Three'])

    await syncChat(anaContext)

    expect(await findThread(anaContext.database, threadId)).toMatchObject({ unreadCount: 1 })
  })

  it('delivers a message that was acknowledged before an unfriending', async () => {
    await sendFromBen(['Goodbye'])
    await ben.api.callEndpoint(FRIEND_ENDPOINTS.removeFriend, { userId: ana.userId })

    await syncChat(anaContext)

    expect(await findThread(anaContext.database, threadId)).toMatchObject({ isOpen: false, lastMessage: { body: 'Goodbye' } })
  })

  it('previews a received message that is newer than a failed one', async () => {
    await queueTextMessage(anaContext, { threadId, body: 'Failed' })
    await updateOutboxMessage(anaContext.database, (await listLocalMessages())[0]!.id, { state: 'failed', sentAt: Date.now() })
    await sendFromBen(['Newer'])

    await syncChat(anaContext)

    expect(await findThread(anaContext.database, threadId)).toMatchObject({ lastMessage: { body: 'Newer' } })
  })

  it('removes the thread of a deleted account', async () => {
    await sendFromBen(['One'])
    await syncChat(anaContext)
    expect(await listThreads(anaContext.database)).toHaveLength(1)

    await ben.api.callEndpoint(ACCOUNT_ENDPOINTS.deleteAccount, {})

    await syncChat(anaContext)

    expect(await listThreads(anaContext.database)).toEqual([])
  })
})

describe('the background task', () => {
  async function listChatNotifications() {
    return (await anaContext.notifications.listPendingNotifications()).filter(({ channel }) => channel === 'messages')
  }

  beforeEach(async () => {
    await anaContext.notifications.requestPermission()
    await sendFromBen(['One', 'Two'])
  })

  it('posts one notification for a chat with new messages', async () => {
    await runBackgroundTasks(anaContext)

    expect(await listChatNotifications())
      .toMatchObject([{ title: 'Ben', body: '2 unread messages', target: { name: 'Chat', params: { threadId } } }])
  })

  it('does not announce the same messages twice', async () => {
    await runBackgroundTasks(anaContext)
    expect(await listChatNotifications()).toHaveLength(1)

    await anaContext.notifications.deleteAllNotifications()

    await runBackgroundTasks(anaContext)

    expect(await listChatNotifications()).toEqual([])
  })

  it('succeeds without a connection', async () => {
    anaContext.connectivity.setConnected(false)

    await expect(runBackgroundTasks(anaContext)).resolves.toBeUndefined()
  })
})

describe('the outbox', () => {
  it('stores a message once after a lost acknowledgement', async () => {
    await queueTextMessage(anaContext, { threadId, body: 'Hi' })
    const [queuedMessage] = await listLocalMessages()
    await sendText(await server.connectSocket(ana), threadId, 'Hi', queuedMessage!.id)
    await queueTextMessage(anaContext, { threadId, body: 'Again' })

    server.connectContext(anaContext)

    await waitFor(async () => expect(await listLocalMessages())
      .toMatchObject([{ body: 'Hi', sequence: 1 }, { body: 'Again', sequence: 2 }]))
  })

  it('uploads a voice note once across failed attempts', async () => {
    const { queryRows } = server.getDatabase()
    await queueVoiceMessage(anaContext, { threadId, bytes: VOICE_BYTES, durationSec: 5 })
    await queryRows('DELETE FROM friendships WHERE thread_id = $1', [threadId])

    server.connectContext(anaContext)
    await waitFor(async () => {
      anaContext.clock.advanceBy(9000)
      expect(await listLocalMessages()).toMatchObject([{ state: 'failed' }])
    })

    expect(await queryRows('SELECT FROM media WHERE owner_id = $1', [ana.userId])).toHaveLength(1)
  })

  it('delivers every message once and in order across a server restart', async () => {
    const expectedBodies = range(150).map(String)
    for (const body of expectedBodies)
      await queueTextMessage(anaContext, { threadId, body })
    const benSocket = await server.connectSocket(ben)

    server.connectContext(anaContext)
    await new Promise(resolve => benSocket.once('message:new', resolve))
    await server.restartMainProcess()
    expect((await fetchMessages(ben, threadId)).length).toBeLessThan(150)

    await waitFor(async () => {
      anaContext.clock.advanceBy(9000)
      expect((await fetchMessages(ben, threadId)).map(message => message.body)).toEqual(expectedBodies)
    }, RECOVERY_OPTIONS)
  })
})

describe('when PostgreSQL drops every connection under load', () => {
  const acknowledgedIds: string[] = []

  beforeEach(async () => {
    acknowledgedIds.length = 0
    server.connectContext(anaContext)
    const benSocket = await server.connectSocket(ben, await server.startProcess())
    let isLoadRunning = true
    const pendingLoad = Promise.all(range(8).map(async function sendRepeatedly(): Promise<void> {
      const id = randomUUID()
      if (await getOutcome(sendText(benSocket, threadId, 'Load', id)) === 'ok')
        acknowledgedIds.push(id)
      return isLoadRunning ? sendRepeatedly() : undefined
    }))
    await waitFor(() => expect(acknowledgedIds.length).toBeGreaterThan(50))

    await server.getDatabase().queryRows(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`,
    )

    const expectedCount = acknowledgedIds.length + 50
    await waitFor(() => expect(acknowledgedIds.length).toBeGreaterThan(expectedCount), RECOVERY_OPTIONS)
    isLoadRunning = false
    await pendingLoad
  })

  it('a friend on another process still receives every acknowledged message', async () => {
    await waitFor(async () => {
      const rows = await anaContext.database.listRows<{ id: string }>('SELECT id FROM messages')
      expect(difference(acknowledgedIds, rows.map(row => row.id))).toEqual([])
    }, RECOVERY_OPTIONS)
  })

  it('the server can still shut down cleanly', async () => {
    const exitCode = await server.getMainProcess().stop('SIGTERM')
    await server.restartMainProcess()

    expect(exitCode).toBe(0)
  })
})

import type { StandInBehavior } from '@dev/stand-in-chat-server'
import type { TestContext } from '@test/support/test-context'
import { randomUUID } from 'node:crypto'
import { startStandInChatServer } from '@dev/stand-in-chat-server'
import { createTestContext } from '@test/support/test-context'
import { waitFor } from '@testing-library/react-native'
import { delay } from 'es-toolkit'
import { listMessagePage } from '@/db/chat/messages'
import { updateOpenThreads } from '@/db/chat/threads'
import { MS_PER_HOUR } from '@/domain/date'
import { startSession } from '@/services/auth/session'
import { startLiveSync } from '@/services/sync/live-sync'
import { queueTextMessage, resendMessage } from './queue-message'

const TIMEOUT_MS = 2000
/** Exceeds the duration of one attempt on loopback. */
const IDLE_WAIT_MS = 200
const threadId = randomUUID()

let server: Awaited<ReturnType<typeof startStandInChatServer>>
let context: TestContext
let stopSync: () => void

beforeEach(async () => {
  server = await startStandInChatServer()
  context = await createTestContext({ server: { url: server.url, timeoutMs: TIMEOUT_MS } })
  const profile = { userId: randomUUID(), displayName: 'Ana', friendCode: 'AAAAAAAA', identityHash: 'ana' }
  await startSession(context, { token: 'token', profile })
  await updateOpenThreads(context.database, [{ id: threadId, friendId: randomUUID(), friendName: 'Ben' }])
  stopSync = startLiveSync(context, 'token', (error) => {
    throw error
  })
})

afterEach(async () => {
  stopSync()
  await server.stop()
})

function queueText(body: string) {
  return queueTextMessage(context, { threadId, body })
}

function waitForOutbox(expectedRows: { state: string, failureCount: number }[]) {
  const sql = 'SELECT state, failure_count AS failureCount FROM outbox_messages ORDER BY position'
  return waitFor(async () => expect(await context.database.listRows(sql)).toEqual(expectedRows))
}

async function exhaustAttempts() {
  await waitForOutbox([{ state: 'sending', failureCount: 1 }])
  context.clock.advanceBy(3000)
  await waitForOutbox([{ state: 'sending', failureCount: 2 }])
  context.clock.advanceBy(9000)
  await waitForOutbox([{ state: 'failed', failureCount: 3 }])
}

describe('the outbox', () => {
  it('sends in order when acknowledgements are slow', async () => {
    server.setBehavior({ kind: 'acknowledge', delayMs: 100 })

    for (const body of ['One', 'Two', 'Three'])
      await queueText(body)

    await waitFor(() => expect(server.receivedMessages).toMatchObject([{ body: 'One' }, { body: 'Two' }, { body: 'Three' }]))
  })

  it.each<[string, StandInBehavior]>([
    ['refusal', { kind: 'refuse' }],
    ['dropped connection', { kind: 'drop' }],
    ['timeout', { kind: 'acknowledge', delayMs: MS_PER_HOUR }],
  ])('marks a message failed on the third %s', async (_description, behavior) => {
    server.setBehavior(behavior)

    await queueText('Hi')

    await exhaustAttempts()
  })

  it('marks a message failed when the server is unreachable', async () => {
    await server.stop()

    await queueText('Hi')

    await exhaustAttempts()
  })

  it('sends nothing, not even a later message, before the backoff ends', async () => {
    server.setBehavior({ kind: 'refuse' })
    await queueText('One')
    await waitForOutbox([{ state: 'sending', failureCount: 1 }])

    await queueText('Two')
    context.clock.advanceBy(2999)
    await delay(IDLE_WAIT_MS)

    expect(server.receivedMessages).toHaveLength(1)
  })

  it('ends the backoff when the clock is set back', async () => {
    server.setBehavior({ kind: 'refuse' })
    await queueText('Hi')
    await waitForOutbox([{ state: 'sending', failureCount: 1 }])

    context.clock.advanceBy(-MS_PER_HOUR)

    await waitForOutbox([{ state: 'sending', failureCount: 2 }])
  })

  it('retries on a new connection after a timeout', async () => {
    await queueText('One')
    await waitForOutbox([{ state: 'sent', failureCount: 0 }])
    server.ignoreOpenConnections()
    await queueText('Two')
    await waitForOutbox([{ state: 'sent', failureCount: 0 }, { state: 'sending', failureCount: 1 }])

    context.clock.advanceBy(3000)

    await waitForOutbox([{ state: 'sent', failureCount: 0 }, { state: 'sent', failureCount: 1 }])
  })

  it('resends a failed message with the same ID', async () => {
    server.setBehavior({ kind: 'refuse' })
    await queueText('Hi')
    await exhaustAttempts()
    server.setBehavior({ kind: 'acknowledge', delayMs: 0 })
    const message = (await listMessagePage(context.database, threadId, null))[0]!

    await resendMessage(context, message)

    await waitForOutbox([{ state: 'sent', failureCount: 0 }])
    expect(server.receivedMessages.map(({ id }) => id)).toEqual([message.id, message.id, message.id, message.id])
  })

  it('uses no attempts while offline', async () => {
    context.connectivity.setConnected(false)
    await queueText('Hi')
    await delay(TIMEOUT_MS + IDLE_WAIT_MS)

    context.connectivity.setConnected(true)

    await waitForOutbox([{ state: 'sent', failureCount: 0 }])
  })

  it('does not count an attempt that a disconnection interrupts', async () => {
    server.setBehavior({ kind: 'acknowledge', delayMs: MS_PER_HOUR })
    await queueText('Hi')
    await waitFor(() => expect(server.receivedMessages).toHaveLength(1))

    context.connectivity.setConnected(false)
    server.setBehavior({ kind: 'acknowledge', delayMs: 0 })
    context.connectivity.setConnected(true)

    await waitForOutbox([{ state: 'sent', failureCount: 0 }])
  })
})

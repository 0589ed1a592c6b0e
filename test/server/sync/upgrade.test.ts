import type { ServerProcess, TestDatabase } from '@test/support/server-process'
import type { TestContext } from '@test/support/test-context'
import { CHAT_ENDPOINTS } from '@contracts/chat'
import { FEED_ENDPOINTS } from '@contracts/feed'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { TRIP_ENDPOINTS } from '@contracts/trips'
import { createReleaseEnvironment, openReleaseFixture, readReleaseFile, RELEASE_VERSIONS } from '@test/support/release-fixture'
import { createTestDatabase, startServerProcess } from '@test/support/server-process'
import { createTestContext } from '@test/support/test-context'
import { waitFor } from '@testing-library/react-native'
import { findCursor } from '@/db/chat/threads'
import { createDatabase } from '@/db/database'
import { SERVER_TIMEOUT_MS } from '@/platform/social-dependencies'
import { createSessionApi, getSession } from '@/services/auth/session'
import { startLiveSync } from '@/services/sync/live-sync'
import { syncTrips } from '@/services/trips/sync-trips'

let database: TestDatabase
let serverProcess: ServerProcess
let context: TestContext

async function startReleaseServer(version: string) {
  database = await createTestDatabase()
  await database.queryRows(readReleaseFile(version, 'server.sql').toString())
  // The server uses the real clock, on which the recorded sessions expire.
  await database.queryRows(`UPDATE sessions SET expires_at = now() + interval '1 day'`)
  serverProcess = await startServerProcess({ DATABASE_URL: database.url })
  context = await openReleaseFixture(version, { server: { url: serverProcess.url, timeoutMs: SERVER_TIMEOUT_MS } })
}

async function stopReleaseServer() {
  await serverProcess?.stop()
  await database?.drop()
}

async function fetchMessagesWith(friendName: string) {
  const api = createSessionApi(context)
  const { threads } = await api.callEndpoint(CHAT_ENDPOINTS.listThreads, {})
  const threadId = threads.find(thread => thread.friendName === friendName)!.id
  return api.callEndpoint(CHAT_ENDPOINTS.listMessages, { threadId, afterSequence: 0 })
}

describe.each(RELEASE_VERSIONS)('the server on the database of release %s', (version) => {
  beforeAll(() => startReleaseServer(version))
  afterAll(stopReleaseServer)

  it('lists the friends', async () => {
    const friends = await createSessionApi(context).callEndpoint(FRIEND_ENDPOINTS.listFriends, {})

    expect(friends.map(({ displayName, status }) => `${displayName}: ${status}`).sort())
      .toEqual(['Ben: accepted', 'Maya Okafor: accepted', 'Priya: incoming', 'Spammer: blocked', 'Tomás: accepted'])
  })

  it('lists the messages', async () => {
    expect(await fetchMessagesWith('Maya Okafor')).toMatchObject([{ durationSec: 8 }, { body: 'Gym at six tomorrow?' }])
  })

  it('has the message of the migrated chat cursor, so that no thread is recovered', async () => {
    const { id: messageId, threadId, sequence, sentAt } = (await fetchMessagesWith('Maya Okafor')).at(-1)!

    expect(await findCursor(context.database, threadId)).toEqual({ sequence, messageId, sentAt })
  })

  it('lists the shares', async () => {
    const shares = await createSessionApi(context).callEndpoint(FEED_ENDPOINTS.listShares, { listName: 'received', limit: 10 })

    expect(shares.map(share => share.payload.name)).toEqual(['Saturday session', 'Full body A', 'Read more', 'Social media'])
  })

  it('receives the trip change that the phone had not sent', async () => {
    const { tripId } = await context.database.getRow<{ tripId: string }>(`SELECT id AS tripId FROM trips WHERE name = 'Lisbon'`)

    await syncTrips(context)

    const { expenses } = await createSessionApi(context).callEndpoint(TRIP_ENDPOINTS.getTripPage, { tripId, afterVersion: 0 })
    expect(expenses).toMatchObject([{ description: 'Dinner' }, { description: 'Tram tickets', amountMinorUnits: 900 }])
  })

  it('receives the messages that the phone had not sent', async () => {
    const stopLiveSync = startLiveSync(context, getSession(context).token, context.reportCrash)

    await waitFor(
      async () => expect(await fetchMessagesWith('Ben')).toMatchObject([{ body: 'See you at the station' }, { durationSec: 5 }]),
    ).finally(stopLiveSync)
  })
})

describe('a trip edit that release 1.0.0 queued without a base version', () => {
  beforeAll(() => startReleaseServer('1.0.0'))
  afterAll(stopReleaseServer)

  it('reaches the server', async () => {
    const environment = await createReleaseEnvironment('1.0.0')
    await createDatabase(await environment.openSqlDriver()).executeScript(`
      UPDATE expenses SET description = 'Supper' WHERE description = 'Dinner';
      INSERT INTO trip_changes SELECT trip_id, 'expense', id, id, 0 FROM expenses WHERE description = 'Supper';
    `)

    await syncTrips(await createTestContext({ ...environment, server: context.server }))

    expect(await database.queryRows(`SELECT FROM trip_expenses WHERE expense ->> 'description' = 'Supper'`)).toHaveLength(1)
  })
})

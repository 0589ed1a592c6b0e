import type { TestUser } from '@dev/test-users'
import type { TestContext } from '@test/support/test-context'
import type { TestFriends } from '@test/support/test-server'
import type { SeededTrip } from '@test/support/trips'
import { execFileSync } from 'node:child_process'
import { ACCOUNT_ENDPOINTS } from '@contracts/auth'
import { createFriendship, signInTestUser } from '@dev/test-users'
import { fetchTrip } from '@test/support/shared-trips'
import { createSignedInContext, fetchMessages, seedSession, VOICE_BYTES } from '@test/support/social'
import { sendText, setUpTestServer } from '@test/support/test-server'
import { editExpense, inviteMember, readExpensesById, syncPhones } from '@test/support/trip-phones'
import { seedExpense, seedTrip } from '@test/support/trips'
import { waitFor } from '@testing-library/react-native'
import { range } from 'es-toolkit'
import { listMessagePage } from '@/db/chat/messages'
import { countUnsentMessages, findNextOutboxMessage, updateOutboxMessage } from '@/db/chat/outbox'
import { findThread } from '@/db/chat/threads'
import { listConflicts } from '@/db/trips/trip-conflicts'
import { findTrip } from '@/db/trips/trips'
import { queueTextMessage, queueVoiceMessage } from '@/services/chat/queue-message'
import { syncChat } from '@/services/chat/sync-chat'
import { deleteExpense } from '@/services/trips/edit-trip'
import { joinTrip, leaveTrip } from '@/services/trips/share-trip'

const server = setUpTestServer()

let friends: TestFriends
let anaContext: TestContext
let benContext: TestContext
beforeEach(async () => {
  friends = await server.createFriends()
  anaContext = await createSignedInContext(server.getSettings(), friends.ana)
  benContext = await createSignedInContext(server.getSettings(), friends.ben)
})

/** Dumps the database now, and returns the function that restores it as docs/development/server.md describes. */
function dumpServer() {
  const { url, queryRows } = server.getDatabase()
  const dump = execFileSync('pg_dump', ['--format=custom', url])
  return async () => {
    await server.getMainProcess().stop()
    await queryRows('DROP SCHEMA public CASCADE; CREATE SCHEMA public')
    execFileSync('pg_restore', ['--no-owner', '--no-privileges', '--single-transaction', `--dbname=${url}`], { input: dump })
    await server.restartMainProcess()
  }
}

describe('a chat, after the server was restored from an older dump', () => {
  async function sendToAna(sender: TestUser, threadId: string, bodies: string[]) {
    const socket = await server.connectSocket(sender)
    for (const body of bodies)
      await sendText(socket, threadId, body)
    await syncChat(anaContext)
  }

  async function listBodies(threadId: string) {
    return (await listMessagePage(anaContext.database, threadId, null)).map(message => message.body).reverse()
  }

  it.each([
    ['is behind', ['New 1']],
    ['has reached', ['New 1', 'New 2']],
    ['has passed', ['New 1', 'New 2', 'New 3']],
  ])('keeps its history and receives new messages when the server %s its cursor', async (_description, newBodies) => {
    const { ben, threadId } = friends
    await sendToAna(ben, threadId, ['Old'])
    const restoreServer = dumpServer()
    await sendToAna(ben, threadId, ['Lost 1', 'Lost 2'])
    await restoreServer()

    await sendToAna(ben, threadId, newBodies)

    expect(await listBodies(threadId)).toEqual(['Old', 'Lost 1', 'Lost 2', ...newBodies])
  })

  it('sends again a message that was acknowledged and then lost', async () => {
    await syncChat(benContext)
    await queueTextMessage(benContext, { threadId: friends.threadId, body: 'Lost' })
    const [message] = await listMessagePage(benContext.database, friends.threadId, null)
    await updateOutboxMessage(benContext.database, message!.id, { state: 'sent' })

    server.connectContext(benContext)
    server.connectContext(anaContext)

    await waitFor(async () => expect(await listBodies(friends.threadId)).toEqual(['Lost']))
  })

  it('continues when a lost friendship is made again', async () => {
    const chloe = await server.createUser('Chloe')
    const restoreServer = dumpServer()
    const threadId = await createFriendship(friends.ana, chloe)
    await sendToAna(chloe, threadId, ['Lost'])
    await restoreServer()
    await syncChat(anaContext)

    await sendToAna(chloe, await createFriendship(friends.ana, chloe), ['New'])

    expect(await listBodies(threadId)).toEqual(['Lost', 'New'])
  })

  it('stays on the phone of a user whose account was lost', async () => {
    const restoreServer = dumpServer()
    const chloe = await server.createUser('Chloe')
    const chloeContext = await createSignedInContext(server.getSettings(), chloe)
    const threadId = await createFriendship(friends.ana, chloe)
    await sendToAna(chloe, threadId, ['Lost'])
    await syncChat(chloeContext)
    await restoreServer()

    await seedSession(chloeContext, await signInTestUser(server.getSettings(), chloe))
    await syncChat(chloeContext)

    expect(await findThread(chloeContext.database, threadId)).toMatchObject({ isOpen: false, lastMessage: { body: 'Lost' } })
  })
})

describe('a sent message that the server no longer has', () => {
  function listMessages(context: TestContext, threadId = friends.threadId) {
    return listMessagePage(context.database, threadId, null)
  }

  /** Connects the phone until it has stored the server's copy of each queued message. */
  async function flushOutbox(context: TestContext) {
    const stopSync = server.connectContext(context)
    await waitFor(async () => expect(await context.database.listRows('SELECT id FROM outbox_messages')).toEqual([]))
    stopSync()
  }

  async function sendFromPhone(context: TestContext, body: string, threadId = friends.threadId) {
    await syncChat(context)
    await queueTextMessage(context, { threadId, body })
    await flushOutbox(context)
  }

  async function reconnectPhones(...contexts: TestContext[]) {
    for (const context of contexts) {
      await syncChat(context)
      await flushOutbox(context)
    }
  }

  async function recreateAccount(user: TestFriends['ana']) {
    await user.api.callEndpoint(ACCOUNT_ENDPOINTS.deleteAccount, {})
    return signInTestUser(server.getSettings(), user)
  }

  /** Has the effect of a restore on the thread, and is faster. */
  async function deleteMessagesAfter(sequence: number) {
    const { queryRows } = server.getDatabase()
    await queryRows('DELETE FROM media WHERE owner_id = $1', [friends.ben.userId])
    await queryRows('DELETE FROM messages WHERE thread_id = $1 AND sequence > $2', [friends.threadId, sequence])
    await queryRows('UPDATE threads SET last_sequence = $2 WHERE id = $1', [friends.threadId, sequence])
  }

  it('reaches a recipient who had not downloaded it', async () => {
    await sendFromPhone(benContext, 'Old')
    await sendFromPhone(benContext, 'Lost 1')
    await sendFromPhone(benContext, 'Lost 2')
    await deleteMessagesAfter(1)

    await reconnectPhones(benContext, anaContext)

    expect(await listMessages(anaContext)).toMatchObject([{ body: 'Lost 2' }, { body: 'Lost 1' }, { body: 'Old' }])
  })

  it('keeps its position and time on a phone that had downloaded it', async () => {
    await sendFromPhone(anaContext, 'Question')
    await sendFromPhone(benContext, 'Reply')
    await syncChat(anaContext)
    const expectedMessages = await listMessages(anaContext)
    await deleteMessagesAfter(0)

    await reconnectPhones(benContext, anaContext)

    expect(await fetchMessages(friends.ana, friends.threadId)).toHaveLength(2)
    expect(await listMessages(anaContext)).toEqual(expectedMessages)
  })

  it('hides no new message when it gets its former sequence number again', async () => {
    await sendFromPhone(anaContext, 'Question')
    await sendFromPhone(benContext, 'Reply')
    await syncChat(anaContext)
    await deleteMessagesAfter(0)
    await sendText(await server.connectSocket(friends.ben), friends.threadId, 'New')

    await reconnectPhones(benContext, anaContext)

    expect(await listMessages(anaContext)).toMatchObject([{ body: 'New' }, { body: 'Reply' }, { body: 'Question' }])
  })

  describe('while it is queued again', () => {
    beforeEach(async () => {
      await sendFromPhone(benContext, 'Lost')
      await deleteMessagesAfter(0)
      await syncChat(benContext)
      await queueTextMessage(benContext, { threadId: friends.threadId, body: 'New' })
    })

    it('is listed once', async () => {
      expect(await listMessages(benContext)).toMatchObject([{ body: 'New', state: 'sending' }, { body: 'Lost', state: 'sent' }])
    })

    it('does not delay a new message', async () => {
      expect(await findNextOutboxMessage(benContext.database)).toMatchObject({ body: 'New' })
    })

    it('is not counted as unsent', async () => {
      expect(await countUnsentMessages(benContext.database)).toBe(1)
    })
  })

  it('has its audio again for a recipient who had not played it', async () => {
    await syncChat(benContext)
    await queueVoiceMessage(benContext, { threadId: friends.threadId, bytes: VOICE_BYTES, durationSec: 5 })
    await reconnectPhones(benContext, anaContext)
    await deleteMessagesAfter(0)

    await reconnectPhones(benContext, anaContext)

    const [message] = await listMessages(anaContext)
    expect(await friends.ana.api.downloadMedia('audio', message!.audioRef!)).toEqual(VOICE_BYTES)
  })

  it.each([
    ['the sender has', false],
    ['both users have', true],
  ])('is not uploaded by a second phone after %s deleted and recreated their account', async (_description, isAnaDeleted) => {
    await sendFromPhone(benContext, 'Deleted')
    const ben = await recreateAccount(friends.ben)
    const ana = isAnaDeleted ? await recreateAccount(friends.ana) : friends.ana
    const threadId = await createFriendship(ana, ben)
    await seedSession(benContext, ben)

    await sendFromPhone(benContext, 'New', threadId)

    expect(await fetchMessages(ana, threadId)).toMatchObject([{ body: 'New' }])
  })
})

describe('a trip, after the server was restored from an older dump', () => {
  let trip: SeededTrip
  let tripId: string
  let expenseId: string

  async function shareTrip() {
    trip = await seedTrip(anaContext)
    tripId = trip.tripId
    expenseId = await seedExpense(anaContext, trip, { amountMinorUnits: 9000 })
    await inviteMember(anaContext, trip, friends.ben)
    await joinTrip(benContext, tripId)
    await syncPhones(anaContext)
  }

  it('recovers the lost additions, edits and deletions', async () => {
    await shareTrip()
    const deletedId = await seedExpense(anaContext, trip)
    await syncPhones(anaContext)
    const restoreServer = dumpServer()
    await editExpense(anaContext, tripId, expenseId, { amountMinorUnits: 12_000 })
    await deleteExpense(anaContext, { tripId, expenseId: deletedId })
    await seedExpense(benContext, trip, { description: 'Taxi' })
    await syncPhones(anaContext, benContext)
    const expectedExpenses = await readExpensesById(anaContext, tripId)
    await restoreServer()

    const newContext = await createSignedInContext(server.getSettings(), friends.ben)
    await syncPhones(anaContext, benContext, newContext)

    expect(await readExpensesById(newContext, tripId)).toEqual(expectedExpenses)
    expect(await findTrip(benContext.database, tripId)).toMatchObject({ pendingChangeCount: 0, unresolvedChangeCount: 0 })
  })

  it('converges when the server has since made more changes than it lost', async () => {
    await shareTrip()
    const restoreServer = dumpServer()
    await seedExpense(anaContext, trip)
    await syncPhones(anaContext)
    await restoreServer()
    await Promise.all(range(10).map(() => seedExpense(benContext, trip)))

    await syncPhones(benContext, anaContext)

    expect(Object.keys(await readExpensesById(anaContext, tripId))).toHaveLength(12)
    expect(await readExpensesById(benContext, tripId)).toEqual(await readExpensesById(anaContext, tripId))
  })

  it('shows a conflict between a lost edit and a newer one', async () => {
    await shareTrip()
    const restoreServer = dumpServer()
    await editExpense(anaContext, tripId, expenseId, { amountMinorUnits: 12_000 })
    await syncPhones(anaContext)
    await restoreServer()
    await editExpense(benContext, tripId, expenseId, { amountMinorUnits: 10_000 })

    await syncPhones(benContext, anaContext)

    expect(await listConflicts(anaContext.database, tripId))
      .toMatchObject([{ record: { amountMinorUnits: 10_000 }, ownRecord: { amountMinorUnits: 12_000 } }])
  })

  it('is shared again when the dump predates it', async () => {
    const restoreServer = dumpServer()
    await shareTrip()
    await restoreServer()

    await syncPhones(benContext, anaContext)

    expect(await fetchTrip(friends.ana, tripId))
      .toMatchObject({ expenses: [{ description: 'Dinner' }], links: [{ status: 'joined' }, { status: 'joined' }] })
  })

  it('does not receive the private copy of a member who had left', async () => {
    await shareTrip()
    const restoreServer = dumpServer()
    await leaveTrip(benContext, tripId)
    await seedExpense(benContext, trip, { description: 'Private' })
    await restoreServer()

    await syncPhones(benContext)

    expect(await fetchTrip(friends.ana, tripId))
      .toMatchObject({ expenses: [{ description: 'Dinner' }], links: [{ displayName: 'Ana' }] })
  })
})

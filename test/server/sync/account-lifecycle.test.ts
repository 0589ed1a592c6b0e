import type { TestContext } from '@test/support/test-context'
import type { TestFriends } from '@test/support/test-server'
import { ACCOUNT_ENDPOINTS } from '@contracts/auth'
import { createSignedInContext, fetchFriends, getOutcome, seedSession, VOICE_BYTES } from '@test/support/social'
import { openTestContext } from '@test/support/test-context'
import { setUpTestServer } from '@test/support/test-server'
import { waitFor } from '@testing-library/react-native'
import { listThreads } from '@/db/chat/threads'
import { listFriends } from '@/db/friends/friends'
import { signOut } from '@/services/auth/account'
import { deleteAccountData, getAccountDeletionStatus, signInAndDeleteAccount } from '@/services/auth/delete-account-data'
import { getSession } from '@/services/auth/session'
import { signIn } from '@/services/auth/sign-in'
import { queueVoiceMessage } from '@/services/chat/queue-message'
import { syncChat } from '@/services/chat/sync-chat'
import { getVoiceDirectory } from '@/services/chat/voice-files'
import { syncFriends } from '@/services/friends/friends'

const server = setUpTestServer()

let friends: TestFriends
let context: TestContext
beforeEach(async () => {
  friends = await server.createFriends()
  context = await createSignedInContext(server.getSettings(), friends.ana)
  context.testLogin.subject = friends.ana.subject
  await context.secureStore.setItem('bugsnag-anonymous-id', 'id')
  await Promise.all([syncFriends(context), syncChat(context)])
  await queueVoiceMessage(context, { threadId: friends.threadId, bytes: VOICE_BYTES, durationSec: 5 })
})

async function countAccountItems() {
  return {
    friends: (await listFriends(context.database)).length,
    threads: (await listThreads(context.database)).length,
    files: (await context.fileStore.listFiles(getVoiceDirectory(friends.threadId))).length,
  }
}

/** Leaves the deletion pending without a later reconnection event. */
function deleteWhileUnreachable() {
  return deleteAccountData({ ...context, connectivity: { ...context.connectivity, isConnected: () => false } })
}

function expireSession() {
  return server.getDatabase().queryRows('UPDATE sessions SET expires_at = now() WHERE user_id = $1', [friends.ana.userId])
}

function waitForRemoteDeletion() {
  return waitFor(async () => expect(await fetchFriends(friends.ben)).toEqual([]))
}

describe('deleteAccountData', () => {
  it('deletes the account on the server', async () => {
    expect(await deleteAccountData(context)).toBe('complete')
    expect(await fetchFriends(friends.ben)).toEqual([])
  })

  it('empties the secure store', async () => {
    expect(context.secureStore.listKeys()).toContain('session-token')

    await deleteAccountData(context)

    expect(context.secureStore.listKeys()).toEqual([])
  })

  it('is complete when the server has already deleted the account', async () => {
    await friends.ana.api.callEndpoint(ACCOUNT_ENDPOINTS.deleteAccount, {})

    expect(await deleteAccountData(context)).toBe('complete')
  })
})

describe.each([
  ['an expired session', expireSession],
  ['a sign-out', () => signOut(context)],
])('deleteAccountData after %s', (_description, invalidateSession) => {
  beforeEach(async () => {
    await invalidateSession()
    await deleteAccountData(context)
  })

  it('reports that the account remains', async () => {
    expect(await getAccountDeletionStatus(context)).toBe('signInRequired')
  })

  it('deletes the account after a sign-in', async () => {
    expect(await fetchFriends(friends.ben)).toHaveLength(1)

    await signInAndDeleteAccount(context, 'google')

    expect(await fetchFriends(friends.ben)).toEqual([])
    expect(context.secureStore.listKeys()).toEqual([])
  })

  it('does not delete another account', async () => {
    context.testLogin.subject = friends.ben.subject

    await expect(signInAndDeleteAccount(context, 'google')).rejects.toThrow('another account')
    expect(await fetchFriends(friends.ben)).toHaveLength(1)
  })
})

describe('deleteAccountData without a connection', () => {
  it('reports that the account remains when the session has expired by the reconnection', async () => {
    context.connectivity.setConnected(false)
    await deleteAccountData(context)
    await expireSession()

    context.connectivity.setConnected(true)

    await waitFor(async () => expect(await getAccountDeletionStatus(context)).toBe('signInRequired'))
  })

  it('deletes the rows and media at once', async () => {
    await deleteWhileUnreachable()

    expect(await countAccountItems()).toEqual({ friends: 0, threads: 0, files: 0 })
  })

  it('keeps only the token and the account ID, and reports the deletion as pending', async () => {
    expect(await deleteWhileUnreachable()).toBe('pending')
    expect(context.secureStore.listKeys()).toEqual(['pending-deletion-token', 'undeleted-account'])
  })

  it('completes on reconnection', async () => {
    context.connectivity.setConnected(false)
    await deleteAccountData(context)

    context.connectivity.setConnected(true)

    await waitForRemoteDeletion()
  })

  it('completes at the next launch, on an empty database', async () => {
    await deleteWhileUnreachable()

    await openTestContext({ ...context.dependencies })

    await waitForRemoteDeletion()
  })

  it('completes before the same person signs in again', async () => {
    await deleteWhileUnreachable()

    await signIn(context, { provider: 'google', confirmDeletion: jest.fn() })

    expect(getSession(context).profile.userId).not.toBe(friends.ana.userId)
  })
})

describe('signing out', () => {
  it('offline revokes the token on reconnection', async () => {
    context.connectivity.setConnected(false)
    await signOut(context)

    context.connectivity.setConnected(true)

    await waitFor(async () => expect(await getOutcome(fetchFriends(friends.ana))).toBe('unauthorized'))
  })

  it('keeps the unsent messages for the same account', async () => {
    await signOut(context)

    await signIn(context, { provider: 'google', confirmDeletion: jest.fn() })

    expect(await listThreads(context.database)).toMatchObject([{ lastMessage: { state: 'sending' } }])
  })

  it('keeps the unsent messages when the user declines to delete them for another account', async () => {
    await signOut(context)
    context.testLogin.subject = friends.ben.subject
    const confirmDeletion = jest.fn(async () => false)

    expect(await signIn(context, { provider: 'google', confirmDeletion })).toBe(false)
    expect(confirmDeletion).toHaveBeenCalledWith({ senderName: 'Ana', count: 1 })
    expect(await countAccountItems()).toEqual({ friends: 1, threads: 1, files: 1 })
  })

  it('deletes the account’s rows before another account signs in', async () => {
    await signOut(context)

    await seedSession(context, await server.createUser('Chloe'))

    expect(await countAccountItems()).toEqual({ friends: 0, threads: 0, files: 0 })
  })
})

describe('a reinstall', () => {
  it('clears the token that the keychain kept', async () => {
    expect(context.secureStore.listKeys()).toContain('session-token')

    await openTestContext({ ...context.dependencies })

    expect(context.secureStore.listKeys()).not.toContain('session-token')
  })
})

import type { TestUser } from '@dev/test-users'
import type { TestContext } from '@test/support/test-context'
import { pressButton } from '@test/support/interactions'
import { relaunchApp, renderApp } from '@test/support/render-app'
import { createSignedInApp, setConnected } from '@test/support/render-signed-in'
import { seedJoinedTrip } from '@test/support/shared-trips'
import { fetchFriends, seedShare } from '@test/support/social'
import { sendText, setUpTestServer } from '@test/support/test-server'
import { screen, waitFor } from '@testing-library/react-native'
import { ACCOUNT_TABLE_NAMES } from '@/db/auth/account'
import { signOut } from '@/services/auth/account'

const server = setUpTestServer()

let ben: TestUser
let context: TestContext

async function listPopulatedTables(): Promise<string[]> {
  const selects = [...ACCOUNT_TABLE_NAMES, 'trips'].map(name => `SELECT '${name}' AS name FROM ${name}`)
  return (await context.database.listRows<{ name: string }>(selects.join(' UNION '))).map(row => row.name)
}

async function confirmDeletion(expectedMessage: RegExp) {
  await pressButton('Delete all data')
  await pressButton('Delete everything')
  await screen.findByText(expectedMessage)
}

beforeEach(async () => {
  const { ana, threadId, ...friends } = await server.createFriends()
  ben = friends.ben
  await sendText(await server.connectSocket(ben), threadId, 'Hi')
  await seedShare(ben, ana)
  await seedJoinedTrip(ben, ana)
  context = await createSignedInApp(server.getSettings(), ana)
  context.testLogin.subject = ana.subject
  await renderApp(context, { name: 'Settings' })
  await waitFor(async () => expect(await listPopulatedTables())
    .toEqual(['account', 'chat_threads', 'friends', 'messages', 'shares', 'trip_links', 'trips']))
  expect(await fetchFriends(ben)).toHaveLength(1)
})

describe('deleting all data while signed in and online', () => {
  beforeEach(() => confirmDeletion(/^All your data was deleted/))

  it('deletes the account on the server', async () => {
    expect(await fetchFriends(ben)).toEqual([])
  })

  it('leaves no row of the account on the phone', async () => {
    expect(await listPopulatedTables()).toEqual([])
  })
})

describe('deleting all data while signed in and offline', () => {
  beforeEach(async () => {
    await setConnected(context, false)
    await confirmDeletion(/Your account will be deleted when Daykeel is next online/)
  })

  it('leaves no row of the account on the phone', async () => {
    expect(await listPopulatedTables()).toEqual([])
  })

  it('deletes the account from onboarding, after a relaunch and a reconnection', async () => {
    await relaunchApp(context)
    expect(screen.getByRole('button', { name: 'Continue without an account' })).toBeOnTheScreen()

    await setConnected(context, true)

    await waitFor(async () => expect(await fetchFriends(ben)).toEqual([]))
  })
})

describe('deleting all data after a sign-out', () => {
  beforeEach(async () => {
    await signOut(context)
    await confirmDeletion(/^Your account still exists/)
  })

  it('does not claim that everything was deleted', () => {
    expect(screen.queryByText(/^All your data was deleted/)).toBeNull()
  })

  it('deletes the account after another sign-in', async () => {
    await pressButton('Sign in with Google')

    await screen.findByText('Your account was deleted.')
    expect(await fetchFriends(ben)).toEqual([])
  })

  it('reports that the account remains when the user keeps it', async () => {
    await pressButton('Keep my account')

    expect(await screen.findByText('Your account was not deleted.')).toBeOnTheScreen()
  })
})

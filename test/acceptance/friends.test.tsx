import type { TestUser } from '@dev/test-users'
import type { TestContext } from '@test/support/test-context'
import type { AddressInfo, Socket } from 'node:net'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { ACCOUNT_ENDPOINTS } from '@contracts/auth'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { createFriendship } from '@dev/test-users'
import { seedRoutine } from '@test/support/gym'
import { fillField, pressButton, pressTab } from '@test/support/interactions'
import { advanceClock, changeAppState, createAppContext, relaunchApp, renderApp } from '@test/support/render-app'
import { createSignedInApp, setConnected } from '@test/support/render-signed-in'
import { fetchFriends, seedSession } from '@test/support/social'
import { setUpTestServer } from '@test/support/test-server'
import { seedExpense, seedTrip } from '@test/support/trips'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { listRoutines } from '@/db/gym/routines'
import { toQrText } from '@/domain/friends/friend-code'
import { parseServiceUuid, toServiceUuid } from '@/domain/friends/nearby-uuid'

const server = setUpTestServer()

let ana: TestUser
let ben: TestUser
let context: TestContext
beforeEach(async () => {
  [ana, ben] = await Promise.all([server.createUser('Ana'), server.createUser('Ben')])
})

const stalledConnections: Socket[] = []
afterEach(() => stalledConnections.splice(0).forEach(socket => socket.destroy()))

async function startUnresponsiveServer() {
  const tcpServer = createServer(socket => stalledConnections.push(socket)).unref()
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening')
  return { url: `http://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`, timeoutMs: 200 }
}

async function renderAsAna(routeName: 'Friends' | 'Account' = 'Friends') {
  context = await createSignedInApp(server.getSettings(), ana)
  await renderApp(context, { name: routeName })
}

async function lookUpCode(code: string) {
  await fillField('Friend’s code', code)
  await pressButton('Find')
}

async function scanQr(text: string) {
  await pressButton('Scan QR')
  await pressButton('Allow')
  await fireEvent(await screen.findByLabelText('QR code text'), 'submitEditing', { nativeEvent: { text } })
}

function waitForRequestToBen() {
  return waitFor(async () => expect(await fetchFriends(ben)).toMatchObject([{ displayName: 'Ana', status: 'incoming' }]))
}

describe('a solo user', () => {
  it('has Friends, Chat and Feed disabled', async () => {
    context = await createAppContext()
    context.settingsStore.setState({ isOnboardingComplete: false })
    await renderApp(context)
    await pressButton('Continue without an account')
    while (screen.queryByRole('button', { name: 'Not now' }))
      await pressButton('Not now')

    await pressTab('More')

    for (const name of ['Friends', 'Chat', 'Feed'])
      expect(screen.getByRole('button', { name })).toBeDisabled()
  })

  it('makes no request to the server', async () => {
    context = await createAppContext({ server: await startUnresponsiveServer() })
    await renderApp(context)

    await seedExpense(context, await seedTrip(context))
    await setConnected(context, true)
    await changeAppState('active')
    await pressTab('More')
    await pressButton('Trips')

    expect(stalledConnections).toHaveLength(0)
  })
})

describe('sign-in', () => {
  async function renderOnboarding(serverSettings = server.getSettings()) {
    context = await createAppContext({ server: serverSettings })
    context.settingsStore.setState({ isOnboardingComplete: false })
    await renderApp(context)
  }

  it.each(['Sign in with Apple', 'Sign in with Google'])('enables chat after "%s" in onboarding', async (buttonName) => {
    await renderOnboarding()

    await pressButton(buttonName)
    await screen.findByRole('button', { name: 'Not now' })
    while (screen.queryByRole('button', { name: 'Not now' }))
      await pressButton('Not now')

    expect(screen.getByRole('button', { name: 'Chat' })).toBeEnabled()
  })

  it('is not offered without a server', async () => {
    await renderOnboarding({ ...server.getSettings(), url: '' })

    expect(screen.getByText('Sign-in isn’t available in this version of Daykeel.')).toBeOnTheScreen()
  })

  it('works from Settings, and survives a relaunch', async () => {
    context = await createAppContext({ server: server.getSettings() })
    await renderApp(context, { name: 'Settings' })
    await pressButton(/^Sign in, /)
    await pressButton('Sign in with Google')
    await screen.findByRole('button', { name: 'Sign out' })

    await relaunchApp(context, { name: 'Settings' })

    expect(screen.getByRole('button', { name: 'Ana, Account' })).toBeOnTheScreen()
  })

  it('shows a retry message when it is refused', async () => {
    await renderOnboarding()
    context.testLogin.outcome = 'refused'

    await pressButton('Sign in with Google')

    expect(await screen.findByText(/^Sign-in didn’t work\. Try again/)).toBeOnTheScreen()
  })

  it('shows a retry message when it times out', async () => {
    await renderOnboarding(await startUnresponsiveServer())
    jest.spyOn(context.identityProviders.google!, 'requestCredential').mockResolvedValue({ idToken: 'token' })

    await pressButton('Sign in with Google')

    expect(await screen.findByText(/^Couldn’t reach Daykeel/)).toBeOnTheScreen()
  })

  it('shows no message when it is cancelled', async () => {
    await renderOnboarding()
    context.testLogin.outcome = 'cancelled'

    await pressButton('Sign in with Google')

    expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeEnabled()
    expect(screen.queryByText(/try again/i)).toBeNull()
  })
})

describe('the account', () => {
  beforeEach(() => renderAsAna('Account'))

  it('can be renamed', async () => {
    await pressButton('Change name')
    await fillField('Display name', 'Ana Silva')
    await pressButton('Save')

    expect(await screen.findByText('Ana Silva')).toBeOnTheScreen()
  })

  it('keeps personal data on sign-out', async () => {
    await seedRoutine(context)

    await pressButton('Sign out')
    await pressButton('Sign out')

    await screen.findByRole('button', { name: 'Sign in with Google' })
    expect(await listRoutines(context.database)).toHaveLength(1)
  })

  it('reports a session that the server has ended', async () => {
    await ana.api.callEndpoint(ACCOUNT_ENDPOINTS.deleteSession, {})

    expect(await screen.findByText(/^You’ve been signed out/)).toBeOnTheScreen()
  })
})

describe('adding by code', () => {
  it('lists the friend once they accept', async () => {
    await renderAsAna()
    await lookUpCode(ben.friendCode.toLowerCase())
    await pressButton('Send request')
    await waitForRequestToBen()

    await ben.api.callEndpoint(FRIEND_ENDPOINTS.acceptRequest, { userId: ana.userId })

    expect(await screen.findByRole('button', { name: 'Chat with Ben' })).toBeOnTheScreen()
  })

  it('confirms that the request was sent', async () => {
    await renderAsAna()
    await lookUpCode(ben.friendCode)

    await pressButton('Send request')

    expect(await screen.findByText('Request sent to Ben')).toBeOnTheScreen()
  })

  it('confirms the friendship when the requests cross', async () => {
    await renderAsAna()
    await lookUpCode(ben.friendCode)
    await ben.api.callEndpoint(FRIEND_ENDPOINTS.sendRequest, { userId: ana.userId })

    await pressButton('Send request')

    expect(await screen.findByText('You and Ben are now friends')).toBeOnTheScreen()
  })

  it.each([
    ['the own code', () => ana.friendCode, /^That’s your own code/],
    ['a pasted own invitation', () => `Add me on Daykeel with my friend code: ${ana.friendCode}`, /^That’s your own/],
    ['an unknown code', () => 'AAAA-AAAA', /^Nobody has that code/],
    ['an incomplete code', () => 'AAAA', /^A code has 8 letters and digits/],
  ])('explains %s', async (_description, getCode, expectedMessage) => {
    await renderAsAna()

    await lookUpCode(getCode())

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  })

  it('shows "No connection" offline', async () => {
    await renderAsAna()
    await setConnected(context, false)

    await lookUpCode(ben.friendCode)

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen()
  })

  it('shows "No connection" after a timeout', async () => {
    context = await createAppContext({ server: await startUnresponsiveServer() })
    await seedSession(context, ana)
    await renderApp(context, { name: 'Friends' })

    await lookUpCode(ben.friendCode)

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen()
  })
})

describe('adding by QR', () => {
  beforeEach(() => renderAsAna())

  it('sends a request to the owner of the code', async () => {
    await scanQr(toQrText(ben.friendCode))
    await pressButton('Send request')

    await waitForRequestToBen()
  })

  it('explains a foreign QR code', async () => {
    await scanQr('https://example.com/ABCD2345')

    expect(screen.getByText('That isn’t a Daykeel friend code.')).toBeOnTheScreen()
  })

  it('offers Settings when the camera is denied', async () => {
    context.camera.setPermissionStatus('denied')

    await pressButton('Scan QR')

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
  })
})

describe('adding nearby', () => {
  beforeEach(() => renderAsAna())

  async function openNearby(): Promise<string> {
    await pressButton('Nearby')
    await waitFor(() => expect(context.bluetoothDiscovery.getAdvertisedUuid()).not.toBeNull())
    return context.bluetoothDiscovery.getAdvertisedUuid()!
  }

  it('sends a request to a person in range', async () => {
    const { token } = await ben.api.callEndpoint(FRIEND_ENDPOINTS.createNearbyToken, {})
    context.bluetoothDiscovery.addUuidInRange('0000180d-0000-1000-8000-00805f9b34fb')
    context.bluetoothDiscovery.addUuidInRange(toServiceUuid(token).toUpperCase())

    await openNearby()
    await pressButton('Add: Ben')

    await waitForRequestToBen()
  })

  it('advertises a token that the server resolves to the user', async () => {
    const token = parseServiceUuid(await openNearby())!

    expect(await ben.api.callEndpoint(FRIEND_ENDPOINTS.findByNearbyToken, { token }))
      .toEqual({ userId: ana.userId, displayName: 'Ana' })
  })

  it('changes the token after a minute', async () => {
    const firstUuid = await openNearby()

    await advanceClock(context, 60_000)

    await waitFor(() => expect(context.bluetoothDiscovery.getAdvertisedUuid()).not.toBe(firstUuid))
  })

  it('stops advertising when the screen closes', async () => {
    await openNearby()
    expect(context.bluetoothDiscovery.getAdvertisedUuid()).not.toBeNull()

    await pressButton('Back')

    expect(context.bluetoothDiscovery.getAdvertisedUuid()).toBeNull()
  })

  it('explains that Bluetooth is off', async () => {
    context.bluetoothDiscovery.setStatus('off')

    await pressButton('Nearby')

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen()
  })
})

describe('the list', () => {
  it.each([
    ['Accept: Ben', 'Your friends'],
    ['Decline: Ben', 'No friends yet'],
  ])('after "%s" shows "%s"', async (name, heading) => {
    await ben.api.callEndpoint(FRIEND_ENDPOINTS.sendRequest, { userId: ana.userId })
    await renderAsAna()

    await pressButton(name)

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen()
  })

  describe('with a friend', () => {
    beforeEach(async () => {
      await createFriendship(ana, ben)
      await renderAsAna()
    })

    it('is readable after an offline launch', async () => {
      await setConnected(context, false)

      await relaunchApp(context, { name: 'Friends' })

      expect(screen.getByText('Ben')).toBeOnTheScreen()
    })

    it('blocks after confirmation', async () => {
      await pressButton('Options for Ben')
      await pressButton('Block')
      await pressButton('Block')

      expect(await screen.findByRole('heading', { name: 'Blocked' })).toBeOnTheScreen()
    })

    it('sends a report', async () => {
      await pressButton('Options for Ben')
      await pressButton('Report')
      await fillField('What happened? (optional)', 'Adverts')
      await pressButton('Send report')

      await screen.findByText('Report sent. Thank you.')
      expect(await server.getDatabase().queryRows('SELECT reason, details FROM reports'))
        .toEqual([{ reason: 'spam', details: 'Adverts' }])
    })
  })
})

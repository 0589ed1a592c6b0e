import type { TestUser } from '@dev/test-users'
import type { TestContext } from '@test/support/test-context'
import { createFriendship } from '@dev/test-users'
import { pressButton, pressRole } from '@test/support/interactions'
import { renderApp } from '@test/support/render-app'
import { createSignedInApp, setConnected } from '@test/support/render-signed-in'
import { fetchTrip, seedJoinedTrip, seedTripInvitation } from '@test/support/shared-trips'
import { setUpTestServer } from '@test/support/test-server'
import { seedTrip } from '@test/support/trips'
import { screen, waitFor } from '@testing-library/react-native'
import { createTrip } from '@/services/trips/edit-trip'

const server = setUpTestServer()

let ana: TestUser
let ben: TestUser
let context: TestContext
beforeEach(async () => {
  ({ ana, ben } = await server.createFriends())
  context = await createSignedInApp(server.getSettings(), ana)
})

async function openTripSection(sectionName: string) {
  await renderApp(context, { name: 'Trips' })
  await pressButton(/^Lisbon/)
  await pressRole('radio', sectionName)
}

async function inviteMember(name: string) {
  await pressButton(`Options for ${name}`)
  await pressButton('Link to a friend')
  await pressButton('Send invitation')
}

describe('a trip with friends', () => {
  it('waits for a linked friend to accept', async () => {
    await seedTrip(context)
    await openTripSection('Members')

    await inviteMember('Ben')

    expect(await screen.findByText('Waiting for Ben to accept')).toBeOnTheScreen()
  })

  it('preselects the user’s own member, and the friend whatever the case of their name', async () => {
    const details = { name: 'Lisbon', startDate: null, endDate: null, countryCodes: [] }
    await createTrip(context, { tripId: context.generateId(), details, memberNames: ['Me', 'ben'], ownName: 'Me' })
    await openTripSection('Members')

    await inviteMember('ben')

    expect(await screen.findByText('Waiting for Ben to accept')).toBeOnTheScreen()
  })

  it('closes the sheet after the only friend is invited', async () => {
    await seedTrip(context)
    await openTripSection('Members')

    await inviteMember('Ben')

    await waitFor(() => expect(screen.queryByRole('heading', { name: 'Link to a friend' })).toBeNull())
  })

  it('shows its balances once the invitation is accepted', async () => {
    await seedTripInvitation(ben, ana)
    await renderApp(context, { name: 'Trips' })

    await pressButton('Accept: Lisbon')
    await pressButton(/^Lisbon, Shared/)
    await pressRole('radio', 'Balances')

    expect(await screen.findByLabelText('Ana owes Ben, €30.00')).toBeOnTheScreen()
  })

  it('names the member who is not a friend of the invited one', async () => {
    await seedJoinedTrip(ana, ben)
    await createFriendship(ana, await server.createUser('Chloe'))
    await openTripSection('Members')

    await inviteMember('Chloe')

    expect(await screen.findByText(/This friend still needs to add: Ben\.$/)).toBeOnTheScreen()
  })

  it('sends a repayment that was recorded offline on reconnection', async () => {
    const { tripId } = await seedJoinedTrip(ben, ana)
    await openTripSection('Balances')
    await setConnected(context, false)
    await pressButton('Mark paid: Ana to Ben')
    await pressButton('Save')
    expect(screen.getByText('1 change waiting to be sent')).toBeOnTheScreen()

    await setConnected(context, true)

    await waitFor(async () => expect((await fetchTrip(ben, tripId)).expenses.at(-1)?.kind).toBe('repayment'))
  })

  it('starts a new expense with the signed-in member as the payer', async () => {
    await seedJoinedTrip(ben, ana)
    await openTripSection('Expenses')

    await pressButton('Add expense')

    expect(screen.getByRole('button', { name: 'Paid by, Ana' })).toBeOnTheScreen()
  })

  it.each([
    ['expense', [/^Dinner/]],
    ['trip', ['More options', 'Edit trip']],
  ])('queues nothing when an unchanged %s is saved', async (_description, buttonNames) => {
    await seedJoinedTrip(ben, ana)
    await openTripSection('Expenses')
    await setConnected(context, false)
    for (const buttonName of buttonNames)
      await pressButton(buttonName)

    await pressButton('Save')

    // A queued change would replace this status.
    expect(screen.getByText('Not connected · may be out of date')).toBeOnTheScreen()
  })

  it('can be left', async () => {
    const { tripId } = await seedJoinedTrip(ben, ana)
    await openTripSection('Members')

    await pressButton('More options')
    await pressButton('Leave trip')
    await pressButton('Leave trip')

    await waitFor(async () => expect((await fetchTrip(ben, tripId)).links).toMatchObject([{ displayName: 'Ben' }]))
  })
})

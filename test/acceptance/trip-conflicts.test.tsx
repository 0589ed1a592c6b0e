import type { TestContext } from '@test/support/test-context'
import type { TestFriends } from '@test/support/test-server'
import type { SeededTrip } from '@test/support/trips'
import { fillField, flushUpdates, pressButton } from '@test/support/interactions'
import { renderApp } from '@test/support/render-app'
import { createSignedInApp } from '@test/support/render-signed-in'
import { fetchTrip } from '@test/support/shared-trips'
import { createSignedInContext } from '@test/support/social'
import { setUpTestServer } from '@test/support/test-server'
import { editExpense, inviteMember, syncPhones } from '@test/support/trip-phones'
import { seedExpense, seedTrip } from '@test/support/trips'
import { screen, waitFor } from '@testing-library/react-native'
import { signOut } from '@/services/auth/account'
import { deleteExpense } from '@/services/trips/edit-trip'
import { joinTrip, leaveTrip } from '@/services/trips/share-trip'

const server = setUpTestServer()

let friends: TestFriends
let context: TestContext
let friendContext: TestContext
let trip: SeededTrip
let tripId: string
let expenseId: string
beforeEach(async () => {
  friends = await server.createFriends()
  friendContext = await createSignedInContext(server.getSettings(), friends.ana)
  context = await createSignedInApp(server.getSettings(), friends.ben)
  trip = await seedTrip(friendContext)
  tripId = trip.tripId
  expenseId = await seedExpense(friendContext, trip, { amountMinorUnits: 9000 })
  await inviteMember(friendContext, trip, friends.ben)
  await joinTrip(context, tripId)
})

function openTrip() {
  return renderApp(context, { name: 'Trip', params: { tripId } })
}

async function receiveFriendChanges() {
  await syncPhones(friendContext, context)
  await flushUpdates()
}

function waitForServerExpenses(expectedExpenses: object[]) {
  return waitFor(async () => expect((await fetchTrip(friends.ana, tripId)).expenses).toMatchObject(expectedExpenses))
}

describe('a conflict', () => {
  beforeEach(async () => {
    await editExpense(friendContext, tripId, expenseId, { amountMinorUnits: 12_000 })
    await editExpense(context, tripId, expenseId, { amountMinorUnits: 6000 })
    await syncPhones(friendContext, context)
    await openTrip()
  })

  it('shows both versions', () => {
    expect(screen.getByText('Ana paid €120.00')).toBeOnTheScreen()
    expect(screen.getByText('Ana paid €60.00')).toBeOnTheScreen()
  })

  it('sends the own version on request', async () => {
    await pressButton('Use mine')

    await waitForServerExpenses([{ amountMinorUnits: 6000 }])
  })

  it('ends when the other version is kept', async () => {
    await pressButton('Keep theirs')

    expect(screen.getByText('Shared · your changes are sent')).toBeOnTheScreen()
  })
})

describe('an open expense form', () => {
  beforeEach(async () => {
    await openTrip()
    await pressButton(/^Dinner/)
    await fillField('Description', 'Lunch')
  })

  it('saves only the changed field', async () => {
    await editExpense(friendContext, tripId, expenseId, { amountMinorUnits: 12_000 })
    await receiveFriendChanges()

    await pressButton('Save')

    await waitForServerExpenses([{ description: 'Lunch', amountMinorUnits: 12_000 }])
  })

  it('reports a conflict with an edit that arrived meanwhile', async () => {
    await editExpense(friendContext, tripId, expenseId, { description: 'Supper' })
    await receiveFriendChanges()

    await pressButton('Save')

    expect(await screen.findByText(/^Someone else changed this expense first/)).toBeOnTheScreen()
  })

  it('keeps its input when the expense is deleted elsewhere, and can add it again', async () => {
    await deleteExpense(friendContext, { tripId, expenseId })
    await receiveFriendChanges()
    await screen.findByText('Someone else just deleted this. Saving adds it again.')

    await pressButton('Save')

    await waitForServerExpenses([{ description: 'Lunch' }])
  })
})

describe('a rejected change', () => {
  beforeEach(async () => {
    await editExpense(context, tripId, expenseId, { description: 'a'.repeat(101) })
    await openTrip()
    await screen.findByText(/^Not sent, so only you see this/)
  })

  it('is sent after Edit', async () => {
    await pressButton('Edit')
    await fillField('Description', 'Lunch')
    await pressButton('Save')

    await waitForServerExpenses([{ description: 'Lunch' }])
  })

  it('is undone by Discard', async () => {
    await pressButton('Discard')
    await pressButton('Discard')

    expect(await screen.findByRole('button', { name: /^Dinner/ })).toBeOnTheScreen()
  })
})

describe('joining again with a private copy', () => {
  it.each([
    ['Join and merge', ['Dinner', 'Private']],
    ['Join and keep it separate', ['Dinner']],
  ])('asks first, and "%s" shares %j', async (buttonName, descriptions) => {
    await leaveTrip(context, tripId)
    await seedExpense(context, trip, { description: 'Private' })
    await inviteMember(friendContext, trip, friends.ben)
    await renderApp(context, { name: 'Trips' })
    await pressButton('Accept: Lisbon')

    await pressButton(buttonName)

    await screen.findByRole('button', { name: /^Lisbon, Shared/ })
    await waitForServerExpenses(descriptions.map(description => ({ description })))
  })
})

describe('deleting a shared trip while signed out', () => {
  it('names the unsent changes that are lost', async () => {
    await signOut(context)
    await seedExpense(context, trip)
    await openTrip()

    await pressButton('More options')
    await pressButton('Delete')

    expect(screen.getByText(/You leave the trip when you next sign in.* 1 change you haven’t sent is lost/)).toBeOnTheScreen()
  })
})

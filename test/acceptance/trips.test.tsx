import type { TestContext } from '@test/support/test-context'
import type { SeededTrip } from '@test/support/trips'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { advanceClock, createAppContext, renderApp } from '@test/support/render-app'
import { seedExpense, seedTrip } from '@test/support/trips'
import { screen } from '@testing-library/react-native'
import { range } from 'es-toolkit'
import { findExpense } from '@/db/trips/expenses'
import { MS_PER_HOUR } from '@/domain/date'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

function renderTrip({ tripId }: SeededTrip) {
  return renderApp(context, { name: 'Trip', params: { tripId } })
}

async function renderTripWithDinner() {
  const trip = await seedTrip(context)
  const expenseId = await seedExpense(context, trip)
  await renderTrip(trip)
  return { ...trip, expenseId }
}

async function fillNewExpense(amount: string) {
  await pressButton('Add expense')
  await fillField('Description', 'Dinner')
  await fillField('Amount', amount)
}

describe('expenses', () => {
  it('shows that B and C each owe A 10 after A pays 30', async () => {
    await renderApp(context, { name: 'Trips' })
    await pressButton('New trip')
    await fillField('Trip name', 'Lisbon')
    await fillField('Member 1', 'A')
    await fillField('Member 2', 'B')
    await pressButton('Add member')
    await fillField('Member 3', 'C')
    await pressButton('Save')

    await fillNewExpense('30')
    await pressButton('Save')
    await pressRole('radio', 'Balances')

    expect(screen.getByLabelText('B owes A, €10.00')).toBeOnTheScreen()
    expect(screen.getByLabelText('C owes A, €10.00')).toBeOnTheScreen()
  })

  it('can exclude the payer from the split', async () => {
    await renderTrip(await seedTrip(context))

    await fillNewExpense('30')
    await pressRole('checkbox', 'Ana')
    await pressButton('Save')
    await pressRole('radio', 'Balances')

    expect(screen.getByLabelText('Ana: +€30.00')).toBeOnTheScreen()
  })

  it('rejects decimals in a currency without a minor unit', async () => {
    await renderTrip(await seedTrip(context))

    await fillNewExpense('10.5')
    await pressButton('Currency, EUR')
    await fillField('Search currencies', 'japan')
    await pressButton('JPY, Yen')
    await pressButton('Save')

    expect(screen.getByText('JPY amounts have no decimals.')).toBeOnTheScreen()
  })

  it('changes nothing when an expense is opened and saved', async () => {
    const { tripId, expenseId } = await renderTripWithDinner()
    const expectedExpense = await findExpense(context.database, tripId, expenseId)

    await pressButton(/^Dinner/)
    await pressButton('Save')

    expect(await findExpense(context.database, tripId, expenseId)).toEqual(expectedExpense)
  })

  it('deletes an expense after confirmation', async () => {
    await renderTripWithDinner()

    await pressButton(/^Dinner/)
    await pressButton('Delete')
    await pressButton('Delete')

    expect(await screen.findByText('No expenses yet')).toBeOnTheScreen()
  })
})

describe('repayments', () => {
  beforeEach(async () => {
    await renderTripWithDinner()
    await pressRole('radio', 'Balances')
  })

  it('clears a debt that is marked as paid', async () => {
    await pressButton('Mark paid: Ben to Ana')
    await pressButton('Save')

    expect(screen.getByLabelText('Ben: €0.00')).toBeOnTheScreen()
  })

  it('keeps the remainder of a partly paid debt', async () => {
    await pressButton('Mark paid: Ben to Ana')
    await fillField('Amount', '4')
    await pressButton('Save')

    expect(screen.getByLabelText('Ben owes Ana, €6.00')).toBeOnTheScreen()
  })

  it('records any amount between two members', async () => {
    await pressButton('Record a repayment')
    await pressButton('From, Ana')
    await pressRole('radio', 'Chloe')
    await fillField('Amount', '4')
    await pressButton('Save')

    expect(screen.getByLabelText('Ben owes Ana, €14.00')).toBeOnTheScreen()
    expect(screen.getByLabelText('Chloe owes Ana, €6.00')).toBeOnTheScreen()
  })

  it('rejects a repayment to the payer', async () => {
    await pressButton('Record a repayment')
    await pressButton('To, Ben')
    await pressRole('radio', 'Ana')
    await fillField('Amount', '4')
    await pressButton('Save')

    expect(screen.getByText('Choose two different members.')).toBeOnTheScreen()
  })
})

describe('members', () => {
  async function removeBen() {
    await pressRole('radio', 'Members')
    await pressButton('Options for Ben')
    await pressButton('Remove')
  }

  it('removes a member without expenses', async () => {
    await renderTrip(await seedTrip(context))

    await removeBen()

    expect(screen.queryByText('Ben')).toBeNull()
  })

  it('refuses to remove a member with expenses', async () => {
    await renderTripWithDinner()

    await removeBen()

    expect(screen.getByText('Ben is part of an expense or repayment and can’t be removed.')).toBeOnTheScreen()
  })

  it.each([
    [16, 'Settle up in the fewest transfers'],
    [17, 'Suggested transfers'],
  ])('with %i unpaired balances are told "%s"', async (memberCount, expectedText) => {
    const trip = await seedTrip(context, { memberNames: range(memberCount).map(index => `Member ${index}`) })
    await seedExpense(context, trip)
    await renderTrip(trip)

    await pressRole('radio', 'Balances')

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})

describe('visited countries', () => {
  it('include a country that is marked without a trip', async () => {
    await renderApp(context, { name: 'Trips' })

    await pressButton('Countries')
    await fillField('Search countries', 'malta')
    await pressRole('checkbox', 'Malta')
    await pressButton('Done')

    expect(screen.getByRole('img', { name: 'World map, Malta' })).toBeOnTheScreen()
  })

  it('count a country of two trips once', async () => {
    await seedTrip(context, { countryCodes: ['SG', 'MT'] })
    await seedTrip(context, { countryCodes: ['SG'] })

    await renderApp(context, { name: 'Trips' })

    expect(screen.getByLabelText('Countries visited: 2 of 250')).toBeOnTheScreen()
  })

  it('count a future trip only once it starts', async () => {
    await seedTrip(context, { countryCodes: ['JP'], startDate: '2027-01-14' })
    await renderApp(context, { name: 'Trips' })
    expect(screen.getByLabelText('Countries visited: 0 of 250')).toBeOnTheScreen()

    await advanceClock(context, 24 * MS_PER_HOUR)

    expect(screen.getByLabelText('Countries visited: 1 of 250')).toBeOnTheScreen()
  })
})

import type { TestContext } from '@test/support/test-context'
import type { ExpenseDraft } from '@/domain/trips/trip'
import { sqlProbe } from '@test/support/app-activity'
import { fillField, pressButton, pressRole, runAndFlush } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { screen } from '@testing-library/react-native'
import { upsertAlbum } from '@/db/albums/albums'
import { listMembers } from '@/db/trips/trips'
import { loadAgenda } from '@/services/agenda/agenda-items'
import { createTrip, saveExpense } from '@/services/trips/edit-trip'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  const details = { name: 'Lisbon', startDate: '2027-01-12', endDate: '2027-01-14', countryCodes: [] }
  await createTrip(context, { tripId: 'trip', details, memberNames: ['Ana', 'Ben', 'Cleo'], ownName: 'Ana' })
  await renderApp(context, { name: 'Trips' })
  await pressButton(/^Lisbon/)
})

/** Opens a new expense, which Ana pays. */
async function startExpense(amount: string, description = 'Dinner') {
  await pressButton('Add expense')
  await fillField('Description', description)
  await fillField('Amount', amount)
}

async function addExpense(amount: string, description?: string) {
  await startExpense(amount, description)
  await pressButton('Save')
}

async function listBalanceLabels() {
  await pressRole('radio', 'Balances')
  return screen.getAllByLabelText(/^\w+: /).map(element => element.props['aria-label']).sort()
}

describe('a split by exact amounts', () => {
  beforeEach(async () => {
    await startExpense('60')
    await pressRole('radio', 'Amounts')
    await fillField('Ana', '10')
    await fillField('Ben', '20,50')
  })

  it('shows the unassigned amount while typing', () => {
    expect(screen.getByText('€29.50 left to assign')).toBeOnTheScreen()
  })

  it('is refused until the amounts add up', async () => {
    await pressButton('Save')
    expect(screen.getByText('The amounts must add up to the total.')).toBeOnTheScreen()
  })

  it('reopens as it was split', async () => {
    await fillField('Cleo', '29.5')
    await pressButton('Save')
    await pressButton(/^Dinner/)
    expect(screen.getByLabelText('Ben')).toHaveDisplayValue('20.5')
  })
})

describe('balances', () => {
  it('follow a split by shares', async () => {
    await startExpense('80')
    await pressRole('radio', 'Shares')
    await fillField('Ben', '2')
    await pressButton('Save')
    expect(await listBalanceLabels()).toEqual(['Ana: +€60.00', 'Ben: −€40.00', 'Cleo: −€20.00'])
  })

  it('follow a refund that is typed with a minus sign', async () => {
    await addExpense('−30')
    expect(await listBalanceLabels()).toEqual(['Ana: −€20.00', 'Ben: +€10.00', 'Cleo: +€10.00'])
  })

  it('show on the trip’s card', async () => {
    await addExpense('30')
    await pressButton('Back')
    expect(screen.getByText('You are owed €20.00')).toBeOnTheScreen()
  })

  it('are sent as text', async () => {
    const handleShare = jest.fn()
    context.sharedTexts.subscribe(handleShare)
    await addExpense('30')
    await pressRole('radio', 'Balances')
    await pressButton('Send as text')
    expect(handleShare).toHaveBeenCalledWith(expect.stringContaining('\nBen owes Ana: €10.00'))
  })

  it('name the settled currency while another one has debts', async () => {
    const [ana] = await listMembers(context.database, 'trip')
    const ownSnack = { id: 'snack', description: 'Snack', date: '2027-01-01', payerId: ana!.id, participantIds: [ana!.id] }
    const draft: ExpenseDraft = { ...ownSnack, kind: 'expense', amountMinorUnits: 500, currencyCode: 'JPY' }
    await addExpense('30')
    await runAndFlush(() => saveExpense(context, { tripId: 'trip', draft }))
    await pressRole('radio', 'Balances')
    expect(screen.getByText('Nothing is owed in JPY.')).toBeOnTheScreen()
  })
})

describe('totals', () => {
  it('sum a category without the repayments', async () => {
    await startExpense('30')
    await pressButton(/^Category/)
    await pressRole('radio', 'Food and drink')
    await pressButton('Save')
    await pressRole('radio', 'Balances')
    await pressButton(/Ben/)
    await pressButton('Save')
    await pressRole('radio', 'Totals')
    expect(screen.getByText('Food and drink')).toBeOnTheScreen()
    expect(screen.getAllByText('€10.00')).toHaveLength(3)
  })
})

describe('the trip’s menu', () => {
  it('exports a CSV file in which a formula stays text', async () => {
    await addExpense('-30', '=SUM(A1)')
    await pressButton('More options')
    await pressButton('Export expenses as CSV')

    const csvText = await context.documents.readText((await context.documents.pickDocument())!.uri)
    expect(csvText.trim().split('\r\n')).toEqual([
      'Date,Description,Category,Paid by,Amount,Currency,Ana,Ben,Cleo',
      `2027-01-13,"'=SUM(A1)",Other,Ana,-30,EUR,-10,-10,-10`,
    ])
  })

  it('links a new packing checklist', async () => {
    await pressButton('More options')
    await pressButton('Link a packing list')
    await pressButton('New packing list')
    await pressButton('Back')
    await pressButton('Packing list')
    expect(screen.getByRole('checkbox', { name: 'Toothbrush' })).toBeOnTheScreen()
  })

  it('links an existing album', async () => {
    await upsertAlbum(context.database, { id: 'album', name: 'Portugal' })
    await pressButton('More options')
    await pressButton('Link an album')
    await pressButton('Portugal')
    await pressButton('Album')
    expect(screen.getByRole('heading', { name: 'Portugal' })).toBeOnTheScreen()
  })

  it('shows an error in the album sheet when the albums cannot be read', async () => {
    sqlProbe.failurePattern = /FROM albums/
    await pressButton('More options')
    await pressButton('Link an album')
    expect(screen.getByRole('heading', { name: 'Couldn’t load this' })).toBeOnTheScreen()
  })
})

describe('the agenda', () => {
  it('has the trip on each of its dates', async () => {
    const itemsByDate = await loadAgenda(context, { startDate: '2027-01-13', endDate: '2027-01-31' })
    expect(Object.keys(itemsByDate)).toEqual(['2027-01-13', '2027-01-14'])
  })
})

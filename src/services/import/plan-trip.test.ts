import type { TestContext } from '@test/support/test-context'
import { TRIP_RECORD_SCHEMAS } from '@contracts/trips'
import { createTextDocument, importDocument, readSample, readSampleText, undoImportAtIndex } from '@test/support/import'
import { createTestContext } from '@test/support/test-context'
import { seedExpense } from '@test/support/trips'
import { countUndoLosses } from '@/db/import/delete-import'
import { listImports } from '@/db/import/imports'
import { listExpensesById } from '@/db/trips/expenses'
import { upsertTripLink } from '@/db/trips/trip-links'
import { listMembers, listTripPage } from '@/db/trips/trips'
import { deleteExpense } from '@/services/trips/edit-trip'
import { loadSettlements } from '@/services/trips/load-settlements'
import { removeTrip } from '@/services/trips/share-trip'
import { planImport } from './import-file'

const SAMPLE_TEXT = readSampleText('splitwise.csv')
const HEADER = 'Date,Description,Category,Cost,Currency,A,B,C'
const LATER_TEXT = SAMPLE_TEXT.replace(/2026-07-09.*/, '2026-07-09,Taxi,Taxi,9.00,USD,-3,-3,6\n,Total balance,,,USD,82,-53,-29')

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

/** The trip that was stored last. */
async function loadTrip() {
  const { database } = context
  const [trip] = await listTripPage(database, null)
  const memberIds = (await listMembers(database, trip!.id)).map(member => member.id)
  const [settlement] = await loadSettlements(database, trip!.id)
  const listByMember = (amounts: { memberId: string, amountMinorUnits: number }[] = []) =>
    memberIds.map(id => amounts.find(amount => amount.memberId === id)?.amountMinorUnits ?? 0)
  const expenses = await listExpensesById(database, trip!.id)
  const shareLists = expenses.map(expense => listByMember(expense.shares))
  return { ...trip!, ...settlement, memberIds, expenses, shareLists, balances: listByMember(settlement?.balances) }
}

/** Imports one row, with its nets as the totals. */
function importRow(cells: string) {
  const totalCells = cells.split(',').slice(-4).join(',')
  return importDocument(context, createTextDocument(HEADER, `2026-07-03,${cells}`, `2026-07-09,Total balance, , ,${totalCells}`))
}

describe('splitwise.csv', () => {
  beforeEach(() => importDocument(context, { ...readSample('splitwise.csv'), name: 'lake-cabin_2026-07-09_export.csv' }))

  it('becomes a trip with the balances of the file', async () => {
    expect(await loadTrip())
      .toMatchObject({ name: 'Lake cabin', startDate: '2026-07-03', endDate: '2026-07-06', balances: [8500, -5000, -3500] })
  })

  it('stores exact shares', async () => {
    expect((await loadTrip()).shareLists[1]).toEqual([1500, 2001, 3500])
  })

  it('stores kinds and categories', async () => {
    expect((await loadTrip()).expenses).toMatchObject([{ category: 'lodging' }, { category: 'food' }, { kind: 'repayment' }])
  })

  it('stores expenses that the server accepts', async () => {
    expect((await loadTrip()).expenses.map(expense => TRIP_RECORD_SCHEMAS.expense.safeParse(expense).success))
      .toEqual([true, true, true])
  })

  it('adds nothing a second time', async () => {
    expect(await planImport(context, readSample('splitwise.csv'))).toMatchObject({ isEmpty: true, duplicateCount: 3 })
  })

  it('adds the new expense of a later export to the same trip', async () => {
    const { id } = await loadTrip()

    await importDocument(context, createTextDocument(LATER_TEXT))

    expect(await loadTrip()).toMatchObject({ id, balances: [8200, -5300, -2900] })
  })

  it('makes a new trip of an export in which an expense was edited', async () => {
    await importDocument(context, createTextDocument(SAMPLE_TEXT.replace('Dinner', 'Supper')))

    expect(await listTripPage(context.database, null)).toHaveLength(2)
    expect((await loadTrip()).balances).toEqual([8500, -5000, -3500])
  })

  it('leaves an expense that the user has deleted out of a later export', async () => {
    const { id: tripId, expenses } = await loadTrip()
    await deleteExpense(context, { tripId, expenseId: expenses[1]!.id })

    expect(await planImport(context, createTextDocument(LATER_TEXT)))
      .toMatchObject({ counts: { expenses: 1 }, duplicateCount: 2, deletedCount: 1 })
  })

  it('becomes a complete trip again after the user has deleted the trip', async () => {
    await removeTrip(context, (await loadTrip()).id)

    await importDocument(context, createTextDocument(LATER_TEXT))

    expect((await loadTrip()).balances).toEqual([8200, -5300, -2900])
  })

  it('is deleted by an undo', async () => {
    expect(await listTripPage(context.database, null)).toHaveLength(1)

    await undoImportAtIndex(context, 0)

    expect(await listTripPage(context.database, null)).toEqual([])
  })

  it('keeps the trip and the user’s own expense on undo', async () => {
    const { id: tripId, memberIds } = await loadTrip()
    await seedExpense(context, { tripId, memberIds })

    await undoImportAtIndex(context, 0)

    expect((await loadTrip()).balances).toEqual([2000, -1000, -1000])
  })

  describe('once shared', () => {
    beforeEach(async () => upsertTripLink(context.database, (await loadTrip()).id, 1, []))

    it('queues the expense of a later export', async () => {
      await importDocument(context, createTextDocument(LATER_TEXT))

      expect((await loadTrip()).pendingChangeCount).toBe(1)
    })

    it('counts the shared expenses that an undo deletes', async () => {
      const [storedImport] = await listImports(context.database)

      expect(await countUndoLosses(context.database, storedImport!.id)).toMatchObject({ sharedExpenses: 3 })
    })

    it('queues the deletions of an undo', async () => {
      await undoImportAtIndex(context, 0)

      expect(await loadTrip()).toMatchObject({ expenses: [], pendingChangeCount: 3 })
    })
  })
})

describe('rows', () => {
  it.each([
    ['several payers', 'Boat,General,90.01,USD,20.00,10.00,-30.00', 9001, [2000, 1000, -3000]],
    ['a refund', 'Deposit,General,-30.00,USD,-20.00,10.00,10.00', -3000, [-2000, 1000, 1000]],
    ['decimals in JPY', 'Ramen,General,1000.00,JPY,666.67,-333.33,-333.34', 1000, [667, -334, -333]],
    ['negatives in brackets', 'Fuel,Car,9.00,USD,6.00,(3.00),(3.00)', 900, [600, -300, -300]],
    ['grouped digits', 'Van,Car,"1,200.00",USD,800.00,-400.00,-400.00', 120_000, [80_000, -40_000, -40_000]],
  ])('keeps the cost and balances of %s', async (_description, cells, spentMinorUnits, balances) => {
    await importRow(cells)

    expect(await loadTrip()).toMatchObject({ spentMinorUnits, balances })
  })

  it('stores "Settle all balances" as a repayment', async () => {
    await importRow('Settle all balances,General,5.00,USD,5.00,-5.00,0.00')

    expect((await loadTrip()).expenses).toMatchObject([{ kind: 'repayment' }])
  })

  it('skips a row that shows no payer', async () => {
    const { skipLog } = await importRow('Gum,General,1.00,USD,0,0,0')

    expect(skipLog.rows).toEqual([{ location: 2, reason: 'noPayer', value: 'Gum' }])
  })

  it('reads a translated header by position', async () => {
    const text = SAMPLE_TEXT.replace(HEADER, 'Fecha,Descripción,Categoría,Coste,Moneda,A,B,C')

    expect((await planImport(context, createTextDocument(text))).counts).toEqual({ expenses: 2, repayments: 1, members: 3 })
  })

  it.each([
    ['totalsMismatch', SAMPLE_TEXT.replace(/.*Dinner.*\n/, '')],
    ['missingTotals', SAMPLE_TEXT.replace(/.*Total balance.*/, '')],
    ['unbalanced', SAMPLE_TEXT.replace('-15.00', '-16.00')],
  ])('rejects a file with %s', async (expectedCode, text) => {
    await expect(planImport(context, createTextDocument(text))).rejects.toThrow(expectedCode)
  })
})

import type { ExpenseDraft } from './trip'
import { MAX_AMOUNT_MINOR_UNITS, MAX_SHARE_WEIGHT } from '@contracts/trips'
import { createTestContext } from '@test/support/test-context'
import { sum } from 'es-toolkit/math/sum'
import { sumBy } from 'es-toolkit/math/sumBy'
import fc from 'fast-check'
import { deleteExpenses, upsertExpenses } from '@/db/trips/expenses'
import { insertAllTripTotals, listBalances } from '@/db/trips/trip-totals'
import { upsertMembers, upsertTrip } from '@/db/trips/trips'
import { buildExpense } from './expense'
import { computeWeightedShares } from './shares'
import { SPLIT_MODES } from './trip'

const MEMBER_IDS = ['a', 'b', 'c', 'd']
const DRAFT_FIELDS = { kind: 'expense', description: 'Dinner', date: '2027-01-13', currencyCode: 'EUR' } as const

const draftArbitrary = fc.record({
  id: fc.constantFrom('first', 'second', 'third'),
  payerId: fc.constantFrom(...MEMBER_IDS),
  sign: fc.constantFrom(1, -1),
  units: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR_UNITS }),
  splitMode: fc.constantFrom(...SPLIT_MODES),
  splitValues: fc.dictionary(fc.constantFrom(...MEMBER_IDS), fc.integer({ min: 1, max: MAX_SHARE_WEIGHT }), { minKeys: 1 }),
}).map(({ sign, units, ...fields }): ExpenseDraft => ({
  ...DRAFT_FIELDS,
  ...fields,
  participantIds: Object.keys(fields.splitValues),
  amountMinorUnits: sign * (fields.splitMode === 'exact' ? sum(Object.values(fields.splitValues)) : units),
}))

async function createTripDatabase() {
  const { database } = await createTestContext()
  await upsertTrip(database, 'trip', { name: 'Trip', startDate: null, endDate: null, countryCodes: [] })
  await upsertMembers(database, 'trip', MEMBER_IDS.map(id => ({ id, name: id, isRemoved: false })))
  return database
}

describe('any split of an expense or a refund', () => {
  it('has shares that sum to the amount', () => {
    fc.assert(fc.property(draftArbitrary, (draft) => {
      expect(sumBy(buildExpense(draft).shares, share => share.amountMinorUnits)).toBe(draft.amountMinorUnits)
    }), { seed: 1, numRuns: 1000 })
  })

  it('gives stored balances that sum to zero', async () => {
    const database = await createTripDatabase()

    await fc.assert(fc.asyncProperty(draftArbitrary, async (draft) => {
      await upsertExpenses(database, 'trip', [buildExpense(draft)])
      expect(sumBy(await listBalances(database, 'trip'), balance => balance.amountMinorUnits)).toBe(0)
    }), { seed: 1 })
  })

  it('keeps the stored totals equal to a recomputation after edits and deletions', async () => {
    const database = await createTripDatabase()

    await fc.assert(fc.asyncProperty(draftArbitrary, fc.boolean(), async (draft, isDeletion) => {
      await (isDeletion ? deleteExpenses(database, 'trip', [draft.id]) : upsertExpenses(database, 'trip', [buildExpense(draft)]))
      const storedTotals = await database.listRows('SELECT * FROM trip_totals')
      await database.executeScript('DELETE FROM trip_totals')
      await insertAllTripTotals(database)
      expect(storedTotals).toEqual(await database.listRows('SELECT * FROM trip_totals'))
    }), { seed: 1 })
  })
})

describe('a weighted split', () => {
  it('gives the remaining unit to the largest fraction', () => {
    const shares = computeWeightedShares('id', 1000, { a: 1, b: 2 })

    expect(shares).toEqual([{ memberId: 'a', amountMinorUnits: 333 }, { memberId: 'b', amountMinorUnits: 667 }])
  })
})

import type { Expense } from '@contracts/trips'
import { mergeRecords } from './merge'

const BASE: Expense = {
  id: 'expense',
  kind: 'expense',
  category: 'other',
  split: { mode: 'equal' },
  description: 'Dinner',
  date: '2027-01-12',
  payerId: 'ana',
  amountMinorUnits: 9000,
  currencyCode: 'EUR',
  shares: [{ memberId: 'ben', amountMinorUnits: 9000 }],
}
const RENAMED = { ...BASE, description: 'Lunch' }
const CORRECTED = { ...BASE, amountMinorUnits: 12_000, shares: [{ memberId: 'ben', amountMinorUnits: 12_000 }] }

describe('mergeRecords', () => {
  it('merges edits of different fields', () => {
    expect(mergeRecords(BASE, RENAMED, CORRECTED)).toEqual({ record: { ...CORRECTED, description: 'Lunch' }, hasConflict: false })
  })

  it.each([
    ['the same edit', RENAMED],
    ['a deletion', null],
  ])('accepts %s on both sides', (_description, record) => {
    expect(mergeRecords(BASE, record, record)).toEqual({ record, hasConflict: false })
  })

  it.each([
    ['two descriptions', RENAMED, { ...BASE, description: 'Supper' }],
    ['a payer and an amount', { ...BASE, payerId: 'ben' }, CORRECTED],
    ['a currency and an amount', { ...BASE, currencyCode: 'USD' }, CORRECTED],
    ['an edit and a deletion', RENAMED, null],
    ['a deletion and an edit', null, RENAMED],
  ])('reports a conflict between %s', (_description, own, other) => {
    expect(mergeRecords(BASE, own, other).hasConflict).toBe(true)
  })

  it('reports a conflict between a first day and a last day', () => {
    const base = { name: 'Lisbon', startDate: null, endDate: null, countryCodes: [] }

    expect(mergeRecords(base, { ...base, startDate: '2027-02-01' }, { ...base, endDate: '2027-01-01' }).hasConflict).toBe(true)
  })

  it('reports any difference as a conflict when base is unknown', () => {
    expect(mergeRecords(undefined, BASE, RENAMED).hasConflict).toBe(true)
  })
})

import { maxBy, range, sum } from 'es-toolkit'
import fc from 'fast-check'
import { computeShares } from './shares'

const splitArbitrary = fc.tuple(
  fc.uuid(),
  fc.integer({ min: 1, max: 1_000_000 }),
  fc.uniqueArray(fc.uuid(), { minLength: 1, maxLength: 50 }),
)

describe('computeShares', () => {
  it('adds up to the amount', () => {
    fc.assert(fc.property(splitArbitrary, ([expenseId, amountMinorUnits, participantIds]) => {
      const shares = computeShares(expenseId, amountMinorUnits, participantIds)
      expect(sum(shares.map(share => share.amountMinorUnits))).toBe(amountMinorUnits)
    }), { seed: 1 })
  })

  it('keeps shares within one unit of each other', () => {
    fc.assert(fc.property(splitArbitrary, (split) => {
      const amounts = computeShares(...split).map(share => share.amountMinorUnits)
      expect(Math.max(...amounts) - Math.min(...amounts)).toBeLessThanOrEqual(1)
    }), { seed: 1 })
  })

  it('assigns the remainder in ID order from the offset, wrapping around', () => {
    // The hash of "2" is 50, so the offset is 2.
    expect(computeShares('2', 11, ['c', 'a', 'b'])).toEqual([
      { memberId: 'a', amountMinorUnits: 4 },
      { memberId: 'b', amountMinorUnits: 3 },
      { memberId: 'c', amountMinorUnits: 4 },
    ])
  })

  it('gives the remainder to different members across expenses', () => {
    const largestShares = range(20)
      .map(index => maxBy(computeShares(`expense-${index}`, 10, ['a', 'b', 'c']), share => share.amountMinorUnits))

    expect(new Set(largestShares.map(share => share?.memberId))).toEqual(new Set(['a', 'b', 'c']))
  })
})

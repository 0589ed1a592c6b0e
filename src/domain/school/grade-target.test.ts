import type { GradeScale } from './grade-scale'
import { PRESET_SCALES } from './grade-scale'
import { computeTargetStatus } from './grade-target'

/** One grade with weight 30, and a `remainingWeight` of 50. */
function createTotals(value: number, remainingWeight = 50) {
  return { creditWeight: 1, weightedValueSum: value * 30, weightSum: 30, remainingWeight }
}

describe('computeTargetStatus', () => {
  it.each([
    [7, { state: 'reachable', requiredValue: 6.4 }],
    [9.25, { state: 'reachable', requiredValue: 10 }],
    [9.3, { state: 'unreachable' }],
    [3, { state: 'reached' }],
  ])('after an 8, for a target of %d returns %j', (targetValue, expectedStatus) => {
    expect(computeTargetStatus(createTotals(8), targetValue, PRESET_SCALES.ten)).toEqual(expectedStatus)
  })

  it('rounds up where higher is better', () => {
    expect(computeTargetStatus(createTotals(6, 90), 7, PRESET_SCALES.ten)).toMatchObject({ requiredValue: 7.34 })
  })

  it('rounds down where lower is better', () => {
    const scale: GradeScale = { kind: 'custom', min: 1, max: 6, isLowerBetter: true }
    expect(computeTargetStatus(createTotals(3, 90), 2, scale)).toMatchObject({ requiredValue: 1.66 })
  })

  it('rounds up to a letter', () => {
    expect(computeTargetStatus(createTotals(2, 90), 3, PRESET_SCALES.letters)).toMatchObject({ requiredValue: 3.7 })
  })

  it.each([[8, 'reached'], [9, 'unknown']])('without weighted exams, makes a target of %d %s', (targetValue, state) => {
    expect(computeTargetStatus(createTotals(8, 0), targetValue, PRESET_SCALES.ten)).toEqual({ state })
  })
})

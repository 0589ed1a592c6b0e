import { computeCreditWeightedAverage, computeGradeAverage } from './grades'

describe('computeGradeAverage', () => {
  it('returns null without grades', () => {
    expect(computeGradeAverage([{ creditWeight: 6, weightedValueSum: 0, weightSum: 0 }])).toBeNull()
  })

  it('returns 0 for a grade of 0', () => {
    expect(computeGradeAverage([{ creditWeight: 6, weightedValueSum: 0, weightSum: 1 }])).toBe(0)
  })

  it('rounds a half up despite binary error', () => {
    expect(computeGradeAverage([{ creditWeight: 6, weightedValueSum: 2.01, weightSum: 2 }])).toBe(1.01)
  })
})

describe('computeCreditWeightedAverage', () => {
  const gradedSubject = { creditWeight: 6, weightedValueSum: 16, weightSum: 2 }

  it('weights each subject average by its credits', () => {
    expect(computeCreditWeightedAverage([gradedSubject, { creditWeight: 2, weightedValueSum: 40, weightSum: 10 }])).toBe(7)
  })

  it('leaves out an ungraded subject', () => {
    expect(computeCreditWeightedAverage([gradedSubject, { creditWeight: 2, weightedValueSum: 0, weightSum: 0 }])).toBe(8)
  })
})

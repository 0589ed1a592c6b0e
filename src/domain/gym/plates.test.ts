import { computePlateLoading, PLATE_WEIGHTS } from './plates'

describe('computePlateLoading', () => {
  it('lists the plates of one side, heaviest first', () => {
    expect(computePlateLoading(102.5, 20, PLATE_WEIGHTS.kg)).toEqual({ plates: [25, 15, 1.25], remainder: 0 })
  })

  it('finds an exact loading that the heaviest plate would prevent', () => {
    expect(computePlateLoading(100, 20, [25, 20])).toEqual({ plates: [20, 20], remainder: 0 })
  })

  it('reports the remainder below the lightest plate', () => {
    expect(computePlateLoading(137, 45, PLATE_WEIGHTS.lb)).toEqual({ plates: [45], remainder: 2 })
  })

  it('reports a negative remainder below the bar weight', () => {
    expect(computePlateLoading(15, 20, PLATE_WEIGHTS.kg)).toEqual({ plates: [], remainder: -5 })
  })
})

import type { SetValues } from './workout'
import { estimateOneRepMaxKg } from './exercise-session'
import { EMPTY_SET } from './set-plan'

describe('estimateOneRepMaxKg', () => {
  it.each<[string, Partial<SetValues>[], number | null]>([
    ['the highest estimate', [{ weightKg: 100, reps: 6 }, { weightKg: 105, reps: 2 }], 120],
    ['the weight of a single rep', [{ weightKg: 140, reps: 1 }], 140],
    ['null for a warm-up', [{ setType: 'warm-up', weightKg: 60, reps: 5 }], null],
    ['null above 12 reps', [{ weightKg: 60, reps: 13 }], null],
  ])('returns %s', (_result, sets, expectedKg) => {
    expect(estimateOneRepMaxKg(sets.map(set => ({ ...EMPTY_SET, ...set })))).toBe(expectedKg)
  })
})

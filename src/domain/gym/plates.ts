import type { WeightUnit } from '@/domain/units'
import { round } from 'es-toolkit/math/round'

/** The standard bar first. */
export const BAR_WEIGHTS = { kg: [20, 15, 10], lb: [45, 35, 25] } as const

/** Heaviest first. Each is a multiple of 0.25, so their sums are exact in floating point. */
export const PLATE_WEIGHTS: Record<WeightUnit, readonly number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
}

interface PlateLoading {
  /** The plates for one side, heaviest first. */
  plates: number[]
  /** The total weight minus the bar and the plates; negative when the bar alone is heavier. */
  remainder: number
}

/** Finds the fewest of `plateWeights` that come closest to `totalWeight` from below. All weights are in one unit. */
export function computePlateLoading(totalWeight: number, barWeight: number, plateWeights: readonly number[]): PlateLoading {
  const maxSideWeight = (totalWeight - barWeight) / 2
  // A breadth-first search: a Map iterator also visits the entries that are added during the loop.
  const platesBySideWeight = new Map<number, number[]>([[0, []]])
  for (const [sideWeight, plates] of platesBySideWeight) {
    for (const plateWeight of plateWeights) {
      const nextSideWeight = sideWeight + plateWeight
      if (nextSideWeight <= maxSideWeight && !platesBySideWeight.has(nextSideWeight))
        platesBySideWeight.set(nextSideWeight, [...plates, plateWeight])
    }
  }
  const bestSideWeight = Math.max(...platesBySideWeight.keys())
  return { plates: platesBySideWeight.get(bestSideWeight) ?? [], remainder: round(2 * (maxSideWeight - bestSideWeight), 2) }
}

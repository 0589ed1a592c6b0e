import type { WeightUnit } from '@/domain/units'
import { round } from 'es-toolkit'

/** The standard bar first. */
export const BAR_WEIGHTS = { kg: [20, 15, 10], lb: [45, 35, 25] } as const

/** Heaviest first. */
export const PLATE_WEIGHTS: Record<WeightUnit, readonly number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
}

interface PlateLoading {
  /** The plates for one side, heaviest first. */
  plates: number[]
  /** The part of the total that the plates do not make up; negative when the bar alone is heavier. */
  remainder: number
}

/** Loads each of `plateWeights` (heaviest first) while it fits. All weights are in one unit. */
export function computePlateLoading(
  totalWeight: number,
  barWeight: number,
  plateWeights: readonly number[],
): PlateLoading {
  const plates: number[] = []
  let remainder = round(totalWeight - barWeight, 2)
  for (const plateWeight of plateWeights) {
    while (remainder >= plateWeight * 2) {
      plates.push(plateWeight)
      remainder = round(remainder - plateWeight * 2, 2)
    }
  }
  return { plates, remainder }
}

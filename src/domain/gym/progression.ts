import type { Equipment } from './exercise'
import type { RoutineItem } from './routine'
import type { SetValues } from './workout'
import type { WeightUnit } from '@/domain/units'
import { convertToKg } from '@/domain/units'
import { getRepsOrSeconds } from './workout'

type Increments = Record<WeightUnit, number>

/** The smallest common pair of plates. */
const PLATE_INCREMENTS: Increments = { kg: 2.5, lb: 5 }
const INCREMENTS_BY_EQUIPMENT: Partial<Record<Equipment, Increments>> = {
  'dumbbell': { kg: 2, lb: 5 },
  'kettlebell': { kg: 4, lb: 10 },
  'machine': { kg: 5, lb: 10 },
  'medicine-ball': { kg: 1, lb: 2 },
}

/** In `weightUnit`. */
export function getDefaultIncrement(equipment: Equipment, weightUnit: WeightUnit): number {
  return (INCREMENTS_BY_EQUIPMENT[equipment] ?? PLATE_INCREMENTS)[weightUnit]
}

export function getDefaultIncrementKg(equipment: Equipment, weightUnit: WeightUnit): number {
  return convertToKg(getDefaultIncrement(equipment, weightUnit), weightUnit)
}

/** False when `workingSets` has fewer than `setCount` sets. Drop sets are exempt from `maxReps`. */
function hasReachedRangeTop({ setCount, maxReps, setMetricKind }: RoutineItem, workingSets: readonly SetValues[]): boolean {
  const targetSets = workingSets.filter(set => set.setType !== 'drop')
  return maxReps !== null
    && workingSets.length >= setCount
    && targetSets.length > 0
    && targetSets.every(set => (getRepsOrSeconds(set, setMetricKind) ?? 0) >= maxReps)
}

/**
 * Double progression: the weight to add, or the assistance to remove, after a session with `workingSets`. null for no change.
 * An exercise that was done without weight gains some only when its item states an increment.
 */
export function computeProgressionKg(item: RoutineItem, workingSets: readonly SetValues[], weightUnit: WeightUnit) {
  if (!hasReachedRangeTop(item, workingSets))
    return null
  const maxWeightKg = Math.max(...workingSets.map(set => set.weightKg ?? 0))
  const incrementKg = item.incrementKg ?? (maxWeightKg > 0 ? getDefaultIncrementKg(item.equipment, weightUnit) : 0)
  return (item.setMetricKind === 'assisted' ? Math.min(incrementKg, maxWeightKg) : incrementKg) || null
}

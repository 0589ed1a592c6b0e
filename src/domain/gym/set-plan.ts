import type { SetMetricKind } from './exercise'
import type { RoutineItem } from './routine'
import type { ExerciseTargets, SetValues } from './workout'
import type { WeightUnit } from '@/domain/units'
import { partition } from 'es-toolkit/array/partition'
import { clamp } from 'es-toolkit/math/clamp'
import { range } from 'es-toolkit/math/range'
import { computeProgressionKg, getDefaultIncrementKg } from './progression'
import { toExerciseTargets } from './routine'
import { DEFAULT_SET_COUNT, getRepsOrSeconds, isSameWeight, isWorkingSet, WEIGHT_RULE } from './workout'

export interface PlannedExercise extends Partial<ExerciseTargets> {
  exerciseId: string
  restSec: number
  supersetId: string | null
  sets: readonly SetValues[]
}

export const EMPTY_SET: SetValues = { setType: 'normal', weightKg: null, reps: null, durationSec: null }

/** Calculated warm-up sets rise from `start` towards `end` of the working weight. */
const WARM_UP_FRACTIONS = { start: 0.5, end: 0.9 }

function toCountFields(count: number | null, setMetricKind: SetMetricKind): Pick<SetValues, 'reps' | 'durationSec'> {
  return setMetricKind === 'duration' ? { reps: null, durationSec: count } : { reps: count, durationSec: null }
}

/** Copies only the fields that the exercise shows. An imported set can hold both reps and seconds. */
export function copySetValues(set: SetValues, setMetricKind: SetMetricKind): SetValues {
  return { setType: set.setType, weightKg: set.weightKg, ...toCountFields(getRepsOrSeconds(set, setMetricKind), setMetricKind) }
}

/** The prefilled sets of an exercise that no routine planned. */
export function planSets(previousSets: readonly SetValues[]): readonly SetValues[] {
  return previousSets.length > 0 ? previousSets : range(DEFAULT_SET_COUNT).map(() => EMPTY_SET)
}

function planWorkingSets(item: RoutineItem, previousSets: readonly SetValues[], progressionKg: number | null): SetValues[] {
  const { setCount, setMetricKind, reps } = item
  const extraSet: SetValues = { ...previousSets.at(-1) ?? EMPTY_SET, setType: 'normal' }
  return range(setCount).map((setIndex) => {
    const set = previousSets[setIndex] ?? extraSet
    if (progressionKg === null || set.setType === 'drop')
      return { ...set, ...toCountFields(getRepsOrSeconds(set, setMetricKind) ?? reps, setMetricKind) }
    const weightKg = (set.weightKg ?? 0) + (setMetricKind === 'assisted' ? -progressionKg : progressionKg)
    return { ...set, weightKg: clamp(weightKg, 0, WEIGHT_RULE.max), ...toCountFields(reps, setMetricKind) }
  })
}

/** The calculated weight of each of `setCount` warm-up sets. It is null unless the exercise is logged as weight and reps. */
export function computeWarmUpWeightsKg(
  { equipment, setMetricKind }: Pick<RoutineItem, 'equipment' | 'setMetricKind'>,
  setCount: number,
  workingWeightKg: number,
  weightUnit: WeightUnit,
): (number | null)[] {
  const stepKg = getDefaultIncrementKg(equipment, weightUnit)
  return range(setCount).map((setIndex) => {
    const fraction = WARM_UP_FRACTIONS.start + (WARM_UP_FRACTIONS.end - WARM_UP_FRACTIONS.start) * setIndex / setCount
    return setMetricKind === 'weight-reps' ? Math.round(workingWeightKg * fraction / stepKg) * stepKg || null : null
  })
}

/** Repeats the previous warm-up sets. A weight that was empty or calculated is calculated for `workingWeightKg`. */
function planWarmUpSets(item: RoutineItem, previousSets: readonly SetValues[], workingWeightKg: number, weightUnit: WeightUnit) {
  const { warmUpCount, setMetricKind } = item
  const [previousWorkingSets, previousWarmUpSets] = partition(previousSets, isWorkingSet)
  if (warmUpCount === null)
    return previousWarmUpSets
  const previousWeightsKg = computeWarmUpWeightsKg(item, warmUpCount, previousWorkingSets[0]?.weightKg ?? 0, weightUnit)
  const skippedCount = Math.max(0, warmUpCount - previousWarmUpSets.length)
  const newSet: SetValues = { setType: 'warm-up', weightKg: null, ...toCountFields(item.reps, setMetricKind) }
  return computeWarmUpWeightsKg(item, warmUpCount, workingWeightKg, weightUnit).map((weightKg, setIndex) => {
    const set = previousWarmUpSets[setIndex] ?? newSet
    // A skipped set is not stored, so the later ones have lower indexes.
    const candidatesKg = previousWeightsKg.slice(setIndex, setIndex + skippedCount + 1)
    const isCalculated = set.weightKg === null || candidatesKg.some(candidateKg => isSameWeight(candidateKg, set.weightKg))
    return isCalculated ? { ...set, weightKg } : set
  })
}

/** Fits `previousSets` to the item's numbers of sets, and applies double progression. Its reps apply without history. */
export function planRoutineItem(item: RoutineItem, previousSets: readonly SetValues[], weightUnit: WeightUnit) {
  const previousWorkingSets = previousSets.filter(isWorkingSet)
  const progressionKg = computeProgressionKg(item, previousWorkingSets, weightUnit)
  const workingSets = planWorkingSets(item, previousWorkingSets, progressionKg)
  const warmUpSets = planWarmUpSets(item, previousSets, workingSets[0]?.weightKg ?? 0, weightUnit)
  return { ...item, ...toExerciseTargets(item), progressionKg, sets: [...warmUpSets, ...workingSets] }
}

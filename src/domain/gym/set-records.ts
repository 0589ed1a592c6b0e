import type { SetMetricKind } from './exercise'
import type { SetEntry, WorkoutExercise } from './workout'
import { isSetDone, isWorkingSet, WEIGHT_TOLERANCE_KG } from './workout'

const SET_RECORD_KINDS = ['maxWeight', 'bestSet', 'maxReps', 'maxDuration'] as const
export type SetRecordKind = typeof SET_RECORD_KINDS[number]

function computeSetValues(set: SetEntry, setMetricKind: SetMetricKind): Record<SetRecordKind, number> {
  if (setMetricKind === 'duration')
    return { maxWeight: 0, bestSet: 0, maxReps: 0, maxDuration: set.durationSec ?? 0 }
  const loadKg = setMetricKind === 'assisted' ? 0 : set.weightKg ?? 0
  const reps = set.reps ?? 0
  return { maxWeight: loadKg, bestSet: loadKg * reps, maxReps: reps, maxDuration: 0 }
}

/** The first kind of stored record that `set` exceeds, and in which it also exceeds the done sets before it. */
export function findSetRecordKind({ sets, setMetricKind, recordValues }: WorkoutExercise, set: SetEntry) {
  if (!isWorkingSet(set))
    return undefined
  const values = computeSetValues({ ...set, weightKg: (set.weightKg ?? 0) - WEIGHT_TOLERANCE_KG }, setMetricKind)
  const earlierValues = sets.slice(0, sets.indexOf(set))
    .filter(earlierSet => isSetDone(earlierSet) && isWorkingSet(earlierSet))
    .map(earlierSet => computeSetValues(earlierSet, setMetricKind))
  return SET_RECORD_KINDS.find(kind => [recordValues, ...earlierValues].every(other => values[kind] > (other[kind] ?? Infinity)))
}

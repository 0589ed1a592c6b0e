import type { SetMetricKind } from './exercise'
import type { SetValues } from './workout'
import { partition } from 'es-toolkit/array/partition'
import { DEFAULT_SET_COUNT } from './workout'

export interface SetTarget {
  setMetricKind: SetMetricKind
  setCount: number
  /** Seconds for a `duration` exercise. */
  reps: number
}

export const EMPTY_SET: SetValues = { setType: 'normal', weightKg: null, reps: null, durationSec: null }

/**
 * Returns the prefilled sets of an exercise that joins a workout: those of the previous session, fitted to
 * `target.setCount` working sets when a routine supplies a target. The target's reps apply when there is no history.
 */
export function planSets(previousSets: readonly SetValues[], target: SetTarget | null): SetValues[] {
  if (target === null)
    return previousSets.length > 0 ? [...previousSets] : Array.from({ length: DEFAULT_SET_COUNT }, () => EMPTY_SET)

  const [warmUpSets, workingSets] = partition(previousSets, set => set.setType === 'warm-up')
  const targetSet = { ...EMPTY_SET, [target.setMetricKind === 'duration' ? 'durationSec' : 'reps']: target.reps }
  const extraSet: SetValues = { ...(workingSets.at(-1) ?? targetSet), setType: 'normal' }
  return [...warmUpSets, ...Array.from({ length: target.setCount }, (_, setIndex) => workingSets[setIndex] ?? extraSet)]
}

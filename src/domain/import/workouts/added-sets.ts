import type { MatchedSet } from './set-mapping'
import { sum } from 'es-toolkit/math/sum'

/** Numbers of sets by source exercise ID. Release 1.0 kept no names, so its sets are counted under ''. */
export type SetCounts = [sourceId: string, setCount: number][]

export type ComparedSet = Pick<MatchedSet, 'exerciseId' | 'weightKg' | 'reps' | 'durationSec'>

function formatValues({ weightKg, reps, durationSec }: ComparedSet): string {
  return `${weightKg?.toFixed(2)} ${reps} ${durationSec}`
}

/** In this order, a stored set pairs with an identical set, one under another exercise, and one with edited values. */
const PAIRING_KEY_FORMATTERS = [
  (set: ComparedSet) => `${set.exerciseId} ${formatValues(set)}`,
  formatValues,
  (set: ComparedSet) => String(set.exerciseId),
]

export function countSetsBySource(sets: readonly MatchedSet[]): SetCounts {
  const countById = new Map<string, number>()
  sets.forEach(({ match }) => countById.set(match.id, (countById.get(match.id) ?? 0) + 1))
  return [...countById]
}

export function sumSetCounts(setCounts: SetCounts): number {
  return sum(setCounts.map(([, setCount]) => setCount))
}

function listUnpairedSets(fileSets: readonly MatchedSet[], storedSets: readonly ComparedSet[]): MatchedSet[] {
  const remainingStoredSets = [...storedSets]
  let unpairedSets = [...fileSets]
  for (const formatKey of PAIRING_KEY_FORMATTERS) {
    unpairedSets = unpairedSets.filter((set) => {
      const key = formatKey(set)
      const storedIndex = remainingStoredSets.findIndex(storedSet => formatKey(storedSet) === key)
      if (storedIndex >= 0)
        remainingStoredSets.splice(storedIndex, 1)
      return storedIndex < 0
    })
  }
  return unpairedSets
}

/**
 * Returns the sets that a later export adds to a workout. `importedCounts` bounds the result, so a set that was edited
 * or deleted in either app is not added again.
 */
export function listAddedSets(fileSets: readonly MatchedSet[], storedSets: readonly ComparedSet[], importedCounts: SetCounts) {
  const surplusById = new Map(countSetsBySource(fileSets))
  importedCounts.forEach(([sourceId, setCount]) => surplusById.set(sourceId, (surplusById.get(sourceId) ?? 0) - setCount))
  const lastSetsFirst = listUnpairedSets(fileSets, storedSets).reverse().filter(({ match }) => {
    const surplusCount = surplusById.get(match.id)!
    surplusById.set(match.id, surplusCount - 1)
    return surplusCount > 0
  })
  return lastSetsFirst.slice(0, Math.max(0, fileSets.length - sumSetCounts(importedCounts))).reverse()
}

import { groupBy } from 'es-toolkit/array/groupBy'
import { memoize } from 'es-toolkit/function/memoize'

interface Subset {
  /** Bit i is set when the subset holds `amounts[i]`. */
  mask: number
  size: number
  sum: number
}

/** The subsets of the sorted `amounts` from `startIndex` to before `endIndex`. Of equal amounts, each takes the first. */
function listSubsets(amounts: readonly number[], startIndex: number, endIndex: number): Subset[] {
  const subsets = [{ mask: 0, size: 0, sum: 0 }]
  for (let index = startIndex; index < endIndex; index++) {
    const isRepeat = index > startIndex && amounts[index] === amounts[index - 1]
    for (const { mask, size, sum } of [...subsets]) {
      if (!isRepeat || (mask & 1 << (index - 1)) !== 0)
        subsets.push({ mask: mask | 1 << index, size: size + 1, sum: sum + amounts[index]! })
    }
  }
  return subsets
}

/** The masks of the zero-sum groups that hold `amounts[0]`, smallest first. Matching two halves avoids 2^n subsets. */
function listFirstGroupMasks(amounts: readonly number[]): number[] {
  const middleIndex = Math.ceil(amounts.length / 2)
  const upperSubsetsBySum = groupBy(listSubsets(amounts, middleIndex, amounts.length), subset => subset.sum)
  const groups = listSubsets(amounts, 1, middleIndex).flatMap(lower => (upperSubsetsBySum[-amounts[0]! - lower.sum] ?? [])
    .map(upper => ({ mask: 1 | lower.mask | upper.mask, size: lower.size + upper.size })))
  return groups.sort((first, second) => first.size - second.size).map(group => group.mask)
}

/**
 * Returns a function that counts the fewest transfers that settle `amounts`, and memoises its results.
 * A zero-sum group of n members needs n − 1 transfers, so it searches for the partition into the most groups.
 */
export function createTransferCounter(): (amounts: readonly number[]) => number {
  const countSortedTransfers = memoize((amounts: number[]): number => {
    if (amounts.length === 0)
      return 0
    const debtorCount = amounts.filter(amount => amount < 0).length
    const lowerBound = Math.max(debtorCount, amounts.length - debtorCount)
    let fewestCount = amounts.length - 1
    for (const mask of listFirstGroupMasks(amounts)) {
      if (fewestCount === lowerBound)
        break
      const otherAmounts = amounts.filter((_, index) => (mask & 1 << index) === 0)
      fewestCount = Math.min(fewestCount, amounts.length - otherAmounts.length - 1 + countSortedTransfers(otherAmounts))
    }
    return fewestCount
  }, { getCacheKey: amounts => amounts.join() })

  return amounts => countSortedTransfers(amounts.filter(amount => amount !== 0).sort((first, second) => first - second))
}

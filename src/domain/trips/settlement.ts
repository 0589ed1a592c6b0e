import { orderBy } from 'es-toolkit/array/orderBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { sumBy } from 'es-toolkit/math/sumBy'

/** A positive amount is owed to the member. */
export interface Balance {
  memberId: string
  amountMinorUnits: number
}

export interface Transfer {
  fromMemberId: string
  toMemberId: string
  amountMinorUnits: number
}

/** The exact search visits 2^n subsets. */
const MAX_EXACT_BALANCE_COUNT = 16

/** Some minimal settlement always contains the transfer between two exactly opposite balances. */
function pairOpposites(balances: readonly Balance[]) {
  const pairs: Balance[][] = []
  const unpairedBalances: Balance[] = []
  for (const balance of sortBy(balances, ['memberId'])) {
    const oppositeIndex = unpairedBalances.findIndex(other => other.amountMinorUnits === -balance.amountMinorUnits)
    if (oppositeIndex !== -1)
      pairs.push([...unpairedBalances.splice(oppositeIndex, 1), balance])
    else if (balance.amountMinorUnits !== 0)
      unpairedBalances.push(balance)
  }
  return { pairs, unpairedBalances }
}

/** The sum of each subset of `balances`, indexed by bit mask. */
function computeSubsetSums(balances: readonly Balance[]): Float64Array {
  const sums = new Float64Array(2 ** balances.length)
  balances.forEach(({ amountMinorUnits }, index) => {
    const bit = 1 << index
    for (let mask = 0; mask < bit; mask++)
      sums[mask | bit] = sums[mask]! + amountMinorUnits
  })
  return sums
}

/** The most disjoint zero-sum groups that each subset holds, indexed by bit mask. */
function computeGroupCounts(sums: Float64Array): Uint8Array {
  const groupCounts = new Uint8Array(sums.length)
  for (let mask = 1; mask < sums.length; mask++) {
    let maxGroupCount = 0
    for (let remainingBits = mask; remainingBits > 0; remainingBits &= remainingBits - 1) {
      const lowestBit = remainingBits & -remainingBits
      const groupCount = groupCounts[mask ^ lowestBit]!
      if (groupCount > maxGroupCount)
        maxGroupCount = groupCount
    }
    groupCounts[mask] = maxGroupCount + (sums[mask] === 0 ? 1 : 0)
  }
  return groupCounts
}

/** A zero-sum group of n members needs n − 1 transfers, so the most groups give the fewest transfers. */
function partitionIntoZeroSumGroups(balances: readonly Balance[]): Balance[][] {
  const sums = computeSubsetSums(balances)
  // The usual case: only the empty set and the whole set sum to zero.
  if (!sums.subarray(1, -1).includes(0))
    return [[...balances]]
  const groupCounts = computeGroupCounts(sums)
  const groups: Balance[][] = []
  let mask = sums.length - 1
  while (mask > 0) {
    const isGroupStart = sums[mask] === 0
    if (isGroupStart)
      groups.push([])
    const remainingGroupCount = groupCounts[mask]! - (isGroupStart ? 1 : 0)
    const nextIndex = balances.findIndex(
      (_, index) => (mask & 1 << index) !== 0 && groupCounts[mask ^ 1 << index] === remainingGroupCount,
    )
    groups.at(-1)!.push(balances[nextIndex]!)
    mask ^= 1 << nextIndex
  }
  return groups
}

/** Each transfer clears at least one balance, so n balances need at most n − 1. */
function settleGroup(group: readonly Balance[]): Transfer[] {
  const accounts = orderBy(
    group.map(balance => ({ ...balance, openAmount: Math.abs(balance.amountMinorUnits) })),
    ['openAmount', 'memberId'],
    ['desc', 'asc'],
  )
  const creditors = accounts.filter(account => account.amountMinorUnits > 0)
  const transfers: Transfer[] = []
  for (const debtor of accounts.filter(account => account.amountMinorUnits < 0)) {
    for (const creditor of creditors) {
      const amountMinorUnits = Math.min(debtor.openAmount, creditor.openAmount)
      debtor.openAmount -= amountMinorUnits
      creditor.openAmount -= amountMinorUnits
      if (amountMinorUnits > 0)
        transfers.push({ fromMemberId: debtor.memberId, toMemberId: creditor.memberId, amountMinorUnits })
    }
  }
  return transfers
}

/** True when `computeTransfers` is certain to return the fewest transfers for `balances`. */
export function isSettlementMinimal(balances: readonly Balance[]): boolean {
  return pairOpposites(balances).unpairedBalances.length <= MAX_EXACT_BALANCE_COUNT
}

/** Settles the balances of one currency. The result does not depend on the order of `balances`. */
export function computeTransfers(balances: readonly Balance[]): Transfer[] {
  const total = sumBy(balances, balance => balance.amountMinorUnits)
  if (total !== 0)
    throw new RangeError(`balances must sum to 0, got ${total}`)
  const { pairs, unpairedBalances } = pairOpposites(balances)
  const groups = isSettlementMinimal(balances) ? partitionIntoZeroSumGroups(unpairedBalances) : [unpairedBalances]
  return sortBy([...pairs, ...groups].flatMap(settleGroup), ['fromMemberId', 'toMemberId'])
}

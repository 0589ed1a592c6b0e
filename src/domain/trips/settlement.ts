import { orderBy, sortBy, sumBy } from 'es-toolkit'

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

/** For each subset of `balances`, indexed by bit mask: its sum, and the most disjoint zero-sum groups that it holds. */
function tabulateSubsets(balances: readonly Balance[]) {
  const subsetCount = 2 ** balances.length
  const sums = new Float64Array(subsetCount)
  const groupCounts = new Uint8Array(subsetCount)
  balances.forEach(({ amountMinorUnits }, index) => {
    const highestBit = 1 << index
    for (let mask = highestBit; mask < highestBit * 2; mask++) {
      let maxGroupCount = 0
      for (let remainingBits = mask; remainingBits > 0; remainingBits &= remainingBits - 1) {
        const lowestBit = remainingBits & -remainingBits
        const groupCount = groupCounts[mask ^ lowestBit]!
        if (groupCount > maxGroupCount)
          maxGroupCount = groupCount
      }
      sums[mask] = sums[mask ^ highestBit]! + amountMinorUnits
      groupCounts[mask] = maxGroupCount + (sums[mask] === 0 ? 1 : 0)
    }
  })
  return { sums, groupCounts }
}

/** A zero-sum group of n members needs n − 1 transfers, so the most groups give the fewest transfers. */
function partitionIntoZeroSumGroups(balances: readonly Balance[]): Balance[][] {
  const { sums, groupCounts } = tabulateSubsets(balances)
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

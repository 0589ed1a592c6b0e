import { sortBy } from 'es-toolkit/array/sortBy'
import { sumBy } from 'es-toolkit/math/sumBy'
import { createTransferCounter } from './transfer-count'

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

/** The time of the exact search grows exponentially. */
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

export function applyTransfer(balances: readonly Balance[], { fromMemberId, toMemberId, amountMinorUnits }: Transfer): Balance[] {
  const changeByMemberId = { [fromMemberId]: amountMinorUnits, [toMemberId]: -amountMinorUnits }
  return balances
    .map(balance => ({ ...balance, amountMinorUnits: balance.amountMinorUnits + (changeByMemberId[balance.memberId] ?? 0) }))
    .filter(balance => balance.amountMinorUnits !== 0)
}

/** Each transfer clears a balance, and the last one two. */
function countMostTransfers(balances: readonly Balance[]): number {
  return balances.length - 1
}

/**
 * The first debtor pays as much as possible to the first creditor with whom the settlement stays minimal, and so on.
 * The result is the lexicographically greatest minimal settlement, so paying any of its transfers leaves the others.
 */
function settleInOrder(balances: readonly Balance[], countTransfers: (balances: readonly Balance[]) => number): Transfer[] {
  const debtor = balances.find(balance => balance.amountMinorUnits < 0)
  if (!debtor)
    return []
  const candidates = balances.filter(balance => balance.amountMinorUnits > 0).map(creditor => ({
    fromMemberId: debtor.memberId,
    toMemberId: creditor.memberId,
    amountMinorUnits: Math.min(-debtor.amountMinorUnits, creditor.amountMinorUnits),
  }))
  const transferCount = countTransfers(balances)
  const transfer = candidates.find(candidate => countTransfers(applyTransfer(balances, candidate)) < transferCount)!
  // Without a zero-sum subgroup, every order is minimal.
  const countLaterTransfers = transferCount === countMostTransfers(balances) ? countMostTransfers : countTransfers
  return [transfer, ...settleInOrder(applyTransfer(balances, transfer), countLaterTransfers)]
}

function settleGroup(group: readonly Balance[]): Transfer[] {
  const countFewestTransfers = createTransferCounter()
  return settleInOrder(sortBy(group, ['memberId']), balances => group.length > MAX_EXACT_BALANCE_COUNT
    ? countMostTransfers(balances)
    : countFewestTransfers(balances.map(balance => balance.amountMinorUnits)))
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
  const openBalances = balances.filter(balance => balance.amountMinorUnits !== 0)
  if (openBalances.length <= MAX_EXACT_BALANCE_COUNT)
    return settleGroup(openBalances)
  const { pairs, unpairedBalances } = pairOpposites(openBalances)
  return sortBy([...pairs, unpairedBalances].flatMap(settleGroup), ['fromMemberId', 'toMemberId'])
}

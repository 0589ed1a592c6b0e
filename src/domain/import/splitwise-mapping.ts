import type { Expense, MemberAmount } from '@contracts/trips'
import type { SplitwiseRow } from './parse-splitwise'
import { sumBy } from 'es-toolkit/math/sumBy'
import { getFractionDigitCount } from '@/domain/trips/money'
import { InvalidRowError } from './import-error'
import { MILLIUNITS_PER_UNIT } from './parse-splitwise'

const CATEGORY_PATTERNS: [Expense['category'], RegExp][] = [
  ['groceries', /^groceries/i],
  ['food', /^(?:dining out|food and drink|liquor)/i],
  ['lodging', /^(?:hotel|rent)$/i],
  ['transport', /^(?:transportation|bicycle|bus\/train|car|gas\/fuel|parking|plane|taxi)\b/i],
  ['activities', /^(?:entertainment|games|movies|music|sports)/i],
  ['shopping', /^(?:clothing|electronics|furniture|gifts|household supplies)/i],
]
const PAYMENT_CATEGORY_PATTERN = /^(?:payment|pago|paiement|zahlung|pagamento|betaling)$/i

function getMilliunitsPerMinorUnit(currencyCode: string): number {
  return MILLIUNITS_PER_UNIT / 10 ** getFractionDigitCount(currencyCode)
}

/** Splitwise keeps two decimals also for a currency without them, such as JPY. */
export function needsRounding({ currencyCode, netMilliunits }: SplitwiseRow): boolean {
  const divisor = getMilliunitsPerMinorUnit(currencyCode)
  return netMilliunits.some(net => !Number.isInteger(net / divisor))
}

/** Rounds the running total rather than each value, so that the results still sum to 0. */
function listNets({ currencyCode, costMilliunits, netMilliunits }: SplitwiseRow, memberIds: readonly string[]): MemberAmount[] {
  // The nets of a refund are negated, which makes it an ordinary expense until its sign is restored.
  const divisor = getMilliunitsPerMinorUnit(currencyCode) * (costMilliunits < 0 ? -1 : 1)
  let runningTotal = 0
  return netMilliunits.map((net, memberIndex) => {
    runningTotal += net
    const amountMinorUnits = Math.round(runningTotal / divisor) - Math.round((runningTotal - net) / divisor)
    return { memberId: memberIds[memberIndex]!, amountMinorUnits }
  })
}

/** Removes `amountMinorUnits` from the first of `debts`, and returns the removed parts. */
function takeShares(debts: readonly MemberAmount[], amountMinorUnits: number): MemberAmount[] {
  let remainingMinorUnits = amountMinorUnits
  return debts.map((debt) => {
    const shareMinorUnits = Math.min(debt.amountMinorUnits, remainingMinorUnits)
    debt.amountMinorUnits -= shareMinorUnits
    remainingMinorUnits -= shareMinorUnits
    return { memberId: debt.memberId, amountMinorUnits: shareMinorUnits }
  })
}

function isRepayment({ category, description, costMilliunits }: SplitwiseRow): boolean {
  return costMilliunits > 0 && (PAYMENT_CATEGORY_PATTERN.test(category) || description === 'Settle all balances')
}

/**
 * Returns one expense per payer. The file does not say how several payers divided the cost, so their own shares are taken
 * as equal; the total and every member's balance stay exact.
 */
export function toExpenses(row: SplitwiseRow, memberIds: readonly string[], generateId: () => string): Expense[] {
  const { date, description, currencyCode, costMilliunits } = row
  const nets = listNets(row, memberIds)
  const payers = nets.filter(net => net.amountMinorUnits > 0)
  const debts = nets.filter(net => net.amountMinorUnits < 0).map(net => ({ ...net, amountMinorUnits: -net.amountMinorUnits }))
  if (payers.length === 0)
    throw new InvalidRowError('noPayer', description)
  const costMinorUnits = Math.round(Math.abs(costMilliunits) / getMilliunitsPerMinorUnit(currencyCode))
  const ownMinorUnits = Math.max(0, costMinorUnits - sumBy(payers, payer => payer.amountMinorUnits))

  return payers.map(({ memberId: payerId, amountMinorUnits }, payerIndex) => {
    const ownShare = { memberId: payerId, amountMinorUnits: Math.floor((ownMinorUnits + payerIndex) / payers.length) }
    const shares = [ownShare, ...takeShares(debts, amountMinorUnits)]
      .filter(share => share.amountMinorUnits > 0)
      .map(share => ({ ...share, amountMinorUnits: share.amountMinorUnits * Math.sign(costMilliunits) }))
    return {
      id: generateId(),
      kind: isRepayment(row) && shares.length === 1 ? 'repayment' : 'expense',
      description,
      date,
      payerId,
      amountMinorUnits: sumBy(shares, share => share.amountMinorUnits),
      currencyCode,
      shares,
      split: { mode: 'exact' },
      category: CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(row.category))?.[0] ?? 'other',
    }
  })
}

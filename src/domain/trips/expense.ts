import type { Expense } from '@contracts/trips'
import type { ExpenseDraft } from './trip'
import { sortBy } from 'es-toolkit/array/sortBy'
import { xor } from 'es-toolkit/array/xor'
import { omit } from 'es-toolkit/object/omit'
import { v5 as createNameBasedUuid } from 'uuid'
import { applySign, computeShares, computeWeightedShares } from './shares'

const REPAYMENT_UUID_NAMESPACE = '6f0d1c52-8f4b-4e0a-9d57-3b1c7a2e94d6'

type SplitDraft = Pick<ExpenseDraft, 'id' | 'amountMinorUnits' | 'participantIds' | 'splitMode' | 'splitValues'>

export function computeSplit(draft: SplitDraft): Pick<Expense, 'split' | 'shares'> {
  const { id, amountMinorUnits, participantIds, splitMode: mode = 'equal', splitValues = {} } = draft
  if (mode === 'weighted')
    return { split: { mode, weightByMemberId: splitValues }, shares: computeWeightedShares(id, amountMinorUnits, splitValues) }
  if (mode === 'equal')
    return { split: { mode }, shares: computeShares(id, amountMinorUnits, participantIds) }
  const shares = Object.entries(splitValues)
    .map(([memberId, units]) => ({ memberId, amountMinorUnits: applySign(units, amountMinorUnits) }))
  return { split: { mode }, shares: sortBy(shares, ['memberId']) }
}

/** Keeps the shares of an equally split `original` when the draft has its amount and participants. */
export function buildExpense(draft: ExpenseDraft, original?: Expense): Expense {
  const { split, shares } = computeSplit(draft)
  const hasOriginalSplit = split.mode === 'equal' && original?.split.mode === 'equal'
    && original.amountMinorUnits === draft.amountMinorUnits
    && xor(draft.participantIds, original.shares.map(share => share.memberId)).length === 0
  const fields = omit(draft, ['participantIds', 'splitMode', 'splitValues'])
  return { ...fields, category: draft.category ?? 'other', split, shares: hasOriginalSplit ? original.shares : shares }
}

/** Equal on every phone. `repeatIndex` distinguishes equal repayments between the same two members. */
export function computeRepaymentId(repayment: ExpenseDraft, repeatIndex: number): string {
  const { payerId, participantIds, currencyCode, amountMinorUnits } = repayment
  const name = [payerId, ...participantIds, currencyCode, amountMinorUnits, repeatIndex].join()
  return createNameBasedUuid(name, REPAYMENT_UUID_NAMESPACE)
}

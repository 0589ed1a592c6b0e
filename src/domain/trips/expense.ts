import type { Expense } from '@contracts/trips'
import type { ExpenseDraft } from './trip'
import { xor } from 'es-toolkit/array/xor'
import { v5 as createNameBasedUuid } from 'uuid'
import { computeShares } from './shares'

const REPAYMENT_UUID_NAMESPACE = '6f0d1c52-8f4b-4e0a-9d57-3b1c7a2e94d6'

/** Keeps the shares of `original` when the draft has its amount and participants. */
export function buildExpense({ participantIds, ...fields }: ExpenseDraft, original?: Expense): Expense {
  const hasOriginalSplit = original?.amountMinorUnits === fields.amountMinorUnits
    && xor(participantIds, original.shares.map(share => share.memberId)).length === 0
  const shares = hasOriginalSplit ? original.shares : computeShares(fields.id, fields.amountMinorUnits, participantIds)
  return { ...fields, shares }
}

/** Equal on every phone. `repeatIndex` distinguishes equal repayments between the same two members. */
export function computeRepaymentId(repayment: ExpenseDraft, repeatIndex: number): string {
  const { payerId, participantIds, currencyCode, amountMinorUnits } = repayment
  const name = [payerId, ...participantIds, currencyCode, amountMinorUnits, repeatIndex].join()
  return createNameBasedUuid(name, REPAYMENT_UUID_NAMESPACE)
}

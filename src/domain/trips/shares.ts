import type { MemberAmount } from '@contracts/trips'
import { hashText } from '@/domain/hash'

/**
 * Splits `amountMinorUnits` equally. The remainder goes one unit each to the participants in ID order, from an offset
 * derived from `expenseId`, so that the same member does not always pay more.
 */
export function computeShares(expenseId: string, amountMinorUnits: number, participantIds: readonly string[]): MemberAmount[] {
  const participantCount = participantIds.length
  const baseShare = Math.floor(amountMinorUnits / participantCount)
  const remainder = amountMinorUnits % participantCount
  const offset = hashText(expenseId) % participantCount
  return [...participantIds].sort().map((memberId, index) => {
    const rotatedIndex = (index - offset + participantCount) % participantCount
    return { memberId, amountMinorUnits: baseShare + (rotatedIndex < remainder ? 1 : 0) }
  })
}

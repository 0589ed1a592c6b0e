import type { MemberAmount } from '@contracts/trips'
import { orderBy } from 'es-toolkit/array/orderBy'
import { sum } from 'es-toolkit/math/sum'
import { sumBy } from 'es-toolkit/math/sumBy'
import { hashText } from '@/domain/hash'

/**
 * Splits `amountMinorUnits` in proportion to the integer weights. The remaining units go one each to the largest
 * fractions. Ties break in ID order from an offset derived from `expenseId`, so that no member always pays more.
 */
export function computeWeightedShares(
  expenseId: string,
  amountMinorUnits: number,
  weightByMemberId: Record<string, number>,
): MemberAmount[] {
  const memberIds = Object.keys(weightByMemberId).sort()
  const totalWeight = sum(Object.values(weightByMemberId))
  const totalUnits = Math.abs(amountMinorUnits)
  const offset = hashText(expenseId) % memberIds.length
  const parts = memberIds.map((memberId, index) => {
    const weightedUnits = totalUnits * weightByMemberId[memberId]!
    const rotatedIndex = (index - offset + memberIds.length) % memberIds.length
    return { memberId, units: Math.floor(weightedUnits / totalWeight), remainder: weightedUnits % totalWeight, rotatedIndex }
  })
  const remainingUnits = totalUnits - sumBy(parts, part => part.units)
  for (const part of orderBy(parts, ['remainder', 'rotatedIndex'], ['desc', 'asc']).slice(0, remainingUnits))
    part.units++
  return parts.map(({ memberId, units }) => ({ memberId, amountMinorUnits: applySign(units, amountMinorUnits) }))
}

/** Splits `amountMinorUnits` equally. */
export function computeShares(expenseId: string, amountMinorUnits: number, participantIds: readonly string[]): MemberAmount[] {
  return computeWeightedShares(expenseId, amountMinorUnits, Object.fromEntries(participantIds.map(memberId => [memberId, 1])))
}

/** Returns `units` with the sign of `amountMinorUnits`, and never −0. */
export function applySign(units: number, amountMinorUnits: number): number {
  return amountMinorUnits < 0 && units > 0 ? -units : units
}

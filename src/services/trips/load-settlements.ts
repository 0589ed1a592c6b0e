import type { SqlExecutor } from '@/db/database'
import type { Settlement } from '@/domain/trips/trip'
import { groupBy } from 'es-toolkit/array/groupBy'
import { sumBy } from 'es-toolkit/math/sumBy'
import { listBalances } from '@/db/trips/trip-totals'
import { computeTransfers, isSettlementMinimal } from '@/domain/trips/settlement'

/** One settlement per currency that the trip uses. */
export async function loadSettlements(executor: SqlExecutor, tripId: string): Promise<Settlement[]> {
  const balancesByCurrency = groupBy(await listBalances(executor, tripId), balance => balance.currencyCode)
  return Object.entries(balancesByCurrency).map(([currencyCode, balances]) => ({
    currencyCode,
    spentMinorUnits: sumBy(balances, balance => balance.spentMinorUnits),
    balances,
    transfers: computeTransfers(balances),
    isMinimal: isSettlementMinimal(balances),
  }))
}

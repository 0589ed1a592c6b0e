import type { SqlExecutor } from '@/db/database'
import type { ServiceContext } from '@/services/dependencies'
import { evaluateUsageDates } from './evaluate-usage-dates'
import { clearInvalidSelections } from './selections'

/**
 * Call in the restore transaction, after the rows are inserted. Groups whose selection is not valid on this phone ask
 * for their apps again, and the dates from `exportedAt` to today count as unenforced.
 */
export async function reconcileRestoredFocus(context: ServiceContext, transaction: SqlExecutor, exportedAt: number) {
  const now = context.clock.getNow()
  const enforcementGaps = [{ startAt: Math.min(exportedAt, now), endAt: now + 1 }]
  await evaluateUsageDates(transaction, { measurements: [], isEstimated: true, enforcementGaps }, now)
  await clearInvalidSelections(context, transaction)
}

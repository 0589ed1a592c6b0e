import type { RoutinePayload } from '@contracts/feed'
import type { SqlExecutor } from '@/db/database'
import { toNameKey } from '@/domain/gym/exercise-names'

/** Finds this phone's exercise for a shared routine item: by catalogue ID, or else by name and set metric. */
export async function findMatchingExerciseId(executor: SqlExecutor, item: RoutinePayload['items'][number]) {
  const row = await executor.findRow<{ id: string }>(
    `SELECT id FROM exercises WHERE id = ? AND catalogue_index IS NOT NULL
     UNION ALL SELECT id FROM exercises WHERE name_key = ? AND name_key <> '' AND set_metric_kind = ? LIMIT 1`,
    [item.catalogueId, toNameKey(item.name), item.setMetricKind],
  )
  return row?.id ?? null
}

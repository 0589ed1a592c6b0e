import type { SqlExecutor } from '@/db/database'
import type { Aisle } from '@/domain/shopping/shopping-list'
import { deleteRow, updateSortOrder, upsertRows } from '@/db/rows'

/** In the user's order; aisles added since the last reordering come last. */
export function listAisles(executor: SqlExecutor) {
  return executor.listRows<Aisle>('SELECT id, name FROM aisles ORDER BY sort_index NULLS LAST, rowid')
}

export function upsertAisles(executor: SqlExecutor, aisles: Aisle[]) {
  return upsertRows(executor, 'aisles', aisles)
}

export function updateAisleOrder(executor: SqlExecutor, aisleIds: string[]) {
  return updateSortOrder(executor, 'aisles', aisleIds)
}

/** Its items move to the Other aisle. */
export function deleteAisle(executor: SqlExecutor, aisleId: string) {
  return deleteRow(executor, 'aisles', aisleId)
}

import type { SqlExecutor } from '@/db/database'
import type { Aisle } from '@/domain/shopping/shopping-list'
import { deleteRow, upsertRows } from '@/db/rows'
import { DEFAULT_LIST_ID } from '@/domain/shopping/shopping-list'

/** In the order of the list `listId`; aisles added since its last reordering come last. */
export function listAisles(executor: SqlExecutor, listId = DEFAULT_LIST_ID) {
  return executor.listRows<Aisle>(
    `SELECT aisles.id, name FROM aisles
     LEFT JOIN json_each((SELECT aisle_order FROM shopping_lists WHERE id = ?)) AS entry ON entry.value = aisles.id
     ORDER BY entry.key NULLS LAST, aisles.rowid`,
    [listId],
  )
}

export function upsertAisles(executor: SqlExecutor, aisles: Aisle[]) {
  return upsertRows(executor, 'aisles', aisles)
}

/** Its items move to the Other aisle. */
export function deleteAisle(executor: SqlExecutor, aisleId: string) {
  return deleteRow(executor, 'aisles', aisleId)
}

import type { SqlExecutor } from '@/db/database'
import type { ShoppingList } from '@/domain/shopping/shopping-list'
import { deleteRow, updateRow, upsertRows } from '@/db/rows'
/** In the order of their creation. `defaultName` replaces a missing name. */
export function listShoppingLists(executor: SqlExecutor, defaultName: string) {
  return executor.listRows<ShoppingList>('SELECT id, coalesce(name, ?) AS name FROM shopping_lists ORDER BY rowid', [defaultName])
}

export function upsertShoppingList(executor: SqlExecutor, list: { id: string, name: string | null }) {
  return upsertRows(executor, 'shopping_lists', [list])
}

export function updateAisleOrder(executor: SqlExecutor, { listId, aisleIds }: { listId: string, aisleIds: string[] }) {
  return updateRow(executor, 'shopping_lists', listId, { aisleOrder: JSON.stringify(aisleIds) })
}

/** Also deletes its items, cleared ones included. */
export function deleteShoppingList(executor: SqlExecutor, listId: string) {
  return deleteRow(executor, 'shopping_lists', listId)
}

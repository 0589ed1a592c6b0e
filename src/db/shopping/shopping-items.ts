import type { SqlExecutor } from '@/db/database'
import type { ShoppingItem } from '@/domain/shopping/shopping-list'
import { deleteRow, upsertRows } from '@/db/rows'
import { normalizeText } from '@/domain/text'

const SUGGESTION_COUNT = 8
const SELECT_ITEMS = 'SELECT id, aisle_id AS aisleId, name, quantity, state, added_count AS addedCount FROM shopping_items'

/** The unchecked and the checked items, by name. */
export function listShoppingItems(executor: SqlExecutor) {
  return executor.listRows<ShoppingItem>(`${SELECT_ITEMS} WHERE state IN ('unchecked', 'checked') ORDER BY search_text`)
}

/** The most often added items that match `searchText` and are not on the list. */
export function listShoppingSuggestions(executor: SqlExecutor, searchText: string) {
  return executor.listRows<ShoppingItem>(
    `${SELECT_ITEMS} WHERE state = 'cleared' AND instr(search_text, ?) > 0
     ORDER BY added_count DESC LIMIT ${SUGGESTION_COUNT}`,
    [normalizeText(searchText)],
  )
}

/** Ignores case and accents. */
export function listShoppingItemsNamed(executor: SqlExecutor, name: string) {
  return executor.listRows<ShoppingItem>(`${SELECT_ITEMS} WHERE search_text = ?`, [normalizeText(name)])
}

export function upsertShoppingItems(executor: SqlExecutor, items: ShoppingItem[]) {
  return upsertRows(executor, 'shopping_items', items.map(item => ({ ...item, searchText: normalizeText(item.name) })))
}

export async function updateShoppingItemStates(
  executor: SqlExecutor,
  { itemIds, state }: { itemIds: string[], state: ShoppingItem['state'] },
) {
  await executor.runStatement(
    'UPDATE shopping_items SET state = ? WHERE id IN (SELECT value FROM json_each(?))',
    [state, JSON.stringify(itemIds)],
  )
}

export function deleteShoppingItem(executor: SqlExecutor, itemId: string) {
  return deleteRow(executor, 'shopping_items', itemId)
}

import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { PastItem, ShoppingItem } from '@/domain/shopping/shopping-list'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import { PAGE_SIZE } from '@/config/limits'
import { deleteRow, upsertRows } from '@/db/rows'
import { isSameName, normalizeText } from '@/domain/text'

const SUGGESTION_COUNT = 8
const SELECT_ITEMS = `
  SELECT id, list_id AS listId, aisle_id AS aisleId, name, quantity, state, added_count AS addedCount FROM shopping_items`
const IS_ON_LIST = `list_id = ? AND state IN ('unchecked', 'checked')`

export interface ItemFilter {
  listId: string
  searchText: string
}

/** The unchecked and the checked items, by name. */
export function listShoppingItems(executor: SqlExecutor, listId: string) {
  return executor.listRows<ShoppingItem>(`${SELECT_ITEMS} WHERE ${IS_ON_LIST} ORDER BY search_text`, [listId])
}

/** The most often added items of all lists that match `searchText` and are not on the list `listId`. */
export async function listShoppingSuggestions(executor: SqlExecutor, { listId, searchText }: ItemFilter) {
  const items = await executor.listRows<ShoppingItem>(
    `${SELECT_ITEMS} WHERE state = 'cleared' AND instr(search_text, ?) > 0
       AND search_text NOT IN (SELECT search_text FROM shopping_items WHERE ${IS_ON_LIST})
     ORDER BY added_count DESC LIMIT ${SUGGESTION_COUNT}`,
    [normalizeText(searchText), listId],
  )
  return uniqBy(items, item => item.name.toLowerCase())
}

/** The names of all lists that match `searchText`, alphabetically. */
export async function listPastItemPage(executor: SqlExecutor, { listId, searchText }: ItemFilter, lastItem: PastItem | null) {
  const rows = await executor.listRows<SqlRow<PastItem>>(
    `SELECT search_text AS id, name, max(list_id = ? AND state = 'unchecked') AS isListed FROM shopping_items
     WHERE search_text > ? AND instr(search_text, ?) > 0 GROUP BY search_text ORDER BY search_text LIMIT ${PAGE_SIZE}`,
    [listId, lastItem?.id ?? '', normalizeText(searchText.trim())],
  )
  return rows.map((row): PastItem => ({ ...row, isListed: row.isListed === 1 }))
}

/** The items of all lists that have one of `names`, ignoring case and accents. */
export function listShoppingItemsNamed(executor: SqlExecutor, names: readonly string[]) {
  return executor.listRows<ShoppingItem>(
    `${SELECT_ITEMS} WHERE search_text IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(names.map(normalizeText))],
  )
}

/** Removes the unchecked items named `name` from the list `listId`. */
export async function updateNamedItemsCleared(executor: SqlExecutor, listId: string, name: string) {
  await executor.runStatement(
    `UPDATE shopping_items SET state = 'cleared' WHERE list_id = ? AND search_text = ? AND state = 'unchecked'`,
    [listId, normalizeText(name)],
  )
}

export function upsertShoppingItems(executor: SqlExecutor, items: ShoppingItem[]) {
  return upsertRows(executor, 'shopping_items', items.map(item => ({ ...item, searchText: normalizeText(item.name) })))
}

/** A cleared item of the same list that has the new name is merged into `item`. */
export async function updateShoppingItem(transaction: SqlExecutor, item: ShoppingItem) {
  const duplicateItem = (await listShoppingItemsNamed(transaction, [item.name])).find(({ id, listId, name, state }) =>
    id !== item.id && listId === item.listId && state === 'cleared' && isSameName(name, item.name))
  if (duplicateItem)
    await deleteShoppingItem(transaction, duplicateItem.id)
  await upsertShoppingItems(transaction, [{ ...item, addedCount: item.addedCount + (duplicateItem?.addedCount ?? 0) }])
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

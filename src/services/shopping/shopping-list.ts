import type { SqlExecutor } from '@/db/database'
import type { Aisle, ShoppingItem, ShoppingList, ShoppingSection } from '@/domain/shopping/shopping-list'
import { listAisles, upsertAisles } from '@/db/shopping/aisles'
import { listShoppingItems } from '@/db/shopping/shopping-items'
import { listShoppingLists, upsertShoppingList } from '@/db/shopping/shopping-lists'
import { DEFAULT_AISLE_IDS, DEFAULT_LIST_ID, groupShoppingItems } from '@/domain/shopping/shopping-list'
import { i18n } from '@/lib/i18n'

/** Creates the default list and aisles on first use, so that the aisles are in the user's language. */
export async function loadAisles(executor: SqlExecutor, listId = DEFAULT_LIST_ID): Promise<Aisle[]> {
  const storedAisles = await listAisles(executor, listId)
  if (storedAisles.length > 0)
    return storedAisles
  const defaultAisles = DEFAULT_AISLE_IDS.map(id => ({ id, name: i18n.t(`defaultAisles.${id}`, { ns: 'shopping' }) }))
  await upsertShoppingList(executor, { id: DEFAULT_LIST_ID, name: null })
  await upsertAisles(executor, defaultAisles)
  return defaultAisles
}

export async function loadShoppingLists(executor: SqlExecutor): Promise<ShoppingList[]> {
  await loadAisles(executor)
  return listShoppingLists(executor, i18n.t('list.defaultName', { ns: 'shopping' }))
}

export async function loadShoppingSections(executor: SqlExecutor, listId = DEFAULT_LIST_ID): Promise<ShoppingSection[]> {
  return groupShoppingItems(await listAisles(executor, listId), await listShoppingItems(executor, listId))
}

/** In aisle order. */
export async function listUncheckedShoppingItems(executor: SqlExecutor, listId = DEFAULT_LIST_ID): Promise<ShoppingItem[]> {
  const sections = await loadShoppingSections(executor, listId)
  return sections.flatMap(section => section.aisle ? section.items : [])
}

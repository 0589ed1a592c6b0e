import type { SqlExecutor } from '@/db/database'
import type { Aisle, ShoppingItem, ShoppingSection } from '@/domain/shopping/shopping-list'
import { listAisles, upsertAisles } from '@/db/shopping/aisles'
import { listShoppingItems, listShoppingItemsNamed, upsertShoppingItems } from '@/db/shopping/shopping-items'
import { findDefaultAisleId } from '@/domain/shopping/aisle-keywords'
import { DEFAULT_AISLE_IDS, groupShoppingItems, OTHER_AISLE_ID } from '@/domain/shopping/shopping-list'
import { i18n } from '@/lib/i18n'

/** Creates the default aisles on first use, so that they are in the user's language. */
export async function loadAisles(executor: SqlExecutor): Promise<Aisle[]> {
  const storedAisles = await listAisles(executor)
  if (storedAisles.length > 0)
    return storedAisles
  const defaultAisles = DEFAULT_AISLE_IDS.map(id => ({ id, name: i18n.t(`defaultAisles.${id}`, { ns: 'shopping' }) }))
  await upsertAisles(executor, defaultAisles)
  return defaultAisles
}

export async function loadShoppingSections(executor: SqlExecutor): Promise<ShoppingSection[]> {
  return groupShoppingItems(await listAisles(executor), await listShoppingItems(executor))
}

/** In aisle order. */
export async function listUncheckedShoppingItems(executor: SqlExecutor): Promise<ShoppingItem[]> {
  const sections = await loadShoppingSections(executor)
  return sections.flatMap(section => section.aisle ? section.items : [])
}

/** Returns the aisle that `itemName` had last time, or else its default aisle, or else Other. */
export async function resolveAisleId(executor: SqlExecutor, itemName: string): Promise<string> {
  const [similarItem] = await listShoppingItemsNamed(executor, itemName)
  const aisleId = similarItem?.aisleId ?? findDefaultAisleId(itemName, i18n.t)
  return (await loadAisles(executor)).find(aisle => aisle.id === aisleId)?.id ?? OTHER_AISLE_ID
}

export interface ShoppingItemInput extends Pick<ShoppingItem, 'name' | 'quantity'> {
  /** null leaves the choice to `resolveAisleId`. */
  aisleId: string | null
}

/** Puts an item on the list. A name that is known, in any case, is unchecked again instead of being duplicated. */
export async function addShoppingItem(
  transaction: SqlExecutor,
  { name, quantity, aisleId, newId }: ShoppingItemInput & { newId: string },
) {
  await loadAisles(transaction)
  const similarItems = await listShoppingItemsNamed(transaction, name)
  // Names that differ in accents can be different products, so they share only the aisle.
  const item: ShoppingItem = similarItems.find(similarItem => similarItem.name.toLowerCase() === name.toLowerCase())
    ?? { id: newId, aisleId: await resolveAisleId(transaction, name), name, quantity: '', state: 'cleared', addedCount: 0 }
  await upsertShoppingItems(transaction, [{
    ...item,
    aisleId: aisleId ?? item.aisleId,
    quantity: quantity === '' && item.state === 'unchecked' ? item.quantity : quantity,
    state: 'unchecked',
    addedCount: item.addedCount + 1,
  }])
}

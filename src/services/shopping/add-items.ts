import type { SqlExecutor } from '@/db/database'
import type { ItemEntry } from '@/domain/shopping/item-text'
import type { Aisle, PastItem, ShoppingItem } from '@/domain/shopping/shopping-list'
import type { ServiceContext } from '@/services/dependencies'
import { MAX_NAME_LENGTH } from '@contracts/fields'
import { compact } from 'es-toolkit/array/compact'
import { partition } from 'es-toolkit/array/partition'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import { listShoppingItemsNamed, updateNamedItemsCleared, upsertShoppingItems } from '@/db/shopping/shopping-items'
import { findDefaultAisleId, isCommonProduct } from '@/domain/shopping/default-aisle'
import { parseItemText, splitItemText } from '@/domain/shopping/item-text'
import { OTHER_AISLE_ID } from '@/domain/shopping/shopping-list'
import { isSameName, normalizeText } from '@/domain/text'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { commitWrite } from '@/services/commit-write'
import { loadAisles } from './shopping-list'

export interface TypedItems {
  listId: string
  text: string
  /** For the items whose text has none. */
  quantity: string
  /** null gives each item its last or its default aisle. */
  aisleId: string | null
}

/** An item that was on the list with another quantity. */
export interface QuantityChange {
  previousItem: ShoppingItem
  quantity: string
}

const NEW_ITEM_VALUES = { quantity: '', state: 'cleared', addedCount: 0 } as const

/** Returns the aisle that `itemName` had last time, or else its default aisle, or else Other. */
function chooseAisleId(itemName: string, knownItems: readonly ShoppingItem[], aisles: readonly Aisle[]): string {
  // Names that differ in accents can be different products, so they share only the aisle.
  const similarItem = knownItems.find(item => normalizeText(item.name) === normalizeText(itemName))
  const preferredId = similarItem?.aisleId ?? findDefaultAisleId(itemName, i18n.language)
  const candidateIds = preferredId === 'health' ? [preferredId, 'household'] : [preferredId]
  return candidateIds.find(aisleId => aisles.some(aisle => aisle.id === aisleId)) ?? OTHER_AISLE_ID
}

/** The items of the list `listId` come first. */
async function listKnownItems(executor: SqlExecutor, listId: string, names: readonly string[]) {
  return partition(await listShoppingItemsNamed(executor, names), item => item.listId === listId).flat()
}

async function parseEntries(executor: SqlExecutor, text: string): Promise<ItemEntry[]> {
  const knownItems = await listShoppingItemsNamed(executor, [text, ...splitItemText(text)])
  const isStoredName = (itemText: string) => knownItems.some(item => isSameName(item.name, itemText))
  // A stored name, such as that of a suggestion, can hold a comma or a number.
  if (isStoredName(text))
    return [{ name: text, quantity: '' }]
  return parseItemText(text, itemText => isStoredName(itemText) || isCommonProduct(itemText))
}

/** Returns the aisle that `addTypedItems` assigns to the first item of `text`. */
export async function resolveAisleId(executor: SqlExecutor, { listId, text }: Pick<TypedItems, 'listId' | 'text'>) {
  const name = (await parseEntries(executor, text))[0]?.name ?? ''
  return chooseAisleId(name, await listKnownItems(executor, listId, [name]), await loadAisles(executor))
}

/** A name that is stored for the list, in any case, is unchecked again instead of being duplicated. */
function addEntries(context: ServiceContext, listId: string, entries: readonly ItemEntry[], aisleId: string | null) {
  return commitWrite(context, ['shopping'], async (transaction) => {
    const aisles = await loadAisles(transaction)
    const knownItems = await listKnownItems(transaction, listId, entries.map(entry => entry.name))
    const quantityChanges: QuantityChange[] = []
    const items = entries.map(({ name, quantity }): ShoppingItem => {
      const previousItem = knownItems.find(item => item.listId === listId && isSameName(item.name, name))
        ?? { id: context.generateId(), listId, name, aisleId: chooseAisleId(name, knownItems, aisles), ...NEW_ITEM_VALUES }
      const listedQuantity = previousItem.state === 'cleared' ? '' : previousItem.quantity
      if (quantity !== '' && listedQuantity !== '' && quantity !== listedQuantity)
        quantityChanges.push({ previousItem, quantity })
      return {
        ...previousItem,
        aisleId: aisleId ?? previousItem.aisleId,
        quantity: quantity || listedQuantity,
        state: 'unchecked',
        addedCount: previousItem.addedCount + 1,
      }
    })
    await upsertShoppingItems(transaction, items)
    return quantityChanges
  })
}

/** A pasted recipe can name an ingredient twice. */
function mergeRepeatedEntries(entries: readonly ItemEntry[]): ItemEntry[] {
  return uniqBy(entries, entry => entry.name.toLowerCase()).map(({ name }) => {
    const quantities = entries.filter(entry => isSameName(entry.name, name)).map(entry => entry.quantity)
    return { name, quantity: compact(quantities).join(' + ') }
  })
}

/** Adds every item that `text` names. */
export async function addTypedItems(context: ServiceContext, { listId, text, quantity, aisleId }: TypedItems) {
  const entries = mergeRepeatedEntries(await parseEntries(context.database, text))
  const longName = entries.find(entry => entry.name.length > MAX_NAME_LENGTH)?.name
  if (longName !== undefined) {
    throw new UserFacingError(
      `name.length must be at most ${MAX_NAME_LENGTH}, got ${longName.length}`,
      i18n.t('nameTooLong', { ns: 'shopping', maxLength: MAX_NAME_LENGTH }),
    )
  }
  return addEntries(context, listId, entries.map(entry => ({ ...entry, quantity: entry.quantity || quantity })), aisleId)
}

export async function setPastItemListed(context: ServiceContext, { listId, item }: { listId: string, item: PastItem }) {
  if (item.isListed)
    await addEntries(context, listId, [{ name: item.name, quantity: '' }], null)
  else
    await commitWrite(context, ['shopping'], transaction => updateNamedItemsCleared(transaction, listId, item.name))
}

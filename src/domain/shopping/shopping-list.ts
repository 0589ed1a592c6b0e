import { groupBy } from 'es-toolkit/array/groupBy'
import { partition } from 'es-toolkit/array/partition'

/** Receives the items of a deleted aisle, so it cannot be deleted itself. */
export const OTHER_AISLE_ID = 'other'

export const DEFAULT_AISLE_IDS = [
  'produce',
  'bakery',
  'meat',
  'dairy',
  'pantry',
  'frozen',
  'drinks',
  'household',
  'health',
  OTHER_AISLE_ID,
] as const

/** The first list, which cannot be deleted. */
export const DEFAULT_LIST_ID = 'default'

export const MAX_LIST_COUNT = 20
export const MAX_QUANTITY_LENGTH = 20

export interface ShoppingList {
  id: string
  name: string
}

export interface Aisle {
  id: string
  name: string
}

export interface ShoppingItem {
  id: string
  listId: string
  aisleId: string
  name: string
  /** Free text, such as "2" or "500 g", or empty. */
  quantity: string
  /** A cleared item is off the list, but is still suggested. */
  state: 'unchecked' | 'checked' | 'cleared'
  /** How often it was added, which ranks the suggestions. */
  addedCount: number
}

/** A name that has been on any list. */
export interface PastItem {
  /** The normalised name. */
  id: string
  name: string
  /** It is unchecked on the list that is being filled. */
  isListed: boolean
}

export interface ShoppingSection {
  id: string
  /** null for the section of checked items. */
  aisle: Aisle | null
  items: ShoppingItem[]
}

/** The unchecked items by aisle, in the order of `aisles`, then the checked items. Empty sections are left out. */
export function groupShoppingItems(aisles: readonly Aisle[], items: readonly ShoppingItem[]): ShoppingSection[] {
  const [checkedItems, uncheckedItems] = partition(items, item => item.state === 'checked')
  const itemsByAisleId = groupBy(uncheckedItems, item => item.aisleId)
  return [
    ...aisles.map(aisle => ({ id: aisle.id, aisle, items: itemsByAisleId[aisle.id] ?? [] })),
    { id: 'checked', aisle: null, items: checkedItems },
  ].filter(section => section.items.length > 0)
}

/** The unchecked items under their aisles, in a form that `parseItemText` reads back. */
export function formatShoppingList(listName: string, sections: readonly ShoppingSection[]): string {
  const formatItem = ({ name, quantity }: ShoppingItem) => quantity === '' ? `- ${name}` : `- ${name} (${quantity})`
  const blocks = sections.flatMap(({ aisle, items }) => aisle ? [`${aisle.name}:`, ...items.map(formatItem)].join('\n') : [])
  return [`${listName}:`, ...blocks].join('\n\n')
}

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
  OTHER_AISLE_ID,
] as const

export const MAX_QUANTITY_LENGTH = 20

export interface Aisle {
  id: string
  name: string
}

export interface ShoppingItem {
  id: string
  aisleId: string
  name: string
  /** Free text, such as "2" or "500 g", or empty. */
  quantity: string
  /** A cleared item is off the list, but is still suggested. */
  state: 'unchecked' | 'checked' | 'cleared'
  /** How often it was added, which ranks the suggestions. */
  addedCount: number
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

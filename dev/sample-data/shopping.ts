import type { ServiceContext } from '@/services/dependencies'
import { upsertShoppingItems } from '@/db/shopping/shopping-items'
import { upsertShoppingList } from '@/db/shopping/shopping-lists'
import { DEFAULT_LIST_ID } from '@/domain/shopping/shopping-list'
import { addTypedItems } from '@/services/shopping/add-items'
import { loadAisles } from '@/services/shopping/shopping-list'

const SAMPLE_ITEMS = [
  { name: 'Bananas', quantity: '6', aisleId: 'produce', state: 'unchecked' },
  { name: 'Spinach', quantity: '', aisleId: 'produce', state: 'unchecked' },
  { name: 'Chicken breast', quantity: '500 g', aisleId: 'meat', state: 'unchecked' },
  { name: 'Greek yoghurt', quantity: '4', aisleId: 'dairy', state: 'unchecked' },
  { name: 'Oats', quantity: '', aisleId: 'pantry', state: 'checked' },
  { name: 'Milk', quantity: '', aisleId: 'dairy', state: 'cleared' },
  { name: 'Coffee', quantity: '', aisleId: 'drinks', state: 'cleared' },
] as const

export async function loadShoppingSamples(context: ServiceContext) {
  const { database, generateId } = context
  const aisleIds = (await loadAisles(database)).map(aisle => aisle.id)
  const items = SAMPLE_ITEMS.filter(item => aisleIds.includes(item.aisleId))
  await upsertShoppingItems(database, items.map(item => ({ ...item, id: generateId(), listId: DEFAULT_LIST_ID, addedCount: 1 })))

  const listId = generateId()
  await upsertShoppingList(database, { id: listId, name: 'Chemist' })
  await addTypedItems(context, { listId, text: 'Sunscreen, 2 packs of plasters, Tissues', quantity: '', aisleId: null })
}

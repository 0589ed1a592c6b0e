import type { ServiceContext } from '@/services/dependencies'
import { upsertShoppingItems } from '@/db/shopping/shopping-items'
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

export async function loadShoppingSamples({ database, generateId }: ServiceContext) {
  const aisleIds = (await loadAisles(database)).map(aisle => aisle.id)
  const items = SAMPLE_ITEMS.filter(item => aisleIds.includes(item.aisleId))
  await upsertShoppingItems(database, items.map(item => ({ ...item, id: generateId(), addedCount: 1 })))
}

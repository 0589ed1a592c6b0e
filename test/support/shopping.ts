import type { TestContext } from './test-context'
import type { TypedItems } from '@/services/shopping/add-items'
import { DEFAULT_LIST_ID } from '@/domain/shopping/shopping-list'
import { addTypedItems } from '@/services/shopping/add-items'
/** Adds the items that `text` names, by default to the first list. */
export function seedShoppingItems(context: TestContext, text: string, overrides: Partial<TypedItems> = {}) {
  return addTypedItems(context, { listId: DEFAULT_LIST_ID, text, quantity: '', aisleId: null, ...overrides })
}

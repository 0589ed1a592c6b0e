import type { SqlExecutor } from '@/db/database'
import { listShoppingSuggestions } from '@/db/shopping/shopping-items'
import { rootKeys } from '@/lib/query-keys'
import { listUncheckedShoppingItems, loadAisles, loadShoppingSections, resolveAisleId } from '@/services/shopping/shopping-list'
import { useDatabaseMutation, useDatabaseQuery } from './base'

const shoppingKeys = {
  aisles: [...rootKeys.shopping, 'aisles'],
  resolvedAisleId: (itemName: string) => [...rootKeys.shopping, 'resolved-aisle-id', itemName],
  sections: [...rootKeys.shopping, 'sections'],
  unchecked: [...rootKeys.shopping, 'unchecked'],
  suggestions: (searchText: string) => [...rootKeys.shopping, 'suggestions', searchText],
}

export function useAislesQuery() {
  return useDatabaseQuery(shoppingKeys.aisles, loadAisles)
}

export function useResolvedAisleIdQuery(itemName: string) {
  return useDatabaseQuery(shoppingKeys.resolvedAisleId(itemName), database => resolveAisleId(database, itemName))
}

export function useShoppingSectionsQuery() {
  return useDatabaseQuery(shoppingKeys.sections, loadShoppingSections)
}

export function useUncheckedShoppingItemsQuery() {
  return useDatabaseQuery(shoppingKeys.unchecked, listUncheckedShoppingItems)
}

export function useShoppingSuggestionsQuery(searchText: string) {
  return useDatabaseQuery(shoppingKeys.suggestions(searchText), database => listShoppingSuggestions(database, searchText))
}

export function useShoppingMutation<Params>(writeData: (transaction: SqlExecutor, params: Params) => Promise<void>) {
  return useDatabaseMutation(writeData, [rootKeys.shopping])
}

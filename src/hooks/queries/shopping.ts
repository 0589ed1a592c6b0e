import type { ShoppingItem, ShoppingSection } from '@/domain/shopping/shopping-list'
import { deleteAisle, updateAisleOrder, upsertAisles } from '@/db/shopping/aisles'
import { deleteShoppingItem, listShoppingSuggestions, updateShoppingItemStates, upsertShoppingItems } from '@/db/shopping/shopping-items'
import { rootKeys } from '@/lib/query-keys'
import { addShoppingItem, listUncheckedShoppingItems, loadAisles, loadShoppingSections, resolveAisleId } from '@/services/shopping/shopping-list'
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

export function useSaveAislesMutation() {
  return useDatabaseMutation(upsertAisles, ['shopping'])
}

export function useDeleteAisleMutation() {
  return useDatabaseMutation(deleteAisle, ['shopping'])
}

export function useUpdateAisleOrderMutation() {
  return useDatabaseMutation(updateAisleOrder, ['shopping'])
}

export function useUpdateShoppingItemStatesMutation() {
  return useDatabaseMutation(updateShoppingItemStates, ['shopping'], {
    listCacheUpdates({ itemIds, state }) {
      const updateItems = (items: ShoppingItem[]) => items.map(item => itemIds.includes(item.id) ? { ...item, state } : item)
      const updateSection = (section: ShoppingSection) => ({ ...section, items: updateItems(section.items) })
      return [
        { queryKey: shoppingKeys.unchecked, updateData: updateItems },
        { queryKey: shoppingKeys.sections, updateData: (sections: ShoppingSection[]) => sections.map(updateSection) },
      ]
    },
  })
}

export function useAddShoppingItemMutation() {
  return useDatabaseMutation(addShoppingItem, ['shopping'])
}

export function useSaveShoppingItemsMutation() {
  return useDatabaseMutation(upsertShoppingItems, ['shopping'])
}

export function useDeleteShoppingItemMutation() {
  return useDatabaseMutation(deleteShoppingItem, ['shopping'])
}

import type { ItemFilter } from '@/db/shopping/shopping-items'
import type { PastItem, ShoppingItem, ShoppingSection } from '@/domain/shopping/shopping-list'
import { deleteAisle, upsertAisles } from '@/db/shopping/aisles'
import { deleteShoppingItem, listPastItemPage, listShoppingSuggestions, updateShoppingItem, updateShoppingItemStates, upsertShoppingItems } from '@/db/shopping/shopping-items'
import { deleteShoppingList, updateAisleOrder, upsertShoppingList } from '@/db/shopping/shopping-lists'
import { rootKeys } from '@/lib/query-keys'
import { addTypedItems, resolveAisleId, setPastItemListed } from '@/services/shopping/add-items'
import { listUncheckedShoppingItems, loadAisles, loadShoppingLists, loadShoppingSections } from '@/services/shopping/shopping-list'
import { createPagedUpdate, useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const shoppingKeys = {
  lists: [...rootKeys.shopping, 'lists'],
  aisles: [...rootKeys.shopping, 'aisles'],
  resolvedAisleId: [...rootKeys.shopping, 'resolved-aisle-id'],
  sections: [...rootKeys.shopping, 'sections'],
  unchecked: [...rootKeys.shopping, 'unchecked'],
  suggestions: [...rootKeys.shopping, 'suggestions'],
  pastItems: [...rootKeys.shopping, 'past-items'],
}

export function useShoppingListsQuery() {
  return useDatabaseQuery(shoppingKeys.lists, loadShoppingLists)
}

export function useAislesQuery(listId: string) {
  return useDatabaseQuery([...shoppingKeys.aisles, listId], database => loadAisles(database, listId))
}

export function useResolvedAisleIdQuery(listId: string, text: string) {
  return useDatabaseQuery([...shoppingKeys.resolvedAisleId, listId, text], database => resolveAisleId(database, { listId, text }))
}

export function useShoppingSectionsQuery(listId: string) {
  return useDatabaseQuery([...shoppingKeys.sections, listId], database => loadShoppingSections(database, listId))
}

export function useUncheckedShoppingItemsQuery(listId: string) {
  return useDatabaseQuery([...shoppingKeys.unchecked, listId], database => listUncheckedShoppingItems(database, listId))
}

export function useShoppingSuggestionsQuery(filter: ItemFilter) {
  return useDatabaseQuery([...shoppingKeys.suggestions, filter], database => listShoppingSuggestions(database, filter))
}

export function usePastItemsQuery(filter: ItemFilter) {
  return usePagedQuery<PastItem>(
    [...shoppingKeys.pastItems, filter],
    (database, lastItem) => listPastItemPage(database, filter, lastItem),
  )
}

export function useSaveShoppingListMutation() {
  return useDatabaseMutation(upsertShoppingList, ['shopping'])
}

export function useDeleteShoppingListMutation() {
  return useDatabaseMutation(deleteShoppingList, ['shopping'])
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

export function useAddTypedItemsMutation() {
  return useServiceMutation(addTypedItems)
}

export function useSaveShoppingItemsMutation() {
  return useDatabaseMutation(upsertShoppingItems, ['shopping'])
}

export function useUpdateShoppingItemMutation() {
  return useDatabaseMutation(updateShoppingItem, ['shopping'])
}

export function useDeleteShoppingItemMutation() {
  return useDatabaseMutation(deleteShoppingItem, ['shopping'])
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

export function useSetPastItemListedMutation() {
  return useServiceMutation(setPastItemListed, {
    listCacheUpdates: ({ item }) => [createPagedUpdate<PastItem>(shoppingKeys.pastItems, row => row.id === item.id ? item : row)],
  })
}

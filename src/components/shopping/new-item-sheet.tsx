import { useTranslation } from 'react-i18next'
import { NameSheet } from '@/components/form/name-sheet'
import { QueryFallback } from '@/components/ui/query-state'
import { Sheet } from '@/components/ui/sheet'
import { useAddTypedItemsMutation, useShoppingListsQuery } from '@/hooks/queries/shopping'
import { useQuantityChangeToast } from '@/hooks/shopping/use-quantity-change-toast'
import { useSetting } from '@/hooks/use-settings'
import { showToast } from '@/lib/toast'

/** Adds to the list that was open last. */
export function NewItemSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['dashboard', 'shopping'])
  const selectedListId = useSetting('shoppingListId')
  const listsQuery = useShoppingListsQuery()
  const addTypedItemsMutation = useAddTypedItemsMutation()
  const showQuantityChanges = useQuantityChangeToast()
  const title = t('quickAdd.shoppingItem')
  const list = listsQuery.data?.find(({ id }) => id === selectedListId) ?? listsQuery.data?.[0]
  if (!list)
    return listsQuery.error && <Sheet title={title} onClose={onClose}><QueryFallback query={listsQuery} /></Sheet>

  const addItems = async (text: string) => {
    const quantityChanges = await addTypedItemsMutation.mutateAsync({ listId: list.id, text, quantity: '', aisleId: null })
    showToast(t('quickAdd.itemAdded', { name: list.name }))
    showQuantityChanges(quantityChanges)
  }

  return <NameSheet title={title} label={t('shopping:addItem')} onSubmit={addItems} onClose={onClose} />
}

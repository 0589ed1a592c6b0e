import type { QuantityChange } from '@/services/shopping/add-items'
import { useTranslation } from 'react-i18next'
import { useSaveShoppingItemsMutation } from '@/hooks/queries/shopping'
import { showUndoToast } from '@/lib/toast'

/** Returns a function that announces replaced quantities, with Undo. */
export function useQuantityChangeToast() {
  const { t } = useTranslation('shopping')
  const saveShoppingItemsMutation = useSaveShoppingItemsMutation()
  return (changes: QuantityChange[]) => {
    const lines = changes.map(({ previousItem, quantity }) =>
      t('quantityChanged', { name: previousItem.name, previousQuantity: previousItem.quantity, quantity }))
    if (lines.length > 0)
      showUndoToast(lines.join('\n'), () => saveShoppingItemsMutation.mutate(changes.map(change => change.previousItem)))
  }
}

import { useQueryClient } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { DURATION_MS } from '@/config/tokens'

/**
 * Keeps a row in position after a tap that moves or removes it. `retainItem` freezes the list, with `updatedItem`
 * replacing the item with its ID, until `DURATION_MS.rowRetention` after the last call, until `releaseItems` or
 * until a write fails.
 */
export function useRetainedItems<Item extends { id: string }>(currentItems: readonly Item[] | undefined) {
  const queryClient = useQueryClient()
  const [retainedItems, setRetainedItems] = useState<readonly Item[]>()
  const items = retainedItems ?? currentItems

  useEffect(() => {
    if (!retainedItems)
      return
    const timeout = setTimeout(() => setRetainedItems(undefined), DURATION_MS.rowRetention)
    const unsubscribe = queryClient.getMutationCache().subscribe(({ mutation }) => {
      if (mutation?.state.status === 'error')
        setRetainedItems(undefined)
    })
    return () => {
      clearTimeout(timeout)
      unsubscribe()
    }
  }, [queryClient, retainedItems])

  function retainItem(updatedItem: Item) {
    setRetainedItems(items?.map(item => item.id === updatedItem.id ? updatedItem : item))
  }

  return { items, retainItem, releaseItems: () => setRetainedItems(undefined) }
}

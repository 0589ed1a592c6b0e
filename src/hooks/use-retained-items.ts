import { useEffect, useState } from 'react'
import { DURATION_MS } from '@/config/tokens'

/**
 * Keeps a row in position after a tap that moves or removes it. `retainItem` freezes the list, with `updatedItem`
 * replacing the item with its ID, until `DURATION_MS.rowRetention` after the last call or until `filterKey` changes.
 */
export function useRetainedItems<Item extends { id: string }>(currentItems: readonly Item[] | undefined, filterKey = '') {
  const [snapshot, setSnapshot] = useState<{ items?: readonly Item[], filterKey: string } | null>(null)
  const items = snapshot?.filterKey === filterKey ? snapshot.items : currentItems

  useEffect(() => {
    if (!snapshot)
      return
    const timeout = setTimeout(() => setSnapshot(null), DURATION_MS.rowRetention)
    return () => clearTimeout(timeout)
  }, [snapshot])

  function retainItem(updatedItem: Item) {
    setSnapshot({ items: items?.map(item => item.id === updatedItem.id ? updatedItem : item), filterKey })
  }

  return { items, retainItem }
}

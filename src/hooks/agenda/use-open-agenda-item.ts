import type { AgendaItem } from '@/domain/agenda/agenda-item'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { showToast } from '@/lib/toast'
import { useAgendaItemFormatter } from './use-agenda-item-formatter'

/** Returns a function that opens an item's screen. An item without one shows its details, which a small block truncates. */
export function useOpenAgendaItem() {
  const openTarget = useOpenTarget()
  const formatItem = useAgendaItemFormatter()
  return (item: AgendaItem) => item.target ? openTarget(item.target) : showToast(`${item.title} · ${formatItem(item)}`)
}

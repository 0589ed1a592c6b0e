import type { AgendaItem } from '@/domain/agenda/agenda-item'
import { ColorDot } from '@/components/ui/color-dot'
import { ListRow } from '@/components/ui/list-row'
import { useAgendaItemFormatter } from '@/hooks/agenda/use-agenda-item-formatter'
import { useOpenTarget } from '@/hooks/use-app-navigation'

export function AgendaItemRow({ item }: { item: AgendaItem }) {
  const openTarget = useOpenTarget()
  const formatItem = useAgendaItemFormatter()
  return (
    <ListRow
      title={item.title}
      subtitle={formatItem(item)}
      leading={<ColorDot color={item.color} />}
      hasChevron
      onPress={() => openTarget(item.target)}
    />
  )
}

import type { ReactNode } from 'react'
import type { AgendaItem, CheckTarget } from '@/domain/agenda/agenda-item'
import { Checkbox } from '@/components/ui/checkbox'
import { ColorDot } from '@/components/ui/color-dot'
import { Column } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { MIN_TOUCH_SIZE } from '@/config/tokens'
import { useAgendaItemFormatter } from '@/hooks/agenda/use-agenda-item-formatter'
import { useCheckAgendaItemMutation } from '@/hooks/queries/agenda'
import { useOpenTarget } from '@/hooks/use-app-navigation'

function ItemCheckbox({ item, checkTarget }: { item: AgendaItem, checkTarget: CheckTarget }) {
  const checkAgendaItemMutation = useCheckAgendaItemMutation()
  return (
    <Checkbox
      label={item.title}
      isChecked={item.isDone === true}
      onChange={isDone => checkAgendaItemMutation.mutate({ checkTarget, isDone })}
    />
  )
}

/** A task or an assignment is checked in the row. `trailing` replaces the chevron. */
export function AgendaItemRow({ item, trailing }: { item: AgendaItem, trailing?: ReactNode }) {
  const { target, checkTarget } = item
  const openTarget = useOpenTarget()
  const formatItem = useAgendaItemFormatter()
  return (
    <ListRow
      title={item.title}
      subtitle={formatItem(item)}
      leading={(
        <Column align="center" style={{ width: MIN_TOUCH_SIZE }}>
          {checkTarget ? <ItemCheckbox item={item} checkTarget={checkTarget} /> : <ColorDot color={item.color} />}
        </Column>
      )}
      trailing={trailing}
      hasChevron={target !== undefined && !trailing}
      onPress={target && (() => openTarget(target))}
    />
  )
}

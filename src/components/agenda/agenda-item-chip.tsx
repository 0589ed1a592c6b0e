import type { AgendaItem } from '@/domain/agenda/agenda-item'
import { Chip } from '@/components/ui/chip'
import { ColorDot } from '@/components/ui/color-dot'
import { useAgendaItemFormatter } from '@/hooks/agenda/use-agenda-item-formatter'
import { useOpenAgendaItem } from '@/hooks/agenda/use-open-agenda-item'
import { useCheckAgendaItemMutation } from '@/hooks/queries/agenda'

/** An item above the day's timeline. A press checks it if it can be checked, and otherwise opens it. */
export function AgendaItemChip({ item }: { item: AgendaItem }) {
  const { title, checkTarget, isDone = false } = item
  const openItem = useOpenAgendaItem()
  const formatItem = useAgendaItemFormatter()
  const checkAgendaItemMutation = useCheckAgendaItemMutation()
  const labelProps = { label: title, accessibilityLabel: `${title}, ${formatItem(item)}` }

  if (!checkTarget)
    return <Chip {...labelProps} leading={<ColorDot color={item.color} />} onPress={() => openItem(item)} />
  return (
    <Chip
      {...labelProps}
      role="checkbox"
      icon={isDone ? 'checkbox' : 'square-outline'}
      isSelected={isDone}
      onPress={() => checkAgendaItemMutation.mutate({ checkTarget, isDone: !isDone })}
    />
  )
}

import type { CardioType } from '@/domain/cardio/cardio-session'
import { useDialogs } from '@/hooks/use-dialogs'
import { CARDIO_ICONS, useCardioFormatters } from './use-cardio-formatters'

/** Returns a function that shows a menu of the cardio types. */
export function useCardioTypeMenu(title: string, onSelect: (type: CardioType) => void) {
  const { showMenu } = useDialogs()
  const { typeOptions } = useCardioFormatters()
  return () => showMenu({
    title,
    actions: typeOptions.map(({ value, label }) => ({ label, icon: CARDIO_ICONS[value], onPress: () => onSelect(value) })),
  })
}

import type { ShortcutType } from '@/domain/dashboard/layout'
import { useTranslation } from 'react-i18next'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { AREA_LINKS } from '@/config/area-links'
import { useStartWorkoutMenu } from '@/hooks/gym/use-start-workout-menu'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { useSetting } from '@/hooks/use-settings'
import { useVisibleItems } from '@/hooks/use-visible-items'

export function ShortcutRow() {
  const { t } = useTranslation('dashboard')
  const types = useVisibleItems(useSetting('dashboardShortcuts'))
  const openTarget = useOpenTarget()
  const showStartWorkoutMenu = useStartWorkoutMenu()

  function renderShortcut(type: ShortcutType) {
    if (type === 'workout')
      return <Chip key={type} icon="play" label={t('startWorkout')} isSelected onPress={showStartWorkoutMenu} />
    const { icon, target } = AREA_LINKS[type]
    return <Chip key={type} icon={icon} label={t(`areas.${type}`)} onPress={() => openTarget(target)} />
  }

  return types.length > 0 && <ChipGroup isScrollable>{types.map(renderShortcut)}</ChipGroup>
}

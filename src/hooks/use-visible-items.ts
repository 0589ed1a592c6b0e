import type { DashboardItemType, TabArea } from '@/domain/dashboard/layout'
import { isStudiesItem } from '@/domain/dashboard/layout'
import { listShownTabAreas } from '@/domain/dashboard/tabs'
import { useSetting } from './use-settings'

/** Returns `types` without those of Study and School while Studies are hidden. */
export function useVisibleItems<Type extends DashboardItemType>(types: readonly Type[]): Type[] {
  const isStudiesHidden = useSetting('isStudiesHidden')
  return types.filter(type => !(isStudiesHidden && isStudiesItem(type)))
}

/** The areas of the tabs between Home and More. */
export function useTabAreas(): TabArea[] {
  const chosenAreas = useSetting('tabAreas')
  return listShownTabAreas(chosenAreas, useVisibleItems(chosenAreas))
}

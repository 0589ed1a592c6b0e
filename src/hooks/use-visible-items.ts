import type { DashboardItemType } from '@/domain/dashboard/layout'
import { isStudiesItem } from '@/domain/dashboard/layout'
import { useSetting } from './use-settings'

/** Returns `types` without those of Study and School while Studies are hidden. */
export function useVisibleItems<Type extends DashboardItemType>(types: readonly Type[]): Type[] {
  const isStudiesHidden = useSetting('isStudiesHidden')
  return types.filter(type => !(isStudiesHidden && isStudiesItem(type)))
}

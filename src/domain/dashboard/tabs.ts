import type { TabArea } from './layout'

export const DEFAULT_TAB_AREAS: TabArea[] = ['gym', 'focus', 'habits']

/** Replaces each of `chosenAreas` that is not in `visibleAreas` with a default area that has no tab. */
export function listShownTabAreas(chosenAreas: readonly TabArea[], visibleAreas: readonly TabArea[]): TabArea[] {
  const unusedAreas = DEFAULT_TAB_AREAS.filter(area => !chosenAreas.includes(area))
  return chosenAreas.map(area => visibleAreas.includes(area) ? area : unusedAreas.shift()!)
}

/** An `area` that already has a tab swaps positions with the one at `tabIndex`. */
export function assignTabArea(areas: readonly TabArea[], tabIndex: number, area: TabArea): TabArea[] {
  const swappedAreas = areas.map(otherArea => otherArea === area ? areas[tabIndex]! : otherArea)
  swappedAreas[tabIndex] = area
  return swappedAreas
}

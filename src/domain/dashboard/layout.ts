export const CARD_TYPES = [
  'today',
  'streaks',
  'habits',
  'exam',
  'lastWorkout',
  'screenTime',
  'metrics',
  'challenge',
  'agenda',
  'goals',
  'bodyMap',
  'mood',
  'shopping',
] as const
export type CardType = typeof CARD_TYPES[number]

export const SHORTCUT_TYPES = [
  'workout',
  'cardio',
  'study',
  'school',
  'agenda',
  'tasks',
  'journal',
  'goals',
  'shopping',
  'trips',
  'notes',
  'albums',
] as const
export type ShortcutType = typeof SHORTCUT_TYPES[number]

export const METRIC_TYPES = ['workoutCount', 'volume', 'cardioTime', 'studyTime', 'screenTime'] as const
export type MetricType = typeof METRIC_TYPES[number]

/** Times are in seconds and volume is in kg. */
export type ActivityTotals = Record<MetricType | 'doneTaskCount' | 'doneAssignmentCount', number>

/** The areas that can have a tab. More lists those that have none, in this order. */
export const TAB_AREAS = [
  'gym',
  'focus',
  'habits',
  'study',
  'school',
  'agenda',
  'tasks',
  'goals',
  'journal',
  'shopping',
  'trips',
  'notes',
  'albums',
] as const
export type TabArea = typeof TAB_AREAS[number]

export const FIRST_STEPS = ['plan', 'habit', 'challenge', 'import', 'restore'] as const
export type FirstStep = typeof FIRST_STEPS[number]

export type DashboardItemType = CardType | ShortcutType | MetricType | TabArea

const STUDIES_ITEM_TYPES: readonly DashboardItemType[] = ['exam', 'study', 'school', 'studyTime']

/** True for the cards, shortcuts, metrics and areas that the Hide Studies setting hides. */
export function isStudiesItem(type: DashboardItemType): boolean {
  return STUDIES_ITEM_TYPES.includes(type)
}

/** Applies the order of `visibleTypes` to `storedTypes`, in which the other types keep their indexes. */
export function mergeVisibleOrder<Type>(storedTypes: readonly Type[], visibleTypes: readonly Type[]): Type[] {
  const remainingTypes = [...visibleTypes]
  return storedTypes.map(type => visibleTypes.includes(type) ? remainingTypes.shift() ?? type : type)
}

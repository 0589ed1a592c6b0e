export interface HabitsRouteParams {
  HabitDetail: { habitId: string }
  HabitEditor: { habitId: string } | undefined
  HabitOrder: undefined
  HabitArchive: undefined
  HabitPauses: undefined
}

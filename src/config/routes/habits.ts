export interface HabitsRouteParams {
  Habits: undefined
  HabitDetail: { habitId: string }
  HabitEditor: { habitId: string } | undefined
  HabitOrder: undefined
  HabitArchive: undefined
  HabitPauses: undefined
}

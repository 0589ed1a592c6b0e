export interface HabitsRouteParams {
  HabitDetail: { habitId: string }
}

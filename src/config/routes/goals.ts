export interface GoalsRouteParams {
  Goals: undefined
  GoalDetail: { goalId: string }
  GoalEditor: { goalId: string } | undefined
}

export interface GoalsRouteParams {
  Goals: undefined
}

export interface FocusRouteParams {
  Challenge: undefined
}

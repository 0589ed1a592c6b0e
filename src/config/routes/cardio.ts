export interface CardioRouteParams {
  Cardio: undefined
}

export interface TripsRouteParams {
  Trips: undefined
}

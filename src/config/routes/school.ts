export interface SchoolRouteParams {
  School: undefined
}

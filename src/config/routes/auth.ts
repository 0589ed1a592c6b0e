export interface AuthRouteParams {
  Account: undefined
}

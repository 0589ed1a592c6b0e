export interface FriendsRouteParams {
  Friends: undefined
  QrScan: undefined
  Nearby: undefined
}

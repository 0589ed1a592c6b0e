export interface FriendsRouteParams {
  Friends: undefined
}

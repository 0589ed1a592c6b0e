export interface FeedRouteParams {
  Feed: undefined
}

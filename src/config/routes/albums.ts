export interface AlbumsRouteParams {
  Albums: undefined
}

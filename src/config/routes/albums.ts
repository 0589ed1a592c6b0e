export interface AlbumsRouteParams {
  Albums: undefined
  Album: { albumId: string }
}

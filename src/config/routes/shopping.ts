export interface ShoppingRouteParams {
  Shopping: undefined
}

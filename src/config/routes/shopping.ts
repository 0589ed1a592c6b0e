export interface ShoppingRouteParams {
  Shopping: undefined
  Aisles: undefined
}

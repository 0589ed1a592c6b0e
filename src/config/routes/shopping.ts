interface ListParams {
  list: { id: string, name: string }
}

export interface ShoppingRouteParams {
  Shopping: undefined
  Aisles: ListParams
  PastItems: ListParams
}

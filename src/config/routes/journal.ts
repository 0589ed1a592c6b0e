export interface JournalRouteParams {
  Journal: undefined
}

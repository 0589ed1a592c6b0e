export interface NotesRouteParams {
  Notes: undefined
}

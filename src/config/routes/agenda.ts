export interface AgendaRouteParams {
  Agenda: undefined
}

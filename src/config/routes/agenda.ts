export interface AgendaRouteParams {
  Agenda: undefined
  NewEvent: { date: string, startMinute: number }
  /** `date` is the start date of the occurrence. */
  EventEditor: { eventId: string, date: string }
}

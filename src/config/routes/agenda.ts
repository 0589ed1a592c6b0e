export interface AgendaRouteParams {
  /** `date` is selected at first, in place of today. */
  Agenda: { date?: string } | undefined
  NewEvent: { date: string, startMinute: number }
  /** `date` is the start date of the occurrence. */
  EventEditor: { eventId: string, date: string }
}

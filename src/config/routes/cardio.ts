export interface CardioRouteParams {
  Cardio: undefined
  /** The timer of an active session, or the summary of a finished one. */
  CardioSession: { sessionId: string }
  CardioEditor: { sessionId: string } | undefined
}

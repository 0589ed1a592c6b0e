export interface TripsRouteParams {
  Trips: undefined
  Trip: { tripId: string }
  TripEditor: { tripId: string } | undefined
  ExpenseEditor: { tripId: string, expenseId?: string }
}

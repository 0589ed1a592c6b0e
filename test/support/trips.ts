import type { TripDetails } from '@contracts/trips'
import type { TestContext } from './test-context'
import type { ExpenseDraft } from '@/domain/trips/trip'
import { listMembers } from '@/db/trips/trips'
import { createTrip, saveExpense } from '@/services/trips/edit-trip'

export interface SeededTrip {
  tripId: string
  /** In the alphabetical order of the names. */
  memberIds: string[]
}

/** Stores the trip "Lisbon". */
export async function seedTrip(
  context: TestContext,
  { memberNames = ['Ana', 'Ben', 'Chloe'], ...overrides }: Partial<TripDetails> & { memberNames?: string[] } = {},
): Promise<SeededTrip> {
  const details = { name: 'Lisbon', startDate: null, endDate: null, countryCodes: [], ...overrides }
  const tripId = context.generateId()
  await createTrip(context, { tripId, details, memberNames })
  return { tripId, memberIds: (await listMembers(context.database, tripId)).map(member => member.id) }
}

/** Stores "Dinner": €30 paid by the first member and split between all. Returns its ID. */
export async function seedExpense(context: TestContext, trip: SeededTrip, overrides: Partial<ExpenseDraft> = {}) {
  const draft: ExpenseDraft = {
    id: context.generateId(),
    kind: 'expense',
    description: 'Dinner',
    date: '2027-01-12',
    payerId: trip.memberIds[0]!,
    amountMinorUnits: 3000,
    currencyCode: 'EUR',
    participantIds: trip.memberIds,
    ...overrides,
  }
  await saveExpense(context, { tripId: trip.tripId, draft })
  return draft.id
}

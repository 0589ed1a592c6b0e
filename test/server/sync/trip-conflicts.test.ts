import type { TestUser } from '@dev/test-users'
import type { TestContext } from '@test/support/test-context'
import type { SeededTrip } from '@test/support/trips'
import { createSignedInContext, getOutcome } from '@test/support/social'
import { setUpTestServer } from '@test/support/test-server'
import { editExpense, inviteMember, syncPhones, syncWithLostResponse } from '@test/support/trip-phones'
import { seedExpense, seedTrip } from '@test/support/trips'
import { findExpense, listExpensesById } from '@/db/trips/expenses'
import { listConflicts } from '@/db/trips/trip-conflicts'
import { findTrip } from '@/db/trips/trips'
import { deleteExpense, markTransferPaid, saveMember } from '@/services/trips/edit-trip'
import { joinTrip, leaveTrip } from '@/services/trips/share-trip'
import { syncTrips } from '@/services/trips/sync-trips'
import { applyOwnVersion, discardRejectedChange, loadUnresolvedChanges } from '@/services/trips/unresolved-changes'

const server = setUpTestServer()

let ben: TestUser
let anaContext: TestContext
let benContext: TestContext
let trip: SeededTrip
let tripId: string
let expenseId: string

async function seedSharedTrip(): Promise<SeededTrip> {
  const seededTrip = await seedTrip(anaContext)
  await inviteMember(anaContext, seededTrip, ben)
  await joinTrip(benContext, seededTrip.tripId)
  return seededTrip
}

beforeEach(async () => {
  const friends = await server.createFriends()
  ben = friends.ben
  anaContext = await createSignedInContext(server.getSettings(), friends.ana)
  benContext = await createSignedInContext(server.getSettings(), ben)
  trip = await seedSharedTrip()
  tripId = trip.tripId
  expenseId = await seedExpense(anaContext, trip, { amountMinorUnits: 9000 })
  await syncPhones(anaContext, benContext)
})

function readExpense({ database }: TestContext) {
  return findExpense(database, tripId, expenseId)
}

describe('edits of different fields', () => {
  it('merge', async () => {
    await editExpense(anaContext, tripId, expenseId, { amountMinorUnits: 12_000 })
    await editExpense(benContext, tripId, expenseId, { description: 'Lunch' })

    await syncPhones(anaContext, benContext)

    expect(await readExpense(anaContext)).toMatchObject({ description: 'Lunch', amountMinorUnits: 12_000 })
  })
})

describe('edits of one field', () => {
  beforeEach(async () => {
    await editExpense(anaContext, tripId, expenseId, { amountMinorUnits: 12_000 })
    await editExpense(benContext, tripId, expenseId, { amountMinorUnits: 10_000 })
    await syncPhones(anaContext, benContext)
  })

  it('keep the record of the server, and store the later edit as a conflict', async () => {
    expect(await listConflicts(benContext.database, tripId))
      .toMatchObject([{ record: { amountMinorUnits: 12_000 }, ownRecord: { amountMinorUnits: 10_000 } }])
  })

  it('let that author apply the edit without undoing a newer one', async () => {
    await editExpense(anaContext, tripId, expenseId, { description: 'Lunch' })
    await syncPhones(anaContext, benContext)
    const [conflict] = await listConflicts(benContext.database, tripId)

    await applyOwnVersion(benContext, { tripId, conflictId: conflict!.id })
    await syncPhones(benContext, anaContext)

    expect(await readExpense(anaContext)).toMatchObject({ description: 'Lunch', amountMinorUnits: 10_000 })
  })

  it('stop conflicting once the other member has made the same edit', async () => {
    expect(await listConflicts(benContext.database, tripId)).toHaveLength(1)

    await editExpense(anaContext, tripId, expenseId, { amountMinorUnits: 10_000 })

    await syncPhones(anaContext, benContext)

    expect(await listConflicts(benContext.database, tripId)).toEqual([])
  })
})

describe('a conflict is kept', () => {
  it('for an edit of a deleted expense', async () => {
    await deleteExpense(anaContext, { tripId, expenseId })
    await editExpense(benContext, tripId, expenseId, { description: 'Lunch' })

    await syncPhones(anaContext, benContext)

    expect(await listConflicts(benContext.database, tripId))
      .toMatchObject([{ record: null, ownRecord: { description: 'Lunch' } }])
  })

  it('for a deletion of an edited expense', async () => {
    await editExpense(anaContext, tripId, expenseId, { description: 'Lunch' })
    await deleteExpense(benContext, { tripId, expenseId })

    await syncPhones(anaContext, benContext)

    expect(await listConflicts(benContext.database, tripId))
      .toMatchObject([{ record: { description: 'Lunch' }, ownRecord: null }])
  })

  it('for two names of one member', async () => {
    await saveMember(anaContext, { tripId, memberId: trip.memberIds[2]!, name: 'Cleo' })
    await saveMember(benContext, { tripId, memberId: trip.memberIds[2]!, name: 'Clo' })

    await syncPhones(anaContext, benContext)

    expect(await listConflicts(benContext.database, tripId))
      .toMatchObject([{ record: { name: 'Cleo' }, ownRecord: { name: 'Clo' } }])
  })
})

describe('an edit whose response was lost', () => {
  it('can be undone by its author', async () => {
    await editExpense(benContext, tripId, expenseId, { amountMinorUnits: 10_000 })
    await syncWithLostResponse(benContext)

    await editExpense(benContext, tripId, expenseId, { amountMinorUnits: 9000 })
    await syncPhones(benContext, anaContext)

    expect(await readExpense(anaContext)).toMatchObject({ amountMinorUnits: 9000 })
  })
})

describe('a suggested transfer', () => {
  function markPaid(context: TestContext, date: string) {
    const [anaId, benId] = trip.memberIds as [string, string]
    const money = { amountMinorUnits: 3000, currencyCode: 'EUR' }
    const payment = { ...money, payerId: benId, participantIds: [anaId] }
    const draft = { ...payment, id: context.generateId(), kind: 'repayment' as const, description: '', date }
    return markTransferPaid(context, { tripId, draft, transfer: { ...money, fromMemberId: benId, toMemberId: anaId } })
  }

  async function listRepaymentDates() {
    const expenses = await listExpensesById(benContext.database, tripId)
    return expenses.filter(({ kind }) => kind === 'repayment').map(({ date }) => date)
  }

  it('is refused once the repayment of another member has been downloaded', async () => {
    await markPaid(anaContext, '2027-01-12')
    await syncPhones(anaContext, benContext)

    await expect(markPaid(benContext, '2027-01-13')).rejects.toThrow('no longer suggested')

    expect(await listRepaymentDates()).toEqual(['2027-01-12'])
  })

  it('is recorded once when two members mark it paid offline', async () => {
    await markPaid(anaContext, '2027-01-12')
    await markPaid(benContext, '2027-01-13')

    await syncPhones(anaContext, benContext)

    expect(await listRepaymentDates()).toEqual(['2027-01-12'])
    expect(await listConflicts(benContext.database, tripId)).toEqual([])
  })

  it('is recorded again when the same debt recurs', async () => {
    await markPaid(anaContext, '2027-01-12')
    await seedExpense(anaContext, trip, { amountMinorUnits: 9000 })
    await syncPhones(anaContext, benContext)

    await markPaid(benContext, '2027-01-13')

    expect(await listRepaymentDates()).toEqual(['2027-01-12', '2027-01-13'])
  })
})

describe('a change that the server rejects', () => {
  beforeEach(async () => {
    await editExpense(benContext, tripId, expenseId, { currencyCode: 'eur' })
    await seedExpense(benContext, trip, { description: 'Taxi' })
    await syncPhones(benContext, anaContext)
  })

  it('does not block the later changes', async () => {
    expect(await listExpensesById(anaContext.database, tripId)).toMatchObject([{ currencyCode: 'EUR' }, { description: 'Taxi' }])
  })

  it('is shown on its record', async () => {
    expect((await loadUnresolvedChanges(benContext.database, tripId)).rejectedChanges)
      .toMatchObject([{ recordId: expenseId, rejectionCode: 'invalid_request' }])
  })

  it('is not sent again', async () => {
    const isConnected = jest.fn(() => true)

    await syncTrips({ ...benContext, connectivity: { ...benContext.connectivity, isConnected } })

    // The client checks the connection before each request, and the first request lists the trips.
    expect(isConnected).toHaveBeenCalledTimes(1)
  })

  it('is sent after an edit', async () => {
    await editExpense(benContext, tripId, expenseId, { currencyCode: 'USD' })

    await syncPhones(benContext, anaContext)

    expect(await readExpense(anaContext)).toMatchObject({ currencyCode: 'USD' })
  })

  it('is replaced by the record of the server when discarded', async () => {
    await discardRejectedChange(benContext, { tripId, recordKind: 'expense', recordId: expenseId })

    expect(await readExpense(benContext)).toMatchObject({ currencyCode: 'EUR' })
  })
})

describe('a trip that the server fails to process', () => {
  it('does not block a later trip', async () => {
    const laterTrip = await seedSharedTrip()
    await Promise.all([seedExpense(benContext, trip), seedExpense(benContext, laterTrip)])
    await server.getDatabase().queryRows(`ALTER TABLE trip_expenses ADD CHECK (trip_id <> '${tripId}') NOT VALID`)

    expect(await getOutcome(syncTrips(benContext))).toBe('internal')
    expect(await findTrip(benContext.database, laterTrip.tripId)).toMatchObject({ pendingChangeCount: 0 })
  })
})

describe('the copy of a member who has left', () => {
  it('keeps their member as ownMemberId', async () => {
    await leaveTrip(benContext, tripId)

    expect(await findTrip(benContext.database, tripId)).toMatchObject({ isShared: false, ownMemberId: trip.memberIds[1] })
  })
})

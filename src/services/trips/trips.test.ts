import type { TestContext } from '@test/support/test-context'
import type { SeededTrip } from '@test/support/trips'
import { TRIP_DETAILS } from '@test/support/shared-trips'
import { createTestContext } from '@test/support/test-context'
import { seedExpense, seedTrip } from '@test/support/trips'
import { range, sumBy } from 'es-toolkit'
import fc from 'fast-check'
import { listAlbumNames } from '@/db/albums/albums'
import { listExpensePage } from '@/db/trips/expenses'
import { upsertTripLink } from '@/db/trips/trip-links'
import { listBalances } from '@/db/trips/trip-totals'
import { deleteTrip, findTrip, listMembers, updateLocalTripFields } from '@/db/trips/trips'
import { getDefaultPayerId } from '@/domain/trips/trip'
import { createTrip, saveMember } from './edit-trip'
import { loadSettlements } from './load-settlements'
import { createAttachment } from './trip-attachments'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

describe('balances', () => {
  it('sum to zero', async () => {
    const expenseArbitrary = fc.record({
      payerIndex: fc.nat(2),
      participantIndexes: fc.subarray([0, 1, 2], { minLength: 1 }),
      amountMinorUnits: fc.integer({ min: 1, max: 100_000 }),
    })
    await fc.assert(fc.asyncProperty(fc.array(expenseArbitrary), async (expenses) => {
      const trip = await seedTrip(context)
      for (const { payerIndex, participantIndexes, amountMinorUnits } of expenses) {
        const participantIds = participantIndexes.map(index => trip.memberIds[index]!)
        await seedExpense(context, trip, { payerId: trip.memberIds[payerIndex], participantIds, amountMinorUnits })
      }
      expect(sumBy(await listBalances(context.database, trip.tripId), balance => balance.amountMinorUnits)).toBe(0)
    }), { seed: 1, numRuns: 50 })
  })

  it('keep currencies separate', async () => {
    const trip = await seedTrip(context, { memberNames: ['Ana', 'Ben'] })
    const [anaId, benId] = trip.memberIds
    await seedExpense(context, trip)
    await seedExpense(context, trip, { payerId: benId, currencyCode: 'JPY' })

    expect(await loadSettlements(context.database, trip.tripId)).toMatchObject([
      { currencyCode: 'EUR', transfers: [{ fromMemberId: benId, toMemberId: anaId, amountMinorUnits: 1500 }] },
      { currencyCode: 'JPY', transfers: [{ fromMemberId: anaId, toMemberId: benId, amountMinorUnits: 1500 }] },
    ])
  })

  it('leave repayments out of the total spent', async () => {
    const trip = await seedTrip(context)
    await seedExpense(context, trip)
    await seedExpense(context, trip, { kind: 'repayment', payerId: trip.memberIds[1], participantIds: [trip.memberIds[0]!] })

    expect(await loadSettlements(context.database, trip.tripId)).toMatchObject([{ spentMinorUnits: 3000 }])
  })
})

describe('trip storage', () => {
  it('refuses a 51st member', async () => {
    const { tripId } = await seedTrip(context, { memberNames: range(50).map(String) })

    await expect(saveMember(context, { tripId, memberId: context.generateId(), name: 'Zoe' }))
      .rejects
      .toThrow('names.length must be at most 50, got 51')
  })

  it('pages the expenses of one date without a gap', async () => {
    const trip = await seedTrip(context)
    for (const index of range(32))
      await seedExpense(context, trip, { description: String(index) })

    const firstPage = await listExpensePage(context.database, trip.tripId, null)
    const secondPage = await listExpensePage(context.database, trip.tripId, firstPage.at(-1)!)

    expect(secondPage.map(expense => expense.description)).toEqual(['1', '0'])
  })

  it('deletes the expenses of a deleted trip', async () => {
    const trip = await seedTrip(context)
    await seedExpense(context, trip)
    expect(await listBalances(context.database, trip.tripId)).toHaveLength(3)

    await deleteTrip(context.database, trip.tripId)

    expect(await listBalances(context.database, trip.tripId)).toEqual([])
  })
})

describe('createTrip', () => {
  it('stores the members once when tripId is repeated', async () => {
    const params = { tripId: context.generateId(), details: TRIP_DETAILS, memberNames: ['Ana'] }

    await Promise.all([createTrip(context, params), createTrip(context, params)])

    expect(await listMembers(context.database, params.tripId)).toMatchObject([{ name: 'Ana' }])
  })
})

describe('createAttachment', () => {
  it('numbers each further album of a trip', async () => {
    const trip = (await findTrip(context.database, (await seedTrip(context)).tripId))!

    await Promise.all(range(3).map(() => createAttachment(context, { trip, field: 'albumId' })))

    expect((await listAlbumNames(context.database)).map(album => album.name)).toEqual(['Lisbon (3)', 'Lisbon (2)', 'Lisbon'])
  })
})

describe('getDefaultPayerId', () => {
  let trip: SeededTrip
  beforeEach(async () => {
    trip = await seedTrip(context)
    await updateLocalTripFields(context.database, { tripId: trip.tripId, ownMemberId: trip.memberIds[2] })
  })

  const loadDefaultPayerId = async () => getDefaultPayerId((await findTrip(context.database, trip.tripId))!)

  it('returns ownMemberId before the first expense', async () => {
    expect(await loadDefaultPayerId()).toBe(trip.memberIds[2])
  })

  it('returns the payer of the last expense in an unshared trip', async () => {
    await seedExpense(context, trip, { payerId: trip.memberIds[1] })

    expect(await loadDefaultPayerId()).toBe(trip.memberIds[1])
  })

  it('returns ownMemberId after another member’s expense in a shared trip', async () => {
    await seedExpense(context, trip, { payerId: trip.memberIds[1] })
    await upsertTripLink(context.database, trip.tripId, 1, [])

    expect(await loadDefaultPayerId()).toBe(trip.memberIds[2])
  })
})

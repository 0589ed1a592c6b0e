import type { TestUser } from '@dev/test-users'
import type { TestContext } from '@test/support/test-context'
import type { SeededTrip } from '@test/support/trips'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { exportDocument } from '@test/support/backup'
import { createSignedInContext } from '@test/support/social'
import { setUpTestServer } from '@test/support/test-server'
import { editExpense, inviteMember, syncPhones } from '@test/support/trip-phones'
import { seedExpense, seedTrip } from '@test/support/trips'
import { waitFor } from '@testing-library/react-native'
import { range } from 'es-toolkit'
import { findExpense, listExpensePage } from '@/db/trips/expenses'
import { deleteTrip, findTrip, listTripPage } from '@/db/trips/trips'
import { restoreBackup } from '@/services/settings/restore-backup'
import { stageBackup } from '@/services/settings/stage-backup'
import { deleteExpense, removeMember, saveTripDetails } from '@/services/trips/edit-trip'
import { loadSettlements } from '@/services/trips/load-settlements'
import { joinTrip, joinTripWithoutMerging, leaveTrip, removeTrip } from '@/services/trips/share-trip'
import { syncTrips } from '@/services/trips/sync-trips'

const server = setUpTestServer()

let ana: TestUser
let ben: TestUser
let anaContext: TestContext
let benContext: TestContext
let trip: SeededTrip
let tripId: string
let expenseId: string

function inviteBen() {
  return inviteMember(anaContext, trip, ben)
}

beforeEach(async () => {
  ({ ana, ben } = await server.createFriends())
  anaContext = await createSignedInContext(server.getSettings(), ana)
  benContext = await createSignedInContext(server.getSettings(), ben)
  trip = await seedTrip(anaContext, { memberNames: ['Ana', 'Ben', 'Chloe', 'Dev'] })
  tripId = trip.tripId
  expenseId = await seedExpense(anaContext, trip, { participantIds: trip.memberIds.slice(0, 3) })
  await inviteBen()
  await joinTrip(benContext, tripId)
})

/** Ana's changes reach the server first. */
function syncBothPhones() {
  return syncPhones(anaContext, benContext)
}

function readBothPhones<Result>(readData: (context: TestContext) => Promise<Result>) {
  return Promise.all([readData(anaContext), readData(benContext)])
}

function countExpenses() {
  return readBothPhones(async ({ database }) => (await listExpensePage(database, tripId, null)).length)
}

describe('offline edits of a shared trip', () => {
  it('give both phones the same balances', async () => {
    await seedExpense(anaContext, trip, { amountMinorUnits: 1001 })
    await seedExpense(benContext, trip, { amountMinorUnits: 2003, payerId: trip.memberIds[1] })

    await syncBothPhones()

    const [anaSettlements, benSettlements] = await readBothPhones(({ database }) => loadSettlements(database, tripId))
    expect(anaSettlements).toMatchObject([{ spentMinorUnits: 6004 }])
    expect(benSettlements).toEqual(anaSettlements)
  })

  it('keep a removed member to whom the other phone gave an expense', async () => {
    await removeMember(anaContext, { tripId, memberId: trip.memberIds[3]! })
    await seedExpense(benContext, trip)

    await syncBothPhones()

    expect((await findTrip(anaContext.database, tripId))?.members.at(-1)).toMatchObject({ name: 'Dev', hasExpenses: true })
  })

  it('carry a change of the details', async () => {
    const details = { name: 'Porto', startDate: null, endDate: null, countryCodes: ['PT'] }
    await saveTripDetails(benContext, { tripId, details })

    await syncBothPhones()

    expect(await findTrip(anaContext.database, tripId)).toMatchObject({ name: 'Porto', countryCodes: ['PT'] })
  })

  it('span several upload batches and download pages', async () => {
    await Promise.all(range(230).map(() => seedExpense(anaContext, trip, { amountMinorUnits: 100 })))

    await syncBothPhones()

    expect(await loadSettlements(benContext.database, tripId)).toMatchObject([{ spentMinorUnits: 26_000 }])
  })
})

describe('a trip restored from a backup', () => {
  /** Exports Ben's data now, and resolves with the function that restores it. */
  async function prepareRestore() {
    const manifest = await stageBackup(benContext, await exportDocument(benContext))
    return () => restoreBackup(benContext, manifest)
  }

  it('is linked again without a reconnection', async () => {
    const runRestore = await prepareRestore()
    await seedExpense(anaContext, trip)
    await syncTrips(anaContext)
    server.connectContext(benContext)
    await waitFor(async () => expect(await countExpenses()).toEqual([2, 2]))

    await runRestore()

    await waitFor(async () => expect(await countExpenses()).toEqual([2, 2]))
  })

  it('uploads an expense that the server has never seen, also when restored during a download', async () => {
    await seedExpense(benContext, trip)
    const runRestore = await prepareRestore()
    await deleteTrip(benContext.database, tripId)
    // The client checks the connection before each request, and the second request downloads the trip.
    const isConnected = jest.fn(() => true).mockReturnValueOnce(true).mockImplementationOnce(() => Boolean(runRestore()))
    await syncTrips({ ...benContext, connectivity: { ...benContext.connectivity, isConnected } })

    await syncBothPhones()

    expect(await countExpenses()).toEqual([2, 2])
  })

  it('downloads the edits made after the export', async () => {
    const runRestore = await prepareRestore()
    await seedExpense(anaContext, trip, { id: expenseId, description: 'Edited by Ana' })
    await syncBothPhones()

    await runRestore()
    await syncBothPhones()

    expect(await readBothPhones(({ database }) => findExpense(database, tripId, expenseId)))
      .toMatchObject([{ description: 'Edited by Ana' }, { description: 'Edited by Ana' }])
  })

  it('keeps an edit made after the restore', async () => {
    const runRestore = await prepareRestore()
    await editExpense(anaContext, tripId, expenseId, { amountMinorUnits: 12_000 })
    await syncBothPhones()
    await runRestore()

    await editExpense(benContext, tripId, expenseId, { description: 'Lunch' })
    await syncBothPhones()

    expect(await findExpense(anaContext.database, tripId, expenseId))
      .toMatchObject({ description: 'Lunch', amountMinorUnits: 12_000 })
  })

  it('keeps a deletion made after the restore', async () => {
    await (await prepareRestore())()

    await deleteExpense(benContext, { tripId, expenseId })
    await syncBothPhones()

    expect(await countExpenses()).toEqual([0, 0])
  })

  it('does not recreate an expense that was deleted since', async () => {
    const runRestore = await prepareRestore()
    await deleteExpense(anaContext, { tripId, expenseId })
    await syncBothPhones()

    await runRestore()
    await syncBothPhones()

    expect(await readBothPhones(({ database }) => listExpensePage(database, tripId, null))).toEqual([[], []])
  })
})

describe('an expense that has not been uploaded', () => {
  beforeEach(() => seedExpense(benContext, trip))

  it('reaches the others when its author leaves', async () => {
    await leaveTrip(benContext, tripId)

    await syncBothPhones()

    expect(await countExpenses()).toEqual([2, 2])
  })

  it('stays only on its phone when the friendship ends first', async () => {
    await ana.api.callEndpoint(FRIEND_ENDPOINTS.removeFriend, { userId: ben.userId })

    await syncBothPhones()

    expect(await countExpenses()).toEqual([1, 2])
  })
})

describe('a member who leaves', () => {
  beforeEach(async () => {
    await leaveTrip(benContext, tripId)
    await syncTrips(anaContext)
  })

  it('stays in the trip of the others by name', async () => {
    expect((await findTrip(anaContext.database, tripId))?.members[1]).toMatchObject({ name: 'Ben', link: null })
  })

  it('keeps a copy that is no longer shared', async () => {
    expect(await findTrip(benContext.database, tripId)).toMatchObject({ name: 'Lisbon', isShared: false })
  })

  it('leaves a trip that has no linked friends', async () => {
    expect(await findTrip(anaContext.database, tripId)).toMatchObject({ hasLinkedFriends: false })
  })

  it('can join again and keep the copy as a separate trip', async () => {
    await seedExpense(benContext, trip)
    await inviteBen()

    await joinTripWithoutMerging(benContext, tripId)
    await syncBothPhones()

    const copy = (await listTripPage(benContext.database, null)).find(({ isShared }) => !isShared)
    expect(await listExpensePage(benContext.database, copy!.id, null)).toHaveLength(2)
    expect(await countExpenses()).toEqual([1, 1])
  })

  it('uploads the expenses of the unshared copy on rejoining', async () => {
    await seedExpense(benContext, trip)
    await inviteBen()

    await joinTrip(benContext, tripId)
    await syncTrips(anaContext)

    expect(await listExpensePage(anaContext.database, tripId, null)).toHaveLength(2)
  })
})

describe('a shared trip that is deleted without a session', () => {
  beforeEach(async () => {
    expect(await findTrip(benContext.database, tripId)).not.toBeNull()
    await removeTrip(benContext, tripId)
    await syncBothPhones()
  })

  it('is not downloaded again', async () => {
    expect(await findTrip(benContext.database, tripId)).toBeNull()
  })

  it('is left on the server', async () => {
    expect((await findTrip(anaContext.database, tripId))?.members[1]).toMatchObject({ name: 'Ben', link: null })
  })

  it('is downloaded after the user has joined again on another phone', async () => {
    await inviteBen()
    await joinTrip(await createSignedInContext(server.getSettings(), ben), tripId)

    await syncTrips(benContext)

    expect(await countExpenses()).toEqual([1, 1])
  })
})

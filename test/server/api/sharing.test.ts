import type { TripChange } from '@contracts/trips'
import type { TestUser } from '@dev/test-users'
import { randomUUID } from 'node:crypto'
import { FEED_ENDPOINTS } from '@contracts/feed'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { TRIP_ENDPOINTS } from '@contracts/trips'
import { createFriendship } from '@dev/test-users'
import { createExpenseChange, fetchTrip, seedJoinedTrip, seedTripInvitation } from '@test/support/shared-trips'
import { fetchShares, getOutcome, PHOTO_BYTES, seedShare } from '@test/support/social'
import { setUpTestServer } from '@test/support/test-server'
import { range } from 'es-toolkit'

const server = setUpTestServer()

let ana: TestUser
let ben: TestUser
beforeEach(async () => {
  ({ ana, ben } = await server.createFriends())
})

describe('a share', () => {
  it('cannot be saved when allowSave is false', async () => {
    const shareId = await seedShare(ana, ben, { allowSave: false })

    expect(await getOutcome(ben.api.callEndpoint(FEED_ENDPOINTS.saveRoutine, { shareId }))).toBe('save_not_allowed')
  })

  it('is stored once when its ID is repeated concurrently', async () => {
    const shareId = randomUUID()

    await Promise.all(range(5).map(() => seedShare(ana, ben, { shareId })))

    expect(await fetchShares(ben)).toHaveLength(1)
  })

  it('leaves the feed of a recipient whom a repeat omits', async () => {
    const chloe = await server.createUser('Chloe')
    await createFriendship(ana, chloe)
    const shareId = await seedShare(ana, ben)
    expect(await fetchShares(ben)).toHaveLength(1)

    await seedShare(ana, chloe, { shareId })

    expect(await fetchShares(ben)).toEqual([])
  })

  it('keeps the photos that a repeat names again', async () => {
    const photoRefs = [await ana.api.uploadMedia('photo', PHOTO_BYTES)]

    await seedShare(ana, ben, { photoRefs, shareId: await seedShare(ana, ben, { photoRefs }) })

    expect(await fetchShares(ben)).toMatchObject([{ photoRefs }])
  })

  it('cannot be replaced by another user', async () => {
    expect(await getOutcome(seedShare(ben, ana, { shareId: await seedShare(ana, ben) }))).toBe('conflict')
  })

  it('omits the fields that the contract does not list', async () => {
    const payload = { kind: 'streak', name: 'Social', count: 3, period: 'daily', usageMinutes: 42 } as const

    await seedShare(ana, ben, { payload })

    expect((await fetchShares(ben))[0]?.payload).toEqual({ kind: 'streak', name: 'Social', count: 3, period: 'daily' })
  })

  it('names its recipients only to its owner', async () => {
    await seedShare(ana, ben)

    expect(await fetchShares(ana, 'own')).toMatchObject([{ recipientNames: ['Ben'] }])
    expect(await fetchShares(ben)).toMatchObject([{ recipientNames: [] }])
  })

  it('cannot hold the photo of another user', async () => {
    const photoRef = await ben.api.uploadMedia('photo', PHOTO_BYTES)

    expect(await getOutcome(seedShare(ana, ben, { photoRefs: [photoRef] }))).toBe('media_not_found')
  })

  it('has its photos deleted when withdrawn', async () => {
    const photoRef = await ana.api.uploadMedia('photo', PHOTO_BYTES)

    await ana.api.callEndpoint(FEED_ENDPOINTS.deleteShare, { shareId: await seedShare(ana, ben, { photoRefs: [photoRef] }) })

    expect(await getOutcome(ana.api.downloadMedia('photo', photoRef))).toBe('not_found')
  })

  it('does not return when an ended friendship is renewed', async () => {
    await seedShare(ana, ben)
    expect(await fetchShares(ben)).toHaveLength(1)

    await ana.api.callEndpoint(FRIEND_ENDPOINTS.removeFriend, { userId: ben.userId })

    await createFriendship(ana, ben)

    expect(await fetchShares(ben)).toEqual([])
  })
})

describe('a shared trip', () => {
  async function sendChange(tripId: string, change: TripChange) {
    const [result] = await ana.api.callEndpoint(TRIP_ENDPOINTS.applyChanges, { tripId, changes: [change] })
    return result!.version
  }

  it('cannot be read before the invitation is accepted', async () => {
    const { tripId } = await seedTripInvitation(ana, ben)

    expect(await getOutcome(fetchTrip(ben, tripId))).toBe('not_found')
  })

  it('refuses an invitation to a non-friend', async () => {
    const { tripId, unlinkedMemberId: memberId } = await seedJoinedTrip(ana, ben)
    const { userId } = await server.createUser('Chloe')

    expect(await getOutcome(ana.api.callEndpoint(TRIP_ENDPOINTS.inviteFriend, { tripId, memberId, userId }))).toBe('not_found')
  })

  it('stays with its creator when a later member ends the friendship', async () => {
    const { tripId } = await seedJoinedTrip(ana, ben)

    await ben.api.callEndpoint(FRIEND_ENDPOINTS.removeFriend, { userId: ana.userId })

    expect((await fetchTrip(ana, tripId)).links).toMatchObject([{ userId: ana.userId }])
  })

  it('is deleted when the last member leaves', async () => {
    const { tripId } = await seedTripInvitation(ana, ben)
    expect(await server.getDatabase().queryRows('SELECT FROM trips WHERE id = $1', [tripId])).toHaveLength(1)

    await ana.api.callEndpoint(TRIP_ENDPOINTS.leaveTrip, { tripId })

    expect(await server.getDatabase().queryRows('SELECT FROM trips WHERE id = $1', [tripId])).toEqual([])
  })

  it('gives a repeated change its first result, and does not let it undo a later one', async () => {
    const { tripId, unlinkedMemberId } = await seedJoinedTrip(ana, ben)
    const change = createExpenseChange(unlinkedMemberId, unlinkedMemberId)
    const version = await sendChange(tripId, change)
    const expenseId = change.expense.id
    await sendChange(tripId, { kind: 'expense-deletion', changeId: randomUUID(), baseVersion: version!, expenseId })

    expect(await sendChange(tripId, change)).toBe(version)
    expect((await fetchTrip(ben, tripId)).deletedExpenseIds).toEqual([expenseId])
  })

  it('does not apply a change whose baseVersion is outdated', async () => {
    const { tripId } = await seedJoinedTrip(ana, ben)
    const { details, version: baseVersion } = await fetchTrip(ana, tripId)
    const renameTrip = (name: string) =>
      sendChange(tripId, { kind: 'details', changeId: randomUUID(), baseVersion, details: { ...details, name } })
    await renameTrip('Porto')

    expect(await renameTrip('Faro')).toBeNull()
    expect((await fetchTrip(ben, tripId)).details.name).toBe('Porto')
  })

  it.each([
    ['whose shares do not add up', { amountMinorUnits: 2999 }],
    ['whose payer is not a member', { payerId: randomUUID() }],
  ])('refuses an expense %s', async (_description, overrides) => {
    const { tripId, unlinkedMemberId } = await seedJoinedTrip(ana, ben)
    const change = createExpenseChange(unlinkedMemberId, unlinkedMemberId)
    const changes = [{ ...change, expense: { ...change.expense, ...overrides } }]

    expect(await getOutcome(ana.api.callEndpoint(TRIP_ENDPOINTS.applyChanges, { tripId, changes }))).toBe('invalid_request')
  })
})

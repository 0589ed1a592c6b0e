import type { TestUser } from '@dev/test-users'
import { randomUUID } from 'node:crypto'
import { FEED_ENDPOINTS } from '@contracts/feed'
import { TRIP_ENDPOINTS } from '@contracts/trips'
import { createExpenseChange, createMember, seedJoinedTrip, TRIP_DETAILS } from '@test/support/shared-trips'
import { fetchShares, getOutcome, ROUTINE_PAYLOAD, seedShare } from '@test/support/social'
import { setUpTestServer } from '@test/support/test-server'
import axios from 'axios'
import { range } from 'es-toolkit'

const server = setUpTestServer()

let ana: TestUser
let ben: TestUser
beforeEach(async () => {
  ({ ana, ben } = await server.createFriends())
})

/** Each item takes about 10 kB. */
function createLargePayload(itemCount: number) {
  const item = { ...ROUTINE_PAYLOAD.items[0]!, primaryMuscles: range(50).map(() => 'a'.repeat(200)) }
  return { ...ROUTINE_PAYLOAD, items: range(itemCount).map(() => item) }
}

describe('the quotas', () => {
  it('refuse share 2,001', async () => {
    await server.getDatabase().queryRows(
      `INSERT INTO shares (id, owner_id, payload, allow_save)
       SELECT gen_random_uuid(), $1, '{}', true FROM generate_series(1, 1999)`,
      [ana.userId],
    )
    await seedShare(ana, ben)

    await expect(seedShare(ana, ben)).rejects.toMatchObject({ details: { quotaName: 'shares' } })
  })

  it('refuse a payload above 128 kB', async () => {
    expect(await getOutcome(seedShare(ana, ben, { payload: createLargePayload(13) }))).toBe('payload_too_large')
  })

  it('refuse trip 201', async () => {
    const trip = { details: TRIP_DETAILS, member: createMember('Ana') }
    const createTrip = () => ana.api.callEndpoint(TRIP_ENDPOINTS.createTrip, { ...trip, tripId: randomUUID() })
    for (let tripCount = 0; tripCount < 200; tripCount++)
      await createTrip()

    await expect(createTrip()).rejects.toMatchObject({ details: { quotaName: 'trips' } })
  })

  it('refuse expense 20,001 of a trip', async () => {
    const { tripId, unlinkedMemberId } = await seedJoinedTrip(ana, ben)
    await server.getDatabase().queryRows(
      'INSERT INTO trip_expenses (trip_id, id, version) SELECT $1, gen_random_uuid(), 1 FROM generate_series(2, 20000)',
      [tripId],
    )
    const changes = [createExpenseChange(unlinkedMemberId, unlinkedMemberId)]

    await expect(ana.api.callEndpoint(TRIP_ENDPOINTS.applyChanges, { tripId, changes }))
      .rejects
      .toMatchObject({ details: { quotaName: 'tripRecords' } })
  })
})

describe('a feed of large shares', () => {
  beforeEach(() => Promise.all(range(10).map(() => seedShare(ana, ben, { payload: createLargePayload(12) }))))

  it('ends its first page before 1 MB', async () => {
    expect((await fetchShares(ben)).map(share => share.isOldest)).toEqual(range(8).map(() => false))
  })

  it('continues on the next page', async () => {
    const beforePosition = (await fetchShares(ben)).at(-1)!.position

    const shares = await ben.api.callEndpoint(FEED_ENDPOINTS.listShares, { listName: 'received', limit: 100, beforePosition })

    expect(shares.map(share => share.isOldest)).toEqual([false, true])
  })
})

describe('after anonymous requests have used REQUESTS_PER_MINUTE behind a proxy on loopback', () => {
  let serverUrl: string

  /** `clientAddress` is only the header's value. The request goes to the test server. */
  async function fetchStatus(path: string, { token = '', clientAddress = '203.0.113.1' } = {}) {
    const headers = { 'Authorization': `Bearer ${token}`, 'X-Forwarded-For': clientAddress }
    return (await axios.get(serverUrl + path, { headers, validateStatus: null })).status
  }

  beforeAll(async () => {
    serverUrl = (await server.startProcess({ REQUESTS_PER_MINUTE: '2' })).url
    await Promise.all(range(2).map(() => fetchStatus('/me')))
  })

  it('the next one from that client gets 429', async () => {
    expect(await fetchStatus('/me')).toBe(429)
  })

  it('another client of the proxy has its own limit', async () => {
    expect(await fetchStatus('/me', { clientAddress: '203.0.113.2' })).toBe(401)
  })

  it('/health responds', async () => {
    expect(await fetchStatus('/health')).toBe(200)
  })

  it('each signed-in user has their own limit', async () => {
    const statuses: number[] = []

    for (const user of [ana, ana, ana, ben])
      statuses.push(await fetchStatus('/me', user))

    expect(statuses).toEqual([200, 200, 429, 200])
  })
})

import type { TestUser } from '@dev/test-users'
import type { RelationshipAction } from '@/services/friends/friends'
import { ACCOUNT_ENDPOINTS } from '@contracts/auth'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { fetchFriends, getOutcome } from '@test/support/social'
import { setUpTestServer } from '@test/support/test-server'
import axios from 'axios'
import { range } from 'es-toolkit'

const server = setUpTestServer()

let ana: TestUser
let ben: TestUser
beforeEach(async () => {
  ana = await server.createUser('Ana')
  ben = await server.createUser('Ben')
})

function runAction(caller: TestUser, action: RelationshipAction, { userId }: TestUser) {
  return caller.api.callEndpoint(FRIEND_ENDPOINTS[action], { userId })
}

async function listStatuses() {
  const lists = await Promise.all([fetchFriends(ana), fetchFriends(ben)])
  return lists.map(friends => friends.map(friend => friend.status))
}

describe('a friend code', () => {
  it('has eight unambiguous characters', () => {
    expect(ana.friendCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/)
  })

  it.each([' ', '-'])('is found in lower case with "%s" in it', async (separator) => {
    const code = (ben.friendCode.slice(0, 4) + separator + ben.friendCode.slice(4)).toLowerCase()

    expect(await ana.api.callEndpoint(FRIEND_ENDPOINTS.findByCode, { code })).toEqual({ userId: ben.userId, displayName: 'Ben' })
  })

  it.each(['AAAAAAAA', 'short', '%00'])('%s gives 404', async (code) => {
    const options = { headers: { Authorization: `Bearer ${ana.token}` }, validateStatus: null }

    expect((await axios.get(`${server.getSettings().url}/friends/by-code/${code}`, options)).status).toBe(404)
  })

  it('cannot be looked up more than 30 times in a row', async () => {
    const lookUpCode = () => getOutcome(ana.api.callEndpoint(FRIEND_ENDPOINTS.findByCode, { code: 'AAAAAAAA' }))
    expect(new Set(await Promise.all(range(30).map(lookUpCode)))).toEqual(new Set(['not_found']))

    expect(await lookUpCode()).toBe('rate_limited')
  })
})

describe('a friend request', () => {
  beforeEach(() => runAction(ana, 'sendRequest', ben))

  it('is listed once on each side, also when repeated', async () => {
    await runAction(ana, 'sendRequest', ben)

    expect(await listStatuses()).toEqual([['outgoing'], ['incoming']])
  })

  it('becomes a friendship when accepted', async () => {
    await runAction(ben, 'acceptRequest', ana)

    expect(await listStatuses()).toEqual([['accepted'], ['accepted']])
  })

  it('cannot be accepted by its sender', async () => {
    expect(await getOutcome(runAction(ana, 'acceptRequest', ben))).toBe('not_found')
  })

  it('can be declined', async () => {
    await runAction(ben, 'deleteRequest', ana)

    expect(await listStatuses()).toEqual([[], []])
  })

  it('can be cancelled', async () => {
    await runAction(ana, 'deleteRequest', ben)

    expect(await listStatuses()).toEqual([[], []])
  })

  it('cannot be repeated more than five times in a week', async () => {
    const repeatRequest = () => runAction(ben, 'deleteRequest', ana).then(() => getOutcome(runAction(ana, 'sendRequest', ben)))
    const outcomes: string[] = []

    while (outcomes.length < 5)
      outcomes.push(await repeatRequest())

    expect(outcomes).toEqual(['ok', 'ok', 'ok', 'ok', 'quota_exceeded'])
  })

  it('is removed by a block, which its sender does not see', async () => {
    await runAction(ben, 'blockUser', ana)

    expect(await listStatuses()).toEqual([[], ['blocked']])
  })
})

describe('crossed requests', () => {
  it('become one friendship', async () => {
    await Promise.all([runAction(ana, 'sendRequest', ben), runAction(ben, 'sendRequest', ana)])

    expect(await listStatuses()).toEqual([['accepted'], ['accepted']])
  })
})

describe('a block', () => {
  beforeEach(() => runAction(ana, 'blockUser', ben))

  it('ends when the blocker removes it', async () => {
    await runAction(ana, 'unblockUser', ben)

    expect(await getOutcome(runAction(ben, 'sendRequest', ana))).toBe('ok')
  })

  it('hides a later name from a blocked user who blocks back', async () => {
    await ana.api.callEndpoint(ACCOUNT_ENDPOINTS.updateProfile, { displayName: 'Private name' })

    await runAction(ben, 'blockUser', ana)

    expect(await fetchFriends(ben)).toMatchObject([{ displayName: 'Ana' }])
  })

  it('cannot be removed by the blocked user', async () => {
    await runAction(ben, 'unblockUser', ana)

    expect(await getOutcome(runAction(ben, 'sendRequest', ana))).toBe('not_found')
  })
})

describe('a nearby token', () => {
  it('resolves to no user after it has expired', async () => {
    const { token } = await ben.api.callEndpoint(FRIEND_ENDPOINTS.createNearbyToken, {})

    await server.getDatabase().queryRows(`UPDATE nearby_tokens SET expires_at = expires_at - interval '2 minutes'`)

    expect(await getOutcome(ana.api.callEndpoint(FRIEND_ENDPOINTS.findByNearbyToken, { token }))).toBe('not_found')
  })
})

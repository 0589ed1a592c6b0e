import type { TestContext } from '@test/support/test-context'
import type { Server, ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { getOutcome } from '@test/support/social'
import { createTestContext } from '@test/support/test-context'
import { listFriends } from '@/db/friends/friends'
import { syncFriends } from '@/services/friends/friends'
import { deleteAllData } from '@/services/settings/delete-all-data'
import { signOut } from './account'
import { getSession, startSession } from './session'

let httpServer: Server
let context: TestContext
let heldResponse: ServerResponse
let pendingSync: Promise<string>

function signInAs(displayName: string) {
  const profile = { userId: randomUUID(), displayName, friendCode: 'AAAAAAAA', identityHash: 'ana' }
  return startSession(context, { token: displayName, profile })
}

async function sendHeldResponse(status: number, body: unknown) {
  heldResponse.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body))
  await pendingSync
}

beforeEach(async () => {
  httpServer = createServer((request, response) => request.method === 'DELETE' && response.writeHead(204).end())
  await once(httpServer.listen(0, '127.0.0.1'), 'listening')
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`
  context = await createTestContext({ server: { url, timeoutMs: 60_000 } })
  await signInAs('Ana')
  pendingSync = getOutcome(syncFriends(context))
  heldResponse = (await once(httpServer, 'request'))[1]
})

afterEach(() => httpServer.close().closeAllConnections())

describe.each(Object.entries({ signOut, deleteAllData }))('a request in flight during %s', (_name, runService) => {
  beforeEach(async () => {
    await runService(context)
    await signInAs('Chloe')
  })

  it('stores nothing for the next account', async () => {
    await sendHeldResponse(200, [{ userId: randomUUID(), displayName: 'Ben', status: 'accepted' }])

    expect(await listFriends(context.database)).toEqual([])
  })

  it('does not end the next session with a 401', async () => {
    await sendHeldResponse(401, {})

    expect(getSession(context).profile.displayName).toBe('Chloe')
  })
})

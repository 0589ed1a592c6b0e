import { CREATE_SESSION_ENDPOINT } from '@contracts/auth'
import { FRIEND_ENDPOINTS } from '@contracts/friends'
import { createOnlineApi } from '@dev/test-users'
import { getOutcome, VOICE_BYTES } from '@test/support/social'
import { sendText, sendVoiceNote, setUpTestServer } from '@test/support/test-server'
import { waitFor } from '@testing-library/react-native'
import axios from 'axios'

const server = setUpTestServer()

describe('the HTTP layer', () => {
  it('reports its health without a token', async () => {
    expect((await axios.get(`${server.getSettings().url}/health`)).data).toEqual({ status: 'ok' })
  })

  it('sends security and no-store headers', async () => {
    const { headers } = await axios.get(`${server.getSettings().url}/health`)

    expect({ ...headers }).toMatchObject({ 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' })
  })

  it.each([
    ['malformed JSON', '{', 400, 'invalid_request'],
    ['a missing field', '{}', 400, 'invalid_request'],
    ['an oversized body', JSON.stringify({ idToken: 'a'.repeat(600_000) }), 413, 'payload_too_large'],
  ])('responds to %s in the error format', async (_description, body, expectedStatus, code) => {
    const options = { headers: { 'Content-Type': 'application/json' }, transformRequest: [], validateStatus: null }

    const { status, data } = await axios.post(`${server.getSettings().url}/auth/session`, body, options)

    expect({ status, data }).toEqual({ status: expectedStatus, data: { error: { code, message: expect.any(String) } } })
  })

  it('limits sign-ins per address', async () => {
    const api = createOnlineApi(server.getSettings(await server.startProcess({ SIGN_INS_PER_MINUTE: '1' })))
    const attemptSignIn = () => getOutcome(api.callEndpoint(CREATE_SESSION_ENDPOINT, { provider: 'google', idToken: '' }))

    expect([await attemptSignIn(), await attemptSignIn()]).toEqual(['unauthorized', 'rate_limited'])
  })

  it('logs no token, friend code, name or message', async () => {
    const { ana, ben, threadId } = await server.createFriends()
    await sendText(await server.connectSocket(ana), threadId, 'Private text')
    await ana.api.callEndpoint(FRIEND_ENDPOINTS.findByCode, { code: ben.friendCode })
    const { logLines } = server.getMainProcess()
    await waitFor(() => expect(logLines.join()).toContain('"route":"/friends/by-code/:code"'))

    expect([ana.token, ben.friendCode, 'Ana', 'Private text'].filter(text => logLines.join().includes(text))).toEqual([])
  })
})

describe('the schema', () => {
  it('has an index that starts with the columns of each foreign key', async () => {
    expect(await server.getDatabase().queryRows(
      `SELECT conname FROM pg_constraint WHERE contype = 'f' AND NOT EXISTS (
         SELECT FROM pg_index WHERE indrelid = conrelid AND (indkey::smallint[])[0:cardinality(conkey) - 1] @> conkey
       )`,
    )).toEqual([])
  })
})

describe('a server process', () => {
  it('exits cleanly on SIGTERM with a socket connected', async () => {
    const serverProcess = await server.startProcess()
    await server.connectSocket(await server.createUser('Ana'), serverProcess)

    expect(await serverProcess.stop('SIGTERM')).toBe(0)
  })

  it('deletes only the old uploads that nothing refers to', async () => {
    const { ana, threadId } = await server.createFriends()
    const { queryRows } = server.getDatabase()
    const sentRef = await ana.api.uploadMedia('audio', VOICE_BYTES)
    await ana.api.uploadMedia('audio', VOICE_BYTES)
    await sendVoiceNote(await server.connectSocket(ana), threadId, sentRef)
    await queryRows(`UPDATE media SET created_at = now() - interval '8 days'`)
    const recentRef = await ana.api.uploadMedia('audio', VOICE_BYTES)

    await server.startProcess()

    expect(await queryRows('SELECT id FROM media ORDER BY created_at')).toEqual([{ id: sentRef }, { id: recentRef }])
  })
})

import type { TestUser } from '@dev/test-users'
import type { ClientRequest, IncomingMessage } from 'node:http'
import { Buffer } from 'node:buffer'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { request } from 'node:http'
import { BYTES_PER_MB } from '@contracts/media'
import { getOutcome, padBytes, PHOTO_BYTES, VOICE_BYTES } from '@test/support/social'
import { setUpTestServer } from '@test/support/test-server'
import { waitFor } from '@testing-library/react-native'
import axios from 'axios'

const server = setUpTestServer({ UPLOAD_MB_PER_DAY: '3', TRANSFERS_PER_USER: '2', TRANSFERS_PER_PROCESS: '3' })
const stalledUploads: ClientRequest[] = []

let ana: TestUser
let ben: TestUser
beforeEach(async () => {
  ({ ana, ben } = await server.createFriends())
})

function abortStalledUploads() {
  stalledUploads.splice(0).forEach(upload => upload.destroy())
}
afterEach(abortStalledUploads)

/** Sends only the headers of an upload for each of `users`, and resolves with the first response. */
async function startStalledUploads(users: TestUser[], byteCount = BYTES_PER_MB): Promise<IncomingMessage> {
  const [response] = await Promise.any(users.map(({ token }) => {
    const headers = { 'Authorization': `Bearer ${token}`, 'Content-Type': 'image/jpeg', 'Content-Length': byteCount }
    const upload = request(`${server.getSettings().url}/photos`, { method: 'POST', headers })
    upload.flushHeaders()
    stalledUploads.push(upload)
    return once(upload, 'response')
  }))
  return response
}

function createAudioBytes(byteCount: number): Uint8Array {
  return padBytes(VOICE_BYTES, byteCount)
}

describe('an upload', () => {
  it('is downloaded unchanged', async () => {
    const audioRef = await ana.api.uploadMedia('audio', VOICE_BYTES)

    expect([...await ana.api.downloadMedia('audio', audioRef)]).toEqual([...VOICE_BYTES])
  })

  it.each([['audio', PHOTO_BYTES], ['photo', VOICE_BYTES]] as const)('is refused when it is not %s', async (kind, bytes) => {
    expect(await getOutcome(ana.api.uploadMedia(kind, bytes))).toBe('unsupported_media_type')
  })

  it('is downloaded unchanged when it spans several chunks', async () => {
    const bytes = Buffer.concat([PHOTO_BYTES, randomBytes(BYTES_PER_MB)])

    expect(bytes.equals(await ana.api.downloadMedia('photo', await ana.api.uploadMedia('photo', bytes)))).toBe(true)
  })

  it('is refused above UPLOAD_MB_PER_DAY before its body is sent', async () => {
    expect((await startStalledUploads([ana], 4 * BYTES_PER_MB)).statusCode).toBe(403)
  })

  it('is refused above the size limit', async () => {
    expect(await getOutcome(ana.api.uploadMedia('audio', createAudioBytes(2 * BYTES_PER_MB + 1)))).toBe('payload_too_large')
  })

  it('is refused above UPLOAD_MB_PER_DAY, also when concurrent', async () => {
    const uploadAudio = () => getOutcome(ana.api.uploadMedia('audio', createAudioBytes(2 * BYTES_PER_MB)))

    expect((await Promise.all([uploadAudio(), uploadAudio()])).sort()).toEqual(['ok', 'quota_exceeded'])
  })
})

describe('a transfer', () => {
  it('gets 429 with Retry-After above TRANSFERS_PER_USER', async () => {
    const { statusCode, headers } = await startStalledUploads([ana, ana, ana])

    expect([statusCode, headers['retry-after']]).toEqual([429, '1'])
  })

  it('gets 429 above TRANSFERS_PER_PROCESS', async () => {
    expect((await startStalledUploads([ana, ana, ben, ben])).statusCode).toBe(429)
  })

  it('is not limited by the transfers of another user', async () => {
    const photoRef = await ben.api.uploadMedia('photo', PHOTO_BYTES)
    await startStalledUploads([ana, ana, ana])

    const options = { headers: { Authorization: `Bearer ${ben.token}` } }
    expect((await axios.get(`${server.getSettings().url}/photos/${photoRef}`, options)).status).toBe(200)
  })

  it('is repeated by the app after Retry-After', async () => {
    await startStalledUploads([ana, ana, ana])
    const pendingOutcome = getOutcome(ana.api.uploadMedia('audio', VOICE_BYTES))
    await waitFor(() => expect(server.getMainProcess().logLines.join()).toContain('"route":"/audio","status":429'))

    abortStalledUploads()

    expect(await pendingOutcome).toBe('ok')
  })
})

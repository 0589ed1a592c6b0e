import type { ProviderName } from '@contracts/auth'
import type { Message } from '@contracts/chat'
import type { TestUser } from '@dev/test-users'
import type { ServerProcess, TestDatabase } from './server-process'
import type { ChatSocket } from '@/api/chat-socket'
import type { ServiceContext } from '@/services/dependencies'
import { randomUUID } from 'node:crypto'
import { createFriendship, signInTestUser } from '@dev/test-users'
import { createChatSocket, emitMessage, waitForConnection } from '@/api/chat-socket'
import { SERVER_TIMEOUT_MS } from '@/platform/social-dependencies'
import { getSession } from '@/services/auth/session'
import { startLiveSync } from '@/services/sync/live-sync'
import { createTestDatabase, startServerProcess } from './server-process'

// Every test user comes from one address.
const ADDRESS_LIMITS = { SIGN_INS_PER_MINUTE: '100000', REQUESTS_PER_MINUTE: '100000' }

/** Runs the real server, with test logins, on a temporary database for the duration of a test file. */
export function setUpTestServer(variables: Record<string, string> = {}) {
  const serverProcesses: ServerProcess[] = []
  const disconnectFunctions: (() => void)[] = []
  let database: TestDatabase
  let mainProcess: ServerProcess
  const getSettings = ({ url }: { url: string } = mainProcess) => ({ url, timeoutMs: SERVER_TIMEOUT_MS })

  async function startProcess(extraVariables: Record<string, string> = {}) {
    const allVariables = { DATABASE_URL: database.url, ...ADDRESS_LIMITS, ...variables, ...extraVariables }
    const serverProcess = await startServerProcess(allVariables)
    serverProcesses.push(serverProcess)
    return serverProcess
  }

  /** Signs in a new account. */
  async function createUser(displayName: string, provider?: ProviderName) {
    const subject = randomUUID()
    return { ...await signInTestUser(getSettings(), { subject, displayName, provider }), subject }
  }

  beforeAll(async () => {
    database = await createTestDatabase()
    mainProcess = await startProcess()
  })
  afterEach(() => disconnectFunctions.splice(0).forEach(disconnectClient => disconnectClient()))
  afterAll(async () => {
    await Promise.all(serverProcesses.map(serverProcess => serverProcess.stop()))
    await database?.drop()
  })

  return {
    getSettings,
    getDatabase: () => database,
    getMainProcess: () => mainProcess,
    /** Starts another process on the same database. */
    startProcess,
    /** Kills the main process without warning, and starts it again on the same port. */
    async restartMainProcess() {
      await mainProcess.stop()
      mainProcess = await startProcess({ PORT: String(mainProcess.port) })
    },
    createUser,
    async createFriends() {
      const [ana, ben] = await Promise.all([createUser('Ana'), createUser('Ben')])
      return { ana, ben, threadId: await createFriendship(ana, ben) }
    },
    /** Runs the live sync of a signed-in context until the test ends. */
    connectContext(context: ServiceContext) {
      const stopSync = startLiveSync(context, getSession(context).token, (error) => {
        throw error
      })
      disconnectFunctions.push(stopSync)
      return stopSync
    },
    async connectSocket(user: Pick<TestUser, 'token'>, serverProcess?: ServerProcess) {
      const socket = createChatSocket(getSettings(serverProcess), user.token)
      const receivedMessages: Message[] = []
      socket.on('message:new', message => receivedMessages.push(message))
      disconnectFunctions.push(() => socket.disconnect())
      await waitForConnection(socket.connect(), SERVER_TIMEOUT_MS)
      return Object.assign(socket, { receivedMessages })
    },
  }
}

export type TestFriends = Awaited<ReturnType<ReturnType<typeof setUpTestServer>['createFriends']>>

export function sendText(socket: ChatSocket, threadId: string, body: string, id: string = randomUUID()) {
  return emitMessage(socket, { id, threadId, kind: 'text', body }, SERVER_TIMEOUT_MS)
}

export function sendVoiceNote(socket: ChatSocket, threadId: string, audioRef: string, durationSec = 5) {
  return emitMessage(socket, { id: randomUUID(), threadId, kind: 'voice', audioRef, durationSec }, SERVER_TIMEOUT_MS)
}

import { execSync } from 'node:child_process'
import { generateKeyPairSync } from 'node:crypto'
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { basename, join } from 'node:path'
import { CREATE_SESSION_ENDPOINT, PROVIDER_NAMES } from '@contracts/auth'
import { TEST_LOGIN_ENDPOINTS } from '@dev/test-logins'
import { createOnlineApi } from '@dev/test-users'
import { startServerProcess } from '@test/support/server-process'
import { getOutcome } from '@test/support/social'
import { setUpTestServer } from '@test/support/test-server'

const SOURCE_PATHS = ['package.json', 'package-lock.json', 'tsconfig.json', 'contracts', 'server', 'dev/package.json']
const GENERATED_DIRECTORY_NAMES = ['node_modules', 'dist']

const server = setUpTestServer()

describe('the production build, with only its own dependencies installed', () => {
  const cloneDirectory = mkdtempSync(join(tmpdir(), 'daykeel-server-'))
  const nodeArguments = ['--require', './test/support/disable-fetch.js', join(cloneDirectory, 'server/dist/index.js')]
  let productionProcess: Awaited<ReturnType<typeof startServerProcess>>

  beforeAll(async () => {
    const isSourcePath = (path: string) => !GENERATED_DIRECTORY_NAMES.includes(basename(path))
    SOURCE_PATHS.forEach(path => cpSync(path, join(cloneDirectory, path), { recursive: true, filter: isSourcePath }))
    const options = { cwd: cloneDirectory, stdio: 'pipe' } as const
    execSync('npm ci --workspace server --workspace contracts --prefer-offline', options)
    execSync('npm run build:server', options)
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
    productionProcess = await startServerProcess({
      DATABASE_URL: server.getDatabase().url,
      APPLE_BUNDLE_ID: 'app.daykeel.dev',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      GOOGLE_CLIENT_IDS: 'app.daykeel.dev',
    }, nodeArguments)
  })
  afterAll(async () => {
    await productionProcess?.stop()
    rmSync(cloneDirectory, { recursive: true })
  })

  it.each(['expo', 'react-native'])('does not install %s', (packageName) => {
    expect(existsSync(join(cloneDirectory, 'node_modules', packageName))).toBe(false)
  })

  it.each(PROVIDER_NAMES)('rejects the %s test login', async (provider) => {
    const credential = await createOnlineApi(server.getSettings())
      .callEndpoint(TEST_LOGIN_ENDPOINTS.createCredential, { provider, subject: 'Ana' })
    const productionApi = createOnlineApi(server.getSettings(productionProcess))

    expect(await getOutcome(productionApi.callEndpoint(CREATE_SESSION_ENDPOINT, { ...credential, provider })))
      .toBe('unauthorized')
  })

  it('has no route that issues test credentials', async () => {
    const productionApi = createOnlineApi(server.getSettings(productionProcess), (await server.createUser('Ana')).token)
    const input = { provider: 'google', subject: 'Ana' } as const

    expect(await getOutcome(productionApi.callEndpoint(TEST_LOGIN_ENDPOINTS.createCredential, input))).toBe('not_found')
  })

  it('refuses to start with invalid variables, and names them', async () => {
    await expect(startServerProcess({ DATABASE_URL: 'mysql://localhost' }, nodeArguments))
      .rejects
      .toThrow(/DATABASE_URL.*APPLE_BUNDLE_ID.*GOOGLE_CLIENT_IDS/s)
  })
})

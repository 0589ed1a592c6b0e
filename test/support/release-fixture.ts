import type { EnvironmentOverrides, TestContext } from './test-context'
import { randomUUID } from 'node:crypto'
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import { createDocument } from '@dev/fakes/fake-documents'
import { createFakeFileStore } from '@dev/fakes/fake-file-store'
import { createMemoryKeyValueStore } from '@dev/fakes/fake-key-value-store'
import { createFakeSecureStore } from '@dev/fakes/fake-secure-store'
import { openBetterSqliteDriver } from './better-sqlite-driver'
import { createTestContext } from './test-context'

export const RELEASE_VERSIONS = readdirSync('test/fixtures/releases')

/** The content of storage.json. */
interface RecordedStorage {
  recordedAt: number
  keyValueStore: Record<string, string>
  secureStore: Record<string, string>
}

const databaseDirectory = mkdtempSync(join(tmpdir(), 'daykeel-release-'))
afterAll(() => rmSync(databaseDirectory, { recursive: true }))

function getReleasePath(version: string, path: string): string {
  return join('test/fixtures/releases', version, path)
}

export function readReleaseFile(version: string, path: string) {
  return readFileSync(getReleasePath(version, path))
}

export function readReleaseArchive(version: string) {
  return createDocument('backup.zip', readReleaseFile(version, 'backup.zip'))
}

/** The storage and clock of a phone that ran `version`, not yet migrated. Pass it to `createAppContext` to render the app. */
export async function createReleaseEnvironment(version: string) {
  const databasePath = join(databaseDirectory, `${randomUUID()}.db`)
  writeFileSync(databasePath, gunzipSync(readReleaseFile(version, 'database.sqlite.gz')))

  const storage: RecordedStorage = JSON.parse(readReleaseFile(version, 'storage.json').toString())
  // The fakes keep their content in the key-value store.
  const keyValueStore = createMemoryKeyValueStore(Object.entries(storage.keyValueStore))
  for (const [key, value] of Object.entries(storage.secureStore))
    await createFakeSecureStore(keyValueStore).setItem(key, value)
  for (const path of readdirSync(getReleasePath(version, 'files'), { recursive: true, encoding: 'utf8' })) {
    if (statSync(getReleasePath(version, `files/${path}`)).isFile())
      await createFakeFileStore(keyValueStore).writeFile(path, readReleaseFile(version, `files/${path}`))
  }
  return {
    openSqlDriver: () => openBetterSqliteDriver(databasePath),
    keyValueStore,
    clock: { getNow: () => storage.recordedAt, subscribe: () => () => {} },
  }
}

/** Starts the current services on a copy of what `version` stored, which runs the pending migrations. */
export async function openReleaseFixture(version: string, overrides?: EnvironmentOverrides): Promise<TestContext> {
  return createTestContext({ ...await createReleaseEnvironment(version), ...overrides })
}

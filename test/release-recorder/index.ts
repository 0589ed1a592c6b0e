// Records what the current code stores into test/fixtures/releases/<version>/. Needs DATABASE_URL and pg_dump.
import type { TestDatabase } from '@test/support/server-process'
import type { TestContext } from '@test/support/test-context'
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { decodeDataUri } from '@dev/fakes/fake-file-store'
import { exportDocument } from '@test/support/backup'
import { openBetterSqliteDriver } from '@test/support/better-sqlite-driver'
import { createTestDatabase, startServerProcess } from '@test/support/server-process'
import { createTestContext } from '@test/support/test-context'
import { SERVER_TIMEOUT_MS } from '@/platform/social-dependencies'
import { version } from '../../package.json'
import { seedAccountData } from './account-data'
import { seedPersonalData } from './personal-data'

const OUTPUT_DIRECTORY = `test/fixtures/releases/${version}`
const RECORDED_KEYS = ['settings', 'automatic-backup', 'shownCalendars', 'focus-clock-reading']

/** Rejects an existing file, because the fixtures of a release never change. */
function writeFixture(path: string, content: string | Uint8Array) {
  const outputPath = join(OUTPUT_DIRECTORY, path)
  mkdirSync(dirname(outputPath), { recursive: true })
  writeFileSync(outputPath, content, { flag: 'wx' })
}

async function recordPhone(context: TestContext) {
  const { database, fileStore, keyValueStore, secureStore } = context
  const secureEntries = await Promise.all(secureStore.listKeys().map(async key => [key, await secureStore.getItem(key)]))
  writeFixture('storage.json', JSON.stringify({
    recordedAt: context.clock.getNow(),
    keyValueStore: Object.fromEntries(RECORDED_KEYS.map(key => [key, keyValueStore.getItem(key)])),
    secureStore: Object.fromEntries(secureEntries),
  }, null, 2))
  for (const path of fileStore.listAllFiles())
    writeFixture(`files/${path}`, await fileStore.readFile(path))

  const databasePath = join(OUTPUT_DIRECTORY, 'database.sqlite')
  await database.runStatement('VACUUM INTO ?', [databasePath])
  writeFixture('database.sqlite.gz', gzipSync(readFileSync(databasePath)))
  rmSync(databasePath)

  writeFixture('backup.zip', decodeDataUri((await exportDocument(context)).uri))
}

async function recordServer(serverDatabase: TestDatabase) {
  // The Socket.IO adapter writes to this table only when several server processes run.
  await serverDatabase.queryRows(`INSERT INTO socket_io_attachments (payload) VALUES ('packet')`)
  const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', serverDatabase.url], { encoding: 'utf8' })
  // Without psql's meta-commands, any client can run the dump.
  writeFixture('server.sql', dump.replace(/^\\(?:un)?restrict .*\n/gm, ''))
}

async function recordRelease() {
  const serverDatabase = await createTestDatabase()
  const serverProcess = await startServerProcess({ DATABASE_URL: serverDatabase.url })
  try {
    const context = await createTestContext({
      openSqlDriver: () => openBetterSqliteDriver(':memory:'),
      server: { url: serverProcess.url, timeoutMs: SERVER_TIMEOUT_MS },
    })
    await seedPersonalData(context)
    await seedAccountData(context)
    await recordPhone(context)
    await recordServer(serverDatabase)
  }
  finally {
    await serverProcess.stop()
    await serverDatabase.drop()
  }
}

void recordRelease()

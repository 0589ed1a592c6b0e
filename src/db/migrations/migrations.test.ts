import type { SqlExecutor } from '@/db/database'
import { createReleaseEnvironment, openReleaseFixture, RELEASE_VERSIONS } from '@test/support/release-fixture'
import { createTestContext } from '@test/support/test-context'
import { difference } from 'es-toolkit'
import { createDatabase } from '@/db/database'
import { listColumns, listTableNames } from '@/db/schema'

/**
 * Each `table` or `table.column` of a release that a later migration renames, drops or rewrites on purpose.
 * The area of that migration tests the new values on `openReleaseFixture(version)`.
 */
const MIGRATED_NAMES_BY_VERSION: Record<string, string[]> = {
  '1.0.0': [
    'habit_checkpoints',
    'workout_imports',
    'habits.reminder_minute',
    'exercise_catalogue',
    'exercises.search_text',
    'journal_entries.search_text',
    'notes.search_text',
    'app_groups.first_unjudged_date',
    'app_groups.restriction',
    'app_groups.pending_change',
    'timetable_settings.term_start_date',
    'timetable_settings.term_end_date',
    'trip_changes.change_id',
    'trip_changes.is_insert_only',
    'trip_links.version',
    'aisles.sort_index',
  ],
  '1.1.0': [],
  '1.1.1': [],
}

async function listRowTexts(executor: SqlExecutor, tableName: string, columnNames: string[]) {
  const rows = await executor.listRows(`SELECT ${columnNames.join(', ')} FROM ${tableName}`)
  return rows.map(row => `${tableName} ${JSON.stringify(row)}`)
}

describe.each(RELEASE_VERSIONS)('the storage of release %s', (version) => {
  // Start-up consumes the row of pending_restore.
  const migratedNames = ['pending_restore', ...MIGRATED_NAMES_BY_VERSION[version]!]

  it('keeps every value that no migration changes on purpose', async () => {
    const releaseDatabase = createDatabase(await (await createReleaseEnvironment(version)).openSqlDriver())

    const { database } = await openReleaseFixture(version)

    for (const tableName of difference(await listTableNames(releaseDatabase), migratedNames)) {
      const columnNames = (await listColumns(releaseDatabase, tableName))
        .map(column => column.name)
        .filter(columnName => !migratedNames.includes(`${tableName}.${columnName}`))
      const expectedRows = await listRowTexts(releaseDatabase, tableName, columnNames)
      expect(expectedRows).not.toEqual([])
      expect(difference(expectedRows, await listRowTexts(database, tableName, columnNames))).toEqual([])
    }
  })

  it('has the schema of a fresh install', async () => {
    const schemaQuery = 'SELECT name, sql FROM sqlite_schema ORDER BY name'
    const expectedSchema = await (await createTestContext()).database.listRows(schemaQuery)

    const { database } = await openReleaseFixture(version)

    expect(await database.listRows(schemaQuery)).toEqual(expectedSchema)
  })

  it('gives each chat cursor the time of its message', async () => {
    const { database } = await openReleaseFixture(version)

    const cursors = await database.listRows('SELECT id, cursor_sent_at AS sentAt FROM chat_threads WHERE cursor_sequence > 0')

    expect(cursors).not.toEqual([])
    expect(cursors).toEqual(await database.listRows('SELECT thread_id AS id, max(sent_at) AS sentAt FROM messages GROUP BY 1'))
  })

  it('keeps the settings', async () => {
    const { settingsStore } = await openReleaseFixture(version)

    expect(settingsStore.getState()).toMatchObject({ isOnboardingComplete: true, greeting: 'Hi, Ana' })
  })

  it('keeps the session', async () => {
    const { sessionStore } = await openReleaseFixture(version)

    expect(sessionStore.getState().session?.profile.displayName).toBe('Ana')
  })
})

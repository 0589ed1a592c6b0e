import type { SqlExecutor } from '@/db/database'
import { createReleaseEnvironment, openReleaseFixture } from '@test/support/release-fixture'
import { createTestContext } from '@test/support/test-context'
import { difference } from 'es-toolkit'
import { createDatabase } from '@/db/database'
import { listColumns, listTableNames } from '@/db/schema'

/**
 * Each `table` or `table.column` of 1.0.0 that a later migration renames, drops or rewrites on purpose.
 * The area of that migration tests the new values on `openReleaseFixture('1.0.0')`.
 */
const MIGRATED_NAMES: string[] = [
  // Start-up consumes its row.
  'pending_restore',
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
]

async function listRowTexts(executor: SqlExecutor, tableName: string, columnNames: string[]) {
  const rows = await executor.listRows(`SELECT ${columnNames.join(', ')} FROM ${tableName}`)
  return rows.map(row => `${tableName} ${JSON.stringify(row)}`)
}

describe('the storage of release 1.0.0', () => {
  it('keeps every value that no migration changes on purpose', async () => {
    const releaseDatabase = createDatabase(await (await createReleaseEnvironment('1.0.0')).openSqlDriver())

    const { database } = await openReleaseFixture('1.0.0')

    for (const tableName of difference(await listTableNames(releaseDatabase), MIGRATED_NAMES)) {
      const columnNames = (await listColumns(releaseDatabase, tableName))
        .map(column => column.name)
        .filter(columnName => !MIGRATED_NAMES.includes(`${tableName}.${columnName}`))
      const expectedRows = await listRowTexts(releaseDatabase, tableName, columnNames)
      expect(expectedRows).not.toEqual([])
      expect(difference(expectedRows, await listRowTexts(database, tableName, columnNames))).toEqual([])
    }
  })

  it('has the schema of a fresh install', async () => {
    const schemaQuery = 'SELECT name, sql FROM sqlite_schema ORDER BY name'
    const expectedSchema = await (await createTestContext()).database.listRows(schemaQuery)

    const { database } = await openReleaseFixture('1.0.0')

    expect(await database.listRows(schemaQuery)).toEqual(expectedSchema)
  })

  it('keeps the settings', async () => {
    const { settingsStore } = await openReleaseFixture('1.0.0')

    expect(settingsStore.getState()).toMatchObject({ isOnboardingComplete: true, greeting: 'Hi, Ana' })
  })

  it('keeps the session', async () => {
    const { sessionStore } = await openReleaseFixture('1.0.0')

    expect(sessionStore.getState().session?.profile.displayName).toBe('Ana')
  })
})

import type { Database } from './database'
import type { MigrationLoader } from './migrate'
import type { SqlDriver } from '@/platform/sql-driver'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'
import { createDatabase } from './database'
import { runMigrations } from './migrate'
import { MIGRATIONS } from './migrations'

async function migrateDatabase(database: Database, migrations: readonly MigrationLoader[]) {
  const { user_version: version } = await database.getRow<{ user_version: number }>('PRAGMA user_version')
  if (version > migrations.length) {
    throw new UserFacingError(
      `user_version must be at most ${migrations.length}, got ${version}`,
      i18n.t('errors.newerDatabase'),
    )
  }
  await database.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON')
  if (version < migrations.length)
    await runMigrations(database, migrations.slice(version), migrations.length)
}

export async function openDatabase(driver: SqlDriver, migrations = MIGRATIONS): Promise<Database> {
  const database = createDatabase(driver)
  try {
    await migrateDatabase(database, migrations)
    return database
  }
  catch (error) {
    await database.close()
    throw error
  }
}

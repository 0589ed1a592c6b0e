import type { Database, SqlExecutor } from '@/db/database'
import { runMigrations } from '@/db/migrate'
import { MIGRATIONS } from '@/db/migrations'
import { listTableNames } from '@/db/schema'

async function deleteTables(transaction: SqlExecutor) {
  for (const tableName of await listTableNames(transaction))
    await transaction.executeScript(`DROP TABLE ${tableName}`)
}

/** Recreates the schema, with the default rows that migrations insert. */
export async function deleteAllRows(database: Database) {
  await runMigrations(database, [() => deleteTables, ...MIGRATIONS], MIGRATIONS.length)
}

/** Removes the content of deleted rows from the database file and its write-ahead log. */
export async function deleteFreePages(database: Database) {
  await database.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')
}

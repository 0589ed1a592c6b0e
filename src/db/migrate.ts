import type { Database, SqlExecutor } from './database'
import { findForeignKeyViolation } from './schema'

/**
 * A SQL script, or a function for values that SQL cannot compute. A function runs on the schema of its own version, so
 * it writes its own SQL and calls no other function of `db/` that names a table.
 */
export type Migration = string | ((transaction: SqlExecutor) => Promise<void>)

export type MigrationLoader = () => Migration

/**
 * Runs `migrations` and sets `user_version` to `version` in one transaction, so that a failure changes nothing.
 * Foreign keys are off, because dropping a table to rebuild it would otherwise cascade to its child rows.
 */
export function runMigrations(database: Database, migrations: readonly MigrationLoader[], version: number) {
  return database.runTransactionWithoutForeignKeys(async (transaction) => {
    for (const loadMigration of migrations) {
      const migration = loadMigration()
      await (typeof migration === 'string' ? transaction.executeScript(migration) : migration(transaction))
    }
    const violation = await findForeignKeyViolation(transaction)
    if (violation)
      throw new Error(`A row of ${violation.tableName} has no parent in ${violation.parentTableName} at version ${version}`)
    await transaction.executeScript(`PRAGMA user_version = ${version}`)
  })
}

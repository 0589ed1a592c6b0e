import type { Database } from '@/db/database'
import { MIGRATIONS } from '@/db/migrations'
import { listTableNames } from './table-rows'

/** Recreates the schema, with the default rows that migrations insert, and removes the deleted content from the file. */
export async function deleteAllRows(database: Database) {
  await database.runTransaction(async (transaction) => {
    await transaction.executeScript('PRAGMA defer_foreign_keys = ON')
    for (const tableName of (await listTableNames(transaction)).reverse())
      await transaction.executeScript(`DROP TABLE ${tableName}`)
    for (const migration of MIGRATIONS)
      await transaction.executeScript(migration)
  })
  await database.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')
}

import type { Database, SqlExecutor } from '@/db/database'
import { listTablesWithDependents, runWithoutTriggers } from '@/db/schema'
import { BACKUP_TABLES } from './backup-tables'

export async function getDatabasePath(executor: SqlExecutor): Promise<string> {
  const { file } = await executor.getRow<{ file: string }>(`SELECT file FROM pragma_database_list WHERE name = 'main'`)
  return file
}

async function deletePersonalRows(transaction: SqlExecutor) {
  for (const tableName of await listTablesWithDependents(transaction, BACKUP_TABLES.map(table => table.name))) {
    const bundledCondition = BACKUP_TABLES.find(table => table.name === tableName)?.bundledCondition
    // Without a WHERE clause, SQLite truncates the table.
    await transaction.runStatement(`DELETE FROM main.${tableName} ${bundledCondition ? `WHERE NOT (${bundledCondition})` : ''}`)
  }
}

/**
 * The same migrations have created both schemas, so the columns match. With `SELECT *` and no trigger, SQLite copies a
 * table's records and index entries without decoding them.
 */
async function insertScratchRows(transaction: SqlExecutor) {
  for (const { name } of BACKUP_TABLES)
    await transaction.runStatement(`INSERT INTO main.${name} SELECT * FROM scratch.${name} NOT INDEXED`)
}

/**
 * Replaces every personal record with those of the database file at `scratchPath`, whose foreign keys must be valid, and
 * runs `callback` in the same transaction.
 */
export async function replacePersonalRows(
  database: Database,
  scratchPath: string,
  callback: (transaction: SqlExecutor) => Promise<void>,
) {
  await database.runStatement('ATTACH ? AS scratch', [scratchPath])
  try {
    await database.runTransactionWithoutForeignKeys(async (transaction) => {
      // The triggers only invalidate caches, which `deletePersonalRows` empties.
      await runWithoutTriggers(transaction, async () => {
        await deletePersonalRows(transaction)
        await insertScratchRows(transaction)
      })
      await callback(transaction)
    })
  }
  finally {
    await database.executeScript('DETACH scratch')
  }
}

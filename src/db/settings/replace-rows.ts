import type { Database, SqlExecutor } from '@/db/database'
import { listTablesWithDependents } from '@/db/schema'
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

async function insertScratchRows(transaction: SqlExecutor) {
  for (const { name, columns, derivedColumns } of BACKUP_TABLES) {
    const columnList = Object.keys({ ...columns, ...derivedColumns }).join(', ')
    await transaction.runStatement(
      `INSERT INTO main.${name} (${columnList}) SELECT ${columnList} FROM scratch.${name} NOT INDEXED`,
    )
  }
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
      await deletePersonalRows(transaction)
      await insertScratchRows(transaction)
      await callback(transaction)
    })
  }
  finally {
    await database.executeScript('DETACH scratch')
  }
}

import type { ScratchDatabase, SqlDriver, SqlValue } from '@/platform/sql-driver'
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'
import { createStatementCache } from '@/platform/statement-cache'

export async function openExpoSqlDriver(databaseName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(databaseName)
  return {
    executeScript: sql => connection.execAsync(sql),
    ...createStatementCache(async (sql) => {
      const statement = await connection.prepareAsync(sql)
      return {
        runStatement: async params => (await statement.executeAsync(params)).changes,
        queryRows: async <Row>(params: SqlValue[]) => (await statement.executeAsync<Row>(params)).getAllAsync(),
        finalize: () => statement.finalizeAsync(),
      }
    }),
    // Also finalizes the cached statements.
    close: () => connection.closeAsync(),
  }
}

export function createExpoScratchDatabase(databaseName: string): ScratchDatabase {
  return {
    openDriver: () => openExpoSqlDriver(databaseName),
    async deleteFile() {
      // expo-sqlite rejects the deletion of a missing file, and opening creates it.
      await (await openDatabaseAsync(databaseName)).closeAsync()
      await deleteDatabaseAsync(databaseName)
    },
  }
}

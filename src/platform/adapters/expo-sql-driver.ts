import type { ScratchDatabase, SqlDriver } from '@/platform/sql-driver'
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'

export async function openExpoSqlDriver(databaseName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(databaseName)
  return {
    executeScript: sql => connection.execAsync(sql),
    runStatement: async (sql, params) => (await connection.runAsync(sql, params)).changes,
    queryRows: (sql, params) => connection.getAllAsync(sql, params),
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

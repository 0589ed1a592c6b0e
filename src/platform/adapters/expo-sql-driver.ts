import type { SqlDriver } from '@/platform/sql-driver'
import { openDatabaseAsync } from 'expo-sqlite'

export async function openExpoSqlDriver(databaseName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(databaseName)
  return {
    executeScript: sql => connection.execAsync(sql),
    runStatement: async (sql, params) => (await connection.runAsync(sql, params)).changes,
    queryRows: (sql, params) => connection.getAllAsync(sql, params),
    close: () => connection.closeAsync(),
  }
}

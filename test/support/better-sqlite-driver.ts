import type { SqlDriver } from '@/platform/sql-driver'
import BetterSqlite from 'better-sqlite3'

/** Prepares every statement anew, as the expo-sqlite driver does. */
export async function openBetterSqliteDriver(filePath: string): Promise<SqlDriver> {
  const connection = new BetterSqlite(filePath)
  return {
    executeScript: async (sql) => {
      connection.exec(sql)
    },
    runStatement: async (sql, params) => connection.prepare(sql).run(params).changes,
    queryRows: async <Row>(sql: string, params: unknown[]) => connection.prepare<unknown[], Row>(sql).all(params),
    close: async () => {
      connection.close()
    },
  }
}

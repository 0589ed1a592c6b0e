import type { ScratchDatabase, SqlDriver } from '@/platform/sql-driver'
import { randomUUID } from 'node:crypto'
import { rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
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

export function createBetterSqliteScratchDatabase(): ScratchDatabase {
  const filePath = join(tmpdir(), `daykeel-scratch-${randomUUID()}.db`)
  return {
    openDriver: () => openBetterSqliteDriver(filePath),
    deleteFile: async () => rmSync(filePath, { force: true }),
  }
}

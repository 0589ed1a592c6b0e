import type { ScratchDatabase, SqlDriver } from '@/platform/sql-driver'
import { randomUUID } from 'node:crypto'
import { rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import BetterSqlite from 'better-sqlite3'
import { createStatementCache } from '@/platform/statement-cache'

export function createBetterSqliteDriver(connection: BetterSqlite.Database): SqlDriver {
  return {
    executeScript: async (sql) => {
      connection.exec(sql)
    },
    ...createStatementCache(async (sql) => {
      const statement = connection.prepare(sql)
      return {
        async runStatement(params) {
          // expo-sqlite would leave the cursor open, which blocks later commits.
          if (statement.reader)
            throw new Error(`runStatement needs a statement that returns no rows, got ${sql}`)
          return statement.run(params).changes
        },
        queryRows: async <Row>(params: unknown[]) => statement.all(params) as Row[],
        // better-sqlite3 finalizes a statement when it is garbage-collected.
        finalize: async () => {},
      }
    }),
    close: async () => {
      connection.close()
    },
  }
}

export async function openBetterSqliteDriver(filePath: string): Promise<SqlDriver> {
  return createBetterSqliteDriver(new BetterSqlite(filePath))
}

export function createBetterSqliteScratchDatabase(): ScratchDatabase {
  const filePath = join(tmpdir(), `daykeel-scratch-${randomUUID()}.db`)
  return {
    openDriver: () => openBetterSqliteDriver(filePath),
    deleteFile: async () => rmSync(filePath, { force: true }),
  }
}

import type { SqlDriver } from '@/platform/sql-driver'
import { setTimeout as waitForTimeout } from 'node:timers/promises'

/** Shared by every connection of a test's app. A test changes the fields at any time. */
export interface SqlProbe {
  /** The delay before each statement, as the native calls of a phone cause. */
  latencyMs: number
  /** A statement that matches rejects with an I/O error. */
  failurePattern: RegExp | null
  /** The SQL of every statement that has started. */
  statements: string[]
  pendingCount: number
}

export function createSqlProbe(): SqlProbe {
  return { latencyMs: 0, failurePattern: null, statements: [], pendingCount: 0 }
}

/** Wraps `driver`, so that `probe` records, delays and fails its statements. */
export function createLatencyDriver(driver: SqlDriver, probe: SqlProbe): SqlDriver {
  async function runProbed<Result>(sql: string, runStatement: () => Promise<Result>): Promise<Result> {
    probe.statements.push(sql)
    probe.pendingCount++
    try {
      if (probe.latencyMs > 0)
        await waitForTimeout(probe.latencyMs)
      if (probe.failurePattern?.test(sql))
        throw new Error('disk I/O error')
      return await runStatement()
    }
    finally {
      probe.pendingCount--
    }
  }

  return {
    ...driver,
    executeScript: sql => runProbed(sql, () => driver.executeScript(sql)),
    runStatement: (sql, params) => runProbed(sql, () => driver.runStatement(sql, params)),
    queryRows: (sql, params) => runProbed(sql, () => driver.queryRows(sql, params)),
  }
}

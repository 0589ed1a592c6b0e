import type { SqlDriver, SqlValue } from '@/platform/sql-driver'
import { Mutex } from 'async-mutex'

/** Runs statements, on the database or inside one of its transactions. */
export interface SqlExecutor {
  executeScript: (sql: string) => Promise<void>
  /** Returns the number of changed rows. */
  runStatement: (sql: string, params?: SqlValue[]) => Promise<number>
  listRows: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>
  findRow: <Row>(sql: string, params?: SqlValue[]) => Promise<Row | null>
  /** Throws when the query returns no row. */
  getRow: <Row>(sql: string, params?: SqlValue[]) => Promise<Row>
}

type TransactionCallback<Result> = (transaction: SqlExecutor) => Promise<Result>

export interface Database extends SqlExecutor {
  /**
   * Commits when `callback` resolves and rolls back when it rejects.
   * `callback` must use `transaction`: a call on the database waits for the transaction to end.
   */
  runTransaction: <Result>(callback: TransactionCallback<Result>) => Promise<Result>
  /** `runTransaction` in which no foreign key is checked and no deletion cascades. */
  runTransactionWithoutForeignKeys: <Result>(callback: TransactionCallback<Result>) => Promise<Result>
  close: () => Promise<void>
}

type Scheduler = <Result>(operation: () => Promise<Result>) => Promise<Result>

function createExecutor(driver: SqlDriver, schedule: Scheduler): SqlExecutor {
  function listRows<Row>(sql: string, params: SqlValue[] = []) {
    return schedule(() => driver.queryRows<Row>(sql, params))
  }

  async function findRow<Row>(sql: string, params?: SqlValue[]) {
    const [row] = await listRows<Row>(sql, params)
    return row ?? null
  }

  async function getRow<Row>(sql: string, params?: SqlValue[]) {
    const row = await findRow<Row>(sql, params)
    if (row === null)
      throw new Error(`Expected one row, got none: ${sql}`)
    return row
  }

  return {
    executeScript: sql => schedule(() => driver.executeScript(sql)),
    runStatement: (sql, params = []) => schedule(() => driver.runStatement(sql, params)),
    listRows,
    findRow,
    getRow,
  }
}

async function rollBackTransaction(driver: SqlDriver) {
  try {
    await driver.executeScript('ROLLBACK')
  }
  catch (error) {
    // SQLite has already rolled back after some errors, such as SQLITE_FULL.
    if (!String(error).includes('no transaction is active'))
      throw error
  }
}

/** Wraps one connection. A mutex keeps unrelated statements out of an open transaction. */
export function createDatabase(driver: SqlDriver): Database {
  const mutex = new Mutex()
  const transaction = createExecutor(driver, operation => operation())

  async function runTransaction<Result>(callback: TransactionCallback<Result>) {
    await driver.executeScript('BEGIN IMMEDIATE')
    try {
      const result = await callback(transaction)
      await driver.executeScript('COMMIT')
      return result
    }
    catch (error) {
      await rollBackTransaction(driver)
      throw error
    }
  }

  return {
    ...createExecutor(driver, operation => mutex.runExclusive(operation)),
    runTransaction: callback => mutex.runExclusive(() => runTransaction(callback)),
    runTransactionWithoutForeignKeys: callback => mutex.runExclusive(async () => {
      // SQLite ignores this pragma inside a transaction.
      await driver.executeScript('PRAGMA foreign_keys = OFF')
      return runTransaction(callback).finally(() => driver.executeScript('PRAGMA foreign_keys = ON'))
    }),
    close: () => mutex.runExclusive(driver.close),
  }
}

import type { SqlDriver, SqlValue } from './sql-driver'

export const MAX_CACHED_STATEMENT_COUNT = 200

export interface PreparedStatement {
  runStatement: (params: SqlValue[]) => Promise<number>
  queryRows: <Row>(params: SqlValue[]) => Promise<Row[]>
  finalize: () => Promise<void>
}

/** Keeps the most recently used statements of one connection prepared, which saves two native calls and the compilation. */
export function createStatementCache(
  prepareStatement: (sql: string) => Promise<PreparedStatement>,
): Pick<SqlDriver, 'runStatement' | 'queryRows'> {
  // Least recently used first. A running statement is absent, so that two concurrent calls never share its cursor.
  const idleStatements = new Map<string, PreparedStatement>()

  function removeStatement(sql: string) {
    const statement = idleStatements.get(sql)
    idleStatements.delete(sql)
    return statement
  }

  function storeStatement(sql: string, statement: PreparedStatement) {
    if (idleStatements.has(sql))
      return statement.finalize()
    idleStatements.set(sql, statement)
    if (idleStatements.size > MAX_CACHED_STATEMENT_COUNT)
      return removeStatement(idleStatements.keys().next().value!)?.finalize()
  }

  async function runPrepared<Result>(sql: string, runOperation: (statement: PreparedStatement) => Promise<Result>) {
    const statement = removeStatement(sql) ?? await prepareStatement(sql)
    const result = await runOperation(statement).catch(async (error) => {
      await statement.finalize()
      throw error
    })
    await storeStatement(sql, statement)
    return result
  }

  return {
    runStatement: (sql, params) => runPrepared(sql, statement => statement.runStatement(params)),
    queryRows: (sql, params) => runPrepared(sql, statement => statement.queryRows(params)),
  }
}

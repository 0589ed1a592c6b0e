export type SqlValue = string | number | null

/** One SQLite connection. Parameters are positional (`?`). */
export interface SqlDriver {
  /** Executes one or more statements without parameters. */
  executeScript: (sql: string) => Promise<void>
  /** Executes one statement and returns the number of changed rows. */
  runStatement: (sql: string, params: SqlValue[]) => Promise<number>
  queryRows: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>
  close: () => Promise<void>
}

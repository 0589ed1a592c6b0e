export type SqlValue = string | number | null

/** One SQLite connection. Parameters are positional (`?`). */
export interface SqlDriver {
  /** Executes one or more statements without parameters. */
  executeScript: (sql: string) => Promise<void>
  /** Executes one statement that returns no rows, and returns the number of changed rows. */
  runStatement: (sql: string, params: SqlValue[]) => Promise<number>
  queryRows: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>
  close: () => Promise<void>
}

/** A second database file, in which a restore migrates and validates an archive. */
export interface ScratchDatabase {
  /** Creates the file when it does not exist. */
  openDriver: () => Promise<SqlDriver>
  /** Call while no connection is open. Does nothing when the file does not exist. */
  deleteFile: () => Promise<void>
}

import type { SqlExecutor } from './database'

export interface Column {
  name: string
  /** 1 for a NOT NULL column without a default. */
  isRequired: number
}

export interface ForeignKeyViolation {
  tableName: string
  parentTableName: string
  /** null in a WITHOUT ROWID table. */
  rowid: number | null
}

/** In order of creation. */
export async function listTableNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.listRows<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rowid`,
  )
  return rows.map(row => row.name)
}

/** Leaves out generated columns. */
export function listColumns(executor: SqlExecutor, tableName: string) {
  return executor.listRows<Column>(
    'SELECT name, "notnull" AND dflt_value IS NULL AS isRequired FROM pragma_table_info(?)',
    [tableName],
  )
}

export function findForeignKeyViolation(executor: SqlExecutor) {
  return executor.findRow<ForeignKeyViolation>(
    'SELECT "table" AS tableName, parent AS parentTableName, rowid FROM pragma_foreign_key_check LIMIT 1',
  )
}

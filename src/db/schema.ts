import type { SqlExecutor } from './database'

export interface Column {
  name: string
  /** 1 for a NOT NULL column without a default. */
  isRequired: number
}

export interface ForeignKeyViolation {
  tableName: string
  parentTableName: string
  foreignKeyId: number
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
    'SELECT "table" AS tableName, parent AS parentTableName, fkid AS foreignKeyId FROM pragma_foreign_key_check LIMIT 1',
  )
}

/** Pairs each column of a foreign key with the parent's, which defaults to its primary key. */
export function listForeignKeyColumns(executor: SqlExecutor, { tableName, foreignKeyId }: ForeignKeyViolation) {
  return executor.listRows<{ name: string, parentName: string }>(
    `SELECT "from" AS name, coalesce("to", (SELECT name FROM pragma_table_info("table") WHERE pk = seq + 1)) AS parentName
     FROM pragma_foreign_key_list(?) WHERE id = ?`,
    [tableName, foreignKeyId],
  )
}

/** Drops every trigger while `callback` runs. A rollback of `transaction` restores them after a failure. */
export async function runWithoutTriggers(transaction: SqlExecutor, callback: () => Promise<void>) {
  const triggers = await transaction.listRows<{ name: string, sql: string }>(
    `SELECT name, sql FROM sqlite_schema WHERE type = 'trigger' ORDER BY rowid`,
  )
  for (const { name } of triggers)
    await transaction.executeScript(`DROP TRIGGER ${name}`)
  await callback()
  for (const { sql } of triggers)
    await transaction.executeScript(sql)
}

/** Returns `tableNames` and every table that refers to one of them, directly or through other tables. */
export async function listTablesWithDependents(executor: SqlExecutor, tableNames: readonly string[]): Promise<string[]> {
  const rows = await executor.listRows<{ name: string }>(
    `WITH RECURSIVE
       keys AS MATERIALIZED (SELECT name AS child, "table" AS parent FROM sqlite_schema, pragma_foreign_key_list(name)),
       tables (name) AS (SELECT value FROM json_each(?) UNION SELECT child FROM keys JOIN tables ON name = parent)
     SELECT name FROM tables`,
    [JSON.stringify(tableNames)],
  )
  return rows.map(row => row.name)
}

import type { SqlExecutor } from './database'
import type { SqlValue } from '@/platform/sql-driver'
import { chunk } from 'es-toolkit/array/chunk'
import { without } from 'es-toolkit/array/without'
import { memoize } from 'es-toolkit/function/memoize'
import { snakeCase } from 'es-toolkit/string/snakeCase'

/**
 * Writes for objects whose camelCase keys name a table's snake_case columns. Booleans are stored as 0 and 1.
 * `tableName` and the keys become SQL text, so they must come from code; values are always bound.
 */
type RowValues<Row> = { [Key in keyof Row]: SqlValue | boolean | undefined }

type SqlColumn<Value> = Value extends boolean ? number : Value extends object ? string : Value

/** The row that SQLite returns for `Entity`: booleans arrive as 0 or 1, and arrays and objects as JSON text. */
export type SqlRow<Entity> = { [Key in keyof Entity]: SqlColumn<Entity[Key]> }

// Bounds the size of a statement's JSON string.
const ROWS_PER_STATEMENT = 2000

const toColumnName = memoize((key: string) => snakeCase(key))

function toSqlValue(value: SqlValue | boolean | undefined): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value ?? null
}

function listKeys<Row extends object>(row: Row) {
  return Object.keys(row) as (keyof Row & string)[]
}

/**
 * A SELECT that yields the values of `keys`, one row per element of `rows`. Several rows are bound as one JSON string,
 * because each parameter is a native call on a phone.
 */
function buildRowSource<Row extends object & RowValues<Row>>(rows: readonly Row[], keys: readonly (keyof Row & string)[]) {
  const valueLists = rows.map(row => keys.map(key => row[key]))
  if (valueLists.length === 1)
    return { sql: `SELECT ${keys.map(key => `? AS ${toColumnName(key)}`).join(', ')}`, params: valueLists[0]!.map(toSqlValue) }
  // In a JSON array, undefined becomes null. `->>` reads true and false as 1 and 0.
  const columns = keys.map((key, keyIndex) => `value ->> ${keyIndex} AS ${toColumnName(key)}`)
  // Without a WHERE clause, SQLite parses a following ON CONFLICT as a join constraint.
  return { sql: `SELECT ${columns.join(', ')} FROM json_each(?) WHERE TRUE`, params: [JSON.stringify(valueLists)] }
}

async function writeRows<Row extends object & RowValues<Row>>(
  executor: SqlExecutor,
  tableName: string,
  rows: readonly Row[],
  buildConflictClause: (columnNames: string[]) => string,
) {
  if (rows[0] === undefined)
    return
  const keys = listKeys(rows[0])
  const columnNames = keys.map(toColumnName)
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const { sql, params } = buildRowSource(batch, keys)
    await executor.runStatement(
      `INSERT INTO ${tableName} (${columnNames.join(', ')}) ${sql} ${buildConflictClause(columnNames)}`,
      params,
    )
  }
}

/** The first row's keys define the columns. */
export function insertRows<Row extends object & RowValues<Row>>(
  executor: SqlExecutor,
  tableName: string,
  rows: readonly Row[],
) {
  return writeRows(executor, tableName, rows, () => '')
}

/** Updates a row that conflicts on a primary or unique key in place, so that its dependent rows remain. */
export function upsertRows<Row extends object & RowValues<Row>>(
  executor: SqlExecutor,
  tableName: string,
  rows: readonly Row[],
) {
  return writeRows(executor, tableName, rows, (columnNames) => {
    // Assigning `id`, even its own value, makes SQLite check every row that refers to it.
    const assignments = without(columnNames, 'id').map(columnName => `${columnName} = excluded.${columnName}`)
    return `ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`
  })
}

/** Sets the defined values of `changes` on the row whose `id` column equals `id`. */
export async function updateRow<Changes extends object & RowValues<Changes>>(
  executor: SqlExecutor,
  tableName: string,
  id: string,
  changes: Changes,
) {
  const keys = listKeys(changes).filter(key => changes[key] !== undefined)
  if (keys.length === 0)
    return
  await executor.runStatement(
    `UPDATE ${tableName} SET ${keys.map(key => `${toColumnName(key)} = ?`).join(', ')} WHERE id = ?`,
    [...keys.map(key => toSqlValue(changes[key])), id],
  )
}

/** Updates the row with each element's `id`. The first element's keys define the columns. */
export async function updateRows<Row extends { id: string } & RowValues<Row>>(
  executor: SqlExecutor,
  tableName: string,
  rows: readonly Row[],
) {
  if (rows[0] === undefined)
    return
  const keys = listKeys(rows[0])
  const assignments = without(keys.map(toColumnName), 'id').map(columnName => `${columnName} = source.${columnName}`)
  const { sql, params } = buildRowSource(rows, keys)
  await executor.runStatement(
    `UPDATE ${tableName} SET ${assignments.join(', ')} FROM (${sql}) AS source WHERE source.id = ${tableName}.id`,
    params,
  )
}

export async function deleteRow(executor: SqlExecutor, tableName: string, id: string) {
  await executor.runStatement(`DELETE FROM ${tableName} WHERE id = ?`, [id])
}

/** Sets each row's `sort_index` to the index of its ID in `orderedIds`. */
export async function updateSortOrder(executor: SqlExecutor, tableName: string, orderedIds: readonly string[]) {
  await executor.runStatement(
    `UPDATE ${tableName} SET sort_index = entry.key FROM json_each(?) AS entry WHERE entry.value = ${tableName}.id`,
    [JSON.stringify(orderedIds)],
  )
}

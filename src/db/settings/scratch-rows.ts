import type { ColumnValues, RowRange } from './table-rows'
import type { BackupTable, TableRow } from '@/db/backup-table'
import type { SqlExecutor } from '@/db/database'
import type { Column } from '@/db/schema'
import { listColumns } from '@/db/schema'
import { createRowError } from '@/domain/settings/backup-error'
import { BACKUP_TABLES } from './backup-tables'
import { listRowIds } from './table-rows'

const TABLES_WITH_BUNDLED_ROWS = BACKUP_TABLES.filter(table => table.bundledCondition)

/** A table of the scratch database, at the archive's schema version. */
export interface ScratchTable {
  name: string
  columns: Column[]
  /** The keys that each inserted row has. */
  rowKeys: string[]
}

/** A required column that the rows lack gets a random placeholder, which also satisfies a unique index. */
function buildInsertClauses({ name: tableName, columns, rowKeys }: ScratchTable): string {
  const columnNames = columns.filter(({ name, isRequired }) => isRequired || rowKeys.includes(name)).map(({ name }) => name)
  const values = columnNames.map(name => rowKeys.includes(name) ? `json_extract(entry, '$.${name}')` : 'random()')
  // As JSONB, a row is parsed once rather than once per column.
  return `INTO ${tableName} (${columnNames.join(', ')})
    WITH entries AS MATERIALIZED (SELECT jsonb(value) AS entry FROM json_each(?))
    SELECT ${values.join(', ')} FROM entries`
}

function hasOnlyColumnValues(row: TableRow | null, rowKeys: readonly string[]): boolean {
  return row !== null && Object.keys(row).length === rowKeys.length && rowKeys.every((key) => {
    const value = row[key]
    return value === null || typeof value === 'string' || typeof value === 'number'
  })
}

/** Inserts an archive's JSON array of rows, the first of which is row `startIndex` of its table, and returns them. */
export async function insertArchiveRows(scratch: SqlExecutor, table: ScratchTable, json: string, startIndex: number) {
  const rows: (TableRow | null)[] = JSON.parse(json)
  const malformedIndex = rows.findIndex(row => !hasOnlyColumnValues(row, table.rowKeys))
  if (malformedIndex >= 0)
    throw createRowError(table.name, startIndex + malformedIndex, `the row must have one value for each of ${table.rowKeys}`)

  const statement = `INSERT ${buildInsertClauses(table)}`
  try {
    await scratch.runStatement(statement, [json])
  }
  catch {
    // SQLite has undone the statement without naming a row. Single inserts repeat the error at that row.
    for (const [rowIndex, row] of rows.entries()) {
      await scratch.runStatement(statement, [JSON.stringify([row])]).catch((error) => {
        throw createRowError(table.name, startIndex + rowIndex, error)
      })
    }
  }
  return rows as TableRow[]
}

/** Copies the rows that ship with the app from `database`, because the archive's rows and the migrations refer to them. */
export async function insertBundledRows(scratch: SqlExecutor, database: SqlExecutor) {
  // The current rows can have values that an earlier schema did not allow.
  await scratch.executeScript('PRAGMA ignore_check_constraints = ON')
  for (const { name, bundledCondition } of TABLES_WITH_BUNDLED_ROWS) {
    const rows = await database.listRows<TableRow>(`SELECT * FROM ${name} WHERE ${bundledCondition}`)
    const table = { name, columns: await listColumns(scratch, name), rowKeys: Object.keys(rows[0] ?? {}) }
    await scratch.runStatement(`INSERT OR IGNORE ${buildInsertClauses(table)}`, [JSON.stringify(rows)])
  }
  await scratch.executeScript('PRAGMA ignore_check_constraints = OFF')
}

/** Leaves only the rows that `database` is to receive. */
export async function deleteBundledRows(scratch: SqlExecutor, database: SqlExecutor) {
  for (const { name, bundledCondition } of TABLES_WITH_BUNDLED_ROWS) {
    const { ids } = await database.getRow<{ ids: string }>(
      `SELECT json_group_array(id) AS ids FROM ${name} WHERE ${bundledCondition}`,
    )
    await scratch.runStatement(`DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`, [ids])
  }
}

function toTableRows(valuesByColumn: ColumnValues, rowCount: number): TableRow[] {
  const rows = Array.from({ length: rowCount }, (): TableRow => ({}))
  for (const [columnName, values] of Object.entries(valuesByColumn))
    values.forEach((value, rowIndex) => rows[rowIndex]![columnName] = value)
  return rows
}

export async function updateDerivedColumns(
  scratch: SqlExecutor,
  table: BackupTable,
  rowRange: RowRange,
  valuesByColumn: ColumnValues,
) {
  const { name, derivedColumns } = table
  if (!derivedColumns)
    return
  const rows = toTableRows(valuesByColumn, rowRange.rowCount)
  const assignments = Object.keys(derivedColumns).map((columnName, index) => `${columnName} = entry.value ->> ${index + 1}`)
  const rowIds = await listRowIds(scratch, table, rowRange)
  const derivations = Object.values(derivedColumns)
  const entries = rows.map((row, rowIndex) => [rowIds[rowIndex], ...derivations.map(computeValue => computeValue(row))])
  await scratch.runStatement(
    `UPDATE ${name} SET ${assignments.join(', ')} FROM json_each(?) AS entry WHERE ${name}.rowid = entry.value ->> 0`,
    [JSON.stringify(entries)],
  )
}

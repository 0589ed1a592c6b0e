import type { BackupTable, TableRow } from '@/db/backup-table'
import type { SqlExecutor } from '@/db/database'
import type { SqlValue } from '@/platform/sql-driver'
import { clamp } from 'es-toolkit/math/clamp'
import { range } from 'es-toolkit/math/range'
import { mapValues } from 'es-toolkit/object/mapValues'
import { MAX_PAGE_BYTES } from '@/domain/settings/backup-pages'
import { BACKUP_TABLES } from './backup-tables'

const MAX_PAGE_ROW_COUNT = 8000
// Keeps one long text from splitting its table into thousands of pages.
const MIN_PAGE_ROW_COUNT = 20

export interface RowRange {
  startIndex: number
  rowCount: number
}

/** The values of consecutive rows, by column name. */
export type ColumnValues = Record<string, SqlValue[]>

/** Selects in storage order, which some lists rely on. `NOT INDEXED` keeps a covering index from changing it. */
function buildSource({ name, exportCondition = 'TRUE' }: BackupTable): string {
  return `FROM ${name} NOT INDEXED WHERE ${exportCondition}`
}

/** Divides the exported rows into pages, whose length follows from the table's largest row. */
export async function listPageRanges(executor: SqlExecutor, table: BackupTable): Promise<RowRange[]> {
  const rowBytes = Object.keys(table.columns).map(columnName => `ifnull(octet_length(${columnName}), 0)`).join(' + ')
  const { rowCount, maxRowBytes } = await executor.getRow<{ rowCount: number, maxRowBytes: number }>(
    `SELECT count(*) AS rowCount, ifnull(max(${rowBytes}), 0) AS maxRowBytes ${buildSource(table)}`,
  )
  const pageLength = clamp(Math.floor(MAX_PAGE_BYTES / maxRowBytes), MIN_PAGE_ROW_COUNT, MAX_PAGE_ROW_COUNT)
  return range(0, rowCount, pageLength).map(startIndex => ({ startIndex, rowCount: Math.min(pageLength, rowCount - startIndex) }))
}

function buildPageQuery(table: BackupTable): string {
  return `SELECT ${Object.keys(table.columns).join(', ')} ${buildSource(table)} LIMIT ? OFFSET ?`
}

export function listTableRows(executor: SqlExecutor, table: BackupTable, { startIndex, rowCount }: RowRange) {
  return executor.listRows<TableRow>(buildPageQuery(table), [rowCount, startIndex])
}

/** The rowids of the rows that `getColumnValues` reads, in the same order. */
export async function listRowIds(executor: SqlExecutor, table: BackupTable, rowRange: RowRange): Promise<number[]> {
  const { rowIds } = await executor.getRow<{ rowIds: string }>(
    `SELECT json_group_array(row_id) AS rowIds FROM (SELECT rowid AS row_id ${buildSource(table)} LIMIT ? OFFSET ?)`,
    [rowRange.rowCount, rowRange.startIndex],
  )
  return JSON.parse(rowIds)
}

/** Returns a page's values by column name, which is several times faster than an object per row. It rounds reals. */
export async function getColumnValues(executor: SqlExecutor, table: BackupTable, { startIndex, rowCount }: RowRange) {
  const arrays = Object.keys(table.columns).map(columnName => `json_group_array(${columnName}) AS ${columnName}`)
  const jsonByColumn = await executor.getRow<Record<string, string>>(
    `SELECT ${arrays.join(', ')} FROM (${buildPageQuery(table)})`,
    [rowCount, startIndex],
  )
  return mapValues(jsonByColumn, (json): SqlValue[] => JSON.parse(json))
}

/** Returns the number of exported rows by table name. */
export function countTableRows(executor: SqlExecutor) {
  const counts = BACKUP_TABLES.map(table => `(SELECT count(*) ${buildSource(table)}) AS ${table.name}`)
  return executor.getRow<Record<string, number>>(`SELECT ${counts.join(', ')}`)
}

export async function hasPersonalRecords(executor: SqlExecutor): Promise<boolean> {
  const conditions = BACKUP_TABLES.filter(table => !table.hasDefaultRows).map(table => `EXISTS (SELECT 1 ${buildSource(table)})`)
  return await executor.findRow(`SELECT 1 WHERE ${conditions.join(' OR ')}`) !== null
}

export async function listPhotoPaths(executor: SqlExecutor): Promise<string[]> {
  const queries = BACKUP_TABLES.flatMap(({ name, photoColumns = [] }) =>
    photoColumns.map(columnName => `SELECT ${columnName} AS path FROM ${name} WHERE ${columnName} IS NOT NULL`))
  const rows = await executor.listRows<{ path: string }>(queries.join(' UNION '))
  return rows.map(row => row.path)
}

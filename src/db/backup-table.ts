import type { z } from 'zod'
import type { SqlExecutor } from './database'
import type { SqlValue } from '@/platform/sql-driver'
import { normalizeText } from '@/domain/text'

export type TableRow = Record<string, SqlValue>

/** A table of personal records. `columns` and `derivedColumns` together name every column of the current schema. */
export interface BackupTable<Columns = Record<string, z.ZodType>, Row = TableRow> {
  name: string
  /** The exported columns, each with the schema that its restored values must match. */
  columns: Columns
  /** Left out of an archive, and computed from the validated row on restore. The table needs a rowid. */
  derivedColumns?: Record<string, (row: Row) => SqlValue>
  /** The columns that hold the path of a photo file, or NULL. */
  photoColumns?: string[]
  /** SQL conditions over several columns or tables that each restored row must meet, by description. NULL passes. */
  rules?: Record<string, string>
  /** A SQL condition for the rows to export. All are exported by default. */
  exportCondition?: string
  /** A SQL condition for the rows that ship with the app, which a restore keeps. The table needs an `id` column. */
  bundledCondition?: string
  /** The app inserts rows by itself, so they do not make Home suggest an export. */
  hasDefaultRows?: boolean
}

/** An area's part in export and restore. */
export interface AreaBackup {
  /** Each after the tables that it refers to. */
  tables: BackupTable[]
  /** The area's other tables. A restore empties those that have a foreign key to a restored table. */
  excludedTableNames?: string[]
  /** Runs in the restore's transaction, after every area's rows are copied. Foreign keys are off. */
  completeRestore?: (transaction: SqlExecutor, exportedAt: number) => Promise<void>
}

/** Types the row that `derivedColumns` receives after `columns`. A table without derived columns does not need it. */
export function defineBackupTable<Columns extends Record<string, z.ZodType>>(
  table: BackupTable<Columns, { [Name in keyof Columns]: z.input<Columns[Name]> }>,
): BackupTable {
  return table as unknown as BackupTable
}

/** Returns the derivation of a search column from the text column `columnName`. */
export function deriveSearchText(columnName: string) {
  return (row: TableRow) => normalizeText(String(row[columnName]))
}

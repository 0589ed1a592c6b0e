import type { SqlExecutor } from '@/db/database'
import type { TableRow } from '@/domain/settings/backup'
import { difference } from 'es-toolkit/array/difference'
import { without } from 'es-toolkit/array/without'
import { insertRows, upsertRows } from '@/db/rows'
import { BACKUP_TABLES } from './backup-tables'

// The bundled catalogue is not part of a backup, except for entries that a catalogue update has archived.
const EXPORT_CONDITION_BY_TABLE: Record<string, string> = { exercises: 'catalogue_index IS NULL OR is_archived' }

/** Selects in storage order, which some lists rely on. `NOT INDEXED` keeps a covering index from changing it. */
function buildExportQuery(tableName: string): string {
  return `SELECT * FROM ${tableName} NOT INDEXED WHERE ${EXPORT_CONDITION_BY_TABLE[tableName] ?? 'TRUE'}`
}

export function listTableRows(executor: SqlExecutor, tableName: string) {
  return executor.listRows<TableRow>(buildExportQuery(tableName))
}

export async function hasPersonalRecords(executor: SqlExecutor): Promise<boolean> {
  // The app inserts the default aisles itself.
  const conditions = without(BACKUP_TABLES, 'aisles').map(tableName => `EXISTS (${buildExportQuery(tableName)})`)
  return await executor.findRow(`SELECT 1 WHERE ${conditions.join(' OR ')}`) !== null
}

/** Deletes every personal record. Foreign keys are then checked at the end of the transaction. */
export async function deleteBackupRows(transaction: SqlExecutor) {
  await transaction.executeScript('PRAGMA defer_foreign_keys = ON')
  for (const tableName of [...BACKUP_TABLES].reverse()) {
    const condition = tableName === 'exercises' ? 'catalogue_index IS NULL' : 'TRUE'
    await transaction.runStatement(`DELETE FROM ${tableName} WHERE ${condition}`)
  }
}

/** `rows` come from an archive, so their keys are checked against the table before they become SQL text. */
export async function insertTableRows(transaction: SqlExecutor, tableName: string, rows: readonly TableRow[]) {
  const columns = await transaction.listRows<{ name: string }>('SELECT name FROM pragma_table_info(?)', [tableName])
  const unknownKeys = difference(Object.keys(rows[0] ?? {}), columns.map(column => column.name))
  if (unknownKeys.length > 0)
    throw new Error(`Table ${tableName} has no columns named ${unknownKeys.join(', ')}`)
  await (tableName === 'exercises' ? upsertRows : insertRows)(transaction, tableName, rows)
}

export async function countForeignKeyViolations(executor: SqlExecutor): Promise<number> {
  const violations = await executor.listRows('PRAGMA foreign_key_check')
  return violations.length
}

export async function listPhotoPaths(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.listRows<{ path: string }>('SELECT path FROM workout_photos UNION SELECT path FROM album_photos')
  return rows.map(row => row.path)
}

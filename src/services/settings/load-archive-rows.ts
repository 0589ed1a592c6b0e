import type { ExtractedArchive } from './extracted-archive'
import type { Database, SqlExecutor } from '@/db/database'
import type { ServiceContext } from '@/services/dependencies'
import { difference } from 'es-toolkit/array/difference'
import { runMigrations } from '@/db/migrate'
import { MIGRATIONS } from '@/db/migrations'
import { listColumns, listTableNames, runWithoutTriggers } from '@/db/schema'
import { BACKUP_TABLES } from '@/db/settings/backup-tables'
import { validateForeignKeys, validateRules, validateValues } from '@/db/settings/row-validation'
import { deleteBundledRows, insertArchiveRows, insertBundledRows, updateDerivedColumns } from '@/db/settings/scratch-rows'
import { getColumnValues, listPageRanges } from '@/db/settings/table-rows'
import { listPagePaths, TABLE_DIRECTORY } from '@/domain/settings/backup'
import { BackupError } from '@/domain/settings/backup-error'
import { forEachRowBatch } from '@/domain/settings/backup-pages'
import { openTableFile } from './extracted-archive'

/** Does nothing for a table that the archive's release did not export. */
async function loadTable(context: ServiceContext, archive: ExtractedArchive, scratch: SqlExecutor, name: string) {
  const { rowCounts, omittedColumns } = archive.manifest
  const pagePaths = listPagePaths([...archive.sizeBytesByPath.keys()], name)
  if (!(name in rowCounts) && pagePaths.length === 0 && !BACKUP_TABLES.some(table => table.name === name))
    return

  const columns = await listColumns(scratch, name)
  const table = { name, columns, rowKeys: difference(columns.map(column => column.name), omittedColumns[name] ?? []) }
  // The archive has its own copy of any rows that a migration inserts.
  await scratch.runStatement(`DELETE FROM ${name}`)
  let rowCount = 0
  for (const path of pagePaths) {
    await forEachRowBatch(await openTableFile(context, archive, path), async (json) => {
      rowCount += await insertArchiveRows(scratch, table, json, rowCount)
    })
  }
  if (rowCount !== rowCounts[name]) {
    const path = `${TABLE_DIRECTORY}/${name}`
    throw new BackupError({ code: 'damagedFile', path }, `expected ${rowCounts[name]} rows, got ${rowCount}`)
  }
}

/** Validates every value and rule of the current schema, and computes the derived columns. */
async function validateTables(scratch: SqlExecutor) {
  for (const backupTable of BACKUP_TABLES) {
    // Every row is restored, also one that an export would leave out.
    const table = { ...backupTable, exportCondition: 'TRUE' }
    for (const rowRange of await listPageRanges(scratch, table)) {
      const valuesByColumn = await getColumnValues(scratch, table, rowRange)
      validateValues(table, rowRange, valuesByColumn)
      await updateDerivedColumns(scratch, table, rowRange, valuesByColumn)
    }
  }
  for (const table of BACKUP_TABLES)
    await validateRules(scratch, table)
}

/** Loads the rows into the empty database `scratch` at the archive's schema version, then migrates and validates them. */
export async function loadArchiveRows(context: ServiceContext, archive: ExtractedArchive, scratch: Database) {
  const { schemaVersion } = archive.manifest
  await runMigrations(scratch, MIGRATIONS.slice(0, schemaVersion), schemaVersion)
  await scratch.runTransactionWithoutForeignKeys(async (transaction) => {
    await runWithoutTriggers(transaction, async () => {
      for (const tableName of await listTableNames(transaction))
        await loadTable(context, archive, transaction, tableName)
    })
    await insertBundledRows(transaction, context.database)
    await validateForeignKeys(transaction)
  })
  if (schemaVersion < MIGRATIONS.length)
    await runMigrations(scratch, MIGRATIONS.slice(schemaVersion), MIGRATIONS.length)
  await scratch.runTransactionWithoutForeignKeys(async (transaction) => {
    await deleteBundledRows(transaction, context.database)
    await validateTables(transaction)
  })
}

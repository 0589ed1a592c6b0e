import type { ExtractedArchive } from './extracted-archive'
import type { BackupTable } from '@/db/backup-table'
import type { Database, SqlExecutor } from '@/db/database'
import type { ColumnValues, RowRange } from '@/db/settings/table-rows'
import type { ServiceContext } from '@/services/dependencies'
import { difference } from 'es-toolkit/array/difference'
import { mapValues } from 'es-toolkit/object/mapValues'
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

// Every row is restored, also one that an export would leave out.
const RESTORED_TABLES = BACKUP_TABLES.map(table => ({ ...table, exportCondition: 'TRUE' }))

function needsMigration({ manifest }: ExtractedArchive): boolean {
  return manifest.schemaVersion < MIGRATIONS.length
}

async function validateAndDeriveRows(scratch: SqlExecutor, table: BackupTable, rowRange: RowRange, values: ColumnValues) {
  validateValues(table, rowRange, values)
  await updateDerivedColumns(scratch, table, rowRange, values)
}

/** Does nothing for a table that the archive's release did not export. Validates the rows that need no migration. */
async function loadTable(context: ServiceContext, archive: ExtractedArchive, scratch: SqlExecutor, name: string) {
  const { rowCounts, omittedColumns } = archive.manifest
  const pagePaths = listPagePaths([...archive.sizeBytesByPath.keys()], name)
  const restoredTable = RESTORED_TABLES.find(table => table.name === name)
  if (!(name in rowCounts) && pagePaths.length === 0 && !restoredTable)
    return

  const columns = await listColumns(scratch, name)
  const scratchTable = { name, columns, rowKeys: difference(columns.map(column => column.name), omittedColumns[name] ?? []) }
  let rowCount = 0

  async function loadBatch(json: string) {
    const rows = await insertArchiveRows(scratch, scratchTable, json, rowCount)
    if (restoredTable && !needsMigration(archive)) {
      const values = mapValues(restoredTable.columns, (_schema, columnName) => rows.map(row => row[columnName]!))
      await validateAndDeriveRows(scratch, restoredTable, { startIndex: rowCount, rowCount: rows.length }, values)
    }
    rowCount += rows.length
  }

  // The archive has its own copy of any rows that a migration inserts.
  await scratch.runStatement(`DELETE FROM ${name}`)
  for (const path of pagePaths)
    await forEachRowBatch(await openTableFile(context, archive, path), loadBatch)
  if (rowCount !== rowCounts[name]) {
    const path = `${TABLE_DIRECTORY}/${name}`
    throw new BackupError({ code: 'damagedFile', path }, `expected ${rowCounts[name]} rows, got ${rowCount}`)
  }
}

async function validateMigratedRows(scratch: SqlExecutor) {
  for (const table of RESTORED_TABLES) {
    for (const rowRange of await listPageRanges(scratch, table))
      await validateAndDeriveRows(scratch, table, rowRange, await getColumnValues(scratch, table, rowRange))
  }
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
  if (needsMigration(archive))
    await runMigrations(scratch, MIGRATIONS.slice(schemaVersion), MIGRATIONS.length)
  await scratch.runTransactionWithoutForeignKeys(async (transaction) => {
    await deleteBundledRows(transaction, context.database)
    if (needsMigration(archive))
      await validateMigratedRows(transaction)
    for (const table of RESTORED_TABLES)
      await validateRules(transaction, table)
  })
}

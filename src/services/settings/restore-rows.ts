import type { SqlExecutor } from '@/db/database'
import type { BackupManifest } from '@/domain/settings/backup'
import type { ServiceContext } from '@/services/dependencies'
import { insertAllDerivedGymRows } from '@/db/gym/derived-rows'
import { BACKUP_TABLES } from '@/db/settings/backup-tables'
import { upsertPendingSettings } from '@/db/settings/pending-restore'
import { countForeignKeyViolations, deleteBackupRows, insertTableRows } from '@/db/settings/table-rows'
import { getTablePath, SETTINGS_PATH, tableRowsSchema } from '@/domain/settings/backup'
import { settingsSchema } from '@/domain/settings/settings'
import { reconcileRestoredFocus } from '@/services/focus/restore-focus'
import { readStagedJson } from './backup-staging'

/** Replaces every personal record with those of the staged archive. */
export async function restoreRows(context: ServiceContext, transaction: SqlExecutor, manifest: BackupManifest) {
  await deleteBackupRows(transaction)
  for (const tableName of BACKUP_TABLES) {
    const rows = tableRowsSchema.parse(await readStagedJson(context, getTablePath(tableName)))
    if (rows.length !== manifest.rowCounts[tableName])
      throw new Error(`Expected ${manifest.rowCounts[tableName]} rows in ${tableName}, got ${rows.length}`)
    await insertTableRows(transaction, tableName, rows)
  }
  await insertAllDerivedGymRows(transaction)
  await reconcileRestoredFocus(context, transaction, manifest.exportedAt)

  const violationCount = await countForeignKeyViolations(transaction)
  if (violationCount > 0)
    throw new Error(`Expected no foreign key violations, got ${violationCount}`)

  const settings = settingsSchema.parse(await readStagedJson(context, SETTINGS_PATH))
  await upsertPendingSettings(transaction, { ...settings, isOnboardingComplete: true, lastExportAt: manifest.exportedAt })
}

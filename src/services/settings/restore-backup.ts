import type { StagedBackup } from './stage-backup'
import type { ServiceContext } from '@/services/dependencies'
import { AREA_BACKUPS } from '@/db/settings/backup-tables'
import { deletePendingSettings, findPendingSettings, upsertPendingSettings } from '@/db/settings/pending-restore'
import { replacePersonalRows } from '@/db/settings/replace-rows'
import { reconcileRestoredFocus } from '@/services/focus/restore-focus'
import { runMaintenanceTasks } from '@/services/maintenance'
import { listReminders } from '@/services/reminders/sync-reminders'
import { deleteStagedFiles, RESTORE_MARKER_PATH } from './backup-staging'
import { deleteUnreferencedPhotos, findPhotoBytes } from './photo-files'

/** What the restored data needs a permission for. */
export interface RestoreResult {
  hasReminders: boolean
  hasAppGroups: boolean
}

/**
 * Reconciles the settings and photo files with the database, whether a restore committed or not.
 * It also runs at launch, for a restore during which the process was killed.
 */
export async function finalizeRestore(context: ServiceContext) {
  const { database, fileStore, settingsStore } = context
  const settings = await findPendingSettings(database)
  if (settings) {
    settingsStore.setState(settings)
    await deletePendingSettings(database)
  }
  if (await fileStore.hasFile(RESTORE_MARKER_PATH))
    await deleteUnreferencedPhotos(context)
  await deleteStagedFiles(context)
}

/** Photo files are named by a random ID and never change, so one that is already stored has the right content. */
async function copyNewPhotos(context: ServiceContext, { photoPaths, pathPrefix }: StagedBackup) {
  const { fileStore } = context
  for (const path of photoPaths) {
    if (!await findPhotoBytes(context, path))
      await fileStore.importFile(fileStore.getFileUri(pathPrefix + path), path)
  }
}

/**
 * Replaces all personal data with the archive that `stageBackup` validated. The commit is the single point of change:
 * photo files are only added before it, and the replaced ones are deleted after it.
 */
export async function restoreBackup(context: ServiceContext, backup: StagedBackup): Promise<RestoreResult> {
  const { exportedAt } = backup.manifest
  try {
    await copyNewPhotos(context, backup)
    await replacePersonalRows(context.database, backup.scratchPath, async (transaction) => {
      for (const { completeRestore } of AREA_BACKUPS)
        await completeRestore?.(transaction, exportedAt)
      await reconcileRestoredFocus(context, transaction, exportedAt)
      const settings = { ...backup.settings, isOnboardingComplete: true, firstSteps: [], lastExportAt: exportedAt }
      await upsertPendingSettings(transaction, settings)
    })
  }
  finally {
    await finalizeRestore(context)
  }
  context.dataChanges.emit('all')
  await runMaintenanceTasks(context)
  const reminders = await listReminders(context)
  return {
    hasReminders: reminders.some(({ fireTimes }) => fireTimes.some(fireAt => fireAt > context.clock.getNow())),
    hasAppGroups: backup.rowCounts.app_groups !== 0,
  }
}

import type { BackupManifest } from '@/domain/settings/backup'
import type { ServiceContext } from '@/services/dependencies'
import { difference } from 'es-toolkit/array/difference'
import { deletePendingSettings, findPendingSettings } from '@/db/settings/pending-restore'
import { listPhotoPaths } from '@/db/settings/table-rows'
import { MANIFEST_PATH } from '@/domain/settings/backup'
import { runMaintenanceTasks } from '@/services/maintenance'
import { PHOTO_DIRECTORY } from '@/services/photos'
import { deleteStagedFiles, getStagedPath } from './backup-staging'
import { restoreRows } from './restore-rows'

async function deleteUnreferencedPhotos({ database, fileStore }: ServiceContext) {
  for (const path of difference(await fileStore.listFiles(PHOTO_DIRECTORY), await listPhotoPaths(database)))
    await fileStore.deleteFile(path)
}

/**
 * Brings the settings and photo files in line with the database, whether a restore committed or not.
 * It also runs at launch, for a restore during which the process was killed.
 */
export async function finalizeRestore(context: ServiceContext) {
  const { database, fileStore, settingsStore } = context
  const settings = await findPendingSettings(database)
  if (settings) {
    settingsStore.setState(settings)
    await deletePendingSettings(database)
  }
  if (await fileStore.hasFile(getStagedPath(MANIFEST_PATH)))
    await deleteUnreferencedPhotos(context)
  await deleteStagedFiles(context)
}

/**
 * Replaces all personal data with the archive that `stageBackup` validated. The commit is the single point of change:
 * photo files are only added before it, and the replaced ones are deleted after it.
 */
export async function restoreBackup(context: ServiceContext, manifest: BackupManifest) {
  const { database, fileStore } = context
  try {
    await database.runTransaction(async (transaction) => {
      await restoreRows(context, transaction, manifest)
      const stagedPhotoPaths = difference(await listPhotoPaths(transaction), manifest.missingPhotoPaths)
      // Photo files are named by a random ID and never change, so an existing one already has the right content.
      for (const path of difference(stagedPhotoPaths, await fileStore.listFiles(PHOTO_DIRECTORY)))
        await fileStore.importFile(fileStore.getFileUri(getStagedPath(path)), path)
    })
  }
  finally {
    await finalizeRestore(context)
  }
  context.dataChanges.emit('all')
  await runMaintenanceTasks(context)
}

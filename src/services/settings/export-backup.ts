import type { BackupManifest } from '@/domain/settings/backup'
import type { ServiceContext } from '@/services/dependencies'
import { difference } from 'es-toolkit/array/difference'
import { BACKUP_TABLES } from '@/db/settings/backup-tables'
import { listPhotoPaths, listTableRows } from '@/db/settings/table-rows'
import { toLocalDate } from '@/domain/date'
import { BACKUP_FORMAT_VERSION, getTablePath, MANIFEST_PATH, SETTINGS_PATH } from '@/domain/settings/backup'
import { PHOTO_DIRECTORY } from '@/services/photos'
import { deleteStagedFiles, getStagedPath, STAGED_CONTENT_DIRECTORY, STAGING_DIRECTORY, writeStagedJson } from './backup-staging'

// Progress gives each phase an equal part: tables, photos, compression.
const PHASE_COUNT = 3

/** Reads all tables in one transaction, so that they are consistent with each other. */
function stageTables(context: ServiceContext, onProgress: (fraction: number) => void) {
  return context.database.runTransaction(async (transaction) => {
    const rowCounts: BackupManifest['rowCounts'] = {}
    for (const [tableIndex, tableName] of BACKUP_TABLES.entries()) {
      const rows = await listTableRows(transaction, tableName)
      await writeStagedJson(context, getTablePath(tableName), rows)
      rowCounts[tableName] = rows.length
      onProgress((tableIndex + 1) / BACKUP_TABLES.length)
    }
    return { rowCounts, photoPaths: await listPhotoPaths(transaction) }
  })
}

/** Returns the entries of `photoPaths` that have no file. One lost file must not prevent a backup of everything else. */
async function stagePhotos({ fileStore }: ServiceContext, photoPaths: string[], onProgress: (fraction: number) => void) {
  const missingPaths = difference(photoPaths, await fileStore.listFiles(PHOTO_DIRECTORY))
  const storedPaths = difference(photoPaths, missingPaths)
  for (const [photoIndex, path] of storedPaths.entries()) {
    await fileStore.importFile(fileStore.getFileUri(path), getStagedPath(path))
    onProgress((photoIndex + 1) / storedPaths.length)
  }
  return missingPaths
}

/** Writes the backup archive and opens the share sheet. `onProgress` receives a fraction from 0 to 1. */
export async function exportBackup(context: ServiceContext, onProgress: (fraction: number) => void): Promise<BackupManifest> {
  const { fileStore, archiver, documents, settingsStore } = context
  const reportProgress = (phaseIndex: number, fraction: number) => onProgress((phaseIndex + fraction) / PHASE_COUNT)
  const exportedAt = context.clock.getNow()
  const archivePath = `${STAGING_DIRECTORY}/daykeel-backup-${toLocalDate(exportedAt)}.zip`

  let manifest: BackupManifest
  await deleteStagedFiles(context)
  try {
    const { rowCounts, photoPaths } = await stageTables(context, fraction => reportProgress(0, fraction))
    const missingPhotoPaths = await stagePhotos(context, photoPaths, fraction => reportProgress(1, fraction))
    manifest = { app: 'daykeel', formatVersion: BACKUP_FORMAT_VERSION, exportedAt, rowCounts, missingPhotoPaths }
    await writeStagedJson(context, SETTINGS_PATH, settingsStore.getState())
    await writeStagedJson(context, MANIFEST_PATH, manifest)
    await archiver.zipDirectory(STAGED_CONTENT_DIRECTORY, archivePath, fraction => reportProgress(2, fraction))
  }
  finally {
    await fileStore.deleteDirectory(STAGED_CONTENT_DIRECTORY)
  }
  // The archive stays on disk, because the receiving app can still be reading it after the share sheet closes.
  await documents.shareArchive(archivePath)
  settingsStore.setState({ lastExportAt: exportedAt })
  return manifest
}

import type { ProgressListener } from './write-archive'
import type { BackupManifest } from '@/domain/settings/backup'
import type { ServiceContext } from '@/services/dependencies'
import { toLocalDate } from '@/domain/date'
import { requireUnlockedJournal } from '@/services/journal/journal-lock'
import { deleteStagedFiles, STAGED_CONTENT_DIRECTORY, STAGING_DIRECTORY } from './backup-staging'
import { stageTables, writeArchive } from './write-archive'

/** Writes the backup archive and opens the share sheet, which does not report whether the user has saved it. */
export async function exportBackup(context: ServiceContext, onProgress: ProgressListener): Promise<BackupManifest> {
  await requireUnlockedJournal(context)
  await deleteStagedFiles(context)
  const job = { context, contentDirectory: STAGED_CONTENT_DIRECTORY, onProgress }
  const archivePath = `${STAGING_DIRECTORY}/daykeel-backup-${toLocalDate(context.clock.getNow())}.zip`
  const manifest = await context.database.runTransaction(transaction => stageTables(job, transaction))
    .then(tables => writeArchive(job, tables, archivePath))
    .finally(() => context.fileStore.deleteDirectory(STAGED_CONTENT_DIRECTORY))
  // The archive stays on disk, because the receiving app can still be reading it after the share sheet closes.
  await context.documents.shareArchive(archivePath)
  return manifest
}

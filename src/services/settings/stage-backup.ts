import type { BackupManifest } from '@/domain/settings/backup'
import type { PickedDocument } from '@/platform/documents'
import type { ServiceContext } from '@/services/dependencies'
import { listPhotoPaths } from '@/db/settings/table-rows'
import {
  assertWithinSizeLimit,
  createBackupError,
  MANIFEST_PATH,
  parseManifest,
  PHOTO_PATH_PATTERN,
  validateEntries,
} from '@/domain/settings/backup'
import { isDiskFullError, UserFacingError } from '@/lib/user-facing-error'
import { deleteStagedFiles, getStagedPath, readStagedJson, STAGED_CONTENT_DIRECTORY } from './backup-staging'
import { restoreRows } from './restore-rows'

/** Restores the rows inside a savepoint and rolls it back, so that the schema's own constraints validate them. */
function validateStagedContent(context: ServiceContext, manifest: BackupManifest) {
  return context.database.runTransaction(async (transaction) => {
    await transaction.executeScript('SAVEPOINT validation')
    await restoreRows(context, transaction, manifest)
    for (const path of await listPhotoPaths(transaction)) {
      const isAccountedFor = await context.fileStore.hasFile(getStagedPath(path)) || manifest.missingPhotoPaths.includes(path)
      if (!PHOTO_PATH_PATTERN.test(path) || !isAccountedFor)
        throw new Error(`The archive has no photo at path ${path}`)
    }
    await transaction.executeScript('ROLLBACK TO validation')
  })
}

/** Extracts and validates a whole archive for `restoreBackup`, without changing any data. */
export async function stageBackup(context: ServiceContext, document: PickedDocument): Promise<BackupManifest> {
  const { archiver } = context
  await deleteStagedFiles(context)
  try {
    assertWithinSizeLimit(document.sizeBytes)
    validateEntries(await archiver.listEntries(document.uri), archiver.getFreeDiskBytes())
    await archiver.unzipArchive(document.uri, STAGED_CONTENT_DIRECTORY)
    const manifest = parseManifest(await readStagedJson(context, MANIFEST_PATH))
    await validateStagedContent(context, manifest)
    return manifest
  }
  catch (error) {
    await deleteStagedFiles(context)
    throw error instanceof UserFacingError || isDiskFullError(error) ? error : createBackupError('corrupt', error)
  }
}

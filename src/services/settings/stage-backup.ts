import type { ExtractedArchive } from './extracted-archive'
import type { Settings } from '@/domain/settings/settings'
import type { PickedDocument } from '@/platform/documents'
import type { ServiceContext } from '@/services/dependencies'
import { difference } from 'es-toolkit/array/difference'
import { createDatabase } from '@/db/database'
import { getDatabasePath } from '@/db/settings/replace-rows'
import { countTableRows, listPhotoPaths } from '@/db/settings/table-rows'
import { MAX_BACKUP_GB, SETTINGS_PATH } from '@/domain/settings/backup'
import { BackupError } from '@/domain/settings/backup-error'
import { settingsSchema } from '@/domain/settings/settings'
import { i18n } from '@/lib/i18n'
import { isDiskFullError, UserFacingError } from '@/lib/user-facing-error'
import { deleteStagedFiles, RESTORE_MARKER_PATH } from './backup-staging'
import { extractArchive, readArchiveText, validateArchivePhoto } from './extracted-archive'
import { loadArchiveRows } from './load-archive-rows'

/** A validated archive, whose rows are in the scratch database at the current schema version. */
export interface StagedBackup extends ExtractedArchive {
  scratchPath: string
  /** By the table names of the current schema. */
  rowCounts: Record<string, number>
  photoPaths: string[]
  settings: Settings
}

async function validateArchive(context: ServiceContext, archive: ExtractedArchive): Promise<StagedBackup> {
  const settings = settingsSchema.parse(JSON.parse(await readArchiveText(context, archive, SETTINGS_PATH)))
  const scratch = createDatabase(await context.scratchDatabase.openDriver())
  try {
    // The file is never read after a crash, so it need not be durable.
    await scratch.executeScript('PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF')
    await loadArchiveRows(context, archive, scratch)
    const photoPaths = difference(await listPhotoPaths(scratch), archive.manifest.missingPhotoPaths)
    for (const path of photoPaths)
      await validateArchivePhoto(context, archive, path)
    const rowCounts = await countTableRows(scratch)
    return { ...archive, scratchPath: await getDatabasePath(scratch), rowCounts, photoPaths, settings }
  }
  finally {
    await scratch.close()
  }
}

function toUserFacingError(error: unknown): UserFacingError {
  const { message, fault } = error instanceof BackupError ? error : new BackupError({ code: 'corrupt' }, error)
  const userMessage = i18n.t(`restore.errors.${fault.code}`, { ns: 'settings', maxSize: MAX_BACKUP_GB, ...fault })
  return new UserFacingError(message, userMessage)
}

/** Extracts, migrates and validates a whole archive for `restoreBackup`, without changing any data. */
export async function stageBackup(context: ServiceContext, document: PickedDocument): Promise<StagedBackup> {
  await deleteStagedFiles(context)
  try {
    await context.fileStore.writeFile(RESTORE_MARKER_PATH, new Uint8Array(1))
    return await validateArchive(context, await extractArchive(context, document))
  }
  catch (error) {
    await deleteStagedFiles(context)
    throw isDiskFullError(error) ? error : toUserFacingError(error)
  }
}

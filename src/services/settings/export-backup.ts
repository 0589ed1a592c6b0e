import type { BackupManifest } from '@/domain/settings/backup'
import type { ServiceContext } from '@/services/dependencies'
import { MIGRATIONS } from '@/db/migrations'
import { BACKUP_TABLES } from '@/db/settings/backup-tables'
import { countTableRows, listPageRanges, listPhotoPaths, listTableRows } from '@/db/settings/table-rows'
import { toLocalDate } from '@/domain/date'
import { BACKUP_FORMAT_VERSION, getPagePath, MANIFEST_PATH, SETTINGS_PATH } from '@/domain/settings/backup'
import { requireUnlockedJournal } from '@/services/journal/journal-lock'
import { deleteStagedFiles, STAGED_CONTENT_DIRECTORY, STAGING_DIRECTORY } from './backup-staging'
import { findPhotoBytes } from './photo-files'

/** Receives a fraction from 0 to 1. */
type ProgressListener = (fraction: number) => void

// Progress gives each phase an equal part: tables, photos, compression.
const PHASE_COUNT = 3

const OMITTED_COLUMNS = Object.fromEntries(
  BACKUP_TABLES.flatMap(({ name, derivedColumns }) => derivedColumns ? [[name, Object.keys(derivedColumns)]] : []),
)

/** Resolves with the checksum of the file. */
async function stageJson({ fileStore, computeSha256 }: ServiceContext, path: string, value: unknown): Promise<string> {
  const bytes = new TextEncoder().encode(JSON.stringify(value))
  await fileStore.writeFile(`${STAGED_CONTENT_DIRECTORY}/${path}`, bytes)
  return computeSha256(bytes)
}

/** Reads all tables in one transaction, so that they are consistent with each other. */
function stageTables(context: ServiceContext, onProgress: ProgressListener) {
  return context.database.runTransaction(async (transaction) => {
    const checksums: Record<string, string> = {}
    for (const [tableIndex, table] of BACKUP_TABLES.entries()) {
      for (const [pageIndex, rowRange] of (await listPageRanges(transaction, table)).entries()) {
        const path = getPagePath(table.name, pageIndex + 1)
        checksums[path] = await stageJson(context, path, await listTableRows(transaction, table, rowRange))
      }
      onProgress((tableIndex + 1) / BACKUP_TABLES.length)
    }
    return { checksums, rowCounts: await countTableRows(transaction), photoPaths: await listPhotoPaths(transaction) }
  })
}

/** One missing or damaged file must not prevent a backup of everything else. */
async function stagePhotos(context: ServiceContext, photoPaths: string[], onProgress: ProgressListener) {
  const { fileStore } = context
  const checksums: Record<string, string> = {}
  for (const [photoIndex, path] of photoPaths.entries()) {
    const bytes = await findPhotoBytes(context, path)
    if (bytes) {
      checksums[path] = await context.computeSha256(bytes)
      await fileStore.importFile(fileStore.getFileUri(path), `${STAGED_CONTENT_DIRECTORY}/${path}`)
    }
    onProgress((photoIndex + 1) / photoPaths.length)
  }
  return { checksums, missingPaths: photoPaths.filter(path => !(path in checksums)) }
}

/** Writes the backup archive to `archivePath`, a path of the file store. */
async function writeArchive(context: ServiceContext, archivePath: string, onProgress: ProgressListener) {
  const reportProgress = (phaseIndex: number, fraction: number) => onProgress((phaseIndex + fraction) / PHASE_COUNT)
  const exportedAt = context.clock.getNow()
  await deleteStagedFiles(context)
  try {
    const tables = await stageTables(context, fraction => reportProgress(0, fraction))
    const photos = await stagePhotos(context, tables.photoPaths, fraction => reportProgress(1, fraction))
    const settingsChecksum = await stageJson(context, SETTINGS_PATH, context.settingsStore.getState())
    const manifest: BackupManifest = {
      app: 'daykeel',
      formatVersion: BACKUP_FORMAT_VERSION,
      schemaVersion: MIGRATIONS.length,
      exportedAt,
      rowCounts: tables.rowCounts,
      omittedColumns: OMITTED_COLUMNS,
      missingPhotoPaths: photos.missingPaths,
      checksums: { [SETTINGS_PATH]: settingsChecksum, ...tables.checksums, ...photos.checksums },
    }
    await stageJson(context, MANIFEST_PATH, manifest)
    await context.archiver.zipDirectory(STAGED_CONTENT_DIRECTORY, archivePath, fraction => reportProgress(2, fraction))
    return manifest
  }
  finally {
    await context.fileStore.deleteDirectory(STAGED_CONTENT_DIRECTORY)
  }
}

/** Writes the backup archive and opens the share sheet. */
export async function exportBackup(context: ServiceContext, onProgress: ProgressListener): Promise<BackupManifest> {
  await requireUnlockedJournal(context)
  const archivePath = `${STAGING_DIRECTORY}/daykeel-backup-${toLocalDate(context.clock.getNow())}.zip`
  const manifest = await writeArchive(context, archivePath, onProgress)
  // The archive stays on disk, because the receiving app can still be reading it after the share sheet closes.
  await context.documents.shareArchive(archivePath)
  context.settingsStore.setState({ lastExportAt: manifest.exportedAt })
  return manifest
}

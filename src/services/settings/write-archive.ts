import type { SqlExecutor } from '@/db/database'
import type { BackupManifest } from '@/domain/settings/backup'
import type { ServiceContext } from '@/services/dependencies'
import { MIGRATIONS } from '@/db/migrations'
import { BACKUP_TABLES } from '@/db/settings/backup-tables'
import { countTableRows, listPageRanges, listPhotoPaths, listTableRows } from '@/db/settings/table-rows'
import { BACKUP_FORMAT_VERSION, getPagePath, MANIFEST_PATH, SETTINGS_PATH } from '@/domain/settings/backup'
import { findPhotoBytes } from './photo-files'

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void

export interface ArchiveJob {
  context: ServiceContext
  /** The directory of the file store that receives the archive's files before they are compressed. */
  contentDirectory: string
  onProgress?: ProgressListener
}

// Progress gives each phase an equal part.
const PHASES = ['tables', 'photos', 'compression'] as const

const OMITTED_COLUMNS = Object.fromEntries(
  BACKUP_TABLES.flatMap(({ name, derivedColumns }) => derivedColumns ? [[name, Object.keys(derivedColumns)]] : []),
)

function reportProgress({ onProgress }: ArchiveJob, phase: typeof PHASES[number], fraction: number) {
  onProgress?.((PHASES.indexOf(phase) + fraction) / PHASES.length)
}

/** Resolves with the checksum of the file. */
async function stageJson({ context, contentDirectory }: ArchiveJob, path: string, value: unknown): Promise<string> {
  const bytes = new TextEncoder().encode(JSON.stringify(value))
  await context.fileStore.writeFile(`${contentDirectory}/${path}`, bytes)
  return context.computeSha256(bytes)
}

/** The tables are consistent with each other only when nothing is written meanwhile. */
export async function stageTables(job: ArchiveJob, executor: SqlExecutor) {
  const exportedAt = job.context.clock.getNow()
  const checksums: Record<string, string> = {}
  for (const [tableIndex, table] of BACKUP_TABLES.entries()) {
    for (const [pageIndex, rowRange] of (await listPageRanges(executor, table)).entries()) {
      const path = getPagePath(table.name, pageIndex + 1)
      checksums[path] = await stageJson(job, path, await listTableRows(executor, table, rowRange))
    }
    reportProgress(job, 'tables', (tableIndex + 1) / BACKUP_TABLES.length)
  }
  return { exportedAt, checksums, rowCounts: await countTableRows(executor), photoPaths: await listPhotoPaths(executor) }
}

export type StagedTables = Awaited<ReturnType<typeof stageTables>>

/** One missing or damaged file must not prevent a backup of everything else. */
async function stagePhotos(job: ArchiveJob, photoPaths: string[]) {
  const { context, contentDirectory } = job
  const checksums: Record<string, string> = {}
  for (const [photoIndex, path] of photoPaths.entries()) {
    const bytes = await findPhotoBytes(context, path)
    if (bytes) {
      checksums[path] = await context.computeSha256(bytes)
      await context.fileStore.importFile(context.fileStore.getFileUri(path), `${contentDirectory}/${path}`)
    }
    reportProgress(job, 'photos', (photoIndex + 1) / photoPaths.length)
  }
  return { checksums, missingPaths: photoPaths.filter(path => !(path in checksums)) }
}

/** Adds the photos, the settings and the manifest to `tables`, and compresses them to `archivePath` in the file store. */
export async function writeArchive(job: ArchiveJob, tables: StagedTables, archivePath: string): Promise<BackupManifest> {
  const { context, contentDirectory } = job
  const photos = await stagePhotos(job, tables.photoPaths)
  const settingsChecksum = await stageJson(job, SETTINGS_PATH, context.settingsStore.getState())
  const manifest: BackupManifest = {
    app: 'daykeel',
    formatVersion: BACKUP_FORMAT_VERSION,
    schemaVersion: MIGRATIONS.length,
    exportedAt: tables.exportedAt,
    rowCounts: tables.rowCounts,
    omittedColumns: OMITTED_COLUMNS,
    missingPhotoPaths: photos.missingPaths,
    checksums: { [SETTINGS_PATH]: settingsChecksum, ...tables.checksums, ...photos.checksums },
  }
  await stageJson(job, MANIFEST_PATH, manifest)
  await context.archiver.zipDirectory(contentDirectory, archivePath, fraction => reportProgress(job, 'compression', fraction))
  return manifest
}

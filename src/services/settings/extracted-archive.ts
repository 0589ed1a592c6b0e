import type { BackupManifest } from '@/domain/settings/backup'
import type { PickedDocument } from '@/platform/documents'
import type { ServiceContext } from '@/services/dependencies'
import { MIGRATIONS } from '@/db/migrations'
import { isJpeg } from '@/domain/photo'
import { assertWithinSizeLimit, getRootPrefix, MANIFEST_PATH, parseManifest, validateEntrySizes } from '@/domain/settings/backup'
import { BackupError } from '@/domain/settings/backup-error'
import { STAGED_CONTENT_DIRECTORY } from './backup-staging'

export interface ExtractedArchive {
  manifest: BackupManifest
  /** Turns a path of the archive into a path of the file store. */
  pathPrefix: string
  paths: ReadonlySet<string>
}

export async function extractArchive(context: ServiceContext, document: PickedDocument): Promise<ExtractedArchive> {
  const { archiver, documents, fileStore } = context
  assertWithinSizeLimit(document.sizeBytes)
  const entries = await archiver.listEntries(document.uri)
  const rootPrefix = getRootPrefix(entries)
  validateEntrySizes(entries, archiver.getFreeDiskBytes())
  await archiver.unzipArchive(document.uri, STAGED_CONTENT_DIRECTORY)

  const pathPrefix = `${STAGED_CONTENT_DIRECTORY}/${rootPrefix}`
  const manifestText = await documents.readText(fileStore.getFileUri(pathPrefix + MANIFEST_PATH))
  const paths = entries.filter(({ path }) => path.startsWith(rootPrefix)).map(({ path }) => path.slice(rootPrefix.length))
  return { manifest: parseManifest(JSON.parse(manifestText), MIGRATIONS.length), pathPrefix, paths: new Set(paths) }
}

async function readVerifiedFile(context: ServiceContext, { manifest, pathPrefix, paths }: ExtractedArchive, path: string) {
  if (!paths.has(path))
    throw new BackupError({ code: 'damagedFile', path }, 'the file is missing')
  const bytes = await context.fileStore.readFile(pathPrefix + path)
  if (manifest.checksums && await context.computeSha256(bytes) !== manifest.checksums[path])
    throw new BackupError({ code: 'damagedFile', path }, 'its SHA-256 differs from the manifest')
  return bytes
}

export async function readArchiveText(context: ServiceContext, archive: ExtractedArchive, path: string): Promise<string> {
  // A file of format 1 has no checksum, and can be too large to hold in memory twice.
  if (archive.manifest.checksums)
    await readVerifiedFile(context, archive, path)
  return context.documents.readText(context.fileStore.getFileUri(archive.pathPrefix + path))
}

export async function validateArchivePhoto(context: ServiceContext, archive: ExtractedArchive, path: string) {
  if (!isJpeg(await readVerifiedFile(context, archive, path)))
    throw new BackupError({ code: 'damagedFile', path }, 'the file is not a JPEG')
}

import type { ChunkReader } from '@/domain/import/import'
import type { BackupManifest } from '@/domain/settings/backup'
import type { PickedDocument } from '@/platform/documents'
import type { ServiceContext } from '@/services/dependencies'
import { MIGRATIONS } from '@/db/migrations'
import { isJpeg } from '@/domain/photo'
import { assertWithinSizeLimit, getRootPrefix, MANIFEST_PATH, MAX_ENTRY_BYTES, parseManifest, validateEntrySizes } from '@/domain/settings/backup'
import { BackupError } from '@/domain/settings/backup-error'
import { openTextFile } from '@/services/import/text-file'
import { STAGED_CONTENT_DIRECTORY } from './backup-staging'

export interface ExtractedArchive {
  manifest: BackupManifest
  /** Turns a path of the archive into a path of the file store. */
  pathPrefix: string
  sizeBytesByPath: ReadonlyMap<string, number>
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
  const sizeBytesByPath = new Map(entries.flatMap(({ path, sizeBytes }) =>
    path.startsWith(rootPrefix) ? [[path.slice(rootPrefix.length), sizeBytes]] : []))
  return { manifest: parseManifest(JSON.parse(manifestText), MIGRATIONS.length), pathPrefix, sizeBytesByPath }
}

async function readVerifiedFile(context: ServiceContext, archive: ExtractedArchive, path: string) {
  const { manifest, pathPrefix, sizeBytesByPath } = archive
  const sizeBytes = sizeBytesByPath.get(path)
  if (sizeBytes === undefined)
    throw new BackupError({ code: 'damagedFile', path }, 'the file is missing')
  assertWithinSizeLimit(sizeBytes, MAX_ENTRY_BYTES)
  const bytes = await context.fileStore.readFile(pathPrefix + path)
  if (manifest.checksums && await context.computeSha256(bytes) !== manifest.checksums[path])
    throw new BackupError({ code: 'damagedFile', path }, 'its SHA-256 differs from the manifest')
  return bytes
}

export async function readArchiveText(context: ServiceContext, archive: ExtractedArchive, path: string): Promise<string> {
  await readVerifiedFile(context, archive, path)
  return context.documents.readText(context.fileStore.getFileUri(archive.pathPrefix + path))
}

/** A page is one chunk. A file of format 1 has no checksum, and can be too large to hold in memory. */
export async function openTableFile(context: ServiceContext, archive: ExtractedArchive, path: string): Promise<ChunkReader> {
  if (archive.manifest.checksums) {
    const unreadChunks = [await readArchiveText(context, archive, path)]
    return async () => unreadChunks.pop() ?? null
  }
  const uri = context.fileStore.getFileUri(archive.pathPrefix + path)
  return (await openTextFile(context, { uri, sizeBytes: archive.sizeBytesByPath.get(path)! })).readChunk
}

export async function validateArchivePhoto(context: ServiceContext, archive: ExtractedArchive, path: string) {
  if (!isJpeg(await readVerifiedFile(context, archive, path)))
    throw new BackupError({ code: 'damagedFile', path }, 'the file is not a JPEG')
}

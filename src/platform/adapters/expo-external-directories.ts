import type { ExternalDirectories, ExternalDirectory } from '@/platform/external-directories'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { requireNativeModule } from 'expo'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { computeSha256 } from './expo-sha256'

/** Implemented in modules/directory-bookmark. */
interface DirectoryBookmarkModule {
  createBookmark: (uri: string) => Promise<string>
  resolveBookmark: (bookmark: string) => Promise<string | null>
}

// Reads are synchronous, so each one is short.
const CHUNK_SIZE_BYTES = 1_000_000

const getBookmarkModule = () => requireNativeModule<DirectoryBookmarkModule>('DirectoryBookmark')

async function pickDirectory(): Promise<ExternalDirectory | null> {
  try {
    const { uri, name } = await Directory.pickDirectoryAsync()
    // Android persists the grant of the URI.
    return { name, reference: Platform.OS === 'ios' ? await getBookmarkModule().createBookmark(uri) : uri }
  }
  catch (error) {
    if ((error as { code?: string }).code?.includes('CANCELLED'))
      return null
    throw error
  }
}

async function findDirectory({ reference }: ExternalDirectory): Promise<Directory | null> {
  const uri = Platform.OS === 'ios' ? await getBookmarkModule().resolveBookmark(reference) : reference
  return uri !== null && new Directory(uri).exists ? new Directory(uri) : null
}

/** A file's content URI cannot be derived from its name. */
async function findFile(externalDirectory: ExternalDirectory, fileName: string): Promise<File | undefined> {
  const entries = (await findDirectory(externalDirectory))?.list() ?? []
  return entries.find((entry): entry is File => entry instanceof File && entry.name === fileName)
}

async function listChunkChecksums(file: File): Promise<string[]> {
  const handle = file.open(FileMode.ReadOnly)
  try {
    const checksums: string[] = []
    for (let bytes = handle.readBytes(CHUNK_SIZE_BYTES); bytes.length > 0; bytes = handle.readBytes(CHUNK_SIZE_BYTES))
      checksums.push(await computeSha256(bytes))
    return checksums
  }
  finally {
    handle.close()
  }
}

export function createExpoExternalDirectories(): ExternalDirectories {
  return {
    pickDirectory,
    isAvailable: async directory => await findDirectory(directory) !== null,
    async copyFile(externalDirectory, sourcePath) {
      const directory = await findDirectory(externalDirectory)
      if (!directory)
        throw new Error(`The directory ${externalDirectory.name} is not available`)
      await new File(Paths.document, sourcePath).copy(directory)
    },
    async isCopyIntact(directory, sourcePath) {
      const source = new File(Paths.document, sourcePath)
      const copy = await findFile(directory, source.name)
      return copy !== undefined && isEqual(await listChunkChecksums(copy), await listChunkChecksums(source))
    },
    deleteFile: async (directory, fileName) => (await findFile(directory, fileName))?.delete(),
  }
}

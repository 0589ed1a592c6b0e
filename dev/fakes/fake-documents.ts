import type { Archiver, Documents, PickedDocument } from '@/platform/documents'
import type { FileStore } from '@/platform/file-store'
import { unzipSync, zipSync } from 'fflate'
import { decodeDataUri, decodeDataUriRange, encodeDataUri } from './fake-file-store'

// The file store cannot list directories, so the fake zips the ones that a backup has.
const ARCHIVE_SUBDIRECTORIES = ['', '/tables', '/photos']

export function createDocument(name: string, bytes: Uint8Array): PickedDocument {
  return { name, uri: encodeDataUri(bytes), sizeBytes: bytes.length }
}

/** The picker returns the document that was last set or shared. */
export function createFakeDocuments(fileStore: FileStore) {
  let nextDocument: PickedDocument | null = null
  const documents: Documents = {
    pickDocument: async () => nextDocument,
    deletePickedDocument: async () => {},
    readText: async uri => new TextDecoder().decode(decodeDataUri(uri)),
    readBytes: async (uri, byteOffset, byteCount) => decodeDataUriRange(uri, byteOffset, byteCount),
    async shareArchive(path) {
      nextDocument = createDocument(path.slice(path.lastIndexOf('/') + 1), await fileStore.readFile(path))
    },
    async shareCsv(fileName, text) {
      nextDocument = createDocument(fileName, new TextEncoder().encode(text))
    },
    deleteCaches: async () => {},
  }
  return {
    ...documents,
    setNextDocument(document: PickedDocument) {
      nextDocument = document
    },
  }
}

/** Reads and writes real zip archives in the fake file store. */
export function createFakeArchiver(fileStore: FileStore): Archiver {
  const readEntries = (archiveUri: string) => Object.entries(unzipSync(decodeDataUri(archiveUri)))
  return {
    async zipDirectory(directoryPath, archivePath, onProgress) {
      const bytesByPath: Record<string, Uint8Array> = {}
      for (const subdirectory of ARCHIVE_SUBDIRECTORIES) {
        for (const path of await fileStore.listFiles(directoryPath + subdirectory))
          bytesByPath[path.slice(directoryPath.length + 1)] = await fileStore.readFile(path)
      }
      await fileStore.writeFile(archivePath, zipSync(bytesByPath))
      onProgress(1)
    },
    listEntries: async archiveUri => readEntries(archiveUri).map(([path, bytes]) => ({ path, sizeBytes: bytes.length })),
    async unzipArchive(archiveUri, directoryPath) {
      for (const [path, bytes] of readEntries(archiveUri))
        await fileStore.writeFile(`${directoryPath}/${path}`, bytes)
    },
    getFreeDiskBytes: () => 64e9,
  }
}

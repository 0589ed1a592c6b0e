import type { Archiver } from '@/platform/documents'
import { Paths } from 'expo-file-system'
import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive'

/** The library strips `file://` but does not decode percent escapes. */
function toAbsoluteUri(path: string): string {
  return decodeURIComponent(Paths.join(Paths.document, path))
}

export function createZipArchiver(): Archiver {
  return {
    async zipDirectory(directoryPath, archivePath, onProgress) {
      const subscription = subscribe(({ progress }) => onProgress(progress))
      try {
        await zip(toAbsoluteUri(directoryPath), toAbsoluteUri(archivePath))
      }
      finally {
        subscription.remove()
      }
    },
    async listEntries(archiveUri) {
      const entries = await listContents(decodeURIComponent(archiveUri))
      return entries.map(entry => ({ path: entry.path, sizeBytes: entry.size }))
    },
    async unzipArchive(archiveUri, directoryPath) {
      await unzip(decodeURIComponent(archiveUri), toAbsoluteUri(directoryPath))
    },
    getFreeDiskBytes: () => Paths.availableDiskSpace,
  }
}

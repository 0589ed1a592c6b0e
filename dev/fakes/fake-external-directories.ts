import type { ExternalDirectories } from '@/platform/external-directories'
import type { FileStore } from '@/platform/file-store'

const getFileName = (path: string) => path.slice(path.lastIndexOf('/') + 1)

/** One directory in memory, which the picker always returns. */
export function createFakeExternalDirectories(fileStore: FileStore) {
  const bytesByFileName = new Map<string, Uint8Array>()
  const faults = { isUnavailable: false, truncatesCopies: false }
  const directories: ExternalDirectories = {
    pickDirectory: async () => ({ reference: 'backups', name: 'Backups' }),
    isAvailable: async () => !faults.isUnavailable,
    async copyFile(_directory, sourcePath) {
      const bytes = await fileStore.readFile(sourcePath)
      bytesByFileName.set(getFileName(sourcePath), faults.truncatesCopies ? bytes.slice(0, -1) : bytes)
    },
    isCopyIntact: async (_directory, sourcePath) =>
      bytesByFileName.get(getFileName(sourcePath))?.length === (await fileStore.readFile(sourcePath)).length,
    deleteFile: async (_directory, fileName) => void bytesByFileName.delete(fileName),
  }
  return { ...directories, bytesByFileName, faults }
}

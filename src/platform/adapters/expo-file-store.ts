import type { FileStore } from '@/platform/file-store'
import { Directory, File, Paths } from 'expo-file-system'
import { deleteAsync } from 'expo-file-system/legacy'

function getFile(path: string): File {
  return new File(Paths.document, path)
}

function prepareDestination(path: string): File {
  const file = getFile(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

export function createExpoFileStore(): FileStore {
  return {
    getFileUri: path => getFile(path).uri,
    importFile: async (sourceUri, path) => new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
    hasFile: async path => getFile(path).exists,
    readFile: path => getFile(path).bytes(),
    writeFile: async (path, bytes) => prepareDestination(path).write(bytes),
    async deleteFile(path) {
      const file = getFile(path)
      if (file.exists)
        file.delete()
    },
    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath)
      const entries = directory.exists ? directory.list() : []
      return entries.filter(entry => entry instanceof File).map(file => `${directoryPath}/${file.name}`)
    },
    async deleteDirectory(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath)
      // `Directory.delete` would block the JavaScript thread, and a directory can hold thousands of photos.
      if (directory.exists)
        await deleteAsync(directory.uri, { idempotent: true })
    },
  }
}

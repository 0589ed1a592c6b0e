import type { FileStore } from '@/platform/file-store'
import { Directory, File, Paths } from 'expo-file-system'

function getFile(path: string): File {
  return new File(Paths.document, path)
}

function prepareDestination(path: string): File {
  const file = getFile(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

function deleteEntry(entry: File | Directory) {
  if (entry.exists)
    entry.delete()
}

export function createExpoFileStore(): FileStore {
  return {
    getFileUri: path => getFile(path).uri,
    importFile: async (sourceUri, path) => new File(sourceUri).copy(prepareDestination(path), { overwrite: true }),
    hasFile: async path => getFile(path).exists,
    readFile: path => getFile(path).bytes(),
    writeFile: async (path, bytes) => prepareDestination(path).write(bytes),
    deleteFile: async path => deleteEntry(getFile(path)),
    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath)
      const entries = directory.exists ? directory.list() : []
      return entries.filter(entry => entry instanceof File).map(file => `${directoryPath}/${file.name}`)
    },
    deleteDirectory: async directoryPath => deleteEntry(new Directory(Paths.document, directoryPath)),
  }
}

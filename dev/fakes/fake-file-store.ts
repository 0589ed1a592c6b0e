import type { FileStore } from '@/platform/file-store'
import type { KeyValueStore } from '@/platform/key-value-store'
import { fromByteArray, toByteArray } from 'base64-js'
import { union } from 'es-toolkit/array/union'
import { without } from 'es-toolkit/array/without'
import { isJpeg } from '@/domain/photo'
import { createStoredValue } from './fake-key-value-store'

/** Fakes exchange files as base64 data URIs, which images display on every platform. */
export function encodeDataUri(bytes: Uint8Array): string {
  return `data:${isJpeg(bytes) ? 'image/jpeg' : 'application/octet-stream'};base64,${fromByteArray(bytes)}`
}

export function decodeDataUri(uri: string): Uint8Array {
  return toByteArray(uri.slice(uri.indexOf(',') + 1))
}

/** Decodes only the groups of four characters, which hold three bytes each, that cover the range. */
export function decodeDataUriRange(uri: string, byteOffset: number, byteCount: number): Uint8Array {
  const base64 = uri.slice(uri.indexOf(',') + 1)
  const groups = base64.slice(Math.floor(byteOffset / 3) * 4, Math.ceil((byteOffset + byteCount) / 3) * 4)
  return toByteArray(groups).subarray(byteOffset % 3, byteOffset % 3 + byteCount)
}

export function createFakeFileStore(keyValueStore: KeyValueStore) {
  const paths = createStoredValue<string[]>(keyValueStore, 'filePaths', [])
  const findUri = (path: string) => keyValueStore.getItem(`fake.file.${path}`)
  const listDescendants = (directoryPath: string) => paths.getValue().filter(path => path.startsWith(`${directoryPath}/`))

  let remainingImportCount = Infinity

  function storeUri(path: string, uri: string) {
    keyValueStore.setItem(`fake.file.${path}`, uri)
    paths.setValue(union(paths.getValue(), [path]))
  }

  function removePath(path: string) {
    keyValueStore.removeItem(`fake.file.${path}`)
    paths.setValue(without(paths.getValue(), path))
  }

  const fileStore: FileStore = {
    getFileUri: path => findUri(path) ?? '',
    async importFile(sourceUri, path) {
      if (remainingImportCount === 0)
        throw new Error(`ENOSPC: no space is left for path ${path}`)
      remainingImportCount--
      storeUri(path, sourceUri)
    },
    hasFile: async path => findUri(path) !== null,
    async readFile(path) {
      const uri = findUri(path)
      if (uri === null)
        throw new Error(`No file exists at path ${path}`)
      return decodeDataUri(uri)
    },
    writeFile: async (path, bytes) => storeUri(path, encodeDataUri(bytes)),
    deleteFile: async path => removePath(path),
    listFiles: async directoryPath =>
      listDescendants(directoryPath).filter(path => path.lastIndexOf('/') === directoryPath.length),
    deleteDirectory: async directoryPath => listDescendants(directoryPath).forEach(removePath),
  }
  return {
    ...fileStore,
    listAllFiles: paths.getValue,
    /** Simulates a disk that is full after `importCount` further calls of `importFile`. */
    failImportsAfter(importCount: number) {
      remainingImportCount = importCount
    },
  }
}

import type { Documents, PickedDocument } from '@/platform/documents'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'

const getPickedDirectory = () => new Directory(Paths.cache, 'picked-document')

async function deletePickedDocument() {
  if (getPickedDirectory().exists)
    getPickedDirectory().delete()
}

async function pickDocument(): Promise<PickedDocument | null> {
  // Providers report CSV and zip files under many MIME types, so the content is validated instead.
  // The library's own copy would run on Android's main thread.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0]
  if (!asset)
    return null
  await deletePickedDocument()
  getPickedDirectory().create()
  const source = new File(asset.uri)
  const file = new File(getPickedDirectory(), 'document')
  // On iOS, `source` is already a temporary copy.
  await (Platform.OS === 'ios' ? source.move(file) : source.copy(file))
  return { uri: file.uri, name: asset.name, sizeBytes: file.size }
}

async function readBytes(uri: string, byteOffset: number, byteCount: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly)
  try {
    handle.offset = byteOffset
    return handle.readBytes(byteCount)
  }
  finally {
    handle.close()
  }
}

export function createExpoDocuments(): Documents {
  return {
    pickDocument,
    deletePickedDocument,
    readText: uri => new File(uri).text(),
    readBytes,
    shareArchive: path =>
      shareAsync(new File(Paths.document, path).uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
    async shareCsv(fileName, text) {
      const file = new File(Paths.cache, fileName)
      file.write(text)
      await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' })
    },
    async deleteCaches() {
      await Image.clearMemoryCache()
      for (const entry of Paths.cache.list())
        entry.delete()
    },
  }
}

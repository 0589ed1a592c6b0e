import type { Documents } from '@/platform/documents'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { shareAsync } from 'expo-sharing'

export function createExpoDocuments(): Documents {
  return {
    async pickDocument() {
      // Providers report CSV and zip files under many MIME types, so the content is validated instead.
      const asset = (await getDocumentAsync()).assets?.[0]
      return asset ? { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size } : null
    },
    readText: uri => new File(uri).text(),
    shareArchive: path =>
      shareAsync(new File(Paths.document, path).uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
    async deleteCaches() {
      await Image.clearMemoryCache()
      for (const entry of Paths.cache.list())
        entry.delete()
    },
  }
}

import type { FakeDependencies } from './fakes/fake-dependencies'
import { getDocumentAsync } from 'expo-document-picker'
import { createDocument } from './fakes/fake-documents'

async function pickDocument() {
  const asset = (await getDocumentAsync()).assets?.[0]
  if (!asset)
    return null
  const response = await fetch(asset.uri)
  return createDocument(asset.name, new Uint8Array(await response.arrayBuffer()))
}

/** Connects the fake to real files: the system picker opens them, and a browser downloads an export. */
export function createDevDocuments({ documents, fileStore }: FakeDependencies): FakeDependencies['documents'] {
  async function shareArchive(path: string) {
    const link = globalThis.document?.createElement('a')
    if (link)
      Object.assign(link, { href: fileStore.getFileUri(path), download: path.split('/').at(-1) }).click()
  }

  return { ...documents, pickDocument, shareArchive }
}

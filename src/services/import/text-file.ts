import type { ProgressListener } from './import-plan'
import type { ChunkReader, TextFile } from '@/domain/import/import'
import type { PickedDocument } from '@/platform/documents'
import type { ServiceContext } from '@/services/dependencies'
import { attempt } from 'es-toolkit/util/attempt'
import { InvalidFileError } from '@/domain/import/import-error'
import { yieldIfDue } from '@/lib/yield'

const CHUNK_BYTE_COUNT = 64 * 1024

export function assertWithinSizeLimit(sizeBytes: number, maxSizeMb: number) {
  if (sizeBytes > maxSizeMb * 1e6)
    throw new InvalidFileError('oversized', { maxSizeMb, sizeBytes })
}

/** Decodes a UTF-8 file in chunks, and yields to the UI between them. */
export async function openTextFile(
  { documents }: ServiceContext,
  { uri, sizeBytes }: Pick<PickedDocument, 'uri' | 'sizeBytes'>,
  onProgress?: ProgressListener,
): Promise<TextFile> {
  const decoder = new TextDecoder('utf-8', { fatal: true })
  let byteOffset = 0

  async function decodeNextChunk(): Promise<string | null> {
    if (byteOffset >= sizeBytes)
      return null
    onProgress?.(byteOffset / sizeBytes)
    await yieldIfDue()
    const bytes = await documents.readBytes(uri, byteOffset, Math.min(CHUNK_BYTE_COUNT, sizeBytes - byteOffset))
    byteOffset += CHUNK_BYTE_COUNT
    const [error, text] = attempt(() => decoder.decode(bytes, { stream: byteOffset < sizeBytes }))
    if (text === null || text.includes('\0'))
      throw new InvalidFileError('encoding', { cause: String(error) })
    return text
  }

  const firstChunk = await decodeNextChunk() ?? ''
  const unreadChunks = [firstChunk]
  return { firstChunk, readChunk: async () => unreadChunks.pop() ?? decodeNextChunk() }
}

export async function readAllChunks(readChunk: ChunkReader): Promise<string> {
  const chunks: string[] = []
  for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk())
    chunks.push(chunk)
  return chunks.join('')
}

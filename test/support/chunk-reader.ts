import type { ChunkReader } from '@/domain/import/import'
import { chunk } from 'es-toolkit'

export function createChunkReader(text: string, chunkLength: number): ChunkReader {
  const chunks = chunk([...text], chunkLength).map(characters => characters.join(''))
  return async () => chunks.shift() ?? null
}

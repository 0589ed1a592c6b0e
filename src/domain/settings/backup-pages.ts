import type { ChunkReader } from '@/domain/import/import'

/** Bounds the memory and the time that export and restore need between two native calls. */
export const MAX_PAGE_BYTES = 400_000

/** Returns the index of the first comma between two rows from `startIndex` onwards, or -1. */
function findRowBoundary(json: string, startIndex: number): number {
  // This cannot match inside a string, where a quote is escaped, or at its end, which no letter follows.
  const rowBoundary = /\}\s*,(?=\s*\{\s*"[a-z])/g
  rowBoundary.lastIndex = startIndex
  return rowBoundary.test(json) ? rowBoundary.lastIndex - 1 : -1
}

/** Splits a JSON array of flat objects into JSON arrays of about `maxLength` characters, without parsing it. */
export async function forEachRowBatch(
  readChunk: ChunkReader,
  processBatch: (json: string) => Promise<void>,
  maxLength = MAX_PAGE_BYTES,
) {
  let prefix = ''
  let pendingJson = ''
  for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk()) {
    pendingJson += chunk
    let boundaryIndex = findRowBoundary(pendingJson, maxLength)
    while (boundaryIndex >= 0) {
      await processBatch(`${prefix}${pendingJson.slice(0, boundaryIndex)}]`)
      prefix = '['
      pendingJson = pendingJson.slice(boundaryIndex + 1)
      boundaryIndex = findRowBoundary(pendingJson, maxLength)
    }
  }
  await processBatch(prefix + pendingJson)
}

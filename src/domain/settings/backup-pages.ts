/** Bounds the memory and the time that export and restore need between two native calls. */
export const MAX_PAGE_BYTES = 400_000

/**
 * Splits a JSON array of flat objects into JSON arrays of about `maxLength` characters without parsing it, because a
 * format 1 file holds a whole table.
 */
export function* splitRowsJson(json: string, maxLength = MAX_PAGE_BYTES): Generator<string> {
  // This cannot match inside a string, where a quote is escaped, or at its end, which no letter follows.
  const rowBoundary = /\}\s*,(?=\s*\{\s*"[a-z])/g
  let prefix = ''
  let startIndex = 0
  while (true) {
    rowBoundary.lastIndex = startIndex + maxLength
    const match = rowBoundary.exec(json)
    if (!match)
      break
    yield `${prefix}${json.slice(startIndex, match.index)}}]`
    prefix = '['
    startIndex = rowBoundary.lastIndex
  }
  yield prefix + json.slice(startIndex)
}

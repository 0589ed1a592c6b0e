import { MAX_NAME_LENGTH } from '@/config/limits'

/** Shortens `text` to at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength = MAX_NAME_LENGTH): string {
  return text.length <= maxLength ? text : `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`
}

/** Returns the first of `name`, `name (suffix)`, `name (suffix 2)` and so on for which `isAvailable` is true. */
export function findAvailableName(name: string, suffix: string, isAvailable: (name: string) => boolean): string {
  let candidate = name
  for (let attemptNumber = 1; !isAvailable(candidate); attemptNumber++) {
    const ending = attemptNumber === 1 ? ` (${suffix})` : ` (${suffix} ${attemptNumber})`
    candidate = truncateText(name, MAX_NAME_LENGTH - ending.length) + ending
  }
  return candidate
}

/** Returns a function that appends to a key the number of times that it has received that key before. */
export function createKeyIndexer(): (key: string) => string {
  const countByKey = new Map<string, number>()
  return (key) => {
    const repeatIndex = countByKey.get(key) ?? 0
    countByKey.set(key, repeatIndex + 1)
    return `${key} ${repeatIndex}`
  }
}

import { MAX_NAME_LENGTH } from '@/config/limits'
import { isSameName } from './text'

/** Shortens `text` to at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength = MAX_NAME_LENGTH): string {
  return text.length <= maxLength ? text : `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`
}

function formatEnding(attemptNumber: number, suffix?: string): string {
  if (suffix === undefined)
    return ` (${attemptNumber + 1})`
  return attemptNumber === 1 ? ` (${suffix})` : ` (${suffix} ${attemptNumber})`
}

/**
 * Returns the first of `name`, `name (2)`, `name (3)` and so on for which `isAvailable` is true.
 * With `suffix`, the candidates are `name`, `name (suffix)`, `name (suffix 2)` and so on.
 */
export function findAvailableName(name: string, isAvailable: (name: string) => boolean, suffix?: string): string {
  let candidate = name
  for (let attemptNumber = 1; !isAvailable(candidate); attemptNumber++) {
    const ending = formatEnding(attemptNumber, suffix)
    candidate = truncateText(name, MAX_NAME_LENGTH - ending.length) + ending
  }
  return candidate
}

/** The first candidate of `findAvailableName` that none of `items` has. */
export function createUniqueName(name: string, items: readonly { name: string }[], suffix?: string): string {
  return findAvailableName(name, candidate => !items.some(item => isSameName(item.name, candidate)), suffix)
}

/** The names that the editor of the item with `ownName` refuses. An item can keep a name that it already shares. */
export function listOtherNames(items: readonly { name: string }[], ownName = ''): string[] {
  return items.map(item => item.name).filter(name => !isSameName(name, ownName))
}

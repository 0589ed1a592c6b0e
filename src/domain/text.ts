/** Lower-cases `text` and removes its diacritics, for matching that ignores case and accents. */
export function normalizeText(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036F]/g, '').toLowerCase()
}

/** Splits `text` into normalised words, without punctuation. */
export function tokenizeText(text: string): string[] {
  return normalizeText(text).replace(/['’]/g, '').match(/[\p{L}\p{N}]+/gu) ?? []
}

/** Names that identify an item in a list are unique, ignoring case. Accents can distinguish two of them. */
export function isSameName(firstName: string, secondName: string): boolean {
  return firstName.toLowerCase() === secondName.toLowerCase()
}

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

/** Breaks `text` only between words. A long word, and the last of `maxLineCount` lines, can exceed `maxLineLength`. */
export function wrapWords(text: string, maxLineLength: number, maxLineCount: number): string[] {
  const [firstWord = '', ...otherWords] = text.split(/\s+/)
  const lines = [firstWord]
  for (const word of otherWords) {
    const extendedLine = `${lines.at(-1)} ${word}`
    if (extendedLine.length <= maxLineLength || lines.length === maxLineCount)
      lines[lines.length - 1] = extendedLine
    else
      lines.push(word)
  }
  return lines
}

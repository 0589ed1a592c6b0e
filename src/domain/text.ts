// The patterns list code units, because Indic and Thai marks distinguish words and must remain.
const APOSTROPHES = /[‘’ʼ´`]/g
const QUOTATION_MARKS = /[“”„]/g
const DASHES = /[\u2010-\u2015]/g
/** Combining accents, Hebrew points, Arabic vowel signs, variation selectors and the Arabic tatweel. */
const IGNORED_CHARACTERS = /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u0610-\u061A\u064B-\u065F\u0670\uFE00-\uFE0F\u0640]/g

/** Letters that Unicode does not decompose. */
const REPLACEMENT_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  ٱ: 'ا',
}
const REPLACED_LETTERS = new RegExp(`[${Object.keys(REPLACEMENT_BY_LETTER).join('')}]`, 'g')

/**
 * The form in which every search compares text. It ignores case, accents, optional vowel signs and typographic variants.
 * Search columns store its result, so changing it needs a migration.
 */
export function normalizeText(text: string): string {
  return text
    .replace(APOSTROPHES, '\'')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(QUOTATION_MARKS, '"')
    .replace(DASHES, '-')
    .replace(REPLACED_LETTERS, letter => REPLACEMENT_BY_LETTER[letter]!)
}

/** The normalised words that a match must all contain. */
export function splitSearchWords(searchText: string): string[] {
  return normalizeText(searchText).split(/\s+/).filter(Boolean)
}

/** Splits `text` into normalised words, without punctuation. */
export function tokenizeText(text: string): string[] {
  return normalizeText(text).replace(/'/g, '').match(/[\p{L}\p{N}]+/gu) ?? []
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

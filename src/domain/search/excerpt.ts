import type { TextSegment } from './search-result'
import { memoize } from 'es-toolkit/function/memoize'
import { normalizeText, splitSearchWords } from '@/domain/text'

const LEADING_CHARACTER_COUNT = 24
const MAX_CHARACTER_COUNT = 140

const normalizeCharacter = memoize(normalizeText)

/** True for each of `characters` that belongs to the first occurrence of one of `words`. */
function listMatchFlags(characters: string[], words: string[]): boolean[] {
  const normalizedCharacters = characters.map(character => normalizeCharacter(character))
  const normalizedText = normalizedCharacters.join('')
  const matches = words
    .map(word => ({ offset: normalizedText.indexOf(word), length: word.length }))
    .filter(match => match.offset >= 0)
  let endOffset = 0
  return normalizedCharacters.map(({ length }) => {
    endOffset += length
    // A character that normalisation removes, such as a combining accent, belongs to the one before it.
    const startOffset = endOffset - Math.max(length, 1)
    return matches.some(match => endOffset > match.offset && startOffset < match.offset + match.length)
  })
}

/** The start of a word shortly before `matchIndex`, or any character in text without spaces. */
function getStartIndex(characters: string[], matchIndex: number): number {
  const minIndex = matchIndex - LEADING_CHARACTER_COUNT
  return minIndex <= 0 ? 0 : minIndex + characters.slice(minIndex, matchIndex).indexOf(' ') + 1
}

/** Returns the first line of `text` that matches, or else its first line, from shortly before the first match. */
export function createExcerpt(text: string, searchText: string): TextSegment[] {
  const words = splitSearchWords(searchText)
  const lines = text.trim().split('\n')
  const lineIndex = normalizeText(text.trim()).split('\n').findIndex(line => words.some(word => line.includes(word)))
  const characters = [...lines[Math.max(lineIndex, 0)]!]
  const matchFlags = listMatchFlags(characters, words)
  const startIndex = getStartIndex(characters, matchFlags.indexOf(true))

  const segments: TextSegment[] = startIndex > 0 ? [{ text: '…', isMatch: false }] : []
  for (const [offset, character] of characters.slice(startIndex, startIndex + MAX_CHARACTER_COUNT).entries()) {
    const isMatch = matchFlags[startIndex + offset]!
    const lastSegment = segments.at(-1)
    if (lastSegment?.isMatch === isMatch)
      lastSegment.text += character
    else
      segments.push({ text: character, isMatch })
  }
  return segments
}

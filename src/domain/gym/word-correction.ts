import { compact } from 'es-toolkit/array/compact'
import { uniq } from 'es-toolkit/array/uniq'
import { range } from 'es-toolkit/math/range'
import Fuse from 'fuse.js'
import { isReplacedWord, removePluralSuffix, SPELLING_VARIANTS, toWordTokens } from './exercise-names'

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz']
const MIN_PART_LENGTH = 2
const FUSE_OPTIONS = { threshold: 0.45, ignoreLocation: true }

type WordPredicate = (word: string) => boolean

/** Every text that one deletion, transposition, substitution or insertion makes of `text`. */
export function listOneLetterEdits(text: string): string[] {
  const edits: string[] = []
  for (let index = 0; index <= text.length; index++) {
    const head = text.slice(0, index)
    const tail = text.slice(index)
    const shortTail = tail.slice(1)
    edits.push(head + shortTail, head + tail.charAt(1) + tail.charAt(0) + tail.slice(2))
    for (const letter of LETTERS)
      edits.push(head + letter + shortTail, head + letter + tail)
  }
  return edits
}

function listSubstrings(word: string): string[] {
  return range(word.length).flatMap(start => range(start + MIN_PART_LENGTH, word.length + 1).map(end => word.slice(start, end)))
}

/** Splits joined words, as in "hipthrust", taking the longest first word. null when `text` is not made of known words. */
function splitJoinedWords(text: string, isKnown: WordPredicate): string[] | null {
  if (isKnown(text))
    return [text]
  for (let length = text.length - MIN_PART_LENGTH; length >= MIN_PART_LENGTH; length--) {
    const head = text.slice(0, length)
    const laterWords = isKnown(head) ? splitJoinedWords(text.slice(length), isKnown) : null
    if (laterWords)
      return [head, ...laterWords]
  }
  return null
}

/** Two known words with a letter in place of the space, as in "hipbthrust". */
function splitAtLetter(text: string, isKnown: WordPredicate): string[] | undefined {
  return range(MIN_PART_LENGTH, text.length - MIN_PART_LENGTH)
    .map(index => [text.slice(0, index), text.slice(index + 1)])
    .find(words => words.every(isKnown))
}

/**
 * Corrects one wrong letter, missing spaces or an unfinished compound. `listCorrections` takes those of `candidates` that are
 * words of an exercise's name, and returns the tokens of each reading of `word`.
 */
export function createWordCorrector(word: string) {
  const singular = removePluralSuffix(word)
  const edits = singular === word ? listOneLetterEdits(word) : [...listOneLetterEdits(word), ...listOneLetterEdits(singular)]

  function listCorrections(knownWords: ReadonlySet<string>): string[][] {
    const isKnown = (text: string) => knownWords.has(text) || isReplacedWord(text)
    const isKnownOrPlural = (text: string) => isKnown(text) || isKnown(removePluralSuffix(text))
    const words = uniq([...edits.filter(isKnown), ...SPELLING_VARIANTS.filter(variant => variant.startsWith(word))])
    const splits = compact([splitJoinedWords(word, isKnownOrPlural), splitAtLetter(word, isKnownOrPlural)])
    return [...words.map(toWordTokens), ...splits.map(parts => parts.flatMap(toWordTokens))]
  }

  return { candidates: [...edits, ...listSubstrings(word)], listCorrections }
}

/** The closest of `knownWords` to a word with several errors. */
export function findSimilarWord(word: string, knownWords: readonly string[]): string | undefined {
  const variants = SPELLING_VARIANTS.filter(variant => variant[0] === word[0])
  return new Fuse([...knownWords, ...variants], FUSE_OPTIONS).search(word)[0]?.item
}

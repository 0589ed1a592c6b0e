import { uniq } from 'es-toolkit/array/uniq'
import Fuse from 'fuse.js'
import { tokenizeText } from '@/domain/text'

/** Abbreviations, synonyms, other spellings, irregular plurals and compounds that are also written as two words. */
const CANONICAL_WORDS = new Map(Object.entries({
  bb: ['barbell'],
  db: ['dumbbell'],
  kb: ['kettlebell'],
  trx: ['suspension'],
  paused: ['pause'],
  pulley: ['cable'],
  sitting: ['seated'],
  dumbell: ['dumbbell'],
  calve: ['calf'],
  crunche: ['crunch'],
  flie: ['fly'],
  flye: ['fly'],
  presse: ['press'],
  benchpress: ['bench', 'press'],
  chinup: ['chin', 'up'],
  deadlift: ['dead', 'lift'],
  pressdown: ['press', 'down'],
  pulldown: ['pull', 'down'],
  pullthrough: ['pull', 'through'],
  pullup: ['pull', 'up'],
  pushdown: ['push', 'down'],
  pushup: ['push', 'up'],
  situp: ['sit', 'up'],
  skullcrusher: ['skull', 'crusher'],
  stepup: ['step', 'up'],
}))

const FUSE_OPTIONS = { threshold: 0.45, ignoreLocation: true }

function removePluralSuffix(word: string): string {
  return word.length > 2 && word.endsWith('s') && !word.endsWith('ss') ? word.slice(0, -1) : word
}

export function tokenizeExerciseName(name: string): string[] {
  // "Low to high" and "high to low" name different exercises, so they must differ by more than word order.
  const words = tokenizeText(name.replace(/low[ -]to[ -]high/i, '$& upward').replace(/\bone(?=[ -](?:arm|leg))/i, 'single'))
  return uniq(words.map(removePluralSuffix).flatMap(word => CANONICAL_WORDS.get(word) ?? word))
}

export function joinNameKey(words: readonly string[]): string {
  return [...words].sort().join(' ')
}

/** Equal for names that differ only in case, accents, punctuation, plurals or word order. */
export function toNameKey(name: string): string {
  // A name without letters or digits is its own key.
  return joinNameKey(tokenizeExerciseName(name)) || name
}

function sortLetters(word: string): string {
  return [...word].sort().join('')
}

/** Returns the tokens of the closest known word or compound, the earliest on a tie, or `word` when none is close. */
export function correctWord(word: string, knownWords: readonly string[]): string[] {
  const candidates = [...knownWords, ...CANONICAL_WORDS.keys()].filter(candidate => candidate[0] === word[0])
  // Fuse counts two swapped letters as two errors.
  const transposedWord = candidates.find(candidate => sortLetters(candidate) === sortLetters(word))
  return tokenizeExerciseName(transposedWord ?? new Fuse(candidates, FUSE_OPTIONS).search(word)[0]?.item ?? word)
}

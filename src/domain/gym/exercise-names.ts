import { uniq } from 'es-toolkit/array/uniq'
import { tokenizeText } from '@/domain/text'

/** Abbreviations and synonyms. */
const SYNONYMS = {
  bb: ['barbell'],
  db: ['dumbbell'],
  kb: ['kettlebell'],
  trx: ['suspension'],
  paused: ['pause'],
  pulley: ['cable'],
  sitting: ['seated'],
}

/** Synonyms, other spellings, irregular plurals and compounds that are also written as two words. */
const CANONICAL_WORDS = new Map(Object.entries({
  ...SYNONYMS,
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

export const SPELLING_VARIANTS = [...CANONICAL_WORDS.keys()]

/** Spanish stop words, which a query can omit, as in "press banca". */
const STOP_WORDS = new Set(['al', 'con', 'de', 'del', 'el', 'en', 'la', 'las', 'los'])

/** Spanish plurals such as "elevaciones", "talones" and "laterales". */
const ES_PLURAL_PATTERN = /(?:ion|alon|\w{3}(?:al|ar|or))es$/

export function removePluralSuffix(word: string): string {
  if (word.length <= 2 || !word.endsWith('s') || word.endsWith('ss'))
    return word
  return word.slice(0, ES_PLURAL_PATTERN.test(word) ? -2 : -1)
}

/** True for a valid word that no name key holds, because `toWordTokens` replaces or drops it. */
export function isReplacedWord(word: string): boolean {
  return CANONICAL_WORDS.has(word) || STOP_WORDS.has(word)
}

export function toWordTokens(word: string): string[] {
  const singular = removePluralSuffix(word)
  return STOP_WORDS.has(word) ? [] : CANONICAL_WORDS.get(singular) ?? [singular]
}

export function splitExerciseName(name: string): string[] {
  // "Low to high" and "high to low" name different exercises, so they must differ by more than word order.
  return tokenizeText(name.replace(/low[ -]to[ -]high/i, '$& upward').replace(/\bone(?=[ -](?:arm|leg))/i, 'single'))
}

export function joinNameKey(words: readonly string[]): string {
  return uniq(words).sort().join(' ')
}

/** Equal for names that differ only in case, accents, punctuation, plurals, word order or synonyms. */
export function toNameKey(name: string): string {
  // A name without letters or digits is its own key.
  return joinNameKey(splitExerciseName(name).flatMap(toWordTokens)) || name
}

/** Unlike `toNameKey`, it differs for "Pulley Row" and "Cable Row", which a lifter can use for two machines. */
export function toLiteralNameKey(name: string): string {
  const synonyms = tokenizeText(name).filter(word => word === 'one' || Object.hasOwn(SYNONYMS, word))
  return `${toNameKey(name)} ${joinNameKey(synonyms)}`.trim()
}

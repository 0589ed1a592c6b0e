import type { SqlExecutor } from '@/db/database'
import type { Muscle } from '@/domain/gym/exercise'
import { splitExerciseName, toWordTokens } from '@/domain/gym/exercise-names'
import { listNamedMuscles } from '@/domain/gym/muscle-words'
import { createWordCorrector, findSimilarWord } from '@/domain/gym/word-correction'

/** One typed word. An exercise matches it through `tokens`, one of `corrections`, or a main muscle among `muscles`. */
export interface SearchTerm {
  word: string
  /** null when they start no word of any exercise. */
  tokens: string[] | null
  /** Each is a list of whole words. null until the word has been looked up as a typo. */
  corrections: string[][] | null
  muscles: Muscle[]
}

// Both bound the work for pasted text.
const MAX_TERM_COUNT = 12
const MAX_CORRECTED_WORD_LENGTH = 30

async function listCorrections(executor: SqlExecutor, word: string): Promise<string[][]> {
  if (word.length > MAX_CORRECTED_WORD_LENGTH)
    return []
  const corrector = createWordCorrector(word)
  const rows = await executor.listRows<{ word: string }>(
    'SELECT word FROM json_each(?) CROSS JOIN exercise_words ON word = value',
    [JSON.stringify(corrector.candidates)],
  )
  return corrector.listCorrections(new Set(rows.map(row => row.word)))
}

async function listDistantCorrections(executor: SqlExecutor, word: string): Promise<string[][]> {
  const rows = await executor.listRows<{ word: string }>(
    `SELECT word, abs(length(word) - ?) AS lengthDifference FROM exercise_words
     WHERE word GLOB ? AND lengthDifference <= 2 ORDER BY lengthDifference`,
    [word.length, `${word.charAt(0)}*`],
  )
  const similarWord = findSimilarWord(word, rows.map(row => row.word))
  return similarWord === undefined ? [] : [toWordTokens(similarWord)]
}

async function getSearchTerm(executor: SqlExecutor, word: string, tokens: string[]): Promise<SearchTerm> {
  const term = { word, tokens, corrections: null, muscles: listNamedMuscles(word) }
  const pattern = `${tokens[0]}*`
  if (term.muscles.length > 0 || await executor.findRow('SELECT 1 FROM exercise_words WHERE word GLOB ? LIMIT 1', [pattern]))
    return term
  const closeCorrections = await listCorrections(executor, word)
  const corrections = closeCorrections.length > 0 ? closeCorrections : await listDistantCorrections(executor, word)
  return { ...term, tokens: null, corrections }
}

/** Corrects the words of `searchText` that start no word of any exercise. */
export function listSearchTerms(executor: SqlExecutor, searchText: string): Promise<SearchTerm[]> {
  const words = splitExerciseName(searchText).slice(0, MAX_TERM_COUNT)
  return Promise.all(words.flatMap((word) => {
    const tokens = toWordTokens(word)
    if (tokens.length > 0)
      return getSearchTerm(executor, word, tokens)
    // A stop word on its own is the start of another word, as "de" is of "deadlift".
    return words.length === 1 ? getSearchTerm(executor, word, [word]) : []
  }))
}

/** Also corrects the other words, because a typo can start another word, as "upp" starts "upper". */
export function listCorrectedTerms(executor: SqlExecutor, terms: readonly SearchTerm[]): Promise<SearchTerm[]> {
  return Promise.all(terms.map(async term => (
    { ...term, corrections: term.corrections ?? await listCorrections(executor, term.word) }
  )))
}

import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { ExerciseFilter, ExerciseSearchResult } from '@/domain/gym/exercise'
import { PAGE_SIZE } from '@/config/limits'
import { correctWord, joinNameKey, tokenizeExerciseName } from '@/domain/gym/exercise-names'

/** Returns `word` when it starts a known word. Otherwise corrects it against known words of a similar shape. */
async function listSearchWords(executor: SqlExecutor, word: string): Promise<string[]> {
  if (await executor.findRow(`SELECT 1 FROM exercise_words WHERE word GLOB ? LIMIT 1`, [`${word}*`]))
    return [word]
  const candidates = await executor.listRows<{ word: string }>(
    `SELECT word, abs(length(word) - ?) AS lengthDifference FROM exercise_words
     WHERE word GLOB ? AND lengthDifference <= 2 ORDER BY lengthDifference`,
    [word.length, `${word.charAt(0)}*`],
  )
  return correctWord(word, candidates.map(candidate => candidate.word))
}

/**
 * Returns a page of the exercises in whose name or aliases every typed word starts a word. The order is: an exact name
 * or alias, exercises the user has done, matches in the name, custom exercises, then catalogue order.
 */
export async function listMatchingExercises(
  executor: SqlExecutor,
  { searchText, muscles, equipment }: ExerciseFilter,
  lastResult: ExerciseSearchResult | null,
): Promise<ExerciseSearchResult[]> {
  const typedWords = tokenizeExerciseName(searchText)
  const words = (await Promise.all(typedWords.map(word => listSearchWords(executor, word)))).flat()
  const wordPrefixes = words.map(word => ` ${word}`)
  const buildWordConditions = (column: string) => ['TRUE', ...words.map(() => `instr(${column}, ?)`)].join(' AND ')
  const offset = lastResult === null ? 0 : lastResult.resultIndex + 1

  const rows = await executor.listRows<SqlRow<ExerciseSearchResult>>(
    `SELECT id, name, primary_muscles AS primaryMuscles, equipment, set_metric_kind AS setMetricKind
     FROM exercises
     WHERE NOT is_archived AND ${buildWordConditions('search_text')}
       AND equipment = coalesce(?, equipment)
       AND (${muscles.map(() => 'instr(primary_muscles, json_quote(?))').join(' OR ') || 'TRUE'})
     ORDER BY instr(search_text, ?) = 0,
       id NOT IN (SELECT exercise_id FROM personal_records),
       NOT (${buildWordConditions(`' ' || name_key`)}),
       catalogue_index, name
     LIMIT ? OFFSET ?`,
    [...wordPrefixes, equipment, ...muscles, `| ${joinNameKey(words)} |`, ...wordPrefixes, PAGE_SIZE, offset],
  )
  return rows.map((row, rowIndex) => ({
    ...row,
    primaryMuscles: JSON.parse(row.primaryMuscles),
    resultIndex: offset + rowIndex,
  }))
}

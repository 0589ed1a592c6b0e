import type { SearchTerm } from './search-terms'
import type { SqlExecutor } from '@/db/database'
import type { SqlCondition } from '@/db/paging'
import type { SqlRow } from '@/db/rows'
import type { ExerciseFilter, ExerciseSearchResult, Muscle } from '@/domain/gym/exercise'
import { compact } from 'es-toolkit/array/compact'
import { PAGE_SIZE } from '@/config/limits'
import { joinConditions } from '@/db/paging'
import { joinNameKey } from '@/domain/gym/exercise-names'
import { listCorrectedTerms, listSearchTerms } from './search-terms'

const MAX_NAME_KEY_COUNT = 64

function buildContainsCondition(column: string, text: string): SqlCondition {
  return { sql: `instr(${column}, ?)`, params: [text] }
}

function buildMuscleCondition(muscles: readonly Muscle[]): SqlCondition {
  return joinConditions('OR', muscles.map(muscle => buildContainsCondition('primary_muscles', `"${muscle}"`)))
}

/** A typed word matches the start of a word. A muscle word and a correction match only a whole one. */
function buildWordCondition(column: string, { tokens, corrections, muscles }: SearchTerm): SqlCondition {
  const typedTexts = tokens?.map(token => muscles.length > 0 ? ` ${token} ` : ` ${token}`)
  const correctedTexts = (corrections ?? []).map(words => words.map(word => ` ${word} `))
  return joinConditions('OR', compact([typedTexts, ...correctedTexts]).map(texts =>
    joinConditions('AND', texts.map(text => buildContainsCondition(column, text)))))
}

/** True when a combination of the tokens and corrections of `terms` equals a name or an alias. */
function buildExactCondition(terms: readonly SearchTerm[]): SqlCondition {
  let readings: string[][] = [[]]
  for (const { tokens, corrections } of terms) {
    readings = readings.flatMap(reading => compact([tokens, ...corrections ?? []]).map(words => [...reading, ...words]))
      .slice(0, MAX_NAME_KEY_COUNT)
  }
  return joinConditions('OR', readings.map(words => buildContainsCondition('search_text', `| ${joinNameKey(words)} |`)))
}

/** True when the name itself matches or, in a search for nothing but muscles, when the main muscles do. */
function buildDirectCondition(terms: readonly SearchTerm[]): SqlCondition {
  const isMuscleSearch = terms.every(term => term.muscles.length > 0)
  return joinConditions('AND', terms.map(term =>
    isMuscleSearch ? buildMuscleCondition(term.muscles) : buildWordCondition(`' ' || name_key || ' '`, term)))
}

function listResultRows(executor: SqlExecutor, filter: ExerciseFilter, terms: readonly SearchTerm[], offset: number) {
  const isMatch = joinConditions('AND', [
    { sql: 'NOT is_archived AND equipment = coalesce(?, equipment)', params: [filter.equipment] },
    ...filter.muscles.length > 0 ? [buildMuscleCondition(filter.muscles)] : [],
    ...terms.map(term => joinConditions('OR', [buildWordCondition('search_text', term), buildMuscleCondition(term.muscles)])),
  ])
  const isExact = buildExactCondition(terms)
  const isDirect = buildDirectCondition(terms)
  return executor.listRows<SqlRow<Omit<ExerciseSearchResult, 'resultIndex' | 'isSecondPass'>>>(
    `SELECT id, name, primary_muscles AS primaryMuscles, equipment, set_metric_kind AS setMetricKind
     FROM exercises WHERE ${isMatch.sql}
     ORDER BY NOT ${isExact.sql}, id NOT IN (SELECT exercise_id FROM personal_records), NOT ${isDirect.sql}, catalogue_index, name
     LIMIT ? OFFSET ?`,
    [...isMatch.params, ...isExact.params, ...isDirect.params, PAGE_SIZE, offset],
  )
}

/**
 * Returns a page of the exercises that match every typed word. When none does, a second pass treats each word as a possible
 * typo. The order is: an exact name or alias, exercises the user has done, direct matches, custom exercises, catalogue order.
 */
export async function listMatchingExercises(
  executor: SqlExecutor,
  filter: ExerciseFilter,
  lastResult: ExerciseSearchResult | null,
): Promise<ExerciseSearchResult[]> {
  const terms = await listSearchTerms(executor, filter.searchText)
  const offset = lastResult === null ? 0 : lastResult.resultIndex + 1
  const firstPassRows = await listResultRows(executor, filter, terms, offset)
  const isSecondPass = lastResult?.isSecondPass ?? firstPassRows.length === 0
  const rows = isSecondPass
    ? await listResultRows(executor, filter, await listCorrectedTerms(executor, terms), offset)
    : firstPassRows
  return rows.map((row, rowIndex) => ({
    ...row,
    primaryMuscles: JSON.parse(row.primaryMuscles),
    resultIndex: offset + rowIndex,
    isSecondPass,
  }))
}

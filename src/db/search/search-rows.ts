import type { SqlExecutor } from '@/db/database'
import type { SqlCondition } from '@/db/paging'
import type { LocalDate } from '@/domain/date'
import type { SearchKind } from '@/domain/search/search-result'
import { buildSearchConditions, joinConditions } from '@/db/paging'
import { listSubjects } from '@/db/school/subjects'
import { toNameKey } from '@/domain/gym/exercise-names'
import { normalizeText, splitSearchWords } from '@/domain/text'

export interface SearchRow {
  kind: SearchKind
  id: string
  /** The trip of an expense, or the kind of a note. Otherwise ''. */
  routeParam: string
  /** null when the first line of `body` is the title. */
  title: string | null
  body: string
  dateOrInstant: LocalDate | number | null
}

export interface SearchQuery {
  kinds: readonly SearchKind[]
  searchText: string
  /** `offset` and `limit` apply to each kind. */
  offset: number
  limit: number
}

/** SQL fragments. */
const DEFAULT_SOURCE = {
  routeParam: `''`,
  title: 'title',
  body: `''`,
  dateOrInstant: 'NULL',
  searchText: 'search_text',
  condition: 'TRUE',
  // The unary plus prevents a scan in index order, which is slower when few rows match.
  order: '+dateOrInstant DESC NULLS FIRST, title',
}

/** Subjects have no search column, so `listSearchRows` binds their normalised names as `subject_texts`. */
const COURSEWORK_SOURCE = {
  body: '(SELECT name FROM subjects WHERE id = subject_id)',
  searchText: `search_text || ' ' || coalesce((SELECT value FROM subject_texts WHERE key = subject_id), '')`,
}

function selectExerciseNotes(columnName: string): string {
  return `coalesce((
    SELECT group_concat(exercise.${columnName}, char(10)) FROM workout_exercises AS exercise
    WHERE session_id = workout_sessions.id AND exercise.search_text <> ''
  ), '')`
}

const SOURCE_BY_KIND: Record<SearchKind, { tableName: string } & Partial<typeof DEFAULT_SOURCE>> = {
  note: { tableName: 'notes', routeParam: 'kind', title: 'NULL', body: 'text', dateOrInstant: 'updated_at' },
  journalEntry: { tableName: 'journal_entries', title: 'NULL', body: 'text', dateOrInstant: 'date' },
  task: { tableName: 'tasks', dateOrInstant: 'due_date', condition: 'series_id IS NULL' },
  event: { tableName: 'events', body: 'location || char(10) || note', dateOrInstant: 'start_date' },
  exam: { ...COURSEWORK_SOURCE, tableName: 'exams', dateOrInstant: 'starts_at' },
  assignment: { ...COURSEWORK_SOURCE, tableName: 'assignments', dateOrInstant: 'due_at' },
  habit: { tableName: 'habits', title: 'name' },
  goal: { tableName: 'goals', dateOrInstant: 'due_date' },
  trip: { tableName: 'trips', title: 'name', dateOrInstant: 'start_date' },
  expense: {
    tableName: 'expenses',
    routeParam: 'trip_id',
    title: 'description',
    body: '(SELECT name FROM trips WHERE id = trip_id)',
    dateOrInstant: 'date',
    condition: `kind = 'expense'`,
  },
  workout: {
    tableName: 'workout_sessions',
    title: 'name',
    body: `note || char(10) || ${selectExerciseNotes('note')}`,
    dateOrInstant: 'started_at',
    searchText: `name_search_text || ' ' || note_search_text || ' ' || ${selectExerciseNotes('search_text')}`,
    condition: 'ended_at IS NOT NULL',
  },
  exercise: {
    tableName: 'exercises',
    title: 'name',
    searchText: `' ' || name_key || ' ' || lower(name)`,
    condition: 'NOT is_archived',
    order: 'id NOT IN (SELECT exercise_id FROM personal_records), length(title), title',
  },
}

/** An exercise also matches by the whole words of its name key, which disregard plurals and spelling variants. */
function buildMatchCondition(kind: SearchKind, searchText: string): SqlCondition {
  const hasEveryWord = joinConditions('AND', buildSearchConditions(searchText))
  if (kind !== 'exercise')
    return hasEveryWord
  const keyConditions = toNameKey(searchText).split(' ').map(word => ({ sql: 'instr(search_text, ?)', params: [` ${word} `] }))
  return joinConditions('OR', [hasEveryWord, joinConditions('AND', keyConditions)])
}

function buildKindSelect(kind: SearchKind, { searchText, offset, limit }: SearchQuery) {
  const source = { ...DEFAULT_SOURCE, ...SOURCE_BY_KIND[kind] }
  const isMatch = buildMatchCondition(kind, searchText)
  return {
    sql: `SELECT * FROM (
      SELECT '${kind}' AS kind, id, routeParam, title, body, dateOrInstant FROM (
        SELECT id, ${source.routeParam} AS routeParam, ${source.title} AS title, ${source.body} AS body,
          ${source.dateOrInstant} AS dateOrInstant, ${source.searchText} AS search_text
        FROM ${source.tableName} WHERE ${source.condition}
      )
      WHERE ${isMatch.sql}
      ORDER BY ${source.order}, id LIMIT ${limit} OFFSET ${offset}
    )`,
    params: isMatch.params,
  }
}

/** The rows that contain every word of `query.searchText`, by kind and newest first. Text without a word matches none. */
export async function listSearchRows(executor: SqlExecutor, query: SearchQuery): Promise<SearchRow[]> {
  if (splitSearchWords(query.searchText).length === 0)
    return []
  const selects = query.kinds.map(kind => buildKindSelect(kind, query))
  const subjects = await listSubjects(executor)
  const searchTextBySubjectId = Object.fromEntries(subjects.map(({ id, name }) => [id, normalizeText(name)]))
  return executor.listRows<SearchRow>(
    `WITH subject_texts AS MATERIALIZED (SELECT key, value FROM json_each(?))
     ${selects.map(select => select.sql).join(' UNION ALL ')}`,
    [JSON.stringify(searchTextBySubjectId), ...selects.flatMap(select => select.params)],
  )
}

import type { RouteTarget } from '@/config/routes'
import type { SearchQuery, SearchRow } from '@/db/search/search-rows'
import type { LocalDate } from '@/domain/date'
import type { NoteKind } from '@/domain/notes/note'
import type { SearchGroup, SearchKind, SearchResult } from '@/domain/search/search-result'
import type { ServiceContext } from '@/services/dependencies'
import { PAGE_SIZE } from '@/config/limits'
import { listEvents } from '@/db/agenda/events'
import { listSearchRows } from '@/db/search/search-rows'
import { listEventStartDates } from '@/domain/agenda/event'
import { toLocalDate } from '@/domain/date'
import { MAX_DATE } from '@/domain/recurrence'
import { createExcerpt } from '@/domain/search/excerpt'
import { getTodayDate } from '@/services/calendar'

const GROUP_RESULT_COUNT = 4

const TARGET_FACTORY_BY_KIND: Record<SearchKind, (row: SearchRow, date: LocalDate | null) => RouteTarget> = {
  note: row => ({ name: 'NoteEditor', params: { noteId: row.id, kind: row.routeParam as NoteKind } }),
  journalEntry: row => ({ name: 'JournalEditor', params: { entryId: row.id } }),
  task: (row, date) => ({ name: 'TaskEditor', params: { taskId: row.id, date } }),
  event: (row, date) => ({ name: 'EventEditor', params: { eventId: row.id, date: date! } }),
  exam: row => ({ name: 'ExamDetail', params: { examId: row.id } }),
  assignment: row => ({ name: 'AssignmentEditor', params: { assignmentId: row.id } }),
  habit: row => ({ name: 'HabitDetail', params: { habitId: row.id } }),
  goal: row => ({ name: 'GoalDetail', params: { goalId: row.id } }),
  trip: row => ({ name: 'Trip', params: { tripId: row.id } }),
  expense: row => ({ name: 'ExpenseEditor', params: { tripId: row.routeParam, expenseId: row.id } }),
  workout: row => ({ name: 'WorkoutSummary', params: { workoutId: row.id } }),
  exercise: row => ({ name: 'ExerciseDetail', params: { exerciseId: row.id } }),
}

/** Maps the ID of each event in `rows` to the date of its next occurrence, or of its first when none remains. */
async function loadOccurrenceDates(context: ServiceContext, rows: SearchRow[]) {
  const events = await listEvents(context.database, rows.filter(row => row.kind === 'event').map(row => row.id))
  return new Map(events.map((event) => {
    const findDateFrom = (startDate: LocalDate) => listEventStartDates(event, { startDate, endDate: MAX_DATE }, 1)[0]
    return [event.id, findDateFrom(getTodayDate(context)) ?? findDateFrom(event.startDate)]
  }))
}

function splitRowText({ title, body }: SearchRow) {
  if (title !== null)
    return { title, body }
  const [firstLine = '', ...otherLines] = body.trim().split('\n')
  return { title: firstLine, body: otherLines.join('\n') }
}

async function loadResults(context: ServiceContext, query: SearchQuery): Promise<SearchResult[]> {
  const rows = await listSearchRows(context.database, query)
  const occurrenceDates = await loadOccurrenceDates(context, rows)
  return rows.map((row, rowIndex) => {
    const { kind, id, routeParam, dateOrInstant } = row
    const { title, body } = splitRowText(row)
    const date = occurrenceDates.get(id) ?? (typeof dateOrInstant === 'number' ? toLocalDate(dateOrInstant) : dateOrInstant)
    return {
      id: `${routeParam}:${id}`,
      kind,
      resultIndex: query.offset + rowIndex,
      title: createExcerpt(title, query.searchText),
      excerpt: createExcerpt(body, query.searchText),
      date,
      target: TARGET_FACTORY_BY_KIND[kind](row, date),
    }
  })
}

/** The first results of each of `kinds` that has any. */
export async function loadSearchGroups(context: ServiceContext, kinds: readonly SearchKind[], searchText: string) {
  const allResults = await loadResults(context, { kinds, searchText, offset: 0, limit: GROUP_RESULT_COUNT + 1 })
  return kinds.flatMap((kind): SearchGroup[] => {
    const results = allResults.filter(result => result.kind === kind)
    const hasMore = results.length > GROUP_RESULT_COUNT
    return results.length === 0 ? [] : [{ id: kind, results: results.slice(0, GROUP_RESULT_COUNT), hasMore }]
  })
}

export function loadSearchPage(context: ServiceContext, kind: SearchKind, searchText: string, lastResult: SearchResult | null) {
  const offset = lastResult === null ? 0 : lastResult.resultIndex + 1
  return loadResults(context, { kinds: [kind], searchText, offset, limit: PAGE_SIZE })
}

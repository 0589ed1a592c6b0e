import type { SqlExecutor } from '@/db/database'
import type { DateRange, LocalDate } from '@/domain/date'
import type { DailyMood, JournalEntry } from '@/domain/journal/journal-entry'
import { buildSearchConditions, listPageRows } from '@/db/paging'
import { deleteRow, upsertRows } from '@/db/rows'
import { normalizeText } from '@/domain/text'

const SELECT_ENTRIES = 'SELECT id, date, minute_of_day AS minuteOfDay, mood, text FROM journal_entries'

/** Newest first. An empty `searchText` matches every entry. */
export function listJournalPage(executor: SqlExecutor, searchText: string, lastEntry: JournalEntry | null) {
  return listPageRows<JournalEntry>(executor, {
    tableName: 'journal_entries',
    selectSql: SELECT_ENTRIES,
    conditions: buildSearchConditions(searchText),
    sortColumns: ['date', 'minute_of_day'],
    direction: 'DESC',
    lastRow: lastEntry,
  })
}

export function listJournalEntriesOnDate(executor: SqlExecutor, date: LocalDate) {
  return executor.listRows<JournalEntry>(`${SELECT_ENTRIES} WHERE date = ? ORDER BY minute_of_day, rowid`, [date])
}

export function findJournalEntry(executor: SqlExecutor, entryId: string) {
  return executor.findRow<JournalEntry>(`${SELECT_ENTRIES} WHERE id = ?`, [entryId])
}

/** Oldest first. Dates without an entry are left out. */
export function listDailyMoods(executor: SqlExecutor, { startDate, endDate }: DateRange) {
  return executor.listRows<DailyMood>(
    'SELECT date, avg(mood) AS averageMood FROM journal_entries WHERE date BETWEEN ? AND ? GROUP BY date ORDER BY date',
    [startDate, endDate],
  )
}

export function upsertJournalEntry(executor: SqlExecutor, entry: JournalEntry) {
  return upsertRows(executor, 'journal_entries', [{ ...entry, searchText: normalizeText(entry.text) }])
}

export function deleteJournalEntry(executor: SqlExecutor, entryId: string) {
  return deleteRow(executor, 'journal_entries', entryId)
}

import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { DateRange, LocalDate } from '@/domain/date'
import type { DailyMood, JournalEntry, JournalFilter, StoredJournalEntry } from '@/domain/journal/journal-entry'
import { buildSearchConditions, listPageRows } from '@/db/paging'
import { deleteRow, upsertRows } from '@/db/rows'
import { normalizeText } from '@/domain/text'

const SELECT_ENTRIES = `
  SELECT id, date, minute_of_day AS minuteOfDay, mood, text,
    (SELECT json_group_array(tag_id) FROM journal_entry_tags WHERE entry_id = journal_entries.id) AS tagIds,
    (SELECT json_group_array(path) FROM journal_photos WHERE entry_id = journal_entries.id) AS photoPaths
  FROM journal_entries`

const HAS_TAG = 'EXISTS (SELECT 1 FROM journal_entry_tags WHERE entry_id = journal_entries.id AND tag_id = ?)'

function parseEntryRow(row: SqlRow<StoredJournalEntry>): StoredJournalEntry {
  return { ...row, tagIds: JSON.parse(row.tagIds), photoPaths: JSON.parse(row.photoPaths) }
}

/** Newest first. */
export async function listJournalPage(executor: SqlExecutor, filter: JournalFilter, lastEntry: JournalEntry | null) {
  const conditions = buildSearchConditions(filter.searchText ?? '')
  if (filter.mood !== undefined)
    conditions.push({ sql: 'mood = ?', params: [filter.mood] })
  if (filter.tagId !== undefined)
    conditions.push({ sql: HAS_TAG, params: [filter.tagId] })
  const rows = await listPageRows<SqlRow<StoredJournalEntry>>(executor, {
    tableName: 'journal_entries',
    selectSql: SELECT_ENTRIES,
    conditions,
    sortColumns: ['date', 'minute_of_day'],
    direction: 'DESC',
    lastRow: lastEntry,
  })
  return rows.map(parseEntryRow)
}

export async function listJournalEntriesOnDate(executor: SqlExecutor, date: LocalDate) {
  const rows = await executor.listRows<SqlRow<StoredJournalEntry>>(
    `${SELECT_ENTRIES} WHERE date = ? ORDER BY minute_of_day, rowid`,
    [date],
  )
  return rows.map(parseEntryRow)
}

export async function findJournalEntry(executor: SqlExecutor, entryId: string) {
  const row = await executor.findRow<SqlRow<StoredJournalEntry>>(`${SELECT_ENTRIES} WHERE id = ?`, [entryId])
  return row && parseEntryRow(row)
}

/** Oldest first. Dates without an entry are left out. */
export function listDailyMoods(executor: SqlExecutor, { startDate, endDate }: DateRange) {
  return executor.listRows<DailyMood>(
    'SELECT date, avg(mood) AS averageMood FROM journal_entries WHERE date BETWEEN ? AND ? GROUP BY date ORDER BY date',
    [startDate, endDate],
  )
}

/** Replaces each entry's tags. The ID of a deleted tag, which a draft can still hold, is ignored. */
export async function upsertJournalEntries(transaction: SqlExecutor, entries: readonly JournalEntry[]) {
  await upsertRows(transaction, 'journal_entries', entries.map(({ id, date, minuteOfDay, mood, text }) => (
    { id, date, minuteOfDay, mood, text, searchText: normalizeText(text) }
  )))
  const params = [JSON.stringify(Object.fromEntries(entries.map(entry => [entry.id, entry.tagIds])))]
  await transaction.runStatement('DELETE FROM journal_entry_tags WHERE entry_id IN (SELECT key FROM json_each(?))', params)
  await transaction.runStatement(
    `INSERT INTO journal_entry_tags (entry_id, tag_id)
     SELECT DISTINCT entry.key, tag.value FROM json_each(?) AS entry, json_each(entry.value) AS tag
     WHERE tag.value IN (SELECT id FROM journal_tags)`,
    params,
  )
}

export function deleteJournalEntryRow(executor: SqlExecutor, entryId: string) {
  return deleteRow(executor, 'journal_entries', entryId)
}

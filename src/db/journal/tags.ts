import type { SqlExecutor } from '@/db/database'
import type { DateRange } from '@/domain/date'
import type { JournalTag, StoredJournalTag, TagMood } from '@/domain/journal/journal-tag'
import { deleteRow, upsertRows } from '@/db/rows'

/** In order of creation. */
export function listJournalTags(executor: SqlExecutor) {
  return executor.listRows<StoredJournalTag>('SELECT id, name FROM journal_tags ORDER BY rowid')
}

/** The tags that entries of the range have, by descending average mood. */
export function listTagMoods(executor: SqlExecutor, { startDate, endDate }: DateRange) {
  return executor.listRows<TagMood>(
    `SELECT tag.id, name, avg(mood) AS averageMood, count(*) AS entryCount
     FROM journal_entries AS entry
       CROSS JOIN journal_entry_tags ON entry_id = entry.id CROSS JOIN journal_tags AS tag ON tag.id = tag_id
     WHERE date BETWEEN ? AND ? GROUP BY tag.id ORDER BY averageMood DESC, entryCount DESC`,
    [startDate, endDate],
  )
}

export function upsertJournalTags(executor: SqlExecutor, tags: readonly JournalTag[]) {
  return upsertRows(executor, 'journal_tags', tags)
}

export function deleteJournalTag(executor: SqlExecutor, tagId: string) {
  return deleteRow(executor, 'journal_tags', tagId)
}

import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { JournalDraft } from '@/domain/journal/journal-entry'
import { insertRows } from '@/db/rows'

/** The most recently edited first. A new entry without text, tags or photos is left out, so that its date is not reused. */
export async function listJournalDrafts(executor: SqlExecutor): Promise<JournalDraft[]> {
  const rows = await executor.listRows<SqlRow<JournalDraft>>(
    `SELECT entry_id AS entryId, date, minute_of_day AS minuteOfDay, mood, text, tag_ids AS tagIds FROM journal_drafts
     WHERE entry_id IS NOT NULL OR text <> '' OR tag_ids <> '[]'
       OR EXISTS (SELECT 1 FROM journal_photos AS photo WHERE photo.entry_id IS NULL)
     ORDER BY rowid DESC`,
  )
  return rows.map(row => ({ ...row, tagIds: JSON.parse(row.tagIds) }))
}

export async function deleteJournalDraft(executor: SqlExecutor, entryId: string | null) {
  await executor.runStatement('DELETE FROM journal_drafts WHERE entry_id IS ?', [entryId])
}

export async function upsertJournalDraft(transaction: SqlExecutor, draft: JournalDraft) {
  await deleteJournalDraft(transaction, draft.entryId)
  await insertRows(transaction, 'journal_drafts', [{ ...draft, tagIds: JSON.stringify(draft.tagIds) }])
}

import type { SqlExecutor } from '@/db/database'
import type { JournalDraft } from '@/domain/journal/journal-entry'
import { insertRows } from '@/db/rows'

/** The most recently edited first. */
export function listJournalDrafts(executor: SqlExecutor) {
  return executor.listRows<JournalDraft>(
    'SELECT entry_id AS entryId, date, minute_of_day AS minuteOfDay, mood, text FROM journal_drafts ORDER BY rowid DESC',
  )
}

export async function deleteJournalDraft(executor: SqlExecutor, entryId: string | null) {
  await executor.runStatement('DELETE FROM journal_drafts WHERE entry_id IS ?', [entryId])
}

export async function upsertJournalDraft(transaction: SqlExecutor, draft: JournalDraft) {
  await deleteJournalDraft(transaction, draft.entryId)
  await insertRows(transaction, 'journal_drafts', [draft])
}

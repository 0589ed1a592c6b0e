import type { RootParamList } from '@/config/routes'
import type { JournalDraft, Mood } from '@/domain/journal/journal-entry'
import type { ServiceContext } from '@/services/dependencies'
import { omit } from 'es-toolkit/object/omit'
import { deleteJournalDraft, listJournalDrafts } from '@/db/journal/drafts'
import { findJournalEntry, upsertJournalEntry } from '@/db/journal/entries'
import { getMinuteOfDay, toLocalDate } from '@/domain/date'
import { commitWrite } from '@/services/commit-write'

export interface JournalEditorState {
  draft: JournalDraft
  /** False until the user changes something. */
  isDraftStored: boolean
}

/** Returns the stored draft if there is one, and otherwise the entry or a blank one. null when the entry is gone. */
export async function loadJournalEditorState(
  { database, clock }: ServiceContext,
  { entryId, ...presets }: RootParamList['JournalEditor'],
): Promise<JournalEditorState | null> {
  const storedDraft = (await listJournalDrafts(database)).find(draft => draft.entryId === entryId)
  // Presets start a new entry, unless that would replace the text of a draft.
  if (storedDraft && (storedDraft.text !== '' || Object.keys(presets).length === 0))
    return { draft: { ...storedDraft, mood: storedDraft.mood ?? presets.mood ?? null }, isDraftStored: true }
  if (entryId === null) {
    const now = clock.getNow()
    const blankDraft = { entryId, date: toLocalDate(now), minuteOfDay: getMinuteOfDay(now), mood: null, text: '' }
    return { draft: { ...blankDraft, ...presets }, isDraftStored: false }
  }
  const entry = await findJournalEntry(database, entryId)
  return entry && { draft: { entryId, ...omit(entry, ['id']) }, isDraftStored: false }
}

/** Stores the entry and deletes its draft in one transaction. */
export function saveJournalEntry(context: ServiceContext, { entryId, ...values }: JournalDraft & { mood: Mood }) {
  return commitWrite(context, ['journalEntries'], async (transaction) => {
    await upsertJournalEntry(transaction, { ...values, id: entryId ?? context.generateId() })
    await deleteJournalDraft(transaction, entryId)
  })
}

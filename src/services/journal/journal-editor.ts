import type { RootParamList } from '@/config/routes'
import type { JournalDraft, Mood } from '@/domain/journal/journal-entry'
import type { Photo } from '@/domain/photo'
import type { ServiceContext } from '@/services/dependencies'
import { omit } from 'es-toolkit/object/omit'
import { deleteJournalDraft, listJournalDrafts } from '@/db/journal/drafts'
import { deleteJournalEntryRow, findJournalEntry, upsertJournalEntries } from '@/db/journal/entries'
import { deleteJournalPhotoRows, listJournalPhotos, updateDraftPhotoEntry } from '@/db/journal/photos'
import { getMinuteOfDay, toLocalDate } from '@/domain/date'
import { commitWrite } from '@/services/commit-write'
import { deletePhotoFiles } from '@/services/photos'

export interface JournalEditorState {
  draft: JournalDraft
  photos: Photo[]
  /** False until the user changes a stored entry, or adds more than a mood to a new one. */
  isDraftStored: boolean
}

/** Returns the stored draft if there is one, and otherwise the entry or a blank one. null when the entry is deleted. */
export async function loadJournalEditorState(
  { database, clock }: ServiceContext,
  { entryId, mood, date }: RootParamList['JournalEditor'],
): Promise<JournalEditorState | null> {
  const storedDraft = (await listJournalDrafts(database)).find(draft => draft.entryId === entryId)
  const photos = await listJournalPhotos(database, entryId)
  const presetMood = mood ?? null
  if (storedDraft)
    return { draft: { ...storedDraft, mood: storedDraft.mood ?? presetMood }, photos, isDraftStored: true }
  if (entryId === null) {
    const now = clock.getNow()
    const time = { date: date ?? toLocalDate(now), minuteOfDay: getMinuteOfDay(now) }
    return { draft: { entryId, ...time, mood: presetMood, text: '', tagIds: [] }, photos, isDraftStored: false }
  }
  const entry = await findJournalEntry(database, entryId)
  return entry && { draft: { entryId, ...omit(entry, ['id', 'photoPaths']) }, photos, isDraftStored: false }
}

/** Stores the entry and deletes its draft in one transaction. */
export function saveJournalEntry(context: ServiceContext, { entryId, ...values }: JournalDraft & { mood: Mood }) {
  const id = entryId ?? context.generateId()
  return commitWrite(context, ['journalEntries'], async (transaction) => {
    await upsertJournalEntries(transaction, [{ ...values, id }])
    if (entryId === null)
      await updateDraftPhotoEntry(transaction, id)
    await deleteJournalDraft(transaction, entryId)
  })
}

/** Also deletes the photos of a new entry. Those of a stored entry remain. */
export async function discardJournalDraft(context: ServiceContext, entryId: string | null) {
  const photos = await commitWrite(context, ['journalDrafts'], async (transaction) => {
    await deleteJournalDraft(transaction, entryId)
    return entryId === null ? deleteJournalPhotoRows(transaction, null) : []
  })
  await deletePhotoFiles(context, photos)
}

export async function deleteJournalEntry(context: ServiceContext, entryId: string) {
  const photos = await commitWrite(context, ['journalEntries'], async (transaction) => {
    const deletedPhotos = await deleteJournalPhotoRows(transaction, entryId)
    await deleteJournalEntryRow(transaction, entryId)
    return deletedPhotos
  })
  await deletePhotoFiles(context, photos)
}

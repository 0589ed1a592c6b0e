import type { JournalDraft } from '@/domain/journal/journal-entry'
import type { Photo } from '@/domain/photo'
import type { ServiceContext } from '@/services/dependencies'
import { upsertJournalDraft } from '@/db/journal/drafts'
import { deleteJournalPhotoRow, insertJournalPhoto } from '@/db/journal/photos'
import { commitWrite } from '@/services/commit-write'
import { deletePhotoFiles, storePhoto } from '@/services/photos'

/** A stored entry receives the photos at once. For a new entry, they are stored with `draft`. */
export async function addJournalPhotos(context: ServiceContext, params: { draft: JournalDraft, sourceUris: string[] }) {
  const { draft, sourceUris } = params
  if (draft.entryId === null)
    await commitWrite(context, ['journalDrafts'], transaction => upsertJournalDraft(transaction, draft))
  for (const sourceUri of sourceUris) {
    await storePhoto(context, sourceUri, photo =>
      commitWrite(context, ['journalEntries'], transaction => insertJournalPhoto(transaction, draft.entryId, photo)))
  }
}

export async function deleteJournalPhoto(context: ServiceContext, photo: Photo) {
  await commitWrite(context, ['journalEntries'], transaction => deleteJournalPhotoRow(transaction, photo.id))
  await deletePhotoFiles(context, [photo])
}

import type { SqlExecutor } from '@/db/database'
import type { Photo } from '@/domain/photo'
import { deleteRow, insertRows } from '@/db/rows'

/** In order of addition. Here and below, an `entryId` of null is the draft of a new entry. */
export function listJournalPhotos(executor: SqlExecutor, entryId: string | null) {
  return executor.listRows<Photo>('SELECT id, path FROM journal_photos WHERE entry_id IS ? ORDER BY rowid', [entryId])
}

export function insertJournalPhoto(executor: SqlExecutor, entryId: string | null, photo: Photo) {
  return insertRows(executor, 'journal_photos', [{ ...photo, entryId }])
}

/** Moves the photos of the new entry's draft to the stored entry `entryId`. */
export async function updateDraftPhotoEntry(executor: SqlExecutor, entryId: string) {
  await executor.runStatement('UPDATE journal_photos SET entry_id = ? WHERE entry_id IS NULL', [entryId])
}

export function deleteJournalPhotoRow(executor: SqlExecutor, photoId: string) {
  return deleteRow(executor, 'journal_photos', photoId)
}

/** Returns the deleted photos. */
export function deleteJournalPhotoRows(executor: SqlExecutor, entryId: string | null) {
  return executor.listRows<Photo>('DELETE FROM journal_photos WHERE entry_id IS ? RETURNING id, path', [entryId])
}

import type { Note } from '@/domain/notes/note'
import type { Photo } from '@/domain/photo'
import type { ServiceContext } from '@/services/dependencies'
import { deleteNotePhotoRow, deleteNoteRow, findNote, insertNotePhoto, upsertNote } from '@/db/notes/notes'
import { commitWrite } from '@/services/commit-write'
import { deletePhotoFiles, storePhoto } from '@/services/photos'
/** Also stores `note`, which has no row yet when it is new and blank. */
export async function addNotePhotos(context: ServiceContext, { note, sourceUris }: { note: Note, sourceUris: string[] }) {
  await upsertNote(context.database, note)
  for (const sourceUri of sourceUris) {
    await storePhoto(context, sourceUri, photo =>
      commitWrite(context, ['notes'], transaction => insertNotePhoto(transaction, note.id, photo)))
  }
}

export async function deleteNotePhoto(context: ServiceContext, photo: Photo) {
  await commitWrite(context, ['notes'], transaction => deleteNotePhotoRow(transaction, photo.id))
  await deletePhotoFiles(context, [photo])
}

/** Also deletes its photos. */
export async function deleteNote(context: ServiceContext, noteId: string) {
  const note = await findNote(context.database, noteId)
  await commitWrite(context, ['notes'], transaction => deleteNoteRow(transaction, noteId))
  await deletePhotoFiles(context, note?.photos ?? [])
}

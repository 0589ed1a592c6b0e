import type { NoteFilter } from '@/db/notes/notes'
import type { NoteKind, NoteWithPhotos } from '@/domain/notes/note'
import { findNote, listNotePage, upsertNote } from '@/db/notes/notes'
import { rootKeys } from '@/lib/query-keys'
import { addNotePhotos, deleteNote, deleteNotePhoto } from '@/services/notes/notes'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery, useServiceMutation } from './base'

const noteKeys = {
  list: (filter: NoteFilter) => [...rootKeys.notes, 'list', filter],
  detail: (noteId: string) => [...rootKeys.notes, 'detail', noteId],
}

export function useNotesQuery(filter: NoteFilter) {
  return usePagedQuery<NoteWithPhotos>(noteKeys.list(filter), (database, lastNote) => listNotePage(database, filter, lastNote))
}

/** The stored note, or a blank one of `kind`. */
export function useNoteQuery(noteId: string, kind: NoteKind) {
  const blankNote: NoteWithPhotos = { id: noteId, kind, text: '', isPinned: false, updatedAt: 0, photos: [] }
  return useDatabaseQuery(noteKeys.detail(noteId), async database => await findNote(database, noteId) ?? blankNote)
}

export function useSaveNoteMutation() {
  return useDatabaseMutation(upsertNote, ['notes'])
}

export function useDeleteNoteMutation() {
  return useServiceMutation(deleteNote)
}

export function useAddNotePhotosMutation() {
  return useServiceMutation(addNotePhotos)
}

export function useDeleteNotePhotoMutation() {
  return useServiceMutation(deleteNotePhoto)
}

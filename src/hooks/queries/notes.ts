import type { NoteFilter } from '@/db/notes/notes'
import type { Note, NoteKind } from '@/domain/notes/note'
import { deleteNote, findNote, listNotePage, upsertNote } from '@/db/notes/notes'
import { rootKeys } from '@/lib/query-keys'
import { useDatabaseMutation, useDatabaseQuery, usePagedQuery } from './base'

const noteKeys = {
  list: (filter: NoteFilter) => [...rootKeys.notes, 'list', filter],
  detail: (noteId: string) => [...rootKeys.notes, 'detail', noteId],
}

export function useNotesQuery(filter: NoteFilter) {
  return usePagedQuery<Note>(noteKeys.list(filter), (database, lastNote) => listNotePage(database, filter, lastNote))
}

/** The stored note, or a blank one of `kind`. */
export function useNoteQuery(noteId: string, kind: NoteKind) {
  const blankNote: Note = { id: noteId, kind, text: '', isPinned: false, updatedAt: 0 }
  return useDatabaseQuery(noteKeys.detail(noteId), async database => await findNote(database, noteId) ?? blankNote)
}

/** Saving blank text deletes the note, so that no empty one remains, even after a force-quit. */
export function useSaveNoteMutation() {
  return useDatabaseMutation(
    (transaction, note: Note) => note.text.trim() === '' ? deleteNote(transaction, note.id) : upsertNote(transaction, note),
    ['notes'],
  )
}

export function useDeleteNoteMutation() {
  return useDatabaseMutation(deleteNote, ['notes'])
}

export interface NotesRouteParams {
  Notes: undefined
  /** An unknown `noteId` starts a note of `kind`. */
  NoteEditor: { noteId: string, kind: 'note' | 'idea' }
}

import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { Note, NoteKind, NoteWithPhotos } from '@/domain/notes/note'
import type { Photo } from '@/domain/photo'
import { buildSearchConditions, listPageRows } from '@/db/paging'
import { deleteRow, insertRows, upsertRows } from '@/db/rows'
import { splitNoteText } from '@/domain/notes/note'
import { normalizeText } from '@/domain/text'

const SELECT_NOTES = `
  SELECT id, kind, text, is_pinned AS isPinned, updated_at AS updatedAt, (
    SELECT json_group_array(json_object('id', id, 'path', path) ORDER BY rowid) FROM note_photos WHERE note_id = notes.id
  ) AS photos
  FROM notes`

export interface NoteFilter {
  /** null lists both kinds. */
  kind: NoteKind | null
  searchText: string
}

function parseNoteRow(row: SqlRow<NoteWithPhotos>): NoteWithPhotos {
  return { ...row, isPinned: row.isPinned === 1, photos: JSON.parse(row.photos) }
}

/** Pinned notes first, then the most recently edited. */
export async function listNotePage(executor: SqlExecutor, { kind, searchText }: NoteFilter, lastNote: Note | null) {
  const kindConditions = kind === null ? [] : [{ sql: 'kind = ?', params: [kind] }]
  const rows = await listPageRows<SqlRow<NoteWithPhotos>>(executor, {
    tableName: 'notes',
    selectSql: SELECT_NOTES,
    conditions: [...kindConditions, ...buildSearchConditions(searchText)],
    sortColumns: ['is_pinned', 'updated_at'],
    direction: 'DESC',
    lastRow: lastNote,
  })
  return rows.map(parseNoteRow)
}

export async function findNote(executor: SqlExecutor, noteId: string): Promise<NoteWithPhotos | null> {
  const row = await executor.findRow<SqlRow<NoteWithPhotos>>(`${SELECT_NOTES} WHERE id = ?`, [noteId])
  return row && parseNoteRow(row)
}

export function upsertNote(executor: SqlExecutor, { id, kind, text, isPinned, updatedAt }: Note) {
  return upsertRows(executor, 'notes', [{ id, kind, text, isPinned, updatedAt, searchText: normalizeText(text) }])
}

export function deleteNoteRow(executor: SqlExecutor, noteId: string) {
  return deleteRow(executor, 'notes', noteId)
}

export function insertNotePhoto(executor: SqlExecutor, noteId: string, photo: Photo) {
  return insertRows(executor, 'note_photos', [{ ...photo, noteId }])
}

export function deleteNotePhotoRow(executor: SqlExecutor, photoId: string) {
  return deleteRow(executor, 'note_photos', photoId)
}

/** The titles of the notes that have a checklist item, most recently edited first. */
export async function listChecklistNames(executor: SqlExecutor) {
  const notes = await executor.listRows<Pick<Note, 'id' | 'text'>>(
    `SELECT id, text FROM notes WHERE text GLOB '*[☐☑]*' OR instr(text, '[ ]') ORDER BY updated_at DESC`,
  )
  return notes.map(({ id, text }) => ({ id, name: splitNoteText(text).title }))
}

import type { SqlExecutor } from '@/db/database'
import type { SqlRow } from '@/db/rows'
import type { Note, NoteKind } from '@/domain/notes/note'
import { buildSearchConditions, listPageRows } from '@/db/paging'
import { deleteRow, upsertRows } from '@/db/rows'
import { normalizeText } from '@/domain/text'

const SELECT_NOTES = 'SELECT id, kind, text, is_pinned AS isPinned, updated_at AS updatedAt FROM notes'

export interface NoteFilter {
  /** null lists both kinds. */
  kind: NoteKind | null
  searchText: string
}

function parseNoteRow(row: SqlRow<Note>): Note {
  return { ...row, isPinned: row.isPinned === 1 }
}

/** Pinned notes first, then the most recently edited. */
export async function listNotePage(executor: SqlExecutor, { kind, searchText }: NoteFilter, lastNote: Note | null) {
  const kindConditions = kind === null ? [] : [{ sql: 'kind = ?', params: [kind] }]
  const rows = await listPageRows<SqlRow<Note>>(executor, {
    tableName: 'notes',
    selectSql: SELECT_NOTES,
    conditions: [...kindConditions, ...buildSearchConditions(searchText)],
    sortColumns: ['is_pinned', 'updated_at'],
    direction: 'DESC',
    lastRow: lastNote,
  })
  return rows.map(parseNoteRow)
}

export async function findNote(executor: SqlExecutor, noteId: string): Promise<Note | null> {
  const row = await executor.findRow<SqlRow<Note>>(`${SELECT_NOTES} WHERE id = ?`, [noteId])
  return row && parseNoteRow(row)
}

export function upsertNote(executor: SqlExecutor, note: Note) {
  return upsertRows(executor, 'notes', [{ ...note, searchText: normalizeText(note.text) }])
}

export function deleteNote(executor: SqlExecutor, noteId: string) {
  return deleteRow(executor, 'notes', noteId)
}

export const NOTE_KINDS = ['note', 'idea'] as const
export type NoteKind = typeof NOTE_KINDS[number]

export const MAX_NOTE_TEXT_LENGTH = 50_000

export interface Note {
  id: string
  kind: NoteKind
  text: string
  isPinned: boolean
  updatedAt: number
}

/** The first line that is not blank is the title. */
export function splitNoteText(text: string): { title: string, body: string } {
  const [title = '', ...bodyLines] = text.trim().split('\n')
  return { title, body: bodyLines.join('\n').trim() }
}

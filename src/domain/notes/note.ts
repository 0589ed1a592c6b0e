import type { Photo } from '@/domain/photo'

export const NOTE_KINDS = ['note', 'idea'] as const
export type NoteKind = typeof NOTE_KINDS[number]

export const MAX_NOTE_TEXT_LENGTH = 50_000
export const MAX_NOTE_PHOTO_COUNT = 20

// More than a card shows. Native text layout and screen readers process the whole string, even when it is clipped.
const MAX_PREVIEW_LENGTH = 400

export interface Note {
  id: string
  kind: NoteKind
  text: string
  isPinned: boolean
  updatedAt: number
}

export interface NoteWithPhotos extends Note {
  photos: Photo[]
}

/** The first line that is not blank is the title. Text beyond `MAX_PREVIEW_LENGTH` is left out. */
export function splitNoteText(text: string): { title: string, body: string } {
  const [title = '', ...bodyLines] = text.trim().slice(0, MAX_PREVIEW_LENGTH).split('\n')
  return { title, body: bodyLines.join('\n').trim() }
}

import type { SwatchName } from '@/config/tokens'
import type { LocalDate } from '@/domain/date'
import type { FieldSchemas } from '@/domain/field-schemas'
import { z } from 'zod'

export const MOODS = [1, 2, 3, 4, 5] as const
export type Mood = typeof MOODS[number]

export const MOOD_SWATCHES: Record<Mood, SwatchName> = { 1: 'red', 2: 'yellow', 3: 'purple', 4: 'blue', 5: 'green' }

export const MAX_ENTRY_LENGTH = 20_000
export const MAX_JOURNAL_PHOTO_COUNT = 10

export interface JournalEntry {
  id: string
  date: LocalDate
  minuteOfDay: number
  mood: Mood
  text: string
  tagIds: string[]
}

export interface StoredJournalEntry extends JournalEntry {
  photoPaths: string[]
}

/** An entry must match every field that is set. */
export interface JournalFilter {
  searchText?: string
  mood?: Mood
  tagId?: string
}

/** Unsaved input of the editor. */
export interface JournalDraft extends Omit<JournalEntry, 'id' | 'mood'> {
  /** null for a new entry. */
  entryId: string | null
  mood: Mood | null
}

export interface DailyMood {
  date: LocalDate
  /** The mean of the day's entries. */
  averageMood: number
}

export function roundMood(averageMood: number): Mood {
  return Math.round(averageMood) as Mood
}

export function createJournalEntrySchema({ optionalText, t }: FieldSchemas) {
  return z.object({
    date: z.string(),
    minuteOfDay: z.number(),
    mood: z.literal(MOODS).nullable().pipe(z.literal(MOODS, t('form.noMood', { ns: 'journal' }))),
    text: optionalText(MAX_ENTRY_LENGTH),
    tagIds: z.array(z.string()),
  })
}

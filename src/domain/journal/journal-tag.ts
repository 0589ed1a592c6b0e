import type { Translate } from '@/domain/translate'

export const DEFAULT_TAG_IDS = ['family', 'friends', 'work', 'study', 'exercise', 'outdoors', 'rest', 'goodSleep'] as const

export interface JournalTag {
  id: string
  name: string
}

/** A default tag has no name until the user renames it. */
export type StoredJournalTag = JournalTag | { id: typeof DEFAULT_TAG_IDS[number], name: null }

export type TagMood = StoredJournalTag & { averageMood: number, entryCount: number }

export function getTagName(tag: StoredJournalTag, t: Translate): string {
  return tag.name === null ? t(`tags.defaults.${tag.id}`, { ns: 'journal' }) : tag.name
}

import type { RouteTarget } from '@/config/routes'
import type { LocalDate } from '@/domain/date'

/** In the order of their groups. */
const SEARCH_KINDS = [
  'note',
  'journalEntry',
  'task',
  'event',
  'exam',
  'assignment',
  'habit',
  'goal',
  'trip',
  'expense',
  'workout',
  'exercise',
] as const
export type SearchKind = typeof SEARCH_KINDS[number]

export interface TextSegment {
  text: string
  isMatch: boolean
}

export interface SearchResult {
  id: string
  kind: SearchKind
  /** The cursor of a paged search of one kind. */
  resultIndex: number
  title: TextSegment[]
  /** The part of the item's other text around its first match. */
  excerpt: TextSegment[]
  date: LocalDate | null
  target: RouteTarget
}

export interface SearchGroup {
  id: SearchKind
  results: SearchResult[]
  hasMore: boolean
}

export function listSearchableKinds(state: { isStudiesHidden: boolean, isJournalLocked: boolean }): SearchKind[] {
  return SEARCH_KINDS
    .filter(kind => !(state.isStudiesHidden && (kind === 'exam' || kind === 'assignment')))
    .filter(kind => !(state.isJournalLocked && kind === 'journalEntry'))
}

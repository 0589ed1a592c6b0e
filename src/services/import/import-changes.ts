import type { ImportSource } from '@/domain/import/import'
import type { DataChange } from '@/lib/data-change'

/** What storing or undoing an import from `source` changes. */
export function listImportChanges(source: ImportSource | null): DataChange[] {
  switch (source) {
    case 'loop': return ['imports', 'habits']
    case 'daylio': return ['imports', 'journalEntries']
    case 'splitwise': return ['imports', 'trips', 'tripQueue']
    case 'icalendar': return ['imports', 'events', 'school']
    // A workout whose time the user has edited can have logged a habit.
    default: return ['imports', 'exercises', 'finishedWorkouts', 'cardio', 'habits']
  }
}

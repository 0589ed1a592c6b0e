export const WORKOUT_SOURCES = ['strong', 'hevy', 'fitnotes'] as const
export const IMPORT_SOURCES = [...WORKOUT_SOURCES, 'loop', 'daylio', 'splitwise', 'icalendar'] as const

export type WorkoutSource = typeof WORKOUT_SOURCES[number]
export type ImportSource = typeof IMPORT_SOURCES[number]

export const IMPORT_COUNT_NAMES = [
  'workouts',
  'updatedWorkouts',
  'sets',
  'cardio',
  'exercises',
  'habits',
  'habitLogs',
  'habitSkips',
  'habitNotes',
  'entries',
  'tags',
  'expenses',
  'repayments',
  'members',
  'series',
  'events',
  'classes',
  'holidays',
] as const

/** What an import adds. */
export type ImportCounts = Partial<Record<typeof IMPORT_COUNT_NAMES[number], number>>

export interface StoredImport {
  id: string
  /** null for the workouts that release 1.0 imported, which form one import. */
  source: ImportSource | null
  fileName: string
  importedAt: number | null
  counts: ImportCounts
}

/** Resolves with the next part of a file's text, or with null at its end. */
export type ChunkReader = () => Promise<string | null>

/** A file whose first chunk has been read. `readChunk` starts with that chunk again. */
export interface TextFile {
  firstChunk: string
  readChunk: ChunkReader
}

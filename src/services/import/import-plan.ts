import type { RouteTarget } from '@/config/routes'
import type { SqlExecutor } from '@/db/database'
import type { ImportRecord, ImportRecordKind } from '@/db/import/import-records'
import type { DerivedTerm } from '@/domain/import/calendar/derive-timetable'
import type { ImportCounts } from '@/domain/import/import'
import type { SkipLog } from '@/domain/import/import-error'
import type { ExerciseMatch } from '@/domain/import/workouts/match-exercises'
import type { ImportUnits } from '@/domain/import/workouts/set-mapping'
import type { Mood } from '@/domain/journal/journal-entry'

/** The user's answers to the questions of a plan. */
export interface ImportChoices extends Partial<ImportUnits> {
  /** The ID of an exercise, or null for a custom one, by the name in the file. */
  exerciseIds?: Record<string, string | null>
  /** By lower-case label. */
  moods?: Record<string, Mood>
  shouldCreateTimetable?: boolean
  shouldRestoreDeleted?: boolean
}

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void

export interface ImportWriter {
  transaction: SqlExecutor
  /** Lists stored rows, so that an undo deletes them and a later import recognises them. */
  insertRecords: (kind: ImportRecordKind, records: ImportRecord[]) => Promise<void>
  /** Reports the progress and yields to the UI after each batch. */
  storeInBatches: <Item>(
    items: readonly Item[],
    storeBatch: (batch: Item[]) => Promise<void>,
    batchSize?: number,
  ) => Promise<void>
}

/** A unit that the file does not state, with a value from which the user can recognise it. */
export interface UnitQuestion {
  unitName: keyof ImportUnits
  exerciseName: string
  value: number
}

export interface PlannedMatch extends ExerciseMatch {
  newSetCount: number
}

/** What one format's planner decides. */
export interface SourcePlan {
  counts: ImportCounts
  /** The workouts, days, entries, expenses or events that are already stored. */
  duplicateCount: number
  /** The items that an earlier import stored and the user has deleted. Only `shouldRestoreDeleted` stores them again. */
  deletedCount: number
  skipLog: SkipLog
  /** The screen that shows the result. */
  target: RouteTarget
  /** True until the user has chosen every unit and mood that the file leaves open. */
  hasOpenQuestions?: boolean
  unitQuestions?: UnitQuestion[]
  exerciseMatches?: PlannedMatch[]
  unknownMoods?: { label: string, entryCount: number }[]
  derivedTerms?: DerivedTerm[]
  /** Translated remarks on the result. */
  notices?: string[]
  storeRows: (writer: ImportWriter) => Promise<void>
}

import type { SkipReason } from './import-error'
import type { ImportedSet, ImportUnits } from './row-parser'
import { MS_PER_MINUTE } from '@/domain/date'
import { parseCsvTable, readCell } from './csv-table'
import { InvalidRowError } from './import-error'
import { createRowParser, getRowKind, readNote } from './row-parser'

export interface ImportedWorkout {
  /** '' when the format has none. */
  name: string
  note: string
  startedAt: number
  endedAt: number
  sets: ImportedSet[]
}

export interface SkippedRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number
  reason: SkipReason
  value: string
}

export interface ParsedWorkoutCsv {
  /** In the order of the file. */
  workouts: ImportedWorkout[]
  skippedRows: SkippedRow[]
  appName: string
  /** The entries of `units` that were used, because the file states no unit for some value. */
  assumedUnits: (keyof ImportUnits)[]
}

/** Ignores the seconds of `startedAt`, which a spreadsheet drops. */
function toWorkoutKey({ startedAt, name }: Pick<ImportedWorkout, 'startedAt' | 'name'>): string {
  return `${Math.floor(startedAt / MS_PER_MINUTE)} ${name}`
}

/** Parses a Strong, Hevy or FitNotes export. Throws a `UserFacingError` for a file that cannot be read as a whole. */
export function parseWorkoutCsv(text: string, units: ImportUnits): ParsedWorkoutCsv {
  const table = parseCsvTable(text)
  const { parseSet, parseWorkoutDetails, assumedUnits } = createRowParser(table, units)
  const workoutByKey = new Map<string, ImportedWorkout>()
  const skippedRows: SkippedRow[] = []

  function addSetRow(row: string[]) {
    const set = parseSet(row)
    const details = parseWorkoutDetails(row)
    const workoutKey = toWorkoutKey(details)
    const workout = workoutByKey.get(workoutKey) ?? { ...details, sets: [] }
    workout.note ||= details.note
    workout.sets.push(set)
    workoutByKey.set(workoutKey, workout)
  }

  function addNoteRow(row: string[]) {
    const exerciseName = readCell(table, row, 'exerciseName')
    const workout = workoutByKey.get(toWorkoutKey(parseWorkoutDetails(row)))
    const firstSet = workout?.sets.find(set => set.exerciseName === exerciseName)
    if (!firstSet)
      throw new InvalidRowError('emptySet', exerciseName)
    firstSet.note = `${firstSet.note}\n${readNote(table, row, 'note')}`.trim()
  }

  function addOrSkipRow(addRow: (row: string[]) => void, row: string[], rowIndex: number) {
    try {
      addRow(row)
    }
    catch (error) {
      if (!(error instanceof InvalidRowError))
        throw error
      skippedRows.push({ rowNumber: table.firstRowNumber + rowIndex, reason: error.reason, value: error.value })
    }
  }

  // A note row can precede the sets that it belongs to, so note rows are added last.
  const noteRowByIndex = new Map<number, string[]>()
  table.rows.forEach((row, rowIndex) => {
    const rowKind = getRowKind(table, row)
    if (rowKind === 'note')
      noteRowByIndex.set(rowIndex, row)
    else if (rowKind === 'set' && row.some(cell => cell.trim() !== ''))
      addOrSkipRow(addSetRow, row, rowIndex)
  })
  noteRowByIndex.forEach((row, rowIndex) => addOrSkipRow(addNoteRow, row, rowIndex))
  return { workouts: [...workoutByKey.values()], skippedRows, appName: table.appName, assumedUnits: [...assumedUnits] }
}

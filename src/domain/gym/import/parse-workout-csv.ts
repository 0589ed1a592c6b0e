import type { SkipReason } from './import-error'
import type { ImportedSet, ImportUnits } from './row-parser'
import { parseCsvTable } from './csv-table'
import { InvalidRowError } from './import-error'
import { createRowParser } from './row-parser'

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

/** Parses a Strong, Hevy or FitNotes export. Throws a `UserFacingError` for a file that cannot be read as a whole. */
export function parseWorkoutCsv(text: string, units: ImportUnits): ParsedWorkoutCsv {
  const table = parseCsvTable(text)
  const { parseSet, parseWorkoutDetails, assumedUnits } = createRowParser(table, units)
  const workoutByKey = new Map<string, ImportedWorkout>()
  const skippedRows: SkippedRow[] = []

  function addRow(row: string[]) {
    const set = parseSet(row)
    if (!set)
      return
    const details = parseWorkoutDetails(row)
    const workoutKey = `${details.startedAt} ${details.name}`
    const workout = workoutByKey.get(workoutKey) ?? { ...details, sets: [] }
    workout.note ||= details.note
    workout.sets.push(set)
    workoutByKey.set(workoutKey, workout)
  }

  table.rows.forEach((row, rowIndex) => {
    try {
      if (row.some(cell => cell.trim() !== ''))
        addRow(row)
    }
    catch (error) {
      if (!(error instanceof InvalidRowError))
        throw error
      skippedRows.push({ rowNumber: table.firstRowNumber + rowIndex, reason: error.reason, value: error.value })
    }
  })
  return { workouts: [...workoutByKey.values()], skippedRows, appName: table.appName, assumedUnits: [...assumedUnits] }
}

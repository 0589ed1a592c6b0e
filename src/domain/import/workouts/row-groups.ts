import type { ImportedSet, SetRun, SourceExercise } from './imported-set'
import type { RowParser } from './row-parser'
import type { WorkoutColumns } from './workout-columns'
import type { CsvLine, CsvRow } from '@/domain/import/csv-table'
import type { SkipLog } from '@/domain/import/import-error'
import { toLiteralNameKey } from '@/domain/gym/exercise-names'
import { readCell, validateCellCount } from '@/domain/import/csv-table'
import { assertWithinCountLimit, InvalidRowError, logSkippedRow } from '@/domain/import/import-error'
import { addToUnitlessTotals, createSourceExercise, listSetRuns } from './imported-set'
import { copyStrings, packSets } from './packed-sets'
import { readName, readNote } from './row-parser'

/** Consecutive rows of one workout. */
export interface RowGroup extends ReturnType<RowParser['parseWorkoutCells']> {
  rowNumber: number
  note: string
  setCount: number
  packedSets: string
  packedRuns: string
  /** Strong's rows that hold only a note on an exercise. */
  noteRows: { rowNumber: number, nameIndex: number, note: string }[]
}

const MAX_EXERCISE_NAME_COUNT = 2000

/** Splits `rows` wherever the start or the name of the workout changes. */
export function splitByWorkout(rows: readonly CsvRow[], { start, workoutName }: WorkoutColumns): CsvRow[][] {
  const nameIndex = workoutName < 0 ? start : workoutName
  const groups: CsvRow[][] = []
  let previousCells: string[] | undefined
  for (const row of rows) {
    if (!previousCells || row.cells[start] !== previousCells[start] || row.cells[nameIndex] !== previousCells[nameIndex])
      groups.push([])
    groups.at(-1)!.push(row)
    previousCells = row.cells
  }
  return groups
}

/** `parseGroup` adds the exercises that it finds to `sourceExercises`, and the rows that it cannot read to `skipLog`. */
export function createGroupParser(header: CsvLine, columns: WorkoutColumns, skipLog: SkipLog) {
  const sourceExercises: SourceExercise[] = []
  const indexByName = new Map<string, number>()

  function addName(cells: readonly string[]): number {
    const [name, category] = copyStrings([readName(cells, columns.exerciseName), readName(cells, columns.category)] as const)
    if (name === '')
      throw new InvalidRowError('missingExercise', '')
    const id = toLiteralNameKey(name)
    if (!sourceExercises.some(exercise => exercise.id === id))
      sourceExercises.push(createSourceExercise(id, name, category))
    const nameIndex = sourceExercises.findLastIndex(exercise => exercise.id === id)
    indexByName.set(name, nameIndex)
    assertWithinCountLimit('exercises', indexByName.size, MAX_EXERCISE_NAME_COUNT)
    return nameIndex
  }

  function addShape([nameIndex, shape]: SetRun) {
    const { shapes } = sourceExercises[nameIndex]!
    if (!shapes.includes(shape))
      shapes.push(shape)
  }

  function parseGroup(rows: readonly CsvRow[], { getRowKind, parseSet, parseWorkoutCells }: RowParser): RowGroup {
    const workoutCells = parseWorkoutCells(rows[0]!.cells)
    const sets: ImportedSet[] = []
    const noteRows: RowGroup['noteRows'] = []
    let note = ''

    function addRow({ rowNumber, cells }: CsvRow) {
      const rowKind = getRowKind(cells)
      if (rowKind === 'rest')
        return
      validateCellCount(cells, header)
      const nameIndex = indexByName.get(readCell(cells, columns.exerciseName)) ?? addName(cells)
      note ||= readNote(cells, columns.workoutNote)
      if (rowKind === 'note')
        noteRows.push({ rowNumber, nameIndex, note: readNote(cells, columns.note) })
      else
        sets.push(parseSet(cells, nameIndex))
    }

    for (const row of rows) {
      try {
        addRow(row)
      }
      catch (error) {
        logSkippedRow(skipLog, row.rowNumber, error)
      }
    }
    const runs = listSetRuns(sourceExercises, sets)
    runs.forEach(addShape)
    addToUnitlessTotals(sourceExercises, sets)
    const details = copyStrings({ ...workoutCells, rowNumber: rows[0]!.rowNumber, note, noteRows })
    return { ...details, setCount: sets.length, packedSets: packSets(sets), packedRuns: JSON.stringify(runs) }
  }

  return { parseGroup, sourceExercises }
}

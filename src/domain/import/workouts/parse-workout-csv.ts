import type { ImportedSet, SourceExercise } from './imported-set'
import type { RowGroup } from './row-groups'
import type { WorkoutColumns } from './workout-columns'
import type { LocalDate } from '@/domain/date'
import type { CsvRow, CsvTable } from '@/domain/import/csv-table'
import type { WorkoutSource } from '@/domain/import/import'
import type { SkipLog } from '@/domain/import/import-error'
import { clamp } from 'es-toolkit/math/clamp'
import { sumBy } from 'es-toolkit/math/sumBy'
import { getMinuteOfDay, MS_PER_MINUTE, MS_PER_SECOND, toLocalDate } from '@/domain/date'
import { MAX_EXERCISE_COUNT, SET_COUNT_RULE, WORKOUT_DURATION_MIN_RULE } from '@/domain/gym/workout'
import { readCell } from '@/domain/import/csv-table'
import { assertNotFuture, createDateParser } from '@/domain/import/date-parser'
import { assertWithinCountLimit, createSkipLog, InvalidRowError, logSkippedRow, processOrSkipRow } from '@/domain/import/import-error'
import { inferDecimalSeparator } from '@/domain/import/quantity-parser'
import { forEachYielding } from '@/lib/yield'
import { listSetRuns } from './imported-set'
import { packSets, unpackSets } from './packed-sets'
import { createGroupParser, splitByWorkout } from './row-groups'
import { createRowParser, joinSplitName } from './row-parser'
import { detectWorkoutSource, findWorkoutColumns, validateWorkoutColumns } from './workout-columns'

export interface ImportedWorkout {
  /** The name and the local start to the minute, because a spreadsheet drops seconds and the time zone can change. */
  sourceKey: string
  /** Of its first row. */
  rowNumber: number
  /** '' when the format has none. */
  name: string
  note: string
  startedAt: number
  endedAt: number
  setCount: number
  packedSets: string
  /** Its `SetRun`s as JSON. */
  packedRuns: string
}

export interface WorkoutFile {
  source: WorkoutSource
  /** In the order of the file. */
  workouts: ImportedWorkout[]
  sourceExercises: SourceExercise[]
  skipLog: SkipLog
}

const MAX_WORKOUT_COUNT = 60_000

function listNumberCells(rows: readonly CsvRow[], { weight, distance, rpe }: WorkoutColumns): string[] {
  return rows.flatMap(({ cells }) => [readCell(cells, weight), readCell(cells, distance), readCell(cells, rpe)])
}

async function readRowGroups({ header, readRows }: CsvTable, source: WorkoutSource, skipLog: SkipLog) {
  const columns = findWorkoutColumns(header)
  const { parseGroup, sourceExercises } = createGroupParser(header, columns, skipLog)
  const groups: RowGroup[] = []
  let decimalSeparator = ''
  for (let rows = await readRows(); rows; rows = await readRows()) {
    if (source === 'fitnotes')
      rows.forEach(row => row.cells = joinSplitName(row.cells, header, columns))
    decimalSeparator ||= inferDecimalSeparator(listNumberCells(rows, columns), header.delimiter)
    // A parser per chunk bounds the size of its caches.
    const rowParser = createRowParser(header, columns, decimalSeparator)
    await forEachYielding(splitByWorkout(rows, columns), groupRows =>
      processOrSkipRow(skipLog, groupRows[0]!.rowNumber, () => groups.push(parseGroup(groupRows, rowParser))))
    assertWithinCountLimit('workouts', groups.length, MAX_WORKOUT_COUNT)
  }
  return { groups, sourceExercises }
}

/** Appends each note row to the first set of its exercise. */
function joinSets(groups: readonly RowGroup[], { sourceExercises, skipLog }: WorkoutFile): ImportedSet[] {
  const sets = groups.flatMap(group => unpackSets(group.packedSets))
  for (const { rowNumber, nameIndex, note } of groups.flatMap(group => group.noteRows)) {
    const firstSet = sets.find(set => set.nameIndex === nameIndex)
    if (firstSet)
      firstSet.note = `${firstSet.note}\n${note}`.trim()
    else
      logSkippedRow(skipLog, rowNumber, new InvalidRowError('emptySet', sourceExercises[nameIndex]!.name))
  }
  return sets
}

function joinGroups(sourceKey: string, groups: RowGroup[], file: WorkoutFile, parseDate: (text: string) => number) {
  const { rowNumber, name, startText, endText, durationSec, packedSets, packedRuns, noteRows } = groups[0]!
  const startedAt = parseDate(startText)
  const endedAt = endText ? parseDate(endText) : startedAt + durationSec * MS_PER_SECOND
  const setCount = sumBy(groups, group => group.setCount)
  if (setCount > MAX_EXERCISE_COUNT * SET_COUNT_RULE.max)
    throw new InvalidRowError('tooManySets', toLocalDate(startedAt))
  const joinedSets = groups.length > 1 || noteRows.length > 0 ? joinSets(groups, file) : null
  return {
    sourceKey,
    rowNumber,
    name,
    note: groups.find(group => group.note !== '')?.note ?? '',
    startedAt,
    endedAt: clamp(endedAt, startedAt, startedAt + WORKOUT_DURATION_MIN_RULE.max * MS_PER_MINUTE),
    setCount,
    packedSets: joinedSets ? packSets(joinedSets) : packedSets,
    packedRuns: joinedSets ? JSON.stringify(listSetRuns(file.sourceExercises, joinedSets)) : packedRuns,
  }
}

/** Parses a Strong, Hevy or FitNotes export. They differ only in their columns. */
export async function parseWorkoutCsv(table: CsvTable, todayDate: LocalDate): Promise<WorkoutFile> {
  const columns = findWorkoutColumns(table.header)
  const source = detectWorkoutSource(columns)
  validateWorkoutColumns(source, columns)
  const skipLog = createSkipLog()
  const { groups, sourceExercises } = await readRowGroups(table, source, skipLog)

  const parseDate = createDateParser(groups.map(group => group.startText))
  const groupsByKey = new Map<string, RowGroup[]>()
  await forEachYielding(groups, group => processOrSkipRow(skipLog, group.rowNumber, () => {
    if (group.setCount + group.noteRows.length === 0)
      return
    const startedAt = parseDate(group.startText)
    const date = toLocalDate(startedAt)
    assertNotFuture(date, todayDate)
    const sourceKey = `${date} ${getMinuteOfDay(startedAt)} ${group.name}`
    groupsByKey.set(sourceKey, groupsByKey.get(sourceKey)?.concat(group) ?? [group])
  }))

  const file: WorkoutFile = { source, workouts: [], sourceExercises, skipLog }
  await forEachYielding(groupsByKey, ([sourceKey, keyGroups]) => processOrSkipRow(skipLog, keyGroups[0]!.rowNumber, () => {
    const workout = joinGroups(sourceKey, keyGroups, file, parseDate)
    if (workout.setCount > 0)
      file.workouts.push(workout)
  }))
  return file
}

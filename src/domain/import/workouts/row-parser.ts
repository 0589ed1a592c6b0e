import type { ImportedSet } from './imported-set'
import type { WorkoutColumns } from './workout-columns'
import type { SetType } from '@/domain/gym/workout'
import type { CsvLine } from '@/domain/import/csv-table'
import { memoize } from 'es-toolkit/function/memoize'
import { mapValues } from 'es-toolkit/object/mapValues'
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/config/limits'
import { REPS_RULE, WEIGHT_RULE } from '@/domain/gym/workout'
import { readCell } from '@/domain/import/csv-table'
import { InvalidRowError } from '@/domain/import/import-error'
import { createQuantityParser } from '@/domain/import/quantity-parser'
import { convertToKg, convertToMeters } from '@/domain/units'
import { getHeaderUnit } from './workout-columns'

const ABSENT_COLUMN_INDEX = 1_000_000
const KG_PER_LB = convertToKg(1, 'lb')
const METERS_PER_MILE = convertToMeters(1, 'mi')
const UNIT_FACTORS = {
  weight: new Map([['kg', 1], ['kgs', 1], ['lb', KG_PER_LB], ['lbs', KG_PER_LB]]),
  distance: new Map([
    ['m', 1],
    ['meters', 1],
    ['km', 1000],
    ['ft', 0.3048],
    ['mi', METERS_PER_MILE],
    ['mi.', METERS_PER_MILE],
    ['miles', METERS_PER_MILE],
  ]),
}

const SET_TYPE_BY_LABEL = new Map<string, SetType>([
  ['normal', 'normal'],
  ['w', 'warm-up'],
  ['warmup', 'warm-up'],
  ['d', 'drop'],
  ['dropset', 'drop'],
  ['f', 'failure'],
  ['é', 'failure'],
  ['failure', 'failure'],
])
/** Strong writes these labels in the set order column of a row that is not a set. */
const ROW_KIND_BY_LABEL = new Map<string, 'rest' | 'note'>([
  ['rest timer', 'rest'],
  ['ruhezeit', 'rest'],
  ['note', 'note'],
  ['notiz', 'note'],
])

/** FitNotes does not quote names, so a comma in one splits it and shifts text into the weight column. */
export function joinSplitName(cells: string[], header: CsvLine, columns: WorkoutColumns): string[] {
  const surplusCount = cells.length - header.cells.length
  if (surplusCount <= 0 || !/\p{L}/u.test(readCell(cells, columns.weight)))
    return cells
  const endIndex = columns.exerciseName + surplusCount + 1
  const name = cells.slice(columns.exerciseName, endIndex).join(',')
  return [...cells.slice(0, columns.exerciseName), name, ...cells.slice(endIndex)]
}

export function readName(cells: readonly string[], columnIndex: number): string {
  const name = readCell(cells, columnIndex)
  if (name.length > MAX_NAME_LENGTH)
    throw new InvalidRowError('longName', name)
  return name
}

/** Strong and Hevy write a line break as a backslash and `n`. */
export function readNote(cells: readonly string[], columnIndex: number): string {
  const text = readCell(cells, columnIndex)
  const note = text && text.replaceAll('\\n', '\n').trim()
  if (note.length > MAX_NOTE_LENGTH)
    throw new InvalidRowError('longNote', note)
  return note
}

function parseSetType(cell = ''): SetType {
  const label = cell.trim()
  const setType = /^[\d.,]*$/.test(label) ? 'normal' : SET_TYPE_BY_LABEL.get(label.toLowerCase())
  if (!setType)
    throw new InvalidRowError('unknownSetType', label)
  return setType
}

/** Converts to kg or metres. A value without a unit stays as it is. */
function convertMeasure(value: number | null, unit: string, factorByUnit: ReadonlyMap<string, number>): number | null {
  if (value === null || unit === '')
    return value
  const factor = factorByUnit.get(unit.toLowerCase())
  if (factor === undefined)
    throw new InvalidRowError('unknownUnit', unit)
  return value * factor
}

function isEmptySet({ reps, durationSec, distance }: ImportedSet): boolean {
  return reps === null && durationSec === null && distance === null
}

function validateWeight({ weight, reps }: ImportedSet) {
  if (weight === null)
    return
  if (Math.abs(weight) > WEIGHT_RULE.max)
    throw new InvalidRowError('invalidWeight', String(Math.round(weight)))
  // Only a set with reps can be assisted.
  if (weight < 0 && reps === null)
    throw new InvalidRowError('invalidNumber', String(weight))
}

function validateRepsAndRpe({ reps, rpe }: ImportedSet) {
  if (reps !== null && (!Number.isInteger(reps) || reps > REPS_RULE.max))
    throw new InvalidRowError('invalidReps', String(reps))
  if (rpe !== null && (rpe < 1 || rpe > 10))
    throw new InvalidRowError('invalidRpe', String(rpe))
}

/** Its functions cache the cells that they have read, and throw `InvalidRowError` for one that they cannot read. */
export function createRowParser(header: CsvLine, columns: WorkoutColumns, decimalSeparator: string) {
  const { parseSignedQuantity, parseQuantity, parseDurationSec } = createQuantityParser(decimalSeparator)
  const getSetType = memoize(parseSetType)
  const getLabelKind = memoize((label: string) => ROW_KIND_BY_LABEL.get(label.trim().toLowerCase()) ?? 'set')
  // `parseSet` indexes the cells directly, because a call per cell is slow without a JIT. So is a negative index.
  const indexes = mapValues(columns, columnIndex => columnIndex < 0 ? ABSENT_COLUMN_INDEX : columnIndex)
  const headerWeightUnit = getHeaderUnit(header, columns.weight)
  const headerDistanceUnit = getHeaderUnit(header, columns.distance)

  function parseSet(cells: readonly string[], nameIndex: number): ImportedSet {
    const weightUnit = cells[indexes.weightUnit]?.trim() || headerWeightUnit
    const distanceUnit = cells[indexes.distanceUnit]?.trim() || headerDistanceUnit
    const set = {
      nameIndex,
      setType: getSetType(cells[indexes.setOrder] ?? cells[indexes.setType]),
      weight: convertMeasure(parseSignedQuantity(cells[indexes.weight]), weightUnit, UNIT_FACTORS.weight),
      hasWeightUnit: weightUnit !== '',
      reps: parseQuantity(cells[indexes.reps]),
      durationSec: parseDurationSec(cells[indexes.setDuration]),
      distance: convertMeasure(parseQuantity(cells[indexes.distance]), distanceUnit, UNIT_FACTORS.distance),
      hasDistanceUnit: distanceUnit !== '',
      rpe: parseQuantity(cells[indexes.rpe]),
      note: cells[indexes.note] ? readNote(cells, columns.note) : '',
      supersetKey: cells[indexes.supersetKey] ? readName(cells, columns.supersetKey) : '',
    }
    if (isEmptySet(set))
      throw new InvalidRowError('emptySet', readCell(cells, columns.exerciseName))
    validateWeight(set)
    validateRepsAndRpe(set)
    return set
  }

  /** The dates stay text, because the order of day and month is known only at the end of the file. */
  function parseWorkoutCells(cells: readonly string[]) {
    return {
      name: readName(cells, columns.workoutName),
      startText: readCell(cells, columns.start),
      endText: readCell(cells, columns.end),
      durationSec: parseDurationSec(readCell(cells, columns.workoutDuration)) ?? 0,
    }
  }

  return { parseSet, parseWorkoutCells, getRowKind: (cells: readonly string[]) => getLabelKind(cells[indexes.setOrder] ?? '') }
}

export type RowParser = ReturnType<typeof createRowParser>

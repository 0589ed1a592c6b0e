import type { CsvTable, Field } from './csv-table'
import type { SetType, SetValues } from '@/domain/gym/workout'
import type { DistanceUnit, WeightUnit } from '@/domain/units'
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/config/limits'
import { MS_PER_SECOND } from '@/domain/date'
import { REPS_RULE, WEIGHT_RULE } from '@/domain/gym/workout'
import { convertToKg, convertToMeters } from '@/domain/units'
import { readCell } from './csv-table'
import { createDateParser } from './date-parser'
import { InvalidRowError } from './import-error'
import { createQuantityParser } from './quantity-parser'

/** The units of values for which the file states none. */
export interface ImportUnits {
  weightUnit: WeightUnit
  distanceUnit: DistanceUnit
}

export interface ImportedSet extends SetValues {
  exerciseName: string
  distanceM: number | null
  rpe: number | null
  note: string
  /** Equal for the exercises of one superset within a workout; '' for none. */
  supersetKey: string
  /** FitNotes' muscle group, or `Cardio`; '' in other formats. */
  category: string
}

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

export function getRowKind(table: CsvTable, row: string[]) {
  return ROW_KIND_BY_LABEL.get(readCell(table, row, 'setOrder').toLowerCase()) ?? 'set'
}

function readName(table: CsvTable, row: string[], field: Field): string {
  const name = readCell(table, row, field)
  if (name.length > MAX_NAME_LENGTH)
    throw new InvalidRowError('longName', name)
  return name
}

/** Strong and Hevy write a line break as a backslash and `n`. */
export function readNote(table: CsvTable, row: string[], field: Field): string {
  const note = readCell(table, row, field).replaceAll('\\n', '\n').trim()
  if (note.length > MAX_NOTE_LENGTH)
    throw new InvalidRowError('longNote', note)
  return note
}

function parseSetType(label: string): SetType {
  const setType = /^[\d.,]*$/.test(label) ? 'normal' : SET_TYPE_BY_LABEL.get(label.toLowerCase())
  if (!setType)
    throw new InvalidRowError('unknownSetType', label)
  return setType
}

function validateRequiredValues(set: ImportedSet) {
  if (set.exerciseName === '')
    throw new InvalidRowError('missingExercise', '')
  if (set.reps === null && set.durationSec === null && set.distanceM === null)
    throw new InvalidRowError('emptySet', set.exerciseName)
}

function validateRanges({ weightKg, reps, rpe }: ImportedSet) {
  if (weightKg !== null && weightKg > WEIGHT_RULE.max)
    throw new InvalidRowError('invalidWeight', String(Math.round(weightKg)))
  if (reps !== null && (!Number.isInteger(reps) || reps > REPS_RULE.max))
    throw new InvalidRowError('invalidReps', String(reps))
  if (rpe !== null && (rpe < 1 || rpe > 10))
    throw new InvalidRowError('invalidRpe', String(rpe))
}

/** Reads the rows of `table`. Its functions throw `InvalidRowError` for a cell that they cannot read. */
export function createRowParser(table: CsvTable, defaultUnits: ImportUnits) {
  const { parseNumber, parseDurationSec } = createQuantityParser(table)
  const parseDate = createDateParser(table.rows.map(row => readCell(table, row, 'start')))
  const assumedUnits = new Set<keyof ImportUnits>()

  /** Converts to kg or metres, by the unit of the row, of the header, or of `defaultUnits`. */
  function parseMeasure(row: string[], field: 'weight' | 'distance', unitField: keyof ImportUnits): number | null {
    const value = parseNumber(readCell(table, row, field))
    if (value === null)
      return null
    const statedUnit = readCell(table, row, unitField).toLowerCase() || table.columns[field]?.unit
    if (!statedUnit)
      assumedUnits.add(unitField)
    const unit = statedUnit ?? defaultUnits[unitField]
    const factor = UNIT_FACTORS[field].get(unit)
    if (factor === undefined)
      throw new InvalidRowError('unknownUnit', unit)
    return value * factor
  }

  function parseSet(row: string[]): ImportedSet {
    if (row.length > table.columnCount && row.slice(table.columnCount).join('').trim() !== '')
      throw new InvalidRowError('extraCells', '')
    const set = {
      exerciseName: readName(table, row, 'exerciseName'),
      setType: parseSetType(readCell(table, row, 'setOrder') || readCell(table, row, 'setType')),
      weightKg: parseMeasure(row, 'weight', 'weightUnit'),
      reps: parseNumber(readCell(table, row, 'reps')),
      durationSec: parseDurationSec(readCell(table, row, 'setDuration')),
      distanceM: parseMeasure(row, 'distance', 'distanceUnit'),
      rpe: parseNumber(readCell(table, row, 'rpe')),
      note: readNote(table, row, 'note'),
      supersetKey: readCell(table, row, 'supersetKey'),
      category: readCell(table, row, 'category'),
    }
    validateRequiredValues(set)
    validateRanges(set)
    return set
  }

  function parseWorkoutDetails(row: string[]) {
    const startedAt = parseDate(readCell(table, row, 'start'))
    const endText = readCell(table, row, 'end')
    const durationSec = parseDurationSec(readCell(table, row, 'workoutDuration')) ?? 0
    return {
      name: readName(table, row, 'workoutName'),
      note: readNote(table, row, 'workoutNote'),
      startedAt,
      endedAt: endText ? Math.max(startedAt, parseDate(endText)) : startedAt + durationSec * MS_PER_SECOND,
    }
  }

  return { parseSet, parseWorkoutDetails, assumedUnits }
}

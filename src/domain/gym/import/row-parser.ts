import type { CsvTable } from './csv-table'
import type { SetType, SetValues } from '@/domain/gym/workout'
import type { DistanceUnit, WeightUnit } from '@/domain/units'
import { MS_PER_SECOND } from '@/domain/date'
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
const REST_ROW_LABELS = new Set(['rest timer', 'ruhezeit'])

function parseSetType(label: string): SetType {
  const setType = /^[\d.,]*$/.test(label) ? 'normal' : SET_TYPE_BY_LABEL.get(label.toLowerCase())
  if (!setType)
    throw new InvalidRowError('unknownSetType', label)
  return setType
}

function validateSet(set: ImportedSet) {
  if (set.exerciseName === '')
    throw new InvalidRowError('missingExercise', '')
  if (set.reps === null && set.durationSec === null && set.distanceM === null)
    throw new InvalidRowError('emptySet', set.exerciseName)
  if (set.reps !== null && !Number.isInteger(set.reps))
    throw new InvalidRowError('invalidReps', String(set.reps))
  if (set.rpe !== null && (set.rpe < 1 || set.rpe > 10))
    throw new InvalidRowError('invalidRpe', String(set.rpe))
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

  /** Returns null for a rest timer row. */
  function parseSet(row: string[]): ImportedSet | null {
    const setTypeLabel = readCell(table, row, 'setOrder') || readCell(table, row, 'setType')
    if (REST_ROW_LABELS.has(setTypeLabel.toLowerCase()))
      return null
    if (row.length > table.columnCount && row.slice(table.columnCount).join('').trim() !== '')
      throw new InvalidRowError('extraCells', '')
    const set = {
      exerciseName: readCell(table, row, 'exerciseName'),
      setType: parseSetType(setTypeLabel),
      weightKg: parseMeasure(row, 'weight', 'weightUnit'),
      reps: parseNumber(readCell(table, row, 'reps')),
      durationSec: parseDurationSec(readCell(table, row, 'setDuration')),
      distanceM: parseMeasure(row, 'distance', 'distanceUnit'),
      rpe: parseNumber(readCell(table, row, 'rpe')),
      note: readCell(table, row, 'note'),
      supersetKey: readCell(table, row, 'supersetKey'),
      category: readCell(table, row, 'category'),
    }
    validateSet(set)
    return set
  }

  function parseWorkoutDetails(row: string[]) {
    const startedAt = parseDate(readCell(table, row, 'start'))
    const endText = readCell(table, row, 'end')
    const durationSec = parseDurationSec(readCell(table, row, 'workoutDuration')) ?? 0
    return {
      name: readCell(table, row, 'workoutName'),
      note: readCell(table, row, 'workoutNote'),
      startedAt,
      endedAt: endText ? Math.max(startedAt, parseDate(endText)) : startedAt + durationSec * MS_PER_SECOND,
    }
  }

  return { parseSet, parseWorkoutDetails, assumedUnits }
}

import Papa from 'papaparse'
import { tokenizeText } from '@/domain/text'
import { InvalidFileError } from './import-error'

/** Normalised headers of Strong (English, French, German), Hevy and FitNotes, without a trailing unit. */
const HEADERS_BY_FIELD = {
  start: ['date', 'datum', 'start time'],
  end: ['end time'],
  workoutName: ['workout name', 'nom de lentrainement', 'title'],
  workoutDuration: ['duration', 'duration sec', 'workout duration', 'duree', 'dauer'],
  workoutNote: ['workout notes', 'notes dentrainement', 'workout notizen', 'description'],
  exerciseName: ['exercise name', 'nom de lexercice', 'name der ubung', 'exercise title', 'exercise'],
  category: ['category'],
  supersetKey: ['superset id'],
  note: ['notes', 'notizen', 'exercise notes', 'comment'],
  setOrder: ['set order', 'ordre de la serie', 'reihenfolge festlegen'],
  setType: ['set type'],
  weight: ['weight', 'poids', 'gewicht', 'kg', 'lb', 'lbs'],
  weightUnit: ['weight unit'],
  reps: ['reps', 'wiederh'],
  distance: ['distance', 'entfernung', 'km', 'mi'],
  distanceUnit: ['distance unit'],
  setDuration: ['seconds', 'secondes', 'sekunden', 'duration seconds', 'time'],
  rpe: ['rpe'],
}

export type Field = keyof typeof HEADERS_BY_FIELD

interface Column {
  index: number
  /** The unit that the header names, such as `lbs` in `Weight (lbs)`. */
  unit: string | undefined
}

export interface CsvTable {
  appName: 'Strong' | 'Hevy' | 'FitNotes'
  delimiter: string
  columns: Partial<Record<Field, Column>>
  columnCount: number
  rows: string[][]
  /** The number that a spreadsheet shows for `rows[0]`. */
  firstRowNumber: number
}

const UNIT_SUFFIX_PATTERN = /(?:^| )(kgs?|lbs?|km|mi|miles|meters)$/
const MAX_HEADER_LINE_INDEX = 30
const APP_NAME_BY_UNIQUE_FIELD = [['setOrder', 'Strong'], ['setType', 'Hevy'], ['category', 'FitNotes']] as const
const FIELD_BY_HEADER = new Map(Object.entries(HEADERS_BY_FIELD)
  .flatMap(([field, headers]) => headers.map(header => [header, field as Field])))

/** Returns null when `line` is not the header of a supported export. */
function parseHeader(line: string) {
  const { data: [cells = []], meta: { delimiter } } = Papa.parse<string[]>(line)
  const columns: CsvTable['columns'] = {}
  cells.forEach((cell, index) => {
    const header = tokenizeText(cell).join(' ')
    const field = FIELD_BY_HEADER.get(header) ?? FIELD_BY_HEADER.get(header.replace(UNIT_SUFFIX_PATTERN, ''))
    if (field)
      columns[field] ??= { index, unit: UNIT_SUFFIX_PATTERN.exec(header)?.[1] }
  })
  const [, appName] = APP_NAME_BY_UNIQUE_FIELD.find(([field]) => columns[field]) ?? []
  const hasRequiredColumns = (['start', 'exerciseName', 'weight', 'reps'] as const).every(field => columns[field])
  return appName && hasRequiredColumns ? { appName, delimiter, columns, columnCount: cells.length } : null
}

/** FitNotes does not quote names, so a comma in one splits it and shifts text into the weight column. */
function joinSplitName(row: string[], { columns, columnCount }: Pick<CsvTable, 'columns' | 'columnCount'>): string[] {
  const surplusCount = row.length - columnCount
  if (surplusCount <= 0 || !columns.exerciseName || !/\p{L}/u.test(readCell({ columns }, row, 'weight')))
    return row
  const startIndex = columns.exerciseName.index
  const endIndex = startIndex + surplusCount + 1
  return [...row.slice(0, startIndex), row.slice(startIndex, endIndex).join(','), ...row.slice(endIndex)]
}

/** Finds the header, which title rows may precede, and splits the rows below it. */
export function parseCsvTable(text: string): CsvTable {
  if (text.includes('\uFFFD') || text.includes('\0'))
    throw new InvalidFileError('encoding')

  const lines = text.split(/\r\n?|\n/)
  const headerIndex = lines.slice(0, MAX_HEADER_LINE_INDEX).findIndex(parseHeader)
  const header = parseHeader(lines[headerIndex] ?? '')
  if (!header)
    throw new InvalidFileError('unknownFormat')

  const firstRowNumber = headerIndex + 2
  const body = lines.slice(headerIndex + 1).join('\n')
  const { data: rows, errors: [quoteError] } = Papa.parse<string[]>(body, { delimiter: header.delimiter, newline: '\n' })
  if (quoteError)
    throw new InvalidFileError('quotes', { rowNumber: firstRowNumber + (quoteError.row ?? 0) })
  return { ...header, firstRowNumber, rows: header.appName === 'FitNotes' ? rows.map(row => joinSplitName(row, header)) : rows }
}

/** Returns '' for a column that the file does not have. */
export function readCell({ columns }: Pick<CsvTable, 'columns'>, row: string[], field: Field): string {
  const column = columns[field]
  return column ? row[column.index]?.trim() ?? '' : ''
}

import type { CsvLine } from './csv-table'
import type { TextFile } from './import'
import type { SkipLog } from './import-error'
import type { LocalDate } from '@/domain/date'
import { MAX_NOTE_LENGTH } from '@/config/limits'
import { toLocalDate } from '@/domain/date'
import { MAX_HABIT_AMOUNT } from '@/domain/habits/habit'
import { truncateText } from '@/domain/names'
import { forEachYielding } from '@/lib/yield'
import { assertColumnExists, openCsvTable, parseLeadingLines, readAllRows, readCell, validateCellCount } from './csv-table'
import { assertNotFuture, createDateParser } from './date-parser'
import { assertWithinCountLimit, createSkipLog, InvalidRowError, processOrSkipRow } from './import-error'
import { createKeyIndexer } from './key-indexer'
import { parseSignedNumber } from './quantity-parser'

export interface LoopDay {
  date: LocalDate
  /** One of `LOOP_VALUES`, or an amount in thousandths. */
  value: number
  note: string
}

export interface LoopHabit {
  sourceKey: string
  /** The number that starts the name of its directory. */
  position: number
  name: string
  isNumerical: boolean
  /** The habit is due `repeatCount` times in any `dayCount` consecutive days. */
  repeatCount: number
  dayCount: number
  hexColor: string
  unit: string
  targetValue: number
  isTargetMaximum: boolean
  isArchived: boolean
  days: LoopDay[]
}

export interface LoopFile {
  source: 'loop'
  habits: LoopHabit[]
  skipLog: SkipLog
}

/** `YES_AUTO` marks a day that was not due. It was not done. */
export const LOOP_VALUES = { UNKNOWN: -1, NO: 0, YES_AUTO: 1, YES_MANUAL: 2, SKIP: 3 }
export const LOOP_AMOUNT_SCALE = 1000

const VALUE_BY_LABEL = new Map(Object.entries(LOOP_VALUES))
const MAX_HABIT_COUNT = 500
const MAX_DAY_COUNT_PER_HABIT = 30_000
const MAX_DAY_COUNT = 200_000

function findColumnIndex({ names }: CsvLine, columnName: string): number {
  const removeSpaces = (name: string) => name.replaceAll(' ', '')
  return names.map(removeSpaces).indexOf(removeSpaces(columnName).toLowerCase())
}

function parseHabit(cells: readonly string[], header: CsvLine): LoopHabit {
  const readField = (name: string) => readCell(cells, findColumnIndex(header, name))
  const repeatCount = parseSignedNumber(readField('frequency numerator') || readField('num repetitions'), '.')
  const dayCount = parseSignedNumber(readField('frequency denominator') || readField('interval'), '.')
  const name = truncateText(readField('name'))
  if (name === '')
    throw new InvalidRowError('missingName', '')
  if (repeatCount < 1 || dayCount < 1)
    throw new InvalidRowError('invalidFrequency', `${repeatCount}/${dayCount}`)
  return {
    sourceKey: name.toLowerCase(),
    position: parseSignedNumber(readField('position'), '.'),
    name,
    isNumerical: readField('type').toUpperCase() === 'NUMERICAL',
    repeatCount,
    dayCount,
    hexColor: readField('color'),
    unit: readField('unit'),
    targetValue: Math.abs(parseSignedNumber(readField('target value'), '.')),
    isTargetMaximum: /most/i.test(readField('target type')),
    // A spreadsheet translates "true".
    isArchived: /^(?:true|verdade[ir]+o|wahr|vrai|vero|1)$/i.test(readField('archived')),
    days: [],
  }
}

async function parseHabitList({ firstChunk, readChunk }: TextFile, skipLog: SkipLog): Promise<LoopHabit[]> {
  const lines = parseLeadingLines(firstChunk)
  const header = lines.find(({ names }) => names.includes('position') || names.includes('name')) ?? lines[0]!
  const frequencyNames = findColumnIndex(header, 'NumRepetitions') >= 0
    ? ['NumRepetitions', 'Interval']
    : ['FrequencyNumerator', 'FrequencyDenominator']
  for (const name of ['Position', 'Name', ...frequencyNames])
    assertColumnExists('loop', name, findColumnIndex(header, name))

  const habits: LoopHabit[] = []
  const indexKey = createKeyIndexer()
  for (const { rowNumber, cells } of await readAllRows(openCsvTable(readChunk, header), MAX_HABIT_COUNT)) {
    processOrSkipRow(skipLog, rowNumber, () => {
      validateCellCount(cells, header)
      const habit = parseHabit(cells, header)
      habits.push({ ...habit, sourceKey: indexKey(habit.sourceKey) })
    })
  }
  return habits
}

function parseValue(text: string): number {
  const value = VALUE_BY_LABEL.get(text.toUpperCase()) ?? parseSignedNumber(text, '')
  if (!Number.isInteger(value) || value > MAX_HABIT_AMOUNT * LOOP_AMOUNT_SCALE)
    throw new InvalidRowError('invalidNumber', text)
  return value
}

async function parseDays({ firstChunk, readChunk }: TextFile, habitName: string, skipLog: SkipLog, todayDate: LocalDate) {
  const lines = parseLeadingLines(firstChunk)
  // Older files have no header.
  const header = lines.find(({ names }) => names.includes('date') || names.includes('value'))
    ?? { ...lines[0]!, lineIndex: -1, names: ['date', 'value', 'notes'] }
  for (const name of ['Date', 'Value'])
    assertColumnExists('loop', name, findColumnIndex(header, name))
  const readField = (cells: readonly string[], name: string) => readCell(cells, header.names.indexOf(name))
  const rows = await readAllRows(openCsvTable(readChunk, header), MAX_DAY_COUNT_PER_HABIT)
  const parseDate = createDateParser(rows.map(({ cells }) => readField(cells, 'date')))
  const dayByDate = new Map<LocalDate, LoopDay>()
  await forEachYielding(rows, ({ cells }) => processOrSkipRow(skipLog, habitName, () => {
    const date = toLocalDate(parseDate(readField(cells, 'date')))
    const value = parseValue(readField(cells, 'value'))
    const note = truncateText(readField(cells, 'notes'), MAX_NOTE_LENGTH)
    // Loop also writes `YES_AUTO` for days ahead.
    if (note === '' && (value === LOOP_VALUES.UNKNOWN || value === LOOP_VALUES.YES_AUTO))
      return
    assertNotFuture(date, todayDate)
    dayByDate.set(date, { date, value, note })
  }))
  return [...dayByDate.values()]
}

/** `openCheckmarks` resolves with null for a habit without a directory. */
export async function parseLoop(
  habitsFile: TextFile,
  openCheckmarks: (position: number) => Promise<TextFile | null>,
  todayDate: LocalDate,
): Promise<LoopFile> {
  const skipLog = createSkipLog()
  const habits = await parseHabitList(habitsFile, skipLog)
  let dayCount = 0
  for (const habit of habits) {
    const checkmarksFile = await openCheckmarks(habit.position)
    habit.days = checkmarksFile ? await parseDays(checkmarksFile, habit.name, skipLog, todayDate) : []
    // The older Habits.csv has no type.
    habit.isNumerical ||= habit.days.some(day => day.value > LOOP_VALUES.SKIP)
    dayCount += habit.days.length
    assertWithinCountLimit('rows', dayCount, MAX_DAY_COUNT)
  }
  return { source: 'loop', habits, skipLog }
}

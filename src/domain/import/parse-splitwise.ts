import type { CsvLine, CsvRow, CsvTable } from './csv-table'
import type { SkipLog } from './import-error'
import type { LocalDate } from '@/domain/date'
import { MAX_AMOUNT_MINOR_UNITS } from '@contracts/trips'
import { partition } from 'es-toolkit/array/partition'
import { sum } from 'es-toolkit/math/sum'
import { mapValues } from 'es-toolkit/object/mapValues'
import { toLocalDate } from '@/domain/date'
import { findAvailableName, truncateText } from '@/domain/names'
import { isSameName } from '@/domain/text'
import { toMajorUnits } from '@/domain/trips/money'
import { MAX_MEMBER_COUNT } from '@/domain/trips/trip'
import { forEachYielding } from '@/lib/yield'
import { assertColumnExists, readAllRows, readCell, validateCellCount } from './csv-table'
import { createDateParser } from './date-parser'
import { assertWithinCountLimit, createSkipLog, InvalidFileError, InvalidRowError } from './import-error'
import { createKeyIndexer } from './key-indexer'
import { inferDecimalSeparator, parseSignedNumber } from './quantity-parser'

/** Amounts are integers in thousandths of the currency, which is finer than every minor unit in use. */
export interface SplitwiseRow {
  sourceKey: string
  rowNumber: number
  date: LocalDate
  description: string
  category: string
  currencyCode: string
  costMilliunits: number
  /** What each member paid minus their share, in the order of `memberNames`. */
  netMilliunits: number[]
}

export interface SplitwiseFile {
  source: 'splitwise'
  memberNames: string[]
  rows: SplitwiseRow[]
  skipLog: SkipLog
}

export const MILLIUNITS_PER_UNIT = 1000

const DEFAULT_COLUMNS = { Date: 0, Description: 1, Category: 2, Cost: 3, Currency: 4 }
const CURRENCY_PATTERN = /^[A-Z]{3}$/
const MAX_ROW_COUNT = 10_000

type Columns = typeof DEFAULT_COLUMNS & { members: number[] }

function hasEnglishHeader({ names }: CsvLine): boolean {
  return Object.keys(DEFAULT_COLUMNS).filter(name => names.includes(name.toLowerCase())).length >= 4
}

/** A header in another language is recognised by the row below it. */
export function findSplitwiseHeader(lines: readonly CsvLine[]): CsvLine | undefined {
  const filledLines = lines.filter(({ cells }) => cells.join('').trim() !== '')
  const firstRowIndex = filledLines.findIndex(({ cells }) =>
    CURRENCY_PATTERN.test(readCell(cells, 4)) && [0, 3, 5].every(columnIndex => /^-?\d/.test(readCell(cells, columnIndex))))
  return lines.find(hasEnglishHeader) ?? filledLines[firstRowIndex - 1]
}

function findColumns(header: CsvLine): Columns {
  const columns = hasEnglishHeader(header)
    ? mapValues(DEFAULT_COLUMNS, (_, name) => header.names.indexOf(name.toLowerCase()))
    : DEFAULT_COLUMNS
  Object.entries(columns).forEach(([name, columnIndex]) => assertColumnExists('splitwise', name, columnIndex))
  const members = [...header.cells.keys()]
    .filter(columnIndex => readCell(header.cells, columnIndex) !== '' && !Object.values(columns).includes(columnIndex))
  if (members.length === 0)
    throw new InvalidFileError('missingMembers')
  assertWithinCountLimit('members', members.length, MAX_MEMBER_COUNT)
  return { ...columns, members }
}

function listMemberNames(header: CsvLine, columns: Columns): string[] {
  const names: string[] = []
  for (const columnIndex of columns.members) {
    const name = truncateText(readCell(header.cells, columnIndex).replace(/ \(removed\)$/, '').trim())
    names.push(findAvailableName(name, candidate => !names.some(other => isSameName(other, candidate))))
  }
  return names
}

function createAmountParser(rows: readonly CsvRow[], header: CsvLine, columns: Columns) {
  const decimalSeparator = inferDecimalSeparator(rows.map(({ cells }) => readCell(cells, columns.Cost)), header.delimiter)
  return (cells: readonly string[]) => {
    const currencyCode = readCell(cells, columns.Currency).toUpperCase()
    validateCellCount(cells, header)
    if (!CURRENCY_PATTERN.test(currencyCode))
      throw new InvalidRowError('invalidCurrency', currencyCode)
    const maxAmount = toMajorUnits(MAX_AMOUNT_MINOR_UNITS, currencyCode)

    function parseMilliunits(columnIndex: number): number {
      const amount = parseSignedNumber(readCell(cells, columnIndex), decimalSeparator)
      if (Math.abs(amount) > maxAmount)
        throw new InvalidRowError('largeAmount', readCell(cells, columnIndex))
      return Math.round(amount * MILLIUNITS_PER_UNIT)
    }

    return { currencyCode, costMilliunits: parseMilliunits(columns.Cost), netMilliunits: columns.members.map(parseMilliunits) }
  }
}

/** A skipped row would change the balances, so a row that cannot be read rejects the file. */
function processEveryRow(rows: readonly CsvRow[], processRow: (row: CsvRow) => void) {
  return forEachYielding(rows, (row) => {
    try {
      processRow(row)
    }
    catch (error) {
      throw error instanceof InvalidRowError
        ? new InvalidFileError('invalidRow', { rowNumber: row.rowNumber, reason: error.reason, value: error.value })
        : error
    }
  })
}

function validateNets({ description, costMilliunits, netMilliunits }: Omit<SplitwiseRow, 'sourceKey'>) {
  if (sum(netMilliunits) !== 0 || sum(netMilliunits.filter(net => net > 0)) > Math.abs(costMilliunits))
    throw new InvalidRowError('unbalanced', description)
}

/** Leaves out uninvolved members, so that the key survives a new member's column. */
function toRowKey(row: Omit<SplitwiseRow, 'sourceKey'>, memberNames: readonly string[]): string {
  const nets = row.netMilliunits.flatMap((net, memberIndex) => net === 0 ? [] : `${memberNames[memberIndex]} ${net}`)
  return [row.date, row.description, row.costMilliunits, row.currencyCode, ...nets.sort()].join(' ').toLowerCase()
}

export async function parseSplitwise(table: CsvTable): Promise<SplitwiseFile> {
  const columns = findColumns(table.header)
  const memberNames = listMemberNames(table.header, columns)
  const csvRows = (await readAllRows(table, MAX_ROW_COUNT))
    // A title or footnote has neither a currency nor a cost.
    .filter(({ cells }) => readCell(cells, columns.Currency) !== '' || readCell(cells, columns.Cost) !== '')
  const [totalRows, expenseRows] = partition(csvRows, ({ cells }) => readCell(cells, columns.Cost) === '')
  const parseAmounts = createAmountParser(expenseRows, table.header, columns)
  const parseDate = createDateParser(csvRows.map(({ cells }) => readCell(cells, columns.Date)))
  const indexKey = createKeyIndexer()
  const balancesByCurrency = new Map<string, number[]>()
  const rows: SplitwiseRow[] = []

  await processEveryRow(expenseRows, ({ rowNumber, cells }) => {
    const row = {
      ...parseAmounts(cells),
      rowNumber,
      date: toLocalDate(parseDate(readCell(cells, columns.Date))),
      description: truncateText(readCell(cells, columns.Description)),
      category: readCell(cells, columns.Category),
    }
    validateNets(row)
    rows.push({ ...row, sourceKey: indexKey(toRowKey(row, memberNames)) })
    const balances = balancesByCurrency.get(row.currencyCode)
    balancesByCurrency.set(row.currencyCode, row.netMilliunits.map((net, memberIndex) => net + (balances?.[memberIndex] ?? 0)))
  })

  if (totalRows.length === 0)
    throw new InvalidFileError('missingTotals')
  await processEveryRow(totalRows, ({ cells }) => {
    const { currencyCode, netMilliunits } = parseAmounts(cells)
    const memberIndex = netMilliunits.findIndex((total, index) => total !== (balancesByCurrency.get(currencyCode)?.[index] ?? 0))
    if (memberIndex >= 0)
      throw new InvalidFileError('totalsMismatch', { name: memberNames[memberIndex]!, currencyCode })
  })
  return { source: 'splitwise', memberNames, rows, skipLog: createSkipLog() }
}

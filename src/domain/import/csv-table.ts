import type { ChunkReader, ImportSource } from './import'
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp'
import Papa from 'papaparse'
import { tokenizeText } from '@/domain/text'
import { assertWithinCountLimit, InvalidFileError, InvalidRowError } from './import-error'

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number
  cells: string[]
}

export interface CsvLine {
  lineIndex: number
  delimiter: string
  cells: string[]
  /** `cells` as normalised words, such as `weight kgs` for `Weight (kgs)`. */
  names: string[]
}

export interface CsvTable {
  header: CsvLine
  /** Resolves with the next rows that are not blank, or with null at the end of the file. */
  readRows: () => Promise<CsvRow[] | null>
}

const MAX_HEADER_LINE_COUNT = 30
const MAX_ROW_LENGTH = 500_000

/** Parses the first lines of `text`. Any of them can be the header, because title rows may precede it. */
export function parseLeadingLines(text: string): CsvLine[] {
  return text.split(/\r\n?|\n/, MAX_HEADER_LINE_COUNT).map((line, lineIndex) => {
    const { data: [cells = []], meta: { delimiter } } = Papa.parse<string[]>(line)
    return { lineIndex, delimiter, cells, names: cells.map(cell => tokenizeText(cell).join(' ')) }
  })
}

function hasText(cell: string): boolean {
  return cell.trim() !== ''
}

/**
 * Removes the quotes when no cell needs them. Strong and Hevy quote every text, and Papa Parse is several times faster
 * for a text without any quote.
 */
function removeOptionalQuotes(lines: string, delimiter: string): string {
  const separators = `${escapeRegExp(delimiter)}\n`
  const quotedCellPattern = new RegExp(`"(?<![^${separators}]")([^"${separators}]*)"(?=[${separators}])`, 'g')
  const unquotedLines = lines.replace(quotedCellPattern, '$1')
  return unquotedLines.includes('"') ? lines : unquotedLines
}

/** Parses the rows that end within `text`, and returns those that are not blank. */
function parseCompleteRows(text: string, delimiter: string, firstRowNumber: number) {
  const endIndex = text.lastIndexOf('\n') + 1
  const lines = removeOptionalQuotes(text.slice(0, endIndex), delimiter)
  const options = { delimiter, newline: '\n' } as const
  const { data, errors: [error] } = Papa.parse<string[]>(lines, options)
  if (error && error.code !== 'MissingQuotes')
    throw new InvalidFileError('quotes', { rowNumber: firstRowNumber + error.row! })

  // The last row is the empty one after the final line break, or has a quoted cell that continues after `text`.
  const rows = data.slice(0, -1).map((cells, rowIndex): CsvRow => ({ rowNumber: firstRowNumber + rowIndex, cells }))
  const rowCount = rows.length
  let parsedLength = lines.length
  if (error)
    parsedLength = rowCount === 0 ? 0 : Papa.parse(lines, { ...options, preview: rowCount }).meta.cursor
  const remainingText = lines.slice(parsedLength) + text.slice(endIndex)
  return { rows: rows.filter(row => row.cells.some(hasText)), rowCount, remainingText }
}

/** Reads the rows below `header` one chunk at a time, so that the text of the whole file is never in memory. */
export function openCsvTable(readChunk: ChunkReader, header: CsvLine): CsvTable {
  let pendingText: string | null = null
  let nextRowNumber = header.lineIndex + 2
  let hasEnded = false

  async function readRows(): Promise<CsvRow[] | null> {
    if (hasEnded)
      return null
    const chunk = await readChunk()
    hasEnded = chunk === null
    // A final carriage return stays, because its line feed can be in the next chunk.
    const text = `${pendingText ?? ''}${chunk ?? '\n'}`.replace(/\r\n|\r(?!$)/g, '\n')
    const body = pendingText === null ? text.split('\n').slice(header.lineIndex + 1).join('\n') : text
    const { rows, rowCount, remainingText } = parseCompleteRows(body, header.delimiter, nextRowNumber)
    nextRowNumber += rowCount
    pendingText = remainingText
    if (pendingText.length > (hasEnded ? 0 : MAX_ROW_LENGTH))
      throw new InvalidFileError('quotes', { rowNumber: nextRowNumber })
    return rows
  }

  return { header, readRows }
}

/** Returns '' for a column that the file does not have, whose index is -1. */
export function readCell(cells: readonly string[], columnIndex: number): string {
  return columnIndex < 0 ? '' : cells[columnIndex]?.trim() ?? ''
}

export function assertColumnExists(source: ImportSource, columnName: string, columnIndex: number) {
  if (columnIndex < 0)
    throw new InvalidFileError('missingColumn', { source, columnName })
}

export function validateCellCount(cells: readonly string[], header: CsvLine) {
  if (cells.length > header.cells.length && cells.slice(header.cells.length).join('').trim() !== '')
    throw new InvalidRowError('extraCells', '')
}

export async function readAllRows({ readRows }: CsvTable, maxRowCount: number): Promise<CsvRow[]> {
  const allRows: CsvRow[] = []
  for (let rows = await readRows(); rows; rows = await readRows()) {
    allRows.push(...rows)
    assertWithinCountLimit('rows', allRows.length, maxRowCount)
  }
  return allRows
}

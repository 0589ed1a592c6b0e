import type { ChunkReader, ImportSource } from './import'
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

/** Parses the rows that end within `text`. `length` is the number of characters that they occupy. */
function parseCompleteRows(text: string, delimiter: string, firstRowNumber: number) {
  const config = { delimiter, newline: '\n' } as const
  const lines = text.slice(0, text.lastIndexOf('\n') + 1)
  const { data, errors: [error] } = Papa.parse<string[]>(lines, config)
  // The last row is the empty one after the final line break, or has an open quoted cell.
  const rows = data.slice(0, -1)
  if (!error)
    return { rows, length: lines.length }
  if (error.code !== 'MissingQuotes')
    throw new InvalidFileError('quotes', { rowNumber: firstRowNumber + (error.row ?? 0) })
  return { rows, length: rows.length === 0 ? 0 : Papa.parse(lines, { ...config, preview: rows.length }).meta.cursor }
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
    const { rows, length } = parseCompleteRows(body, header.delimiter, nextRowNumber)
    const numberedRows = rows.map(cells => ({ rowNumber: nextRowNumber++, cells }))
    pendingText = body.slice(length)
    if (pendingText.length > (hasEnded ? 0 : MAX_ROW_LENGTH))
      throw new InvalidFileError('quotes', { rowNumber: nextRowNumber })
    return numberedRows.filter(({ cells }) => cells.some(cell => cell.trim() !== ''))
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

import type { ImportSource } from './import'
import type { en } from '@/locales/en'

type ImportErrorCode = keyof typeof en.import.errors
type SkipReason = keyof typeof en.import.skipReasons
type ItemName = keyof typeof en.import.items

/** The values of an error's message. The named ones are codes, which are translated too. */
type ErrorValues = Record<string, string | number> & { reason?: SkipReason, source?: ImportSource, itemName?: ItemName }

const MAX_QUOTED_LENGTH = 60
const MAX_LISTED_ROW_COUNT = 100

/** Rejects the whole file. */
export class InvalidFileError extends Error {
  readonly code: ImportErrorCode
  readonly values: ErrorValues

  constructor(code: ImportErrorCode, values: ErrorValues = {}) {
    super(`Import failed with ${code}: ${JSON.stringify(values)}`)
    this.code = code
    this.values = values
  }
}

/** Skips one row. `value` is the start of the offending cell. */
export class InvalidRowError extends Error {
  readonly reason: SkipReason
  readonly value: string

  constructor(reason: SkipReason, value: string) {
    super(`Row is invalid with ${reason}: ${value}`)
    this.reason = reason
    this.value = value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value
  }
}

export interface SkippedRow {
  /** The number that a spreadsheet shows for the row, or the name of the habit or event. */
  location: number | string
  reason: SkipReason
  value: string
}

export interface SkipLog {
  count: number
  /** The first `MAX_LISTED_ROW_COUNT`. */
  rows: SkippedRow[]
}

export function createSkipLog({ count, rows }: SkipLog = { count: 0, rows: [] }): SkipLog {
  return { count, rows: [...rows] }
}

/** Adds an `InvalidRowError` to `skipLog`, and rethrows any other error. */
export function logSkippedRow(skipLog: SkipLog, location: SkippedRow['location'], error: unknown) {
  if (!(error instanceof InvalidRowError))
    throw error
  skipLog.count++
  if (skipLog.rows.length < MAX_LISTED_ROW_COUNT)
    skipLog.rows.push({ location, reason: error.reason, value: error.value })
}

export function processOrSkipRow(skipLog: SkipLog, location: SkippedRow['location'], processRow: () => void) {
  try {
    processRow()
  }
  catch (error) {
    logSkippedRow(skipLog, location, error)
  }
}

/** Bounds the memory that a parsed file needs. */
export function assertWithinCountLimit(itemName: ItemName, count: number, maxCount: number) {
  if (count > maxCount)
    throw new InvalidFileError('tooManyItems', { itemName, maxCount })
}

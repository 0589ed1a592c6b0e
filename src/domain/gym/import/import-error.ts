import type { en } from '@/locales/en'

type ImportErrorCode = keyof typeof en.settings.import.errors
export type SkipReason = keyof typeof en.settings.import.skipReasons

const MAX_QUOTED_LENGTH = 60

/** Rejects the whole file. */
export class InvalidFileError extends Error {
  readonly code: ImportErrorCode
  readonly values: Record<string, string | number>

  constructor(code: ImportErrorCode, values: Record<string, string | number> = {}) {
    super(`CSV import failed with ${code}: ${JSON.stringify(values)}`)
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

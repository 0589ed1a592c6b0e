import type { en } from '@/locales/en'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'

type ImportErrorCode = keyof typeof en.settings.import.errors
export type SkipReason = keyof typeof en.settings.import.skipReasons

const MAX_QUOTED_LENGTH = 60

/** Rejects the whole file. */
export function createImportError(code: ImportErrorCode, values: Record<string, string | number> = {}): UserFacingError {
  return new UserFacingError(
    `CSV import failed with ${code}: ${JSON.stringify(values)}`,
    i18n.t(`import.errors.${code}`, { ns: 'settings', ...values }),
  )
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

export const MINUS_SIGN = /^\s*[-−–]/
const DECIMAL_PATTERN = /^(\d*)(?:([.,])(\d*))?$/

/**
 * Parses a typed non-negative decimal that uses either `.` or `,`.
 * Returns null for invalid text, and for a separator other than `decimalSeparator` followed by exactly three digits,
 * which may be a thousands separator.
 */
export function parseDecimalInput(text: string, decimalSeparator: string): number | null {
  const [, integerDigits = '', separator, fractionDigits = ''] = DECIMAL_PATTERN.exec(text.trim()) ?? []
  if (integerDigits === '' && fractionDigits === '')
    return null
  if (separator !== decimalSeparator && fractionDigits.length === 3)
    return null
  const value = Number(`${integerDigits}.${fractionDigits}`)
  return Number.isFinite(value) ? value : null
}

/** Formats `value` for a text field, without grouping, so that `parseDecimalInput` reads it back. */
export function formatDecimalInput(value: number | null, decimalSeparator: string): string {
  return value === null ? '' : String(value).replace('.', decimalSeparator)
}

export interface NumberRange {
  min: number
  max: number
}

/** Rounds a half away from zero. 1.005 counts as a half, although its binary value is slightly less. */
export function roundHalfUp(value: number, fractionDigitCount: number): number {
  const factor = 10 ** fractionDigitCount
  return Math.sign(value) * Math.round(Math.abs(value) * factor * (1 + Number.EPSILON)) / factor
}

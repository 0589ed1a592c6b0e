import { memoize } from 'es-toolkit/function/memoize'
import { sumBy } from 'es-toolkit/math/sumBy'
import { MINUS_SIGN, parseDecimalInput } from '@/domain/number'
import { InvalidRowError } from './import-error'

const MAX_QUANTITY = 10_000_000
const SECONDS_PER_UNIT = new Map([['h', 3600], ['m', 60], ['s', 1]])
/** A number whose decimals show that its other separator groups digits, such as `1,200.50`. */
const GROUPED_DECIMAL_PATTERN = /^\d{1,3}([.,\s'’])\d{3}(?:\1\d{3})*(?!\1)[.,]\d+$/

/** The separator of the first decimal that cannot be a grouped integer. '' makes both `1.200` and `1,200` ambiguous. */
export function inferDecimalSeparator(numberTexts: readonly string[], delimiter: string): string {
  for (const text of numberTexts) {
    const separator = /([.,])(?:\d{1,2}|\d{4,})$/.exec(text)?.[1]
    if (separator)
      return separator
  }
  return delimiter === ',' ? '.' : ''
}

/** A blank is 0. Brackets are a spreadsheet's accounting format for a negative number. */
export function parseSignedNumber(text: string, decimalSeparator: string): number {
  const unsignedText = text.replace(MINUS_SIGN, '').replace(/^\((.*)\)$/, '$1')
  const groupSeparator = GROUPED_DECIMAL_PATTERN.exec(unsignedText)?.[1]
  const digits = groupSeparator ? unsignedText.replaceAll(groupSeparator, '') : unsignedText
  const value = text === '' ? 0 : parseDecimalInput(digits, decimalSeparator)
  if (value === null)
    throw new InvalidRowError('invalidNumber', text)
  return unsignedText === text ? value : 0 - value
}

function toQuantity(value: number, text: string): number | null {
  if (Math.abs(value) > MAX_QUANTITY)
    throw new InvalidRowError('invalidNumber', text)
  return value || null
}

/** Caching parsers for numeric cells. Each returns null for a missing cell, a blank or 0, which exports use for "none". */
export function createQuantityParser(decimalSeparator: string) {
  const parseSignedQuantity = memoize((text: string = '') => toQuantity(parseSignedNumber(text.trim(), decimalSeparator), text))

  const parseQuantity = memoize((text: string = '') => {
    if (MINUS_SIGN.test(text))
      throw new InvalidRowError('invalidNumber', text)
    return parseSignedQuantity(text)
  })

  /** Reads `90`, `0:01:30`, `1h 5m` and `35min`. */
  const parseDurationSec = memoize((cell: string = '') => {
    const text = cell.trim()
    if (/^\d+(?::\d\d){1,2}$/.test(text))
      return toQuantity(text.split(':').reduce((totalSec, part) => totalSec * 60 + Number(part), 0), text)
    if (/^(?:\d+ ?(?:[hms]|min) ?)+$/.test(text)) {
      const parts = [...text.matchAll(/(\d+) ?([hms])/g)]
      return toQuantity(sumBy(parts, ([, count, unit = '']) => Number(count) * (SECONDS_PER_UNIT.get(unit) ?? 0)), text)
    }
    return Math.round(parseQuantity(text) ?? 0) || null
  })

  return { parseSignedQuantity, parseQuantity, parseDurationSec }
}

import type { CsvTable } from './csv-table'
import { memoize } from 'es-toolkit/function/memoize'
import { sumBy } from 'es-toolkit/math/sumBy'
import { parseDecimalInput } from '@/domain/number'
import { readCell } from './csv-table'
import { InvalidRowError } from './import-error'

const MAX_QUANTITY = 10_000_000
const SECONDS_PER_UNIT = new Map([['h', 3600], ['m', 60], ['s', 1]])

/** The separator of the first decimal that cannot be a grouped integer. '' makes both `1.200` and `1,200` ambiguous. */
function inferDecimalSeparator(table: CsvTable): string {
  for (const row of table.rows) {
    for (const field of ['weight', 'distance', 'rpe'] as const) {
      const separator = /([.,])(?:\d{1,2}|\d{4,})$/.exec(readCell(table, row, field))?.[1]
      if (separator)
        return separator
    }
  }
  return table.delimiter === ',' ? '.' : ''
}

/** Parsers for the numeric cells of `table`. Both return null for a blank or 0, which exports use for "none". */
export function createQuantityParser(table: CsvTable) {
  const decimalSeparator = inferDecimalSeparator(table)

  const parseNumber = memoize((text: string): number | null => {
    const value = text === '' ? 0 : parseDecimalInput(text, decimalSeparator)
    if (value === null || value > MAX_QUANTITY)
      throw new InvalidRowError('invalidNumber', text)
    return value || null
  })

  /** Reads `90`, `0:01:30`, `1h 5m` and `35min`. */
  const parseDurationSec = memoize((text: string): number | null => {
    if (/^\d+(?::\d\d){1,2}$/.test(text))
      return text.split(':').reduce((totalSec, part) => totalSec * 60 + Number(part), 0) || null
    if (/^(?:\d+ ?(?:[hms]|min) ?)+$/.test(text)) {
      const parts = [...text.matchAll(/(\d+) ?([hms])/g)]
      return sumBy(parts, ([, count, unit = '']) => Number(count) * (SECONDS_PER_UNIT.get(unit) ?? 0)) || null
    }
    return Math.round(parseNumber(text) ?? 0) || null
  })

  return { parseNumber, parseDurationSec }
}

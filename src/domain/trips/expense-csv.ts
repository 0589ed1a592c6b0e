import type { Expense } from '@contracts/trips'
import type { Trip } from './trip'
import type { Translate } from '@/domain/translate'
import { sortBy } from 'es-toolkit/array/sortBy'
import { unparse } from 'papaparse'
import { toMajorUnits } from './money'
import { getMemberName } from './trip'

// Papa Parse's own pattern misses a formula that spans lines.
const FORMULA_START = /^[=+\-@\t\r]/
// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF'

/** One row per expense or repayment, with a column for each member's share. No text can run as a formula. */
export function formatExpenseCsv(trip: Trip, expenses: readonly Expense[], t: Translate): string {
  const columnNames = Object.values(t('csvColumns', { ns: 'trips', returnObjects: true }))
  const rows = sortBy(expenses, ['date']).map(({ kind, category, currencyCode, shares, ...expense }) => [
    expense.date,
    expense.description,
    t(kind === 'repayment' ? 'repayment.title' : `categories.${category}`, { ns: 'trips' }),
    getMemberName(trip, expense.payerId),
    toMajorUnits(expense.amountMinorUnits, currencyCode),
    currencyCode,
    ...trip.members.map(({ id }) =>
      toMajorUnits(shares.find(share => share.memberId === id)?.amountMinorUnits ?? 0, currencyCode)),
  ])
  const header = [...columnNames, ...trip.members.map(member => member.name)]
  return BYTE_ORDER_MARK + unparse([header, ...rows], { escapeFormulae: FORMULA_START })
}

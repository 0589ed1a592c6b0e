import type { Expense, TripDetails } from '@contracts/trips'
import type { TripRecord } from './trip-record'
import { pick } from 'es-toolkit/object/pick'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { isExpense } from './trip-record'

const MONEY_FIELDS: (keyof Expense)[] = ['amountMinorUnits', 'currencyCode', 'payerId', 'shares', 'split']
const DATE_FIELDS: (keyof TripDetails)[] = ['startDate', 'endDate']

/** Fields that are valid only together, and so merge as one. Every other field merges by itself. */
const FIELD_GROUPS: string[][] = [MONEY_FIELDS, DATE_FIELDS]

function hasEqualFields(first: Record<string, unknown>, second: Record<string, unknown>, fieldNames: string[]): boolean {
  return fieldNames.every(name => isEqual(first[name], second[name]))
}

/** Two members have marked the same transfer as paid, possibly on different days. */
function isSameRepayment(first: TripRecord, second: TripRecord): boolean {
  return isExpense(first) && isExpense(second) && first.kind === 'repayment' && hasEqualFields(first, second, MONEY_FIELDS)
}

function mergeFields<Fields extends Record<string, unknown>>(base: Fields, own: Fields, other: Fields) {
  const editedGroups = Object.keys(own)
    .map(name => FIELD_GROUPS.find(group => group.includes(name)) ?? [name])
    .filter(group => !hasEqualFields(own, base, group))
  return {
    record: { ...other, ...pick(own, editedGroups.flat()) } as Fields,
    hasConflict: editedGroups.some(group => !hasEqualFields(other, base, group) && !hasEqualFields(other, own, group)),
  }
}

/**
 * A three-way merge of two edits of `base`. Where they conflict, `record` holds the value of `own`. Without a known
 * `base`, every difference is a conflict.
 */
export function mergeRecords(
  base: TripRecord | undefined,
  own: TripRecord,
  other: TripRecord,
): { record: TripRecord, hasConflict: boolean } {
  if (base && own && other)
    return mergeFields(base, own, other)
  if (isEqual(own, other) || isEqual(own, base) || isSameRepayment(own, other))
    return { record: other, hasConflict: false }
  return { record: own, hasConflict: !isEqual(other, base) }
}

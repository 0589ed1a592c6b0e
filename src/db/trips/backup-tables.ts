import type { AreaBackup } from '@/db/backup-table'
import { EXPENSE_CATEGORIES, expenseSplitSchema, MAX_AMOUNT_MINOR_UNITS, TRIP_RECORD_KINDS, TRIP_RECORD_SCHEMAS } from '@contracts/trips'
import { z } from 'zod'
import { deriveSearchText } from '@/db/backup-table'
import { createJsonSchema, dateSchema, flagSchema, idSchema, nameSchema } from '@/domain/column-schemas'
import { insertAllTripTotals } from './trip-totals'

const FROM_SHARES = 'FROM expense_shares AS share WHERE share.trip_id = expenses.trip_id AND share.expense_id = expenses.id'

const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/)
const moneyColumns = {
  amount_minor_units: z.int().min(-MAX_AMOUNT_MINOR_UNITS).max(MAX_AMOUNT_MINOR_UNITS),
  currency_code: z.string().regex(/^[A-Z]{3}$/),
}
const recordKeyColumns = { trip_id: idSchema, record_kind: z.enum(TRIP_RECORD_KINDS), record_id: idSchema }
const recordSchema = createJsonSchema(z.union(Object.values(TRIP_RECORD_SCHEMAS)))

function buildRecordKindRule(columnName: string): string {
  return `${columnName} IS NULL OR record_kind = CASE
    WHEN ${columnName} ->> 'countryCodes' IS NOT NULL THEN 'details'
    WHEN ${columnName} ->> 'isRemoved' IS NOT NULL THEN 'member'
    ELSE 'expense'
  END`
}

export const TRIPS_BACKUP: AreaBackup = {
  tables: [
    { name: 'marked_countries', columns: { code: countryCodeSchema } },
    {
      name: 'trips',
      columns: {
        id: idSchema,
        name: nameSchema,
        start_date: dateSchema.nullable(),
        end_date: dateSchema.nullable(),
        country_codes: createJsonSchema(z.array(countryCodeSchema)),
        own_member_id: idSchema.nullable(),
        album_id: idSchema.nullable(),
        packing_note_id: idSchema.nullable(),
      },
      derivedColumns: { search_text: deriveSearchText('name') },
    },
    { name: 'trip_members', columns: { trip_id: idSchema, id: idSchema, name: nameSchema, is_removed: flagSchema } },
    {
      name: 'expenses',
      columns: {
        trip_id: idSchema,
        id: idSchema,
        kind: z.enum(['expense', 'repayment']),
        description: nameSchema,
        date: dateSchema,
        payer_id: idSchema,
        category: z.enum(EXPENSE_CATEGORIES),
        split: createJsonSchema(expenseSplitSchema),
        ...moneyColumns,
      },
      derivedColumns: { search_text: deriveSearchText('description') },
      rules: {
        'the shares sum to the amount': `amount_minor_units IS (SELECT sum(share.amount_minor_units) ${FROM_SHARES})`,
        'the shares have its currency': `NOT EXISTS (SELECT 1 ${FROM_SHARES} AND share.currency_code <> expenses.currency_code)`,
        'the shares have its sign':
          `NOT EXISTS (SELECT 1 ${FROM_SHARES} AND sign(share.amount_minor_units) = -sign(expenses.amount_minor_units))`,
        'a repayment has one share': `kind = 'expense' OR (SELECT count(*) ${FROM_SHARES}) = 1`,
      },
    },
    { name: 'expense_shares', columns: { trip_id: idSchema, expense_id: idSchema, member_id: idSchema, ...moneyColumns } },
    {
      name: 'trip_record_bases',
      columns: { ...recordKeyColumns, version: z.int().nonnegative(), record: recordSchema.nullable() },
      rules: { 'the record is of its kind': buildRecordKindRule('record') },
    },
    {
      name: 'trip_conflicts',
      columns: { id: idSchema, ...recordKeyColumns, base_record: recordSchema, own_record: recordSchema },
      rules: { 'the own record is of its kind': buildRecordKindRule('own_record') },
    },
  ],
  excludedTableNames: ['trip_totals'],
  completeRestore: insertAllTripTotals,
}

import { sumBy, uniqBy } from 'es-toolkit'
import { z } from 'zod'
import { createTextSchema, idSchema, MAX_NAME_LENGTH, nameSchema } from './fields'

export const MAX_AMOUNT_MINOR_UNITS = 100_000_000_000
/** Removed members keep their rows, so this is above the number of members that a trip shows. */
export const MAX_MEMBER_ROW_COUNT = 500

export const tripDetailsSchema = z.object({
  name: nameSchema,
  startDate: z.iso.date().nullable(),
  endDate: z.iso.date().nullable(),
  countryCodes: z.array(z.string().regex(/^[A-Z]{2}$/)).max(250),
}).refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, 'endDate must not precede startDate')

export const memberSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** A flag instead of a deletion, because another phone may have given the member an expense while offline. */
  isRemoved: z.boolean(),
})

const memberAmountSchema = z.object({ memberId: idSchema, amountMinorUnits: z.int().nonnegative() })

export const expenseSchema = z.object({
  id: idSchema,
  /** A repayment has one share, which belongs to the member who receives the money. */
  kind: z.enum(['expense', 'repayment']),
  description: createTextSchema(MAX_NAME_LENGTH),
  date: z.iso.date(),
  payerId: idSchema,
  amountMinorUnits: z.int().min(1).max(MAX_AMOUNT_MINOR_UNITS),
  currencyCode: z.string().regex(/^[A-Z]{3}$/),
  shares: z.array(memberAmountSchema).max(MAX_MEMBER_ROW_COUNT),
})
  .refine(({ shares }) => uniqBy(shares, share => share.memberId).length === shares.length, 'shares must not repeat a memberId')
  .refine(({ kind, shares }) => kind === 'expense' || shares.length === 1, 'a repayment must have one share')
  .refine(
    ({ shares, amountMinorUnits }) => sumBy(shares, share => share.amountMinorUnits) === amountMinorUnits,
    'shares must sum to amountMinorUnits',
  )

export const memberLinkSchema = z.object({
  memberId: idSchema,
  userId: idSchema,
  displayName: nameSchema,
  status: z.enum(['invited', 'joined']),
})

export type TripDetails = z.infer<typeof tripDetailsSchema>
export type Member = z.infer<typeof memberSchema>
export type MemberAmount = z.infer<typeof memberAmountSchema>
export type Expense = z.infer<typeof expenseSchema>
export type MemberLink = z.infer<typeof memberLinkSchema>

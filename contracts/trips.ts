import { uniqBy } from 'es-toolkit/array/uniqBy'
import { xor } from 'es-toolkit/array/xor'
import { sumBy } from 'es-toolkit/math/sumBy'
import { z } from 'zod'
import { defineEndpoint } from './endpoint'
import { createTextSchema, idSchema, MAX_NAME_LENGTH, nameSchema } from './fields'

export const MAX_AMOUNT_MINOR_UNITS = 100_000_000_000
/** Removed members keep their rows, so this is above the number of members that a trip shows. */
export const MAX_MEMBER_ROW_COUNT = 500
export const MAX_TRIP_CHANGE_COUNT = 50
export const MAX_SHARE_WEIGHT = 100
export const EXPENSE_CATEGORIES = ['food', 'groceries', 'transport', 'lodging', 'activities', 'shopping', 'other'] as const
export const TRIP_RECORD_KINDS = ['details', 'member', 'expense'] as const

/** Increases with every change to a trip and is never reused, also after a restore of the server. 0 precedes all. */
const versionSchema = z.coerce.number<number>().pipe(z.int().nonnegative())

const tripDetailsSchema = z.object({
  name: nameSchema,
  startDate: z.iso.date().nullable(),
  endDate: z.iso.date().nullable(),
  countryCodes: z.array(z.string().regex(/^[A-Z]{2}$/)).max(250),
}).refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, 'endDate must not precede startDate')

const memberSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** A flag instead of a deletion, because another phone may have given the member an expense while offline. */
  isRemoved: z.boolean(),
})

const memberAmountSchema = z.object({ memberId: idSchema, amountMinorUnits: z.int() })

/** How the shares were entered. The shares themselves decide the balances. */
export const expenseSplitSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.enum(['equal', 'exact']) }),
  z.object({ mode: z.literal('weighted'), weightByMemberId: z.record(z.string(), z.int().min(1).max(MAX_SHARE_WEIGHT)) }),
])

const expenseSchema = z.object({
  id: idSchema,
  /** A repayment has one share, which belongs to the member who receives the money. */
  kind: z.enum(['expense', 'repayment']),
  description: createTextSchema(MAX_NAME_LENGTH),
  date: z.iso.date(),
  payerId: idSchema,
  /** Negative for a refund, which `payerId` has received. */
  amountMinorUnits: z.int().min(-MAX_AMOUNT_MINOR_UNITS).max(MAX_AMOUNT_MINOR_UNITS),
  currencyCode: z.string().regex(/^[A-Z]{3}$/),
  shares: z.array(memberAmountSchema).max(MAX_MEMBER_ROW_COUNT),
  split: expenseSplitSchema.default({ mode: 'equal' }),
  category: z.enum(EXPENSE_CATEGORIES).default('other'),
})
  .refine(
    ({ kind, amountMinorUnits }) => kind === 'expense' ? amountMinorUnits !== 0 : amountMinorUnits > 0,
    'amountMinorUnits must not be 0, and must be positive for a repayment',
  )
  .refine(
    ({ shares, amountMinorUnits }) => shares.every(share => share.amountMinorUnits * amountMinorUnits >= 0),
    'shares must have the sign of amountMinorUnits',
  )
  .refine(
    ({ shares, split }) =>
      split.mode !== 'weighted' || xor(Object.keys(split.weightByMemberId), shares.map(share => share.memberId)).length === 0,
    'weightByMemberId must have the members of shares',
  )
  .refine(({ shares }) => uniqBy(shares, share => share.memberId).length === shares.length, 'shares must not repeat a memberId')
  .refine(({ kind, shares }) => kind === 'expense' || shares.length === 1, 'a repayment must have one share')
  .refine(
    ({ shares, amountMinorUnits }) => sumBy(shares, share => share.amountMinorUnits) === amountMinorUnits,
    'shares must sum to amountMinorUnits',
  )

export const TRIP_RECORD_SCHEMAS = { details: tripDetailsSchema, member: memberSchema, expense: expenseSchema.nullable() }

const memberLinkSchema = z.object({
  memberId: idSchema,
  userId: idSchema,
  displayName: nameSchema,
  status: z.enum(['invited', 'joined']),
})

const changeFields = {
  /** The server applies each ID once. */
  changeId: idSchema,
  /** The version that the change is based on. It is not applied to a record that has changed since. */
  baseVersion: versionSchema.default(0),
}

const tripChangeSchema = z.discriminatedUnion('kind', [
  z.object({ ...changeFields, kind: z.literal('details'), details: tripDetailsSchema }),
  z.object({ ...changeFields, kind: z.literal('member'), member: memberSchema }),
  z.object({ ...changeFields, kind: z.literal('expense'), expense: expenseSchema }),
  z.object({ ...changeFields, kind: z.literal('expense-deletion'), expenseId: idSchema }),
])

const changeResultSchema = z.object({
  changeId: idSchema,
  /** The record's version after the change, or null when `baseVersion` is outdated. */
  version: z.int().nullable(),
})

const joinedTripSchema = z.object({ id: idSchema, version: z.int(), joinedAt: z.int() })

const tripInvitationSchema = z.object({
  tripId: idSchema,
  tripName: nameSchema,
  /** The member that the invited user would be. */
  memberName: nameSchema,
  friendNames: z.array(nameSchema),
})

const tripPageSchema = z.object({
  details: tripDetailsSchema,
  members: z.array(memberSchema),
  links: z.array(memberLinkSchema),
  /** Changed after `afterVersion`. */
  expenses: z.array(expenseSchema),
  deletedExpenseIds: z.array(idSchema),
  /** The version of each record above, by kind and ID. The ID of the details is the trip's. */
  recordVersions: z.record(z.enum(TRIP_RECORD_KINDS), z.record(z.string(), z.int())),
  /** The `afterVersion` of the next request. */
  version: z.int(),
  hasMore: z.boolean(),
})

const tripInput = { tripId: idSchema }
/** `knownVersion` is the highest version that the caller has seen. A server that lacks it responds with `version_lost`. */
const syncInput = { ...tripInput, knownVersion: versionSchema.default(0) }
const memberInput = { ...tripInput, memberId: idSchema }

export const TRIP_ENDPOINTS = {
  listTrips: defineEndpoint('get', '/trips', {}, z.object({
    trips: z.array(joinedTripSchema),
    /** The caller has left these, or was removed. A trip that is in neither list was lost in a restore of the server. */
    leftTripIds: z.array(idSchema),
    invitations: z.array(tripInvitationSchema),
  })),
  createTrip: defineEndpoint(
    'put',
    '/trips/:tripId',
    { ...tripInput, details: tripDetailsSchema, member: memberSchema },
    z.void(),
  ),
  getTripPage: defineEndpoint('get', '/trips/:tripId', { ...syncInput, afterVersion: versionSchema }, tripPageSchema),
  applyChanges: defineEndpoint(
    'post',
    '/trips/:tripId/changes',
    { ...syncInput, changes: z.array(tripChangeSchema).max(MAX_TRIP_CHANGE_COUNT) },
    z.array(changeResultSchema),
  ),
  inviteFriend: defineEndpoint('put', '/trips/:tripId/invitations/:memberId', { ...memberInput, userId: idSchema }, z.void()),
  cancelInvitation: defineEndpoint('delete', '/trips/:tripId/invitations/:memberId', memberInput, z.void()),
  joinTrip: defineEndpoint('put', '/trips/:tripId/membership', tripInput, z.void()),
  /** Also declines an invitation. */
  leaveTrip: defineEndpoint('delete', '/trips/:tripId/membership', tripInput, z.void()),
}

export type TripChange = z.infer<typeof tripChangeSchema>
export type ChangeResult = z.infer<typeof changeResultSchema>
export type JoinedTrip = z.infer<typeof joinedTripSchema>
export type TripList = z.infer<typeof TRIP_ENDPOINTS.listTrips.output>
export type TripInvitation = z.infer<typeof tripInvitationSchema>
export type TripPage = z.infer<typeof tripPageSchema>
export type TripDetails = z.infer<typeof tripDetailsSchema>
export type Member = z.infer<typeof memberSchema>
export type MemberAmount = z.infer<typeof memberAmountSchema>
export type Expense = z.infer<typeof expenseSchema>
export type MemberLink = z.infer<typeof memberLinkSchema>

import type { Expense, MemberLink, TripDetails } from '@contracts/trips'
import type { Balance, Transfer } from './settlement'
import type { LocalDate } from '@/domain/date'

export const MAX_MEMBER_COUNT = 50

export const SPLIT_MODES = ['equal', 'exact', 'weighted'] as const
export type SplitMode = typeof SPLIT_MODES[number]

/** The fields of a trip that belong to this phone and are never synchronised. */
export interface LocalTripFields {
  /** The member who is the user. In a shared trip, that is the account's member. */
  ownMemberId: string | null
  albumId: string | null
  packingNoteId: string | null
}

export interface TripMember {
  id: string
  name: string
  hasExpenses: boolean
  /** null for a name-only member. */
  link: MemberLink | null
}

export interface TripOverview extends TripDetails, LocalTripFields {
  id: string
  /** Changes are synchronised with the server. */
  isShared: boolean
  /** Someone else has joined or is invited. */
  hasLinkedFriends: boolean
  pendingChangeCount: number
  /** Conflicts and rejected changes. */
  unresolvedChangeCount: number
}

export interface Trip extends TripOverview {
  members: TripMember[]
  /** The payer and currency of the latest expense, as defaults for a new one. */
  lastExpense: Pick<Expense, 'payerId' | 'currencyCode'> | null
}

export interface ExpenseDraft extends Omit<Expense, 'shares' | 'split' | 'category'> {
  category?: Expense['category']
  /** Defaults to an equal split among `participantIds`. */
  splitMode?: SplitMode
  participantIds: string[]
  /** By member ID: the unsigned amounts of an exact split in minor units, or the weights of a weighted one. */
  splitValues?: Record<string, number>
}

export interface CurrencyAmount {
  currencyCode: string
  amountMinorUnits: number
}

/** The total cost of a trip in one currency, net of refunds and without repayments. */
export interface TripTotals extends CurrencyAmount {
  categories: { category: Expense['category'], amountMinorUnits: number }[]
  members: { memberId: string, shareMinorUnits: number, spentMinorUnits: number }[]
}

export interface SuggestedTransfer extends Transfer {
  currencyCode: string
}

/** The state of one currency in a trip. */
export interface Settlement {
  currencyCode: string
  /** Excludes repayments. */
  spentMinorUnits: number
  balances: Balance[]
  transfers: Transfer[]
  isMinimal: boolean
}

export function toTripDetails({ name, startDate, endDate, countryCodes }: TripDetails): TripDetails {
  return { name, startDate, endDate, countryCodes }
}

/** A trip without dates counts as past. */
export function isFutureTrip({ startDate, endDate }: TripDetails, todayDate: LocalDate): boolean {
  return (startDate ?? endDate ?? todayDate) > todayDate
}

export function getMemberName({ members }: Trip, memberId: string): string {
  return members.find(member => member.id === memberId)?.name ?? ''
}

export function hasDuplicateName(names: readonly string[]): boolean {
  return new Set(names.map(name => name.toLowerCase())).size < names.length
}

/** In a shared trip each member records their own payments. In an unshared one, the user records everyone's. */
export function getDefaultPayerId({ members, isShared, ownMemberId, lastExpense }: Trip): string {
  const ownMember = members.find(member => member.id === ownMemberId)
  if (isShared && ownMember)
    return ownMember.id
  return lastExpense?.payerId ?? (ownMember ?? members[0])?.id ?? ''
}

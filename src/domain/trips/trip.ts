import type { Expense, MemberLink, TripDetails } from '@contracts/trips'
import type { Balance, Transfer } from './settlement'
import type { LocalDate } from '@/domain/date'

export const MAX_MEMBER_COUNT = 50

export interface TripMember {
  id: string
  name: string
  hasExpenses: boolean
  /** null for a name-only member. */
  link: MemberLink | null
}

export interface TripOverview extends TripDetails {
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

export interface ExpenseDraft extends Omit<Expense, 'shares'> {
  participantIds: string[]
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

import type { SwatchName } from '@/config/tokens'
import type { DateRange, LocalDate, Weekday } from '@/domain/date'
import { round } from 'es-toolkit/math/round'

export const HABIT_KINDS = ['habit', 'anti'] as const
export const HABIT_PERIODS = ['daily', 'weekly', 'monthly'] as const
export const LINKED_ACTIVITIES = ['workout', 'cardio', 'study'] as const
export const HABIT_ICONS = [
  'water',
  'nutrition',
  'cafe',
  'medkit',
  'bed',
  'leaf',
  'walk',
  'barbell',
  'bicycle',
  'book',
  'pencil',
  'language',
  'musical-notes',
  'home',
  'wallet',
  'people',
  'paw',
  'phone-portrait',
] as const
export const HEAT_MAP_DAY_COUNT = 30
export const MAX_HABIT_REMINDER_COUNT = 5
export const MAX_HABIT_AMOUNT = 1_000_000

export type HabitPeriod = typeof HABIT_PERIODS[number]
export type LinkedActivity = typeof LINKED_ACTIVITIES[number]

export interface HabitRule {
  period: HabitPeriod
  /** Completions per period, or an amount in the habit's unit. */
  targetCount: number
  /** The weekdays of a daily habit, where 0 is Sunday. null means every day. */
  weekdays: number[] | null
}

/** The fields that streaks depend on. */
export interface Habit extends HabitRule {
  id: string
  name: string
  kind: typeof HABIT_KINDS[number]
  startDate: LocalDate
  /** Replaced rules, oldest first. Each was in force up to and including its `endDate`. */
  pastRules: (HabitRule & { endDate: LocalDate })[]
  firstLogDate?: LocalDate | null
  lastRelapseDate?: LocalDate | null
}

export interface StoredHabit extends Habit {
  /** '' for a habit that counts completions. */
  unit: string
  /** The amount that a tap or a linked activity adds. */
  step: number
  color: SwatchName
  icon: typeof HABIT_ICONS[number] | null
  /** The minutes of the day at which it reminds, ascending. */
  reminderMinutes: number[]
  /** Completing this activity logs the habit. */
  linkedActivity: LinkedActivity | null
  isArchived: boolean
}

export interface HabitDay {
  habitId: string
  date: LocalDate
}

export interface DailyCount {
  date: LocalDate
  /** Completions, an amount in the habit's unit, or relapses of an anti-habit. */
  count: number
}

export interface HabitLog extends HabitDay, DailyCount {}

export interface HabitNote extends HabitDay {
  text: string
}

export interface HabitSkip extends DateRange {
  reason: 'skip' | 'pause' | 'archive'
}

/** Dates on which every habit is skipped. */
export interface HabitPause extends DateRange {
  id: string
}

export interface HabitCalendar {
  todayDate: LocalDate
  weekStartsOn: Weekday
}

export interface HabitRecords {
  /** Newest first. */
  habitLogs: DailyCount[]
  skips: HabitSkip[]
}

export interface HabitHistory extends HabitCalendar, HabitRecords {
  habit: Habit
}

/** The totals of the periods before `date`, which replace their logs in a computation. */
export interface HabitCheckpoint {
  /** The first date of a period. */
  date: LocalDate
  streak: number
  streakPeriod: HabitPeriod
  bestStreak: number
  bestStreakPeriod: HabitPeriod
  metCount: number
  scheduledCount: number
  totalCount: number
}

export interface HabitStatistics {
  streak: number
  bestStreak: number
  /** The unit of `bestStreak`, which can be the period of a past rule. */
  bestStreakPeriod: HabitPeriod
  /** The sum of all logs. */
  totalCount: number
  /** Met periods over scheduled periods, 0 to 1. null for an anti-habit, and until a period is met or missed. */
  completionRate: number | null
  /** The sum of the logs in the current period. */
  periodCount: number
  /** Always false for an anti-habit. */
  isPeriodMet: boolean
}

/** Its records cover the heat map and the dates since `checkpoint`. Its skips include future ones. */
export interface HabitStatus extends HabitStatistics, HabitRecords {
  /** The habit's ID. */
  id: string
  habit: StoredHabit
  checkpoint: HabitCheckpoint
  todayCount: number
  todaySkipReason: HabitSkip['reason'] | null
  /** False on an unscheduled weekday and on a skipped date. */
  isScheduledToday: boolean
}

/** Removes floating-point error, so that ten steps of 0.1 reach 1. */
export function roundAmount(amount: number): number {
  return round(amount, 6)
}

export function getRuleOnDate(habit: Habit, date: LocalDate): HabitRule {
  return habit.pastRules.find(rule => date <= rule.endDate) ?? habit
}

/** A log before `startDate` moves the start back. */
export function getFirstDate({ startDate, firstLogDate }: Habit): LocalDate {
  return firstLogDate && firstLogDate < startDate ? firstLogDate : startDate
}

export function isScheduledWeekday({ period, weekdays }: HabitRule, weekday: number): boolean {
  return period !== 'daily' || !weekdays?.length || weekdays.includes(weekday)
}

export function getLogCount(habitLogs: readonly DailyCount[], date: LocalDate): number {
  return habitLogs.find(log => log.date === date)?.count ?? 0
}

export function findRangeOnDate<Range extends DateRange>(ranges: readonly Range[], date: LocalDate): Range | undefined {
  return ranges.find(range => range.startDate <= date && date <= range.endDate)
}

/** True when `count` falls short of the daily target that was in force on `date`. */
export function isPartialDay(habit: Habit, { date, count }: DailyCount): boolean {
  const { period, targetCount } = getRuleOnDate(habit, date)
  return period === 'daily' && count < targetCount
}

import type { SwatchName } from '@/config/tokens'
import type { LocalDate, Weekday } from '@/domain/date'

export const HABIT_KINDS = ['habit', 'anti'] as const
export const HABIT_PERIODS = ['daily', 'weekly', 'monthly'] as const
export const LINKED_ACTIVITIES = ['workout', 'study'] as const
export const HEAT_MAP_DAY_COUNT = 30

export type HabitPeriod = typeof HABIT_PERIODS[number]
export type LinkedActivity = typeof LINKED_ACTIVITIES[number]

/** The fields that streaks depend on. */
export interface Habit {
  id: string
  name: string
  kind: typeof HABIT_KINDS[number]
  period: HabitPeriod
  targetCount: number
  startDate: LocalDate
  lastRelapseDate?: LocalDate | null
  /** The weekdays of a daily habit, where 0 is Sunday. null means every day. */
  weekdays: number[] | null
}

export interface StoredHabit extends Habit {
  color: SwatchName
  /** The minute of the day at which it reminds. */
  reminderMinute: number | null
  /** Completing this activity logs the habit. */
  linkedActivity: LinkedActivity | null
  isArchived: boolean
}

export interface HabitDay {
  habitId: string
  date: LocalDate
}

export interface HabitLog extends HabitDay {
  /** Completions, or relapses of an anti-habit. */
  count: number
}

export interface HabitCalendar {
  todayDate: LocalDate
  weekStartsOn: Weekday
}

export interface HabitHistory extends HabitCalendar {
  habit: Habit
  habitLogs: readonly HabitLog[]
}

/** The totals of the periods before `date`, which replace their logs in a computation. */
export interface HabitCheckpoint {
  /** The first date of a period. */
  date: LocalDate
  streak: number
  bestStreak: number
  metCount: number
  scheduledCount: number
  totalCount: number
}

export interface HabitStatistics {
  streak: number
  bestStreak: number
  /** Completions, or relapses of an anti-habit. */
  totalCount: number
  /** Met periods over scheduled periods, 0 to 1. null for an anti-habit, and until a period is met or missed. */
  completionRate: number | null
  /** The completions in the current period. */
  periodCount: number
  /** Always false for an anti-habit. */
  isPeriodMet: boolean
}

export interface HabitStatus extends HabitStatistics {
  /** The habit's ID. */
  id: string
  habit: StoredHabit
  checkpoint: HabitCheckpoint
  /** The logs since `checkpoint`, newest first. They cover at least the heat map. */
  habitLogs: HabitLog[]
  todayCount: number
  isScheduledToday: boolean
}

export function isScheduledWeekday({ period, weekdays }: Habit, weekday: number): boolean {
  return period !== 'daily' || !weekdays?.length || weekdays.includes(weekday)
}

export function getLogCount(habitLogs: readonly HabitLog[], date: LocalDate): number {
  return habitLogs.find(log => log.date === date)?.count ?? 0
}

/** True when `count` logs on one day fall short of a daily target. */
export function isPartialDay({ period, targetCount }: Habit, count: number): boolean {
  return period === 'daily' && count < targetCount
}

import type { LocalDate } from '@/domain/date'
import type { Frequency } from '@/domain/recurrence'
import type { Translate } from '@/domain/translate'
import { clamp } from 'es-toolkit/math/clamp'
import { countDaysBetween, getMinuteOfDay, toInstant, toLocalDate } from '@/domain/date'
import { listOccurrenceDates, MAX_DATE } from '@/domain/recurrence'
import { MAX_REMINDER_COUNT } from '@/domain/reminders/reminder'

export const GOAL_SOURCES = ['weight', 'workouts', 'cardio', 'study'] as const
export type GoalSource = typeof GOAL_SOURCES[number]

const PACE_INTERVALS = [
  { interval: 'daily', dayCount: 1 },
  { interval: 'weekly', dayCount: 7 },
  { interval: 'monthly', dayCount: 30 },
] as const

export interface Goal {
  id: string
  title: string
  /** Never equals `target`. */
  startValue: number
  target: number
  /** The current value. */
  progress: number
  unit: string
  quickAddAmount: number
  /** The records that `progress` follows, or null when the user updates it. */
  source: GoalSource | null
  /** The first date whose records count. null without `source`. */
  sourceStartDate: LocalDate | null
  dueDate: LocalDate | null
  /** The first reminder. With `reminderFrequency`, later ones keep its local time. */
  reminderAt: number | null
  reminderFrequency: Frequency | null
}

/** A goal's progress at the end of `date`. */
export interface GoalValue {
  date: LocalDate
  value: number
}

type GoalAmounts = Pick<Goal, 'startValue' | 'target' | 'progress'>

export function isGoalDescending({ startValue, target }: Pick<Goal, 'startValue' | 'target'>): boolean {
  return target < startValue
}

export function isGoalComplete(goal: GoalAmounts): boolean {
  return isGoalDescending(goal) ? goal.progress <= goal.target : goal.progress >= goal.target
}

export function isGoalNewlyComplete(previousGoal: GoalAmounts, goal: GoalAmounts): boolean {
  return isGoalComplete(goal) && !isGoalComplete(previousGoal)
}

/** `progress` as a fraction of the range from `startValue` to `target`, clamped to 0 to 1. */
export function computeGoalFraction({ startValue, target, progress }: GoalAmounts): number {
  return target === startValue ? 0 : clamp((progress - startValue) / (target - startValue), 0, 1)
}

/** The amount that is needed per interval, for the shortest interval that needs at least one unit before the due date. */
export function computeGoalPace({ progress, target, dueDate }: Goal, todayDate: LocalDate) {
  const remainingDayCount = dueDate === null ? 0 : countDaysBetween(todayDate, dueDate) + 1
  return PACE_INTERVALS
    .filter(({ dayCount }) => dayCount <= remainingDayCount)
    .map(({ interval, dayCount }) => ({ interval, amount: Math.abs(target - progress) * dayCount / remainingDayCount }))
    .find(pace => pace.amount >= 1) ?? null
}

/** The next reminders after `now`, ascending. */
export function listGoalFireTimes({ reminderAt, reminderFrequency }: Goal, now: number): number[] {
  if (reminderAt === null)
    return []
  const recurrence = { startDate: toLocalDate(reminderAt), frequency: reminderFrequency }
  // One more than the limit, because today's time may have passed.
  return listOccurrenceDates(recurrence, { startDate: toLocalDate(now), endDate: MAX_DATE }, MAX_REMINDER_COUNT + 1)
    .map(date => toInstant(date, getMinuteOfDay(reminderAt)))
    .filter(fireAt => fireAt > now)
}

/** "900 of 2,500 €", or "82 kg, target 78 kg" for a descending goal. */
export function formatGoalProgress(goal: GoalAmounts & Pick<Goal, 'unit'>, t: Translate): string {
  const { progress, target, unit } = goal
  // i18next passes these values on to Intl.NumberFormat, which rejects free text in an option named `unit`.
  const values = { progress, target, unitSuffix: unit && ` ${unit}` }
  return t(isGoalDescending(goal) ? 'progressToTarget' : 'progressOfTarget', { ns: 'goals', ...values })
}

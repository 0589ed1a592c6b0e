import type { StoredHabit } from './habit'
import { getMinuteOfDay, toLocalDate } from '@/domain/date'
import { getRuleOnDate, roundAmount } from './habit'

/**
 * The day's count after Done on the reminder of `firedAt`. The k-th of n reminders of a daily habit gives k/n of
 * the target, rounded up to the step and at most the target. A weekly or monthly habit gives one step.
 */
export function computeReminderCount(habit: StoredHabit, firedAt: number): number {
  const { reminderMinutes, step } = habit
  const { period, targetCount } = getRuleOnDate(habit, toLocalDate(firedAt))
  if (period !== 'daily')
    return step
  // The reminder can have been moved or removed since it fired.
  const reminderNumber = Math.max(1, reminderMinutes.filter(minute => minute <= getMinuteOfDay(firedAt)).length)
  const stepCount = Math.ceil(roundAmount(targetCount * reminderNumber / Math.max(1, reminderMinutes.length) / step))
  return Math.min(targetCount, roundAmount(stepCount * step))
}

import type { DailyCount, HabitCalendar, HabitLog, HabitStatus } from './habit'
import { orderBy } from 'es-toolkit/array/orderBy'
import { findRangeOnDate, getLogCount, isScheduledWeekday, roundAmount } from './habit'
import { getIndexWeekday, toDayIndex } from './period'
import { computeHabitStatistics } from './streak'

export function computeHabitStatus(
  { habit, habitLogs, skips, checkpoint }: Pick<HabitStatus, 'habit' | 'habitLogs' | 'skips' | 'checkpoint'>,
  { todayDate, weekStartsOn }: HabitCalendar,
): HabitStatus {
  const todaySkipReason = findRangeOnDate(skips, todayDate)?.reason ?? null
  return {
    id: habit.id,
    habit,
    checkpoint,
    habitLogs,
    skips,
    todayCount: getLogCount(habitLogs, todayDate),
    todaySkipReason,
    isScheduledToday: todaySkipReason === null && isScheduledWeekday(habit, getIndexWeekday(toDayIndex(todayDate))),
    ...computeHabitStatistics({ habit, habitLogs, skips, todayDate, weekStartsOn }, checkpoint),
  }
}

/** A weekly or monthly habit is done for the day with any log. */
export function isDoneToday({ habit, todayCount, isPeriodMet }: HabitStatus): boolean {
  return habit.kind === 'habit' && todayCount > 0 && (habit.period !== 'daily' || isPeriodMet)
}

/** Adds `change.count`, which can be negative, to the log of `change.date`. */
export function addLogCount(habitLogs: readonly DailyCount[], change: DailyCount): DailyCount[] {
  const count = roundAmount(getLogCount(habitLogs, change.date) + change.count)
  const otherLogs = habitLogs.filter(log => log.date !== change.date)
  return count > 0 ? orderBy([...otherLogs, { date: change.date, count }], ['date'], ['desc']) : otherLogs
}

/** Returns `status` itself when `change` concerns another habit, or a date that the checkpoint covers. */
export function applyLogChange(status: HabitStatus, change: HabitLog, calendar: HabitCalendar): HabitStatus {
  const { habit, checkpoint } = status
  if (change.habitId !== habit.id || change.date < checkpoint.date)
    return status
  const habitLogs = addLogCount(status.habitLogs, change)
  const lastRelapseDate = habit.kind === 'anti' ? habitLogs[0]?.date ?? habit.lastRelapseDate : null
  return computeHabitStatus({ ...status, habit: { ...habit, lastRelapseDate }, habitLogs }, calendar)
}

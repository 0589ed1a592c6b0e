import type { HabitCalendar, HabitLog, HabitStatus } from './habit'
import { orderBy } from 'es-toolkit/array/orderBy'
import { getWeekday } from '@/domain/date'
import { getLogCount, isScheduledWeekday } from './habit'
import { computeHabitStatistics } from './streak'

export function computeHabitStatus(
  { habit, habitLogs, checkpoint }: Pick<HabitStatus, 'habit' | 'habitLogs' | 'checkpoint'>,
  calendar: HabitCalendar,
): HabitStatus {
  return {
    ...computeHabitStatistics({ habit, habitLogs, ...calendar }, checkpoint),
    id: habit.id,
    habit,
    checkpoint,
    habitLogs,
    todayCount: getLogCount(habitLogs, calendar.todayDate),
    isScheduledToday: isScheduledWeekday(habit, getWeekday(calendar.todayDate)),
  }
}

/** Adds `change.count`, which can be negative, to the log of `change.date`. */
export function addLogCount(habitLogs: readonly HabitLog[], change: HabitLog): HabitLog[] {
  const count = getLogCount(habitLogs, change.date) + change.count
  const otherLogs = habitLogs.filter(log => log.date !== change.date)
  return count > 0 ? orderBy([...otherLogs, { ...change, count }], ['date'], ['desc']) : otherLogs
}

/** Returns `status` itself when `change` concerns another habit, or a date that the checkpoint covers. */
export function applyLogChange(status: HabitStatus, change: HabitLog, calendar: HabitCalendar): HabitStatus {
  const { habit, checkpoint } = status
  if (change.habitId !== habit.id || change.date < checkpoint.date)
    return status
  const habitLogs = addLogCount(status.habitLogs, change)
  const lastRelapseDate = habit.kind === 'anti' ? habitLogs[0]?.date ?? habit.lastRelapseDate : null
  return computeHabitStatus({ habit: { ...habit, lastRelapseDate }, habitLogs, checkpoint }, calendar)
}

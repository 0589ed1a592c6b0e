import type { HabitHistory } from './habit'
import type { LocalDate } from '@/domain/date'
import { getWeekday } from '@/domain/date'
import { getLogCount, isPartialDay, isScheduledWeekday } from './habit'

/** Only a daily habit or an anti-habit can miss a single day. */
export function getHabitDayStatus(
  { habit, habitLogs }: Pick<HabitHistory, 'habit' | 'habitLogs'>,
  date: LocalDate,
  todayDate: LocalDate,
): 'met' | 'missed' | 'skipped' | 'open' {
  const count = getLogCount(habitLogs, date)
  if (count > 0 && !isPartialDay(habit, count))
    return habit.kind === 'anti' ? 'missed' : 'met'
  if (date < habit.startDate || !isScheduledWeekday(habit, getWeekday(date)))
    return 'skipped'
  if (habit.kind === 'anti')
    return 'met'
  if (date >= todayDate)
    return 'open'
  return habit.period === 'daily' ? 'missed' : 'skipped'
}

import type { Habit, HabitHistory } from './habit'
import type { DateRange, LocalDate } from '@/domain/date'
import { range } from 'es-toolkit/math/range'
import { getWeekday } from '@/domain/date'
import { findRangeOnDate, getFirstDate, getLogCount, getRuleOnDate, isPartialDay, isScheduledWeekday, roundAmount } from './habit'
import { formatDayIndex, toDaySpan } from './period'
import { listPeriodResults } from './period-results'

type HabitDayStatus = 'met' | 'missed' | 'skipped' | 'open'

function getAntiHabitDayStatus(habit: Habit, date: LocalDate, relapseCount: number): HabitDayStatus {
  if (relapseCount > 0)
    return 'missed'
  return date < getFirstDate(habit) ? 'skipped' : 'met'
}

/** Only a daily habit or an anti-habit can miss a single day. */
export function getHabitDayStatus(
  { habit, habitLogs, skips }: Pick<HabitHistory, 'habit' | 'habitLogs' | 'skips'>,
  date: LocalDate,
  todayDate: LocalDate,
): HabitDayStatus {
  const count = getLogCount(habitLogs, date)
  if (habit.kind === 'anti')
    return getAntiHabitDayStatus(habit, date, count)
  if (count > 0 && !isPartialDay(habit, { date, count }))
    return 'met'
  const rule = getRuleOnDate(habit, date)
  if (date < getFirstDate(habit) || !isScheduledWeekday(rule, getWeekday(date)) || findRangeOnDate(skips, date))
    return 'skipped'
  if (date >= todayDate)
    return 'open'
  return rule.period === 'daily' ? 'missed' : 'skipped'
}

/** Maps each date of the met weeks and months that overlap `dateRange` to its kind of period. */
export function mapMetPeriodsByDate(history: HabitHistory, dateRange: DateRange): Map<LocalDate, 'weekly' | 'monthly'> {
  return new Map(listPeriodResults(history, toDaySpan(dateRange)).flatMap(({ span, outcome }) => {
    const { period } = span.rule
    if (period === 'daily' || outcome !== 'met')
      return []
    return range(span.startIndex, span.endIndex).map(dayIndex => [formatDayIndex(dayIndex), period] as const)
  }))
}

/** The amount by which the period of `date` falls short of its target. 0 for an anti-habit. */
export function computeRemainingCount(history: HabitHistory, date: LocalDate): number {
  if (history.habit.kind === 'anti')
    return 0
  const { span, count } = listPeriodResults(history, toDaySpan({ startDate: date, endDate: date }))[0]!
  return Math.max(0, roundAmount(span.rule.targetCount - count))
}

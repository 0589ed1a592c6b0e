import type { SqlExecutor } from '@/db/database'
import type { HabitCalendar, HabitStatus, StoredHabit } from '@/domain/habits/habit'
import type { HabitStatistics } from '@/domain/habits/streak'
import type { ServiceContext } from '@/services/dependencies'
import { listHabitLogs } from '@/db/habits/habit-logs'
import { findHabit, listHabits } from '@/db/habits/habits'
import { addDaysToDate, getTrailingRange, getWeekday } from '@/domain/date'
import { getLogCount, HEAT_MAP_DAY_COUNT, isScheduledWeekday } from '@/domain/habits/habit'
import { getPeriodIndex } from '@/domain/habits/period'
import { computeHabitProgress, computeHabitStatistics } from '@/domain/habits/streak'
import { getTodayDate, getWeekStartsOn } from '@/services/calendar'

const MIN_DATE = '0000-01-01'

export function getHabitCalendar(context: ServiceContext): HabitCalendar {
  return { todayDate: getTodayDate(context), weekStartsOn: getWeekStartsOn(context) }
}

/** Reads the logs of the heat map, then older ranges of doubling length until one holds a whole missed period. */
async function loadHabitStatus(executor: SqlExecutor, habit: StoredHabit, calendar: HabitCalendar): Promise<HabitStatus> {
  let dayCount = HEAT_MAP_DAY_COUNT
  let logRange = getTrailingRange(calendar.todayDate, dayCount)
  let habitLogs = await listHabitLogs(executor, habit.id, logRange)
  let progress = computeHabitProgress({ habit, habitLogs, ...calendar })
  while (progress.missedPeriodIndex <= getPeriodIndex(habit.period, logRange.startDate, calendar.weekStartsOn)) {
    dayCount *= 2
    logRange = getTrailingRange(addDaysToDate(logRange.startDate, -1), dayCount)
    habitLogs = habitLogs.concat(await listHabitLogs(executor, habit.id, logRange))
    progress = computeHabitProgress({ habit, habitLogs, ...calendar })
  }
  return {
    id: habit.id,
    habit,
    habitLogs,
    streak: progress.streak,
    todayCount: getLogCount(habitLogs, calendar.todayDate),
    periodCount: progress.periodCount,
    isPeriodMet: progress.periodCount >= habit.targetCount,
    isScheduledToday: isScheduledWeekday(habit, getWeekday(calendar.todayDate)),
  }
}

/** Every habit and anti-habit that is not archived, in the user's order. */
export async function loadHabitStatuses(context: ServiceContext): Promise<HabitStatus[]> {
  const calendar = getHabitCalendar(context)
  const habits = await listHabits(context.database, { isArchived: false })
  return Promise.all(habits.map(habit => loadHabitStatus(context.database, habit, calendar)))
}

export async function findHabitStatus(context: ServiceContext, habitId: string): Promise<HabitStatus | null> {
  const calendar = getHabitCalendar(context)
  const habit = await findHabit(context.database, habitId)
  return habit && loadHabitStatus(context.database, habit, calendar)
}

/** Reads the habit's whole history. */
export async function findHabitStatistics(context: ServiceContext, habitId: string): Promise<HabitStatistics | null> {
  const calendar = getHabitCalendar(context)
  const habit = await findHabit(context.database, habitId)
  const habitLogs = await listHabitLogs(context.database, habitId, { startDate: MIN_DATE, endDate: calendar.todayDate })
  return habit && computeHabitStatistics({ habit, habitLogs, ...calendar })
}

import type { SqlExecutor } from '@/db/database'
import type { HabitCalendar, HabitStatus, StoredHabit } from '@/domain/habits/habit'
import type { ServiceContext } from '@/services/dependencies'
import { findHabitCheckpoint, upsertHabitCheckpoint } from '@/db/habits/habit-checkpoints'
import { listHabitLogs } from '@/db/habits/habit-logs'
import { findHabit, listHabits } from '@/db/habits/habits'
import { getTrailingRange, getWeekday } from '@/domain/date'
import { getLogCount, HEAT_MAP_DAY_COUNT, isScheduledWeekday } from '@/domain/habits/habit'
import { getPeriodRange } from '@/domain/habits/period'
import { advanceHabitCheckpoint, computeHabitStatistics, INITIAL_CHECKPOINT } from '@/domain/habits/streak'
import { getTodayDate, getWeekStartsOn } from '@/services/calendar'

export function getHabitCalendar(context: ServiceContext): HabitCalendar {
  return { todayDate: getTodayDate(context), weekStartsOn: getWeekStartsOn(context) }
}

/** Reads only the logs since the stored checkpoint, and moves that up to the first period of the heat map. */
async function loadHabitStatus(transaction: SqlExecutor, habit: StoredHabit, calendar: HabitCalendar): Promise<HabitStatus> {
  const { todayDate, weekStartsOn } = calendar
  const heatMapRange = getTrailingRange(todayDate, HEAT_MAP_DAY_COUNT)
  const checkpointDate = getPeriodRange(habit.period, heatMapRange.startDate, weekStartsOn).startDate
  const storedCheckpoint = await findHabitCheckpoint(transaction, habit, weekStartsOn)
  // The clock can have moved back since the checkpoint was stored.
  let checkpoint = storedCheckpoint && storedCheckpoint.date <= checkpointDate ? storedCheckpoint : INITIAL_CHECKPOINT
  let habitLogs = await listHabitLogs(transaction, habit.id, { startDate: checkpoint.date, endDate: todayDate })

  if (checkpoint.date < checkpointDate) {
    checkpoint = advanceHabitCheckpoint({ habit, habitLogs, weekStartsOn, todayDate: checkpointDate }, checkpoint)
    habitLogs = habitLogs.filter(log => log.date >= checkpointDate)
    await upsertHabitCheckpoint(transaction, habit, weekStartsOn, checkpoint)
  }
  return {
    ...computeHabitStatistics({ habit, habitLogs, ...calendar }, checkpoint),
    id: habit.id,
    habit,
    habitLogs,
    todayCount: getLogCount(habitLogs, todayDate),
    isScheduledToday: isScheduledWeekday(habit, getWeekday(todayDate)),
  }
}

/** Every habit and anti-habit that is not archived, in the user's order. */
export function loadHabitStatuses(context: ServiceContext): Promise<HabitStatus[]> {
  const calendar = getHabitCalendar(context)
  return context.database.runTransaction(async (transaction) => {
    const statuses: HabitStatus[] = []
    for (const habit of await listHabits(transaction, { isArchived: false }))
      statuses.push(await loadHabitStatus(transaction, habit, calendar))
    return statuses
  })
}

export function findHabitStatus(context: ServiceContext, habitId: string): Promise<HabitStatus | null> {
  return context.database.runTransaction(async (transaction) => {
    const habit = await findHabit(transaction, habitId)
    return habit && loadHabitStatus(transaction, habit, getHabitCalendar(context))
  })
}

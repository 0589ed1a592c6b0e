import type { SqlExecutor } from '@/db/database'
import type { HabitCalendar, HabitPeriod, HabitStatus, StoredHabit } from '@/domain/habits/habit'
import type { ServiceContext } from '@/services/dependencies'
import { compact } from 'es-toolkit/array/compact'
import { groupBy } from 'es-toolkit/array/groupBy'
import { memoize } from 'es-toolkit/function/memoize'
import { listHabitCheckpoints, upsertHabitCheckpoints } from '@/db/habits/habit-checkpoints'
import { listHabitLogsSince } from '@/db/habits/habit-logs'
import { findHabit, listHabits } from '@/db/habits/habits'
import { getTrailingRange } from '@/domain/date'
import { HEAT_MAP_DAY_COUNT } from '@/domain/habits/habit'
import { computeHabitStatus } from '@/domain/habits/habit-status'
import { getPeriodRange } from '@/domain/habits/period'
import { advanceHabitCheckpoint, INITIAL_CHECKPOINT } from '@/domain/habits/streak'
import { getTodayDate, getWeekStartsOn } from '@/services/calendar'

export function getHabitCalendar(context: ServiceContext): HabitCalendar {
  return { todayDate: getTodayDate(context), weekStartsOn: getWeekStartsOn(context) }
}

/** Reads only the logs since each stored checkpoint, and moves that up to the first period of the heat map. */
async function loadStatuses(transaction: SqlExecutor, habits: StoredHabit[], calendar: HabitCalendar): Promise<HabitStatus[]> {
  const { todayDate, weekStartsOn } = calendar
  const heatMapRange = getTrailingRange(todayDate, HEAT_MAP_DAY_COUNT)
  const getCheckpointDate = memoize((period: HabitPeriod) =>
    getPeriodRange(period, heatMapRange.startDate, weekStartsOn).startDate)
  const storedCheckpoints = await listHabitCheckpoints(transaction, habits, weekStartsOn)

  function getStartCheckpoint({ id, period }: StoredHabit) {
    const checkpoint = storedCheckpoints.get(id)
    // The clock can have moved back since the checkpoint was stored.
    return checkpoint && checkpoint.date <= getCheckpointDate(period) ? checkpoint : INITIAL_CHECKPOINT
  }

  const startDateByHabitId = Object.fromEntries(habits.map(habit => [habit.id, getStartCheckpoint(habit).date]))
  const logsByHabitId = groupBy(await listHabitLogsSince(transaction, startDateByHabitId, todayDate), log => log.habitId)
  const statuses = habits.map((habit) => {
    const checkpointDate = getCheckpointDate(habit.period)
    let checkpoint = getStartCheckpoint(habit)
    let habitLogs = logsByHabitId[habit.id] ?? []
    if (checkpoint.date < checkpointDate) {
      checkpoint = advanceHabitCheckpoint({ habit, habitLogs, weekStartsOn, todayDate: checkpointDate }, checkpoint)
      habitLogs = habitLogs.filter(log => log.date >= checkpointDate)
    }
    return computeHabitStatus({ habit, habitLogs, checkpoint }, calendar)
  })
  const advancedStatuses = statuses.filter(status => status.checkpoint !== storedCheckpoints.get(status.id))
  await upsertHabitCheckpoints(transaction, advancedStatuses, weekStartsOn)
  return statuses
}

/** Every habit and anti-habit that is not archived, in the user's order. */
export function loadHabitStatuses(context: ServiceContext): Promise<HabitStatus[]> {
  const calendar = getHabitCalendar(context)
  return context.database.runTransaction(async transaction =>
    loadStatuses(transaction, await listHabits(transaction, { isArchived: false }), calendar))
}

export function findHabitStatus(context: ServiceContext, habitId: string): Promise<HabitStatus | null> {
  return context.database.runTransaction(async (transaction) => {
    const [status] = await loadStatuses(transaction, compact([await findHabit(transaction, habitId)]), getHabitCalendar(context))
    return status ?? null
  })
}
